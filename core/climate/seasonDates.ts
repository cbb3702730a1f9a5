/** The first and last freeze, snow or hot day of every season, and what is typical of them. */
import { ascending } from 'd3-array';
import type { SlicedWork } from '../slices';
import {
  allIn,
  firstOf,
  JANUARY,
  JULY,
  LEAP_YEAR,
  monthOf,
  MONTHS,
  monthSpan,
  seasonOf,
  slotOf,
  SLOTS,
  upTo,
  yearSpan,
  type Day,
  type Span,
} from './calendar';
import { countDays, runsOf } from './dayKinds';
import type { History } from './history';
import { dated, extremeOf, type Extreme } from './ranks';

export const SEASON_STARTS = { freeze: JULY, hardFreeze: JULY, snow: JULY, hot: JANUARY };
export type SeasonKind = keyof typeof SEASON_STARTS;
export const EDGES = ['first', 'last'] as const;
export type Edge = (typeof EDGES)[number];

/** "unknown" when gaps in the record could hide the true date. */
export type EdgeDate = Day | 'none' | 'unknown';

export interface Season extends Record<Edge, EdgeDate> {
  year: number;
  isOver: boolean;
}

export interface EdgeFigures {
  /** The 10th, 50th and 90th percentiles as days into the season, or null among seasons with none. */
  early: number | null;
  typical: number | null;
  late: number | null;
  earliest: Extreme | null;
  latest: Extreme | null;
}

export interface SeasonDates extends Record<Edge, EdgeFigures> {
  kind: SeasonKind;
  /** The last is this season. */
  seasons: Season[];
  /** Those that the typical dates come from. */
  recent: Season[];
  /** Whether there are enough of those. */
  hasTypical: boolean;
  /** How many months of the year have ever had such a day. */
  monthsSeen: number;
}

const MAY_MISS_DAYS = 3;
const SHORTEST_MONTH = 28;
const TYPICAL_SEASONS = { most: 30, fewest: 10 };

/** Counted in slots, so that a date has the same number in every year. */
export const daysIntoSeason = (day: Day, startMonth: number) =>
  (slotOf(day) - slotOf(firstOf(LEAP_YEAR, startMonth)) + SLOTS) % SLOTS;

/** A day that has the date which lies so far into a season. */
export const dateInSeason = (daysInto: number, startMonth: number): Day =>
  firstOf(startMonth === JANUARY ? LEAP_YEAR : LEAP_YEAR - 1, startMonth) + daysInto;

/** In the Arctic a run of freezes lasts through months in which none ever begins. */
function* monthsOf(runs: Span[]): SlicedWork<Set<number>> {
  const months = new Set<number>();
  for (const [index, { from, to }] of runs.entries()) {
    for (let day = from; day < to; day += SHORTEST_MONTH) months.add(monthOf(day));
    months.add(monthOf(to));
    if (index % 1000 === 0) yield;
  }
  return months;
}

function* seasonsOf(
  { record, lastDay }: History,
  kind: SeasonKind,
  runs: Span[],
  possibleMonths: Set<number>,
): SlicedWork<Season[]> {
  const startMonth = SEASON_STARTS[kind];
  const years = { from: seasonOf(record.firstDay, startMonth), to: seasonOf(lastDay, startMonth) };
  const seasons: Season[] = [];
  let next = 0;
  for (const year of allIn(years)) {
    yield;
    const whole = yearSpan(year, startMonth);
    const { from, to } = upTo(lastDay, whole);
    // A gap matters only in a month that has ever had such a day.
    const months = MONTHS.map((month) => startMonth + month)
      .filter((month) => possibleMonths.has(month % 12))
      .map((month) => monthSpan(year, month));
    const unlessGaps = (date: EdgeDate, start: Day, end: Day): EdgeDate => {
      let missing = 0;
      for (const month of months) {
        const part = { from: Math.max(start, month.from), to: Math.min(end, month.to) };
        if (part.from <= part.to) missing += countDays(record, kind, part).missing;
      }
      return missing > MAY_MISS_DAYS ? 'unknown' : date;
    };

    while (next < runs.length && runs[next]!.to < from) next++;
    let end = next;
    while (end < runs.length && runs[end]!.from <= to) end++;
    const isOver = to === whole.to;
    if (end === next) {
      const none = unlessGaps('none', from, to);
      seasons.push({ year, isOver, first: none, last: none });
    } else {
      const [first, last] = [Math.max(from, runs[next]!.from), Math.min(to, runs[end - 1]!.to)];
      seasons.push({
        year,
        isOver,
        first: unlessGaps(first, from, first),
        last: unlessGaps(last, last, to),
      });
    }
  }
  return seasons;
}

function edgeFigures(
  edge: Edge,
  seasons: Season[],
  recent: Season[],
  startMonth: number,
): EdgeFigures {
  // A season with none counts as a first that never came, and as a last before any other.
  const never = edge === 'first' ? Infinity : -Infinity;
  const ordered = recent
    .map(({ [edge]: date }) =>
      typeof date === 'number' ? daysIntoSeason(date, startMonth) : never,
    )
    .sort(ascending);
  const percentile = (share: number) => {
    const daysInto = ordered[Math.round(share * (ordered.length - 1))] ?? never;
    return daysInto === never ? null : daysInto;
  };
  const settled = seasons
    .filter(({ isOver }) => isOver || edge === 'first')
    .map((season) => season[edge])
    .filter((date) => typeof date === 'number');
  const all = dated(settled, (day) => daysIntoSeason(day, startMonth));
  return {
    early: percentile(0.1),
    typical: percentile(0.5),
    late: percentile(0.9),
    earliest: extremeOf(all, 'bottom'),
    latest: extremeOf(all, 'top'),
  };
}

export function* seasonDates(history: History, kind: SeasonKind): SlicedWork<SeasonDates> {
  const runs = yield* runsOf(history.record, kind);
  const months = yield* monthsOf(runs);
  const seasons = yield* seasonsOf(history, kind, runs, months);
  const recent = seasons
    .filter(({ isOver, first, last }) => isOver && first !== 'unknown' && last !== 'unknown')
    .slice(-TYPICAL_SEASONS.most);
  const first = edgeFigures('first', seasons, recent, SEASON_STARTS[kind]);
  yield;
  const last = edgeFigures('last', seasons, recent, SEASON_STARTS[kind]);
  const hasTypical = recent.length >= TYPICAL_SEASONS.fewest;
  return { kind, seasons, recent, hasTypical, monthsSeen: months.size, first, last };
}
