/** The week: its one line, then a row a day, with every day's range on one scale. */
import { extent } from 'd3-array';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { ForecastDay } from '../../core/forecast/days';
import { dayName, spokenDay } from '../../core/forecast/labels';
import { weekLine } from '../../core/forecast/weekLine';
import { formatNumber, QUANTITIES } from '../../core/quantities';
import { temperatureFill } from '../../core/temperatureRamp';
import { formatDate, type IsoDate } from '../../core/time';
import { useUnits } from '../../state/userData';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { Divider } from '../rows';
import { SkyPicture } from '../SkyPicture';
import { Text } from '../Text';
import { useTextScale } from '../textScale';
import { Touchable } from '../Touchable';
import { Chance } from './Chance';

const BAR_HEIGHT = 8;
const TRACK = { minWidth: SPACE.xl, marginLeft: SPACE.sm };
/** At ordinary text size. They grow with it, so that the bars stay lined up. */
const COLUMN_WIDTHS = { name: 52, chance: 44, temp: 38, longTemp: 45 };

type Scale = [coldest: number, warmest: number];

export function WeekCard({ days, today }: { days: ForecastDay[]; today: IsoDate }) {
  const temps = days.flatMap(({ high, low }) => [high, low]).filter((temp) => temp !== null);
  const [coldest = 0, warmest = 0] = extent(temps);
  return (
    <Card title="This week" icon="calendar" isFlush>
      <Text testID="week-line" variant="row" style={styles.line}>
        {weekLine(days, today)}
      </Text>
      {days.map((day) => (
        <View key={day.date}>
          <Divider />
          <DayRow day={day} today={today} scale={[coldest, warmest]} />
        </View>
      ))}
    </Card>
  );
}

function DayRow({ day, today, scale }: { day: ForecastDay; today: IsoDate; scale: Scale }) {
  const { look } = useTheme();
  const units = useUnits();
  const textScale = useTextScale();
  const column = (name: keyof typeof COLUMN_WIDTHS) => ({
    minWidth: COLUMN_WIDTHS[name] * textScale,
  });
  // Such as 103° and -24°.
  const hasLongTemp = scale.some((temp) => formatNumber('temp', temp, units).length > 2);
  const tempColumn = column(hasLongTemp ? 'longTemp' : 'temp');
  // With no basis, a phone takes a row that has a growing child to be full width, and wraps it.
  const rangeBasis = 2 * tempColumn.minWidth + TRACK.minWidth + TRACK.marginLeft;
  const extreme = (id: 'low' | 'high') => (
    <Figure
      variant="strong"
      quantity={id}
      value={day[id]}
      color={QUANTITIES[id].color[look]}
      style={[styles.extreme, tempColumn]}
    />
  );
  return (
    <Touchable
      testID="day-row"
      aria-label={spokenDay(day, today, units)}
      onPress={() => router.push({ pathname: '/day', params: { date: day.date } })}
      style={styles.row}
    >
      <View style={styles.cells}>
        <View style={column('name')}>
          <Text variant="label">{dayName(day, today, 'ddd')}</Text>
          <Text variant="caption">{formatDate(day.date, 'MMM D')}</Text>
        </View>
        <SkyPicture sky={day.sky} isNight={day.isNightOnly} size={28} />
        <View style={[styles.chance, column('chance')]}>
          <Chance percent={day.precipChance} />
        </View>
      </View>
      <View style={[styles.cells, styles.range, { flexBasis: rangeBasis }]}>
        {extreme('low')}
        <RangeBar day={day} scale={scale} />
        {extreme('high')}
      </View>
    </Touchable>
  );
}

function RangeBar({ day, scale: [coldest, warmest] }: { day: ForecastDay; scale: Scale }) {
  const { colors } = useTheme();
  // A night can be warmer than its day, and either can be missing.
  const [from, to] = extent([day.low, day.high].filter((temp) => temp !== null));
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      {from !== undefined && (
        <>
          <View style={{ flexGrow: from - coldest }} />
          <LinearGradient
            colors={[temperatureFill(from), temperatureFill((from + to) / 2), temperatureFill(to)]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[styles.bar, { flexGrow: to - from }]}
          />
          <View style={{ flexGrow: warmest - to }} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  cells: { flexDirection: 'row', alignItems: 'center' },
  chance: { marginLeft: 6 },
  range: { flexGrow: 1 },
  extreme: { textAlign: 'right' },
  track: {
    ...TRACK,
    flexGrow: 1,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
  },
  bar: { flexBasis: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
