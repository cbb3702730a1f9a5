/** This date in every year, one element at a time, with its top fives. */
import { mean } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { valueAxis } from '../../../core/chart/axis';
import { yearsAxis } from '../../../core/climate/axes';
import { yearOf } from '../../../core/climate/calendar';
import { leaders, valuesOf, type Dated, type End } from '../../../core/climate/ranks';
import { isAmount, type Element } from '../../../core/climate/record';
import type { TodayFigures } from '../../../core/climate/sections/today';
import {
  dayText,
  normalWord,
  QUANTITY_OF,
  recordYears,
  superlative,
} from '../../../core/climate/words/phrases';
import { everyYearText } from '../../../core/climate/words/today';
import { QUANTITIES } from '../../../core/quantities';
import { capitalize } from '../../../core/wording';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../../theme';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import type { LegendItem } from '../../chart/Legend';
import { Bars, Dots, Rule } from '../../chart/marks';
import { PillRow } from '../../PillRow';
import { Text } from '../../Text';
import { useIsTextLarge } from '../../textScale';
import { Touchable } from '../../Touchable';
import { useClimate } from '../context';
import { useDateOpener } from '../useDateOpener';

const TWO_YEARS_WIDTH = 78;
const ELEMENT_LABELS = { high: 'Highs', low: 'Lows', precip: 'Rain', snow: 'Snow' };

export function EveryYear({ figures: { today, everyYear } }: { figures: TodayFigures }) {
  const { history, voice, units, colors, text, ink } = useClimate();
  const [element, setElement] = useState<Element>('high');
  const isTextLarge = useIsTextLarge();
  const years = everyYear[element];
  const standing = isAmount(element) ? null : today[element];
  const expected = standing?.value ?? null;
  const base = standing ? (standing.normal ?? mean(valuesOf(years)) ?? 0) : 0;
  const baseName = standing?.normal === null ? 'the mean' : normalWord(voice, element);
  const colorOf = (value: number) => ink(standing ? (value < base ? 'low' : 'high') : element);
  const sentence = everyYearText(element, years, units);
  const ranked = standing ? years : years.filter(({ value }) => value > 0);

  const legend: LegendItem[] = [
    { label: `Above ${baseName}`, color: ink('high'), shape: 'block' },
    { label: 'Below', color: ink('low'), shape: 'block' },
  ];
  if (expected !== null) legend.push({ label: 'Forecast', color: colors.heading, shape: 'dash' });

  return (
    <Card title={`${dayText(today.day, 'MMMM D')} in every year`}>
      <PillRow<Element>
        isInCard
        label="Reading"
        options={ELEMENT_LABELS}
        without={history.snow === 'measured' ? undefined : 'snow'}
        value={element}
        onChange={setElement}
      />
      <Text variant="row">{sentence}</Text>
      {ranked.length > 0 && (
        <>
          <Chart
            key={element}
            summary={sentence}
            x={yearsAxis({ from: history.years.from, to: yearOf(today.high.day) })}
            y={valueAxis(QUANTITY_OF[element], [...valuesOf(years), expected, base], units, {
              margin: standing ? 0.04 : 0,
            })}
            stops={years.map(({ when }) => yearOf(when))}
            read={(index) => {
              const { when, value } = years[index]!;
              const label = QUANTITIES[QUANTITY_OF[element]].name;
              return {
                title: dayText(when),
                lines: [{ label, text: text(element, value), y: value, color: colorOf(value) }],
              };
            }}
            legend={standing ? legend : undefined}
          >
            <Bars
              spans={years.map(({ when, value }) => ({
                x: yearOf(when),
                from: base,
                to: value,
                color: colorOf(value),
              }))}
            />
            <Rule y={base} color={colors.disabled} />
            {expected !== null && <Rule y={expected} color={colors.heading} isDashed />}
            <Dots points={[{ x: yearOf(today.day), y: expected }]} color={colors.heading} />
          </Chart>
          <View style={[styles.fives, !isTextLarge && styles.sideBySide]}>
            <TopFive element={element} end="top" years={ranked} />
            {standing && <TopFive element={element} end="bottom" years={ranked} />}
          </View>
        </>
      )}
    </Card>
  );
}

function TopFive({ element, end, years }: { element: Element; end: End; years: Dated[] }) {
  const { text } = useClimate();
  const { open, dialog } = useDateOpener();
  const five = leaders(years, end, 5);
  return (
    <View style={styles.five}>
      <Text variant="section" role="heading">
        {capitalize(superlative(element, end, five[0]?.value))}
      </Text>
      {five.map((extreme) => (
        <Touchable key={extreme.place} onPress={() => open(extreme.when)} style={styles.row}>
          <Text variant="caption" style={styles.place}>
            {extreme.place}
          </Text>
          <Text variant="strong">{text(element, extreme.value)}</Text>
          <Text variant="label" tone="accent" style={styles.years}>
            {recordYears(extreme)}
          </Text>
        </Touchable>
      ))}
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  fives: { gap: SPACE.lg, marginTop: SPACE.xs },
  five: { width: '100%', flexShrink: 1 },
  row: {
    minHeight: TOUCH_SIZE,
    paddingVertical: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  place: { minWidth: SPACE.sm },
  years: { flexGrow: 1, flexBasis: TWO_YEARS_WIDTH },
});
