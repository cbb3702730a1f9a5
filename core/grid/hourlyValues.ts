import { range } from 'd3-array';
import { unitOf } from '../quantities';
import { HOUR_MS } from '../time';
import type { GridForecast, HourlyValue, Metric } from './types';

/** Null where the grid does not reach. */
export const gridValueAt = ({ start, hours }: GridForecast, metric: Metric, time: number) =>
  hours[metric][Math.floor((time - start) / HOUR_MS)] ?? null;

/** One value for each hour from `from` up to `to`. */
export function hourlyValues(
  grid: GridForecast,
  metric: Metric,
  from: number,
  to: number,
): HourlyValue[] {
  const unit = unitOf(metric, 'us');
  return range(from, to, HOUR_MS).map((time) => {
    const value = gridValueAt(grid, metric, time);
    return { placeId: grid.placeId, time, metric, value, unit };
  });
}
