/** The newest radar frame as a part of the scene, for a picture made with no screen mounted. */
import type { Look } from '../../quantities';
import { radarArea } from '../../radar/area';
import { radarHistoryResource } from '../../radar/frames';
import type { LoadContext } from '../../storage/cache';
import type { StateModel } from '../stateModel';
import { drawnRainResource, rainPart } from './rain';

/** Null where there is no radar. Offline it is the last frame kept, so show its time. */
export async function newestRain({ cache }: LoadContext, model: StateModel, look: Look) {
  const area = radarArea(model.code);
  if (!area) return null;
  const [time] = (await cache.get(radarHistoryResource(model.code))).body;
  const { body: rain } = await cache.get(drawnRainResource(model, area, { kind: 'past', time }));
  return { time, part: rainPart([rain], rain, look) };
}
