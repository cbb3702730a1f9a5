/** A chart's axes. Values stay in US units, and the ticks fall on round numbers of the user's. */
import { extent, range, tickStep } from 'd3-array';
import {
  convert,
  formatNumber,
  QUANTITIES,
  unitOf,
  type QuantityId,
  type Units,
} from '../quantities';

export interface Tick {
  at: number;
  label: string;
}

export interface Axis {
  domain: [number, number];
  ticks: Tick[];
  /** Written once, beside the top tick. */
  unit?: string;
}

export interface AxisOptions {
  /** Values that the axis must reach whatever the data, such as 0. */
  including?: number[];
}

const STEPS = 4;

/** Round numbers that enclose the values, at least `finest` apart. */
export function roundSteps(values: number[], finest: number): number[] {
  const [low = 0, high = 0] = extent(values);
  const step = high > low ? Math.max(finest, tickStep(low, high, STEPS)) : finest;
  // Converting can leave a round number a hair off.
  const inSteps = (value: number) => Number((value / step).toFixed(6));
  const first = Math.floor(inSteps(low));
  return range(first, Math.max(first + 1, Math.ceil(inSteps(high))) + 1).map(
    (index) => index * step,
  );
}

export function valueAxis(
  id: QuantityId,
  values: (number | null)[],
  units: Units,
  { including = [] }: AxisOptions = {},
): Axis {
  const shown = (value: number) => convert(id, value, units);
  const toUs = (value: number) => (value - shown(0)) / (shown(1) - shown(0));
  const known = [...values, ...including].filter((value) => value !== null);
  const steps = roundSteps(known.map(shown), 10 ** -QUANTITIES[id][units].decimals);
  const decimals = Math.max(0, Math.ceil(-Math.log10(steps[1]! - steps[0]!) - 1e-6));
  const unit = unitOf(id, units);
  const [sign = ''] = /^[°%]/.exec(unit) ?? [];
  const ticks = steps
    .map(toUs)
    .map((at) => ({ at, label: formatNumber(id, at, units, { decimals }) + sign }));
  return { domain: [ticks[0]!.at, ticks.at(-1)!.at], ticks, unit: sign ? undefined : unit };
}

/** For whole numbers that each own a slot, such as years or the days of a week. */
export const slotAxis = (first: number, last: number, ticks: Tick[]): Axis => ({
  domain: [first - 0.5, last + 0.5],
  ticks,
});
