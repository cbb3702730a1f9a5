/** One reading's 48 hours: amounts as bars, anything else as a line, and a second reading dashed. */
import { memo } from 'react';
import { View } from 'react-native';
import {
  drawnValue,
  hourAxis,
  hourLabel,
  readingAxis,
  readingWords,
  type Panel,
} from '../../core/grid/panels';
import { QUANTITIES } from '../../core/quantities';
import { HOUR_MS } from '../../core/time';
import { useUnits } from '../../state/userData';
import { useTheme } from '../../theme';
import { Card } from '../Card';
import { Chart } from '../chart/Chart';
import { Band, Bars, Dots, Line, Rule } from '../chart/marks';
import { Text } from '../Text';

const CHART_HEIGHT = 150;

interface PanelProps {
  panel: Panel;
  zone: string;
}

export const PanelCard = memo(function PanelCard({ panel, zone }: PanelProps) {
  return (
    <Card title={panel.title} testID="hourly-chart">
      <View accessible>
        <Text variant="figure">{panel.summary}</Text>
        {panel.notes.map((note) => (
          <Text key={note} variant="caption">
            {note}
          </Text>
        ))}
      </View>
      {panel.series.length > 0 && <PanelChart panel={panel} zone={zone} />}
    </Card>
  );
});

function PanelChart({ panel, zone }: PanelProps) {
  const { look } = useTheme();
  const units = useUnits();
  const { title, summary, kind, series } = panel;
  const drawn = series.map(({ metric, values }, index) => ({
    values,
    label: QUANTITIES[metric].name,
    color: QUANTITIES[metric].color[look],
    shape: index === 0 ? ('line' as const) : ('dash' as const),
    points: values.map((hour) => ({ x: hour.time, y: drawnValue(hour) })),
  }));
  const main = drawn[0]!;
  const times = main.points.map(({ x }) => x);
  const isGap = (index: number) => (main.points[index]?.y ?? null) === null;
  const lonePoints = main.points.filter((_, index) => isGap(index - 1) && isGap(index + 1));
  const spans = main.points.map(({ x, y }) => ({ x, from: 0, to: y }));
  const hours = hourAxis(times, zone);

  const read = (index: number) => ({
    title: hourLabel(times[index]!, zone),
    lines: drawn.map(({ label, color, values, points }) => ({
      label,
      color,
      text: readingWords(values[index]!, panel, units),
      y: points[index]!.y,
    })),
  });

  return (
    <Chart
      summary={`${title} over the next 48 hours: ${summary}`}
      x={hours}
      y={readingAxis(panel, units)}
      stops={times}
      read={read}
      legend={drawn.length > 1 ? drawn : undefined}
      height={CHART_HEIGHT}
    >
      {hours.midnights.map((time) => (
        <Rule key={time} x={time} />
      ))}
      {(kind === 'share' || kind === 'size') && <Band spans={spans} color={main.color} isSmooth />}
      <Dots points={lonePoints} color={main.color} radius={3} />
      {kind === 'amount' ? (
        <Bars spans={spans} slot={HOUR_MS} color={main.color} />
      ) : (
        drawn
          .map(({ label, color, shape, points }) => (
            <Line key={label} points={points} color={color} isDashed={shape === 'dash'} isSmooth />
          ))
          .reverse()
      )}
    </Chart>
  );
}
