import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { lazy } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAP_LAYERS } from '../../core/map/layers';
import { settingsOf } from '../../core/settings';
import { sourceOf } from '../../dev/sources/catalog';
import { terrariumTile } from '../../dev/sources/map/terrariumTile';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { FlatMap, MAP_SIZE } from '../support/FlatMap';
import { standInForMapLibre } from '../support/mapLibreModules';
import { nativeStyleFaults } from '../support/nativeStyle';
import { SAMPLE_NOW } from '../support/preview';
import { DOVER } from '../support/places';
import { renderApp } from '../support/renderApp';
import {
  recording,
  remembering,
  reply,
  switchableConnectivity,
  testServices,
} from '../support/services';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const PATIENT = { timeout: 60_000 };

const sampleWeather = remembering(sampleFetch({ now: () => SAMPLE_NOW, scenario: 'storms' }));

async function openMap({ faults = {}, layers = ['radar'], ...overrides } = {}) {
  const clock = { now: SAMPLE_NOW };
  const now = () => clock.now;
  const { fetch, urls } = recording(async (url, request) => {
    if (faults[sourceOf(url)]) return reply('', faults[sourceOf(url)]);
    return sampleWeather(url, request);
  });
  const settings = { mapLayers: layers };
  const options = { places: [DOVER], settings, now, fetch, MapView: FlatMap, ...overrides };
  const services = await renderApp('/map', options);
  await layOut('map-screen');
  return { services, urls, clock };
}

const layOut = async (testID) =>
  fireEvent(await screen.findByTestId(testID, {}, PATIENT), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });

const shows = (name) => screen.findAllByTestId(new RegExp(`^layer-${name}`), {}, PATIENT);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const step = (actionName) =>
  fireEvent(screen.getByLabelText('Time'), 'accessibilityAction', { nativeEvent: { actionName } });

/** Frames load one after another, each once the last has been drawn. */
async function loadEveryFrame() {
  for (let frame = 0; frame < 60; frame++) await pass(50);
}

// Sliced jobs wait in one queue, which a job left on this test's fake clock would block for good.
afterEach(() => jest.advanceTimersByTimeAsync(5000));

test.each([
  ['Radar', 'radar', 'radar', 'rain', 'wind'],
  ['Temperature', 'temp', 'mapForecast', 'temp', 'rain'],
  ['Clouds', 'cloud', 'mapForecast', 'cloud', 'rain'],
  ['Wind', 'wind', 'mapForecast', 'wind', 'rain'],
])('%s fails alone, and Retry brings it back', async (name, layer, source, drawn, other) => {
  const faults = { [source]: 500 };
  await openMap({ faults, layers: [layer, other === 'rain' ? 'radar' : other] });
  await screen.findByText(`${name}: Data unavailable right now`, {}, PATIENT);
  await shows('land');
  await shows(other);
  expect(screen.queryAllByTestId(new RegExp(`^layer-${drawn}`))).toEqual([]);

  delete faults[source];
  await fireEvent.press(screen.getByText('Retry'));
  await shows(drawn);
  expect(screen.queryByText(/Data unavailable/)).toBeNull();
});

