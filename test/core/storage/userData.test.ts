import { expect, test } from 'vitest';
import { placesOf } from '../../../core/places/savedPlaces';
import { changeSettings, settingsOf } from '../../../core/settings';
import { DENVER, SPRINGFIELD, storedUser } from '../../support/places';
import { memoryStore, testServices } from '../../support/services';

const storedItems = () => new Map(Object.entries(storedUser([SPRINGFIELD], { units: 'metric' })));
const launch = (items) => testServices({ store: memoryStore(items) });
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

test('a corrupt store resets only the field or the place that is bad', async () => {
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
