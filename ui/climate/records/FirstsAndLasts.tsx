/** When freezes, snow and hot days begin and end: every season as a bar, then the dates. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { seasonDatesAxis, yearsAxis } from '../../../core/climate/axes';
import type { Extreme } from '../../../core/climate/ranks';
import {
  daysIntoSeason,
  SEASON_STARTS,
  seasonDates,
  type Edge,
  type EdgeDate,
  type SeasonDates,
  type SeasonKind,
} from '../../../core/climate/seasonDates';
import { dayText, seasonText } from '../../../core/climate/words/phrases';
import {
  edgeDateText,
  kindRule,
  seasonDatesText,
  seasonDayText,
  seasonNouns,
  tiedText,
} from '../../../core/climate/words/records';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../../theme';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import { Bars, Rule } from '../../chart/marks';
import { PillRow } from '../../PillRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useClimate, useFigures } from '../context';
import { useDateOpener } from '../useDateOpener';

const EDGES = ['first', 'last'] as const;
const EDGE_NAMES = { first: 'First', last: 'Last' };
const INKS = { freeze: 'low', hardFreeze: 'low', snow: 'snow', hot: 'high' } as const;

export function FirstsAndLasts() {
  const { history, units } = useClimate();
  const [kind, setKind] = useState<SeasonKind>('freeze');
  const dates = useFigures('seasonDates', seasonDates, kind);
  return (
    <Card title="Firsts and lasts" testID="firsts-and-lasts">
      <PillRow
        isInCard
        label="Kind of day"
        options={seasonNouns(units)}
        without={history.snow === 'measured' ? undefined : 'snow'}
        value={kind}
        onChange={setKind}
      />
      {dates && <Text variant="row">{seasonDatesText(dates, units)}</Text>}
      {dates?.first.earliest && (
        <>
          <SeasonBars key={dates.kind} dates={dates} />
          <DateTable dates={dates} />
        </>
      )}
    </Card>
  );
}

function SeasonBars({ dates }: { dates: SeasonDates }) {
  const { units, colors, ink } = useClimate();
  const { kind, seasons } = dates;
  const startMonth = SEASON_STARTS[kind];
  const into = (date: EdgeDate, more = 0) =>
    typeof date === 'number' ? daysIntoSeason(date, startMonth) + more : null;
  const spans = seasons.map(({ year, first, last }) => ({
    x: year,
    from: into(first),
    to: into(last, 1),
  }));
  const about = `First to last day with ${kindRule(kind, units)}`;
  return (
    <Chart
      summary={`${about}, in each season`}
      x={yearsAxis({ from: seasons[0]!.year, to: seasons.at(-1)!.year })}
      y={seasonDatesAxis(
        spans.flatMap(({ from, to }) => [from, to]),
        startMonth,
      )}
      stops={seasons.map(({ year }) => year)}
      read={(index) => {
        const season = seasons[index]!;
        return {
          title: seasonText(season.year, startMonth) + (season.isOver ? '' : ' so far'),
          lines: EDGES.map((edge) => ({
            label: EDGE_NAMES[edge],
            text: edgeDateText(season[edge], season.isOver),
            y: into(season[edge]),
          })),
        };
      }}
      legend={[{ label: about, color: ink(INKS[kind]), shape: 'block' }]}
    >
      <Bars spans={spans} color={ink(INKS[kind])} opacity={0.8} isSeamless />
      {EDGES.map(
        (edge) =>
          dates[edge].typical !== null && (
            <Rule key={edge} y={dates[edge].typical} color={colors.heading} isDashed />
          ),
      )}
    </Chart>
  );
}

function DateTable({ dates }: { dates: SeasonDates }) {
  const { colors } = useClimate();
  const { kind, seasons, hasTypical } = dates;
  const current = seasons.at(-1)!;
  const row = (label: string, cell: (edge: Edge) => ReactNode) => (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Text variant="caption" style={styles.cell}>
        {label}
      </Text>
      {EDGES.map((edge) => (
        <View key={edge} style={styles.cell}>
          {cell(edge)}
        </View>
      ))}
    </View>
  );
  const plain = (label: string, textOf: (edge: Edge) => string) =>
    row(label, (edge) => <Text variant="label">{textOf(edge)}</Text>);
  const usual = (label: string, part: 'early' | 'typical' | 'late') =>
    hasTypical && plain(label, (edge) => seasonDayText(dates[edge][part], kind));
  const extreme = (label: string, part: 'earliest' | 'latest') =>
    row(label, (edge) => dates[edge][part] && <ExtremeDate extreme={dates[edge][part]} />);
  return (
    <View>
      {row('', (edge) => (
        <Text variant="section">{EDGE_NAMES[edge]}</Text>
      ))}
      {plain(
        seasonText(current.year, SEASON_STARTS[kind]) + (current.isOver ? '' : ' so far'),
        (edge) => edgeDateText(current[edge], current.isOver),
      )}
      {extreme('Earliest', 'earliest')}
      {usual('Early, 1 in 10', 'early')}
      {usual('Typical', 'typical')}
      {usual('Late, 1 in 10', 'late')}
      {extreme('Latest', 'latest')}
    </View>
  );
}

function ExtremeDate({ extreme: { when } }: { extreme: Extreme }) {
  const { open, dialog } = useDateOpener();
  return (
    <>
      <Touchable onPress={() => open(when)} style={styles.link}>
        <Text variant="label" tone="accent">
          {dayText(when[0]!, 'MMM D')}
        </Text>
        <Text variant="caption">{tiedText(when, (day) => dayText(day, 'YYYY'), 1)}</Text>
      </Touchable>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
  },
  cell: { flex: 1 },
  link: { minHeight: TOUCH_SIZE + SPACE.xs, justifyContent: 'center', borderRadius: RADIUS.field },
});
