/** What the rows of the forecast are called, and what a screen reader says for each. */
import { formatValue, type QuantityId, type Units } from '../quantities';
import { formatDate, formatHour, localDate, type IsoDate } from '../time';
import { capitalize } from '../wording';
import type { ForecastDay } from './days';
import type { ForecastHour } from './hours';
import type { Clock } from './sentence/timeWords';
import type { ForecastPeriod } from './types';

/** The service capitalizes every word. */
export const inSentenceCase = (text: string) =>
  capitalize(text.toLowerCase().replace(/chance (?!of)/g, 'chance of '));

export const hourName = ({ start }: ForecastHour, { now, zone }: Clock) =>
  start <= now ? 'Now' : formatHour(start, zone);

export function dayName(day: ForecastDay, today: IsoDate, pattern: 'ddd' | 'dddd'): string {
  if (day.date !== today) return formatDate(day.date, pattern);
  return day.isNightOnly ? 'Tonight' : 'Today';
}

export function periodName({ isDaytime, end }: ForecastPeriod, date: IsoDate, zone: string) {
  if (isDaytime) return 'Daytime';
  return localDate(end, zone) === date ? 'Before dawn' : 'Night';
}

function spoken(opening: string[], figures: [string, QuantityId, number | null][], units: Units) {
  const known = figures.filter(([, , value]) => value !== null);
  const words = known.map(([name, id, value]) => `${name} ${formatValue(id, value, units)}`.trim());
  return [...opening, ...words].filter(Boolean).join(', ');
}

export const spokenHour = (hour: ForecastHour, clock: Clock, units: Units) =>
  spoken(
    [hourName(hour, clock), inSentenceCase(hour.text)],
    [
      ['', 'temp', hour.temp],
      ['chance of precipitation', 'pop', hour.precipChance],
      ['wind', 'wind', hour.wind],
    ],
    units,
  );

export const spokenDay = (day: ForecastDay, today: IsoDate, units: Units) =>
  spoken(
    [dayName(day, today, 'dddd'), formatDate(day.date, 'MMMM D'), inSentenceCase(day.text)],
    [
      ['high', 'high', day.high],
      ['low', 'low', day.low],
      ['chance of precipitation', 'pop', day.precipChance],
    ],
    units,
  );
