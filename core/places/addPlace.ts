/** Turns a point into a place. The points lookup decides whether it is in the US. */
import { pointResource } from '../forecast/resources';
import { NO_CONNECTION, UNAVAILABLE } from '../freshness';
import { nearest, pointKey, roundPoint, type LatLon } from '../geo';
import type { DataServices } from '../services';
import { isNotFound } from '../sources/request';
import { cacheOf } from '../storage/cache';
import { pause } from '../waiting';
import { placeName, type Place } from './place';
import { activatePlace, DEVICE_PLACE_ID, savePlace } from './savedPlaces';
import type { Candidate } from './search';
import { STATE_CODES, type StateCode } from './states';
import { loadTowns, type Town } from './towns';

const US_ONLY = 'US locations only';
const NO_FORECAST = 'No forecast for this spot. Try a nearby town';

const nearestTownIn = async (stateCode: StateCode, point: LatLon) =>
  nearest(await loadTowns(stateCode), point)!;

/** For a point over water, which has no county. */
async function stateNear(point: LatLon): Promise<StateCode> {
  const { stateAt } = await import('../map/geography');
  const outlined = await stateAt(point);
  if (outlined) return outlined;
  const towns: Town[] = [];
  for (const code of STATE_CODES) {
    towns.push(await nearestTownIn(code, point));
    await pause(0);
  }
  return nearest(towns, point)!.stateCode;
}

/** Rejects when the points lookup fails. With no name given, the place takes the nearest town's. */
export async function describePlace(
  services: DataServices,
  id: string,
  known: LatLon & Partial<Pick<Candidate, 'town' | 'stateCode'>>,
) {
  const point = roundPoint(known);
  const { body: lookup } = await cacheOf(services).get(pointResource({ id, ...point }));
  const stateCode = known.stateCode ?? lookup.stateCode ?? (await stateNear(point));
  const town = known.town ?? (await nearestTownIn(stateCode, point)).name;
  const place: Place = {
    id,
    name: placeName(town, stateCode),
    town,
    ...point,
    stateCode,
    timeZone: lookup.timeZone,
    isDevice: id === DEVICE_PLACE_ID,
    sortOrder: 0,
    createdAt: services.now(),
  };
  return { place, hasForecast: lookup.meta !== null };
}

/** What to tell the user when `describePlace` rejects. */
export function lookupProblem({ connectivity }: DataServices, error: unknown): string {
  if (isNotFound(error)) return US_ONLY;
  return connectivity.isOnline() ? UNAVAILABLE : NO_CONNECTION;
}

/** Saves a search result and makes it active. Gives the reason when it cannot, else null. */
export async function addPlace(services: DataServices, found: Candidate): Promise<string | null> {
  if (found.isForeign) return US_ONLY;
  try {
    const { place, hasForecast } = await describePlace(services, pointKey(found), found);
    if (!hasForecast) return NO_FORECAST;
    await savePlace(services, place);
    await activatePlace(services, place.id);
    return null;
  } catch (error) {
    return lookupProblem(services, error);
  }
}
