/** The forecast on the dates that a station would file it under. */
import { notOver } from '../forecast/current';
import type { ForecastPeriod } from '../forecast/types';
import { localDate } from '../time';
import { dayOf } from './calendar';
import type { DayReading } from './notable';

/** Home pairs a day with the night after it. A station files a low under the morning it ends on. */
export function expectedReadings(
  periods: ForecastPeriod[],
  now: number,
  zone: string,
): DayReading[] {
  return notOver(periods, now).flatMap(({ isDaytime, start, end, temp }) => {
    if (temp === null) return [];
    const day = dayOf(localDate(isDaytime ? start : end, zone));
    return { element: isDaytime ? 'high' : 'low', day, value: Math.round(temp), isForecast: true };
  });
}
