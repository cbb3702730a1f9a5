/** Rain through a year or snow through a season, against normal and the two extreme years. */
import { cumsum, range, sum } from 'd3-array';
import type { SlicedWork } from '../slices';
import {
  dayInSlot,
  JANUARY,
  JULY,
  LEAP_SLOT,
  lengthOf,
  MONTHS,
  monthSpan,
  slotOf,
  SLOTS,
  upTo,
  yearSpan,
  type Day,
} from './calendar';
import type { History } from './history';
import { yearIn } from './months';
import { normalOver } from './normals';
import { wholeYears } from './periods';
import { extremeOf, type End, type Extreme } from './ranks';
import { pooledOn, TRACE, valueOn, type Amount } from './record';
import { judged, MAY_MISS_SHARE, tally, type Summary } from './summary';

export const AMOUNT_STARTS = { precip: JANUARY, snow: JULY };

/** The total up to each of the season's 366 slots, and null past the latest report. */
export type Curve = (number | null)[];

export interface Accumulation extends Record<End, (Extreme & { curve: Curve }) | null> {
  element: Amount;
  year: number;
  isRunning: boolean;
  total: Summary;
  normalToDate: number | null;
  curve: Curve;
  normalCurve: Curve | null;
}

function seasonSlots(element: Amount): number[] {
  const first = slotOf(yearSpan(2000, AMOUNT_STARTS[element]).from);
  return range(first, first + SLOTS);
}

function curveOf({ record, lastDay }: History, element: Amount, year: number): Curve {
  let total = 0;
  let reached: Day = -Infinity;
  return seasonSlots(element).map((slot) => {
    const day = dayInSlot(slot < SLOTS ? year : year + 1, slot % SLOTS);
    if (day !== null) {
      const inches = valueOn(record, element, day) ?? pooledOn(record, element, day);
      if (inches !== null && inches > TRACE) total += inches;
      reached = day;
    }
    return reached > lastDay || reached < record.firstDay ? null : total;
  });
}

/** Gaps in months that never have snow take nothing from a snow total. */
function totalSoFar({ record, table, lastDay }: History, element: Amount, year: number): Summary {
  const startMonth = AMOUNT_STARTS[element];
  const span = upTo(lastDay, yearSpan(year, startMonth));
  const months = MONTHS.map((month) => startMonth + month)
    .filter((month) => element === 'precip' || table.canSnow[month % 12])
    .map((month) => upTo(lastDay, monthSpan(year, month)))
    .filter(({ from }) => from <= lastDay);
  const missing = sum(months, (month) => tally(record, element, month).missing);
  const { value } = tally(record, element, span);
  return judged({ value, missing }, lengthOf(span) * MAY_MISS_SHARE.total);
}

export function* accumulation(
  history: History,
  element: Amount,
  year: number,
): SlicedWork<Accumulation> {
  const { table, normals, lastDay } = history;
  const startMonth = AMOUNT_STARTS[element];
  const span = yearSpan(year, startMonth);
  const isRunning = lastDay < span.to;
  const total = isRunning
    ? totalSoFar(history, element, year)
    : yearIn(table, element, year, startMonth);
  const years = yield* wholeYears(history, element, startMonth);
  const extreme = (end: End) => {
    const found = extremeOf(years, end);
    return found && { ...found, curve: curveOf(history, element, found.when[0]!) };
  };
  const bySlot = normals[element]?.bySlot;
  const daily =
    bySlot &&
    seasonSlots(element).map((slot) => (slot % SLOTS === LEAP_SLOT ? 0 : bySlot[slot % SLOTS]));
  return {
    element,
    year,
    isRunning,
    total,
    normalToDate: normalOver(normals, element, upTo(lastDay, span)),
    curve: total.value === null ? [] : curveOf(history, element, year),
    normalCurve: daily ? [...cumsum(daily)] : null,
    top: extreme('top'),
    bottom: extreme('bottom'),
  };
}
