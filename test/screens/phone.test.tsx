/** The whole app from the phone's own entry and services, with only native modules stood in for. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  AccessibilityInfo,
  Appearance,
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  PixelRatio,
  Platform,
  StyleSheet,
} from 'react-native';
import { widgetLink } from '../../core/widgets/links';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { files } from '../../platform/files';
import { LOOKS } from '../../theme';
import { standInForMapLibre } from '../support/mapLibreModules';
import { SAMPLE_NOW } from '../support/preview';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-background-task', () => ({ async registerTaskAsync() {} }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline() {}, setConfigurationParameterEnum() {} }),
}));

const PATIENT = { timeout: 60_000 };
const allowed = async () => ({ granted: true, canAskAgain: true });
const location = {
  getForegroundPermissions: jest.fn(allowed),
  requestForegroundPermissions: allowed,
  getPosition: async () => ({ coordinates: { latitude: 39.80171234, longitude: -89.64371234 } }),
  geocode: async () => [
    {
      coordinates: { latitude: 64.1466, longitude: -21.9426 },
      city: null,
      name: 'Reykjavik',
      country: 'Iceland',
      isoCountryCode: 'IS',
    },
  ],
};

const getLinkingURL = jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL');

let App;

beforeAll(() => {
  jest.useFakeTimers({ now: SAMPLE_NOW });
  const faultOf = (source) => (['radar', 'terrain'].includes(source) ? '404' : undefined);
  globalThis.fetch = jest.fn(sampleFetch({ now: Date.now, scenario: 'fair', faultOf }));
  globalThis.expo.modules.LocationModuleNext = location;
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  // As Android answers before it has looked.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'unknown',
    isConnected: false,
  });
  const registered = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

  // Metro gives `require` its `context`, and Jest does not.
  const everyRequire = Object.getPrototypeOf(require);
  everyRequire.context = getMockContext;
  jest.requireActual('../../index');
  delete everyRequire.context;

  App = registered.mock.calls.find(([name]) => name === 'main')[1]();
});

async function launch(link = null) {
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  await render(<App />);
}

const shows = (text) => screen.findByText(text, {}, PATIENT);
const press = async (text) => fireEvent.press(await shows(text));
const layOut = (view) =>
  fireEvent(view, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
const send = (event, payload) => act(() => DeviceEventEmitter.emit(event, payload));

// One phone's story: each launch finds what the last one stored.
describe('on a phone', () => {
  test('first launch finds the phone, names the app, keeps no cookie and leaves no way back', async () => {
    await launch();
    await press('Use my location');
    await shows('Next 24 hours');
    expect(router.canGoBack()).toBe(false);
    expect(fetch.mock.calls[0][0]).toBe('https://api.weather.gov/points/39.8017,-89.6437');
    for (const [, { headers, credentials }] of fetch.mock.calls) {
      expect(headers['User-Agent']).toMatch(/^Plainair\//);
      expect(credentials).toBe('omit');
    }
  });

  test('a lost connection is shown and spoken', async () => {
    await launch();
    await shows('Next 24 hours');
    await send('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
    await shows(/^Offline, showing data from/);
    expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(/^Offline/);
    await send('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('on Android, a unit takes its figure’s line height, and a tab’s grows only as its letters do', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
    await launch();
    const [unit] = await screen.findAllByText('mph', {}, PATIENT);
    const heights = [unit, screen.getByText('Home')].map(
      ({ props }) => StyleSheet.flatten(props.style).lineHeight,
    );
    expect(heights).toEqual(Platform.OS === 'android' ? [undefined, 9] : [15, 15]);
  });

  test('a widget’s link opens its screen from a cold start, with Home behind it', async () => {
    await launch(widgetLink('NerdBoard', 'device'));
    await shows('Dew point');
    await act(() => router.back());
    await shows('Next 24 hours');
    expect(router.canGoBack()).toBe(false);
  });

  test('the chosen look reaches the system', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launch('plainair://settings');
    await press('Dark');
    await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
    expect(setColorScheme).toHaveBeenNthCalledWith(1, 'auto');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(LOOKS.dark.page);
  });

  test('search results include the geocoder’s, and end above the keyboard', async () => {
    await launch('plainair://places');
    const field = await screen.findByTestId('place-search', {}, PATIENT);
    await fireEvent.changeText(field, 'Reykjavik');
    await shows('Iceland');

    const page = field.parent.parent;
    await layOut(page);
    await send(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 500 },
    });
    expect(page).toHaveStyle({ paddingBottom: 344 });
  });

  test('the Map tab loads MapLibre, which no launch has needed', async () => {
    standInForMapLibre();
    await launch(widgetLink('StateMap', 'device'));
    await layOut(await screen.findByTestId('map-screen', {}, PATIENT));
    expect(await screen.findByTestId('native-map-view')).toBeOnTheScreen();
  });

  test('a permission that has gone leads to Pick a city, where the geocoder still answers', async () => {
    location.getForegroundPermissions.mockResolvedValue({ granted: false, canAskAgain: true });
    await launch();
    expect(await shows('No places yet')).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByTestId('place-search'), 'Reykjavik, Iceland');
    await shows('Iceland');
  });
});

test('a file is replaced whole, listed and removed', async () => {
  await files.write('model.CO', Uint8Array.of(1, 2, 3));
  await files.write('model.CO', Uint8Array.of(4, 5));
  expect([...(await files.read('model.CO'))]).toEqual([4, 5]);
  expect(await files.list()).toMatchObject([{ name: 'model.CO', bytes: 2 }]);
  await files.remove('model.CO');
  expect(await files.read('model.CO')).toBeNull();
});
