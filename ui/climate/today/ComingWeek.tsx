/** The week's forecast inside each date's normal and record range. */
import { View } from 'react-native';
import { slotAxis, valueAxis } from '../../../core/chart/axis';
import type { TodayFigures } from '../../../core/climate/sections/today';
import { dayText, normalWord } from '../../../core/climate/words/phrases';
import { weekText } from '../../../core/climate/words/today';
import { capitalize } from '../../../core/wording';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import type { LegendItem } from '../../chart/Legend';
import { Bars, Dots, Labels } from '../../chart/marks';
import { Text } from '../../Text';
import { useClimate } from '../context';

const COLUMN = { fill: 0.78, radius: 8 };

export function ComingWeek({ figures }: { figures: TodayFigures }) {
  const { week, inReach, today } = figures;
  const { voice, units, colors, text, rangeText, ink } = useClimate();
  const records = week.map(({ day, high, low }) => ({
    x: day,
    from: low.bottom?.value ?? null,
    to: high.top?.value ?? null,
  }));
  const normals = week.map(({ day, high, low }) => ({ x: day, from: low.normal, to: high.normal }));
  const expected = week.map(({ day, high, low }) => ({ x: day, from: low.value, to: high.value }));
  const points = (element: 'high' | 'low') =>
    week.map(({ day, [element]: { value } }) => ({ x: day, y: value, text: text(element, value) }));

  const normalName = capitalize(normalWord(voice, 'high'));
  const legend: LegendItem[] = [
    { label: 'Forecast', color: colors.heading },
    { label: normalName, color: colors.band, shape: 'block' },
    { label: 'Records', color: colors.paleBand, shape: 'block' },
  ];
  if (inReach.length > 0) {
    legend.push({ label: 'Record in reach', color: colors.highlight, shape: 'dot' });
  }
  const { sentence, detail } = weekText(voice, figures);

  return (
    <Card title="The coming week">
      <View>
        {sentence !== '' && <Text variant="row">{sentence}</Text>}
        {detail !== '' && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Chart
        summary={`The week’s forecast against normals and records. ${sentence} ${detail}`}
        height={240}
        x={slotAxis(
          today.day,
          week.at(-1)!.day,
          week.map(({ day }) => ({ at: day, label: dayText(day, 'ddd') })),
        )}
        y={valueAxis(
          'temp',
          [...records, ...normals, ...expected].flatMap(({ from, to }) => [from, to]),
          units,
          { margin: 0.08 },
        )}
        stops={week.map(({ day }) => day)}
        read={(index) => {
          const { day, high, low } = week[index]!;
          return {
            title: dayText(day, 'dddd, MMM D'),
            lines: [
              { label: 'Forecast', text: rangeText(low.value, high.value) },
              { label: normalName, text: rangeText(low.normal, high.normal) },
              { label: 'Records', text: rangeText(low.bottom?.value, high.top?.value) },
            ],
          };
        }}
        legend={legend}
      >
        <Bars spans={records} color={colors.paleBand} {...COLUMN} />
        <Bars spans={normals} color={colors.band} {...COLUMN} />
        <Dots
          points={inReach.map(({ day, value }) => ({ x: day, y: value }))}
          color={colors.highlight}
          radius={8}
        />
        <Bars spans={expected} color={colors.heading} fill={0.06} />
        <Dots points={points('high')} color={ink('high')} radius={4.5} />
        <Dots points={points('low')} color={ink('low')} radius={4.5} />
        <Labels points={points('high')} color={colors.heading} side="above" clearance={4} />
        <Labels points={points('low')} color={colors.heading} side="below" clearance={4} />
      </Chart>
    </Card>
  );
}
