/** One day of the week: the forecaster's own wording, and its hours. */
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { skyOf } from '../../core/forecast/condition';
import { hoursOn } from '../../core/forecast/hours';
import { dayName, inSentenceCase, periodName } from '../../core/forecast/labels';
import type { ForecastPeriod } from '../../core/forecast/types';
import type { Place } from '../../core/places/place';
import { QUANTITIES } from '../../core/quantities';
import { formatDate } from '../../core/time';
import { keepUnitsWithFigures } from '../../core/wording';
import { useUnits } from '../../state/userData';
import { useWeather } from '../../state/weather';
import { SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { FreshnessNotice } from '../freshness';
import { PushedPage } from '../Page';
import { SkyPicture } from '../SkyPicture';
import { Loaded } from '../statusCards';
import { Text } from '../Text';
import { useIsTextLarge } from '../textScale';
import { HourCells } from './HourCells';

export function DayScreen({ place }: { place: Place }) {
  const { date } = useLocalSearchParams<{ date: string }>();
  const { forecast, hourly, oldest, atHand, outlook, refresh } = useWeather(place);
  const isMetric = useUnits() === 'metric';
  const day = outlook.days.find((other) => other.date === date);
  if (!day) return forecast.isFetching ? null : <Redirect href="/" />;

  return (
    <PushedPage
      title={`${dayName(day, outlook.today, 'dddd')}, ${formatDate(day.date, 'MMM D')}`}
      subtitle={place.name}
      onRefresh={refresh}
    >
      <FreshnessNotice view={oldest} zone={place.timeZone} />
      {day.periods.map((period) => (
        <Card key={period.start} title={periodName(period, day.date, place.timeZone)}>
          <PeriodSummary period={period} />
          <Text>{keepUnitsWithFigures(period.detailText)}</Text>
        </Card>
      ))}
      <Loaded view={hourly} loadingLabel="Getting the hours">
        {() => (
          <HourCells title="Hour by hour" hours={hoursOn(day, atHand, place)} clock={atHand} />
        )}
      </Loaded>
      <Text variant="caption" centered>
        In the words of the National Weather Service{isMetric && ', which uses °F, mph and inches'}
      </Text>
    </PushedPage>
  );
}

function PeriodSummary({ period: { shortText, isDaytime, temp } }: { period: ForecastPeriod }) {
  const { look } = useTheme();
  const flexBasis = useIsTextLarge() ? '100%' : '60%';
  const extreme = isDaytime ? 'high' : 'low';
  return (
    <View accessible style={styles.summary}>
      <SkyPicture sky={skyOf(shortText)} isNight={!isDaytime} size={44} />
      <View style={[styles.words, { flexBasis }]}>
        <Text variant="strong">{inSentenceCase(shortText)}</Text>
        <Text variant="label" tone="muted">
          {QUANTITIES[extreme].name}{' '}
          <Figure
            variant="strong"
            quantity={extreme}
            value={temp}
            color={QUANTITIES[extreme].color[look]}
          />
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  words: { flexGrow: 1 },
});
