/** The least-squares trend of yearly values, and whether it can be told from none. */
import { mean, sum } from 'd3-array';
import type { Dated } from './ranks';

export interface Trend {
  perDecade: number;
  /** Half the width of its 95% interval. */
  margin: number;
  isClear: boolean;
  /** The fitted line, at its first and last year. */
  ends: [Dated, Dated];
}

export const TREND_START_YEAR = 1970;
export const MIN_TREND_YEARS = 30;

/** Student's t at 97.5%, by its series in 1/n, which is good to 0.001 from 28 degrees of freedom. */
const criticalT = (freedom: number) => 1.95996 + 2.3723 / freedom + 2.8225 / freedom ** 2;

export function trendOf(completeYears: Dated[]): Trend | null {
  const years = completeYears.filter(({ when }) => when >= TREND_START_YEAR);
  if (years.length < MIN_TREND_YEARS) return null;
  const midYear = mean(years, ({ when }) => when)!;
  const midValue = mean(years, ({ value }) => value)!;
  const spread = sum(years, ({ when }) => (when - midYear) ** 2);
  const slope = sum(years, ({ when, value }) => (when - midYear) * (value - midValue)) / spread;
  const fitted = ({ when }: Dated) => ({ when, value: midValue + slope * (when - midYear) });
  const freedom = years.length - 2;
  const variance = sum(years, (year) => (year.value - fitted(year).value) ** 2) / freedom;
  const margin = criticalT(freedom) * Math.sqrt(variance / spread);
  return {
    perDecade: 10 * slope,
    margin: 10 * margin,
    isClear: Math.abs(slope) > margin,
    ends: [fitted(years[0]!), fitted(years.at(-1)!)],
  };
}
