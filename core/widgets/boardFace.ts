/** Every reading that a Nerd board can show, since each board picks its own four. */
import type { GridForecast, Metric } from '../grid/types';
import type { CurrentConditions } from '../forecast/current';
import type { Outlook } from '../forecast/outlook';
import { formatNumber, type Units } from '../quantities';
import { HOUR_MS } from '../time';
import { READINGS } from './readings';
import type { BoardFace } from './types';

export interface BoardSources {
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
  const forecast = (metric: Metric) =>
    grid?.hours[metric][Math.floor((now - grid.start) / HOUR_MS)] ?? null;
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
