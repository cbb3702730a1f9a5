/**
 * Measures how rain is moving by finding the shift that best lays one frame on the next: first for
 * the whole picture, then for overlapping blocks, so that each storm keeps its own course.
 */
import { mean, minIndex, pairs, range } from 'd3-array';
import type { Grid } from '../map/grid';
import type { SlicedWork } from '../slices';
import { HOUR_MS, MINUTE_MS } from '../time';
import { milesPerPixel, type RadarArea } from './area';
import { LIGHTEST_RAIN_DBZ, toEcho, type Echoes } from './echo';

/** Detail finer than this does not last an hour, so frames are matched without it. */
const CELL_MILES = 2.5;
/** A block is two tiles each way: about the size of a storm system. */
const TILE_MILES = 50;
const FASTEST_RAIN_MPH = 80;
/** How far a block's motion may differ from the whole picture's. */
const LOCAL_SPREAD_MPH = 45;
/** A block with this much rain trusts itself and the whole picture equally. */
const TRUSTED_SQUARE_MILES = 200;
/** Closer frames show too little movement, and further ones too much change. */
const SHORTEST_GAP_MS = 4 * MINUTE_MS;
export const LONGEST_GAP_MS = 35 * MINUTE_MS;
/** The wide search reads only about this many cells for each shift. */
const WIDE_SEARCH_CELLS = 1500;

export interface TimedEchoes {
  time: number;
  echoes: Echoes;
}

/** Pixels a minute, on a grid that is laid out in the picture's pixels. */
export interface Motion {
  grid: Grid;
  east: number[];
  south: number[];
  /** The picture's motion as a whole, which dry blocks take. */
  overall: Shift;
}

interface Shift {
  x: number;
  y: number;
}

/** How many cells the rain moved: in the whole picture, and around each corner of the tiles. */
interface Shifts {
  whole: Shift;
  blocks: Shift[];
}

/** A frame's rain in larger cells. */
interface Cells {
  cols: number;
  rows: number;
  rain: Uint8Array;
}

/** Takes frames in any order and at any spacing. Null when no two are close enough to compare. */
export function* measureMotion(
  area: RadarArea,
  frames: readonly TimedEchoes[],
): SlicedWork<Motion | null> {
  const cellPixels = Math.max(Math.round(CELL_MILES / milesPerPixel(area)), 1);
  const cellMiles = cellPixels * milesPerPixel(area);
  const tileCells = Math.round(TILE_MILES / cellMiles);
  const step = tileCells * cellPixels;
  const corners = (pixels: number) => Math.ceil(pixels / step) + 1;
  const grid = { cols: corners(area.width), rows: corners(area.height), left: 0, top: 0, step };

  const shrunk = [];
  for (const { time, echoes } of [...frames].sort((a, b) => a.time - b.time)) {
    shrunk.push({ time, ...(yield* shrink(area, echoes, cellPixels)) });
  }
  const steps = pairs(shrunk, (before, after) => ({
    before,
    after,
    gap: after.time - before.time,
  }));
  const usable = steps.filter(({ gap }) => gap >= SHORTEST_GAP_MS && gap <= LONGEST_GAP_MS);
  if (usable.length === 0) return null;

  const found: (Shifts & { gap: number })[] = [];
  for (const { before, after, gap } of usable) {
    const shifts = yield* blockShifts(before, after, { grid, tileCells, cellMiles, gap });
    if (shifts) found.push({ ...shifts, gap });
  }
  const speed = (cellsMoved: (shifts: Shifts) => number) =>
    mean(found, (shifts) => (cellsMoved(shifts) * cellPixels * MINUTE_MS) / shifts.gap) ?? 0;
  const everyCorner = range(grid.cols * grid.rows);
  return {
    grid,
    east: everyCorner.map((i) => speed(({ blocks }) => blocks[i]!.x)),
    south: everyCorner.map((i) => speed(({ blocks }) => blocks[i]!.y)),
    overall: { x: speed(({ whole }) => whole.x), y: speed(({ whole }) => whole.y) },
  };
}

function* shrink({ width, height }: RadarArea, echoes: Echoes, by: number): SlicedWork<Cells> {
  const cols = Math.floor(width / by);
  const rows = Math.floor(height / by);
  const dry = toEcho(LIGHTEST_RAIN_DBZ) - 1;
  const rain = new Uint8Array(cols * rows);
  for (let row = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++) {
      let total = 0;
      for (let y = row * by; y < (row + 1) * by; y++) {
        for (let i = y * width + col * by, end = i + by; i < end; i++) {
          if (echoes[i]! > dry) total += echoes[i]! - dry;
        }
      }
      rain[row * cols + col] = total / (by * by);
    }
    yield;
  }
  return { cols, rows, rain };
}

