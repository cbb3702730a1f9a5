/** Walks every screen and the background task, and records all that leaves the phone. */
import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { BASE_STYLE } from '../../core/map/baseStyle';
import { MAP_LAYERS } from '../../core/map/layers';
import { DEVICE_PLACE_ID, renamePlace } from '../../core/places/savedPlaces';
import { withUserAgent } from '../../core/sources/userAgent';
import { cacheOf } from '../../core/storage/cache';
import { DAY_MS } from '../../core/time';
import { SOURCE_IDS, sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { defineRefillTask } from '../../platform/backgroundTask';
import { FlatMap, MAP_SIZE } from '../support/FlatMap';
import { storeOf, testPlace } from '../support/places';
import { SAMPLE_NOW } from '../support/preview';
import { renderApp } from '../support/renderApp';
import { memoryWidgets, remembering, reply, testServices } from '../support/services';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 'done' } }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const HOSTS = [
  'api.weather.gov',
  'graphical.weather.gov',
  'digital.weather.gov',
  'opengeo.ncep.noaa.gov',
  'aviationweather.gov',
  'data.rcc-acis.org',
  'mesonet.agron.iastate.edu',
  'data.epa.gov',
  's3.amazonaws.com',
  'api.mapbox.com',
];

/** In Dover. */
const POSITION = { lat: 39.158168123, lon: -75.524368456 };
const LEWES = testPlace('Lewes, DE', 38.7746, -75.1393, 'America/New_York');
const OWN_NAME = 'Hideaway';
const PATIENT = { timeout: 60_000 };

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')}`);

const clock = { now: SAMPLE_NOW };
const now = () => clock.now;
const sampleWeather = remembering(sampleFetch({ now, scenario: 'storms' }));

/** First choices are refused, so that what the app falls back on is seen too. */
function recorder() {
  const sent = [];
  async function answer(url, options) {
    sent.push({ url, body: options.body, headers: options.headers });
    const isRefused = !sourceOf(url) || /graphical|\/ZIP\//.test(url);
    return isRefused ? reply('', 404) : sampleWeather(url, options);
  }
  return { sent, fetch: withUserAgent(answer, '1.0.0', 'app.plainair') };
}

const ownFetch = jest.fn();
const MapView = jest.fn(FlatMap);
const geocoder = { search: jest.fn(async () => []) };
const widgets = memoryWidgets();

async function walkScreens() {
  const { sent, fetch } = recorder();
  const granted = async () => 'granted';
  const services = await renderApp('/welcome', {
    ...{ now, fetch, MapView, geocoder },
    locator: { permission: granted, askPermission: granted, position: async () => POSITION },
    places: [],
    settings: { detailLevel: 'nerd', mapLayers: [...MAP_LAYERS] },
  });
  async function rest() {
    for (let quietRounds = 0; quietRounds < 3;) {
      quietRounds = cacheOf(services).client.isFetching() ? 0 : quietRounds + 1;
      await act(() => jest.advanceTimersByTimeAsync(500));
    }
  }
  await fireEvent.press(await screen.findByText('Use my location', {}, PATIENT));
  await rest();
  await act(() => renamePlace(services, DEVICE_PLACE_ID, OWN_NAME));
  // The scorecard asks for nothing until it has a day to score.
  clock.now += 2 * DAY_MS;

  const uses = {
    '/places': () => fireEvent.changeText(screen.getByTestId('place-search'), 'Milford'),
    async '/map'() {
      const nativeEvent = { layout: MAP_SIZE, locationX: 50, locationY: 200 };
      await fireEvent(screen.getByTestId('map-screen'), 'layout', { nativeEvent });
      await rest();
      await fireEvent(screen.getByTestId('flat-map'), 'longPress', { nativeEvent });
    },
  };
  for (const route of ROUTES) {
    await act(async () => router.replace(route));
    await rest();
    await uses[route]?.().then(rest);
  }
  await screen.unmount();
  return sent;
}

/** A cold start with no screen, for someone at the other end of the state. */
async function runBackgroundTask(mapboxToken) {
  const { sent, fetch } = recorder();
  const store = storeOf([{ ...LEWES, name: OWN_NAME }]);
  defineRefillTask(testServices({ now, fetch, store, widgets, mapboxToken }));
  const onEnd = jest.fn();
  void defineTask.mock.lastCall[1]().then(onEnd);
  await waitFor(() => expect(onEnd).toHaveBeenCalledWith('done'), PATIENT);
  return sent;
}

const sentBy = {};
const everything = () => Object.values(sentBy).flat();

beforeAll(async () => {
  Object.assign(globalThis, { fetch: ownFetch, XMLHttpRequest: ownFetch, WebSocket: ownFetch });
  sentBy.screens = await walkScreens();
  sentBy.task = await runBackgroundTask(null);
  sentBy.mapboxTask = await runBackgroundTask('pk.token');
}, 240_000);

test('the walk reaches every source, and nothing goes around the recording', () => {
  expect(new Set(sentBy.screens.map(({ url }) => sourceOf(url)))).toEqual(new Set(SOURCE_IDS));
  expect(ownFetch).not.toHaveBeenCalled();
  expect(widgets.shots).not.toEqual([]);
  const drawn = [BASE_STYLE, MapView.mock.lastCall[0].scene, widgets.shots];
  expect(JSON.stringify(drawn).match(/\w+:\/\//g)).toBeNull();
});

test('requests go only to the weather and terrain services, over HTTPS', () => {
  const origins = everything().map(({ url }) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set(HOSTS.map((host) => `https://${host}`)));
});

const holding = (pattern) => everything().filter((sent) => pattern.test(JSON.stringify(sent)));

test('the position is sent with four decimals, and only to the points lookup', () => {
  expect(holding(/\d\.\d{5}/)).toEqual([]);
  expect(new Set(holding(/39\.158|75\.524/).map(({ url }) => url))).toEqual(
    new Set(['https://api.weather.gov/points/39.1582,-75.5244']),
  );
});

test('no name that the user gave is sent, and no header tells one user from another', () => {
  expect(holding(new RegExp(OWN_NAME, 'i'))).toEqual([]);
  expect(geocoder.search.mock.calls).toEqual([['Milford']]);
  const headers = everything().flatMap((sent) => Object.entries(sent.headers));
  expect(new Set(headers.map((header) => header.join(': ')))).toEqual(
    new Set([
      'Accept: application/geo+json',
      'Content-Type: application/json',
      'User-Agent: Plainair/1.0.0 (app.plainair)',
    ]),
  );
});

test('terrain requests are the same from anywhere in a state', () => {
  const tilesIn = (sent) => sent.flatMap(({ url }) => /\d+\/\d+\/\d+(?=\.png)/.exec(url) ?? []);
  expect(tilesIn(sentBy.screens)).not.toEqual([]);
  expect(tilesIn(sentBy.task)).toEqual(tilesIn(sentBy.screens));
  expect(tilesIn(sentBy.mapboxTask)).toEqual(tilesIn(sentBy.screens));
});
