import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { placesOf, savePlace } from '../../../core/places/savedPlaces';
import { changeSettings, settingsOf } from '../../../core/settings';
import { CACHE_PREFIX } from '../../../core/storage/cappedStore';
import { DENVER, SPRINGFIELD, storedUser } from '../../support/places';
import { memoryStore, testServices } from '../../support/services';

const storedItems = () => new Map(Object.entries(storedUser([SPRINGFIELD], { units: 'metric' })));
const launch = (items, faults = {}) =>
  testServices({ store: { ...memoryStore(items), ...faults } });
const namesAfterRestart = async (items) =>
  (await placesOf(launch(items)).load()).map(({ name }) => name);

test('a fresh install takes its units from the phone’s locale', async () => {
  const device = { ...testServices().device, localeUnits: 'metric' };
  expect(await settingsOf(testServices({ device })).load()).toMatchObject({ units: 'metric' });
});

test('a change made before the first read ends overwrites nothing', async () => {
  const items = storedItems();
  await changeSettings(launch(items), { appearance: 'dark' });
  expect(await settingsOf(launch(items)).load()).toMatchObject({
    units: 'metric',
    appearance: 'dark',
  });
});

describe('a corrupt store', () => {
  test('resets only the field or the place that is bad', async () => {
    const stored = storedUser([{ ...DENVER, lat: 'north' }, SPRINGFIELD], {
      units: 'metric',
      appearance: 7,
    });
    const items = new Map(Object.entries(stored));
    expect(await namesAfterRestart(items)).toEqual(['Springfield, IL']);
    expect(await settingsOf(launch(items)).load()).toMatchObject({
      units: 'metric',
      appearance: 'system',
    });
  });

  test('that cannot be read is not taken for an empty one', async () => {
    const items = storedItems();
    const services = launch(items, { getItem: () => Promise.reject(new Error('Locked')) });
    await expect(savePlace(services, DENVER)).rejects.toThrow('Locked');
    expect(await namesAfterRestart(items)).toEqual(['Springfield, IL']);
  });
});

test.each(range(2))('a stop in the middle of write %i leaves the places whole', async (stopsAt) => {
  const items = storedItems();
  await new Promise((stop) => {
    let writes = 0;
    const setItem = async (key, value) => {
      if (writes++ < stopsAt) return void items.set(key, value);
      stop(items.set(key, value.slice(0, 40)));
      await new Promise(() => {});
    };
    void savePlace(launch(items, { setItem }), DENVER);
  });
  expect(await namesAfterRestart(items)).toEqual(
    ['Springfield, IL', 'Denver, CO'].slice(0, stopsAt + 1),
  );
});

describe('a full store', () => {
  const fullWhile = (items, isFull) => ({
    async setItem(key, value) {
      if (isFull()) throw new Error('Full');
      items.set(key, value);
    },
  });

  test('gives up the cache to make room for the user’s data', async () => {
    const items = storedItems().set(`${CACHE_PREFIX}-forecast`, '{}');
    const isFull = () => items.has(`${CACHE_PREFIX}-forecast`);
    await savePlace(launch(items, fullWhile(items, isFull)), DENVER);
    expect(await namesAfterRestart(items)).toEqual(['Springfield, IL', 'Denver, CO']);
  });

  test('keeps a change in memory and says so, until a save works', async () => {
    const items = storedItems();
    let isFull = true;
    const services = launch(
      items,
      fullWhile(items, () => isFull),
    );
    await savePlace(services, DENVER);
    expect(placesOf(services).isUnsaved.get()).toBe(true);
    expect(await namesAfterRestart(items)).toEqual(['Springfield, IL']);

    isFull = false;
    await placesOf(services).save();
    expect(placesOf(services).isUnsaved.get()).toBe(false);
    expect(await namesAfterRestart(items)).toEqual(['Springfield, IL', 'Denver, CO']);
  });
});
