/** Reading and combining timelines. */
import { sort } from 'd3-array';
import type { Timeline } from './types';

/** If the clock has been set back, the first entry is the nearest. */
export const shownAt = <T>(timeline: Timeline<T>, time: number): T | undefined =>
  (timeline.findLast(({ from }) => from <= time) ?? timeline[0])?.shown;

/** One timeline for all places, with an entry at `start` and wherever any of them changes. */
export function mergeTimelines<T>(timelines: Timeline<T>[], start: number): Timeline<T[]> {
  const changes = timelines.flatMap((timeline) => timeline.slice(1).map(({ from }) => from));
  return sort(new Set([start, ...changes]))
    .map((from) => ({ from, shown: timelines.flatMap((own) => shownAt(own, from) ?? []) }))
    .filter(({ shown }, i, all) => JSON.stringify(shown) !== JSON.stringify(all[i - 1]?.shown));
}
