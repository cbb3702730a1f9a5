import { mean, range } from 'd3-array';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { forecastResource } from '../../../core/forecast/resources';
import { gridResource } from '../../../core/grid/resources';
import { feedScorecard } from '../../../core/scorecard/feed';
import { scorecardOf } from '../../../core/scorecard/score';
import { scoreSheetsOf, sheetFor } from '../../../core/scorecard/sheets';
import { meanWords, rowWords } from '../../../core/scorecard/words';
import { cacheOf } from '../../../core/storage/cache';
import { clearCachedEntries } from '../../../core/storage/cappedStore';
import { addDays, instantAt, localDate, startOfHour } from '../../../core/time';
import { sourceOf } from '../../../dev/sources/catalog';
import { DENVER, SPRINGFIELD } from '../../support/places';
import { testPhone } from '../../support/scorecard';
import { reply } from '../../support/services';

const ZONE = SPRINGFIELD.timeZone;
const iso = (time) => new Date(time).toISOString();

/** Each figure shows how far ahead it was forecast: a high of 60 or a low of 30, plus the days. */
const KNOWN_WEATHER = {
  async forecast(_, now) {
    const at = (day, hour) => iso(instantAt(addDays(localDate(now, ZONE), day), ZONE, hour));
    const periods = range(7).flatMap((day) => [
      { startTime: at(day, 6), endTime: at(day, 18), isDaytime: true, temperature: 60 + day },
      { startTime: at(day, 18), endTime: at(day + 1, 6), isDaytime: false, temperature: 31 + day },
    ]);
    return reply({ properties: { updateTime: iso(now), periods } });
  },
  // A hundredth of an inch in each of 72 hours.
  async grid(_, now) {
    const values = [{ validTime: `${iso(startOfHour(now))}/P3D`, value: 0.72 * 25.4 }];
    const quantitativePrecipitation = { uom: 'wmoUnit:mm', values };
    return reply({ properties: { updateTime: iso(now), quantitativePrecipitation } });
  },
  async observedDays(url) {
    const month = new URL(url).searchParams.get('month');
    const data = range(31)
      .map((day) => addDays(`2026-${month}-01`, day))
      .map((date) => ({
        date,
        max_tmpf: date === '2026-11-02' ? null : 60,
        min_tmpf: 33,
        precip: 0.04,
      }));
    return reply({ data });
  },
};

const sheetOf = async ({ services }, place = SPRINGFIELD) =>
  sheetFor(await scoreSheetsOf(services).load(), place);
const cardOf = async (app, place = SPRINGFIELD) =>
  scorecardOf(await sheetOf(app, place), localDate(app.services.now(), place.timeZone));
const column = ({ rows }, name) => rows.map((row) => row[name]);

test('ten days with a clock change, a new month and three days unopened give seven scored rows', async () => {
  const phone = testPhone(KNOWN_WEATHER);
  for (const day of ['10-26', '10-27', '10-28', '10-29', '10-30', '11-03']) {
    const { services } = phone.launch(`2026-${day}T15:00:00Z`);
    await feedScorecard(services, SPRINGFIELD);
    await clearCachedEntries(services.store);
  }
  const app = await phone.openScorecard('2026-11-04T15:00:00Z', SPRINGFIELD);
  const [high, low, precip] = (await cardOf(app)).tables;

  expect(
    column(high, 'date')
      .map((date) => date.slice(5))
      .join(' '),
  ).toBe('11-03 11-02 11-01 10-31 10-30 10-29 10-28');
  expect(column(high, 'forecast')).toEqual([66, 66, 66, 65, 64, 63, 62]);
  expect(column(high, 'daysAhead')).toEqual([6, 6, 6, 5, 4, 3, 2]);
  expect(column(high, 'error')).toEqual([6, null, 6, 5, 4, 3, 2]);
  expect(high).toMatchObject({ meanAbsoluteError: 26 / 6, daysCounted: 6 });
  expect(column(low, 'daysAhead')).toEqual([7, 7, 6, 5, 4, 3, 2]);
  expect(column(low, 'error')).toEqual([4, 4, 3, 2, 1, 0, -1]);
  expect(low.meanAbsoluteError).toBe(15 / 7);
  // November 1 has 25 hours, and no grid that was fetched covers the whole of the next two dates.
  expect(column(precip, 'forecast')).toEqual([null, null, 0.25, 0.24, 0.24, 0.24, 0.24]);
  expect(precip.meanAbsoluteError).toBeCloseTo(0.202, 6);
  expect(app.urls.filter((url) => sourceOf(url) === 'observedDays')).toHaveLength(2);

  await clearCachedEntries(app.services.store);
  expect(await cardOf(phone.launch('2026-11-04T16:00:00Z'))).toEqual(await cardOf(app));
});

