/** A state's model as it gets finer: stored or flat, then coarse, then full. */
import { useQueries } from '@tanstack/react-query';
import {
  finestDetail,
  modelResource,
  terrainResource,
  type StateAtlas,
} from '../../core/map/modelResources';
import type { ModelDetail } from '../../core/map/stateModel';
import type { Terrain } from '../../core/sources/terrain';
import { cacheOf } from '../../core/storage/cache';
import { useResource } from '../resource';
import { useServices } from '../services';

/** Starts nothing while `active` is false. */
export function useStateModel(atlas: StateAtlas, active: boolean) {
  const wantsFull = finestDetail(useServices()) === 'full';
  const tiles = useResource(terrainResource(atlas.geography), {
    enabled: active && atlas.model.detail === 'flat',
  });
  const terrain = tiles.entry?.body;
  const coarse = useBuilt(atlas, terrain, 'coarse', active);
  const full = useBuilt(atlas, terrain, 'full', active && wantsFull && coarse !== undefined);
  return { model: full ?? coarse ?? atlas.model, hasFailed: tiles.hasFailed, retry: tiles.refresh };
}

function useBuilt(
  { geography }: StateAtlas,
  terrain: Terrain | undefined,
  detail: ModelDetail,
  enabled: boolean,
) {
  const cache = cacheOf(useServices());
  const builds = terrain ? [modelResource(geography, terrain, detail)] : [];
  const [built] = useQueries({
    queries: builds.map((build) => ({ ...cache.queryOptions(build), enabled })),
  });
  return built?.data?.body;
}
