import { fireEvent, getMockContext, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { renderApp } from '../support/renderApp';

/** A path, and the words or test id that show once its screen has loaded. */
const ROUTES = [
  ['/', 'Next 24 hours'],
  ['/day?date=2026-05-08', 'Hour by hour'],
  ['/map', 'map-screen'],
  ['/nerd', 'Forecaster notes'],
  ['/nerd/climate', 'climate-sentence'],
  ['/nerd/charts', 'Dew point'],
  ['/nerd/scorecard', 'Your first row will come on Saturday'],
  ['/nerd/sun', 'Extreme 11+'],
  ['/nerd/notes', 'KEY MESSAGES'],
  ['/nerd/stations', 'Nearest airports'],
  ['/nerd/stations/KSPN', 'Airport forecast'],
  ['/places', 'Saved'],
  ['/settings', 'Detail level'],
  ['/board', '4 of 4 picked'],
  ['/widget?kind=Now&place=gone', 'Next 24 hours'],
  ['/sources', 'National Weather Service'],
  ['/welcome', 'Use my location'],
  ['/+not-found', 'Next 24 hours'],
];

test.each(ROUTES)('%s renders', async (path, sign) => {
  await renderApp(path);
  await waitFor(
    () => expect(screen.queryByText(sign) ?? screen.getByTestId(sign)).toBeOnTheScreen(),
    { timeout: 30_000 },
  );
});

test('every route file is rendered above', () => {
  const patternOf = (file) =>
    file
      .replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '')
      .replace('+', '\\+')
      .replace(/\[\w+\]/, '\\w+');
  const hasRow = (file) => ROUTES.some(([path]) => path.match(`^${patternOf(file)}/?(\\?|$)`));
  const files = getMockContext('app').keys();
  expect(files.filter((file) => !hasRow(file)).sort()).toEqual([
    './(tabs)/_layout.tsx',
    './_layout.tsx',
  ]);
});

test('a screen reader hears an hourly chart’s summary and steps through its hours', async () => {
  await renderApp('/nerd/charts');
  const chart = await screen.findByLabelText(/^Wind over the next 48 hours: \d+ to \d+ mph$/);
  for (const actionName of ['increment', 'increment']) {
    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(chart).toHaveAccessibilityValue({ text: /^Thu 11 am, Wind \d+ mph, Gusts \d+ mph$/ });
});

test('screens that are mounted in the background do not read the location', async () => {
  const locator = { permission: jest.fn(async () => 'granted'), position: jest.fn() };
  AppState.currentState = 'background';
  await renderApp('/', { locator, settings: { locationMode: 'device' } });
  AppState.currentState = 'active';
  await screen.findByText('Next 24 hours');
  expect(locator.permission).not.toHaveBeenCalled();
});
