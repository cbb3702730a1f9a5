/** Places that change while a request is out, and a great many of them. */
import { sum } from 'd3-array';
import { describe, expect, test, vi } from 'vitest';
import { forecastResource } from '../../core/forecast/resources';
import { followDevice, startFollowingDevice } from '../../core/places/devicePlace';
import { deletePlace, placesOf, renamePlace } from '../../core/places/savedPlaces';
import { loadTowns } from '../../core/places/towns';
import { scoreSheetsOf } from '../../core/scorecard/sheets';
import { cacheOf } from '../../core/storage/cache';
import { pause } from '../../core/waiting';
import { refillWidgets } from '../../core/widgets/refill';
import { storedWeather } from '../../core/widgets/storedWeather';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, NORTON, SPRINGFIELD, storedUser, storeOf, testPlace } from '../support/places';
import { SAMPLE_NOW } from '../support/preview';
import { memoryStore, memoryWidgets, recording, testServices } from '../support/services';

const now = () => SAMPLE_NOW;
const sampleWeather = sampleFetch({ now, scenario: 'rainLater' });
const namesIn = async ({ store }) =>
  (await placesOf(testServices({ store })).load()).map(({ name }) => name);

/** A fetch that keeps back the points lookup of one place. */
function holding({ id }) {
  const waiting = [];
  return {
    async fetch(url, options) {
      if (url.endsWith(id)) await new Promise((resume) => waiting.push(resume));
      return sampleWeather(url, options);
    },
    asked: () => vi.waitUntil(() => waiting.length, { timeout: 20_000 }),
    release: () => waiting.forEach((resume) => resume()),
  };
}

test.each([
  ['deleted', (app) => deletePlace(app, DENVER.id), ['Springfield, IL']],
  ['renamed', (app) => renamePlace(app, DENVER.id, 'Cabin'), ['Cabin', 'Springfield, IL']],
])('a place that is %s during its fetch stays so', async (_, change, names) => {
  const { fetch, asked, release } = holding(DENVER);
  const app = testServices({ now, fetch, store: storeOf([DENVER, SPRINGFIELD]) });
  const loading = cacheOf(app).get(forecastResource(DENVER));
  await asked();
  await change(app);
  release();
  await loading;
  expect(await namesIn(app)).toEqual(names);
});

describe('the device’s place', () => {
  async function following(fetch = sampleWeather) {
    const granted = async () => 'granted';
    const position = vi.fn().mockResolvedValue(SPRINGFIELD);
    const locator = { permission: granted, askPermission: granted, position };
    const app = testServices({ now, fetch, locator });
    await startFollowingDevice(app);
    return app;
  }

  test('is not moved back by a slow lookup of where the phone was before', async () => {
    const { fetch, asked, release } = holding(DENVER);
    const app = await following(fetch);
    app.locator.position.mockResolvedValueOnce(DENVER).mockResolvedValue(NORTON);
    const earlier = followDevice(app);
    await asked();
    const later = followDevice(app);
    await Promise.race([later, pause(300)]);
    release();
    await Promise.all([earlier, later]);
    expect(await namesIn(app)).toEqual(['Norton, MA']);
  });

  test('stays when the phone cannot tell the permission', async () => {
    const app = await following();
    const refuse = () => Promise.reject(new Error('No activity'));
    Object.assign(app.locator, { permission: refuse, askPermission: refuse });
    await followDevice(app);
    expect(await startFollowingDevice(app)).toMatchObject({ kind: 'failed' });
    expect(await namesIn(app)).toEqual(['Springfield, IL']);
  });
});

test('fifty places each get a forecast and a scorecard, which Android’s store has room for', async () => {
  const places = (await loadTowns('IL'))
    .slice(0, 50)
    .map(({ name, lat, lon }) => testPlace(`${name}, IL`, lat, lon, 'America/Chicago'));
  const items = new Map(Object.entries(storedUser(places)));
  const { fetch, urls } = recording(sampleWeather);
  const launch = () =>
    testServices({ now, fetch, store: memoryStore(items), widgets: memoryWidgets({ placed: [] }) });
  for (let refills = 0; refills < 5; refills++) await refillWidgets(launch()).then(() => pause(10));

  const app = launch();
  const kept = await Promise.all(places.map((place) => storedWeather(cacheOf(app), place)));
  expect(kept.filter((weather) => weather?.periods[0] && weather.hours[0])).toHaveLength(50);
  expect(await scoreSheetsOf(app).load()).toHaveLength(50);
  expect(await namesIn(app)).toEqual(places.map(({ name }) => name));
  expect(urls.length).toBeLessThanOrEqual(50 * 6);
  expect(sum(items, ([key, value]) => Buffer.byteLength(key + value))).toBeLessThan(4_000_000);
});
