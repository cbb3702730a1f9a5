/** What the plain forecast fetches for a place, and how long each part stays fresh. */
import { placeKey, type Place, type PlacePoint } from '../places/place';
import { fetchForecast } from '../sources/nws/forecast';
import { fetchObservation, fetchStations } from '../sources/nws/observations';
import { lookUpPoint } from '../sources/nws/points';
import { isNotFound, SourceError } from '../sources/request';
import type { CacheEntry, LoadContext, Resource } from '../storage/cache';
import { DAY_MIN } from '../time';
import { isRecent } from './current';
import type { Forecast, Observation, ObservingStation, PointLookup, PointMeta } from './types';

export const FORECAST_TTL_MIN = 30;
const OBSERVATIONS_TTL_MIN = 10;
const ADDRESS_TTL_MIN = DAY_MIN;

const STATIONS_TO_TRY = 3;
/** Beyond this, the forecast for the hour describes a place better than a report does. */
const FARTHEST_STATION_MILES = 30;

export const pointResource = (place: PlacePoint): Resource<PointLookup> => ({
  key: `point/${placeKey(place)}`,
  ttlMin: ({ meta }) => (meta ? ADDRESS_TTL_MIN : 1),
  load: (context) => lookUpPoint(context, place),
});

/** Grid addresses change without notice, so a 404 from one repeats the points lookup once. */
export async function withPointMeta<T>(
  { cache }: LoadContext,
  place: PlacePoint,
  load: (meta: PointMeta) => Promise<T>,
): Promise<T> {
  const loadFrom = async ({ body: { meta } }: CacheEntry<PointLookup>) => {
    if (!meta) throw new SourceError('shape', 'The service has no forecast for this spot');
    return load(meta);
  };
  return loadFrom(await cache.get(pointResource(place))).catch(async (error: unknown) => {
    if (!isNotFound(error)) throw error;
    return loadFrom(await cache.renew(pointResource(place)));
  });
}

async function loadPeriods(
  context: LoadContext,
  place: PlacePoint,
  address: 'forecastUrl' | 'hourlyUrl',
) {
  const forecast = await withPointMeta(context, place, (meta) =>
    fetchForecast(context, meta[address], place.id),
  );
  const now = context.services.now();
  if (forecast.periods.some(({ end }) => end > now)) return forecast;
  throw new SourceError('shape', 'The forecast has no period still to come');
}

export const forecastResource = (place: Place): Resource<Forecast> => ({
  key: `forecast/${placeKey(place)}`,
  ttlMin: FORECAST_TTL_MIN,
  async load(context) {
    const { services } = context;
    const body = await loadPeriods(context, place, 'forecastUrl');
    const fetchedAt = services.now();
    // The forecast neither waits for the scorecard nor fails with it: the next fetch tries again.
    import('../scorecard/feed')
      .then(({ saveForecast }) => saveForecast(services, place, { body, fetchedAt }))
      .catch(() => undefined);
    return body;
  },
});

export const hourlyResource = (place: PlacePoint): Resource<Forecast> => ({
  key: `hourly/${placeKey(place)}`,
  ttlMin: FORECAST_TTL_MIN,
  load: (context) => loadPeriods(context, place, 'hourlyUrl'),
});

export const observingStationsResource = (place: PlacePoint): Resource<ObservingStation[]> => ({
  key: `observingStations/${placeKey(place)}`,
  ttlMin: ADDRESS_TTL_MIN,
  load: (context) =>
    withPointMeta(context, place, ({ stationsUrl }) => fetchStations(context, stationsUrl, place)),
});

const hasMainReadings = ({ temp, decoded }: Observation) =>
  ![temp, decoded.humidity, decoded.wind].includes(null);

export const observationsResource = (place: PlacePoint): Resource<Observation[]> => ({
  key: `observations/${placeKey(place)}`,
  ttlMin: OBSERVATIONS_TTL_MIN,
  async load(context) {
    const { body: stations } = await context.cache.get(observingStationsResource(place));
    const near = stations.filter(({ miles }) => miles <= FARTHEST_STATION_MILES);
    const reports: Observation[] = [];
    let failure: unknown;
    for (const { id } of near.slice(0, STATIONS_TO_TRY)) {
      try {
        const report = await fetchObservation(context, id);
        if (!isRecent(report, context.services.now())) continue;
        reports.push(report);
        if (hasMainReadings(report)) break;
      } catch (error) {
        failure = error;
      }
    }
    if (reports.length === 0 && failure) throw failure;
    return reports;
  },
});
