/** A chart's marks as SVG paths. Each set of marks is one path, however many it holds. */
import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { Plot } from './plot';

/** A missing value leaves a gap. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

export interface ChartSpan {
  x: number;
  from: number | null;
  to: number | null;
}

export interface BarShape {
  /** How much of the x axis each bar owns. */
  slot?: number;
  /** The share of its slot that it fills. */
  fill?: number;
  radius?: number;
  /** Fills the slots edge to edge, with no hairline between them. */
  isSeamless?: boolean;
}

const DIGITS = 2;
const THINNEST = 1;
const SEAM_OVERLAP = 0.5;

const short = (value: number) => value.toFixed(DIGITS);
const isWhole = ({ from, to }: ChartSpan) => from !== null && to !== null;

/** The smooth curve never overshoots, so it shows no value that the data lacks. */
const curveOf = (isSmooth: boolean) => (isSmooth ? curveMonotoneX : curveLinear);

export const linePath = (points: ChartPoint[], plot: Plot, isSmooth = false) =>
  line<ChartPoint>(
    ({ x }) => plot.x(x),
    ({ y }) => plot.y(y!),
  )
    .defined(({ y }) => y !== null)
    .curve(curveOf(isSmooth))
    .digits(DIGITS)(points) ?? '';

export const bandPath = (spans: ChartSpan[], plot: Plot, isSmooth = false) =>
  area<ChartSpan>(
    ({ x }) => plot.x(x),
    ({ from }) => plot.y(from!),
    ({ to }) => plot.y(to!),
  )
    .defined(isWhole)
    .curve(curveOf(isSmooth))
    .digits(DIGITS)(spans) ?? '';

function box(left: number, top: number, width: number, height: number, radius: number): string {
  if (radius < 1) {
    return `M${short(left)},${short(top)}h${short(width)}v${short(height)}h${short(-width)}z`;
  }
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(short);
  const turn = `a${r},${r} 0 0 1`;
  return (
    `M${short(left + radius)},${short(top)}h${across}${turn} ${r},${r}v${down}${turn} -${r},${r}` +
    `h-${across}${turn} -${r},-${r}v-${down}${turn} ${r},-${r}z`
  );
}

/** A span of no length has no bar, and any other is tall enough to see. */
export function barsPath(
  spans: ChartSpan[],
  plot: Plot,
  { slot = 1, fill = 0.7, isSeamless, radius = isSeamless ? 0 : 2 }: BarShape,
) {
  const slotWidth = plot.x(slot) - plot.x(0);
  const width = isSeamless ? slotWidth + SEAM_OVERLAP : slotWidth * fill;
  return spans
    .filter((span) => isWhole(span) && span.from !== span.to)
    .map(({ x, from, to }) => {
      const [start, end] = [plot.y(from!), plot.y(to!)];
      const height = Math.max(THINNEST, Math.abs(end - start));
      return box(
        plot.x(x) - width / 2,
        Math.max(start, end) - height,
        width,
        height,
        Math.min(radius, width / 2, height / 2),
      );
    })
    .join('');
}

export function dotsPath(points: ChartPoint[], plot: Plot, radius: number): string {
  const halfTurn = (across: number) => `a${radius},${radius} 0 1 0 ${across},0`;
  return points
    .filter(({ y }) => y !== null)
    .map(
      ({ x, y }) =>
        `M${short(plot.x(x) - radius)},${short(plot.y(y!))}${halfTurn(2 * radius)}${halfTurn(-2 * radius)}z`,
    )
    .join('');
}
