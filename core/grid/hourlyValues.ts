import { range } from 'd3-array';
import { unitOf } from '../quantities';
import { HOUR_MS } from '../time';
import type { GridForecast, HourlyValue, Metric } from './types';

/** One value for each hour from `from` up to `to`, missing wherever the grid does not reach. */
export function hourlyValues(
  { placeId, start, hours }: GridForecast,
  metric: Metric,
  from: number,
  to: number,
): HourlyValue[] {
  const unit = unitOf(metric, 'us');
  return range(from, to, HOUR_MS).map((time) => {
    const value = hours[metric][(time - start) / HOUR_MS] ?? null;
    return { placeId, time, metric, value, unit };
  });
}
