import { expect, test } from 'vitest';
import { SOURCE_IDS, sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { checkLive } from '../../scripts/live/check';
import { findPlace } from '../../scripts/live/findPlace';
import { SAMPLE_NOW } from '../support/preview';
import { remembering, reply } from '../support/services';

const now = () => SAMPLE_NOW;
const sampleWeather = remembering(sampleFetch({ now, scenario: 'rainLater' }));

/** `changes` turns a source's sample text into the reply that it gives. */
async function check(text, changes = {}) {
  const [lines, requests] = [[], []];
  async function fetch(url, options) {
    requests.push({ url, ...options });
    const sample = await sampleWeather(url, options);
    return changes[sourceOf(url)]?.(await sample.text()) ?? sample;
  }
  const print = (line) => lines.push(line.replace(/ {2,}/, ': '));
  const contact = 'me@example.com';
  const exitCode = await checkLive(text, { fetch, now, contact, mapboxToken: null, print });
  const [heading, ...verdicts] = lines;
  const notFine = verdicts.filter((line) => !line.endsWith(': fine'));
  return { exitCode, heading, verdicts, notFine, requests };
}

test('sound sources are each asked once, under the app’s name, and are fine', async () => {
  const { exitCode, heading, verdicts, notFine, requests } = await check('Dover, DE');
  expect([exitCode, heading, notFine]).toEqual([0, 'Dover, DE (39.1582,-75.5244)', []]);
  expect(verdicts).toHaveLength(SOURCE_IDS.length);
  expect(new Set(requests.map(({ url }) => sourceOf(url)))).toEqual(new Set(SOURCE_IDS));
  expect(new Set(requests.map(({ url, body }) => url + body)).size).toBe(requests.length);
  for (const { headers } of requests) {
    expect(headers['User-Agent']).toMatch(/^Plainair\/[\d.]+ \(me@example\.com\)$/);
  }
});

test('each line says what differed, even where the app would only show a dash', async () => {
  const { exitCode, notFine } = await check('Dover, DE', {
    hourly: (text) => reply(text.replaceAll('"isDaytime"', '"daytime"')),
    grid: (text) => reply(text.replaceAll('km_h-1', 'm_s-1')),
    discussion: () => reply('', 410),
    uv: () => Promise.reject(new TypeError('fetch failed', { cause: new Error('ENOTFOUND') })),
  });
  expect(notFine).toEqual([
    'Hourly forecast: FAILED: properties.periods.0.isDaytime: Invalid input: expected boolean, received undefined',
    'Forecast grid (charts): DIFFERS: no wind',
    'Forecaster notes: FAILED: Status 410',
    'UV index: FAILED: fetch failed: ENOTFOUND',
  ]);
  expect(exitCode).toBe(1);
});

test('a source is not blamed for the one that it needs', async () => {
  const { notFine } = await check('Dover, DE', { airports: () => reply('', 400) });
  expect(notFine).toEqual([
    'Airport list: FAILED: Status 400',
    'METARs: not checked: needs Airport list',
    'TAFs: not checked: needs Airport list',
  ]);
});

test('a source that does not cover the place is no failure', async () => {
  const { exitCode, notFine } = await check('Honolulu, HI');
  expect(notFine).toEqual(['Forecast rain: not covered here']);
  expect(exitCode).toBe(0);
});

test.each(['dover delaware', '19901', '39.158168,-75.524368', ' 39.1582, −75.5244 '])(
  '"%s" is Dover',
  async (text) => {
    expect(await findPlace(text)).toMatchObject({ name: 'Dover, DE', lat: 39.1582, lon: -75.5244 });
  },
);

test.each(['', 'Xyzzy', '39.1582,75.5244', '1.2.3,4'])('"%s" sends nothing', async (text) => {
  const { exitCode, heading, requests } = await check(text);
  expect([exitCode, requests]).toEqual([2, []]);
  expect(heading).toContain('Give a US town, ZIP code or lat,lon');
});