test('a new user waits for tomorrow to end, by the clock of the place', async () => {
  const phone = testPhone(KNOWN_WEATHER);
  const waiting = { kind: 'waiting', firstDate: '2026-10-27' };
  const cardAt = async (time) => cardOf(await phone.openScorecard(time, SPRINGFIELD));
  expect(await cardAt('2026-10-26T15:00:00Z')).toEqual(waiting);
  expect(await cardAt('2026-10-27T23:50:00-05:00')).toEqual(waiting);
  const { tables } = await cardAt('2026-10-28T00:05:00-05:00');
  expect(tables[0].rows).toMatchObject([{ date: '2026-10-27', forecast: 61, observed: 60 }]);
});

test('any forecast fetch saves its figures, and does not wait for the grid', async () => {
  const app = testPhone({ ...KNOWN_WEATHER, grid: () => new Promise(() => {}) }).launch(
    '2026-10-26T15:00:00Z',
  );
  const { body } = await cacheOf(app.services).get(forecastResource(SPRINGFIELD));
  expect(body.periods).toHaveLength(14);
  await vi.waitFor(() => expect(app.urls.map(sourceOf)).toEqual(['points', 'forecast', 'grid']));
  expect((await sheetOf(app)).entries[0]).toMatchObject({ fcHigh: 61, fcLow: 31, fcPrecip: null });
});

test('the grid that the charts fetch saves its precipitation', async () => {
  const app = testPhone(KNOWN_WEATHER).launch('2026-10-26T15:00:00Z');
  await cacheOf(app.services).get(gridResource(SPRINGFIELD));
  await vi.waitFor(async () =>
    expect((await sheetOf(app)).entries.map(({ fcPrecip }) => fcPrecip)).toEqual([0.24, 0.24]),
  );
});

test('the background task asks for nothing twice, and ends quietly when offline', async () => {
  const phone = testPhone();
  const offline = phone.launch('2026-10-26T15:00:00Z');
  offline.services.connectivity.setOnline(false);
  await feedScorecard(offline.services, SPRINGFIELD);
  expect(phone.items.has('plainair.scorecard')).toBe(false);

  const online = phone.launch('2026-10-26T15:30:00Z');
  await feedScorecard(online.services, SPRINGFIELD);
  expect(online.urls.map(sourceOf)).toEqual(['points', 'forecast', 'grid']);
  expect(phone.items.get('plainair.scorecard')).toContain('"fcPrecip":0');
});

const deviceIn = (place) => ({ ...place, id: 'device', isDevice: true });

test('the device’s place is scored town by town', async () => {
  const phone = testPhone();
  await phone.openScorecard('2026-10-26T15:00:00Z', deviceIn(SPRINGFIELD));
  const away = await phone.openScorecard('2026-10-29T15:00:00Z', deviceIn(DENVER));
  expect((await cardOf(away, deviceIn(DENVER))).kind).toBe('waiting');

  const acrossTown = deviceIn({ ...SPRINGFIELD, lat: SPRINGFIELD.lat + 0.03 });
  const back = await phone.openScorecard('2026-10-30T15:00:00Z', acrossTown);
  expect((await sheetOf(back, acrossTown)).station.name).toContain('Springfield');
  expect((await cardOf(back, acrossTown)).tables[0].daysCounted).toBe(3);
});

