/** Turns a state's geography and terrain into its model, in slices. */
import type { Bounds } from '../geo';
import type { SlicedWork } from '../slices';
import type { Terrain } from '../sources/terrain';
import { contours } from './contours';
import type { Geography } from './geography';
import { columnLons, gridOver, rowLats, type Grid } from './grid';
import { ringArea } from './plane';
import { coverage, resample, soften } from './raster';
import { castShadow } from './shadow';
import { STAGE_SPAN, UNIT_METERS, type Stage } from './stage';
import type { ModelDetail, StateModel } from './stateModel';
import { layWater } from './water';

/** Cells on the long side, and the most terraces in a flat state and in a mountainous one. */
const DETAILS = {
  flat: { cells: 96, terraces: [9, 12] },
  coarse: { cells: 96, terraces: [9, 12] },
  full: { cells: 256, terraces: [16, 28] },
} as const;

/** As shares of the state's span. The relief also runs from a flat state to a mountainous one. */
const PLINTH = 0.02;
const RELIEF = [0.022, 0.062] as const;
const MOUNTAINOUS_RANGE_FEET = 9000;

/** How far the lowest levels move from even steps of height toward even shares of the land. */
const LOWLAND_BIAS = 0.7;

/** Closer levels would trace the noise in the data. */
const MIN_LEVEL_GAP_FEET = 10;

/** Heights looked at to choose the levels. */
const LEVEL_SAMPLES = 4000;

/** The only land below sea level. Elsewhere a negative height is the sea floor beside a shore. */
const BASINS: (Bounds & { floorFeet: number })[] = [
  { west: -117.3, south: 35.6, east: -116.3, north: 36.9, floorFeet: -282 }, // Death Valley
  { west: -116.4, south: 32.5, east: -115.1, north: 33.8, floorFeet: -240 }, // Salton Sink
  { west: -90.3, south: 29.8, east: -89.8, north: 30.1, floorFeet: -8 }, // New Orleans
];

const mix = ([from, to]: readonly [number, number], share: number) => from + (to - from) * share;

const SEA_LEVEL: Terrain = {
  grid: { cols: 2, rows: 2, left: 0, top: 0, step: STAGE_SPAN },
  feet: new Float32Array(4),
};

export const modelGrid = (stage: Stage, detail: ModelDetail) =>
  gridOver(stage, DETAILS[detail].cells);

export const buildFlatModel = (geography: Geography) => buildModel(geography, SEA_LEVEL, 'flat');

export function* buildModel(
  { code, stage, outline, lakes, rivers }: Geography,
  terrain: Terrain,
  detail: ModelDetail,
): SlicedWork<StateModel> {
  const grid = modelGrid(stage, detail);
  const cover = yield* coverage(grid, outline);
  const measured = yield* resample(terrain.grid, terrain.feet, grid);
  yield* removeSeaFloor(stage, grid, measured);
  const heights = yield* soften(grid, measured);

  const land = sortedLandHeights(heights, cover);
  const ruggedness = Math.min(Math.sqrt((land.at(-1)! - land[0]!) / MOUNTAINOUS_RANGE_FEET), 1);
  const count = Math.round(mix(DETAILS[detail].terraces, ruggedness));
  const levels = chooseLevels(land, count);
  yield;

  const visibleLakes = lakes.filter(([shore]) => ringArea(shore!) >= grid.step ** 2);
  const water = yield* layWater({ grid, heights, levels }, visibleLakes, rivers);
  const thresholds = [-Infinity, ...levels.slice(1)];
  const terraces = yield* contours(grid, heights, thresholds, { clip: cover });
  const span = STAGE_SPAN * UNIT_METERS;
  return {
    code,
    detail,
    stage,
    grid,
    elevations: new Int16Array(measured),
    heights,
    cover,
    levels,
    plinth: Math.round(PLINTH * span),
    rise: Math.round((mix(RELIEF, ruggedness) * span) / count),
    terraces,
    water,
    shadow: yield* castShadow(stage, outline),
  };
}

function* removeSeaFloor(stage: Stage, grid: Grid, feet: Float32Array): SlicedWork<void> {
  const lons = columnLons(stage, grid);
  for (const [row, lat] of rowLats(stage, grid).entries()) {
    const basin = BASINS.find(({ south, north }) => lat > south && lat < north);
    for (let col = 0, i = row * grid.cols; col < lons.length; col++, i++) {
      if (feet[i]! >= 0) continue;
      const isInBasin = basin && lons[col]! > basin.west && lons[col]! < basin.east;
      feet[i] = isInBasin ? Math.max(feet[i]!, basin.floorFeet) : 0;
    }
    yield;
  }
}

/** An even sample of the state's heights, with the lowest and the highest. */
function sortedLandHeights(heights: Float32Array, cover: Float32Array): Float32Array {
  const land = new Float32Array(heights.length);
  let count = 0;
  let lowest = Infinity;
  let highest = -Infinity;
  for (let i = 0, end = heights.length; i < end; i++) {
    if (cover[i]! < 0.5) continue;
    const feet = (land[count++] = heights[i]!);
    if (feet < lowest) lowest = feet;
    if (feet > highest) highest = feet;
  }
  const sample = [lowest, highest];
  for (let i = 0, gap = Math.ceil(count / LEVEL_SAMPLES); i < count; i += gap) {
    sample.push(land[i]!);
  }
  return new Float32Array(sample).sort();
}

/** With even steps alone, one peak would leave a state's lowlands on a single terrace. */
function chooseLevels(land: Float32Array, count: number): number[] {
  const levels = [Math.floor(land[0]!)];
  for (let terrace = 1; terrace < count; terrace++) {
    const share = terrace / count;
    const byHeight = mix([land[0]!, land.at(-1)!], share);
    const byArea = land[Math.floor(share * land.length)]!;
    // The bias fades with height, so that peaks keep terraces of their own.
    const level = Math.round(mix([byHeight, byArea], LOWLAND_BIAS * (1 - share)));
    if (level - levels.at(-1)! >= MIN_LEVEL_GAP_FEET) levels.push(level);
  }
  return levels;
}
