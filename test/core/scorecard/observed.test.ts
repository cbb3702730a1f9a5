import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { observedWeekResource } from '../../../core/scorecard/observed';
import { scoreSheetsOf } from '../../../core/scorecard/sheets';
import { fetchObservedDays } from '../../../core/sources/mesonet';
import { cacheOf } from '../../../core/storage/cache';
import { addDays } from '../../../core/time';
import { sourceOf } from '../../../dev/sources/catalog';
import { SPRINGFIELD, testPlace } from '../../support/places';
import { nwsSample } from '../../support/sampleNws';
import { hasSamples, sampleText } from '../../support/samples';
import { testPhone } from '../../support/scorecard';
import { reply, testServices } from '../../support/services';

const AT = '2026-05-17T15:00:00Z';

/** Each station is its id, its state and how many degrees north of Springfield it lies. */
const listing =
  (...stations) =>
  async () =>
    reply({
      features: stations.map(([id, state, north]) => ({
        geometry: { coordinates: [SPRINGFIELD.lon, SPRINGFIELD.lat + north] },
        properties: { stationIdentifier: id, county: state && `/zones/county/${state}C001` },
      })),
    });

async function askedFor(place, stations) {
  const observedDays = async () => reply({ data: [] });
  const { services, urls } = testPhone({ stations, observedDays }).launch(AT);
  expect((await cacheOf(services).get(observedWeekResource(place))).body).toBeNull();
  return urls
    .filter((url) => sourceOf(url) === 'observedDays')
    .map((url) => /network=(\w+)&station=(\w+)&year=2026&month=5$/.exec(url).slice(1).join(' '));
}

test('only near airports are asked for, each under its own state', async () => {
  const stations = listing(
    ['D3169', 'IL', 0],
    ['KDCA', 'VA', 0.1],
    ['K3LF', null, 0.2],
    ['KFAR', 'IL', 2],
  );
  expect(await askedFor(SPRINGFIELD, stations)).toEqual(['VA_ASOS DCA', 'IL_ASOS 3LF']);
});

test('later figures replace earlier ones, today’s are ignored, and stations are never mixed', async () => {
  const rows = {
    AAA: [
      { date: '2026-05-16', max_tmpf: 70, min_tmpf: 50 },
      { date: '2026-05-17', max_tmpf: 55 },
    ],
  };
  const phone = testPhone({
    stations: listing(['KAAA', 'IL', 0], ['KBBB', 'IL', 0.1]),
    observedDays: async (url) => reply({ data: rows[new URL(url).searchParams.get('station')] }),
  });
  async function sheetAt(hour) {
    const { services } = phone.launch(`2026-05-17T${hour}:00:00Z`);
    await cacheOf(services).get(observedWeekResource(SPRINGFIELD));
    return (await scoreSheetsOf(services).load())[0];
  }
  expect((await sheetAt(12)).entries).toMatchObject([{ obsHigh: 70, obsLow: 50, obsPrecip: null }]);
  rows.AAA = [{ date: '2026-05-16', max_tmpf: 71 }];
  expect((await sheetAt(14)).entries).toMatchObject([{ obsHigh: 71, obsLow: 50 }]);
  Object.assign(rows, { AAA: [], BBB: [{ date: '2026-05-16', max_tmpf: 75 }] });
  expect(await sheetAt(16)).toMatchObject({
    station: { id: 'KBBB' },
    entries: [{ obsHigh: 75, obsLow: null }],
  });
});

describe.skipIf(!hasSamples)('recorded replies', () => {
  const read = (body, dates) =>
    fetchObservedDays(
      { services: testServices({ fetch: async () => reply(body) }) },
      { id: 'KNYC', stateCode: 'NY' },
      dates,
    );

  test('a month of daily summaries is read rightly', async () => {
    const text = sampleText('iem/daily-NYCLIMATE-NYTNYC-2026-05.json');
    const days = await read(
      text,
      range(31).map((day) => addDays('2026-05-01', day)),
    );
    expect(days).toHaveLength(10);
    expect(days[0]).toEqual({ date: '2026-05-07', high: 64, low: 49, precip: 0.16 });
    expect(days[9]).toEqual({ date: '2026-05-16', high: 80, low: 55, precip: 0 });
  });

  test('two stations’ years keep their 115 traces and 16 gaps', async () => {
    const figure = (text) => (text === '' ? null : Number(text));
    const amounts = [];
    for (const line of sampleText('iem/summary-table-rows-2020.csv').trim().split('\n').slice(1)) {
      const { 1: high, 2: low, 3: date, 10: precip } = line.split(',');
      const row = { date, max_tmpf: figure(high), min_tmpf: figure(low), precip: figure(precip) };
      amounts.push((await read({ data: [row] }, [date]))[0].precip);
    }
    expect(amounts).toHaveLength(732);
    expect(amounts.filter((inches) => inches > 0 && inches < 0.005)).toHaveLength(115);
    expect(amounts.filter((inches) => inches === null)).toHaveLength(16);
  });

  test.each([
    [
      'anchorage-ak',
      testPlace('Anchorage, AK', 61.2181, -149.9003, 'America/Anchorage'),
      'AK_ASOS PAMR,AK_ASOS PALH,AK_ASOS PANC',
    ],
    [
      'new-york-ny',
      testPlace('New York, NY', 40.7128, -74.006, 'America/New_York'),
      'NY_ASOS NYC,NY_ASOS LGA,NJ_ASOS EWR',
    ],
    [
      'relative-guam',
      testPlace('Hagatna, GU', 13.444, 144.778, 'Pacific/Guam'),
      'GU_ASOS PGUM,GU_ASOS PGUA,MP__ASOS PGRO',
    ],
  ])('the stations of %s get their mesonet addresses', async (folder, place, expected) => {
    const stations = async () => reply(nwsSample(`nws/${folder}/stations.json`));
    expect((await askedFor(place, stations)).join()).toBe(expected);
  });
});
