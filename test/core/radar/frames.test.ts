import { cross, mean, pairs, range } from 'd3-array';
import { expect, test } from 'vitest';
import { STATE_CODES } from '../../../core/places/states';
import { radarArea } from '../../../core/radar/area';
import { radarHistoryResource } from '../../../core/radar/frames';
import { nextHourRain } from '../../../core/radar/nextHour';
import type { Fetch } from '../../../core/services';
import { HOUR_MS, MINUTE_MS } from '../../../core/time';
import { pause } from '../../../core/waiting';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { createWorld } from '../../../dev/world/weather';
import { loadContext, recording, reply, switchableConnectivity } from '../../support/services';

const NOW = Date.UTC(2026, 5, 10, 18, 5);
const now = () => NOW;
const storms = sampleFetch({ now, scenario: 'storms' });
const SPRINGFIELD = { lat: 39.8, lon: -89.64, stateCode: 'IL' } as const;

const ageOf = (url: string) =>
  (NOW - Date.parse(new URL(url).searchParams.get('TIME') ?? '')) / MINUTE_MS;

const failingBetween =
  (youngest: number, oldest: number): Fetch =>
  async (url, options) =>
    ageOf(url) >= youngest && ageOf(url) <= oldest ? reply('<html/>') : storms(url, options);

test('every state and territory but American Samoa has a radar picture', () => {
  const without = STATE_CODES.filter((code) => {
    const area = radarArea(code);
    return !area || Math.min(area.width, area.height) < 100;
  });
  expect(without).toEqual(['AS']);
});

test('the past hour is the newest frame and six more, about ten minutes apart', async () => {
  const history = await radarHistoryResource('IL').load(loadContext({ now, fetch: storms }));
  expect(NOW - history[0]).toBeLessThan(4 * MINUTE_MS);
  expect(pairs(history, (a, b) => Math.round((a - b) / MINUTE_MS))).toEqual(Array(6).fill(10));
});

test('when the newest frame is not ready, the one before it leads', async () => {
  const [newest] = await radarHistoryResource('IL').load(
    loadContext({ now, fetch: failingBetween(0, 4) }),
  );
  expect(Math.round((NOW - newest) / MINUTE_MS)).toBe(5);
});

test('a stalled radar is a failure, and its expired frames are never asked for', async () => {
  const { fetch, urls } = recording(storms);
  const context = loadContext({ now: () => NOW + HOUR_MS, fetch });
  await expect(radarHistoryResource('IL').load(context)).rejects.toThrow('no recent frame');
  expect(urls).toHaveLength(1);
});

test('the nowcast at a place foresees the sample rain better than a still frame', async () => {
  const { fetch, urls } = recording(storms);
  const context = loadContext({ now, fetch });
  const world = createWorld('storms', NOW);
  const outcomes: number[][] = [];
  for (const [lat, lon] of cross(range(38, 42, 0.4), range(-90.5, -88, 0.25))) {
    const steps = (await nextHourRain(context, { lat, lon, stateCode: 'IL' }))!;
    const falls = world.dbzAt({ lat, lon }, steps[6]!.time) > 0;
    outcomes.push(steps.map(({ rate }) => Number(rate! > 0 === falls)));
  }
  const [still, moved] = [0, 6].map((step) => mean(outcomes, (right) => right[step])!);
  expect(moved).toBeGreaterThan(still! + 0.05);
  expect(urls).toHaveLength(4);
});

test('the nowcast passes over a frame that fails, but needs two', async () => {
  const rainWith = (fetch: Fetch) => nextHourRain(loadContext({ now, fetch }), SPRINGFIELD);
  expect(await rainWith(failingBetween(8, 18))).toHaveLength(7);
  await expect(rainWith(failingBetween(8, 70))).rejects.toThrow('Too few radar frames');
});

test.each([
  { lat: -14.27, lon: -170.7, stateCode: 'AS' },
  { lat: 52.9, lon: 173.1, stateCode: 'AK' },
] as const)('beyond the radar in $stateCode there is no nowcast, and no request', async (place) => {
  const { fetch, urls } = recording(storms);
  expect(await nextHourRain(loadContext({ now, fetch }), place)).toBeNull();
  expect(urls).toEqual([]);
});

test('kept frames give the same rain after a restart with no connection', async () => {
  const online = loadContext({ now, fetch: storms });
  const before = await nextHourRain(online, SPRINGFIELD);
  await pause(50);
  const offline = loadContext({
    ...online.services,
    now: () => NOW + 3 * HOUR_MS,
    connectivity: switchableConnectivity(false),
  });
  expect(await nextHourRain(offline, SPRINGFIELD)).toEqual(before);
});
