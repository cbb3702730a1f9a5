/** The plain forecast for one moment. It is worked out when shown, so old data never says old things. */
import type { LatLon } from '../geo';
import type { Units } from '../quantities';
import { formatAge, HOUR_MS, localDate, type IsoDate } from '../time';
import { skyOf, type Sky } from './condition';
import { currentConditions, notOver, type CurrentConditions } from './current';
import { forecastDays, type ForecastDay } from './days';
import { forecastHours, isSunDown, type ForecastHour } from './hours';
import { sentenceFacts } from './sentence/facts';
import { sentenceWords } from './sentence/words';
import type { Forecast, WeatherAtHand } from './types';

const HOURS_SHOWN = 24;
/** Offices update at least twice a day, so an older forecast means that one has stopped. */
const OLD_FORECAST_MS = 18 * HOUR_MS;

export interface Outlook {
  /** Null when no period is left to describe. */
  sentence: string | null;
  current: CurrentConditions;
  sky: Sky | null;
  isNight: boolean;
  today: IsoDate;
  hours: ForecastHour[];
  days: ForecastDay[];
}

export function outlookOf(weather: WeatherAtHand, place: LatLon, units: Units): Outlook {
  const { now, zone } = weather;
  const facts = sentenceFacts(weather);
  const current = currentConditions(weather);
  const days = forecastDays(weather);
  const hours = forecastHours(notOver(weather.hours, now).slice(0, HOURS_SHOWN), weather, place);
  return {
    sentence: facts && sentenceWords(facts, units),
    current,
    sky: skyOf(current.text ?? '') ?? hours[0]?.sky ?? days[0]?.sky ?? null,
    isNight: isSunDown(now, place),
    today: localDate(now, zone),
    hours,
    days,
  };
}

export function oldForecastWarning(
  { issued }: Pick<Forecast, 'issued'>,
  now: number,
): string | null {
  if (now - issued <= OLD_FORECAST_MS) return null;
  return `This forecast was issued ${formatAge(issued, now)}`;
}
