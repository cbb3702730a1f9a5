/** The figures of the Trends section: yearly means and counts of days, each with its trend. */
import { mean } from 'd3-array';
import type { SlicedWork } from '../../slices';
import { allIn, upTo, yearOf, type Span } from '../calendar';
import { countDays } from '../dayKinds';
import type { History } from '../history';
import { yearIn } from '../months';
import { valuesOf, type Dated } from '../ranks';
import { yearTotal, type Summary } from '../summary';
import { trendOf, type Trend } from '../trend';

export const COUNTED_KINDS = ['hot', 'freeze', 'wet'] as const;
export type CountedKind = (typeof COUNTED_KINDS)[number];

export interface YearlySeries {
  /** Every year that has ended, complete or not. */
  years: (Summary & { year: number })[];
  span: Span;
  complete: Dated[];
  /** Of the complete years. */
  average: number | null;
  trend: Trend | null;
}

type TrendFigures = Record<CountedKind | 'mean', YearlySeries>;

function* seriesOf(history: History, inYear: (year: number) => Summary): SlicedWork<YearlySeries> {
  const span = upTo(yearOf(history.lastDay + 1) - 1, history.years);
  const years = [];
  for (const year of allIn(span)) {
    years.push({ ...inYear(year), year });
    yield;
  }
  const complete = years
    .filter(({ isComplete }) => isComplete)
    .map(({ year, value }) => ({ when: year, value: value! }));
  return {
    years,
    span,
    complete,
    average: mean(valuesOf(complete)) ?? null,
    trend: trendOf(complete),
  };
}

export function* trendFigures(history: History): SlicedWork<TrendFigures> {
  const counts = (kind: CountedKind) =>
    seriesOf(history, (year) => yearTotal((span) => countDays(history.record, kind, span), year));
  return {
    mean: yield* seriesOf(history, (year) => yearIn(history.table, 'mean', year)),
    hot: yield* counts('hot'),
    freeze: yield* counts('freeze'),
    wet: yield* counts('wet'),
  };
}
