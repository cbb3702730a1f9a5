/** Every month of a record, summarized once, and the years and seasons that are built from them. */
import { sum } from 'd3-array';
import type { SlicedWork } from '../slices';
import { allIn, JANUARY, lengthOf, MONTHS, monthSpan, yearOf, type Span } from './calendar';
import { daysOf, TRACE, type DailyRecord } from './record';
import { judged, kindOf, MAY_MISS_IN_MONTH, tally, type Measure, type Summary } from './summary';

const TABLED = ['mean', 'precip', 'snow'] as const;
export type Tabled = (typeof TABLED)[number];

export interface MonthSummary extends Summary {
  days: number;
}

/** Each list starts with the January of the first year. */
export interface MonthTable extends Record<Tabled, MonthSummary[]> {
  years: Span;
  /** By month of the year: whether it has ever had snow that could be measured. */
  canSnow: boolean[];
}

const WELL_FILLED_MISSES = 36;
const UNRECORDED: MonthSummary = { value: null, missing: 31, isComplete: false, days: 31 };

/** A month that is still running is never complete, however few days it has left. */
function summarizeMonth(record: DailyRecord, measure: Measure, span: Span): MonthSummary {
  const mayMiss = span.to > daysOf(record).to ? 0 : MAY_MISS_IN_MONTH[kindOf(measure)];
  const { value, missing, isComplete } = judged(tally(record, measure, span), mayMiss);
  return { value, missing, isComplete, days: lengthOf(span) };
}

export function* tabulate(record: DailyRecord): SlicedWork<MonthTable> {
  const { from, to } = daysOf(record);
  const years = { from: yearOf(from), to: yearOf(to) };
  const canSnow = MONTHS.map(() => false);
  const table: MonthTable = { years, canSnow, mean: [], precip: [], snow: [] };
  for (const year of allIn(years)) {
    for (const month of MONTHS) {
      const span = monthSpan(year, month);
      for (const measure of TABLED) table[measure].push(summarizeMonth(record, measure, span));
      canSnow[month] ||= (table.snow.at(-1)!.value ?? 0) > TRACE;
    }
    yield;
  }
  // Many observers leave the snow column blank all summer.
  table.snow.forEach((summary, index) => {
    if (!canSnow[index % 12]) Object.assign(summary, { missing: 0, isComplete: true });
  });
  return table;
}

export const monthIn = (table: MonthTable, measure: Tabled, year: number, month: number) =>
  table[measure][(year - table.years.from) * 12 + month] ?? UNRECORDED;

function combine(measure: Tabled, months: MonthSummary[]): number | null {
  let total = 0;
  let days = 0;
  let trace = 0;
  for (const month of months) {
    if (month.value === null) continue;
    days += month.days;
    if (measure === 'mean') total += month.value * month.days;
    else if (month.value === TRACE) trace = TRACE;
    else total += Math.round(month.value * 100);
  }
  if (days === 0) return null;
  return measure === 'mean' ? total / days : total / 100 || trace;
}

/** The twelve months from `startMonth` of the year. It is complete only if each of them is. */
export function yearIn(
  table: MonthTable,
  measure: Tabled,
  year: number,
  startMonth = JANUARY,
): Summary {
  const months = MONTHS.map((month) => monthIn(table, measure, year, startMonth + month));
  const value = combine(measure, months);
  return {
    value,
    missing: sum(months, ({ missing }) => missing),
    isComplete: value !== null && months.every(({ isComplete }) => isComplete),
  };
}

/** The years with nine days in ten reported. */
export const wellFilledYears = (table: MonthTable, measure: Tabled) =>
  allIn(table.years).filter(
    (year) =>
      sum(MONTHS, (month) => monthIn(table, measure, year, month).missing) <= WELL_FILLED_MISSES,
  );
