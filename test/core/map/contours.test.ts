import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contours, MAX_HOLES, MAX_POINTS } from '../../../core/map/contours';
import { pointOf } from '../../../core/map/grid';
import { fromPosition } from '../../../core/map/stage';
import { runSliced } from '../../../core/slices';

const gridOf = (cols, rows) => ({ cols, rows, left: 0, top: 0, step: 1 });

function encloses(ring, { x, y }) {
  const points = ring.map(fromPosition);
  const crossings = points.slice(1).filter((b, i) => {
    const a = points[i];
    return a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x);
  });
  return crossings.length % 2 === 1;
}

const polygonsOver = (shape, point) =>
  shape.filter(
    ([outer, ...holes]) => encloses(outer, point) && !holes.some((h) => encloses(h, point)),
  );

const eastEdge = (shape) => Math.max(...shape.flat(2).map((position) => fromPosition(position).x));

describe('contours', () => {
  it('covers each sample that reaches a threshold once, and no other', async () => {
    const grid = gridOf(9, 8);
    const thresholds = [0.5, 1.5, 2.5];
    const fields = fc.array(fc.constantFrom(0, 1, 2, 3, 3, NaN), { minLength: 72, maxLength: 72 });
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const options = { tolerance: 0, minArea: 0 };
        const shapes = await runSliced(contours(grid, values, thresholds, options));
        shapes.forEach((shape, level) => {
          expect(values.map((_, i) => polygonsOver(shape, pointOf(grid, i)).length)).toEqual(
            values.map((value) => Number(value >= thresholds[level])),
          );
        });
      }),
    );
  });

  it('puts an edge where the values cross the threshold', async () => {
    const [shape] = await runSliced(contours(gridOf(3, 2), [10, 10, 0, 10, 10, 0], [2.5]));
    expect(eastEdge(shape)).toBeCloseTo(1.75);
  });

  it('cuts every level at the same line of the clip', async () => {
    const clip = [1, 0.75, 0, 1, 0.75, 0];
    const shapes = await runSliced(contours(gridOf(3, 2), Array(6).fill(900), [1, 899], { clip }));
    expect(shapes.map(eastEdge)).toEqual([expect.closeTo(1.33), expect.closeTo(1.33)]);
  });

  it('keeps a polygon within what MapLibre Native can draw', async () => {
    const grid = gridOf(200, 200);
    const sieve = Array.from({ length: 200 * 200 }, (_, i) => {
      const { x, y } = pointOf(grid, i);
      return Number(x % 4 !== 2 || y % 4 !== 2);
    });
    const [[polygon]] = await runSliced(contours(grid, sieve, [0.5]));
    expect(polygon).toHaveLength(MAX_HOLES + 1);
    expect(polygon.flat().length).toBeLessThan(MAX_POINTS);
  });
});
