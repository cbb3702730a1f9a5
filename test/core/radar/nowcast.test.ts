import { cross, range } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { radarArea } from '../../../core/radar/area';
import { CLEAR, rainRate, toEcho, UNKNOWN } from '../../../core/radar/echo';
import { measureMotion } from '../../../core/radar/motion';
import { nowcast } from '../../../core/radar/nowcast';
import { runSliced } from '../../../core/slices';
import { MINUTE_MS } from '../../../core/time';

const AREA = radarArea('KS')!;
const RADIUS = 16;

/** Round storms: where each is at minute 0, and the pixels that it moves in an hour. */
type Storm = Record<'x' | 'y' | 'east' | 'south', number>;

function frameAt(storms: Storm[], minute: number) {
  const echoes = new Uint8Array(AREA.width * AREA.height);
  for (const storm of storms) {
    const x = storm.x + (storm.east * minute) / 60;
    const y = storm.y + (storm.south * minute) / 60;
    const around = (middle: number) => range(Math.floor(middle - RADIUS), middle + RADIUS);
    for (const [col, row] of cross(around(x), around(y))) {
      const inward = 1 - Math.hypot(col - x, row - y) / RADIUS;
      if (inward > 0) echoes[row * AREA.width + col] = toEcho(10 + 40 * inward);
    }
  }
  return { time: minute * MINUTE_MS, echoes };
}

const motionOf = (storms: Storm[], minutes: number[]) =>
  runSliced(
    measureMotion(
      AREA,
      minutes.map((minute) => frameAt(storms, minute)),
    ),
  );

const hourAhead = async (storms: Storm[], minutes: number[]) =>
  runSliced(nowcast(AREA, frameAt(storms, 0).echoes, (await motionOf(storms, minutes))!, 60));

/** The share of the rain, foreseen or fallen, on which the two agree. */
async function skill(storms: Storm[], minutes: number[]) {
  const [foreseen, fallen] = [await hourAhead(storms, minutes), frameAt(storms, 60).echoes];
  const votes = foreseen.map((echo, i) => Number(echo > UNKNOWN) + Number(fallen[i]! > UNKNOWN));
  return votes.filter((n) => n === 2).length / votes.filter(Boolean).length;
}

test('a storm is carried on in any direction, from frames at uneven steps in any order', async () => {
  const speed = fc.integer({ min: -40, max: 40 });
  const gap = fc.integer({ min: 6, max: 16 });
  await fc.assert(
    fc.asyncProperty(speed, speed, gap, gap, async (east, south, first, second) => {
      const minutes = [-first, 0, -first - second];
      expect(await skill([{ x: 220, y: 150, east, south }], minutes)).toBeGreaterThan(0.8);
    }),
    { numRuns: 25 },
  );
});

test('storms in different parts of the state keep their own courses', async () => {
  const storms = [
    { x: 90, y: 150, east: 25, south: -12 },
    { x: 340, y: 150, east: 10, south: 14 },
  ];
  expect(await skill(storms, [-20, -10, 0])).toBeGreaterThan(0.7);
});

test('a missing frame leaves a longer step that still gives the right speed', async () => {
  expect(await skill([{ x: 200, y: 150, east: 35, south: -10 }], [-20, 0])).toBeGreaterThan(0.85);
});

test('a dry state stays dry', async () => {
  expect(new Set(await hourAhead([], [-10, 0]))).toEqual(new Set([CLEAR]));
});

test('weather that would come from beyond the picture is unknown', async () => {
  const ahead = await hourAhead([{ x: 200, y: 150, east: 30, south: 0 }], [-10, 0]);
  const row = 150 * AREA.width;
  expect([ahead[row + 10], ahead[row + 50]]).toEqual([UNKNOWN, CLEAR]);
});

test.each([[[0]], [[-50, 0]], [[-1, 0]]])(
  'frames at minutes %j give no motion',
  async (minutes) => {
    expect(await motionOf([{ x: 200, y: 150, east: 30, south: 0 }], minutes)).toBeNull();
  },
);

test('rain rate follows Marshall-Palmer, from 10 dBZ up to hail', () => {
  const mm = [9.5, 20, 30, 40, 50].map((dbz) => Number((rainRate(dbz) * 25.4).toFixed(1)));
  expect(mm).toEqual([0, 0.6, 2.7, 11.5, 48.6]);
  expect(rainRate(70)).toBe(rainRate(53));
});
