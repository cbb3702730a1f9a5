/**
 * The frame of every chart: axes around its marks, and the three ways to read it. A tap holds a
 * reading, a sideways drag shows one until the finger lifts, and a screen reader steps through them.
 */
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { Axis } from '../../core/chart/axis';
import { layOut, nearestStop } from '../../core/chart/plot';
import { SPACE } from '../../theme';
import { sliderProps } from '../screenReader';
import { Axes } from './Axes';
import { Legend, type LegendItem } from './Legend';
import { PlotContext } from './plotContext';
import { Readout, spokenReading, type ChartReading } from './Readout';

export interface ChartProps {
  /** What a screen reader says of the whole. */
  summary: string;
  x: Axis;
  y: Axis;
  /** The x of each place that can be read, in order. */
  stops: number[];
  read(index: number): ChartReading;
  legend?: LegendItem[];
  height?: number;
  testID?: string;
  /** The marks. */
  children: ReactNode;
}

const DRAG_STARTS_AT = 6;
const YIELDS_TO_SCROLL_AT = 12;
const NOTHING = -1;

export function Chart(props: ChartProps) {
  const { summary, x, y, stops, read, legend, height = 190, testID, children } = props;
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(NOTHING);
  const plot = useMemo(() => layOut(x, y, width, height), [x, y, width, height]);

  // Kept apart from the reading, so that a drag draws only the readout again.
  const picture = useMemo(
    () =>
      width > 0 && (
        <Svg width={width} height={height}>
          <Axes x={x} y={y} />
          {children}
        </Svg>
      ),
    [x, y, width, height, children],
  );

  const stopAt = (touch: { x: number }) => nearestStop(stops, plot, touch.x);
  const follow = (touch: { x: number }) => setIndex(stopAt(touch));
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_STARTS_AT, DRAG_STARTS_AT],
    failOffsetY: [-YIELDS_TO_SCROLL_AT, YIELDS_TO_SCROLL_AT],
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: () => setIndex(NOTHING),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: YIELDS_TO_SCROLL_AT,
    onActivate(touch) {
      const held = stops[index];
      const isOnRule = held !== undefined && Math.abs(plot.x(held) - touch.x) < DRAG_STARTS_AT;
      setIndex(isOnRule || stopAt(touch) === index ? NOTHING : stopAt(touch));
    },
  });
  const gesture = useCompetingGestures(drag, tap);
  const step = (by: number) =>
    setIndex(index + by < 0 ? stops.length - 1 : (index + by) % stops.length);

  const stop = stops[index];
  const reading = stop === undefined ? null : read(index);
  return (
    <View style={styles.chart}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...sliderProps(step)}
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={stops.length}
          aria-valuenow={reading ? index + 1 : 0}
          aria-valuetext={reading ? spokenReading(reading) : 'Chart'}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          testID={testID}
          style={{ height }}
        >
          <PlotContext value={plot}>
            {picture}
            {reading && <Readout x={stop!} reading={reading} />}
          </PlotContext>
        </View>
      </GestureDetector>
      {legend && <Legend items={legend} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: SPACE.sm } });