/** Null if either frame is dry. */
function* blockShifts(
  before: Cells,
  after: Cells,
  layout: { grid: Grid; tileCells: number; cellMiles: number; gap: number },
): SlicedWork<Shifts | null> {
  const { grid, tileCells, cellMiles, gap } = layout;
  const cellsAt = (mph: number) => Math.ceil((mph * gap) / HOUR_MS / cellMiles);
  const tiles = yield* wetTiles(after, grid, tileCells);
  const wet = tiles.flat();
  if (wet.length === 0 || !before.rain.some(Boolean)) return null;

  const stride = Math.ceil(wet.length / WIDE_SEARCH_CELLS);
  const few = wet.filter((_, i) => i % stride === 0);
  const wide = { x: 0, y: 0, reach: cellsAt(FASTEST_RAIN_MPH) };
  const whole = bestShift(yield* mismatches(before, after, few, wide), wide) ?? wide;

  const near = { x: Math.round(whole.x), y: Math.round(whole.y), reach: cellsAt(LOCAL_SPREAD_MPH) };
  const tileCosts: number[][] = [];
  for (const tile of tiles) tileCosts.push(yield* mismatches(before, after, tile, near));

  const blocks: Shift[] = [];
  for (let corner = 0; corner < tiles.length; corner++) {
    // The last column of tiles is empty, so reaching round the left edge adds nothing.
    const block = [0, 1, grid.cols, grid.cols + 1].map((i) => corner - i).filter((i) => i >= 0);
    const costs = block.map((i) => tileCosts[i]!).reduce((a, b) => a.map((sum, i) => sum + b[i]!));
    const own = bestShift(costs, near) ?? whole;
    const squareMiles = block.reduce((sum, i) => sum + tiles[i]!.length, 0) * cellMiles ** 2;
    const trust = squareMiles / (squareMiles + TRUSTED_SQUARE_MILES);
    blocks.push({ x: whole.x + (own.x - whole.x) * trust, y: whole.y + (own.y - whole.y) * trust });
    yield;
  }
  return { whole, blocks };
}

/** The cells in or beside rain, for the tile southeast of each corner. */
function* wetTiles({ cols, rows, rain }: Cells, grid: Grid, size: number): SlicedWork<number[][]> {
  const tiles = Array.from({ length: grid.cols * grid.rows }, (): number[] => []);
  for (let row = 1; row < rows - 1; row++) {
    const firstTile = Math.floor(row / size) * grid.cols;
    for (let col = 1, i = row * cols + 1; col < cols - 1; col++, i++) {
      if (rain[i] || rain[i - 1] || rain[i + 1] || rain[i - cols] || rain[i + cols]) {
        tiles[firstTile + Math.floor(col / size)]!.push(i);
      }
    }
    yield;
  }
  return tiles;
}

/** A square of shifts to try, around a middle one. */
interface Search extends Shift {
  reach: number;
}

/** The squared difference between the frames at these cells, for each shift, row by row. */
function* mismatches(
  { cols, rain: before }: Cells,
  { rain: after }: Cells,
  cells: readonly number[],
  search: Search,
): SlicedWork<number[]> {
  // Every shift is judged on the same cells: those that none of them takes off the picture.
  const side = Math.abs(search.x) + search.reach;
  const top = (Math.abs(search.y) + search.reach) * cols;
  const inner = cells.filter(
    (i) => i >= top && i < after.length - top && i % cols >= side && i % cols < cols - side,
  );
  const costs: number[] = [];
  for (let y = search.y - search.reach; y <= search.y + search.reach; y++) {
    for (let x = search.x - search.reach; x <= search.x + search.reach; x++) {
      const offset = y * cols + x;
      let cost = 0;
      for (let n = inner.length - 1; n >= 0; n--) {
        const cell = inner[n]!;
        const difference = after[cell]! - before[cell - offset]!;
        cost += difference * difference;
      }
      costs.push(cost);
    }
    yield;
  }
  return costs;
}

/** To a fraction of a cell. Null when the best is at the search's edge, which is no match at all. */
function bestShift(costs: readonly number[], { x, y, reach }: Search): Shift | null {
  const side = 2 * reach + 1;
  const best = minIndex(costs);
  const across = (best % side) - reach;
  const down = Math.floor(best / side) - reach;
  if (Math.abs(across) === reach || Math.abs(down) === reach) return null;
  const lowPoint = (stride: number) => {
    const [less, least, more] = [costs[best - stride]!, costs[best]!, costs[best + stride]!];
    return (less - more) / (2 * (less + more - 2 * least));
  };
  return { x: x + across + lowPoint(1), y: y + down + lowPoint(side) };
}
