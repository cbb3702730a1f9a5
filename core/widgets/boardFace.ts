/** Every reading that a Nerd board can show, since each board picks its own four. */
import type { CurrentConditions } from '../forecast/current';
import type { Outlook } from '../forecast/outlook';
import { gridValueAt } from '../grid/hourlyValues';
import type { GridForecast, Metric } from '../grid/types';
import { formatNumber, type Units } from '../quantities';
import { READINGS } from './readings';
import type { BoardFace } from './types';

interface BoardSources {
  outlook: Outlook;
  now: number;
  grid: GridForecast | null;
  /** As they were at the last fetch, for what only a station can say. */
  lastKnown: CurrentConditions;
}

export function boardFace(
  { outlook, now, grid, lastKnown }: BoardSources,
  units: Units,
): BoardFace {
  const { current, hours } = outlook;
  const forecast = (metric: Metric) => grid && gridValueAt(grid, metric, now);
  const gust = current.gust ?? forecast('gust');
  const values = {
    ...current,
    // A forecast gust can be weaker than the wind that a station measures.
    gust: gust === null ? null : Math.max(gust, current.wind ?? gust),
    pop: hours[0]?.precipChance ?? null,
    cloud: forecast('cloud'),
    pressure: lastKnown.pressure,
    visibility: current.visibility ?? forecast('visibility') ?? lastKnown.visibility,
  };
  return { figures: READINGS.map((id) => formatNumber(id, values[id], units)) };
}
