import { describe, expect, test } from 'vitest';
import { addPlace } from '../../../core/places/addPlace';
import {
  followDevice,
  startFollowingDevice,
  stopFollowingDevice,
} from '../../../core/places/devicePlace';
import {
  deletePlace,
  movePlace,
  nameProblem,
  placesOf,
  renamePlace,
  restorePlace,
} from '../../../core/places/savedPlaces';
import { settingsOf } from '../../../core/settings';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { DENVER, NORTON, SPRINGFIELD } from '../../support/places';
import { recording, reply, switchableConnectivity, testServices } from '../../support/services';

const sample = sampleFetch({ now: Date.now, scenario: 'fair' });
const names = (services) =>
  placesOf(services)
    .value.get()
    .map(({ name }) => name);
const settings = (services) => settingsOf(services).value.get();

/** The sample world's points reply, with some fields changed. */
const pointsWith = (changes) => async (url, options) => {
  const { properties } = JSON.parse(await (await sample(url, options)).text());
  return reply({ properties: { ...properties, ...changes } });
};

async function withPlaces(...places) {
  const services = testServices({ fetch: sample });
  for (const place of places) await addPlace(services, place);
  return services;
}

describe('adding a place', () => {
  test('saves it with its zone, and makes it active', async () => {
    const services = await withPlaces(SPRINGFIELD, DENVER);
    expect(placesOf(services).value.get()[1]).toMatchObject({
      name: 'Denver, CO',
      timeZone: 'America/Denver',
      sortOrder: 1,
    });
    expect(settings(services).activePlaceId).toBe(DENVER.id);
  });

  test('twice keeps one, under the name that the user gave it', async () => {
    const services = await withPlaces(SPRINGFIELD);
    await renamePlace(services, SPRINGFIELD.id, '  Mom’s   house ');
    await addPlace(services, SPRINGFIELD);
    expect(names(services)).toEqual(['Mom’s house']);
  });

  test.each([
    ['US locations only', {}, { isForeign: true }],
    ['US locations only', { fetch: async () => reply('', 404) }, {}],
    ['No forecast for this spot. Try a nearby town', { fetch: pointsWith({ forecast: null }) }, {}],
    ['Data unavailable right now', { fetch: async () => reply('<html>') }, {}],
    ['No connection', { connectivity: switchableConnectivity(false) }, {}],
  ])('can be refused with "%s", and nothing is saved', async (message, overrides, candidate) => {
    const services = testServices({ fetch: sample, ...overrides });
    expect(await addPlace(services, { ...SPRINGFIELD, ...candidate })).toBe(message);
    expect(names(services)).toEqual([]);
  });

  test.each([
    ['the outlines', { lat: 41.15, lon: -112.6 }, 'Buoy, UT'],
    ['the nearest town', { lat: 27.7, lon: -83.3 }, 'Buoy, FL'],
  ])('with no county takes its state from %s', async (_, point, name) => {
    const services = testServices({ fetch: pointsWith({ county: undefined }) });
    await addPlace(services, { ...point, town: 'Buoy', stateCode: null });
    expect(names(services)).toEqual([name]);
  });
});

describe('saved places', () => {
  test('deleting the active one makes the first that remains active', async () => {
    const services = await withPlaces(SPRINGFIELD, DENVER, NORTON);
    await deletePlace(services, NORTON.id);
    expect(settings(services).activePlaceId).toBe(SPRINGFIELD.id);
  });

  test('a deleted one can be put back where it was, and active again', async () => {
    const services = await withPlaces(SPRINGFIELD, DENVER, NORTON);
    const before = placesOf(services).value.get();
    await deletePlace(services, DENVER.id);
    await restorePlace(services, before[1], true);
    expect(settings(services).activePlaceId).toBe(DENVER.id);
    expect(placesOf(services).value.get()).toEqual(before);
  });

  test('a new order outlives a restart, and a move stops at the ends', async () => {
    const services = await withPlaces(SPRINGFIELD, DENVER, NORTON);
    await movePlace(services, NORTON.id, -5);
    await movePlace(services, SPRINGFIELD.id, 1);
    const restarted = testServices({ store: services.store });
    await placesOf(restarted).load();
    expect(names(restarted)).toEqual(['Norton, MA', 'Denver, CO', 'Springfield, IL']);
  });

  test('a name must have 1 to 60 characters', () => {
    expect(['  ', 'x'.repeat(60), 'x'.repeat(61)].map(nameProblem)).toEqual([
      'Enter a name',
      null,
      'Use at most 60 characters',
    ]);
  });
});

describe('the device’s place', () => {
  async function following() {
    const phone = { permission: 'granted', at: { lat: 39.801234567, lon: -89.643219876 } };
    const { fetch, urls } = recording(sample);
    const locator = {
      permission: async () => phone.permission,
      askPermission: async () => (phone.permission === 'askable' ? 'granted' : phone.permission),
      position: async () => phone.at,
    };
    const services = testServices({ fetch, locator });
    await startFollowingDevice(services);
    return { services, phone, urls };
  }

  test('takes the nearest town’s name, and is sent with four decimals', async () => {
    const { services, urls } = await following();
    expect(names(services)).toEqual(['Springfield, IL']);
    expect(urls).toEqual(['https://api.weather.gov/points/39.8012,-89.6432']);
  });

  test('moves with the phone, but not for a walk round the block', async () => {
    const { services, phone, urls } = await following();
    phone.at = { lat: 39.803, lon: -89.644 };
    await followDevice(services);
    expect(urls).toHaveLength(1);
    phone.at = DENVER;
    await followDevice(services);
    expect(names(services)).toEqual(['Denver, CO']);
  });

  test('gives way to manual mode when the permission is revoked', async () => {
    const { services, phone } = await following();
    phone.permission = 'blocked';
    expect(await followDevice(services)).toBe('revoked');
    expect([names(services), settings(services).locationMode]).toEqual([[], 'manual']);
    expect(await startFollowingDevice(services)).toEqual({ kind: 'denied', isBlocked: true });
  });

  test('is asked for again after "only this time" has run out', async () => {
    const { services, phone } = await following();
    phone.permission = 'askable';
    await followDevice(services);
    expect(await startFollowingDevice(services)).toEqual({ kind: 'found' });
  });

  test('does not come back when location is turned off during a move', async () => {
    const { services, phone } = await following();
    services.locator.position = () => stopFollowingDevice(services).then(() => DENVER);
    phone.at = DENVER;
    await followDevice(services);
    expect(names(services)).toEqual([]);
  });
});
