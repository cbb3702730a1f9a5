/** A day's UV index: its peak, and a bar for each hour in the color of its category. */
import { View } from 'react-native';
import { slotAxis, valueAxis } from '../../core/chart/axis';
import type { AstroDay } from '../../core/sun/types';
import { UV_CATEGORIES, uvCategory, uvWords } from '../../core/sun/uv';
import { formatHour, HOUR_MS } from '../../core/time';
import { useTheme, UV_COLORS } from '../../theme';
import { Card } from '../Card';
import { Chart } from '../chart/Chart';
import { Bars, Labels } from '../chart/marks';
import { Text } from '../Text';

/** The axis always reaches this, so that a weak day looks weak. */
const STRONG_INDEX = 10;

export function UvCard({ day: { uvHourly: hours, date }, zone }: { day: AstroDay; zone: string }) {
  const { colors } = useTheme();
  const { peak, when } = uvWords(hours, date, zone);
  const times = hours.map(({ time }) => time);
  const ticks = times.map((at) => ({ at, label: formatHour(at, zone) }));
  const bars = hours.map(({ time, index }) => ({
    x: time,
    from: 0,
    to: index,
    color: UV_COLORS[uvCategory(index).id],
  }));
  const labels = hours.map(({ time, index }) => ({ x: time, y: index, text: String(index) }));
  const labelTops = hours.map(({ index }) => index + 1);

  function read(stop: number) {
    const { time, index } = hours[stop]!;
    const { id, name } = uvCategory(index);
    return {
      title: formatHour(time, zone),
      lines: [{ label: name, text: String(index), color: UV_COLORS[id] }],
    };
  }

  return (
    <Card title="UV index" testID="uv">
      <View accessible>
        <Text variant="figure">{peak}</Text>
        <Text variant="caption">{when}</Text>
      </View>
      <Chart
        summary={`UV index by hour. ${when}: ${peak}`}
        x={slotAxis(times[0]!, times.at(-1)!, ticks, HOUR_MS)}
        y={valueAxis('uv', labelTops, 'us', { including: [0, STRONG_INDEX] })}
        stops={times}
        read={read}
        legend={UV_CATEGORIES.map(({ id, name, span }) => ({
          label: `${name} ${span}`,
          color: UV_COLORS[id],
          shape: 'block',
        }))}
        height={160}
      >
        <Bars spans={bars} slot={HOUR_MS} radius={4} />
        <Labels points={labels} color={colors.heading} side="above" />
      </Chart>
    </Card>
  );
}
