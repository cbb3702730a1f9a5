/** What is drawn inside a Chart. Positions are in the axes' own values, and later marks lie on top. */
import { groups } from 'd3-array';
import { Path, Rect, Text, type TextProps } from 'react-native-svg';
import {
  bandPath,
  barsPath,
  dotsPath,
  linePath,
  type BarShape,
  type ChartPoint,
  type ChartSpan,
} from '../../core/chart/paths';
import { TYPE, useTheme } from '../../theme';
import { usePlot } from './plotContext';

const DASHES = [3, 4];
/** From a point to the baseline of its label. */
const LABEL_OFFSETS = { above: -6, below: 14 };

export interface LineProps {
  points: ChartPoint[];
  color: string;
  width?: number;
  isDashed?: boolean;
  isSmooth?: boolean;
}

export function Line({ points, color, isDashed, isSmooth, width = isDashed ? 1.5 : 2 }: LineProps) {
  return (
    <Path
      d={linePath(points, usePlot(), isSmooth)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={isDashed ? DASHES : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export interface BandProps {
  spans: ChartSpan[];
  color: string;
  opacity?: number;
  isSmooth?: boolean;
}

export function Band({ spans, color, opacity = 0.15, isSmooth }: BandProps) {
  return <Path d={bandPath(spans, usePlot(), isSmooth)} fill={color} fillOpacity={opacity} />;
}

export interface BarsProps extends BarShape {
  /** A span may bring a color of its own. */
  spans: (ChartSpan & { color?: string })[];
  color?: string;
  opacity?: number;
}

export function Bars({ spans, color, opacity = 1, ...shape }: BarsProps) {
  const plot = usePlot();
  return groups(spans, (span) => span.color ?? color).map(([fill, alike]) => (
    <Path key={fill} d={barsPath(alike, plot, shape)} fill={fill} fillOpacity={opacity} />
  ));
}

export interface DotsProps {
  points: ChartPoint[];
  color: string;
  radius?: number;
}

/** Each has a ring of the card's color, which parts it from what lies beneath. */
export function Dots({ points, color, radius = 4.5 }: DotsProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={dotsPath(points, usePlot(), radius)}
      fill={color}
      stroke={colors.card}
      strokeWidth={radius / 3}
    />
  );
}

export type RuleProps = ({ x: number } | { y: number }) & { color?: string; isDashed?: boolean };

/** A line across the whole plot. */
export function Rule({ color, isDashed, ...at }: RuleProps) {
  const { colors } = useTheme();
  const { x, y, left, right, top, bottom } = usePlot();
  return (
    <Path
      d={'x' in at ? `M${x(at.x)},${top}V${bottom}` : `M${left},${y(at.y)}H${right}`}
      stroke={color ?? colors.divider}
      strokeDasharray={isDashed ? DASHES : undefined}
    />
  );
}

export interface LabelsProps {
  points: (ChartPoint & { text: string })[];
  color: string;
  side: keyof typeof LABEL_OFFSETS;
}

export function Labels({ points, color, side }: LabelsProps) {
  const plot = usePlot();
  return points.map(
    ({ x, y, text }) =>
      y !== null && (
        <ChartText key={x} x={plot.x(x)} y={plot.y(y) + LABEL_OFFSETS[side]} fill={color}>
          {text}
        </ChartText>
      ),
  );
}

export interface ZoneProps {
  /** Left out, the zone spans that axis. */
  x?: [number, number];
  y?: [number, number];
  color: string;
  opacity?: number;
}

export function Zone({ x, y, color, opacity = 0.1 }: ZoneProps) {
  const plot = usePlot();
  const left = Math.max(plot.left, x ? plot.x(x[0]) : -Infinity);
  const right = Math.min(plot.right, x ? plot.x(x[1]) : Infinity);
  const top = Math.max(plot.top, y ? plot.y(y[1]) : -Infinity);
  const bottom = Math.min(plot.bottom, y ? plot.y(y[0]) : Infinity);
  if (right <= left || bottom <= top) return null;
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      fill={color}
      fillOpacity={opacity}
    />
  );
}

export function ChartText(props: TextProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TYPE.unit;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
      fill={colors.muted}
      {...props}
    />
  );
}
