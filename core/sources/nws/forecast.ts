/**
 * The worded forecast, by half day or by hour. Temperature and wind are read both in today's shape
 * and as the measurements that the service has announced.
 */
import * as z from 'zod/mini';
import type { Forecast, ForecastPeriod } from '../../forecast/types';
import { instant } from '../instant';
import type { RequestContext } from '../request';
import { measurement, requestNws, TO_FAHRENHEIT, TO_FEET, TO_MPH, TO_PERCENT } from './wire';

/** "5 to 10 mph" gives 10. */
function topSpeed(text: string): number | null {
  const top = /(\d+) mph$/.exec(text);
  return top && Number(top[1]);
}

const periodSchema = z.object({
  startTime: instant,
  endTime: instant,
  isDaytime: z.boolean(),
  temperature: z.union([z.number(), measurement(TO_FAHRENHEIT)]),
  temperatureUnit: z.nullish(z.literal('F')),
  probabilityOfPrecipitation: measurement(TO_PERCENT),
  windSpeed: z.union([z.pipe(z.string(), z.transform(topSpeed)), measurement(TO_MPH)]),
  windDirection: z.nullish(z.string()),
  shortForecast: z.nullish(z.string()),
  detailedForecast: z.nullish(z.string()),
  dewpoint: measurement(TO_FAHRENHEIT),
  relativeHumidity: measurement(TO_PERCENT),
});

const forecastSchema = z.object({
  properties: z.object({
    updateTime: instant,
    elevation: measurement(TO_FEET),
    periods: z.array(periodSchema),
  }),
});

export async function fetchForecast(
  context: RequestContext,
  url: string,
  placeId: string,
): Promise<Forecast> {
  const { properties } = await requestNws(context, url, forecastSchema);
  const periods = properties.periods.map((period): ForecastPeriod => ({
    placeId,
    start: period.startTime,
    end: period.endTime,
    isDaytime: period.isDaytime,
    temp: period.temperature,
    precipChance: period.probabilityOfPrecipitation,
    windSpeed: period.windSpeed,
    windDir: period.windDirection ?? '',
    shortText: period.shortForecast ?? '',
    detailText: period.detailedForecast ?? '',
    dewpoint: period.dewpoint,
    humidity: period.relativeHumidity,
  }));
  return { issued: properties.updateTime, elevation: properties.elevation, periods };
}
