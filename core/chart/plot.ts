/** Where a chart's values and labels fall, in points. */
import { max, minIndex } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { clamp } from '../clamp';
import type { Axis, Tick } from './axis';

export interface Plot {
  x(value: number): number;
  y(value: number): number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const INSETS = { top: 10, bottom: 22, sides: 2 };
export const LABEL_GAP = 6;
/** A little over the mean width of a character of a label. */
const CHARACTER_WIDTH = 6.8;

export const labelWidth = (label: string) => label.length * CHARACTER_WIDTH;

export function layOut(x: Axis, y: Axis, width: number, height: number): Plot {
  const left = INSETS.sides + (max(y.ticks, ({ label }) => labelWidth(label) + LABEL_GAP) ?? 0);
  const [right, top, bottom] = [width - INSETS.sides, INSETS.top, height - INSETS.bottom];
  return {
    x: scaleLinear(x.domain, [left, right]),
    y: scaleLinear(y.domain, [bottom, top]),
    left,
    right,
    top,
    bottom,
  };
}

/** The labels under a plot, moved in from its edges and thinned evenly until none touch. */
export function placeTicks(ticks: Tick[], plot: Plot): Tick[] {
  const half = ({ label }: Tick) => labelWidth(label) / 2;
  const placed = ticks.map((tick) => ({
    label: tick.label,
    at: clamp(plot.x(tick.at), half(tick), plot.right - half(tick)),
  }));
  const areApart = (a: Tick, b?: Tick) => !b || b.at - a.at >= half(a) + half(b) + LABEL_GAP;
  for (let every = 1; ; every++) {
    const kept = placed.filter((_, index) => index % every === 0);
    if (kept.every((tick, index) => areApart(tick, kept[index + 1]))) return kept;
  }
}

/** The index of the stop nearest to a touch, or -1 if there are none. */
export const nearestStop = (stops: number[], plot: Plot, touchX: number) =>
  minIndex(stops, (stop) => Math.abs(plot.x(stop) - touchX));
