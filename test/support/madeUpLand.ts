/** Models of real states on invented ground, for tests that need no samples. */
import { clamp } from '../../core/clamp';
import { buildModel } from '../../core/map/buildModel';
import { loadGeography } from '../../core/map/geography';
import { gridOver, pointOf } from '../../core/map/grid';
import { distance } from '../../core/map/plane';
import { STAGE_SPAN, type StagePoint } from '../../core/map/stage';
import type { ModelDetail } from '../../core/map/stateModel';
import type { StateCode } from '../../core/places/states';
import { runSliced } from '../../core/slices';

export const PEAK = { x: 128, y: 90 };

/** A plain at 4,000 ft, with one steep mountain whose level top is at 14,000 ft. */
export const loneMountain = (point: StagePoint) =>
  clamp(18_000 - 1000 * distance(point, PEAK), 4000, 14_000);

export async function madeUpModel(
  code: StateCode,
  feetAt: (point: StagePoint) => number = loneMountain,
  detail: ModelDetail = 'full',
) {
  const geography = await loadGeography(code);
  const grid = gridOver(geography.stage, STAGE_SPAN);
  const feet = new Float32Array(grid.cols * grid.rows).map((_, i) => feetAt(pointOf(grid, i)));
  return runSliced(buildModel(geography, { grid, feet }, detail));
}