test('a long trip keeps home’s sheet, and sheets that are no longer fed expire', async () => {
  const phone = testPhone(KNOWN_WEATHER);
  const home = deviceIn(SPRINGFIELD);
  await feedScorecard(phone.launch('2026-10-25T15:00:00Z').services, home);
  const { services } = phone.launch('2026-10-26T15:00:00Z');
  await feedScorecard(services, home);
  for (const stop of range(1, 13)) {
    await feedScorecard(services, { ...home, town: `Stop ${stop}`, lon: home.lon - stop / 2 });
  }
  const towns = (await scoreSheetsOf(services).load()).map(({ town }) => town);
  expect(towns).toHaveLength(8);
  expect(towns).toEqual(expect.arrayContaining(['Springfield', 'Stop 12']));

  const later = phone.launch('2026-11-12T15:00:00Z').services;
  await feedScorecard(later, DENVER);
  expect(await scoreSheetsOf(later).load()).toMatchObject([{ town: 'Denver' }]);
});

test('a damaged field or entry costs only itself', async () => {
  const phone = testPhone(KNOWN_WEATHER);
  await feedScorecard(phone.launch('2026-10-26T15:00:00Z').services, SPRINGFIELD);
  const stored = phone.items.get('plainair.scorecard');
  phone.items.set(
    'plainair.scorecard',
    stored.replace('"fcHigh":61', '"fcHigh":"x"').replace('2026-10-28', 'soon'),
  );
  const { entries } = await sheetOf(phone.launch('2026-10-26T16:00:00Z'));
  expect(entries.slice(0, 2)).toMatchObject([
    { date: '2026-10-27', fcHigh: null, fcLow: 31 },
    { date: '2026-10-29', fcHigh: 63 },
  ]);
});

function tablesOf(...days) {
  const blank = {
    fcHigh: null,
    obsHigh: null,
    fcLow: 0,
    obsLow: 0,
    fcPrecip: null,
    obsPrecip: null,
  };
  const entries = days.map((day, back) => ({
    ...blank,
    date: addDays('2026-05-06', -back),
    daysAhead: { high: 1 },
    ...day,
  }));
  return scorecardOf({ entries }, '2026-05-07').tables;
}

test('an error of 9 °F is 5 °C', () => {
  const [high] = tablesOf({ fcHigh: 77, obsHigh: 68 });
  expect(rowWords(high.rows[0], 'high', 'metric').spoken).toBe(
    'Wednesday, May 6, forecast 25.0°, made 1 day ahead, observed 20.0°, error +5.0°',
  );
  expect(meanWords(high, 'metric')).toEqual({ figure: '5.0°', basis: 'Over 1 day' });
});

test('zero is a value, a trace counts as none, and a missing value is a dash', () => {
  const [high, low, precip] = tablesOf({ fcHigh: 70, fcPrecip: 0.1, obsPrecip: 0.0001 });
  expect(rowWords(high.rows[0], 'high', 'us')).toMatchObject({ observed: '–', error: '–' });
  expect(meanWords(high, 'us').figure).toBe('–');
  expect(rowWords(low.rows[0], 'low', 'us')).toMatchObject({ observed: '0°', error: '0°' });
  expect(rowWords(precip.rows[0], 'precip', 'us').observed).toBe('Trace');
  expect(precip.meanAbsoluteError).toBe(0.1);
});

test('the mean takes exactly the dates that have both values', () => {
  const temp = fc.option(fc.integer({ min: -60, max: 125 }));
  fc.assert(
    fc.property(fc.array(fc.record({ fcHigh: temp, obsHigh: temp }), { minLength: 1 }), (days) => {
      const whole = days.slice(0, 7).filter((day) => day.fcHigh !== null && day.obsHigh !== null);
      expect(tablesOf(...days)[0]).toMatchObject({
        daysCounted: whole.length,
        meanAbsoluteError: mean(whole, (day) => Math.abs(day.fcHigh - day.obsHigh)) ?? null,
      });
    }),
  );
});
