import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { range } from 'd3-array';
import { expect, test, vi } from 'vitest';
import { deletePlace } from '../../../core/places/savedPlaces';
import { changeSettings } from '../../../core/settings';
import { MINUTE_MS } from '../../../core/time';
import { refillWidgets } from '../../../core/widgets/refill';
import { shownAt } from '../../../core/widgets/timeline';
import { sourceOf } from '../../../dev/sources/catalog';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { DENVER, SPRINGFIELD, storeOf, testPlace } from '../../support/places';
import { SAMPLE_NOW } from '../../support/preview';
import {
  memoryFiles,
  memoryWidgets,
  recording,
  switchableConnectivity,
  testServices,
} from '../../support/services';

const only = (kind, placeId = null) => [{ kind, placeId }];

/** Each launch is a cold start: only the store and the files carry over. */
function phoneWith(places) {
  const kept = { store: storeOf(places), files: memoryFiles() };
  return function launch(minutes, { placed = null, isOnline = true, faults = {}, host } = {}) {
    const now = () => SAMPLE_NOW + minutes * MINUTE_MS;
    const faultOf = (source) => faults[source];
    const { fetch, urls } = recording(sampleFetch({ now, scenario: 'storms', faultOf }));
    const widgets = { ...memoryWidgets({ placed }), ...host };
    const connectivity = switchableConnectivity(isOnline);
    const services = testServices({ ...kept, now, fetch, widgets, connectivity });
    const run = {
      ...{ services, widgets, urls },
      sources: () => [...new Set(urls.map(sourceOf))],
      cards: (kind) => shownAt(widgets.feeds[kind].timeline, now()),
      refill: () => refillWidgets(services).then(() => run),
    };
    return run;
  };
}

test('text is written first, then radar, then a picture of the Map tab’s scene in each look', async () => {
  const run = phoneWith([SPRINGFIELD])(0);
  const surface = await run.widgets.surface();
  const { publish } = surface;
  const firstWrites = new Map();
  surface.publish = (feed) => {
    if (feed.timeline[0].shown[0] && !firstWrites.has(feed.kind)) {
      firstWrites.set(feed.kind, run.sources());
    }
    return publish(feed);
  };
  await run.refill();

  expect([...firstWrites.keys()]).toEqual(['Now', 'RainSoon', 'NerdBoard', 'StateMap']);
  expect(firstWrites.get('NerdBoard').join()).not.toMatch(/radar|terrain/);
  expect(run.cards('RainSoon')[0].axis[1]).toBe('Radar');
  expect(run.cards('NerdBoard')[0].figures).not.toContain('–');
  expect(run.cards('StateMap')[0]).toMatchObject({
    state: 'Illinois',
    pin: { x: expect.closeTo(145, -2) },
  });
  expect([...run.widgets.pictures.keys()]).toEqual(['IL-light', 'IL-dark']);
  for (const { style } of run.widgets.shots) {
    expect(validateStyleMin(style)).toEqual([]);
    expect(style.layers.map(({ id }) => id).join()).toMatch(/land,water,.*rain/);
  }
});

test('a state gets radar and a picture once in 30 minutes, and a failed picture leaves the last', async () => {
  const launch = phoneWith([
    SPRINGFIELD,
    testPlace('Peoria, IL', 40.6936, -89.589, 'America/Chicago'),
  ]);
  const first = await launch(0).refill();
  expect(first.widgets.shots).toHaveLength(2);
  expect((await launch(29).refill()).urls).toEqual([]);

  const snapMap = vi.fn().mockResolvedValueOnce('light').mockRejectedValue(new Error('No GPU'));
  const failed = await launch(31, { host: { snapMap } }).refill();
  expect(failed.sources()).toContain('radar');
  expect(failed.sources()).not.toContain('terrain');
  expect(failed.widgets.pictures.size).toBe(0);
  expect(failed.cards('StateMap')).toEqual(first.cards('StateMap'));
  expect((await launch(40).refill()).widgets.shots).toEqual([]);
});