test('without tiles the weather still shows, and the card has a dash for the elevation', async () => {
  await openMap({ faults: { terrain: 404 } });
  await screen.findByText('Terrain: Data unavailable right now', {}, PATIENT);
  await shows('rain');
  const nativeEvent = { locationX: 50, locationY: 200 };
  await fireEvent(screen.getByTestId('flat-map'), 'longPress', { nativeEvent });
  await waitFor(
    () => expect(screen.getByTestId('spot-card')).toHaveTextContent(/Elevation–Temperature\d+°/),
    PATIENT,
  );
  await fireEvent(screen.getByTestId('spot-card'), 'change', 0);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

test('offline with nothing stored it says so, and loads when the connection returns', async () => {
  const connectivity = switchableConnectivity(false);
  await openMap({ connectivity });
  await screen.findByText('No connection', {}, PATIENT);
  await act(async () => connectivity.setOnline(true));
  await shows('rain-full');
  expect(screen.queryByText('No connection')).toBeNull();
});

test('a layer loads only once it is on, and the choice is kept', async () => {
  const { services, urls } = await openMap({ layers: [] });
  await screen.findByText('© OpenStreetMap', {}, PATIENT);
  expect(new Set(urls.map(sourceOf))).toEqual(new Set(['terrain']));

  await fireEvent.press(screen.getByLabelText('Layers'));
  await fireEvent.press(screen.getByRole('switch', { name: /Temperature/ }));
  await shows('temp');
  expect(screen.queryByTestId('layer-land')).toBeNull();
  expect(settingsOf(services).value.get().mapLayers).toEqual(['temp']);
});

test("a build with a Mapbox token shows Mapbox's logo and credits", async () => {
  // Read as Terrain-RGB, this is land 240 m high.
  const fetch = async () => reply(terrariumTile(() => -32_368));
  await openMap({ layers: [], mapboxToken: 'pk.test', fetch });
  expect(await screen.findByLabelText('Mapbox', {}, PATIENT)).toBeOnTheScreen();
  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
});

test('a low-memory phone keeps the coarse model', async () => {
  await openMap({ device: { ...testServices().device, isLowMemory: true } });
  await shows('rain-coarse');
  await pass(2000);
  await pass(2000);
  expect(screen.getAllByTestId(/^layer-rain-coarse/)).toHaveLength(1);
});

test.each([
  ['moves', false],
  ['is still under Reduce Motion', true],
])('the wind %s', async (_, isReduced) => {
  const reanimated = jest.requireMock('react-native-reanimated');
  const setting = jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(isReduced);
  const MapView = jest.fn(FlatMap);
  await openMap({ layers: ['wind'], MapView });
  await loadEveryFrame();
  await shows('wind');
  const drawn = () => JSON.stringify(MapView.mock.lastCall[0].scene.layers);
  const before = drawn();
  await pass(300);
  expect(drawn() === before).toBe(isReduced);
  setting.mockRestore();
});

test('while the tab is hidden, nothing is fetched, played or animated', async () => {
  const MapView = jest.fn(FlatMap);
  const { urls, clock } = await openMap({ layers: ['radar', 'wind'], MapView });
  await shows('wind');
  await shows('rain-full');
  await fireEvent.press(screen.getByTestId('play'));
  await act(async () => router.navigate('/settings'));
  await pass(2000);

  const drawn = () => MapView.mock.lastCall[0].scene.layers;
  const [requests, layers] = [urls.length, drawn()];
  await pass(5000);
  expect(drawn()).toEqual(layers);
  clock.now += 7_200_000;
  await pass(7_200_000);
  expect(urls).toHaveLength(requests);

  await act(async () => router.navigate('/map'));
  await waitFor(() => expect(urls.length).toBeGreaterThan(requests));
});

test("the phone's map takes the whole scene, and a step sends it no geometry", async () => {
  // Only the native side is stood in for: the library's own components run.
  standInForMapLibre();
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  const NativeMap = lazy(() => import('../../platform/NativeMap'));
  const MapView = jest.fn((props) => <NativeMap {...props} />);
  await openMap({ layers: [...MAP_LAYERS], MapView });
  await layOut('native-map-view');
  await loadEveryFrame();
  await fireEvent(screen.getByTestId('native-map'), 'didFinishLoadingStyle');

  const scene = () => MapView.mock.lastCall[0].scene;
  const sent = (type) =>
    screen.container.queryAll((view) => view.type === type).map((view) => view.props);
  const before = scene();
  const ids = (items) => items.map(({ id }) => id);
  expect(ids(before.sources).filter((id) => id.startsWith('rain'))).toHaveLength(18);
  expect(ids(before.sources)).toEqual(expect.arrayContaining(['land', 'temp', 'cloud', 'wind']));
  expect(ids(sent('MLRNGeoJSONSource'))).toEqual(ids(before.sources).sort());
  const below = new Map(sent('MLRNLayer').map(({ id, afterId }) => [id, afterId]));
  expect(ids(before.layers).map((id) => below.get(id))).toEqual([
    undefined,
    ...ids(before.layers).slice(0, -1),
  ]);
  expect(nativeStyleFaults(before)).toEqual([]);

  const stringify = jest.spyOn(JSON, 'stringify');
  for (let i = 0; i < 8; i++) await step('increment');
  expect(screen.getByTestId('time-label')).toHaveTextContent(/\+3 h · Forecast/);
  await step('decrement');
  expect(screen.getByTestId('time-label')).toHaveTextContent(/\+2 h/);
  expect(scene().sources.every((source, i) => source === before.sources[i])).toBe(true);
  expect(stringify.mock.calls.some(([value]) => value?.type === 'FeatureCollection')).toBe(false);
  stringify.mockRestore();
});
