import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { outlookOf } from '../../../core/forecast/outlook';
import { fetchForecast } from '../../../core/sources/nws/forecast';
import { fetchObservation, fetchStations } from '../../../core/sources/nws/observations';
import { lookUpPoint } from '../../../core/sources/nws/points';
import { NORTON } from '../../support/places';
import { nwsSample } from '../../support/sampleNws';
import { hasSamples, samplesIn } from '../../support/samples';
import { answering } from '../../support/services';

const recorded = (path) => answering(nwsSample(`nws/${path}`));
const forecastIn = (path) => fetchForecast(recorded(path), '', 'here');
const named = (pattern) => samplesIn('nws', pattern).map((path) => path.replace('nws/', ''));

describe.skipIf(!hasSamples)('recorded replies', () => {
  const POINTS = {
    'anchorage-ak/points.json': ['AK', 'America/Anchorage', 'AFC'],
    'boston-ma/points.json': ['MA', 'America/New_York', 'BOX'],
    'lumberton-nj-feature-flags/points.json': ['NJ', 'America/New_York', 'PHI'],
    'new-york-ny/points.json': ['NY', 'America/New_York', 'OKX'],
    'odd/points-marine-null-grid.json': [null, 'Pacific/Pago_Pago', undefined],
    'relative-guam/points.json': ['GU', 'Pacific/Guam', 'GUM'],
    'relative-north-slope-ak/points.json': ['AK', 'America/Anchorage', 'AFG'],
    'relative-norton-ma/points.json': ['MA', 'America/New_York', 'BOX'],
    'san-juan-pr/points.json': ['PR', 'America/Puerto_Rico', 'SJU'],
    'topeka-office-ks/points.json': ['KS', 'America/Chicago', 'TOP'],
  };

  test.each(named(/points[^/]*\.json$/))('%s gives its state, zone and office', async (path) => {
    const { stateCode, timeZone, meta } = await lookUpPoint(recorded(path), NORTON);
    expect([stateCode, timeZone, meta?.office]).toEqual(POINTS[path]);
  });

  test.each(named(/\/(forecast|hourly)[^/]*\.json$/))('%s keeps every period', async (path) => {
    const sent = nwsSample(`nws/${path}`).properties.periods;
    const { periods } = await forecastIn(path);
    const inFahrenheit = ({ temperature }) =>
      temperature?.unitCode ? Math.round(temperature.value * 1.8 + 32) : temperature;
    expect(periods.map(({ temp }) => temp)).toEqual(sent.map(inFahrenheit));
    expect(periods.map((p) => p.precipChance)).toEqual(
      sent.map((p) => p.probabilityOfPrecipitation.value),
    );
    expect(periods.slice(1).map(({ start }) => start)).toEqual(
      periods.slice(0, -1).map(({ end }) => end),
    );
    expect(periods.map((p) => p.windSpeed !== null)).toEqual(sent.map((p) => Boolean(p.windSpeed)));
  });

  test('wind is the top of its range, as text and as a measurement', async () => {
    expect(
      (await forecastIn('lumberton-nj-feature-flags/forecast.json')).periods[0].windSpeed,
    ).toBeCloseTo(25, 1);
    expect((await forecastIn('relative-norton-ma/forecast.json')).periods[0].windSpeed).toBe(9);
  });

  test.each(named(/stations\.json$/))('%s lists every station, nearest first', async (path) => {
    const { features } = nwsSample(`nws/${path}`);
    const [lon, lat] = features[0].geometry.coordinates;
    const stations = await fetchStations(recorded(path), '', { lat, lon });
    expect(stations).toHaveLength(features.length);
    expect(stations[0]).toMatchObject({ id: features[0].properties.stationIdentifier, miles: 0 });
  });

  // prettier-ignore
  const TEMPERATURES = {
    PAMR: 15.8, KVAY: 57.2, KNYC: 19.04, PGRO: 78.8, PGUA: 80.96, PGUM: 80.96, PABR: 26.6,
    PATQ: 28.4, KOWD: 82.4, KSFZ: 80.6, KTAN: 80.6, KTOP: 73.4, TJSJ: null, PPIZ: 'no report',
  };

  test.each(named(/observation[^/]*\.json$/))('%s gives its temperature', async (path) => {
    const id = path.slice(-9, -5);
    const temp = await fetchObservation(recorded(path), id).then(
      (report) => report.temp,
      () => 'no report',
    );
    expect(temp).toBe(TEMPERATURES[id]);
  });

  test('a report’s other readings come out in US units', async () => {
    const { decoded } = await fetchObservation(
      recorded('new-york-ny/observation-latest-KNYC.json'),
      'KNYC',
    );
    expect(decoded).toMatchObject({
      feelsLike: 8.21,
      wind: 9.17,
      windFrom: 280,
      visibility: 10,
      text: 'Clear',
    });
    expect(Math.round(decoded.pressure)).toBe(30);
  });

  test.each(named(/errors\/\d/))('%s is a failure, whatever status carries it', async (path) => {
    const body = nwsSample(`nws/${path}`);
    await expect(fetchForecast(answering(body), '', '')).rejects.toMatchObject({ kind: 'shape' });
    vi.useFakeTimers();
    const outcome = fetchForecast(answering(body, body.status), '', '').catch(
      (error) => error.status,
    );
    await vi.runAllTimersAsync();
    vi.useRealTimers();
    expect(await outcome).toBe(body.status);
  });

  // prettier-ignore
  test.each([
    ['dst-fall-estes-park-co', '2025-11-01T08:40Z', 'America/Denver', 'Freezing and dry overnight, cool today'],
    ['dst-spring-jackson-falls-il', '2026-03-07T08:45Z', 'America/Chicago', 'Cool with a chance of thunderstorms overnight, rain likely after 6 am'],
    ['ice-storm-red-river-gorge-ky', '2026-01-24T08:41Z', 'America/New_York', 'Freezing and dry overnight, snow likely after 3 pm'],
    ['lumberton-nj-feature-flags', '2025-12-19T13:00Z', 'America/New_York', 'Rain likely until noon, windy'],
    ['new-york-ny', '2026-01-20T18:51Z', 'America/New_York', 'Freezing and dry'],
    ['relative-guam', '2026-05-14T16:35Z', 'Pacific/Guam', 'Warm and humid overnight, hot today'],
    ['relative-north-slope-ak', '2026-06-02T17:05Z', 'America/Anchorage', 'Cold and dry, freezing tonight'],
    ['relative-norton-ma', '2026-07-15T20:01Z', 'America/New_York', 'Hot and smoky'],
  ])('%s gives its sentence, 24 hours and 7 days', async (folder, time, zone, sentence) => {
    const [periods, hours] = await Promise.all(
      ['forecast', 'hourly'].map(async (part) => (await forecastIn(named(new RegExp(`${folder}/${part}`))[0])).periods),
    );
    const outlook = outlookOf({ periods, hours, observations: [], now: Date.parse(time), zone }, NORTON, 'us');
    expect(outlook.sentence).toBe(sentence);
    expect([outlook.hours.length, outlook.days.length]).toEqual([24, 7]);
    expect([...outlook.hours, ...outlook.days].filter(({ sky }) => !sky)).toEqual([]);
  });
});

test('whatever a period’s fields hold, the parser gives numbers or null, or refuses the reply', async () => {
  const field = fc.oneof(fc.constant(undefined), fc.integer(), fc.jsonValue({ maxDepth: 1 }));
  const times = { startTime: '2026-05-07T06:00:00-05:00', endTime: '2026-05-07T18:00:00-05:00' };
  await fc.assert(
    fc.asyncProperty(field, field, async (temperature, windSpeed) => {
      const periods = [{ ...times, isDaytime: true, temperature, windSpeed }];
      await fetchForecast(
        answering({ properties: { updateTime: times.startTime, periods } }),
        '',
        '',
      ).then(
        ({ periods: [read] }) => {
          expect(read.temp).toBe(typeof temperature === 'number' ? temperature + 0 : null);
          expect(read.windSpeed).toBeNull();
        },
        (error) => expect(error.kind).toBe('shape'),
      );
    }),
  );
});
