/** Lakes and rivers as flat shapes, each sorted onto the terrace that it lies on. */
import { extent, median } from 'd3-array';
import type { Position } from 'geojson';
import type { SlicedWork } from '../slices';
import type { Shape } from './contours';
import { valueAt, type Grid } from './grid';
import { densify, distance, type Path } from './plane';
import { coverage } from './raster';
import { toPosition, type StagePoint } from './stage';
import { terraceOf, type StateModel } from './stateModel';

/** Stage units. Far wider than life, or no river would show. */
const RIVER_WIDTH = 0.75;

/** A cell with this share of water is leveled, so that no terrace cuts into the shore. */
const SHORE_SHARE = 0.05;

type Ground = Pick<StateModel, 'grid' | 'heights' | 'levels'>;

/** Also levels `heights` under each lake. */
export function* layWater(ground: Ground, lakes: Path[][], rivers: Path[]): SlicedWork<Shape[]> {
  const water = ground.levels.map((): Shape => []);
  for (const lake of lakes) {
    const cells = yield* cellsUnder(ground.grid, lake);
    const feet = median(cells, (cell) => ground.heights[cell]);
    if (feet === undefined) continue;
    for (const cell of cells) ground.heights[cell] = feet;
    water[terraceOf(ground, feet)]!.push(lake.map((ring) => ring.map(toPosition)));
  }
  for (const river of rivers) {
    const course = densify(river, ground.grid.step);
    const terraces = course.map((at) =>
      terraceOf(ground, valueAt(ground.grid, ground.heights, at)),
    );
    // A stretch between two terraces rides on the upper one, where it cannot be buried.
    const terraceTo = (i: number) => Math.max(terraces[i - 1]!, terraces[i]!);
    for (let start = 0, end = 1; end < course.length; end++) {
      if (end + 1 < course.length && terraceTo(end + 1) === terraceTo(end)) continue;
      water[terraceTo(end)]!.push([strip(course.slice(start, end + 1))]);
      start = end;
    }
    yield;
  }
  return water;
}

function* cellsUnder(grid: Grid, lake: Path[]): SlicedWork<number[]> {
  const { step } = grid;
  const [firstCol = 0, lastCol = 0] = extent(lake[0]!, ({ x }) =>
    Math.round((x - grid.left) / step),
  );
  const [firstRow = 0, lastRow = 0] = extent(lake[0]!, ({ y }) =>
    Math.round((y - grid.top) / step),
  );
  const cols = lastCol - firstCol + 2;
  const window = {
    cols,
    rows: lastRow - firstRow + 1,
    left: grid.left + firstCol * step,
    top: grid.top + firstRow * step,
    step,
  };
  const cells: number[] = [];
  (yield* coverage(window, lake)).forEach((share, i) => {
    if (share < SHORE_SHARE) return;
    cells.push((firstRow + Math.floor(i / cols)) * grid.cols + firstCol + (i % cols));
  });
  return cells;
}

/** Down one bank and back up the other. */
function strip(course: Path): Position[] {
  const left: StagePoint[] = [];
  const right: StagePoint[] = [];
  course.forEach((at, i) => {
    const before = course[i - 1] ?? at;
    const after = course[i + 1] ?? at;
    const scale = RIVER_WIDTH / 2 / (distance(before, after) || 1);
    const dx = (before.y - after.y) * scale;
    const dy = (after.x - before.x) * scale;
    left.push({ x: at.x + dx, y: at.y + dy });
    right.push({ x: at.x - dx, y: at.y - dy });
  });
  return [...left, ...right.reverse(), left[0]!].map(toPosition);
}
