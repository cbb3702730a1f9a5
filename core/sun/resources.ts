/** The EPA's UV forecast for a place. */
import { nearest } from '../geo';
import { placeKey, type Place } from '../places/place';
import { loadTowns } from '../places/towns';
import { fetchUvHours } from '../sources/epa';
import { SourceError } from '../sources/request';
import type { Resource } from '../storage/cache';
import type { UvHour } from './types';

const TTL_MIN = 60;

/** The status that the EPA gives an unknown ZIP code is unconfirmed, so any refusal counts. */
const isRefusal = (error: unknown) =>
  error instanceof SourceError && (error.kind === 'shape' || error.kind === 'status');

/** The EPA gets a bundled ZIP code or town. The place's own town may be an address that was typed. */
export const uvResource = (place: Place): Resource<UvHour[]> => ({
  key: `uv/${placeKey(place)}`,
  ttlMin: TTL_MIN,
  async load(context) {
    const { stateCode, timeZone } = place;
    const towns = await loadTowns(stateCode);
    const town = nearest(towns, place)!.name;
    const byTown = () => fetchUvHours(context, { town, stateCode }, timeZone);
    const withZips = towns.filter(({ zips }) => zips.length > 0);
    const zip = nearest(withZips, place)?.zips[0];
    if (!zip) return byTown();
    return fetchUvHours(context, { zip }, timeZone).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return byTown();
    });
  },
});
