/** What is usual on each date: NCEI's published normals, or else the record's own averages. */
import { mean, range, sum } from 'd3-array';
import { allIn, firstOf, LEAP_SLOT, slotOf, SLOTS, slotsIn, type Day, type Span } from './calendar';
import { wellFilledYears, type MonthTable, type Tabled } from './months';
import {
  CODES_PER_INCH,
  isAmount,
  MISSING,
  pooled,
  TRACE_CODE,
  type DailyRecord,
  type Element,
} from './record';
import type { Measure } from './summary';

/** A value for each of the 366 slots, for the elements that have them. */
export type PublishedNormals = Record<Element, number[] | null>;

export interface Normal {
  bySlot: number[];
  /** What the screen calls it. Only NCEI's are "normal". */
  word: 'normal' | 'average';
  years: Span;
}

export type Normals = Record<Element, Normal | null>;

export const NORMAL_YEARS = { from: 1991, to: 2020 };
export const MIN_BASELINE_YEARS = 20;
const SMOOTHING_DAYS = 15;

/** The years that stand for today's climate: 1991 to 2020, or failing that the latest thirty. */
export function baselineYears(table: MonthTable, measure: Tabled): Span | null {
  const filled = wellFilledYears(table, measure);
  const standard = filled.filter((year) => year >= NORMAL_YEARS.from && year <= NORMAL_YEARS.to);
  if (standard.length >= MIN_BASELINE_YEARS) {
    const { from, to } = table.years;
    return { from: Math.max(from, NORMAL_YEARS.from), to: Math.min(to, NORMAL_YEARS.to) };
  }
  const latest = filled.slice(-30);
  return latest.length >= MIN_BASELINE_YEARS ? { from: latest[0]!, to: latest.at(-1)! } : null;
}

/** The mean of the 31 days around each date, since one date's own mean is off by several degrees. */
export function averageOf(record: DailyRecord, element: Element, years: Span): Normal {
  const codes = record[element];
  const perUnit = isAmount(element) ? CODES_PER_INCH[element] : 1;
  const sums = new Float64Array(SLOTS);
  const counts = new Float64Array(SLOTS);
  for (const year of allIn(years)) {
    let index = firstOf(year) - record.firstDay;
    for (const slot of slotsIn(year)) {
      let code = codes[index++] ?? MISSING;
      if (code === MISSING) continue;
      if (perUnit > 1) code = (code < 0 ? pooled(code) : code) & ~TRACE_CODE;
      sums[slot]! += code;
      counts[slot]!++;
    }
  }
  const bySlot = range(SLOTS).map((slot) => {
    let total = 0;
    let days = 0;
    for (let near = slot - SMOOTHING_DAYS; near <= slot + SMOOTHING_DAYS; near++) {
      total += sums[(near + SLOTS) % SLOTS]!;
      days += counts[(near + SLOTS) % SLOTS]!;
    }
    // In well-filled years, only summer's snow goes unreported for so long.
    return days === 0 ? 0 : total / days / perUnit;
  });
  return { bySlot, word: 'average', years };
}

export const normalOn = (normals: Normals, element: Element, day: Day) =>
  normals[element]?.bySlot[slotOf(day)] ?? null;

/** A mean or a total, as the measure is. NCEI's totals skip February 29. */
export function normalOver(normals: Normals, measure: Measure, span: Span): number | null {
  if (measure === 'mean') {
    const [high, low] = [normalOver(normals, 'high', span), normalOver(normals, 'low', span)];
    return high === null || low === null ? null : (high + low) / 2;
  }
  const bySlot = normals[measure]?.bySlot;
  if (!bySlot) return null;
  const slots = allIn(span).map(slotOf);
  if (isAmount(measure)) return sum(slots, (slot) => (slot === LEAP_SLOT ? 0 : bySlot[slot]));
  return mean(slots, (slot) => bySlot[slot]) ?? null;
}
