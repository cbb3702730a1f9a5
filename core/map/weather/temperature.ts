/**
 * Temperature on the land. The terraces are cut once into small pieces, each with a value for every
 * hour at its own height, so a step in time changes only which value gives the color.
 */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { scaleLinear } from 'd3-scale';
import type { Feature } from 'geojson';
import type { SlicedWork } from '../../slices';
import { TEMPERATURE_STOPS, temperatureFill } from '../../temperatureRamp';
import { contours, type Shape } from '../contours';
import { pointOf, type Grid } from '../grid';
import { between } from '../plane';
import { sceneSource, shapeFeature, type ScenePart, type SceneSource } from '../scene';
import { toPosition } from '../stage';
import { terraceOf, terraceTop, type StateModel } from '../stateModel';
import { atSeaLevel, blender, FAHRENHEIT_PER_FOOT } from './blend';
import { NO_DATA_COLOR, weatherLayer, type LayerStyle } from './paint';
import type { StateForecast } from './stateForecast';

const BLOCK_UNITS = 5;

/** Under rain the colors fade toward a neutral, or the blue of a cold day would pass for rain. */
const FADED = { light: '#F1EDE2', dark: '#7C8280' };
const fadeUnderRain = scaleLinear([14, 50], [0.6, 0.34]).clamp(true);
const FADE_ALONE = { light: 0.08, dark: 0.16 };

/** °F, over all the land and all the hours. */
export type TemperatureSpan = [coldest: number, warmest: number];

export const temperatureTint = (fahrenheit: number, { look, isRainOn }: LayerStyle) =>
  scaleLinear([temperatureFill(fahrenheit), FADED[look]])(
    isRainOn ? fadeUnderRain(fahrenheit) : FADE_ALONE[look],
  );

export function* drawTemperature(
  model: StateModel,
  forecast: StateForecast,
): SlicedWork<{ source: SceneSource; span?: TemperatureSpan }> {
  const { grid, levels } = model;
  const blendAt = blender(model.stage, forecast);
  const fields = forecast.hours.map(({ temp }) => atSeaLevel(model, forecast, temp));
  const names = fields.map((_, hour) => `t${hour}`);
  const middleFeet = levels.map((feet, i) => (feet + (levels[i + 1] ?? feet)) / 2);
  const cells = Math.round(BLOCK_UNITS / grid.step);

  const features: Feature[] = [];
  let [coldest, warmest] = [Infinity, -Infinity];
  for (let row = 0; row < grid.rows - 1; row += cells) {
    for (let col = 0; col < grid.cols - 1; col += cells) {
      const { middle, pieces } = yield* cutBlock(model, row, col, cells);
      if (pieces.length === 0) continue;
      const temps = fields.map(blendAt(middle));
      for (const { shape, terrace, base } of pieces) {
        const properties: Record<string, number> = { base, top: terraceTop(model, terrace) };
        const cooling = middleFeet[terrace]! * FAHRENHEIT_PER_FOOT;
        temps.forEach((atSea, hour) => {
          if (Number.isNaN(atSea)) return;
          // Whole tenths take no memory of their own, and make short GeoJSON.
          properties[names[hour]!] = Math.round((atSea - cooling) * 10);
          coldest = Math.min(coldest, atSea - cooling);
          warmest = Math.max(warmest, atSea - cooling);
        });
        features.push(shapeFeature(shape, properties));
      }
      yield;
    }
  }
  return {
    source: sceneSource('temp', features),
    span: coldest <= warmest ? [coldest, warmest] : undefined,
  };
}

/** The terraces within a square of the model's cells. The lowest reaches down to the plinth. */
function* cutBlock(model: StateModel, row: number, col: number, cells: number) {
  const whole = model.grid;
  const corner = pointOf(whole, row * whole.cols + col);
  const cols = Math.min(cells + 1, whole.cols - col);
  const rows = Math.min(cells + 1, whole.rows - row);
  const grid: Grid = { cols, rows, left: corner.x, top: corner.y, step: whole.step };
  const farCorner = pointOf(grid, cols * rows - 1);

  const heights: number[] = [];
  const clip: number[] = [];
  for (let y = row; y < row + rows; y++) {
    for (let i = y * whole.cols + col, end = i + cols; i < end; i++) {
      heights.push(model.heights[i]!);
      clip.push(model.cover[i]!);
    }
  }
  const lowest = terraceOf(model, Math.min(...heights));
  const above = model.levels.slice(lowest + 1, terraceOf(model, Math.max(...heights)) + 1);
  const exactly = { clip, tolerance: 0.02, minArea: 0 };
  const shapes = yield* contours(grid, heights, [-Infinity, ...above], exactly);

  const pieces = shapes.map((shape, i) => ({
    shape: trim(shape, toPosition(corner), toPosition(farCorner)),
    terrace: lowest + i,
    base: terraceTop(model, i === 0 ? -1 : lowest + i - 1),
  }));
  return {
    middle: between(corner, farCorner, 0.5),
    pieces: pieces.filter(({ shape }) => shape.length > 0),
  };
}

/** Contours close half a cell beyond their grid. Pressed back to its edge, neighbors meet exactly. */
function trim(
  shape: Shape,
  [west, north]: [number, number],
  [east, south]: [number, number],
): Shape {
  return shape
    .map((polygon) =>
      polygon.map((ring) => {
        for (const position of ring) {
          position[0] = Math.min(Math.max(position[0]!, west), east);
          position[1] = Math.min(Math.max(position[1]!, south), north);
        }
        return ring.filter((at, i) => at[0] !== ring[i - 1]?.[0] || at[1] !== ring[i - 1]?.[1]);
      }),
    )
    .filter(([outer]) => outer!.length >= 4);
}

export function temperaturePart(
  source: SceneSource,
  hour: number | null,
  style: LayerStyle,
): ScenePart {
  const stops = TEMPERATURE_STOPS.flatMap(({ fahrenheit }) => [
    fahrenheit * 10,
    temperatureTint(fahrenheit, style),
  ]);
  const color = [
    'case',
    ['has', `t${hour}`],
    ['interpolate', ['linear'], ['get', `t${hour}`], ...stops],
    NO_DATA_COLOR[style.look],
  ] as ExpressionSpecification;
  return {
    sources: [source],
    layers: [weatherLayer('temp', source.id, color, 1)],
    replacesLand: true,
  };
}
