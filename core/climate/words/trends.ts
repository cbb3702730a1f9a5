/** The sentences of the Trends section. */
import { formatValue, type Units } from '../../quantities';
import { countText, listWords } from '../../wording';
import { extremeOf, type End } from '../ranks';
import type { CountedKind, YearlySeries } from '../sections/trends';
import { toTenths } from '../summary';
import { MIN_TREND_YEARS, TREND_START_YEAR } from '../trend';
import { sentences, superlative, type Headline } from './phrases';
import { kindRule } from './records';

export function trendHeadline({ trend }: YearlySeries, units: Units): Headline {
  if (!trend) {
    const detail = `A trend takes ${MIN_TREND_YEARS} complete years since ${TREND_START_YEAR}.`;
    return { sentence: 'Too few years are complete to show a trend', detail, tone: 'plain' };
  }
  const { perDecade, margin, isClear, ends } = trend;
  const degrees = (value: number, signed = false) =>
    formatValue('tempDifference', value, units, { decimals: 2, signed });
  const detail = sentences(
    `The 95% range is ${degrees(perDecade - margin, true)} to ${degrees(perDecade + margin, true)} a decade`,
    'It includes any effect of station moves and city growth',
  );
  const since = `since ${ends[0].when}`;
  if (!isClear) {
    return { sentence: `Temperatures here show no clear trend ${since}`, detail, tone: 'plain' };
  }
  const [verb, tone] =
    perDecade > 0 ? (['warmed', 'warm'] as const) : (['cooled', 'cold'] as const);
  return {
    sentence: `Years here have ${verb} by ${degrees(Math.abs(perDecade))} a decade ${since}`,
    detail,
    tone,
  };
}

export function warmestYearsText({ complete }: YearlySeries): string {
  const rounded = complete.map(({ when, value }) => ({ when, value: toTenths(value) }));
  const yearsOf = (end: End) => {
    const { when, value } = extremeOf(rounded, end)!;
    return `${superlative('mean', end, value)} ${when.length > 1 ? 'years were' : 'year was'} ${listWords(when.map(String))}`;
  };
  return sentences(`The ${yearsOf('top')}`, `The ${yearsOf('bottom')}`);
}

export function countsText(
  kind: CountedKind,
  { years, average, trend }: YearlySeries,
  units: Units,
): string {
  const rule = kindRule(kind, units);
  if (years.every(({ value }) => !value)) return `No past year on record had a day with ${rule}.`;
  if (average === null) return `No year is complete enough to count its days with ${rule}.`;
  const usual = average < 1 ? 'under one day' : countText(Math.round(average), 'day');
  const change = trend?.isClear
    ? `${Math.abs(trend.perDecade).toFixed(1)} ${trend.perDecade > 0 ? 'more' : 'fewer'} each decade`
    : 'no clear trend';
  return sentences(
    `Over the whole record, a year averages ${usual} with ${rule}`,
    trend && `Since ${trend.ends[0].when}: ${change}`,
  );
}
