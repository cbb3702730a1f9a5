import { pairs } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  nearestAvailable,
  nextAvailable,
  PRESENT_INDEX,
  rainFrameAt,
  timeSteps,
} from '../../../../core/map/weather/timeline';
import type { RadarHistory } from '../../../../core/radar/frames';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../core/time';

const NOW = Date.UTC(2026, 5, 10, 18, 5);
const RUN = Date.UTC(2026, 5, 10, 16);
const ago = (...minutes: number[]) => minutes.map((m) => NOW - m * MINUTE_MS) as RadarHistory;
const HISTORY = ago(2, 12.2, 21.8, 32, 42, 52, 62);

test('the bar runs from −60 min to +6 h: observed, then estimated, then forecast', () => {
  const labels = timeSteps(NOW, HISTORY).map(({ offset, basis }) => `${offset} ${basis}`);
  expect(labels).toHaveLength(18);
  expect([0, 6, 7, 12, 13, 17].map((i) => labels[i])).toEqual([
    '−60 min Observed',
    'Now Observed',
    '+10 min Estimated',
    '+60 min Estimated',
    '+2 h Forecast',
    '+6 h Forecast',
  ]);
});

test('without radar no step claims to be observed', () => {
  expect(new Set(timeSteps(NOW, null).map(({ basis }) => basis))).toEqual(new Set(['Forecast']));
});

test('at any time of day the steps rise, and the hourly ones fall on whole hours', () => {
  fc.assert(
    fc.property(fc.nat(DAY_MS), fc.boolean(), (later, hasRadar) => {
      const steps = timeSteps(NOW + later, hasRadar ? [NOW + later - MINUTE_MS] : null);
      expect(pairs(steps).every(([a, b]) => a.time < b.time)).toBe(true);
      expect(steps.slice(13).map(({ time }) => time % HOUR_MS)).toEqual([0, 0, 0, 0, 0]);
    }),
  );
});

test('observed steps carry their frames’ own times', () => {
  const past = timeSteps(NOW, HISTORY).slice(0, PRESENT_INDEX + 1);
  expect(past.map(({ time }) => time).reverse()).toEqual(HISTORY);
});

test('frames kept from hours ago are not called "Now"', () => {
  expect(timeSteps(NOW + 3 * HOUR_MS, HISTORY)[PRESENT_INDEX]!.offset).toBe('−3 h');
});

test('a step that radar missed, or that the model’s run does not reach, has no frame', () => {
  const history = ago(2, 12, 32, 42, 52, 62);
  const without = (run: number | null) =>
    timeSteps(NOW, history).flatMap((step) => (rainFrameAt(step, history, run) ? [] : step.offset));
  expect(without(RUN)).toEqual(['−20 min']);
  expect(without(RUN - 12 * HOUR_MS)).toEqual(['−20 min', '+5 h', '+6 h']);
  expect(without(null)).toHaveLength(6);
});

test('stepping visits exactly the steps that have data', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ available: fc.boolean() })), fc.nat(17), (steps, dragged) => {
      const visited = [];
      for (let i = nextAvailable(steps, -1, 1); i !== null; i = nextAvailable(steps, i, 1)) {
        visited.push(i);
      }
      expect(visited).toEqual(steps.flatMap(({ available }, i) => (available ? i : [])));
      expect(visited.length ? visited : [PRESENT_INDEX]).toContain(
        nearestAvailable(steps, dragged),
      );
    }),
  );
});
