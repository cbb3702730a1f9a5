/** The sample world's past: a seeded day for any point and date, scattered around its normal. */
import alea from 'alea';
import { range, sum } from 'd3-array';
import { createNoise2D } from 'simplex-noise';
import { firstOf, LEAP_YEAR, slotOf, SLOTS, type Day } from '../../core/climate/calendar';
import type { LatLon } from '../../core/geo';
import { DAY_MS } from '../../core/time';
import { normalDay, SNOW_PER_INCH } from './climate';

/** In °F and inches. */
export type PastDay = [high: number, low: number, precip: number, snow: number];

const WARMING_PER_DAY = 0.45 / 3652;
const WARMING_STARTS = firstOf(1965);
const MIDDLE_OF_NORMALS = firstOf(2006);

const noise = createNoise2D(alea('plainair past'));

export function pastDaysAt(point: LatLon): (day: Day) => PastDay {
  const normals = range(SLOTS).map((slot) =>
    normalDay(point, (firstOf(LEAP_YEAR) + slot) * DAY_MS),
  );
  const yearly = sum(normals, ({ mean }) => mean) / SLOTS;
  const isDryWest = point.lon < -101 && point.lon > -121.5;
  const lane = point.lat / 20 + point.lon / 30;
  return (day) => {
    const wave = (days: number, row: number) => noise(day / days, lane + 10 * row + day / 977);
    const { mean, swing } = normals[slotOf(day)]!;
    // Cold seasons swing more than warm ones, and the tropics hardly at all.
    const spread = Math.min(Math.abs(point.lat) / 1.8 - 8, 23 - mean / 5.5);
    const warming = (Math.max(day, WARMING_STARTS) - MIDDLE_OF_NORMALS) * WARMING_PER_DAY;
    const spell = wave(9, 0) + 0.6 * wave(2.7, 1) + 0.35 * wave(50, 2);
    const middle = mean + warming + Math.max(2, spread) * spell + wave(900, 3);
    // The Pacific coast is wet in winter, and the rest of the country in summer.
    const wetSeason = (mean - yearly) * (point.lon < -115 ? -0.012 : 0.004);
    const wetness = wave(2.1, 4) + 0.25 * wave(120, 5) + wetSeason - (isDryWest ? 0.36 : 0.12);
    const precip = wetness > 0 ? 0.4 * wetness ** 1.5 + 2.6 * wetness ** 4 : 0;
    const reach = swing * (0.9 + 0.3 * wave(1.7, 6) - 0.3 * Math.max(0, wetness));
    return [middle + reach, middle - reach, precip, middle < 30 ? precip * SNOW_PER_INCH : 0];
  };
}
