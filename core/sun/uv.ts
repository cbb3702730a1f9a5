/** The UV index for a place, and what its figures mean. */
import { greatest } from 'd3-array';
import { nearest } from '../geo';
import { placeKey, type Place } from '../places/place';
import { loadTowns } from '../places/towns';
import { fetchUvHours } from '../sources/epa';
import { SourceError } from '../sources/request';
import type { Resource } from '../storage/cache';
import { daysBetween, formatDate, formatHour, localDate, type IsoDate } from '../time';
import type { UvHour } from './types';

const TTL_MIN = 60;

export const UV_CATEGORIES = [
  { id: 'low', name: 'Low', from: 0, span: '0–2' },
  { id: 'moderate', name: 'Moderate', from: 3, span: '3–5' },
  { id: 'high', name: 'High', from: 6, span: '6–7' },
  { id: 'veryHigh', name: 'Very high', from: 8, span: '8–10' },
  { id: 'extreme', name: 'Extreme', from: 11, span: '11+' },
] as const;

export const uvCategory = (index: number) =>
  UV_CATEGORIES.filter(({ from }) => from <= Math.round(index)).at(-1)!;

/** Always names the date, since the EPA's may not be today. */
export function uvWords(hours: UvHour[], today: IsoDate, zone: string) {
  const { time, index } = greatest(hours, (hour) => hour.index)!;
  const date = localDate(time, zone);
  const day = ['today', 'tomorrow'][daysBetween(today, date)] ?? formatDate(date, '[on] MMM D');
  return {
    peak: `${index}, ${uvCategory(index).name.toLowerCase()}`,
    when: index > 0 ? `The peak ${day}, at ${formatHour(time, zone)}` : `All day ${day}`,
  };
}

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
