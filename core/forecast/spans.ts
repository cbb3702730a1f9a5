/** What is left of a forecast period, told by its hours where there are some. */
import { greatest, max, min } from 'd3-array';
import { chanceOf } from './condition';
import { notOver } from './current';
import type { ForecastPeriod, WeatherAtHand } from './types';

export interface PeriodSpan {
  period: ForecastPeriod;
  /** Those that are not over. */
  hours: ForecastPeriod[];
  /** The day's high or the night's low. */
  temp: number | null;
  chance: number;
  /** The period or hour whose wording goes with that chance. */
  wettest: ForecastPeriod;
}

export function spanOf(
  period: ForecastPeriod,
  { hours: allHours, now }: WeatherAtHand,
): PeriodSpan {
  const within = allHours.filter(({ start, end }) => end > period.start && start < period.end);
  const hours = notOver(within, now);
  // A period's chance is that of its wettest hour, which may be over by now.
  const hasPeaked =
    hours.length > 0 &&
    within.some((hour) => hour.end <= now && chanceOf(hour) >= chanceOf(period));
  const wettest = greatest(hasPeaked ? hours : [period, ...hours], chanceOf) ?? period;
  const extreme = period.isDaytime ? max : min;
  const temp = period.temp ?? extreme(hours, (hour) => hour.temp) ?? null;
  return { period, hours, temp, chance: chanceOf(wettest), wettest };
}
