/**
 * A cover that rests on the land in a few broad tiers. What is draped on it stays over its own
 * ground at any tilt, where one sheet above the peaks would seem to slide off the valleys.
 */
import { range } from 'd3-array';
import type { Feature } from 'geojson';
import { oncePer } from '../../oncePer';
import { runInTurn, type SlicedWork } from '../../slices';
import { contours } from '../contours';
import { gridOver, type Grid } from '../grid';
import { resample, soften } from '../raster';
import { shapeFeature } from '../scene';
import { UNIT_METERS } from '../stage';
import { terraceTop, type StateModel } from '../stateModel';

const CELLS = { flat: 128, coarse: 128, full: 160 };
const TALLEST_TIER = 4 * UNIT_METERS;
/** Clears the water, and the small hills that smoothing leaves out of a tier. */
const CLEARANCE_TERRACES = 1.35;
const BAND_THICKNESS = 0.22 * UNIT_METERS;
/** A tier reaches this share of a cell under the next, so that no land shows between them. */
const TUCK = 0.15;

export interface Canopy {
  grid: Grid;
  cover: Float32Array;
  tiers: { clip: Float32Array; base: number; top: number }[];
}

export const canopyOf = oncePer((model: StateModel) => runInTurn(buildCanopy(model)));

function* buildCanopy(model: StateModel): SlicedWork<Canopy> {
  const { levels, rise } = model;
  const grid = gridOver(model.stage, CELLS[model.detail]);
  const cover = yield* resample(model.grid, model.cover, grid);
  const peaks = yield* highestNearby(grid, yield* resample(model.grid, model.heights, grid));
  const count = Math.min(Math.ceil((levels.length * rise) / TALLEST_TIER), levels.length) || 1;
  const firstTerraces = range(count + 1).map((tier) => Math.round((tier * levels.length) / count));

  const tiers: Canopy['tiers'] = [];
  let reached = cover;
  for (let tier = 0; tier < count; tier++) {
    const next = firstTerraces[tier + 1]!;
    const ceiling = levels[next] ?? Infinity;
    const higher = yield* soften(
      grid,
      peaks.map((feet) => Number(feet >= ceiling)),
    );
    tiers.push({
      clip: reached.map((share, i) => Math.min(share, cover[i]!, 1 + TUCK - higher[i]!)),
      base: terraceTop(model, firstTerraces[tier]!),
      top: terraceTop(model, next - 1 + CLEARANCE_TERRACES),
    });
    reached = higher;
    yield;
  }
  return { grid, cover, tiers };
}

function* highestNearby({ cols, rows }: Grid, feet: Float32Array): SlicedWork<Float32Array> {
  const highest = feet.slice();
  for (let row = 1; row < rows - 1; row++) {
    for (let i = row * cols + 1, end = i + cols - 2; i < end; i++) {
      highest[i] = Math.max(feet[i]!, feet[i - 1]!, feet[i + 1]!, feet[i - cols]!, feet[i + cols]!);
    }
    yield;
  }
  return highest;
}

/** Slabs where values on the canopy's grid reach each threshold. `band` counts from `firstBand`. */
export function* drape(
  { grid, tiers }: Canopy,
  values: ArrayLike<number>,
  thresholds: readonly number[],
  firstBand = 0,
): SlicedWork<Feature[]> {
  const features: Feature[] = [];
  for (const { clip, base, top } of tiers) {
    const shapes = yield* contours(grid, values, thresholds, { clip });
    for (const [i, shape] of shapes.entries()) {
      const band = firstBand + i;
      if (shape.length > 0) {
        features.push(shapeFeature(shape, { band, base, top: top + band * BAND_THICKNESS }));
      }
    }
  }
  return features;
}
