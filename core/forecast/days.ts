/** The week as dates. Periods pair by time, never by position: a day takes the night that follows it. */
import { greatest, groups } from 'd3-array';
import { localDate, type IsoDate } from '../time';
import { ODDS, precipOf, skyOf, type Precip, type Sky } from './condition';
import { notOver } from './current';
import { spanOf } from './spans';
import type { ForecastPeriod, WeatherAtHand } from './types';

export const DAYS_SHOWN = 7;

export interface ForecastDay {
  date: IsoDate;
  /** In order. Before 6 am, today opens with the end of last night. */
  periods: ForecastPeriod[];
  /** Null once the daytime is over. */
  high: number | null;
  low: number | null;
  /** Null when the service gives only words. */
  precipChance: number | null;
  /** That chance, or what the words imply. */
  odds: number;
  precip: Precip;
  /** The wording that the picture stands for. */
  text: string;
  sky: Sky | null;
  isNightOnly: boolean;
}

export function forecastDays(weather: WeatherAtHand): ForecastDay[] {
  const { now, zone } = weather;
  const spans = notOver(weather.periods, now).map((period) => spanOf(period, weather));
  const byDate = groups(spans, ({ period }) => localDate(Math.max(period.start, now), zone));
  return byDate.slice(0, DAYS_SHOWN).map(([date, own]) => {
    const day = own.find(({ period }) => period.isDaytime);
    const night = own.find(({ period }) => !period.isDaytime && localDate(period.end, zone) > date);
    const { chance, wettest } = greatest(own, (span) => span.chance)!;
    const { shortText } = chance >= ODDS.chance ? wettest : (day ?? own[0]!).period;
    return {
      date,
      periods: own.map(({ period }) => period),
      high: day?.temp ?? null,
      low: night?.temp ?? null,
      precipChance: wettest.precipChance,
      odds: chance,
      precip: precipOf(wettest),
      text: shortText,
      sky: skyOf(shortText),
      isNightOnly: !day,
    };
  });
}
