import { expect, test } from 'vitest';
import {
  forecastResource,
  hourlyResource,
  observationsResource,
} from '../../../core/forecast/resources';
import { cacheOf } from '../../../core/storage/cache';
import { DAY_MS, HOUR_MS } from '../../../core/time';
import { sourceOf } from '../../../dev/sources/catalog';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { SPRINGFIELD } from '../../support/places';
import { SAMPLE_NOW } from '../../support/preview';
import { recording, reply, testServices } from '../../support/services';

/** `answer` may return nothing, to let the sample weather reply. */
function setUp(answer = () => undefined) {
  const clock = { now: SAMPLE_NOW };
  const sample = sampleFetch({ now: () => SAMPLE_NOW, scenario: 'fair' });
  const { fetch, urls } = recording(async (url, options) => {
    const usual = async () => JSON.parse(await (await sample(url, options)).text());
    return (await answer(sourceOf(url), usual)) ?? sample(url, options);
  });
  const cache = cacheOf(testServices({ fetch, now: () => clock.now }));
  const countOf = (source) => urls.filter((url) => sourceOf(url) === source).length;
  return { cache, clock, countOf };
}

test('the parts of one place share a single points lookup', async () => {
  const { cache, countOf } = setUp();
  const parts = [forecastResource, hourlyResource, observationsResource];
  await Promise.all(parts.map((resource) => cache.get(resource(SPRINGFIELD))));
  expect(['points', 'forecast', 'hourly', 'stations', 'observations'].map(countOf)).toEqual([
    1, 1, 1, 1, 1,
  ]);
});

test('a grid address that starts to answer 404 repeats the points lookup', async () => {
  const { cache, countOf } = setUp((source) =>
    source === 'hourly' && countOf('points') < 2 ? reply('', 404) : undefined,
  );
  expect((await cache.get(hourlyResource(SPRINGFIELD))).body.periods).toHaveLength(156);
  expect(countOf('points')).toBe(2);
});

test('the lookup is repeated only once', async () => {
  const { cache, countOf } = setUp((source) => (source === 'hourly' ? reply('', 404) : undefined));
  await expect(cache.get(hourlyResource(SPRINGFIELD))).rejects.toMatchObject({ status: 404 });
  expect([countOf('points'), countOf('hourly')]).toEqual([2, 2]);
});

test('a copy whose periods have all ended does not count as a good fetch', async () => {
  const { cache, clock } = setUp();
  await cache.get(forecastResource(SPRINGFIELD));
  clock.now += 9 * DAY_MS;
  expect((await cache.get(forecastResource(SPRINGFIELD))).fetchedAt).toBe(SAMPLE_NOW);
});

test('a link to another host is never followed', async () => {
  const { cache, countOf } = setUp(async (source, usual) => {
    const { properties } = await usual();
    return reply({ properties: { ...properties, forecast: 'https://api.weather.gov.example/x' } });
  });
  await expect(cache.get(forecastResource(SPRINGFIELD))).rejects.toMatchObject({ kind: 'shape' });
  expect(countOf(undefined)).toBe(0);
});

test.each([
  ['has no temperature', { temperature: { unitCode: 'wmoUnit:degC', value: null } }],
  [
    'failed its quality check',
    { temperature: { unitCode: 'degC', value: 70, qualityControl: 'X' } },
  ],
  ['comes in an unknown unit', { temperature: { unitCode: 'wmoUnit:K', value: 290 } }],
  ['is three hours old', { timestamp: new Date(SAMPLE_NOW - 3 * HOUR_MS).toISOString() }],
])('the next station is asked when the nearest report %s', async (_, fault) => {
  const stations = ['KONE', 'KTWO', 'KTHR'].map((stationIdentifier, step) => ({
    geometry: { coordinates: [SPRINGFIELD.lon, SPRINGFIELD.lat + step / 20] },
    properties: { stationIdentifier },
  }));
  const whole = {
    timestamp: new Date(SAMPLE_NOW).toISOString(),
    temperature: { unitCode: 'wmoUnit:degC', value: 20 },
    relativeHumidity: { unitCode: 'wmoUnit:percent', value: 50 },
    windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 0 },
  };
  const { cache, countOf } = setUp((source) => {
    if (source === 'stations') return reply({ features: stations });
    if (source === 'observations') {
      return reply({ properties: { ...whole, ...(countOf(source) === 1 && fault) } });
    }
  });
  const { body: reports } = await cache.get(observationsResource(SPRINGFIELD));
  expect(reports.filter(({ temp }) => temp !== null)).toMatchObject([
    { stationId: 'KTWO', temp: 68 },
  ]);
});
