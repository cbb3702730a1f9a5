import { range } from 'd3-array';
import { expect, test, vi } from 'vitest';
import { MAP_LAYERS } from '../../core/map/layers';
import { composeScene } from '../../core/map/scene';
import { toStage } from '../../core/map/stage';
import type { StateCode } from '../../core/places/states';
import { DASH } from '../../core/quantities';
import type { Fetch, Services } from '../../core/services';
import { cacheOf } from '../../core/storage/cache';
import { HOUR_MS } from '../../core/time';
import { pause } from '../../core/waiting';
import { sourceOf, type SourceId } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { createWorld } from '../../dev/world/weather';
import { useMapWeather, type MapWeather, type MapWeatherOptions } from '../../state/map/mapWeather';
import { useSpotWeather } from '../../state/map/spotWeather';
import { madeUpModel } from '../support/madeUpLand';
import { renderHook } from '../support/renderHook';
import { recording, reply, switchableConnectivity, testServices } from '../support/services';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));

const NOW = Date.UTC(2026, 5, 10, 18, 5);
const PROVIDENCE = { lat: 41.82, lon: -71.41, stateCode: 'RI' } as const;
const snow = sampleFetch({ now: () => NOW, scenario: 'snow' });
const modelOf = (code: StateCode) => madeUpModel(code, () => 0, 'coarse');
const model = await modelOf('RI');

function setUp(answer: Fetch = snow) {
  const { fetch, urls } = recording(answer);
  return { services: testServices({ fetch, now: () => NOW }), urls };
}

const open = (services: Services, options: Partial<MapWeatherOptions> = {}) =>
  renderHook(services, useMapWeather, {
    pin: PROVIDENCE,
    model,
    layers: ['radar'],
    look: 'light',
    units: 'us',
    pitch: 45,
    active: true,
    ...options,
  });

const failing =
  (source: SourceId): Fetch =>
  async (url, options) =>
    sourceOf(url) === source ? reply('<html>Busy</html>') : snow(url, options);

const statuses = ({ legends }: MapWeather) => legends.map(({ status }) => status).join();
const sources = ({ parts }: MapWeather) => composeScene(parts).sources;
const grayed = ({ steps }: MapWeather) =>
  steps.flatMap((step) => (step.available ? [] : step.offset));
const visible = ({ parts }: MapWeather) =>
  composeScene(parts).layers.filter(
    (layer) => layer.type === 'fill-extrusion' && layer.paint!['fill-extrusion-opacity'],
  );

test('the newest frame shows first, and playing to +6 h then loads and builds nothing', async () => {
  const { services, urls } = setUp();
  const map = open(services, { layers: MAP_LAYERS });
  const loaded = await map.until((weather) => sources(weather).length === 18 + 3);
  const first = map.results.find((weather) => sources(weather).some(({ id }) => /rain/.test(id)))!;
  expect([first.shown.offset, first.isWaiting]).toEqual(['Now', false]);
  expect(new Set(urls).size).toBe(urls.length);

  urls.length = map.results.length = 0;
  loaded.togglePlay();
  await map.until(({ playing, index }) => index === 17 && !playing);
  expect([...new Set(map.results.filter((it) => it.playing).map((it) => it.index))]).toEqual(
    range(18),
  );
  expect(new Set([loaded, ...map.results].flatMap(sources)).size).toBe(18 + 3);
  expect(urls).toEqual([]);
});

test('a layer loads only when it is on, and its memory is freed when it is off', async () => {
  const { services, urls } = setUp();
  const map = open(services, { layers: ['wind'] });
  expect(sources(await map.until((it) => statuses(it) === 'ready'))).toMatchObject([
    { id: 'wind' },
  ]);
  expect(new Set(urls.map(sourceOf))).toEqual(new Set(['mapForecast']));

  const drawings = () =>
    cacheOf(services).client.getQueriesData({
      predicate: ({ queryHash }) => /drawn/.test(queryHash),
    });
  expect(drawings()).toHaveLength(1);
  map.change({ layers: [] });
  await map.until(() => drawings().length === 0);
});

test('while hidden it starts no request and does not play', async () => {
  const { services, urls } = setUp((url, options) => pause(100).then(() => snow(url, options)));
  const map = open(services, { active: false, layers: MAP_LAYERS });
  await pause(200);
  expect(urls).toEqual([]);

  map.change({ active: true });
  (await map.until(({ isWaiting }) => !isWaiting)).togglePlay();
  map.change({ active: false });
  await pause(50);
  const asked = urls.length;
  await pause(1200);
  expect(asked).toBeLessThan(10);
  expect([urls.length, map.results.at(-1)!.index]).toEqual([asked, 0]);
});

test('while a frame loads, the last one stays with its own label', async () => {
  const { services } = setUp(async (url, options) =>
    url.includes('refd.cgi') ? pause(800).then(() => snow(url, options)) : snow(url, options),
  );
  const map = open(services);
  const present = await map.until(({ isWaiting }) => !isWaiting);
  present.setIndex(17);
  const waiting = await map.until(({ index }) => index === 17);
  expect([waiting.isWaiting, waiting.shown]).toEqual([true, present.shown]);
  expect(visible(waiting)).toEqual(visible(present));
  expect(visible(await map.until(({ shown }) => shown.offset === '+6 h'))).toHaveLength(1);
});

