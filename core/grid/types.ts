/** The forecast office's raw grid for one spot, hour by hour and in US units. */
import type { QuantityId } from '../quantities';

export type Metric = Extract<
  QuantityId,
  | 'temp'
  | 'feelsLike'
  | 'dewpoint'
  | 'humidity'
  | 'cloud'
  | 'wind'
  | 'gust'
  | 'pop'
  | 'qpf'
  | 'snow'
  | 'ice'
  | 'thunder'
  | 'visibility'
  | 'ceiling'
  | 'pressure'
>;

/** A ceiling that is forecast not to exist, which differs from one that is not forecast. */
export const NO_CEILING = -1;

/** Held as a list of figures for each metric, at a twentieth of the size of HourlyValues. */
export interface GridForecast {
  placeId: string;
  /** When the office last changed it. */
  issued: number;
  /** The hour that each list opens with. */
  start: number;
  /** A list ends where the office's forecast of that metric does. */
  hours: Record<Metric, (number | null)[]>;
}

export interface HourlyValue {
  placeId: string;
  /** The hour's start. */
  time: number;
  metric: Metric;
  /** An amount is what falls in this one hour. */
  value: number | null;
  unit: string;
}
