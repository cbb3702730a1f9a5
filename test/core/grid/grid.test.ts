import { sum } from 'd3-array';
import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, test } from 'vitest';
import { hourlyResource } from '../../../core/forecast/resources';
import { chartPanels, readingWords } from '../../../core/grid/panels';
import { gridResource } from '../../../core/grid/resources';
import { fetchGrid } from '../../../core/sources/nws/grid';
import { cacheOf } from '../../../core/storage/cache';
import { HOUR_MS } from '../../../core/time';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { SPRINGFIELD } from '../../support/places';
import { nwsSample } from '../../support/sampleNws';
import { hasSamples, samplesIn } from '../../support/samples';
import { reply, testServices } from '../../support/services';

const NOW = Date.parse('2026-01-10T12:20:00Z');
const ZONE = 'America/Chicago';

const read = (body, now = NOW) =>
  fetchGrid(
    { services: testServices({ fetch: async () => reply(body), now: () => now }) },
    '',
    'here',
  );

/** Each interval is its first hour counted from now, its duration and its value. */
const layer = (unit, ...intervals) => ({
  uom: unit && `wmoUnit:${unit}`,
  values: intervals.map(([hour, duration, value]) => ({
    validTime: `${moment.utc(NOW).startOf('hour').add(hour, 'hours').format()}/${duration}`,
    value,
  })),
});
const gridOf = (layers) => read({ properties: { updateTime: '2026-01-10T09:00:00Z', ...layers } });
const chartsOf = async (layers, units = 'us') =>
  chartPanels(await gridOf(layers), NOW, ZONE, units);
const summaries = ({ panels }) => Object.fromEntries(panels.map((p) => [p.title, p.summary]));

test('three 6-hour snow amounts add up to 8.2 in, apart from their melted water', async () => {
  const layers = {
    snowfallAmount: layer(
      'mm',
      [0, 'PT6H', 63.5],
      [6, 'PT6H', 116.8],
      [12, 'PT6H', 27.9],
      [18, 'P2D', 0],
    ),
    quantitativePrecipitation: layer('mm', [0, 'PT18H', 17.78], [18, 'P2D', 0]),
  };
  const charts = await chartsOf(layers);
  expect(summaries(charts)).toEqual({
    Snow: '8.2 in altogether',
    Precipitation: '0.70 in altogether',
  });
  expect(charts.panels[0].notes[0]).toContain('melted');
  expect(summaries(await chartsOf(layers, 'metric')).Snow).toBe('20.8 cm altogether');
});

test('an amount that began before now counts only its remaining hours', async () => {
  const charts = await chartsOf({
    quantitativePrecipitation: layer('mm', [-4, 'PT6H', 15.24], [2, 'P2DT1H', 0]),
  });
  expect(summaries(charts).Precipitation).toBe('0.20 in altogether');
});

test('an hour of the lightest rain does not read as dry', async () => {
  const { panels } = await chartsOf({ quantitativePrecipitation: layer('mm', [0, 'PT6H', 0.254]) });
  expect(readingWords(panels[0].series[0].values[0], panels[0], 'us')).toBe('0.002 in');
});

test('readings that the office leaves empty are named, and get no chart', async () => {
  const { panels, leftOut } = await chartsOf({
    temperature: layer('degC', [0, 'P3D', 0]),
    apparentTemperature: layer('degC', [0, 'P3D', null]),
    dewpoint: layer('K', [0, 'P3D', 270]),
    visibility: { values: [] },
    skyCover: 'broken',
  });
  expect(summaries({ panels })).toEqual({ Temperature: '32°' });
  expect(leftOut).toMatch(
    /: feels like, dew point, humidity, cloud cover, .*, ceiling and pressure$/,
  );
});

test('a forecast that ends early leaves a gap and says so', async () => {
  const { panels } = await chartsOf({ visibility: layer('m', [0, 'P1DT1H', 16093.44]) });
  const { values } = panels[0].series[0];
  expect(values.map(({ value }) => value)).toEqual([
    ...Array(25).fill(10),
    ...Array(23).fill(null),
  ]);
  expect(panels[0].notes).toEqual(['Forecast only until Sun 7 am']);
  expect(readingWords(values[30], panels[0], 'us')).toBe('Not forecast');
});

test('a negative ceiling means that there is none', async () => {
  const { panels } = await chartsOf({
    ceilingHeight: layer('m', [0, 'PT1H', -30.48], [1, 'P2D', 304.8]),
  });
  expect(panels[0].summary).toBe('1,000 ft');
  expect(readingWords(panels[0].series[0].values[0], panels[0], 'us')).toBe('None');
  const clear = await chartsOf({ ceilingHeight: layer('m', [0, 'P2D', -30.48]) });
  expect(summaries(clear)).toEqual({ Ceiling: 'None expected' });
});

