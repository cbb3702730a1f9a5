import { describe, expect, test } from 'vitest';
import { decodeMetar } from '../../../core/aviation/metar';
import { metarsResource, tafsResource } from '../../../core/aviation/resources';
import { decodeTaf } from '../../../core/aviation/taf';
import { observationsResource } from '../../../core/forecast/resources';
import { fetchAirports, fetchMetars, fetchTafs } from '../../../core/sources/awc';
import { cacheOf } from '../../../core/storage/cache';
import { MINUTE_MS } from '../../../core/time';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { airportsNear } from '../../../dev/world/airports';
import { SCENARIOS } from '../../../dev/world/scenarios';
import { SPRINGFIELD } from '../../support/places';
import { decodeSample, figuresIn, linesOf, toMph } from '../../support/sampleReports';
import { hasSamples, samplesIn, sampleText } from '../../support/samples';
import { answering, recording, reply, testServices } from '../../support/services';

const now = () => Date.parse('2026-05-07T15:10Z');
const sampleCache = (scenario = 'fair') =>
  cacheOf(testServices({ now, fetch: sampleFetch({ now, scenario }) }));
const idsOf = (airports) => airports.map(({ id }) => id);

/** The sample service, with some airports' reports held back. */
function silencing(isSilent) {
  const answer = sampleFetch({ now, scenario: 'fair' });
  return recording((url, options) =>
    answer(
      url.replace(/[A-Z]{4}/g, (id) => (isSilent(id) ? '' : id)),
      options,
    ),
  );
}

describe.skipIf(!hasSamples)('recorded replies', () => {
  test('the airport list leaves out a field that sends no reports', async () => {
    const context = answering(sampleText('awc/charlotte-stationinfo.json'));
    const airports = await fetchAirports(context, { west: -82, south: 34, east: -80, north: 36 });
    expect(airports).toHaveLength(12);
    expect(idsOf(airports)).not.toContain('KPYG');
    expect(airports[1]).toEqual({
      id: 'KCLT',
      name: 'Charlotte/Douglas Intl',
      lat: 35.22254,
      lon: -80.95432,
    });
  });

  test.each([
    ['charlotte-metar-KCLT', { KCLT: '2026-10-07T15:52Z' }],
    ['metar-KJFK', { KJFK: '2026-06-10T05:51Z' }],
    ['metar-KMCO-KTPA', { KTPA: '2026-10-07T15:53Z', KMCO: '2026-10-07T16:07Z' }],
  ])('%s gives each airport’s latest report, in the order asked', async (name, times) => {
    const metars = await fetchMetars(answering(sampleText(`awc/${name}.json`)), Object.keys(times));
    expect(metars).toEqual(
      Object.entries(times).map(([stationId, time]) => ({
        stationId,
        time: Date.parse(time),
        raw: expect.stringContaining(`${stationId} ${time.slice(8).replace(/[T:]/g, '')}`),
      })),
    );
  });

  test('every row’s wind and visibility decode as the service has them', () => {
    const rows = samplesIn('awc', /metar.*json$/).flatMap((path) => JSON.parse(sampleText(path)));
    expect(rows).toHaveLength(22);
    for (const { rawOb, wdir, wspd, visib } of rows) {
      expect(figuresIn(decodeSample(decodeMetar, rawOb)[0].lines)).toMatchObject({
        wind: `${wdir},${toMph(wspd)}`,
        miles: parseFloat(visib),
        isAtLeast: visib === '10+',
      });
    }
  });

  test('a forecast is known as amended though its text does not say so', async () => {
    const context = answering(sampleText('awc/charlotte-taf-KCLT.json'));
    const [taf, ...others] = await fetchTafs(context, ['KAKH', 'KCLT']);
    expect(others).toEqual([]);
    expect(taf).toMatchObject({
      stationId: 'KCLT',
      time: Date.parse('2026-10-07T15:52Z'),
      isAmended: true,
    });
    const [, period] = decodeTaf(taf, { units: 'us', zone: 'America/New_York' });
    expect(period.title).toBe('Wed 12 pm to Thu 2 pm');
    expect(figuresIn(period.lines)).toEqual({
      wind: '220,3',
      miles: 6,
      isAtLeast: true,
      clouds: 'FEW25000',
    });
  });
});

