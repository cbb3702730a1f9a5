/** Hours side by side, for the next 24 and for one day's. */
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { ForecastHour } from '../../core/forecast/hours';
import { hourName, spokenHour } from '../../core/forecast/labels';
import type { Clock } from '../../core/forecast/sentence/timeWords';
import { formatValue } from '../../core/quantities';
import { temperatureInk } from '../../core/temperatureRamp';
import { useUnits } from '../../state/userData';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { SkyPicture } from '../SkyPicture';
import { Text } from '../Text';
import { useIsTextLarge } from '../textScale';
import { Chance } from './Chance';

export interface HourCellsProps {
  title: string;
  hours: ForecastHour[];
  clock: Clock;
}

export function HourCells({ title, hours, clock }: HourCellsProps) {
  if (hours.length === 0) return null;
  return (
    <Card title={title} icon="clock" isFlush>
      <FlashList
        testID="hours"
        horizontal
        tabIndex={0}
        // On Android, the swipe between places would take any other scroll view's drag from it.
        renderScrollComponent={ScrollView}
        data={hours}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item }) => <HourCell hour={item} clock={clock} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </Card>
  );
}

function HourCell({ hour, clock }: { hour: ForecastHour; clock: Clock }) {
  const { look, colors } = useTheme();
  const units = useUnits();
  const paddingHorizontal = useIsTextLarge() ? SPACE.md : SPACE.xs;
  const { temp, windFrom } = hour;
  const isNow = hour.start <= clock.now;
  return (
    <View
      testID="hour"
      accessible
      role="img"
      aria-label={spokenHour(hour, clock, units)}
      style={[styles.cell, { paddingHorizontal }, isNow && { backgroundColor: colors.accentWash }]}
    >
      <Text variant="label" tone={isNow ? 'accent' : 'muted'}>
        {hourName(hour, clock)}
      </Text>
      <SkyPicture sky={hour.sky} isNight={hour.isNight} size={30} />
      <Figure
        variant="strong"
        quantity="temp"
        value={temp}
        color={temp === null ? undefined : temperatureInk(temp, look)}
      />
      <Chance percent={hour.precipChance} />
      <View style={styles.wind}>
        {windFrom !== null && (
          <View style={{ transform: [{ rotate: `${windFrom + 180}deg` }] }}>
            <Icon name="up" size={11} weight="bold" />
          </View>
        )}
        <Text variant="unit">{formatValue('wind', hour.wind, units)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.md },
  cell: {
    minWidth: 72,
    marginBottom: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.cell,
    alignItems: 'center',
    gap: SPACE.xs,
  },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
