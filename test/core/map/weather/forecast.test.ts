import { max, min } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LatLon } from '../../../../core/geo';
import { loadGeography } from '../../../../core/map/geography';
import { toStage } from '../../../../core/map/stage';
import { elevationAt } from '../../../../core/map/stateModel';
import { blender, forecastReader } from '../../../../core/map/weather/blend';
import { latticeOver } from '../../../../core/map/weather/lattice';
import { spotWeather } from '../../../../core/map/weather/spot';
import { shownHour, stateForecastResource } from '../../../../core/map/weather/stateForecast';
import { timeSteps } from '../../../../core/map/weather/timeline';
import { STATE_CODES } from '../../../../core/places/states';
import { loadTowns } from '../../../../core/places/towns';
import { DASH } from '../../../../core/quantities';
import { runSliced } from '../../../../core/slices';
import { HOUR_MS, MINUTE_MS } from '../../../../core/time';
import { madeUpModel, PEAK } from '../../../support/madeUpLand';
import { FORECAST_START, forecasting } from '../../../support/mapWeather';
import { loadContext, recording } from '../../../support/services';

const model = await madeUpModel('CO');
const ATOLLS_OFF_THE_MAP = ['Wake Island', 'Taulaga'];
const PLAIN = { x: 200, y: 150 };
const PRESENT = { time: FORECAST_START, kind: 'past' } as const;
const anySpot = fc.record({ x: fc.nat(255), y: fc.nat(Math.floor(model.stage.height)) });

const forecastOf = (weatherAt: Parameters<typeof forecasting>[0]) =>
  stateForecastResource('CO').load(forecasting(weatherAt));

async function readerOf(weatherAt: Parameters<typeof forecasting>[0]) {
  const forecast = await forecastOf(weatherAt);
  return forecastReader(model, forecast, forecast.hours[0]!);
}

test.each(STATE_CODES)('%s has at most 200 points, which reach all its towns', async (code) => {
  const geography = await loadGeography(code);
  const lattice = await runSliced(latticeOver(geography));
  const blendAt = blender(geography.stage, lattice);
  const ones = lattice.points.map(() => 1);
  const isMissed = (town: LatLon) => Number.isNaN(blendAt(toStage(geography.stage, town))(ones));
  expect(lattice.points.length).toBeLessThanOrEqual(200);
  expect(max(lattice.points, ({ lon }) => Math.abs(lon))).toBeLessThanOrEqual(180);
  const missed = (await loadTowns(code)).filter(isMissed).map(({ name }) => name);
  expect(missed.filter((name) => !ATOLLS_OFF_THE_MAP.includes(name))).toEqual([]);
});

test('a state is asked for in two requests, and not again within the hour', async () => {
  const { fetch, urls } = recording(forecasting(() => ({})).services.fetch);
  let now = FORECAST_START + 59 * MINUTE_MS;
  const { cache } = loadContext({ fetch, now: () => now });
  await cache.get(stateForecastResource('CO'));
  now += 59 * MINUTE_MS;
  const { body } = await cache.get(stateForecastResource('CO'));
  expect(urls).toHaveLength(2);
  expect(body.points.length).toBeGreaterThan(150);
  expect(timeSteps(now, null).map(({ time }) => shownHour(body, 'temp', time))).not.toContain(null);
});

test('the past hour holds the first value, and hours beyond the last have none', async () => {
  const forecast = await forecastOf(() => ({}));
  const hours = [-1.4, 0.4, 0.6, 8, 9].map((ahead) =>
    shownHour(forecast, 'wind', FORECAST_START + ahead * HOUR_MS),
  );
  expect(hours).toEqual([0, 0, 1, 8, null]);
});

test('a reply with no values at all is a failure', async () => {
  await expect(forecastOf(() => null)).rejects.toMatchObject({ kind: 'shape' });
});

test('a blend stays within the values that are known, so missing is never zero', async () => {
  const forecast = await forecastOf(() => ({}));
  const size = { minLength: forecast.points.length, maxLength: forecast.points.length };
  const anyField = fc.array(fc.option(fc.integer({ min: 40, max: 100 })), size);
  fc.assert(
    fc.property(anyField, anySpot, (field, spot) => {
      const value = blender(model.stage, forecast)(spot)(field);
      fc.pre(!Number.isNaN(value));
      expect(value).toBeGreaterThan(min(field, (it) => it)! - 1e-9);
      expect(value).toBeLessThan(max(field, (it) => it)! + 1e-9);
    }),
  );
});

test('temperature follows the height of the land between the points', async () => {
  const truth = (spot: typeof PEAK) => 80 - (3.6 * elevationAt(model, spot)!) / 1000;
  const read = await readerOf((point) => ({ temp: truth(toStage(model.stage, point)) }));
  fc.assert(
    fc.property(anySpot, (spot) => Math.abs(read(spot).temp! - truth(spot)) < 1),
    { examples: [[PEAK]] },
  );
});

test('winds from either side of north blend to north, at their own speed', async () => {
  const read = await readerOf(({ lon }) => ({ wind: 23, windFrom: lon < -105.5 ? 340 : 20 }));
  fc.assert(
    fc.property(anySpot, (spot) => {
      expect(Math.abs(read(spot).windFrom! - 180)).toBeGreaterThan(159.9);
      expect(read(spot).wind).toBeCloseTo(23, 1);
    }),
  );
});

test('a spot reads in the user’s units, for the hour shown', async () => {
  const forecast = await forecastOf((_, time) => ({
    temp: time > FORECAST_START ? 32 : 68,
    cloud: 0,
    wind: 23,
    windFrom: 320,
  }));
  const sources = { forecast, rainRate: 0.12 };
  expect(spotWeather(model, PLAIN, PRESENT, sources, 'us')).toEqual({
    temp: '68°',
    cloud: '0%',
    wind: '23 mph',
    windFrom: 'from NW',
    rain: '0.12 in/h',
  });
  const later = { ...PRESENT, time: FORECAST_START + HOUR_MS };
  expect(spotWeather(model, PLAIN, later, sources, 'metric')).toMatchObject({
    temp: '0°',
    wind: '37 km/h',
    rain: '3.0 mm/h',
  });
});

test('a spot has a dash for what is missing, and words for calm and for dry', async () => {
  const forecast = await forecastOf(({ lon }) => (lon < -106 ? null : { wind: 0 }));
  expect(spotWeather(model, { x: 20, y: 90 }, PRESENT, { forecast, rainRate: null }, 'us')).toEqual(
    {
      temp: DASH,
      cloud: DASH,
      wind: DASH,
      windFrom: '',
      rain: DASH,
    },
  );
  const dry = (kind: 'past' | 'forecast') =>
    spotWeather(model, PLAIN, { ...PRESENT, kind }, { forecast, rainRate: 0 }, 'us');
  expect(dry('past')).toMatchObject({ wind: 'Calm', windFrom: '', rain: 'No rain on radar' });
  expect(dry('forecast').rain).toBe('No rain forecast');
});
