import { describe, expect, test } from 'vitest';
import { allIn, dayOf } from '../../../core/climate/calendar';
import { daysOf, pooledOn, TRACE, valueOn } from '../../../core/climate/record';
import {
  climateStationsResource,
  normalsResource,
  recentDaysResource,
  storedRecordResource,
  wholeRecordResource,
} from '../../../core/climate/resources';
import { chooseStation, stationChoicesOf } from '../../../core/climate/stationChoice';
import { bestStation, stationsAround } from '../../../core/climate/stations';
import { tally } from '../../../core/climate/summary';
import { deletePlace } from '../../../core/places/savedPlaces';
import { cacheOf } from '../../../core/storage/cache';
import { DAY_MS } from '../../../core/time';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { madeUpRecord, madeUpStation } from '../../support/madeUpClimate';
import { DENVER, SPRINGFIELD, storeOf, testPlace } from '../../support/places';
import { acisServing } from '../../support/sampleClimate';
import { hasSamples, sampleText } from '../../support/samples';
import { reply, testServices } from '../../support/services';

const NOW = Date.parse('2026-05-07T15:00:00Z');

function setUp(answer) {
  const acis = {
    answer: Array.isArray(answer) ? acisServing(answer) : answer,
    now: NOW,
    asked: [],
  };
  const services = testServices({
    now: () => acis.now,
    fetch(url, options) {
      acis.asked.push(JSON.parse(options.body));
      return acis.answer(url, options);
    },
  });
  const cache = cacheOf(services);
  const load = (resource) => resource.load({ services, cache });
  const nearby = async (place = SPRINGFIELD, feet = 600) =>
    stationsAround((await load(climateStationsResource(place))).stations, place, feet);
  return { acis, services, cache, load, nearby };
}

const airport = (given) => [
  madeUpStation({ uid: 8, name: 'CITY INTL AP', sids: ['KSPI 5'], lat: 40, ...given }),
  madeUpStation({ uid: 9, name: 'City Area', sids: ['SPIthr 9'], ...given }),
];

describe('cells', () => {
  const precipOf = (cells) =>
    madeUpRecord('2001-01-01', `2001-01-0${cells.length}`, (date) => ({
      precip: cells[date.at(-1) - 1],
    }));

  test('a trace, a gap, other text and "-0" are each told apart from zero', () => {
    const record = precipOf(['0.00', 'T', 'M', '', '1.25', '-9.99']);
    expect(allIn(daysOf(record)).map((day) => valueOn(record, 'precip', day))).toEqual([
      0,
      TRACE,
      null,
      null,
      1.25,
      null,
    ]);
    expect(
      valueOn(
        madeUpRecord('2001-01-01', '2001-01-01', () => ({ low: '-0' })),
        'low',
        dayOf('2001-01-01'),
      ),
    ).toBe(0);
  });

  test("a multi-day total covers its days in a sum, and is no one day's value", () => {
    const record = precipOf(['M', 'S', 'M', 'M', '0.25A', 'S', '0.10']);
    const days = allIn(daysOf(record));
    expect(tally(record, 'precip', daysOf(record))).toEqual({ value: 0.35, missing: 2 });
    expect(days.map((day) => pooledOn(record, 'precip', day))).toEqual([
      null,
      0,
      0,
      0,
      0.25,
      null,
      null,
    ]);
    expect(valueOn(record, 'precip', days[4])).toBeNull();
  });
});

