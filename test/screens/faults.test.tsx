/** What the screens say of a fault. test/faults/ takes the data behind them through every kind. */
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { chooseStation } from '../../core/climate/stationChoice';
import { activatePlace, deletePlace } from '../../core/places/savedPlaces';
import { changeSettings } from '../../core/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time';
import { sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, SPRINGFIELD, storeOf } from '../support/places';
import { SAMPLE_NOW } from '../support/preview';
import { renderApp } from '../support/renderApp';
import { recording } from '../support/services';

const UNAVAILABLE = 'Data unavailable right now';
const PATIENT = { timeout: 30_000 };

const sees = (text) => screen.findByText(text, {}, PATIENT);
const pressRetry = () => fireEvent.press(screen.getByText('Retry'));
const loses = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull(), PATIENT);

async function open(path, { faults = {}, ...overrides } = {}) {
  const clock = { now: SAMPLE_NOW };
  const now = () => clock.now;
  const faultOf = (source) => faults[source];
  const { fetch, urls } = recording(sampleFetch({ now, scenario: 'rainLater', faultOf }));
  const services = await renderApp(path, { now, fetch, ...overrides });
  return {
    services,
    requestsTo: (source) => urls.filter((url) => sourceOf(url) === source),
    /** The clock moves at once, and then the timers run for a while. */
    async jump(ms, waitMs = HOUR_MS) {
      clock.now += ms;
      await act(() => jest.advanceTimersByTimeAsync(waitMs));
    },
  };
}

// Sliced jobs wait in one queue, which a job left on this test's fake clock would block for good.
afterEach(() => jest.advanceTimersByTimeAsync(5000));

test.each([
  ['/', 'points', 'Home'],
  ['/', 'forecast', 'Next 24 hours'],
  ['/', 'hourly', /rain likely/i],
  ['/day?date=2026-05-08', 'hourly', /^Low/],
  ['/nerd/charts', 'grid', 'Charts'],
  ['/nerd/notes', 'discussion', 'Forecaster notes'],
  ['/nerd/stations', 'metar', /flight planning/],
  ['/nerd/stations/KSPN', 'taf', /METAR$/],
  ['/nerd/sun', 'uv', 'Sunrise'],
  ['/nerd/climate', 'climate', 'Climate'],
])('%s says that %s is unavailable, shows the rest, and recovers', async (path, source, rest) => {
  const faults = { [source]: '500' };
  await open(path, { faults });
  await sees(UNAVAILABLE);
  expect(screen.getAllByText(rest)).not.toEqual([]);

  delete faults[source];
  // The press ends only with its refresh, which needs the timers to run.
  await act(() => Promise.all([pressRetry(), jest.advanceTimersByTimeAsync(5000)]));
  expect(screen.queryByText(/unavailable|^Getting|^Finding/)).toBeNull();
});

test('the scorecard says that observations are unavailable, and shows its forecasts', async () => {
  const { jump } = await open('/nerd/scorecard', { faults: { observedDays: '500' } });
  await sees(/Your first row/);
  await jump(2 * DAY_MS, MINUTE_MS);
  await sees(UNAVAILABLE);
  expect(screen.getAllByText(/^\d+°$/)).toHaveLength(2);
});

test('a failing source is tried again every five minutes, and no more', async () => {
  const { jump, requestsTo } = await open('/nerd/notes', { faults: { discussion: '500' } });
  await sees(UNAVAILABLE);
  await jump(0, 21 * MINUTE_MS);
  expect(requestsTo('discussion')).toHaveLength(5 * 3);
});

test('old hours do not pass for new when only the forecast refreshes', async () => {
  const faults = {};
  const { jump } = await open('/', { faults });
  await sees('Next 24 hours');
  faults.hourly = '500';
  await jump(DAY_MS);
  await sees('Out of date, showing data from May 7, 10:10 am');
  await sees('Updated 24 hours ago');
});

test.each([-2, 2])('an open screen refreshes after the clock jumps %i days', async (days) => {
  const { jump, requestsTo } = await open('/');
  await sees('Next 24 hours');
  await jump(days * DAY_MS, MINUTE_MS);
  await jump(0, 6 * MINUTE_MS);
  expect(requestsTo('forecast')).toHaveLength(2);
  expect(screen.queryByText(/showing data from/)).toBeNull();
});

test.each([
  ['left', (services) => activatePlace(services, SPRINGFIELD.id)],
  ['deleted', (services) => deletePlace(services, DENVER.id)],
])('the late reply for a place that was %s does not show under the next', async (_, change) => {
  const faults = { points: 'slow' };
  const { services, jump, requestsTo } = await open('/', { faults, places: [DENVER, SPRINGFIELD] });
  await sees('Getting the forecast');
  delete faults.points;
  await act(() => change(services));
  await sees('Next 24 hours');
  const degrees = () =>
    screen.getAllByTestId('day-row').flatMap((row) =>
      within(row)
        .getAllByText(/°/)
        .map(({ children }) => children[0]),
    );
  const before = degrees();
  expect(requestsTo('hourly')).toHaveLength(1);

  await jump(0, MINUTE_MS);
  expect(requestsTo('hourly')).toHaveLength(2);
  expect(degrees()).toEqual(before);
});

test.each([
  ['/settings', /not saved/, (services) => changeSettings(services, { units: 'metric' })],
  ['/places', /not saved/, (services) => deletePlace(services, DENVER.id)],
  ['/nerd/scorecard', /not be saved/, async () => {}],
  ['/nerd/climate', /not (be )?saved/, (services) => chooseStation(services, SPRINGFIELD.id, '1')],
])('%s shows a save that a full store refused, until Retry works', async (path, words, change) => {
  const roomy = storeOf([SPRINGFIELD, DENVER]);
  const store = { ...roomy, setItem: () => Promise.reject(new Error('Full')) };
  const { services } = await open(path, { store });
  await act(() => change(services));
  await sees(words);

  store.setItem = roomy.setItem;
  await pressRetry();
  await loses(words);
});
