/** A state's temperature, cloud and wind, hour by hour, at the points of its lattice. */
import { range } from 'd3-array';
import { toRadians } from '../../geo';
import type { StateCode } from '../../places/states';
import { runInTurn } from '../../slices';
import {
  fetchPointForecasts,
  MAX_POINTS_PER_REQUEST,
  type PointForecast,
} from '../../sources/ndfd';
import { SourceError } from '../../sources/request';
import type { Resource } from '../../storage/cache';
import { HOUR_MS, startOfHour } from '../../time';
import { loadGeography } from '../geography';
import type { MapLayer } from '../layers';
import { latticeOver, type Lattice } from './lattice';
import { nearestHour } from './timeline';

/** The service asks for no more than a request an hour. */
const TTL_MIN = 60;
/** Enough to reach the end of the time bar until the forecast is next fetched. */
const HOURS_AHEAD = 8;
const HOURS_HELD = 1;

export type ForecastLayer = Exclude<MapLayer, 'radar'>;

/** A value for each point. */
export type Field = (number | null)[];

/** °F, percent and mph. `east` and `north` are the parts of the wind that blow toward each. */
export type HourFields = { time: number } & Record<ForecastLayer | 'east' | 'north', Field>;

export interface StateForecast extends Lattice {
  hours: HourFields[];
}

export const hasForecastGrid = (code: StateCode) => code !== 'AS';

const hasValues = (field: Field) => field.some((value) => value !== null);

/** Wind is drawn only with its direction. */
const canDraw = (hour: HourFields | undefined, layer: ForecastLayer) =>
  hasValues(hour?.[layer === 'wind' ? 'east' : layer] ?? []);

export const hasLayer = ({ hours }: StateForecast, layer: ForecastLayer) =>
  hours.some((hour) => canDraw(hour, layer));

export const stateForecastResource = (code: StateCode): Resource<StateForecast> => ({
  key: `stateForecast/${code}`,
  ttlMin: TTL_MIN,
  async load(context) {
    const { spacing, points } = await runInTurn(latticeOver(await loadGeography(code)));
    const begin = startOfHour(context.services.now());
    const period = { begin, end: begin + HOURS_AHEAD * HOUR_MS };
    const replies = await Promise.all(
      range(0, points.length, MAX_POINTS_PER_REQUEST).map((first) =>
        fetchPointForecasts(context, points.slice(first, first + MAX_POINTS_PER_REQUEST), period),
      ),
    );
    const answered = replies.flat();
    const hours = range(HOURS_AHEAD + 1).map((hour) => hourOf(answered, begin + hour * HOUR_MS));
    if (!hours.some(({ temp, cloud, wind }) => [temp, cloud, wind].some(hasValues))) {
      throw new SourceError('shape', 'The forecast holds no values');
    }
    return { spacing, points: answered.map(({ lat, lon }) => ({ lat, lon })), hours };
  },
});

function hourOf(points: readonly PointForecast[], time: number): HourFields {
  const field = (name: 'temp' | 'cloud' | 'windSpeed' | 'windFrom') =>
    points.map((point) => point[name].find((it) => it.time === time)?.value ?? null);
  const wind = field('windSpeed');
  const from = field('windFrom');
  const toward = (share: (radians: number) => number) =>
    wind.map((mph, i) =>
      mph === null || from[i] == null
        ? null
        : Math.round(-mph * share(toRadians(from[i])) * 100) / 100,
    );
  const [east, north] = [toward(Math.sin), toward(Math.cos)];
  return { time, temp: field('temp'), cloud: field('cloud'), wind, east, north };
}

/** It may lie outside the hours. The service keeps no past, so the bar's past holds the first. */
export function hourIndexAt({ hours }: StateForecast, time: number): number {
  const index = (nearestHour(time) - hours[0]!.time) / HOUR_MS;
  return index >= -HOURS_HELD ? Math.max(index, 0) : index;
}

/** The index of the hour that a layer shows at a time, or null if it has no values then. */
export function shownHour(forecast: StateForecast, layer: ForecastLayer, time: number) {
  const index = hourIndexAt(forecast, time);
  return canDraw(forecast.hours[index], layer) ? index : null;
}
