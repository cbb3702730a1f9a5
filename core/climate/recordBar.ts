/** Where things fall on the bar from record low to record high, in points. */
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { clamp } from '../clamp';

/** It reaches past a record when a value does. */
export function barScale(values: (number | null | undefined)[], width: number, inset: number) {
  const [coldest = 0, warmest = 0] = extent(values, (value) => value);
  return scaleLinear([coldest, warmest], [inset, width - inset]);
}

/** The left edge of each label: centered on its mark, unless an edge or a neighbor is in the way. */
export function spreadLabels(risingCenters: number[], labelWidth: number, width: number): number[] {
  const lefts = risingCenters.map((center) => center - labelWidth / 2);
  const [first, second] = lefts;
  const overlap =
    first === undefined || second === undefined ? 0 : Math.max(0, first + labelWidth - second);
  return lefts.map((left, index) => {
    const parted = left + (index === 0 ? -overlap : overlap) / 2;
    return clamp(parted, index * labelWidth, width - (lefts.length - index) * labelWidth);
  });
}

/** How far the middle one of three captions moves toward its mark, short of meeting the others. */
export const nudgeToward = (center: number, width: number) =>
  clamp(center - width / 2, -width / 12, width / 12);
