/** What is drawn inside a Chart. Positions are in the axes' own values, and later marks lie on top. */
import { groups } from 'd3-array';
import { Path, Text, type TextProps } from 'react-native-svg';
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
const RING_SIZE = 1.25;
/** From a point to the baseline of its label. */
const LABEL_OFFSETS = { above: -7, below: 15 };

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
export function Dots({ points, color, radius = 4 }: DotsProps) {
  const { colors } = useTheme();
  const plot = usePlot();
  return (
    <>
      <Path d={dotsPath(points, plot, radius * RING_SIZE)} fill={colors.card} />
      <Path d={dotsPath(points, plot, radius)} fill={color} />
    </>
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
  /** More room, for a dot on the point. */
  clearance?: number;
}

export function Labels({ points, color, side, clearance = 0 }: LabelsProps) {
  const offset = LABEL_OFFSETS[side] + (side === 'above' ? -clearance : clearance);
  const plot = usePlot();
  return points.map(
    ({ x, y, text }) =>
      y !== null && (
        <ChartText key={x} x={plot.x(x)} y={plot.y(y) + offset} fill={color}>
          {text}
        </ChartText>
      ),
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
