/** One date through the years: its six records, and how a value stands among the earlier ones. */
import { allIn, dayInSlot, sameDateIn, slotOf, yearOf, type Day } from './calendar';
import { rankedYears, type History } from './history';
import { normalOn, normalOver } from './normals';
import {
  dated,
  extremeOf,
  percentileAmong,
  rankAmong,
  valuesOf,
  type Dated,
  type End,
  type Extreme,
  type Rank,
} from './ranks';
import { codesIn, isAmount, MISSING, valueOn, type Element, type Temperature } from './record';
import { tally } from './summary';

export const RECORD_KINDS = {
  highestHigh: { element: 'high', end: 'top' },
  lowestLow: { element: 'low', end: 'bottom' },
  lowestHigh: { element: 'high', end: 'bottom' },
  highestLow: { element: 'low', end: 'top' },
  wettest: { element: 'precip', end: 'top' },
  snowiest: { element: 'snow', end: 'top' },
} as const satisfies Record<string, { element: Element; end: End }>;

export type RecordKind = keyof typeof RECORD_KINDS;

/** One element of one day, against the same date of earlier years. */
export interface Standing extends Record<End, Extreme | null> {
  element: Element;
  day: Day;
  value: number | null;
  normal: number | null;
  rank: Rank | null;
}

export function inEarlierYears(history: History, element: Element, day: Day): Dated[] {
  const [slot, thisYear] = [slotOf(day), yearOf(day)];
  const days = rankedYears(history)
    .map((year) => (year < thisYear ? dayInSlot(year, slot) : null))
    .filter((other) => other !== null);
  return dated(days, (other) => valueOn(history.record, element, other));
}

/** No rain or snow at all is never a record. */
const recordAmong = (list: Dated[], element: Element, end: End) =>
  extremeOf(isAmount(element) ? list.filter(({ value }) => value > 0) : list, end);

export function standingOf(
  history: History,
  element: Element,
  day: Day,
  value: number | null,
): Standing {
  const earlier = inEarlierYears(history, element, day);
  return {
    element,
    day,
    value,
    normal: normalOn(history.normals, element, day),
    rank: value === null ? null : rankAmong(value, valuesOf(earlier)),
    top: recordAmong(earlier, element, 'top'),
    bottom: isAmount(element) ? null : extremeOf(earlier, 'bottom'),
  };
}

/** How far the day's mean was from normal. */
export function departureOn({ record, normals }: History, day: Day): number | null {
  const span = { from: day, to: day };
  const [mean, normal] = [tally(record, 'mean', span).value, normalOver(normals, 'mean', span)];
  return mean === null || normal === null ? null : mean - normal;
}

const NEARBY_DAYS = 7;

/** Among the days within a week of this date, in the baseline years. */
export function percentileOn(
  { record, baseline }: History,
  element: Temperature,
  day: Day,
  value: number,
) {
  if (!baseline) return null;
  const pool = allIn(baseline).flatMap((year) => {
    const middle = sameDateIn(year, day);
    return [...codesIn(record, element, { from: middle - NEARBY_DAYS, to: middle + NEARBY_DAYS })];
  });
  return percentileAmong(
    value,
    pool.filter((code) => code !== MISSING),
  );
}
