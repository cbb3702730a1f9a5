import { FORECAST_TTL_MIN, withPointMeta } from '../forecast/resources';
import { placeKey, type Place } from '../places/place';
import { savePrecipitation } from '../scorecard/save';
import { fetchGrid } from '../sources/nws/grid';
import type { Resource } from '../storage/cache';
import type { GridForecast } from './types';

/** The raw grid. Like every forecast, it goes to the scorecard whichever screen asked for it. */
export const gridResource = (place: Place): Resource<GridForecast> => ({
  key: `grid/${placeKey(place)}`,
  ttlMin: FORECAST_TTL_MIN,
  async load(context) {
    const grid = await withPointMeta(context, place, ({ gridDataUrl }) =>
      fetchGrid(context, gridDataUrl, place.id),
    );
    // The next fetch saves what this one could not.
    savePrecipitation(context.services, place, grid).catch(() => undefined);
    return grid;
  },
});