test('pressure with no unit is drawn only where it could be inches', async () => {
  const charts = await chartsOf({ pressure: layer(null, [0, 'PT1H', 1013], [1, 'P2D', 29.92]) });
  expect(summaries(charts)).toEqual({ Pressure: '29.92 inHg' });
});

test('hours that have ended are dropped from a cached grid', async () => {
  const grid = await gridOf({ temperature: layer('degC', [0, 'PT3H', -40], [3, 'P3D', 20]) });
  expect(summaries(chartPanels(grid, NOW + 3 * HOUR_MS, ZONE, 'us'))).toEqual({
    Temperature: '68°',
  });
  expect(chartPanels(grid, NOW + 80 * HOUR_MS, ZONE, 'us').panels).toEqual([]);
});

test('a grid with no hour still to come fails, and one of endless hours stays small', async () => {
  await expect(gridOf({ temperature: layer('degC', [-9, 'PT9H', 5]) })).rejects.toMatchObject({
    kind: 'shape',
  });
  const { hours } = await gridOf({
    temperature: layer('degC', [0, 'P99999999D', 5], [0, 'soon', 9]),
  });
  expect(hours.temp).toEqual(Array(216).fill(41));
});

test('spreading amounts over their hours keeps their total', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.integer({ min: 1, max: 12 }), fc.nat(2000)), {
        minLength: 1,
        maxLength: 16,
      }),
      async (amounts) => {
        const intervals = amounts.map(([hours, tenths], index) => [
          sum(amounts.slice(0, index), ([before]) => before),
          `PT${hours}H`,
          tenths / 10,
        ]);
        const { hours } = await gridOf({ snowfallAmount: layer('mm', ...intervals) });
        expect(sum(hours.snow)).toBeCloseTo(sum(intervals, ([, , mm]) => mm) / 25.4, 2);
      },
    ),
  ));

test('the sample grid agrees with the sample hourly forecast', async () => {
  const now = () => NOW;
  const cache = cacheOf(testServices({ now, fetch: sampleFetch({ now, scenario: 'snow' }) }));
  const { body: grid } = await cache.get(gridResource(SPRINGFIELD));
  const { body: hourly } = await cache.get(hourlyResource(SPRINGFIELD));
  expect(grid.hours.temp.slice(0, 48)).toEqual(hourly.periods.slice(0, 48).map(({ temp }) => temp));
  expect(sum(grid.hours.snow)).toBeGreaterThan(1);
});

describe.skipIf(!hasSamples)('recorded grids', () => {
  const degrees = (c) => c * 1.8 + 32;
  const inches = (mm, hours) => mm / 25.4 / hours;
  const EXPECTED = {
    temp: ['temperature', degrees],
    feelsLike: ['apparentTemperature', degrees],
    dewpoint: ['dewpoint', degrees],
    humidity: ['relativeHumidity', Number],
    cloud: ['skyCover', Number],
    wind: ['windSpeed', (kmh) => kmh / 1.609],
    gust: ['windGust', (kmh) => kmh / 1.609],
    pop: ['probabilityOfPrecipitation', Number],
    qpf: ['quantitativePrecipitation', inches],
    snow: ['snowfallAmount', inches],
    ice: ['iceAccumulation', inches],
    thunder: ['probabilityOfThunder', Number],
    visibility: ['visibility', (meters) => meters / 1609],
    ceiling: ['ceilingHeight', (meters) => (meters < 0 ? -1 : meters / 0.3048)],
    pressure: ['pressure', Number],
  };

  test.each(samplesIn('nws', /\/grid(-trimmed)?\.json$/))(
    '%s is read rightly at every hour',
    async (path) => {
      const { properties } = nwsSample(path);
      const grid = await read({ properties }, Date.parse(properties.updateTime));
      for (const [metric, [name, convert]] of Object.entries(EXPECTED)) {
        const intervals = (properties[name]?.values ?? []).map(({ validTime, value }) => {
          const [start, duration] = validTime.split('/');
          return {
            first: moment(start).diff(grid.start, 'hours'),
            length: moment.duration(duration).asHours(),
            value,
          };
        });
        for (let hour = 0; hour < 216; hour++) {
          const sent = intervals.find(
            ({ first, length }) => first <= hour && hour < first + length,
          );
          const value = grid.hours[metric][hour] ?? null;
          if (sent?.value == null) expect(value).toBeNull();
          else {
            expect(Math.abs((value ?? NaN) - convert(sent.value, sent.length))).toBeLessThan(
              convert === inches ? 0.0003 : 0.0051,
            );
          }
        }
      }
    },
  );

  test('Guam forecasts no snow, ice, visibility, ceiling or pressure', async () => {
    const body = nwsSample('nws/relative-guam/grid.json');
    const now = Date.parse(body.properties.updateTime);
    expect(chartPanels(await read(body, now), now, 'Pacific/Guam', 'us').leftOut).toMatch(
      /: snow, ice, visibility, ceiling and pressure$/,
    );
  });
});
