/** Builds temperature, cloud or wind for all of a forecast's hours, once its layer is on. */
import type { Feature } from 'geojson';
import { inTurn } from '../../inTurn';
import type { Look } from '../../quantities';
import { runSliced, type SlicedWork } from '../../slices';
import type { CacheEntry, Resource } from '../../storage/cache';
import { resample } from '../raster';
import { sceneSource, type ScenePart, type SceneSource } from '../scene';
import type { StateModel } from '../stateModel';
import { fieldGrids } from './blend';
import { canopyOf, drape, type Canopy } from './canopy';
import { cloudPart, drawClouds } from './clouds';
import { NO_DATA_BAND, NO_DATA_COLOR, weatherLayer, type LayerStyle } from './paint';
import type { Field, ForecastLayer, StateForecast } from './stateForecast';
import { drawTemperature, temperaturePart, type TemperatureSpan } from './temperature';
import { drawWind, windPart } from './wind';

const NO_DATA_OPACITY = 0.7;

const nextBuild = inTurn();

/** These take up to a second each, so they queue apart and the newest rain never waits for them. */
const build = <T>(work: SlicedWork<T>, signal?: AbortSignal) =>
  nextBuild(() => runSliced(work, signal));

export interface DrawnLayer {
  forecast: StateForecast;
  partsAt(hour: number | null, style: LayerStyle): ScenePart[];
  span?: TemperatureSpan;
}

export const drawnLayerResource = (
  model: StateModel,
  layer: ForecastLayer,
  { body: forecast, fetchedAt }: CacheEntry<StateForecast>,
): Resource<DrawnLayer> => ({
  key: `drawnLayer/${layer}/${model.detail}/${model.code}-${fetchedAt}`,
  ttlMin: Infinity,
  transient: true,
  async load({ signal }) {
    if (layer === 'temp') {
      const { source, span } = await build(drawTemperature(model, forecast), signal);
      return { forecast, span, partsAt: (hour, style) => [temperaturePart(source, hour, style)] };
    }
    const gaps = await uncoveredLand(model, layer, forecast);
    const withGaps = (
      partAt: (hour: number | null, style: LayerStyle) => ScenePart,
    ): DrawnLayer => ({
      forecast,
      partsAt: (hour, style) => [grayedOut(gaps, style.look), partAt(hour, style)],
    });
    if (layer === 'cloud') {
      const clouds = await build(drawClouds(model, forecast), signal);
      return withGaps((hour, style) => cloudPart(clouds, hour, style));
    }
    const wind = await build(drawWind(model, forecast), signal);
    return withGaps((hour, style) => windPart(wind, hour, style));
  },
});

/** Where the forecast never has a value, which would otherwise look clear and calm. */
async function uncoveredLand(model: StateModel, layer: ForecastLayer, forecast: StateForecast) {
  const covered = forecast.points.map((_, i) =>
    forecast.hours.some((hour) => hour[layer][i] !== null) ? 1 : null,
  );
  if (!covered.includes(null) || !covered.includes(1)) return [];
  const slabs = await build(drapeGaps(model, await canopyOf(model), forecast, covered));
  return [sceneSource(`${layer}-gaps`, slabs)];
}

function* drapeGaps(
  { stage }: StateModel,
  canopy: Canopy,
  forecast: StateForecast,
  covered: Field,
): SlicedWork<Feature[]> {
  const { grid, values } = yield* fieldGrids(stage, forecast, [covered]);
  const gaps = yield* resample(
    grid,
    values[0]!.map((value) => Number(Number.isNaN(value))),
    canopy.grid,
  );
  return yield* drape(canopy, gaps, [0.5], NO_DATA_BAND);
}

const grayedOut = (sources: SceneSource[], look: Look): ScenePart => ({
  sources,
  layers: sources.map(({ id }) => weatherLayer(id, id, NO_DATA_COLOR[look], NO_DATA_OPACITY)),
});
