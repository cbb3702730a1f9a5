/** Cloud as thin, translucent decks above the peaks. The more cover, the more decks pile up. */
import { cross, range } from 'd3-array';
import type { Feature } from 'geojson';
import type { Look } from '../../quantities';
import type { SlicedWork } from '../../slices';
import { contours } from '../contours';
import { gridOver, pointOf } from '../grid';
import { resample, soften } from '../raster';
import {
  sceneSource,
  shapeFeature,
  type SceneLayer,
  type ScenePart,
  type SceneSource,
} from '../scene';
import { UNIT_METERS, type StagePoint } from '../stage';
import { summitTop, type StateModel } from '../stateModel';
import { fieldGrids } from './blend';
import { slabLayer, type LayerStyle } from './paint';
import type { StateForecast } from './stateForecast';

/** The percent of cover at which each deck starts. */
const DECKS = [20, 37, 54, 71, 88];
const CELLS = 96;
const MARGIN_CELLS = 5;
const RIM_SOFTENINGS = 5;
const ALTITUDE = 4 * UNIT_METERS;
const DECK_GAP = 0.5 * UNIT_METERS;

export const CLOUD_COLOR: Record<Look, string> = { light: '#FFFFFF', dark: '#DEE7F0' };
/** Of one deck. Over other weather, even an overcast sky is only a haze. */
const OPACITY = { alone: 0.2, overWeather: 0.075 };

export interface DrawnClouds {
  source: SceneSource;
  hours: number;
}

/** From 0 to 1 in rounded lumps, which give the decks the edge of a cloud instead of a contour. */
const billow = ({ x, y }: StagePoint) =>
  (Math.abs(Math.sin(x * 0.19 + 1.3 * Math.sin(y * 0.083))) +
    Math.abs(Math.sin(y * 0.23 + 1.3 * Math.sin(x * 0.071)))) /
  2;

export function* drawClouds(model: StateModel, forecast: StateForecast): SlicedWork<DrawnClouds> {
  const grid = gridOver(model.stage, CELLS, MARGIN_CELLS);
  let rim = yield* resample(model.grid, model.cover, grid);
  for (let pass = 0; pass < RIM_SOFTENINGS; pass++) rim = yield* soften(grid, rim);
  // Whole over all the land, then fading out beyond the border.
  const form = rim.map(
    (share, i) => Math.min(share * 3, 1) * (0.89 + 0.17 * billow(pointOf(grid, i))),
  );

  const fields = yield* fieldGrids(
    model.stage,
    forecast,
    forecast.hours.map(({ cloud }) => cloud),
  );
  const features: Feature[] = [];
  for (const [hour, field] of fields.values.entries()) {
    const percents = yield* resample(fields.grid, field, grid);
    const shapes = yield* contours(
      grid,
      percents.map((percent, i) => percent * form[i]!),
      DECKS,
      { tolerance: 0.05, minArea: 2 },
    );
    for (const [deck, shape] of shapes.entries()) {
      const top = summitTop(model) + ALTITUDE + deck * DECK_GAP;
      const layer = deckId(hour, deck);
      if (shape.length > 0) features.push(shapeFeature(shape, { layer, base: top, top }));
    }
  }
  return { source: sceneSource('cloud', features), hours: forecast.hours.length };
}

const deckId = (hour: number, deck: number) => `cloud-${hour}-${deck}`;

/** A layer draws only its nearest surface, so each deck needs its own for them to add up. */
export function cloudPart(
  { source, hours }: DrawnClouds,
  shownHour: number | null,
  { look, isRainOn, isTemperatureOn }: LayerStyle,
): ScenePart {
  const opacity = isRainOn || isTemperatureOn ? OPACITY.overWeather : OPACITY.alone;
  const layers = cross(range(hours), range(DECKS.length), (hour, deck): SceneLayer => {
    const id = deckId(hour, deck);
    return {
      ...slabLayer(id, source.id, CLOUD_COLOR[look], hour === shownHour ? opacity : 0),
      filter: ['==', ['get', 'layer'], id],
    };
  });
  return { sources: [source], layers };
}
