/** Forecast hours, ready to draw. */
import { getPosition } from 'suncalc';
import { compassDegrees, type LatLon } from '../geo';
import { HOUR_MS } from '../time';
import { skyOf, type Sky } from './condition';
import { currentConditions } from './current';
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

const forecastHour = (hour: ForecastPeriod, place: LatLon): ForecastHour => ({
  start: hour.start,
  temp: hour.temp,
  precipChance: hour.precipChance,
  wind: hour.windSpeed,
  windFrom: compassDegrees(hour.windDir),
  text: hour.shortText,
  sky: skyOf(hour.shortText),
  isNight: isSunDown(hour.start + HOUR_MS / 2, place),
});

/** The hour under way takes the current conditions, so that "Now" reads the same everywhere. */
export function forecastHours(
  hours: ForecastPeriod[],
  weather: WeatherAtHand,
  place: LatLon,
): ForecastHour[] {
  const { temp, wind, windFrom, ...current } = currentConditions(weather);
  const text = current.text ?? '';
  const isNight = isSunDown(weather.now, place);
  return hours.map((period) => {
    const hour = forecastHour(period, place);
    if (hour.start > weather.now) return hour;
    return { ...hour, temp, wind, windFrom, text, sky: skyOf(text) ?? hour.sky, isNight };
  });
}

/** The hours that a day's wording covers: from its morning through its night. */
export const hoursOn = ({ periods }: ForecastDay, weather: WeatherAtHand, place: LatLon) =>
  forecastHours(
    periods.flatMap((period) => spanOf(period, weather).hours),
    weather,
    place,
  );
