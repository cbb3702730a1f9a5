import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MPH_PER_KNOT } from '../../../core/quantities';
import { runSliced } from '../../../core/slices';
import { fetchPointForecasts, parseForecasts } from '../../../core/sources/ndfd';
import { HOUR_MS } from '../../../core/time';
import { forecastXml } from '../../../dev/sources/map/ndfd';
import { hasSamples, sampleText } from '../../support/samples';
import { recording, reply, testServices } from '../../support/services';

const begin = Date.UTC(2026, 8, 27, 1);
const PERIOD = { begin, end: begin + 3 * HOUR_MS };
const QUERY = new URL(
  'http://localhost/?listLatLon=40,-100&begin=2026-09-27T01:00Z&end=2026-09-27T04:00Z',
);
const MILD = { temp: 20, cloud: 0, wind: 10 * MPH_PER_KNOT, windFrom: 270 };

const parse = (xml: string, period = PERIOD) => runSliced(parseForecasts(xml, period));

test.skipIf(!hasSamples)('the recorded reply has one point on land and five empty', async () => {
  const xml = sampleText('map/ndfd/listLatLon-temp.xml');
  const points = await parse(xml);
  expect(points.map(({ temp }) => temp.length)).toEqual([0, 0, 4, 0, 0, 0]);
  expect(points[2]).toEqual({
    lat: 33,
    lon: -117,
    temp: [80, 77, 73, 71].map((value, hour) => ({ time: begin + hour * HOUR_MS, value })),
    cloud: [],
    windSpeed: [],
    windFrom: [],
  });
  expect((await parse(xml, { begin, end: Infinity }))[2]!.temp).toHaveLength(64);
});

test('values keep their own hours around gaps, and zero is a value', async () => {
  const weather = fc.record({
    temp: fc.integer({ min: -60, max: 125 }),
    cloud: fc.nat(100),
    wind: fc.nat(120).map((knots) => knots * MPH_PER_KNOT),
    windFrom: fc.nat(35).map((tens) => tens * 10),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.option(weather), { minLength: 4, maxLength: 4 }),
      async (hours) => {
        const [point] = await parse(
          forecastXml(QUERY, (_, time) => hours[(time - begin) / HOUR_MS]!),
        );
        const series = (name: keyof typeof MILD) =>
          hours.flatMap((hour, i) =>
            hour ? { time: begin + i * HOUR_MS, value: hour[name] } : [],
          );
        expect(point).toMatchObject({
          temp: series('temp'),
          cloud: series('cloud'),
          windSpeed: series('wind'),
          windFrom: series('windFrom'),
        });
      },
    ),
  );
});

test('each series follows its own units and time layout', async () => {
  const later =
    '<time-layout><layout-key>later</layout-key><start-valid-time>2026-09-26T21:00:00-06:00</start-valid-time></time-layout>';
  const xml = forecastXml(QUERY, () => MILD)
    .replace('Fahrenheit', 'Celsius')
    .replace('knots', 'furlongs')
    .replace(/(percent" time-layout=")[^"]*/, '$1later')
    .replace('</time-layout>', `</time-layout>${later}`);
  const [point] = await parse(xml);
  expect(point!.temp[0]).toEqual({ time: begin, value: 68 });
  expect(point!.windSpeed).toEqual([]);
  expect(point!.cloud).toEqual([{ time: begin + 2 * HOUR_MS, value: 0 }]);
});

test('a reply that is cut short anywhere is refused', async () => {
  const xml = forecastXml(QUERY, () => MILD);
  await fc.assert(
    fc.asyncProperty(fc.nat(xml.length - 1), async (length) => {
      await expect(parse(xml.slice(0, length))).rejects.toThrow('not a whole forecast');
    }),
  );
});

test('an error page from the first host leads to the second, with times in UTC', async () => {
  const { fetch, urls } = recording(async (url) =>
    reply(
      url.includes('graphical') ? '<error>No data</error>' : forecastXml(new URL(url), () => MILD),
    ),
  );
  const context = { services: testServices({ fetch }) };
  const points = await fetchPointForecasts(context, [{ lat: 39.7392, lon: -104.9903 }], PERIOD);
  expect(points).toMatchObject([{ lat: 39.74, lon: -104.99 }]);
  expect(urls[1]).toMatch(/^https:\/\/digital\.weather\.gov\/.*&begin=2026-09-27T01:00:00Z&/);
});
