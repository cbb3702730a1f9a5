/** The first and last dates of a kind of day: this season's, the extremes and the usual ones. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Extreme } from '../../../core/climate/ranks';
import { EDGES, type Edge, type SeasonDates } from '../../../core/climate/seasonDates';
import { dayText } from '../../../core/climate/words/phrases';
import {
  edgeDateText,
  seasonDayText,
  seasonTitle,
  tiedText,
} from '../../../core/climate/words/records';
import { capitalize } from '../../../core/wording';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../../theme';
import { Text, type TextProps } from '../../Text';
import { LARGE_TEXT_SCALE } from '../../textScale';
import { Touchable } from '../../Touchable';
import { useClimate } from '../context';
import { useDateOpener } from '../useDateOpener';

/** Three columns leave text only so much room to grow. */
const CellText = (props: TextProps) => <Text maxFontSizeMultiplier={LARGE_TEXT_SCALE} {...props} />;

export function DateTable({ dates }: { dates: SeasonDates }) {
  const { colors } = useClimate();
  const { kind, seasons, hasTypical } = dates;
  const current = seasons.at(-1)!;
  const row = (label: string, cell: (edge: Edge) => ReactNode) => (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <CellText variant="caption" style={styles.cell}>
        {label}
      </CellText>
      {EDGES.map((edge) => (
        <View key={edge} style={styles.cell}>
          {cell(edge)}
        </View>
      ))}
    </View>
  );
  const plain = (label: string, textOf: (edge: Edge) => string) =>
    row(label, (edge) => <CellText variant="label">{textOf(edge)}</CellText>);
  const usual = (label: string, part: 'early' | 'typical' | 'late') =>
    hasTypical && plain(label, (edge) => seasonDayText(dates[edge][part], kind));
  const extreme = (label: string, part: 'earliest' | 'latest') =>
    row(label, (edge) => dates[edge][part] && <ExtremeDate extreme={dates[edge][part]} />);
  return (
    <View>
      {row('', (edge) => (
        <CellText variant="section">{capitalize(edge)}</CellText>
      ))}
      {plain(seasonTitle(current, kind), (edge) => edgeDateText(current[edge], current.isOver))}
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
        <CellText variant="label" tone="accent">
          {dayText(when[0]!, 'MMM D')}
        </CellText>
        <CellText variant="caption">{tiedText(when, (day) => dayText(day, 'YYYY'), 1)}</CellText>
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
