/** The figures of the Records section: the extreme days, months and years, and the longest spells. */
import type { SlicedWork } from '../../slices';
import { allIn, firstOf, JANUARY, JULY, lengthOf, MONTHS, monthSpan, type Span } from '../calendar';
import { RECORD_KINDS, type RecordKind } from '../dateHistory';
import { longestRuns } from '../dayKinds';
import type { History } from '../history';
import { monthIn, type Tabled } from '../months';
import { completeYears, wholeYears } from '../periods';
import { extremeOf, signOf, type Dated, type End, type Extreme } from '../ranks';
import { decode, isAmount, lowestCode, TRACE_CODE, type DailyRecord } from '../record';
import type { Measure } from '../summary';

/** Its dates are days, the first days of months, or the years in which years and seasons began. */
export interface RecordEntry extends Extreme {
  measure: Measure;
  end: End;
}

export interface RecordBook {
  days: RecordEntry[];
  months: RecordEntry[];
}

const SPELL_KINDS = ['hot', 'freeze', 'noThaw', 'dry', 'wet'] as const;

export interface Spell {
  kind: (typeof SPELL_KINDS)[number];
  /** Those that share the record, the latest first. */
  runs: Span[];
}

export interface RecordFigures {
  allTime: RecordBook;
  byMonth: RecordBook[];
  years: RecordEntry[];
  spells: Spell[];
}

const entryOf = (list: Dated[], measure: Measure, end: End): RecordEntry[] => {
  const extreme = extremeOf(list, end);
  const isNothing = isAmount(measure) && end === 'top' && extreme?.value === 0;
  return extreme && !isNothing ? [{ ...extreme, measure, end }] : [];
};

function extremeDay(record: DailyRecord, kind: RecordKind, spans: Span[]): RecordEntry[] {
  const { element, end } = RECORD_KINDS[kind];
  const { firstDay, [element]: codes } = record;
  const lowest = isAmount(element) ? TRACE_CODE : lowestCode(element);
  const sign = signOf(end);
  let best = -Infinity;
  let when: number[] = [];
  for (const { from, to } of spans) {
    const last = Math.min(codes.length - 1, to - firstDay);
    for (let index = Math.max(0, from - firstDay); index <= last; index++) {
      const code = codes[index]!;
      if (sign * code < best || code < lowest) continue;
      if (sign * code > best) when = [];
      best = sign * code;
      when.unshift(firstDay + index);
    }
  }
  if (when.length === 0) return [];
  return [{ measure: element, end, when, value: decode(element, codes[when[0]! - firstDay]!) }];
}

/** The best of each kind of entry, with the dates of all that tie for it. */
function bestOf(entries: RecordEntry[], kinds: { measure: Measure; end: End }[]): RecordEntry[] {
  return kinds.flatMap(({ measure, end }) => {
    const rivals = entries.filter((entry) => entry.measure === measure && entry.end === end);
    const dates = rivals.flatMap(({ value, when }) => when.map((date) => ({ value, when: date })));
    return entryOf(dates, measure, end);
  });
}

const PERIOD_KINDS: { measure: Tabled; end: End }[] = [
  { measure: 'mean', end: 'top' },
  { measure: 'mean', end: 'bottom' },
  { measure: 'precip', end: 'top' },
  { measure: 'precip', end: 'bottom' },
  { measure: 'snow', end: 'top' },
];

function* periodEntries(
  measures: Tabled[],
  listOf: (measure: Tabled) => SlicedWork<Dated[]>,
): SlicedWork<RecordEntry[]> {
  const entries = [];
  for (const measure of measures) {
    const list = yield* listOf(measure);
    const kinds = PERIOD_KINDS.filter((kind) => kind.measure === measure);
    entries.push(...kinds.flatMap(({ end }) => entryOf(list, measure, end)));
  }
  return entries;
}

export function* recordFigures(history: History): SlicedWork<RecordFigures> {
  const { record, table } = history;
  const isShown = (measure: Measure) => measure !== 'snow' || history.snow === 'measured';
  const dayKinds = (Object.keys(RECORD_KINDS) as RecordKind[]).filter((kind) =>
    isShown(RECORD_KINDS[kind].element),
  );
  const measures = (['mean', 'precip', 'snow'] as const).filter(isShown);

  const byMonth: RecordBook[] = [];
  for (const month of MONTHS) {
    const spans = allIn(history.years).map((year) => monthSpan(year, month));
    const days = [];
    for (const kind of dayKinds) {
      days.push(...extremeDay(record, kind, spans));
      yield;
    }
    const entries = yield* periodEntries(measures, (measure) =>
      completeYears(history, measure, (year) => monthIn(table, measure, year, month)),
    );
    const months = entries.map((entry) => ({
      ...entry,
      when: entry.when.map((year) => firstOf(year, month)),
    }));
    byMonth.push({ days, months });
  }

  const spells: Spell[] = [];
  for (const kind of SPELL_KINDS) spells.push({ kind, runs: yield* longestRuns(record, kind) });

  const kindsOfDay = Object.values(RECORD_KINDS).map(({ element, end }) => ({
    measure: element,
    end,
  }));
  return {
    byMonth,
    allTime: {
      days: bestOf(
        byMonth.flatMap(({ days }) => days),
        kindsOfDay,
      ),
      months: bestOf(
        byMonth.flatMap(({ months }) => months),
        PERIOD_KINDS,
      ),
    },
    years: yield* periodEntries(measures, (measure) =>
      wholeYears(history, measure, measure === 'snow' ? JULY : JANUARY),
    ),
    spells: spells.filter(({ runs }) => runs.some((run) => lengthOf(run) > 1)),
  };
}

export const entryIn = (entries: RecordEntry[], measure: Measure, end: End) =>
  entries.find((entry) => entry.measure === measure && entry.end === end) ?? null;