describe('choosing a station', () => {
  test.each([
    ['a thread before a nearer plain station', [madeUpStation(), ...airport()], 'City Area'],
    [
      'a plain station before a thread 1,500 feet higher',
      [madeUpStation(), ...airport({ elevation: 2100 })],
      'Made Up',
    ],
    [
      'a plain station before a thread 55 miles off',
      [madeUpStation(), ...airport({ lat: 40.6 })],
      'Made Up',
    ],
    [
      'a prompt reporter before one a month behind',
      [madeUpStation(), ...airport({ to: '2026-04-01' })],
      'Made Up',
    ],
    [
      'a long record, however far, before a short one',
      [madeUpStation({ from: '2010-01-01' }), ...airport({ lat: 42.5 })],
      'City Area',
    ],
    [
      'a short record before a stopped one',
      [madeUpStation({ from: '2010-01-01' }), ...airport({ to: '2001-01-01' })],
      'Made Up',
    ],
    ['a stopped record when there is no other', [madeUpStation({ to: '2001-01-01' })], 'Made Up'],
    ['nothing when there is nothing', [], undefined],
  ])('takes %s', async (_, stations, name) => {
    expect(bestStation(await setUp(stations).nearby())?.name).toBe(name);
  });

  test('the box is rounded, doubles twice at most and stops at the date line', async () => {
    const { acis, nearby } = setUp([]);
    await nearby(testPlace('Adak, AK', 51.8836, -176.6428, 'America/Adak'));
    expect(acis.asked.map(({ bbox }) => bbox)).toEqual([
      '-178.1,51.0,-175.1,52.8',
      '-179.5,50.1,-173.7,53.7',
      '-180.0,48.3,-170.8,55.5',
    ]);
  });

  test('failed threads leave the plain stations, and are asked for again', async () => {
    const good = acisServing(airport());
    const { acis, nearby } = setUp((url, options) =>
      options.body.includes('thr') ? reply({ error: 'bad args' }) : good(url, options),
    );
    expect(bestStation(await nearby()).name).toBe('City Intl Airport');
    acis.answer = good;
    expect(bestStation(await nearby()).name).toBe('City Area');
  });

  test('an old list outlives an empty reply, and its stations do not seem to have stopped', async () => {
    const { acis, nearby } = setUp(airport());
    await nearby();
    Object.assign(acis, { now: NOW + 70 * DAY_MS, answer: acisServing([]) });
    expect(bestStation(await nearby())).toMatchObject({ name: 'City Area', silentDays: 1 });
  });

  test('a station without a name goes by its number', async () => {
    const { nearby } = setUp([madeUpStation({ uid: 7, name: '' })]);
    expect(bestStation(await nearby()).name).toBe('Station 7');
  });

  test('a thread keeps its place when only the list of plain stations could be renewed', async () => {
    const { acis, nearby } = setUp(airport());
    await nearby();
    const renewed = acisServing(airport({ to: '2026-06-06' }));
    acis.now = NOW + 31 * DAY_MS;
    acis.answer = (url, options) =>
      options.body.includes('thr') ? reply({ error: 'bad args' }) : renewed(url, options);
    expect(bestStation(await nearby()).name).toBe('City Area');
  });

  test.skipIf(!hasSamples)(
    "New York's thread sits at Central Park, not the closed site with its code",
    async () => {
      const thread = {
        name: 'New York-Central Park Area',
        sids: ['NYCthr 9'],
        valid_daterange: [['1869-01-01', '9999-12-31']],
      };
      const { acis, nearby } = setUp(async (_, { body }) =>
        reply(
          body.includes('bbox')
            ? sampleText('climate/acis/stnmeta_bbox_new_york.excerpt.json')
            : { meta: [thread] },
        ),
      );
      acis.now = Date.parse('2026-11-02T16:30:00Z');
      const stations = await nearby(
        testPlace('New York, NY', 40.7128, -74.006, 'America/New_York'),
      );
      expect(bestStation(stations)).toMatchObject({
        id: 'NYCthr 9',
        lat: 40.77898,
        lastDate: '2026-11-02',
      });
      expect(stations).toHaveLength(13);
      expect(stations.map(({ name }) => name)).toEqual(
        expect.arrayContaining([
          'NY City Central Park',
          'JFK International Airport',
          'New Brunswick 3 SE',
        ]),
      );
    },
  );

  test("a choice is kept for its place, and a deleted place's is dropped", async () => {
    const store = storeOf([SPRINGFIELD, DENVER]);
    const services = testServices({ store });
    const afterRestart = () => stationChoicesOf(testServices({ store })).load();
    await chooseStation(services, DENVER.id, 'DENthr 9');
    await chooseStation(services, SPRINGFIELD.id, '1');
    expect(await afterRestart()).toHaveLength(2);
    await deletePlace(services, DENVER.id);
    await chooseStation(services, SPRINGFIELD.id, '2');
    expect(await afterRestart()).toEqual([{ placeId: SPRINGFIELD.id, stationId: '2' }]);
  });
});