test('a snapshot that never settles is given up', async ({ onTestFinished }) => {
  vi.useFakeTimers({
    shouldAdvanceTime: true,
    advanceTimeDelta: 1,
    toFake: ['setTimeout', 'clearTimeout'],
  });
  onTestFinished(() => vi.useRealTimers());
  const snapMap = vi.fn(
    () => new Promise(() => setImmediate(() => vi.advanceTimersByTime(15_000))),
  );
  const run = await phoneWith([SPRINGFIELD])(0, {
    placed: only('StateMap'),
    host: { snapMap },
  }).refill();
  expect(snapMap).toHaveBeenCalledOnce();
  expect(run.cards('StateMap')).toEqual([]);
});

test('radar is fetched only for the widgets in use, where the platform can tell', async () => {
  const launch = phoneWith([SPRINGFIELD, DENVER]);
  expect((await launch(0, { placed: only('Now') }).refill()).sources().join()).not.toMatch(
    /radar|terrain/,
  );
  const run = await launch(1, { placed: only('RainSoon', DENVER.id) }).refill();
  expect(run.sources()).toEqual(['radar']);
  expect(run.cards('RainSoon').map(({ axis }) => axis[1])).toEqual(['Chance', 'Radar']);
});

test('offline, the stored forecast moves on with its stamp, and nothing is invented', async () => {
  const launch = phoneWith([SPRINGFIELD]);
  expect((await launch(0, { isOnline: false }).refill()).cards('Now')).toEqual([]);
  await launch(0, { placed: [] }).refill();
  const run = await launch(180, { isOnline: false }).refill();
  expect(run.urls).toEqual([]);
  expect(run.cards('Now')[0]).toMatchObject({
    temp: expect.stringMatching(/^\d+°$/),
    stamp: 'As of 10:10 am',
  });
});

test('when radar fails, Rain soon uses the hourly forecast', async () => {
  const run = await phoneWith([SPRINGFIELD])(0, {
    placed: only('RainSoon'),
    faults: { radar: '404' },
  }).refill();
  expect(run.cards('RainSoon')[0].axis[1]).toBe('Chance');
});

test('over three days with the app closed, the scorecard gets its rows even if no widget can be written', async () => {
  const launch = phoneWith([SPRINGFIELD]);
  for (const day of range(3)) {
    const run = launch(day * 24 * 60, { placed: [] });
    (await run.widgets.surface()).publish = () => Promise.reject(new Error('The store is full'));
    await run.refill();
  }
  const scorecard = await launch(0).services.store.getItem('plainair.scorecard');
  for (const date of ['2026-05-08', '2026-05-09', '2026-05-10']) expect(scorecard).toContain(date);
});

test('a change of units or a deletion during a refill is not overwritten', async () => {
  const run = phoneWith([SPRINGFIELD, DENVER])(0, { placed: [] });
  const refilling = run.refill();
  await vi.waitUntil(() => run.urls.length > 0, { interval: 1 });
  await Promise.all([
    changeSettings(run.services, { units: 'metric' }),
    deletePlace(run.services, SPRINGFIELD.id),
  ]);
  await Promise.all([refilling, run.refill()]);
  expect(run.widgets.feeds.Now).toMatchObject({ units: 'metric', activeId: DENVER.id });
  expect(run.cards('Now').map(({ name }) => name)).toEqual(['Denver, CO']);
});

test('with many places, a refill fetches ten and the next starts with the rest', async () => {
  const launch = phoneWith(
    range(12).map((i) => testPlace('Town, IL', 39 + i / 10, -89, 'America/Chicago')),
  );
  expect((await launch(0, { placed: [] }).refill()).cards('Now')).toHaveLength(10);
  expect((await launch(7 * 60, { placed: [] }).refill()).cards('Now')).toHaveLength(12);
});