test('a frame that fails is grayed and stepped over', async () => {
  const { services } = setUp(async (url, options) =>
    url.includes('T17:52') ? reply('<ServiceExceptionReport/>') : snow(url, options),
  );
  const map = open(services, { layers: ['radar', 'wind'] });
  const loaded = await map.until((weather) => sources(weather).length === 17 + 1);
  expect(grayed(loaded)).toEqual(['−10 min']);
  loaded.stepBy(-1);
  await map.until(({ shown }) => shown.offset === '−20 min');
});

test.each([
  ['radar', 'failed,ready,ready,ready'],
  ['mapForecast', 'ready,failed,failed,failed'],
] as const)('%s fails alone, and Retry brings it back', async (source, expected) => {
  let answer = failing(source);
  const map = open(setUp((url, options) => answer(url, options)).services, { layers: MAP_LAYERS });
  const broken = await map.until((weather) => statuses(weather) === expected);
  expect(broken.legends.map(({ note }) => note)).toContain('Data unavailable right now');
  expect(grayed(broken)).toEqual([]);
  answer = snow;
  broken.retry();
  await map.until((weather) => statuses(weather) === 'ready,ready,ready,ready');
});

test.each([
  ['type="hourly"', 'failed,ready,ready'],
  ['type="total"', 'ready,failed,ready'],
  ['type="sustained"', 'ready,ready,failed'],
  ['type="wind"', 'ready,ready,failed'],
])('a forecast that lacks the series of %s fails only that layer', async (series, expected) => {
  const { services } = setUp(async (url, options) =>
    reply((await (await snow(url, options)).text()).replaceAll(series, 'type="other"')),
  );
  const map = open(services, { layers: ['temp', 'cloud', 'wind'] });
  expect(statuses(await map.until((it) => !statuses(it).includes('loading')))).toBe(expected);
});

test('when the model fails, only the hourly steps are grayed', async () => {
  const map = open(setUp(failing('modelRain')).services);
  const loaded = await map.until((weather) => sources(weather).length === 13);
  expect(grayed(loaded)).toEqual(['+2 h', '+3 h', '+4 h', '+5 h', '+6 h']);
});

test.each([
  ['GU', 'ready,ready', 'uncovered,ready', ['radar', 'mapForecast']],
  ['AS', 'uncovered,uncovered', 'uncovered,uncovered', []],
] as const)('%s shows and asks for only what covers it', async (stateCode, now, later, asked) => {
  const { services, urls } = setUp();
  const pin = { ...PROVIDENCE, stateCode };
  const map = open(services, { pin, model: await modelOf(stateCode), layers: ['radar', 'temp'] });
  (await map.until((weather) => statuses(weather) === now)).setIndex(17);
  await map.until((weather) => statuses(weather) === later);
  expect(new Set(urls.map(sourceOf))).toEqual(new Set(asked));
});

test('old frames show offline with their age, but never in place of a radar that fails', async () => {
  const { services } = setUp();
  const layers = ['radar', 'temp'] as const;
  await open(services, { layers }).until((weather) => sources(weather).length === 18 + 1);
  const later = { ...services, now: () => NOW + 3 * HOUR_MS };

  const offline = open({ ...later, connectivity: switchableConnectivity(false) }, { layers });
  const kept = await offline.until((weather) => sources(weather).length === 18 + 1);
  expect([kept.shown.offset, kept.fetchedAt, statuses(kept)]).toEqual(['−3 h', NOW, 'ready,ready']);

  const online = open({ ...later, fetch: failing('radar') });
  await online.until((weather) => statuses(weather) === 'failed');
  expect(online.results.flatMap(sources)).toEqual([]);
});

test('a finer model takes over with no blank, and another state shows none of this one', async () => {
  const map = open(setUp().services, { layers: ['radar', 'temp'] });
  await map.until((weather) => visible(weather).length === 2);
  map.results.length = 0;
  map.change({ model: await madeUpModel('RI') });
  await map.until((weather) => visible(weather).some(({ id }) => id.includes('full')));
  expect(new Set(map.results.map((weather) => visible(weather).length))).toEqual(new Set([2]));

  map.change({ pin: { ...PROVIDENCE, stateCode: 'CT' }, model: null });
  await map.until((weather) => sources(weather).length === 0);
});

function readSpot(answer: Fetch, time: number, kind: 'past' | 'nowcast' | 'forecast') {
  const useSpot = () =>
    useSpotWeather(model, toStage(model.stage, PROVIDENCE), { time, kind }, 'us');
  return renderHook(setUp(answer).services, useSpot, {}).until(({ isLoading }) => !isLoading);
}

test.each([
  ['past', Date.UTC(2026, 5, 10, 18)],
  ['nowcast', Date.UTC(2026, 5, 10, 18, 20)],
  ['forecast', Date.UTC(2026, 5, 10, 23)],
] as const)('with no layer on, a spot fetches the %s weather there', async (kind, time) => {
  const truth = createWorld('snow', NOW).weatherAt(PROVIDENCE, time);
  const spot = await readSpot(snow, time, kind);
  for (const name of ['temp', 'cloud', 'wind'] as const) {
    expect(Math.abs(parseFloat(spot[name]) - truth[name])).toBeLessThan(2);
  }
  expect(spot.rain === 'No rain on radar' ? 0 : parseFloat(spot.rain)).toBeCloseTo(
    truth.rainRate,
    1.7,
  );
});

test('when radar fails, a spot has a dash for rain and the rest still reads', async () => {
  const spot = await readSpot(failing('radar'), NOW, 'past');
  expect(spot).toMatchObject({ rain: DASH, wind: expect.stringMatching(/^\d+ mph$/) });
});
