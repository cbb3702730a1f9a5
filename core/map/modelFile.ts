/** A built model as a file, so that a state opens at once and offline. */
import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';
import type { SlicedWork } from '../slices';
import { modelGrid } from './buildModel';
import type { Shape } from './contours';
import type { Geography } from './geography';
import { coverage } from './raster';
import { POSITION_STEPS } from './stage';
import type { StateModel } from './stateModel';

/** Raise this when the layout, the geography or the way that models are built changes. */
const FORMAT = 1;

/** A file is a JSON header padded to this size, then heights, elevations and shapes. */
const HEADER_BYTES = 512;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  bytes: z.number(),
  detail: z.enum(['coarse', 'full']),
  levels: z.array(z.number()),
  plinth: z.number(),
  rise: z.number(),
});

export function* encodeModel(model: StateModel): SlicedWork<Uint8Array> {
  const numbers: number[] = [];
  for (const shapes of [model.terraces, model.water, model.shadow]) yield* flatten(shapes, numbers);
  const arrays = [model.heights, model.elevations, new Int16Array(numbers)];
  const bytes = arrays.reduce((sum, array) => sum + array.byteLength, HEADER_BYTES);
  const { detail, levels, plinth, rise } = model;
  const header = JSON.stringify({ format: FORMAT, bytes, detail, levels, plinth, rise });

  const file = new Uint8Array(bytes);
  file.set(strToU8(header.padEnd(HEADER_BYTES)));
  let offset = HEADER_BYTES;
  for (const array of arrays) {
    file.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset += array.byteLength;
  }
  return file;
}

/** Throws for a file that is cut short or in another format. */
export function* decodeModel(
  { code, stage, outline }: Geography,
  file: Uint8Array,
): SlicedWork<StateModel> {
  const header = JSON.parse(strFromU8(file.subarray(0, HEADER_BYTES)));
  const { bytes, detail, levels, plinth, rise } = headerSchema.parse(header);
  if (bytes !== file.length) throw new Error('The model file is incomplete');

  const grid = modelGrid(stage, detail);
  const samples = grid.cols * grid.rows;
  const { buffer } = new Uint8Array(file);
  const numbers = new Int16Array(buffer, HEADER_BYTES + 6 * samples);
  let at = 0;
  const next = () => numbers[at++]!;
  const model = {
    code,
    detail,
    stage,
    grid,
    levels,
    plinth,
    rise,
    heights: new Float32Array(buffer, HEADER_BYTES, samples),
    elevations: new Int16Array(buffer, HEADER_BYTES + 4 * samples, samples),
    cover: yield* coverage(grid, outline),
    terraces: yield* unflatten(next),
    water: yield* unflatten(next),
    shadow: yield* unflatten(next),
  };
  if (at !== numbers.length) throw new Error('The model file is damaged');
  return model;
}

/** Each list is written as its length, then its items. */
function* flatten(shapes: Shape[], numbers: number[]): SlicedWork<void> {
  numbers.push(shapes.length);
  for (const shape of shapes) {
    numbers.push(shape.length);
    for (const polygon of shape) {
      numbers.push(polygon.length);
      for (const ring of polygon) {
        numbers.push(ring.length);
        for (const degrees of ring.flat()) numbers.push(Math.round(degrees * POSITION_STEPS));
      }
    }
    yield;
  }
}

function* unflatten(next: () => number): SlicedWork<Shape[]> {
  function list<T>(item: () => T): T[] {
    const items = [];
    for (let left = next(); left > 0; left--) items.push(item());
    return items;
  }
  const ring = () => list(() => [next() / POSITION_STEPS, next() / POSITION_STEPS]);
  const shapes = [];
  for (let left = next(); left > 0; left--) {
    shapes.push(list(() => list(ring)));
    yield;
  }
  return shapes;
}
