/** Builds forecasts from a few words, laid out in time as the weather service lays them out. */
import { greatest, range } from 'd3-array';
import type { ForecastPeriod, Observation, WeatherAtHand } from '../../core/forecast/types';
import { addDays, HOUR_MS, instantAt, startOfHour } from '../../core/time';

const CHICAGO = 'America/Chicago';
export const THURSDAY = '2026-05-07';

const period = (fields: Partial<ForecastPeriod>): ForecastPeriod => ({
  placeId: 'here',
  start: 0,
  end: HOUR_MS,
  isDaytime: true,
  temp: 70,
  precipChance: 0,
  windSpeed: 5,
  windDir: 'W',
  shortText: 'Partly Cloudy',
  detailText: '',
  dewpoint: null,
  humidity: null,
  ...fields,
});

export const report = (time, { temp = null, ...decoded }): Observation => ({
  stationId: 'KXYZ',
  time,
  temp,
  rawMetar: '',
  decoded: {
    ...{ feelsLike: null, dewpoint: null, humidity: null, wind: null, windFrom: null },
    ...{ gust: null, pressure: null, visibility: null, text: null },
    ...decoded,
  },
});

interface Situation {
  /** Hours count from midnight at the start of the date, so 31 is 7 am on the next. */
  at: number;
  /** When the forecast was fetched, if earlier. */
  fetchedAt?: number;
  date?: string;
  zone?: string;
  /** Period by period. The last repeats. */
  temps?: (number | null)[];
  winds?: number[];
  texts?: string[];
  wet?: [from: number, until: number, chance: number | null, text: string][];
  station?: object;
  hasHours?: boolean;
}

export function situation(given: Situation): WeatherAtHand {
  const { at, fetchedAt = at, date = THURSDAY, zone = CHICAGO, station, hasHours = true } = given;
  const { temps = [70], winds = [5], texts = ['Partly Cloudy'], wet = [] } = given;
  const midnight = instantAt(date, zone);
  const timeOf = (hour) => midnight + hour * HOUR_MS;
  const opening = startOfHour(timeOf(fetchedAt));
  const ends = range(9)
    .flatMap((day) =>
      [6, 18].map((hour) => ({ end: instantAt(addDays(date, day), zone, hour), hour })),
    )
    .filter(({ end }) => end > opening)
    .slice(0, 14);

  const halves = ends.map(({ end, hour }, index) => {
    const nth = (list) => list[Math.min(index, list.length - 1)];
    const start = ends[index - 1]?.end ?? opening;
    const own = {
      isDaytime: hour === 18,
      temp: nth(temps),
      windSpeed: nth(winds),
      shortText: nth(texts),
    };
    const hours = range(start, end, HOUR_MS).map((time) => {
      const spell = wet.findLast(([from, until]) => time >= timeOf(from) && time < timeOf(until));
      const falling = spell && { precipChance: spell[2], shortText: spell[3] };
      return period({ ...own, start: time, end: time + HOUR_MS, ...falling });
    });
    return { hours, whole: { ...greatest(hours, (h) => h.precipChance ?? 1), start, end } };
  });

  return {
    periods: halves.map(({ whole }) => whole),
    hours: hasHours ? halves.flatMap(({ hours }) => hours) : [],
    observations: station ? [report(timeOf(at), station)] : [],
    now: timeOf(at),
    zone,
  };
}
