/** Forecast hours, ready to draw. */
import { getPosition } from 'suncalc';
import { compassDegrees, type LatLon } from '../geo';
import { HOUR_MS } from '../time';
import { skyOf, type Sky } from './condition';
import type { ForecastDay } from './days';
import { spanOf } from './spans';
import type { ForecastPeriod, WeatherAtHand } from './types';

export interface ForecastHour {
  start: number;
  temp: number | null;
  precipChance: number | null;
  wind: number | null;
  windFrom: number | null;
  text: string;
  sky: Sky | null;
  isNight: boolean;
}

export const isSunDown = (time: number, { lat, lon }: LatLon) =>
  getPosition(new Date(time), lat, lon).altitude < 0;

export const forecastHour = (hour: ForecastPeriod, place: LatLon): ForecastHour => ({
  start: hour.start,
  temp: hour.temp,
  precipChance: hour.precipChance,
  wind: hour.windSpeed,
  windFrom: compassDegrees(hour.windDir),
  text: hour.shortText,
  sky: skyOf(hour.shortText),
  isNight: isSunDown(hour.start + HOUR_MS / 2, place),
});

/** The hours that a day's wording covers: from its morning through its night. */
export const hoursOn = ({ periods }: ForecastDay, weather: WeatherAtHand, place: LatLon) =>
  periods
    .flatMap((period) => spanOf(period, weather).hours)
    .map((hour) => forecastHour(hour, place));
