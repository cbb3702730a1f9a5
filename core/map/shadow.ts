/** The soft shadow that sets the model on the page: contours of its blurred outline. */
import { range } from 'd3-array';
import type { SlicedWork } from '../slices';
import { contours, type Shape } from './contours';
import { gridOver } from './grid';
import type { Path } from './plane';
import { coverage, soften } from './raster';
import type { Stage } from './stage';

const CELLS = 48;
const BLURS = 2;
const THRESHOLDS = range(2, 16).map((step) => (step / 18) ** 1.6);

/** Stage units, away from the light. */
const SHIFT = { x: 2, y: 2 };

export function* castShadow(stage: Stage, outline: Path[]): SlicedWork<Shape[]> {
  const grid = gridOver(stage, CELLS, BLURS + 1);
  let shade = yield* coverage(grid, outline);
  for (let blur = 0; blur < BLURS; blur++) shade = yield* soften(grid, shade);
  const shifted = { ...grid, left: grid.left + SHIFT.x, top: grid.top + SHIFT.y };
  return yield* contours(shifted, shade, THRESHOLDS, { tolerance: 0.04 });
}
