/**
 * A cover that rests on the land in a few broad tiers. What is draped on it stays over its own
 * ground at any tilt, where one sheet above the peaks would seem to slide off the valleys.
 */
import { pairs, range } from 'd3-array';
import type { Feature } from 'geojson';
import { oncePer } from '../../oncePer';
import { runInTurn, type SlicedWork } from '../../slices';
import { contours } from '../contours';
import { gridOver, type Grid } from '../grid';
import { resample } from '../raster';
import { shapeFeature } from '../scene';
import { UNIT_METERS } from '../stage';
import { terraceTop, type StateModel } from '../stateModel';

/** Every tier costs a pass over each frame, so mountain states trade some detail for speed. */
const CELLS = { fine: 150, coarse: 124 };
const MOST_FINE_TIERS = 3;
const TALLEST_TIER = 4.05 * UNIT_METERS;
/** Each tier overhangs the one below, so that the steepest tilt finds no bare land between them. */
const OVERHANG_UNITS = 7.5;
/** Enough to clear the water. */
const CLEARANCE_TERRACES = 0.75;
const BAND_GAP = 0.1 * UNIT_METERS;

export interface Canopy {
  grid: Grid;
  cover: Float32Array;
  tiers: { clip: Float32Array; height: number }[];
}

export const canopyOf = oncePer((model: StateModel) => runInTurn(buildCanopy(model)));

function* buildCanopy(model: StateModel): SlicedWork<Canopy> {
  const { levels, rise } = model;
  const count = Math.min(Math.ceil((levels.length * rise) / TALLEST_TIER), levels.length) || 1;
  const isFine = model.detail === 'full' && count <= MOST_FINE_TIERS;
  const grid = gridOver(model.stage, isFine ? CELLS.fine : CELLS.coarse);
  // Widened, or small islands would fall between the samples and never show rain.
  const cover = yield* resample(model.grid, yield* highestNearby(model.grid, model.cover), grid);
  const heights = yield* resample(model.grid, model.heights, grid);
  let peaks = heights;
  for (let reach = 0; reach < OVERHANG_UNITS; reach += grid.step) {
    peaks = yield* highestNearby(grid, peaks);
  }
  const firstTerraces = range(count + 1).map((tier) => Math.round((tier * levels.length) / count));

  const tiers: Canopy['tiers'] = [];
  for (const [first, next] of pairs(firstTerraces)) {
    const floor = first === 0 ? -Infinity : levels[first]!;
    const buried = levels[next + 1] ?? Infinity;
    tiers.push({
      clip: cover.map((share, i) => (peaks[i]! >= floor && heights[i]! < buried ? share : 0)),
      height: terraceTop(model, next - 1 + CLEARANCE_TERRACES),
    });
    yield;
  }
  return { grid, cover, tiers };
}

function* highestNearby({ cols, rows }: Grid, values: Float32Array): SlicedWork<Float32Array> {
  const highest = values.slice();
  for (let row = 1; row < rows - 1; row++) {
    for (let i = row * cols + 1, end = i + cols - 2; i < end; i++) {
      highest[i] = Math.max(
        values[i]!,
        values[i - 1]!,
        values[i + 1]!,
        values[i - cols]!,
        values[i + cols]!,
      );
    }
    yield;
  }
  return highest;
}

/** Sheets where values on the canopy's grid reach each threshold. `band` counts from `firstBand`. */
export function* drape(
  { grid, tiers }: Canopy,
  values: ArrayLike<number>,
  thresholds: readonly number[],
  firstBand = 0,
): SlicedWork<Feature[]> {
  const features: Feature[] = [];
  for (const { clip, height } of tiers) {
    const shapes = yield* contours(grid, values, thresholds, { clip });
    for (const [i, shape] of shapes.entries()) {
      const band = firstBand + i;
      const top = Math.round(height + band * BAND_GAP);
      if (shape.length > 0) {
        features.push(shapeFeature(shape, { band, base: top, top }));
      }
    }
  }
  return features;
}
