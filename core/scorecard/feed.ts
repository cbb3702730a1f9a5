/** How forecasts reach the scorecard, whether or not a screen is mounted. */
import { gridResource } from '../charts/resource';
import { forecastResource } from '../forecast/resources';
import type { Place } from '../places/place';
import type { DataServices } from '../services';
import { cacheOf } from '../storage/cache';
import { savePrecipitation, saveTemperatures, type FetchedForecast } from './save';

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
