/** Means and totals over a span of days, each with whether enough of its days were reported. */
import { JANUARY, lengthOf, MONTHS, monthSpan, yearSpan, type Span } from './calendar';
import {
  codesIn,
  decode,
  isAmount,
  MISSING,
  pooled,
  TRACE_CODE,
  type Amount,
  type DailyRecord,
  type Element,
} from './record';

export type Measure = Element | 'mean';
export type DegreeDays = 'heating' | 'cooling';

export interface Tally {
  /** Null when no day was reported. */
  value: number | null;
  missing: number;
}

export interface Summary extends Tally {
  /** Only a complete summary is ranked, or set against normal. */
  isComplete: boolean;
}

const DEGREE_DAY_BASE = 65;
export const MAY_MISS_SHARE = { mean: 0.1, total: 0.02 };
export const MAY_MISS_IN_MONTH = { mean: 5, total: 1 };

export const kindOf = (measure: Measure) => (isAmount(measure) ? 'total' : 'mean');

function meanOf(record: DailyRecord, measure: Exclude<Measure, Amount>, span: Span): Tally {
  const highs = codesIn(record, measure === 'low' ? 'low' : 'high', span);
  const lows = codesIn(record, measure === 'high' ? 'high' : 'low', span);
  let sum = 0;
  let days = 0;
  for (let index = highs.length - 1; index >= 0; index--) {
    const high = highs[index]!;
    const low = lows[index]!;
    if (high === MISSING || low === MISSING) continue;
    sum += high + low;
    days++;
  }
  return { value: days > 0 ? sum / (2 * days) : null, missing: lengthOf(span) - days };
}

function totalOf(record: DailyRecord, element: Amount, span: Span): Tally {
  const codes = codesIn(record, element, span);
  let sum = 0;
  let trace = 0;
  let days = 0;
  for (let index = codes.length - 1; index >= 0; index--) {
    let code = codes[index]!;
    if (code === MISSING) continue;
    if (code < 0) code = pooled(code);
    if (code === TRACE_CODE) trace = code;
    else sum += code;
    days++;
  }
  return { value: days > 0 ? decode(element, sum || trace) : null, missing: lengthOf(span) - days };
}

export const tally = (record: DailyRecord, measure: Measure, span: Span): Tally =>
  isAmount(measure) ? totalOf(record, measure, span) : meanOf(record, measure, span);

export const judged = ({ value, missing }: Tally, mayMiss: number): Summary => ({
  value,
  missing,
  isComplete: value !== null && missing <= mayMiss,
});

/** For a span to date. Whole months and years have stricter rules of their own. */
export const summarize = (record: DailyRecord, measure: Measure, span: Span) =>
  judged(tally(record, measure, span), lengthOf(span) * MAY_MISS_SHARE[kindOf(measure)]);

/** A year's total is complete only if each of its months is. */
export function yearTotal(
  totalOver: (span: Span) => Tally,
  year: number,
  startMonth = JANUARY,
): Summary {
  const { value, missing } = totalOver(yearSpan(year, startMonth));
  const isFilled = (month: number) =>
    totalOver(monthSpan(year, startMonth + month)).missing <= MAY_MISS_IN_MONTH.total;
  return { value, missing, isComplete: missing === 0 || MONTHS.every(isFilled) };
}

/** Each day's mean is rounded first, as the weather service does it. */
export function degreeDays(record: DailyRecord, kind: DegreeDays, span: Span): Summary {
  const highs = codesIn(record, 'high', span);
  const lows = codesIn(record, 'low', span);
  const sign = kind === 'cooling' ? 1 : -1;
  let sum = 0;
  let days = 0;
  for (let index = highs.length - 1; index >= 0; index--) {
    const high = highs[index]!;
    const low = lows[index]!;
    if (high === MISSING || low === MISSING) continue;
    const degrees = sign * (Math.round((high + low) / 2) - DEGREE_DAY_BASE);
    if (degrees > 0) sum += degrees;
    days++;
  }
  const total = { value: days > 0 ? sum : null, missing: lengthOf(span) - days };
  return judged(total, lengthOf(span) * MAY_MISS_SHARE.total);
}

/** Means tie when they agree to a tenth of a degree. */
export const toTenths = (mean: number) => Math.round(mean * 10) / 10;

/** The value by which a summary ranks, or null if it may not. */
export function rankable(measure: Measure, { value, isComplete }: Summary): number | null {
  if (value === null || !isComplete) return null;
  return isAmount(measure) ? value : toTenths(value);
}
