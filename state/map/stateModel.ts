/** A state's model as it gets finer: stored or flat, then coarse, then full. */
import {
  finestDetail,
  modelResource,
  terrainResource,
  type StateAtlas,
} from '../../core/map/modelResources';
import type { ModelDetail } from '../../core/map/stateModel';
import { useResource } from '../resource';
import { useServices } from '../services';
import { useOptionalQuery } from './optionalQuery';

/** Starts nothing while `active` is false. */
export function useStateModel(atlas: StateAtlas, active: boolean) {
  const wantsFull = finestDetail(useServices()) === 'full';
  const tiles = useResource(terrainResource(atlas.geography), {
    enabled: active && atlas.model.detail === 'flat',
  });
  const terrain = tiles.entry?.body ?? null;
  const build = (detail: ModelDetail) => terrain && modelResource(atlas.geography, terrain, detail);
  const coarse = useOptionalQuery(build('coarse'), active)?.data;
  const full = useOptionalQuery(build('full'), active && wantsFull && coarse !== undefined)?.data;
  const model = (full ?? coarse)?.body ?? atlas.model;
  return { model, hasFailed: tiles.hasFailed, retry: tiles.refresh };
}
