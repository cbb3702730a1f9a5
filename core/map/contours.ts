/**
 * Marching squares for many thresholds in one pass over the grid. Its cost follows the length of
 * the contours, where d3-contour reads the whole grid for each threshold: too slow without a JIT.
 */
import type { Position } from 'geojson';
import simplify from 'simplify-js';
import type { SlicedWork } from '../slices';
import type { Grid } from './grid';
import { ringArea } from './plane';
import { toPosition, type StagePoint } from './stage';

/** What MapLibre Native can draw of one polygon. */
export const MAX_HOLES = 500;
export const MAX_POINTS = 13_000;

/** Facings count clockwise from east. */
const EAST = 0;
const WEST = 2;

/** The coordinates of a GeoJSON MultiPolygon. */
export type Shape = Position[][][];

interface ContourOptions {
  /** From 0 to 1 for each sample, such as a model's `cover`. Shapes are cut where it passes ½. */
  clip?: ArrayLike<number>;
  /** How far an edge may stray when it is simplified, in cells. */
  tolerance?: number;
  /** Islands and holes of fewer square cells are left out. */
  minArea?: number;
}

interface Ring {
  points: StagePoint[];
  area: number;
}

/**
 * For each of up to 255 rising thresholds, the area where values reach it, ready for the map.
 * A NaN reaches none.
 */
export function* contours(
  grid: Grid,
  values: ArrayLike<number>,
  thresholds: readonly number[],
  { clip, tolerance = 0.12, minArea = 0.3 }: ContourOptions = {},
): SlicedWork<Shape[]> {
  const { cols, rows, step } = grid;
  const stride = cols + 2;
  const bands = yield* countBands(grid, values, thresholds, clip);
  const polygons = thresholds.map((): Ring[][] => []);
  /** The polygon whose edge crosses just west of a sample, keyed by sample and level. */
  const owners = new Map<number, Ring[]>();
  const moves = [1, stride, -1, -stride];

  /** Walks round a ring, from a sample inside it that faces one outside. */
  function trace(start: number, startFacing: number, level: number, owner: Ring[]) {
    const threshold = thresholds[level]!;
    const points: StagePoint[] = [];
    let at = start;
    let facing = startFacing;
    do {
      const dx = facing === EAST ? 1 : facing === WEST ? -1 : 0;
      const dy = dx === 0 ? 2 - facing : 0;
      if (dx !== 0) owners.set((dx > 0 ? at + 1 : at) * 256 + level, owner);

      const col = (at % stride) - 1;
      const row = (at - col - 1) / stride - 1;
      let reach = 0.5;
      if (col + dx >= 0 && col + dx < cols && row + dy >= 0 && row + dy < rows) {
        const i = row * cols + col;
        const j = i + dy * cols + dx;
        if (values[j]! >= threshold) reach = 1;
        if (values[j]! < threshold) reach = (values[i]! - threshold) / (values[i]! - values[j]!);
        if (clip && clip[j]! < 0.5) {
          reach = Math.min(reach, (clip[i]! - 0.5) / (clip[i]! - clip[j]!));
        }
      }
      points.push({
        x: grid.left + (col + dx * reach) * step,
        y: grid.top + (row + dy * reach) * step,
      });

      const ahead = (facing + 3) & 3;
      const next = at + moves[ahead]!;
      const diagonal = next + moves[facing]!;
      if (bands[next]! <= level) facing = ahead;
      else if (bands[diagonal]! <= level) at = next;
      else {
        at = diagonal;
        facing = (facing + 1) & 3;
      }
    } while (at !== start || facing !== startFacing);
    points.push(points[0]!);
    owner.push({ points, area: ringArea(points) });
  }

  // A scan meets an outer ring first as it enters an area, and a hole first as it leaves one.
  const entered: Ring[][] = [];
  for (let row = 1; row <= rows; row++) {
    for (let at = row * stride + 1, end = at + cols; at <= end; at++) {
      const before = bands[at - 1]!;
      const here = bands[at]!;
      if (before === here) continue;
      for (let level = before; level < here; level++) {
        let owner = owners.get(at * 256 + level);
        if (!owner) {
          polygons[level]!.push((owner = []));
          trace(at, WEST, level, owner);
          yield;
        }
        entered[level] = owner;
      }
      for (let level = here; level < before; level++) {
        if (!owners.has(at * 256 + level)) trace(at - 1, EAST, level, entered[level]!);
      }
    }
    yield;
  }

  const shapes = thresholds.map((): Shape => []);
  const isVisible = (ring: Ring) => ring.area >= minArea * step * step;
  for (const [level, found] of polygons.entries()) {
    for (const rings of found) {
      if (!isVisible(rings[0]!)) continue;
      const polygon = drawable(rings.filter(isVisible), tolerance * step);
      if (polygon) shapes[level]!.push(polygon);
      yield;
    }
  }
  return shapes;
}

/** How many thresholds each sample reaches, inside a border of zeros that closes every ring. */
function* countBands(
  { cols, rows }: Grid,
  values: ArrayLike<number>,
  thresholds: readonly number[],
  clip?: ArrayLike<number>,
): SlicedWork<Uint8Array> {
  const bands = new Uint8Array((cols + 2) * (rows + 2));
  const limits = [...thresholds, NaN];
  const lowest = limits[0]!;
  let band = 1;
  for (let row = 0; row < rows; row++) {
    const shift = cols + 3 + 2 * row;
    for (let i = row * cols, end = i + cols; i < end; i++) {
      const value = values[i]!;
      if (!(value >= lowest) || (clip && clip[i]! < 0.5)) continue;
      // Neighbors are alike, so the search starts from the last band.
      while (value >= limits[band]!) band++;
      while (value < limits[band - 1]!) band--;
      bands[i + shift] = band;
    }
    if (row % 16 === 0) yield;
  }
  return bands;
}

/** Simplifies a polygon, further than asked if the phone's map could not draw it otherwise. */
function drawable([outer, ...holes]: Ring[], tolerance: number): Position[][] | null {
  const largestHoles = holes.sort((a, b) => b.area - a.area).slice(0, MAX_HOLES);
  let rings = [outer!, ...largestHoles].map((ring) => ring.points);
  for (let allowed = tolerance; ; allowed = allowed * 2 + 0.1) {
    rings = rings.map((ring) => simplify(ring, allowed, true));
    if (rings[0]!.length < 4) return null;
    rings = rings.filter((ring) => ring.length >= 4);
    if (rings.reduce((sum, ring) => sum + ring.length, 0) < MAX_POINTS) {
      return rings.map((ring) => ring.map(toPosition));
    }
  }
}