describe("a station's days", () => {
  test.each([
    ['an error inside a 200', { error: 'no data available', data: [] }],
    ['an empty list', { data: [] }],
    ['nothing but gaps', { data: [['2001-01-01', 'M', 'M', 'M', 'M']] }],
    [
      'skipped dates',
      { data: ['2001-01-01', '2001-01-05'].map((date) => [date, '1', '1', '1', '1']) },
    ],
    ['a web page', '<html>Down for maintenance</html>'],
  ])('%s fails, and leaves the stored record alone', async (_, body) => {
    const { acis, load } = setUp([madeUpStation({ from: '2026-01-01' })]);
    const good = await load(wholeRecordResource('1'));
    acis.answer = async () => reply(body);
    await expect(load(wholeRecordResource('1'))).rejects.toMatchObject({ kind: 'shape' });
    expect(await load(storedRecordResource('1'))).toEqual(good);
  });

  test('three records are kept, as files, and a cut one is a miss', async () => {
    const { services, cache, load } = setUp(
      [1, 2, 3, 4].map((uid) => madeUpStation({ uid, from: '2026-01-01' })),
    );
    for (const id of '1234') await cache.get(wholeRecordResource(id));
    await services.files.write('climate.2', (await services.files.read('climate.2')).slice(0, -2));
    const stored = await Promise.all([...'1234'].map((id) => load(storedRecordResource(id))));
    expect(stored.map(Boolean)).toEqual([false, false, true, true]);
    expect(await services.store.getAllKeys()).toEqual([]);
  });

  test.each([
    ["until the place's midnight", '2026-05-06', 14 * 60],
    ['an hour while yesterday is missing', '2026-05-05', 60],
  ])('recent days are fresh %s', async (_, to, ttlMin) => {
    const { cache } = setUp([madeUpStation({ to, closingHour: 7 })]);
    const entry = await cache.get(recentDaysResource('1', SPRINGFIELD.timeZone));
    expect(entry).toMatchObject({ ttlMin, body: { closingHour: 7 } });
  });

  test.skipIf(!hasSamples)('a recorded reply ends at its last reported day', async () => {
    const { load } = setUp(async () =>
      reply(sampleText('climate/acis/stndata_NYC_days_and_normals.json')),
    );
    const recent = await load(recentDaysResource('NYC 3', 'America/New_York'));
    expect(recent).toMatchObject({
      firstDay: dayOf('2026-10-26'),
      high: [69, 61, 61, 66, 70, 58, 59],
    });
  });

  test('normals are read element by element', async () => {
    const { load } = setUp([
      madeUpStation({ normals: () => Array(366).fill(['61', '48.4', 'M', 'T']) }),
    ]);
    const { high, low, precip, snow } = await load(normalsResource('1'));
    expect([high[59], low[365], precip, snow[0]]).toEqual([61, 48.4, null, 0]);
  });
});

test("the stand-in's climate suits the latitude, the height and the season", async () => {
  const { load, nearby } = setUp(sampleFetch({ now: () => NOW, scenario: 'fair' }));
  const normalsAt = async (place) =>
    load(normalsResource(bestStation(await nearby(place, null)).id));
  const miami = await normalsAt(testPlace('Miami, FL', 25.77, -80.19, 'America/New_York'));
  const flagstaff = await normalsAt(testPlace('Flagstaff, AZ', 35.2, -111.65, 'America/Phoenix'));
  const lasVegas = await normalsAt(
    testPlace('Las Vegas, NV', 36.17, -115.14, 'America/Los_Angeles'),
  );
  const springfield = await normalsAt(SPRINGFIELD);
  const [january, july] = [15, 197];
  expect(miami.low[january] - springfield.low[january]).toBeGreaterThan(30);
  expect(lasVegas.high[july] - flagstaff.high[july]).toBeGreaterThan(8);
  expect(springfield.high[july] - springfield.high[january]).toBeGreaterThan(40);
  expect([springfield.snow[january] > 0, springfield.snow[july], miami.snow[january]]).toEqual([
    true,
    0,
    0,
  ]);
});
