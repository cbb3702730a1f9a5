/** The map's weather loaded whole, without React, for tests and benchmarks. */
import type { LatLon } from '../../core/geo';
import type { StateModel } from '../../core/map/stateModel';
import { drawnLayerResource } from '../../core/map/weather/forecastLayers';
import { drawnRainResource, type DrawnRain } from '../../core/map/weather/rain';
import { stateForecastResource, type ForecastLayer } from '../../core/map/weather/stateForecast';
import { rainFrameAt, timeSteps } from '../../core/map/weather/timeline';
import { radarArea } from '../../core/radar/area';
import { modelRunResource, radarHistoryResource } from '../../core/radar/frames';
import type { LoadContext } from '../../core/storage/cache';
import { forecastXml } from '../../dev/sources/map/ndfd';
import { loadContext, reply } from './services';

export const FORECAST_START = Date.UTC(2026, 5, 10, 18);
const FAIR = { temp: 60, cloud: 20, wind: 10, windFrom: 270 };

/** A context whose gridded forecast is fair but for what is given. Null is off the grid. */
export function forecasting(
  weatherAt: (point: LatLon, time: number) => Partial<typeof FAIR> | null,
) {
  const whole = (point: LatLon, time: number) => {
    const given = weatherAt(point, time);
    return given && { ...FAIR, ...given };
  };
  const fetch = async (url: string) => reply(forecastXml(new URL(url), whole));
  return loadContext({ fetch, now: () => FORECAST_START });
}

/** In the time bar's order, less the steps that have no frame. */
export async function loadAllRain({ services, cache }: LoadContext, model: StateModel) {
  const area = radarArea(model.code)!;
  const history = (await cache.get(radarHistoryResource(model.code))).body;
  const run = area.region === 'conus' ? (await cache.get(modelRunResource)).body : null;
  const frames: DrawnRain[] = [];
  for (const step of timeSteps(services.now(), history)) {
    const frame = rainFrameAt(step, history, run);
    if (frame) frames.push((await cache.get(drawnRainResource(model, area, frame))).body);
  }
  return frames;
}

export async function loadLayer({ cache }: LoadContext, model: StateModel, layer: ForecastLayer) {
  const forecast = await cache.get(stateForecastResource(model.code));
  return (await cache.get(drawnLayerResource(model, layer, forecast))).body;
}
