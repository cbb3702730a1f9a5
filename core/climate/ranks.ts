/** Ranks, records and percentiles of plain numbers, with their ties. */
import { groups, sort } from 'd3-array';

export type End = 'top' | 'bottom';

export interface Rank {
  /** 1 plus the number of years strictly beyond, counted from the nearer end. */
  place: number;
  end: End;
  isTied: boolean;
  /** The years that have a value, this one included. */
  among: number;
}

/** A value, and its day or year. */
export interface Dated {
  when: number;
  value: number;
}

export interface Extreme {
  value: number;
  /** Every day or year that reached it, the latest first. */
  when: number[];
}

/** Among fewer, a rank says nothing. */
const MIN_RANKED = 5;

export const signOf = (end: End) => (end === 'top' ? 1 : -1);

export function rankAmong(value: number, others: number[]): Rank | null {
  const among = others.length + 1;
  if (among < MIN_RANKED) return null;
  const above = others.filter((other) => other > value).length;
  const below = others.filter((other) => other < value).length;
  const isTied = above + below < others.length;
  // With none below, as in a run of dry years, a value is the least and not the most.
  const end = above <= below && below > 0 ? 'top' : 'bottom';
  return { place: 1 + Math.min(above, below), end, isTied, among };
}

export const valuesOf = (list: Dated[]) => list.map(({ value }) => value);

/** Pairs each day or year with its value, and leaves out those that have none. */
export function dated(whens: number[], valueAt: (when: number) => number | null): Dated[] {
  const list: Dated[] = [];
  for (const when of whens) {
    const value = valueAt(when);
    if (value !== null) list.push({ when, value });
  }
  return list;
}

export function extremeOf(list: Dated[], end: End): Extreme | null {
  if (list.length === 0) return null;
  const sign = signOf(end);
  const { value } = list.reduce((best, next) =>
    sign * next.value > sign * best.value ? next : best,
  );
  const when = list.filter((item) => item.value === value).map((item) => item.when);
  return { value, when: when.sort((a, b) => b - a) };
}

/** The values that take the first places. Tied years share a place, and use up the next ones. */
export function leaders(list: Dated[], end: End, places: number): (Extreme & { place: number })[] {
  const ties = sort(
    groups(list, ({ value }) => value),
    ([value]) => -signOf(end) * value,
  );
  const found = [];
  let place = 1;
  for (const [, tied] of ties) {
    if (place > places) break;
    found.push({ ...extremeOf(tied, end)!, place });
    place += tied.length;
  }
  return found;
}

/** The share of the pool that lies below the value, with ties counted as half. */
export function percentileAmong(value: number, pool: number[]): number | null {
  if (pool.length === 0) return null;
  const below = pool.filter((other) => other < value).length;
  const tied = pool.filter((other) => other === value).length;
  return (below + tied / 2) / pool.length;
}
