/** Whole-grid passes for the land model, written as plain loops because phones have no JIT. */
import { clamp } from '../clamp';
import type { SlicedWork } from '../slices';
import type { Grid } from './grid';
import type { Path } from './plane';

const ROWS_PER_STEP = 16;

/** Lines across each cell on which coverage is measured. */
const SCANS_PER_ROW = 6;

/** Bilinear. Beyond the source, its edge carries on. */
export function* resample(from: Grid, values: Float32Array, to: Grid): SlicedWork<Float32Array> {
  const within = (at: number, count: number) => clamp(at, 0, count - 1.001);
  const { cols, rows } = to;
  const xs = Array.from({ length: cols }, (_, col) =>
    within((to.left + col * to.step - from.left) / from.step, from.cols),
  );
  const stride = from.cols;
  const result = new Float32Array(cols * rows);
  for (let row = 0, out = 0; row < rows; row++) {
    const y = within((to.top + row * to.step - from.top) / from.step, from.rows);
    const start = (y | 0) * stride;
    const down = y % 1;
    for (let col = 0; col < cols; col++) {
      const x = xs[col]!;
      const across = x - (x | 0);
      const i = start + (x | 0);
      const upper = values[i]! * (1 - across) + values[i + 1]! * across;
      const lower = values[i + stride]! * (1 - across) + values[i + stride + 1]! * across;
      result[out++] = upper + (lower - upper) * down;
    }
    if (row % ROWS_PER_STEP === 0) yield;
  }
  return result;
}

/** Mixes each sample with its four neighbors. The outermost samples stay as they are. */
export function* soften({ cols, rows }: Grid, values: Float32Array): SlicedWork<Float32Array> {
  const result = values.slice();
  for (let row = 1; row < rows - 1; row++) {
    for (let i = row * cols + 1, end = i + cols - 2; i < end; i++) {
      const around = values[i - 1]! + values[i + 1]! + values[i - cols]! + values[i + cols]!;
      result[i] = (2 * values[i]! + around) / 6;
    }
    if (row % ROWS_PER_STEP === 0) yield;
  }
  return result;
}

/** The share of each cell that the rings enclose. They lie on the grid, and holes run backward. */
export function* coverage(grid: Grid, rings: readonly Path[]): SlicedWork<Float32Array> {
  const { cols, rows, left, top, step } = grid;
  // First the change in coverage at each cell, then its running sum along the rows.
  const cover = new Float32Array(cols * rows);
  const scanOf = (y: number) => ((y - top) / step + 0.5) * SCANS_PER_ROW - 0.5;
  for (const ring of rings) {
    for (let n = 1; n < ring.length; n++) {
      const a = ring[n - 1]!;
      const b = ring[n]!;
      const from = scanOf(a.y);
      const to = scanOf(b.y);
      const weight = (to > from ? 1 : -1) / SCANS_PER_ROW;
      for (let scan = Math.ceil(Math.min(from, to)), end = Math.max(from, to); scan < end; scan++) {
        const x = (a.x + ((b.x - a.x) * (scan - from)) / (to - from) - left) / step + 0.5;
        const i = ((scan / SCANS_PER_ROW) | 0) * cols + (x | 0);
        cover[i]! += weight * (1 - (x % 1));
        cover[i + 1]! += weight * (x % 1);
      }
    }
    yield;
  }
  for (let i = 0, sum = 0, end = cover.length; i < end; i++) {
    sum += cover[i]!;
    cover[i] = sum < 0 ? -sum : sum;
  }
  return cover;
}
