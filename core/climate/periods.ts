/** A stretch of days against normal, and against the same stretch of other years. */
import type { SlicedWork } from '../slices';
import {
  firstOf,
  JANUARY,
  monthOf,
  monthSpan,
  sameDateIn,
  yearOf,
  yearSpan,
  type Day,
  type Span,
} from './calendar';
import { rankedYears, type History } from './history';
import { monthIn, yearIn, type Tabled } from './months';
import { normalOver } from './normals';
import { rankAmong, valuesOf, type Dated, type Rank } from './ranks';
import { rankable, summarize, type Summary } from './summary';

export interface Comparison extends Summary {
  measure: Tabled;
  normal: number | null;
  rank: Rank | null;
}

export interface Period {
  span: Span;
  isRunning: boolean;
  mean: Comparison;
  precip: Comparison;
}

type InYear = (year: number, measure: Tabled) => Summary;

/** The value of each year in which it is complete. */
export function* completeYears(
  history: History,
  measure: Tabled,
  inYear: InYear,
): SlicedWork<Dated[]> {
  const years: Dated[] = [];
  for (const when of rankedYears(history)) {
    const value = rankable(measure, inYear(when, measure));
    if (value !== null) years.push({ when, value });
    if (when % 10 === 0) yield;
  }
  return years;
}

export const wholeYears = (history: History, measure: Tabled, startMonth = JANUARY) =>
  completeYears(history, measure, (year) => yearIn(history.table, measure, year, startMonth));

function* period(
  history: History,
  span: Span,
  isRunning: boolean,
  inYear: InYear,
): SlicedWork<Period> {
  const year = yearOf(span.to);
  function* compare(measure: Tabled): SlicedWork<Comparison> {
    const summary = inYear(year, measure);
    const normal = normalOver(history.normals, measure, span);
    const value = rankable(measure, summary);
    if (value === null) return { ...summary, measure, normal, rank: null };
    const others = (yield* completeYears(history, measure, inYear)).filter(
      ({ when }) => when !== year,
    );
    return { ...summary, measure, normal, rank: rankAmong(value, valuesOf(others)) };
  }
  return { span, isRunning, mean: yield* compare('mean'), precip: yield* compare('precip') };
}

/** Up to the latest report, and in other years up to the same date. */
function toDate(history: History, startFor: (end: Day) => Day) {
  const spanTo = (to: Day) => ({ from: startFor(to), to });
  return period(history, spanTo(history.lastDay), true, (year, measure) =>
    summarize(history.record, measure, spanTo(sameDateIn(year, history.lastDay))),
  );
}

export const lastDays = (history: History, days: number) =>
  toDate(history, (end) => end - days + 1);

const isRunning = ({ lastDay }: History, { from, to }: Span) => from <= lastDay && lastDay < to;

export function monthPeriod(history: History, day: Day): SlicedWork<Period> {
  const month = monthOf(day);
  const span = monthSpan(yearOf(day), month);
  if (isRunning(history, span)) return toDate(history, (end) => firstOf(yearOf(end), month));
  return period(history, span, false, (year, measure) =>
    monthIn(history.table, measure, year, month),
  );
}

export function yearPeriod(history: History, year: number): SlicedWork<Period> {
  const span = yearSpan(year);
  if (isRunning(history, span)) return toDate(history, (end) => firstOf(yearOf(end)));
  return period(history, span, false, (other, measure) => yearIn(history.table, measure, other));
}
