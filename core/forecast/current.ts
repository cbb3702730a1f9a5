/** The weather right now. Each field comes from the nearest recent report that has it, else this hour's forecast. */
import { compassDegrees } from '../geo';
import { HOUR_MS } from '../time';
import { readCondition, type Condition } from './condition';
import { feelsLike } from './feelsLike';
import type { ForecastPeriod, Observation, Readings, WeatherAtHand } from './types';

const OLDEST_REPORT_MS = 2 * HOUR_MS;

type Source = Readings & { temp: number | null };

export interface CurrentConditions extends Source {
  /** What a station sees. A forecast never fills this in, since a chance is not rain. */
  reported: Condition | null;
}

export const isRecent = ({ time }: Observation, now: number) =>
  Math.abs(now - time) <= OLDEST_REPORT_MS;

export const notOver = (periods: ForecastPeriod[], now: number) =>
  periods.filter(({ end }) => end > now);

const fromForecast = (hour: ForecastPeriod): Source => ({
  temp: hour.temp,
  feelsLike: null,
  dewpoint: hour.dewpoint,
  humidity: hour.humidity,
  wind: hour.windSpeed,
  windFrom: compassDegrees(hour.windDir),
  gust: null,
  pressure: null,
  visibility: null,
  text: hour.shortText || null,
});

export function currentConditions({ observations, hours, now }: WeatherAtHand): CurrentConditions {
  const reports = observations
    .filter((report) => isRecent(report, now))
    .map(({ temp, decoded }): Source => ({ temp, ...decoded }));
  const hour = notOver(hours, now).find(({ start }) => start < now + HOUR_MS);
  const sources = hour ? [...reports, fromForecast(hour)] : reports;
  /** Fields that belong together, such as a wind and its direction, come from one source. */
  const read = <Field extends keyof Source>(field: Field, along: keyof Source = field) =>
    sources.find((source) => source[along] !== null)?.[field] ?? null;

  const [temp, humidity, wind] = [read('temp'), read('humidity'), read('wind')];
  const reportedText = reports.find(({ text }) => text)?.text;
  return {
    temp,
    feelsLike:
      temp === null ? null : (read('feelsLike', 'temp') ?? feelsLike(temp, humidity, wind)),
    dewpoint: read('dewpoint'),
    humidity,
    wind,
    windFrom: read('windFrom', 'wind'),
    gust: read('gust', 'wind'),
    pressure: read('pressure'),
    visibility: read('visibility'),
    text: read('text'),
    reported: reportedText ? readCondition(reportedText) : null,
  };
}
