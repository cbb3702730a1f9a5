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

interface AxisOptions {
  /** Values that the axis must reach whatever the data, such as 0. */
  including?: number[];
  /** Ends the axis this share of the values' range past them, and not at the next round number. */
  margin?: number;
}

const STEPS = 4;

/** Round numbers that enclose the values, at least `finest` apart. */
function roundSteps(values: number[], finest: number, count = STEPS): number[] {
  const [low = 0, high = 0] = extent(values);
  const step = high > low ? Math.max(finest, tickStep(low, high, count)) : finest;
  // Converting can leave a round number a hair off.
  const inSteps = (value: number) => Number((value / step).toFixed(6));
  const first = Math.floor(inSteps(low));
  return range(first, Math.max(first + 1, Math.ceil(inSteps(high))) + 1).map(
    (index) => index * step,
  );
}

/** For marks that carry their own labels. The room for those is a share of the values' range. */
export function bareAxis(values: (number | null)[], { below = 0, above = 0 } = {}): Axis {
  const [low = 0, high = 0] = extent(values, (value) => value);
  return { domain: [low - below * (high - low), high + above * (high - low)], ticks: [] };
}

export function countAxis(counts: (number | null)[]): Axis {
  const steps = roundSteps(bareAxis([0, ...counts]).domain, 1);
  return { domain: [0, steps.at(-1)!], ticks: steps.map((at) => ({ at, label: String(at) })) };
}

export function valueAxis(
  id: QuantityId,
  values: (number | null)[],
  units: Units,
  { including = [], margin = 0 }: AxisOptions = {},
): Axis {
  const shown = (value: number) => convert(id, value, units);
  const toUs = (value: number) => (value - shown(0)) / (shown(1) - shown(0));
  const { domain } = bareAxis([...values, ...including], { below: margin, above: margin });
  const finest = 10 ** -QUANTITIES[id][units].decimals;
  const steps = roundSteps(domain.map(shown), finest, margin > 0 ? STEPS + 1 : STEPS);
  const decimals = Math.max(0, Math.ceil(-Math.log10(steps[1]! - steps[0]!) - 1e-6));
  const unit = unitOf(id, units);
  const [sign = ''] = /^[°%]/.exec(unit) ?? [];
  const ticks = steps
    .map(toUs)
    .map((at) => ({ at, label: formatNumber(id, at, units, { decimals }) + sign }));
  const [low, high] =
    margin > 0 && domain[1] > domain[0] ? domain : [ticks[0]!.at, ticks.at(-1)!.at];
  return {
    domain: [low, high],
    ticks: ticks.filter(({ at }) => at >= low && at <= high),
    unit: sign ? undefined : unit,
  };
}

/** For values that each own a slot, such as years, days or hours. */
export const slotAxis = (first: number, last: number, ticks: Tick[], slot = 1): Axis => ({
  domain: [first - slot / 2, last + slot / 2],
  ticks,
});
