/** The last days, the month and the year so far, each against normal and ranked. */
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../core/climate/calendar';
import type { Comparison } from '../../../core/climate/periods';
import type { TodayFigures } from '../../../core/climate/sections/today';
import {
  dayText,
  departureText,
  gapText,
  shortRank,
  soFar,
} from '../../../core/climate/words/phrases';
import { capitalize } from '../../../core/wording';
import { RADIUS, SPACE } from '../../../theme';
import { Card } from '../../Card';
import { Divider } from '../../rows';
import { Text } from '../../Text';
import { useIsTextLarge } from '../../textScale';
import { useClimate } from '../context';

const DOT_SIZE = 10;

export function Lately({ periods, today }: { periods: TodayFigures['lately']; today: Day }) {
  const end = periods.week.span.to;
  const rows = [
    { label: 'Last 7 days', ...periods.week },
    { label: 'Last 30 days', ...periods.thirty },
    { label: 'Last 90 days', ...periods.ninety },
    { label: soFar(dayText(end, 'MMMM'), periods.month.isRunning), ...periods.month },
    { label: soFar(dayText(end, 'YYYY'), periods.year.isRunning), ...periods.year },
  ];
  return (
    <Card title="Lately" isFlush testID="lately">
      <Text variant="caption" style={styles.note}>
        Mean temperature and precipitation through {end === today - 1 ? 'yesterday' : dayText(end)},
        against the same dates of other years.
      </Text>
      {rows.map(({ label, mean, precip }) => (
        <View key={label}>
          <Divider />
          <View accessible style={styles.row}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <View style={styles.cells}>
              <Cell comparison={mean} />
              <Cell comparison={precip} />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

function Cell({ comparison }: { comparison: Comparison }) {
  const { voice, colors, text, ink } = useClimate();
  const { measure, value, normal, rank, isComplete } = comparison;
  const color = ink(measure === 'mean' && rank?.end === 'bottom' ? 'low' : measure);
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  return (
    <View style={[styles.cell, { flexBasis }]}>
      <Text variant="figure">{text(measure, value)}</Text>
      {!isComplete && <Text variant="caption">{gapText(comparison)}</Text>}
      {isComplete && value !== null && normal !== null && (
        <Text variant="caption" tone="body">
          {capitalize(departureText(voice, measure, value, normal))}
        </Text>
      )}
      {rank && (
        <>
          <View
            style={[
              styles.scale,
              rank.end === 'top' && styles.fromRight,
              { backgroundColor: colors.paleBand },
            ]}
          >
            <View style={{ flexGrow: rank.place - 1 }} />
            <View style={[styles.dot, { backgroundColor: color }]} />
            <View style={{ flexGrow: rank.among - rank.place }} />
          </View>
          <Text variant="caption">{capitalize(shortRank(measure, value, rank))}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  cell: { flexGrow: 1 },
  scale: {
    height: SPACE.xs,
    marginVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  fromRight: { flexDirection: 'row-reverse' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
});
