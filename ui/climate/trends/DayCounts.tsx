/** How many hot, freezing or wet days each year had. */
import { countAxis } from '../../../core/chart/axis';
import { yearsAxis } from '../../../core/climate/axes';
import { DAY_KINDS } from '../../../core/climate/dayKinds';
import type { CountedKind, YearlySeries } from '../../../core/climate/sections/trends';
import { gapText } from '../../../core/climate/words/phrases';
import { countsText } from '../../../core/climate/words/trends';
import { DASH } from '../../../core/quantities';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import type { LegendItem } from '../../chart/Legend';
import { Bars, Line } from '../../chart/marks';
import { Text } from '../../Text';
import { useClimate } from '../context';

const TITLES = { hot: 'Hot days', freeze: 'Freezing days', wet: 'Wet days' };

/** The gaps between more would be under a point wide, and shimmer. */
const MOST_SEPARATE_BARS = 90;

export function DayCounts({ kind, series }: { kind: CountedKind; series: YearlySeries }) {
  const { units, colors, ink } = useClimate();
  const { years, span, trend } = series;
  const color = ink(DAY_KINDS[kind].element);
  const sentence = countsText(kind, series, units);

  const legend: LegendItem[] = [{ label: 'Days in the year', color, shape: 'block' }];
  if (years.some(({ value, isComplete }) => value && !isComplete)) {
    legend.push({ label: 'Incomplete', color: colors.disabled, shape: 'block' });
  }
  if (trend?.isClear) legend.push({ label: 'Trend', color: colors.heading });

  return (
    <Card title={TITLES[kind]}>
      <Text variant="row">{sentence}</Text>
      {years.some(({ value }) => value) && (
        <Chart
          summary={`${TITLES[kind]} in each year. ${sentence}`}
          height={160}
          x={yearsAxis(span)}
          y={countAxis(years.map(({ value }) => value))}
          stops={years.map(({ year }) => year)}
          read={(index) => {
            const { year, ...count } = years[index]!;
            const lines = [{ label: TITLES[kind], text: String(count.value ?? DASH) }];
            if (!count.isComplete) lines.push({ label: gapText(count), text: '' });
            return { title: String(year), lines };
          }}
          legend={legend}
        >
          <Bars
            spans={years.map(({ year, value, isComplete }) => ({
              x: year,
              from: 0,
              to: value,
              color: isComplete ? color : colors.disabled,
            }))}
            opacity={0.85}
            isSeamless={years.length > MOST_SEPARATE_BARS}
          />
          {trend?.isClear && (
            <Line
              points={trend.ends.map(({ when, value }) => ({ x: when, y: Math.max(0, value) }))}
              color={colors.heading}
            />
          )}
        </Chart>
      )}
    </Card>
  );
}
