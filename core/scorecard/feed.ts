/** How forecasts reach the scorecard, whether or not a screen is mounted. */
import { FORECAST_TTL_MIN, forecastResource } from '../forecast/resources';
import { gridResource } from '../grid/resources';
import { placeKey, type Place } from '../places/place';
import type { DataServices } from '../services';
import { cacheOf, type Resource } from '../storage/cache';
import { savePrecipitation, saveTemperatures, type FetchedForecast } from './save';
import { scoreSheetsOf } from './sheets';

/** The worded forecast has no amounts, so the grid is fetched once the temperatures are safe. */
export async function saveForecast(
  services: DataServices,
  place: Place,
  forecast: FetchedForecast,
) {
  await saveTemperatures(services, place, forecast);
  const { body: grid } = await cacheOf(services).get(gridResource(place));
  await savePrecipitation(services, place, grid);
}

/**
 * For the background task, which must not end before the writes do. It fetches the forecast if that
 * is due, and never rejects.
 */
export async function feedScorecard(services: DataServices, place: Place): Promise<void> {
  try {
    await saveForecast(services, place, await cacheOf(services).get(forecastResource(place)));
  } catch {
    // The next fetch saves what this one could not.
  }
}

/** For the Scorecard screen: done once the stored sheets are read and hold the current forecast. */
export const savedForecastResource = (place: Place): Resource<void> => ({
  key: `savedForecast/${placeKey(place)}`,
  ttlMin: FORECAST_TTL_MIN,
  transient: true,
  async load({ services, cache }) {
    await scoreSheetsOf(services).load();
    await saveTemperatures(services, place, await cache.get(forecastResource(place)));
  },
});
