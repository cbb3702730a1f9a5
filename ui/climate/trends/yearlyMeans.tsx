/** Each year's mean temperature, as warming stripes and as a line. Both need a complete year. */
import { deviation } from 'd3-array';
import { scaleQuantize } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { bareAxis, valueAxis } from '../../../core/chart/axis';
import { yearsAxis } from '../../../core/climate/axes';
import { valuesOf } from '../../../core/climate/ranks';
import type { YearlySeries } from '../../../core/climate/sections/trends';
import { gapText, yearsText } from '../../../core/climate/words/phrases';
import { warmestYearsText } from '../../../core/climate/words/trends';
import { formatValue } from '../../../core/quantities';
import { RADIUS, SPACE, STRIPES } from '../../../theme';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import { Bars, Dots, Line } from '../../chart/marks';
import { Text } from '../../Text';
import { useClimate } from '../context';

/** The deepest colors start this many standard deviations from the baseline. */
const STRIPE_REACH = 2.6;

function useYearly({ years, span, average }: YearlySeries) {
  const { units, text } = useClimate();
  const signed = (degrees: number) =>
    formatValue('tempDifference', degrees, units, { decimals: 1, signed: true });
  function read(index: number) {
    const { year, ...summary } = years[index]!;
    const lines = summary.isComplete
      ? [
          { label: 'Mean', text: text('mean', summary.value) },
          { label: 'From all years', text: signed(summary.value! - average!) },
        ]
      : [{ label: gapText(summary), text: '' }];
    return { title: String(year), lines };
  }
  return { signed, chart: { x: yearsAxis(span), stops: years.map(({ year }) => year), read } };
}

export function Stripes({ series }: { series: YearlySeries }) {
  const { colors, text } = useClimate();
  const { signed, chart } = useYearly(series);
  const { years, complete, average } = series;
  const reach = STRIPE_REACH * (deviation(valuesOf(complete)) || 1);
  const colorOf = scaleQuantize([-reach, reach], STRIPES);
  const baseline = yearsText({ from: complete[0]!.when, to: complete.at(-1)!.when });
  const about = `A stripe for each year, against the ${baseline} mean of ${text('mean', average)}.`;
  return (
    <>
      <Chart
        {...chart}
        summary={`${about} ${warmestYearsText(series)}`}
        height={170}
        y={bareAxis([0, 1])}
      >
        <Bars
          spans={years.map(({ year, value, isComplete }) => ({
            x: year,
            from: 0,
            to: 1,
            color: isComplete ? colorOf(value! - average!) : colors.disabled,
          }))}
          isSeamless
        />
      </Chart>
      <View style={styles.key}>
        <Text variant="caption">{signed(-reach)}</Text>
        <View style={styles.swatches}>
          {STRIPES.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
        </View>
        <Text variant="caption">{signed(reach)}</Text>
      </View>
      <Text variant="caption">
        {about}
        {complete.length < years.length && ' Gray years are incomplete.'}
      </Text>
    </>
  );
}

export function YearlyMeans({ series }: { series: YearlySeries }) {
  const { units, colors, ink } = useClimate();
  const { chart } = useYearly(series);
  const { years, complete, trend } = series;
  const points = years.map(({ year, value, isComplete }) => ({
    x: year,
    y: isComplete ? value : null,
  }));
  const trendColor = ink(trend && trend.perDecade < 0 ? 'low' : 'high');
  const sentence = warmestYearsText(series);
  return (
    <Card title="Yearly mean temperature">
      <Text variant="row">{sentence}</Text>
      <Chart
        {...chart}
        summary={`Each complete year’s mean temperature. ${sentence}`}
        y={valueAxis('temp', valuesOf(complete), units)}
        legend={[
          { label: 'Complete years', color: colors.muted, shape: 'dot' },
          ...(trend?.isClear ? [{ label: 'Trend', color: trendColor }] : []),
        ]}
      >
        <Line points={points} color={colors.disabled} width={1} />
        <Dots points={points} color={colors.muted} radius={1.75} />
        {trend?.isClear && (
          <Line
            points={trend.ends.map(({ when, value }) => ({ x: when, y: value }))}
            color={trendColor}
            width={2.5}
          />
        )}
      </Chart>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatches: { flex: 1, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
  swatch: { flex: 1, height: SPACE.sm },
});
