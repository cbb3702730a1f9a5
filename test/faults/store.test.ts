/** Each kind of user data, and the cache, on a store that is full, damaged or stopped. */
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { chooseStation, stationChoicesOf } from '../../core/climate/stationChoice';
import { hourlyResource } from '../../core/forecast/resources';
import { placesOf, savePlace } from '../../core/places/savedPlaces';
import { saveTemperatures } from '../../core/scorecard/save';
import { scoreSheetsOf } from '../../core/scorecard/sheets';
import { changeSettings, settingsOf } from '../../core/settings';
import { cacheOf } from '../../core/storage/cache';
import { CACHE_PREFIX } from '../../core/storage/cappedStore';
import { pause } from '../../core/waiting';
import { choicesOf, saveChoice } from '../../core/widgets/choices';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { situation } from '../support/forecasts';
import { DENVER, NORTON, SPRINGFIELD } from '../support/places';
import { memoryStore, testServices } from '../support/services';

const { periods, now: time } = situation({ at: 10, temps: [74, 55] });
const now = () => time;
const forecast = { body: { issued: time, periods }, fetchedAt: time };
const fetch = sampleFetch({ now, scenario: 'fair' });
const launch = (items, faults = {}) =>
  testServices({ now, fetch, store: { ...memoryStore(items), ...faults } });

/** Each kind, and a change to it that differs for each place. */
const USER_DATA = [
  ['settings', settingsOf, (app, { id }) => changeSettings(app, { activePlaceId: id })],
  ['places', placesOf, savePlace],
  ['scorecard', scoreSheetsOf, (app, place) => saveTemperatures(app, place, forecast)],
  ['climateStations', stationChoicesOf, (app, { id }) => chooseStation(app, id, '1')],
  [
    'widgetChoices',
    choicesOf,
    (app, { id }) => saveChoice(app, { widgetId: 1, placeId: id, readings: null }),
  ],
];

describe.each(USER_DATA)('%s', (name, dataOf, change) => {
  const afterRestart = (items) => dataOf(launch(items)).load();

  async function used() {
    const items = new Map();
    await change(launch(items), SPRINGFIELD);
    return { items, before: await afterRestart(items) };
  }

  /** Gives the value that the app was writing when it stopped. */
  const stopDuringWrite = (items, stopsAt, place) =>
    new Promise((stopped) => {
      let writes = 0;
      async function setItem(key, value) {
        if (writes++ < stopsAt) return void items.set(key, value);
        items.set(key, value.slice(0, 30));
        stopped(dataOf(app).value.get());
        await new Promise(() => {});
      }
      const app = launch(items, { setItem });
      void change(app, place);
    });

  const fullWhile = (items, isFull) =>
    launch(items, {
      async setItem(key, value) {
        if (isFull()) throw new Error('Full');
        items.set(key, value);
      },
    });

  test.each(range(4))('is whole after two stops in the middle of a write (%#)', async (way) => {
    let { items, before } = await used();
    for (const [stopsAt, place] of [
      [way >> 1, DENVER],
      [way & 1, NORTON],
    ]) {
      const writing = await stopDuringWrite(items, stopsAt, place);
      const found = await afterRestart(items);
      expect([before, writing]).toContainEqual(found);
      before = found;
    }
  });

  test.each(['', '\0\0', 'null', '{"version":1}', '{"version":1,"data":7}'])(
    'comes from its copy when it is stored as %j',
    async (damaged) => {
      const { items, before } = await used();
      items.set(`plainair.${name}`, damaged);
      expect(await afterRestart(items)).toEqual(before);
    },
  );

  test('is not overwritten while the store cannot be read', async () => {
    const { items, before } = await used();
    const app = launch(items, { getItem: () => Promise.reject(new Error('Locked')) });
    await expect(change(app, DENVER)).rejects.toThrow('Locked');
    expect(await afterRestart(items)).toEqual(before);
  });

  test('takes the cache’s room in a full store', async () => {
    const { items, before } = await used();
    items.set(`${CACHE_PREFIX}-forecast`, '{}');
    const app = fullWhile(items, () => items.has(`${CACHE_PREFIX}-forecast`));
    await change(app, DENVER);
    expect(await afterRestart(items)).toEqual(dataOf(app).value.get());
    expect(await afterRestart(items)).not.toEqual(before);
  });

  test('is marked unsaved in a store that stays full, until the same change is made with room', async () => {
    const { items, before } = await used();
    let isFull = true;
    const app = fullWhile(items, () => isFull);
    await Promise.allSettled([change(app, DENVER)]);
    expect(dataOf(app).isUnsaved.get()).toBe(true);
    expect(await afterRestart(items)).toEqual(before);

    isFull = false;
    await change(app, DENVER);
    expect(dataOf(app).isUnsaved.get()).toBe(false);
    expect(await afterRestart(items)).toEqual(dataOf(app).value.get());
  });
});

describe('the cache', () => {
  async function hoursFrom(app) {
    const { body } = await cacheOf(app).get(hourlyResource(SPRINGFIELD));
    await pause(10);
    return body;
  }

  test.each([
    ['another shape', '"periods":', '"periods":7,"other":'],
    ['no body', '"body":', '"other":'],
    ['another figure', '"temp":', '"temp":1'],
  ])('takes an entry that is valid JSON with %s for a miss', async (_, from, to) => {
    const items = new Map();
    const sound = await hoursFrom(launch(items));
    for (const [key, text] of items) items.set(key, text.replace(from, to));
    expect(await cacheOf(launch(items)).peek(hourlyResource(SPRINGFIELD))).toBeNull();
    expect(await hoursFrom(launch(items))).toEqual(sound);
  });

  test('still gives the weather when the store can be neither read nor written', async () => {
    const refuse = () => Promise.reject(new Error('Corrupt'));
    const faults = { getItem: refuse, setItem: refuse, removeItem: refuse, getAllKeys: refuse };
    expect(await hoursFrom(launch(new Map(), faults))).toEqual(await hoursFrom(launch(new Map())));
  });
});
