/**
 * Evenly spaced samples on the stage. Values run row by row from the northwest. A column keeps one
 * longitude and a row one latitude, so a picture is resampled with a lookup for each.
 */
import { latAt, lonAt, STAGE_SPAN, type Stage, type StagePoint } from './stage';

export interface Grid {
  cols: number;
  rows: number;
  /** Where the first sample stands, and the gap between samples, in stage units. */
  left: number;
  top: number;
  step: number;
}

/** A grid with `cells` along the state's long side, and `margin` more beyond each edge. */
export function gridOver(stage: Stage, cells: number, margin = 1): Grid {
  const step = STAGE_SPAN / cells;
  const count = (length: number) => Math.ceil(length / step) + 2 * margin;
  const start = (0.5 - margin) * step;
  return { cols: count(stage.width), rows: count(stage.height), left: start, top: start, step };
}

export function pointOf({ cols, left, top, step }: Grid, index: number): StagePoint {
  return { x: left + (index % cols) * step, y: top + Math.floor(index / cols) * step };
}

/** The index of the nearest sample, or null off the grid. */
export function indexAt({ cols, rows, left, top, step }: Grid, point: StagePoint): number | null {
  const col = Math.round((point.x - left) / step);
  const row = Math.round((point.y - top) / step);
  return col >= 0 && col < cols && row >= 0 && row < rows ? row * cols + col : null;
}

/** Blends the four samples around a point. Off the grid, the edge carries on. */
export function valueAt(grid: Grid, values: ArrayLike<number>, point: StagePoint): number {
  const { cols, rows } = grid;
  const x = Math.min(Math.max((point.x - grid.left) / grid.step, 0), cols - 1);
  const y = Math.min(Math.max((point.y - grid.top) / grid.step, 0), rows - 1);
  const col = Math.min(Math.floor(x), cols - 2);
  const row = Math.min(Math.floor(y), rows - 2);
  const i = row * cols + col;
  const upper = values[i]! + (values[i + 1]! - values[i]!) * (x - col);
  const lower = values[i + cols]! + (values[i + cols + 1]! - values[i + cols]!) * (x - col);
  return upper + (lower - upper) * (y - row);
}

export const columnLons = (stage: Stage, { cols, left, step }: Grid) =>
  Array.from({ length: cols }, (_, col) => lonAt(stage, left + col * step));

export const rowLats = (stage: Stage, { rows, top, step }: Grid) =>
  Array.from({ length: rows }, (_, row) => latAt(stage, top + row * step));
