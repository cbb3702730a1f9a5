/** The next hour's rain: the newest frame carried along its motion, with no growth or decay. */
import { valueAt } from '../map/grid';
import type { SlicedWork } from '../slices';
import type { PictureSize } from '../sources/png';
import { UNKNOWN, type Echoes } from './echo';
import type { Motion } from './motion';

/** Motion varies so slowly that a square of this many pixels can move as one. */
const PATCH_PIXELS = 6;

/** A pixel whose weather would come from beyond the picture is unknown, not dry. */
export function* nowcast(
  { width, height }: PictureSize,
  newest: Echoes,
  { grid, east, south }: Motion,
  minutes: number,
): SlicedWork<Echoes> {
  const moved = new Uint8Array(newest.length).fill(UNKNOWN);
  for (let top = 0; top < height; top += PATCH_PIXELS) {
    for (let left = 0; left < width; left += PATCH_PIXELS) {
      const end = { x: left + PATCH_PIXELS / 2, y: top + PATCH_PIXELS / 2 };
      const halfway = {
        x: end.x - (valueAt(grid, east, end) * minutes) / 2,
        y: end.y - (valueAt(grid, south, end) * minutes) / 2,
      };
      const dx = Math.round(valueAt(grid, east, halfway) * minutes);
      const dy = Math.round(valueAt(grid, south, halfway) * minutes);
      const offset = dy * width + dx;
      const firstX = Math.max(left, dx);
      const endX = Math.min(left + PATCH_PIXELS, width, width + dx);
      const endY = Math.min(top + PATCH_PIXELS, height, height + dy);
      for (let y = Math.max(top, dy); y < endY; y++) {
        for (let i = y * width + firstX, stop = y * width + endX; i < stop; i++) {
          moved[i] = newest[i - offset]!;
        }
      }
    }
    yield;
  }
  return moved;
}
