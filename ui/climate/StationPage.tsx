/** One station's page: its name, what is still loading, and the section that is in focus. */
import { StyleSheet } from 'react-native';
import { dayOf } from '../../core/climate/calendar';
import { expectedReadings } from '../../core/climate/expected';
import { isReporting, type NearbyStation } from '../../core/climate/stations';
import { FAR_CAUTION, footnote } from '../../core/climate/words/station';
import { UNAVAILABLE } from '../../core/freshness';
import type { Place } from '../../core/places/place';
import { localDate } from '../../core/time';
import { useHistory, useStationForecast, type ClimateStations } from '../../state/climate';
import { useNow } from '../../state/clock';
import { SPACE } from '../../theme';
import { FreshnessNotice } from '../freshness';
import { Notice } from '../Notice';
import { PushedPage } from '../Page';
import { PillRow } from '../PillRow';
import { FailureCard } from '../statusCards';
import { Text } from '../Text';
import { AnyDaySection } from './anyDay/AnyDaySection';
import { HistoryContext } from './context';
import { SECTIONS, type Focus } from './links';
import { RecordProgress } from './RecordProgress';
import { RecordsSection } from './records/RecordsSection';
import { StationLine } from './StationLine';
import { TodaySection } from './today/TodaySection';
import { TrendsSection } from './trends/TrendsSection';
import { YearSection } from './year/YearSection';

export interface StationPageProps {
  place: Place;
  station: NearbyStation;
  stations: ClimateStations;
  focus: Focus;
  onFocus(change: Partial<Focus>): void;
}

export function StationPage({ place, station, stations, focus, onFocus }: StationPageProps) {
  const zone = place.timeZone;
  const { history, recent, hasFailed, refresh } = useHistory(station.id, zone);
  const forecast = useStationForecast(place, station);
  const now = useNow();
  const today = dayOf(localDate(now, zone));
  const { section } = focus;
  const isWhole = history?.isWhole ?? false;
  const retry = { label: 'Retry', onPress: refresh };
  const failure =
    history && section === 'today' ? (
      <Notice text={`Records and ranks: ${UNAVAILABLE}`} action={retry} />
    ) : (
      <FailureCard onRetry={refresh} />
    );

  return (
    <PushedPage
      title="Climate"
      subtitle={place.name}
      pinned={
        <PillRow
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={(next) => onFocus({ section: next })}
        />
      }
      bodyKey={section}
      onRefresh={() => Promise.all([refresh(), forecast.refresh()])}
    >
      <StationLine {...{ station, stations, history, today }} />
      {!station.isAlike && section === 'today' && <Notice text={FAR_CAUTION} />}
      <FreshnessNotice view={recent} zone={zone} />
      {isWhole && recent.hasFailed && !recent.entry && isReporting(station) && (
        <Notice text={`Recent days: ${UNAVAILABLE}`} action={retry} />
      )}
      {!isWhole &&
        (hasFailed ? (
          failure
        ) : (
          <RecordProgress station={station} hasRecentDays={history !== null} />
        ))}
      {history && (
        <HistoryContext value={history}>
          {section === 'today' && (
            <TodaySection
              today={today}
              readings={expectedReadings(forecast.entry?.body.periods ?? [], now, zone)}
              forecast={forecast}
            />
          )}
          {isWhole && section === 'year' && (
            <YearSection year={focus.year} onPick={(year) => onFocus({ year })} />
          )}
          {isWhole && section === 'records' && <RecordsSection />}
          {isWhole && section === 'trends' && <TrendsSection />}
          {isWhole && section === 'anyDay' && (
            <AnyDaySection day={focus.day} onPick={(day) => onFocus({ day })} />
          )}
          <Text variant="caption" centered style={styles.footnote}>
            {footnote(history)}
          </Text>
        </HistoryContext>
      )}
    </PushedPage>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 'auto', paddingHorizontal: SPACE.lg } });
