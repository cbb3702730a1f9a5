/** A place's weather as the widgets take it: fetched in one step, and read back in another. */
import { min } from 'd3-array';
import { oldForecastWarning } from '../forecast/outlook';
import { forecastResource, hourlyResource, observationsResource } from '../forecast/resources';
import type { WeatherAtHand } from '../forecast/types';
import { gridResource } from '../grid/resources';
import type { GridForecast } from '../grid/types';
import type { Place } from '../places/place';
import type { Cache } from '../storage/cache';

export interface StoredWeather extends Omit<WeatherAtHand, 'now'> {
  grid: GridForecast | null;
  /** The time for a stamp: of the oldest fetch, or of a forecast that was old when it came. */
  asOf: number;
}

/** Each source can fail alone, and then its last good result stays in the cache. */
export const fetchWeather = (cache: Cache, place: Place) =>
  Promise.allSettled([
    cache.get(forecastResource(place)),
    cache.get(hourlyResource(place)),
    cache.get(observationsResource(place)),
    cache.get(gridResource(place)),
  ]);

/** Makes no request. Null for a place whose forecast has never come. */
export async function storedWeather(cache: Cache, place: Place): Promise<StoredWeather | null> {
  const [forecast, hourly, observations, grid] = await Promise.all([
    cache.peek(forecastResource(place)),
    cache.peek(hourlyResource(place)),
    cache.peek(observationsResource(place)),
    cache.peek(gridResource(place)),
  ]);
  const asOf = min(
    [forecast, hourly].filter((entry) => entry !== null),
    ({ body, fetchedAt }) => (oldForecastWarning(body, fetchedAt) ? body.issued : fetchedAt),
  );
  if (asOf === undefined) return null;
  return {
    periods: forecast?.body.periods ?? [],
    hours: hourly?.body.periods ?? [],
    observations: observations?.body ?? [],
    zone: place.timeZone,
    // The stamp does not speak for a grid that has been failing for longer.
    grid: grid && !oldForecastWarning(grid.body, asOf) ? grid.body : null,
    asOf,
  };
}