test('a 204 means that no airport has a forecast, which is no failure', async () => {
  expect(await fetchTafs(answering('', 204), ['KAAA'])).toEqual([]);
});

test.each(['<html>Bad Gateway</html>', { status: 'error' }, [{ id: 'KAAA' }]])(
  'a 200 with %j is a failure',
  async (body) => {
    await expect(fetchTafs(answering(body), ['KAAA'])).rejects.toMatchObject({ kind: 'shape' });
  },
);

test('a buoy and a faulty row do not cost an airport its place', async () => {
  const site = { site: 'Somewhere', lat: 40, lon: -90, siteType: ['METAR'] };
  const rows = [
    { ...site, icaoId: null },
    { ...site, icaoId: 'KAAA', lat: null },
    { ...site, icaoId: 'KBBB' },
  ];
  const box = { west: -91, south: 39, east: -89, north: 41 };
  expect(idsOf(await fetchAirports(answering(rows), box))).toEqual(['KBBB']);
});

test.each([
  ['a city', SPRINGFIELD],
  ['the Nevada desert', { lat: 38.6, lon: -116.4 }],
  ['the Arctic coast', { lat: 71.29, lon: -156.79 }],
])('the nearest five are found from %s', async (_, point) => {
  const { body } = await sampleCache().get(metarsResource(point));
  expect(idsOf(body)).toEqual(idsOf(await airportsNear(point, 5)));
});

test('silent airports give way to the next nearest', async () => {
  const nearest = idsOf(await airportsNear(SPRINGFIELD, 17));
  const { fetch } = silencing((id) => nearest.slice(1, 13).includes(id));
  const { body } = await cacheOf(testServices({ now, fetch })).get(metarsResource(SPRINGFIELD));
  expect(idsOf(body)).toEqual([nearest[0], ...nearest.slice(13)]);
});

test('a search in the Aleutians looks on both sides of 180°, in boxes that do not cross it', async () => {
  const { fetch, urls } = recording(async () => reply('', 204));
  const search = cacheOf(testServices({ fetch })).get(metarsResource({ lat: 51.88, lon: -176.66 }));
  await expect(search).rejects.toThrow('No airport is reporting');
  const boxes = urls.map((url) => new URL(url).searchParams.get('bbox').split(',').map(Number));
  expect(
    boxes.every(
      ([south, west, north, east]) => south < north && -180 <= west && west < east && east <= 180,
    ),
  ).toBe(true);
  expect(boxes.some(([, west]) => west > 0)).toBe(true);
});

test('reports are kept for 10 minutes, and outlast an outage in which every airport is silent', async () => {
  let minutes = 0;
  const { fetch, urls } = silencing(() => minutes > 0);
  const cache = cacheOf(testServices({ fetch, now: () => now() + minutes * MINUTE_MS }));
  const first = await cache.get(metarsResource(SPRINGFIELD));
  urls.length = 0;
  minutes = 9;
  await cache.get(metarsResource(SPRINGFIELD));
  expect(urls).toEqual([]);
  minutes = 10;
  expect(await cache.get(metarsResource(SPRINGFIELD))).toEqual(first);
  expect(urls[0]).toContain('/metar?ids=');
});

test.each(Object.keys(SCENARIOS))(
  'in the %s sample, reports decode in full and match Home',
  async (scenario) => {
    const cache = sampleCache(scenario);
    const { body: stations } = await cache.get(metarsResource(SPRINGFIELD));
    const { body: tafs } = await cache.get(tafsResource(stations));
    const { body: observations } = await cache.get(observationsResource(SPRINGFIELD));
    const lines = linesOf([
      ...stations.flatMap(({ metar }) => decodeSample(decodeMetar, metar.raw)),
      ...tafs.flatMap(({ raw }) => decodeSample(decodeTaf, raw)),
    ]);
    expect(tafs).not.toEqual([]);
    expect(lines.filter(({ meaning }) => meaning === null)).toEqual([]);
    const exact = lines.find(({ meaning }) => meaning.startsWith('Exact temperature'));
    expect(parseFloat(exact.meaning.split(' ')[2])).toBeCloseTo(observations[0].temp, 0);
  },
);
