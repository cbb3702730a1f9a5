import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, test } from 'vitest';
import { fetchUvHours } from '../../../core/sources/epa';
import { cacheOf } from '../../../core/storage/cache';
import { uvResource } from '../../../core/sun/resources';
import { uvCategory, uvWords } from '../../../core/sun/uv';
import { formatInstant } from '../../../core/time';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { SPRINGFIELD, testPlace } from '../../support/places';
import { hasSamples, sampleText } from '../../support/samples';
import { recording, reply, testServices } from '../../support/services';

const read = (body, zone = 'America/Chicago') =>
  fetchUvHours(
    { services: testServices({ fetch: async () => reply(body) }) },
    { zip: '62701' },
    zone,
  );
const row = (DATE_TIME, UV_VALUE) => ({ DATE_TIME, UV_VALUE });

test('each index has its category', () => {
  expect([0, 2, 3, 5, 6, 7, 8, 10, 11, 15].map((index) => uvCategory(index).name).join()).toBe(
    'Low,Low,Moderate,Moderate,High,High,Very high,Very high,Extreme,Extreme',
  );
});

test('only readable rows of the date that most share are kept, in order', async () => {
  const hours = await read([
    row('JUL/09/2026 12 PM', 9),
    row('Jul/09/2026 11 AM', 7),
    row('Jul/09/2026 01 PM', null),
    row('Jul/08/2026 08 PM', 0),
    row('Jul/39/2026 02 PM', 8),
    row('noon', 8),
  ]);
  expect(hours).toEqual([
    { time: Date.parse('2026-07-09T16:00Z'), index: 7 },
    { time: Date.parse('2026-07-09T17:00Z'), index: 9 },
  ]);
});

test('the peak names its date, which may be tomorrow or long past', () => {
  const hours = [{ time: Date.parse('2026-07-09T18:00Z'), index: 9 }];
  const on = (today) => uvWords(hours, today, 'America/Chicago');
  expect(on('2026-07-09')).toEqual({ peak: '9, very high', when: 'The peak today, at 1 pm' });
  expect(on('2026-07-08').when).toBe('The peak tomorrow, at 1 pm');
  expect(on('2026-07-12').when).toBe('The peak on Jul 9, at 1 pm');
});

test('a peak that lasts names its first hour and its last', () => {
  const hours = [2, 3, 3, 3, 2].map((index, hour) => ({
    time: Date.parse(`2026-07-09T1${5 + hour}:00Z`),
    index,
  }));
  expect(uvWords(hours, '2026-07-09', 'America/Chicago').when).toBe(
    'The peak today, between 11 am and 1 pm',
  );
});

test('any hour of any date is read on the place’s clock', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(20_000), async (hours) => {
      const time = moment.parseZone('2026-01-01T00:00-10:00').add(hours, 'hours');
      const sent = [row(time.format('MMM/DD/YYYY hh A'), 3)];
      expect(await read(sent, 'Pacific/Honolulu')).toEqual([{ time: time.valueOf(), index: 3 }]);
    }),
  ));

test.each([reply({ error: 'Unknown' }), reply([]), reply('', 404)])(
  'after a refused ZIP code (%#) the town is asked for, never what the user typed',
  async (refusal) => {
    const { fetch, urls } = recording(async (url) =>
      url.includes('/ZIP/') ? refusal : reply([row('Jul/09/2026 12 PM', 9)]),
    );
    const place = {
      ...testPlace('Santa Fe, NM', 35.687, -105.9378, 'America/Denver'),
      name: 'Mom',
      town: '12 Canyon Road',
    };
    const { body } = await cacheOf(testServices({ fetch })).get(uvResource(place));
    expect(body).toHaveLength(1);
    expect(urls).toEqual([
      expect.stringMatching(/UVHOURLY\/ZIP\/875\d\d\/JSON$/),
      'https://data.epa.gov/dmapservice/getEnvirofactsUVHOURLY/CITY/Santa%20Fe/STATE/NM/JSON',
    ]);
  },
);

test('the sample world has strong sun on a fair day in June', async () => {
  const now = () => Date.parse('2026-06-21T15:00Z');
  const services = testServices({ now, fetch: sampleFetch({ now, scenario: 'fair' }) });
  const { body } = await cacheOf(services).get(uvResource(SPRINGFIELD));
  expect(Math.max(...body.map(({ index }) => index))).toBeGreaterThan(7);
});

describe.skipIf(!hasSamples)('recorded replies', () => {
  test.each([
    ['hourly-city-phoenix-az', 'America/Phoenix', '0012444321'],
    ['hourly-zip-20050', 'America/New_York', '001211121000'],
    ['hourly-zip-33101', 'America/New_York', '012355653100'],
  ])('%s is read rightly', async (name, zone, indexes) => {
    const hours = await read(sampleText(`epa/${name}.json`), zone);
    expect(hours.map(({ index }) => index).join('')).toBe(indexes);
    expect(formatInstant(hours[0].time, zone, 'YYYY-MM-DD H')).toBe('2026-11-05 7');
    expect(hours.at(-1).time).toBe(Date.parse('2026-11-05T23:00Z'));
  });

  test.each(['error-zip-00000', 'daily-zip-33101'])('%s is not taken for hours', async (name) => {
    await expect(read(sampleText(`epa/${name}.json`))).rejects.toMatchObject({ kind: 'shape' });
  });
});
