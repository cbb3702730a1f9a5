/** The EPA's UV forecast for a place. */
import { nearest } from '../geo';
import { placeKey, type Place } from '../places/place';
import { loadTowns } from '../places/towns';
import { fetchUvHours } from '../sources/epa';
import { SourceError } from '../sources/request';
import type { Resource } from '../storage/cache';
import type { UvHour } from './types';

const TTL_MIN = 60;

async function nearestZip(place: Place): Promise<string | undefined> {
  const towns = (await loadTowns(place.stateCode)).filter(({ zips }) => zips.length > 0);
  return nearest(towns, place)?.zips[0];
}

/** The status that the EPA gives an unknown ZIP code is unconfirmed, so any refusal counts. */
const isRefusal = (error: unknown) =>
  error instanceof SourceError && (error.kind === 'shape' || error.kind === 'status');

/** The EPA takes no coordinates. It gets a ZIP code, then the town, and never the user's own name for it. */
export const uvResource = (place: Place): Resource<UvHour[]> => ({
  key: `uv/${placeKey(place)}`,
  ttlMin: TTL_MIN,
  async load(context) {
    const { town, stateCode, timeZone } = place;
    const byTown = () => fetchUvHours(context, { town, stateCode }, timeZone);
    const zip = await nearestZip(place);
    if (!zip) return byTown();
    return fetchUvHours(context, { zip }, timeZone).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return byTown();
    });
  },
});
