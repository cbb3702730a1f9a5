import { oldForecastWarning } from '../../core/forecast/outlook';
import type { Place } from '../../core/places/place';
import { useSettings } from '../../state/userData';
import { useWeather } from '../../state/weather';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { NerdLink } from '../nerd/NerdLink';
import { Notice } from '../Notice';
import { TabPage } from '../Page';
import { PageTitle } from '../PageTitle';
import { PlacePill } from '../PlacePill';
import { PlaceSwipe } from '../PlaceSwipe';
import { FailureCard, Loaded, LoadingCard } from '../statusCards';
import { Headline } from './Headline';
import { HourCells } from './HourCells';
import { useHasPainted } from './useHasPainted';
import { WeekCard } from './WeekCard';

export function HomeScreen({ place }: { place: Place }) {
  const { forecast, hourly, oldest, atHand, outlook, refresh } = useWeather(place);
  const { detailLevel } = useSettings();
  const isBare = detailLevel === 'superBasic';
  // The sentence is drawn first, and the hours and the week follow without holding it up.
  const showsDetail = useHasPainted() && !isBare;
  const hasForecast = outlook.sentence !== null;
  // When only the forecast has failed, the temperature and the hours still show.
  const hasAnything = hasForecast || (!forecast.isFetching && outlook.current.temp !== null);
  const oldWarning = forecast.entry && oldForecastWarning(forecast.entry.body, atHand.now);

  return (
    <TabPage pill={<PlacePill />} onRefresh={refresh}>
      <PlaceSwipe placeId={place.id}>
        <PageTitle>{place.name}</PageTitle>
        {hasForecast && <FreshnessNotice view={oldest} zone={place.timeZone} />}
        {hasForecast && oldWarning && <Notice text={oldWarning} />}
        {hasAnything && <Headline outlook={outlook} isBare={isBare} />}
        {hasAnything && showsDetail && (
          <Loaded view={hourly} loadingLabel="Getting the hours">
            {() => (
              <HourCells
                key={place.id}
                title="Next 24 hours"
                hours={outlook.hours}
                clock={atHand}
              />
            )}
          </Loaded>
        )}
        {hasForecast && showsDetail && <WeekCard days={outlook.days} today={outlook.today} />}
        {!hasForecast && forecast.isFetching && <LoadingCard label="Getting the forecast" />}
        {!hasForecast && !forecast.isFetching && <FailureCard onRetry={refresh} />}
        {showsDetail && detailLevel === 'nerd' && <NerdLink />}
        {hasForecast && (showsDetail || isBare) && <UpdatedStamp view={oldest} />}
      </PlaceSwipe>
    </TabPage>
  );
}
