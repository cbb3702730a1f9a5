/** The points at which a state's forecast is asked for. They say nothing of where the user is. */
import { least, range, rollup, sum } from 'd3-array';
import { milesBetween, type LatLon } from '../../geo';
import type { SlicedWork } from '../../slices';
import { MAX_POINTS_PER_REQUEST } from '../../sources/ndfd';
import type { Geography } from '../geography';
import { gridOver, pointOf } from '../grid';
import { coverage } from '../raster';
import { toLatLon } from '../stage';

const MAX_POINTS = 2 * MAX_POINTS_PER_REQUEST;
/** The forecast's own cells are a mile and a half across. */
const CLOSEST_MILES = 2;
const CANDIDATE_CELLS = 96;

export interface Lattice {
  /** The usual gap between neighbors, in stage units. */
  spacing: number;
  points: LatLon[];
}

/** One point for each square that holds land, kept off the shore because the sea has no values. */
export function* latticeOver({ stage, outline }: Geography): SlicedWork<Lattice> {
  const grid = gridOver(stage, CANDIDATE_CELLS);
  const cover = yield* coverage(grid, outline);
  const land = range(cover.length)
    .filter((i) => cover[i]! > 0.02)
    .map((i) => ({ at: pointOf(grid, i), sea: 1 - cover[i]! }));
  const unitMiles = milesBetween(toLatLon(stage, { x: 0, y: 0 }), toLatLon(stage, { x: 1, y: 0 }));
  const evenSpacing = Math.sqrt(sum(cover) / MAX_POINTS) * grid.step;

  for (
    let spacing = Math.max(evenSpacing, grid.step, CLOSEST_MILES / unitMiles);
    ;
    spacing *= 1.04
  ) {
    yield;
    const offCenter = (units: number) => (((units / spacing) % 1) - 0.5) ** 2;
    const squares = rollup(
      land,
      (cells) => least(cells, ({ at, sea }) => offCenter(at.x) + offCenter(at.y) + 4 * sea)!.at,
      ({ at }) => Math.trunc(at.y / spacing) * grid.cols + Math.trunc(at.x / spacing),
    );
    if (squares.size <= MAX_POINTS) {
      return { spacing, points: [...squares.values()].map((at) => toLatLon(stage, at)) };
    }
  }
}
