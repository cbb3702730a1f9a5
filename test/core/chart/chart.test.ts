import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotAxis, valueAxis } from '../../../core/chart/axis';
import { barsPath, linePath } from '../../../core/chart/paths';
import { labelWidth, layOut, nearestStop, placeTicks } from '../../../core/chart/plot';
import { QUANTITIES } from '../../../core/quantities';

const labels = ({ ticks, unit }) => [...ticks.map(({ label }) => label), unit].join(' ').trim();
const plotOf = (width) => layOut(slotAxis(0, 11, []), { domain: [0, 10], ticks: [] }, width, 132);

test("ticks fall on round numbers of the user's units", () => {
  expect(labels(valueAxis('temp', [33, null, 84], 'metric'))).toBe('0° 10° 20° 30°');
  expect(labels(valueAxis('qpf', [0.37], 'us', { including: [0] }))).toBe('0.0 0.1 0.2 0.3 0.4 in');
  expect(labels(valueAxis('temp', [70, 70], 'us'))).toBe('70° 71°');
});

test('any axis holds its values, under a few labels that all differ', () => {
  const quantity = fc.constantFrom(...Object.keys(QUANTITIES));
  const values = fc.array(
    fc.integer({ min: -6000, max: 12000 }).map((value) => value / 100),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(quantity, values, fc.constantFrom('us', 'metric'), (id, list, units) => {
      const { domain, ticks } = valueAxis(id, list, units);
      expect(list.every((value) => value > domain[0] - 1e-4 && value < domain[1] + 1e-4)).toBe(
        true,
      );
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      expect(ticks.length >= 2 && ticks.length <= 9).toBe(true);
    }),
  );
});

test('labels are thinned until they neither touch nor leave the chart', () => {
  const ticks = Array.from({ length: 12 }, (_, at) => ({ at, label: '12 pm' }));
  expect([700, 330, 200].map((width) => placeTicks(ticks, plotOf(width)).length)).toEqual([
    12, 6, 4,
  ]);
  expect(placeTicks(ticks, plotOf(200))[0].at).toBe(labelWidth('12 pm') / 2);
});

test('a missing value breaks a line and has no bar, and neither has zero', () => {
  const values = [1, 2, null, 0, 0.001];
  const pieces = (path) => path.match(/M/g).length;
  expect(
    pieces(
      linePath(
        values.map((y, x) => ({ x, y })),
        plotOf(300),
      ),
    ),
  ).toBe(2);
  expect(
    pieces(
      barsPath(
        values.map((to, x) => ({ x, from: 0, to })),
        plotOf(300),
        {},
      ),
    ),
  ).toBe(3);
});

test('a touch reads the nearest stop, even beyond the ends', () => {
  const plot = plotOf(300);
  expect([-50, plot.x(4), 900].map((x) => nearestStop([0, 5, 11], plot, x))).toEqual([0, 1, 2]);
});
