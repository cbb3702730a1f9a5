/** The Charts screen's panels. They keep their identity for an hour, so the charts are not drawn again. */
import { useMemo } from 'react';
import { oldForecastWarning } from '../core/forecast/outlook';
import { chartPanels } from '../core/grid/panels';
import { gridResource } from '../core/grid/resources';
import type { Place } from '../core/places/place';
import { startOfHour } from '../core/time';
import { useNow } from './clock';
import { useResource } from './resource';
import { useUnits } from './userData';

export function useHourlyCharts(place: Place) {
  const grid = useResource(gridResource(place));
  const units = useUnits();
  const now = useNow();
  const body = grid.entry?.body;
  const hour = startOfHour(now);
  const charts = useMemo(
    () => (body ? chartPanels(body, hour, place.timeZone, units) : { panels: [], leftOut: null }),
    [body, hour, place.timeZone, units],
  );
  return { grid, ...charts, oldWarning: body && oldForecastWarning(body, now) };
}
