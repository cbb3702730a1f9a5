/** A month as a calendar: each day's high and low, marked and tinted by how far it was from normal. */
import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { addMonths, clampTo, isWithin, type Day, type Span } from '../../../core/climate/calendar';
import { TRACE } from '../../../core/climate/record';
import type { CalendarDay, DayFigures } from '../../../core/climate/sections/anyDay';
import { spokenCalendarDay } from '../../../core/climate/words/anyDay';
import { periodHeadline, precipitationText } from '../../../core/climate/words/periods';
import { dayText, normalWord } from '../../../core/climate/words/phrases';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../../theme';
import { RoundButton } from '../../buttons';
import { Card } from '../../Card';
import { Legend, Swatch } from '../../chart/Legend';
import { Text } from '../../Text';
import { TextScaleLimit } from '../../textScale';
import { Touchable } from '../../Touchable';
import { useClimate } from '../context';

const WEEKDAYS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DEEPEST_TINT_DEGREES = 15;
/** Seven columns cannot grow with the text. */
const MAX_SCALE = 1.2;
const NARROWEST_WEEK = WEEKDAYS.length * TOUCH_SIZE;

export interface MonthCalendarProps {
  figures: DayFigures;
  limits: Span;
  onPick(day: Day): void;
}

export function MonthCalendar({
  figures: { day, calendar, month },
  limits,
  onPick,
}: MonthCalendarProps) {
  const { voice, ink } = useClimate();
  const name = dayText(day, 'MMMM YYYY');
  const { sentence, detail } = periodHeadline(
    voice,
    month,
    name,
    dayText(day, 'MMMM[s]').replace('chs', 'ches'),
  );
  const blanks = Number(dayText(calendar[0]!.day, 'd'));
  const arrow = (icon: 'back' | 'forward', label: string, step: number, neighbor: Day) => (
    <View style={styles.arrow}>
      {isWithin(limits, neighbor) && (
        <RoundButton
          icon={icon}
          label={label}
          onPress={() => onPick(clampTo(limits, addMonths(day, step)))}
        />
      )}
    </View>
  );

  return (
    <View style={styles.frame}>
      <Card>
        <View style={styles.header}>
          {arrow('back', 'Previous month', -1, calendar[0]!.day - 1)}
          <Text variant="strong" role="heading" centered style={styles.column}>
            {name}
          </Text>
          {arrow('forward', 'Next month', 1, calendar.at(-1)!.day + 1)}
        </View>
        <TextScaleLimit value={MAX_SCALE}>
          <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
              {WEEKDAYS.map((letter, column) => (
                <Text key={column} variant="unit" centered style={styles.column}>
                  {letter}
                </Text>
              ))}
            </View>
            {range(-blanks, calendar.length, WEEKDAYS.length).map((start) => (
              <View key={start} style={styles.week}>
                {WEEKDAYS.map((_, column) => {
                  const cell = calendar[start + column];
                  return (
                    <View key={column} style={styles.column}>
                      {cell && (
                        <DayCell
                          cell={cell}
                          isPicked={cell.day === day}
                          onPress={isWithin(limits, cell.day) ? () => onPick(cell.day) : undefined}
                        />
                      )}
                    </View>
                  );
                })}
              </View>
            ))}
          </View>
        </TextScaleLimit>
        <Legend
          items={[
            { label: `Above ${normalWord(voice, 'mean')}`, color: ink('high'), shape: 'up' },
            { label: 'Below', color: ink('low'), shape: 'down' },
            { label: 'Rain or snow', color: ink('precip'), shape: 'dot' },
          ]}
        />
        <View>
          <Text variant="row">{sentence}.</Text>
          <Text variant="small" tone="muted">
            {detail} {precipitationText(voice, month)}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function DayCell({
  cell,
  isPicked,
  onPress,
}: {
  cell: CalendarDay;
  isPicked: boolean;
  onPress?(): void;
}) {
  const { voice, colors, text, ink } = useClimate();
  const tint = scaleLinear(
    [-DEEPEST_TINT_DEGREES, 0, DEEPEST_TINT_DEGREES],
    [colors.coldTint, colors.inset, colors.warmTint],
  ).clamp(true);
  const departure = Math.round(cell.departure ?? 0);
  const paint = {
    backgroundColor: onPress && tint(departure),
    borderColor: isPicked ? colors.heading : colors.card,
  };
  return (
    <Touchable
      aria-label={spokenCalendarDay(voice, cell)}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.cell, paint]}
    >
      <View style={styles.date}>
        <Text variant="unit" tone={onPress ? 'body' : 'muted'} style={styles.number}>
          {dayText(cell.day, 'D')}
        </Text>
        {(cell.precip ?? 0) > TRACE && <Swatch color={ink('precip')} shape="dot" />}
        {departure > 0 && <Swatch color={ink('high')} shape="up" />}
        {departure < 0 && <Swatch color={ink('low')} shape="down" />}
      </View>
      {onPress && (
        <>
          <Text variant="label" centered>
            {text('high', cell.high)}
          </Text>
          <Text variant="caption" tone="body" centered>
            {text('low', cell.low)}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it takes most of the page's margins, so that each day fits a thumb.
  frame: {
    alignSelf: 'center',
    width: '100%',
    minWidth: NARROWEST_WEEK + SPACE.xs,
  },
  header: { flexDirection: 'row', alignItems: 'center', margin: -SPACE.sm },
  arrow: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  grid: { alignItems: 'center', marginHorizontal: -SPACE.sm },
  week: { flexDirection: 'row', width: '100%', minWidth: NARROWEST_WEEK },
  column: { flex: 1 },
  cell: { paddingVertical: 3, borderRadius: RADIUS.field, borderWidth: 1.5 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 1, paddingHorizontal: 3 },
  number: { flexGrow: 1 },
});
