/** The kinds of day that are counted, each a range of one element's codes, and runs of them. */
import type { SlicedWork } from '../slices';
import { lengthOf, type Day, type Span } from './calendar';
import { codeOn, codesIn, lowestCode, TRACE_CODE, type DailyRecord, type Element } from './record';
import type { Tally } from './summary';

export const HOT = 90;
export const FREEZING = 32;
export const HARD_FREEZE = 28;

const atLeast = (element: Element, least: number) => ({ element, least, most: 2 ** 15 });
const atMost = (element: Element, most: number) => ({ element, least: lowestCode(element), most });

/** A missing or pooled day is of no kind, so it ends every run. */
export const DAY_KINDS = {
  hot: atLeast('high', HOT),
  freeze: atMost('low', FREEZING),
  hardFreeze: atMost('low', HARD_FREEZE),
  noThaw: atMost('high', FREEZING),
  wet: atLeast('precip', TRACE_CODE + 1),
  dry: atMost('precip', TRACE_CODE),
  snow: atLeast('snow', TRACE_CODE + 1),
};

type DayKind = keyof typeof DAY_KINDS;

const DAYS_PER_STEP = 20_000;

export function isOfKind(record: DailyRecord, kind: DayKind, day: Day): boolean {
  const { element, least, most } = DAY_KINDS[kind];
  const code = codeOn(record, element, day);
  return code >= least && code <= most;
}

export function countDays(record: DailyRecord, kind: DayKind, span: Span): Tally {
  const { element, least, most } = DAY_KINDS[kind];
  const codes = codesIn(record, element, span);
  const lowest = lowestCode(element);
  let count = 0;
  let days = 0;
  for (let index = codes.length - 1; index >= 0; index--) {
    const code = codes[index]!;
    if (code >= lowest) days++;
    if (code >= least && code <= most) count++;
  }
  return { value: days > 0 ? count : null, missing: lengthOf(span) - days };
}

/** Every unbroken run of days of the kind, in order. */
export function* runsOf(record: DailyRecord, kind: DayKind): SlicedWork<Span[]> {
  const { element, least, most } = DAY_KINDS[kind];
  const { firstDay, [element]: codes } = record;
  const runs: Span[] = [];
  let run: Span | null = null;
  for (let start = 0; start < codes.length; start += DAYS_PER_STEP) {
    const end = Math.min(codes.length, start + DAYS_PER_STEP);
    for (let index = start; index < end; index++) {
      const code = codes[index]!;
      if (code < least || code > most) run = null;
      else if (run) run.to++;
      else runs.push((run = { from: firstDay + index, to: firstDay + index }));
    }
    yield;
  }
  return runs;
}

/** The runs that share the greatest length, the latest first. */
export function* longestRuns(record: DailyRecord, kind: DayKind): SlicedWork<Span[]> {
  const runs = yield* runsOf(record, kind);
  const longest = runs.reduce((most, { from, to }) => (to - from > most ? to - from : most), 0);
  yield;
  return runs.filter(({ from, to }) => to - from === longest).reverse();
}
