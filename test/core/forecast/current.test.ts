import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ODDS, readCondition, skyOf } from '../../../core/forecast/condition';
import { currentConditions } from '../../../core/forecast/current';
import { feelsLike } from '../../../core/forecast/feelsLike';
import { MINUTE_MS } from '../../../core/time';
import { report, situation } from '../../support/forecasts';

describe('current conditions', () => {
  const weather = situation({ at: 10, temps: [70], winds: [12] });
  const withReports = (...observations) => currentConditions({ ...weather, observations });

  test('fall back field by field: to the next station, then to this forecast hour', () => {
    const near = report(weather.now, { humidity: 40 });
    const far = report(weather.now, { temp: 64, humidity: 90 });
    expect(withReports(near, far)).toMatchObject({
      temp: 64,
      humidity: 40,
      wind: 12,
      pressure: null,
    });
  });

  test('ignore a report that is over two hours old', () => {
    const aged = (minutes) => report(weather.now - minutes * MINUTE_MS, { temp: 50, text: 'Rain' });
    expect(withReports(aged(119))).toMatchObject({ temp: 50, reported: { precip: 'rain' } });
    expect(withReports(aged(121))).toMatchObject({ temp: 70, reported: null });
  });

  test('keep a reading of exactly 0, and give a calm no direction', () => {
    const calm = report(weather.now, { temp: 0, wind: 0 });
    expect(withReports(calm)).toMatchObject({ temp: 0, feelsLike: 0, wind: 0, windFrom: null });
  });

  test('are missing, never 0 or the day’s high, with no report and no hours', () => {
    expect(currentConditions({ ...weather, hours: [] })).toMatchObject({
      temp: null,
      feelsLike: null,
    });
  });
});

test.each([
  [90, 70, 0, 106],
  [100, 40, 0, 109],
  [95, 5, 0, 88],
  [80, 100, 0, 89],
  [0, null, 15, -19],
  [30, null, 10, 21],
  [65, 90, 20, 65],
])('%i° at %s% humidity and %i mph feels like %i°', (temp, humidity, wind, expected) => {
  expect(Math.round(feelsLike(temp, humidity, wind))).toBe(expected);
});

describe('the service’s wording', () => {
  test.each([
    ['Sunny', null, 'clear'],
    ['Mostly Sunny', null, 'partlyCloudy'],
    ['Freezing Fog', null, 'fog'],
    ['Blowing Dust', null, 'haze'],
    ['Blowing Snow', null, 'snow'],
    ['Thunderstorms in Vicinity', null, null],
    ['Snow Showers in Vicinity', null, 'snow'],
    ['Chance Rain Showers', 'rain', 'showers'],
    ['Heavy Rain And Areas Of Fog', 'rain', 'rain'],
    ['Snow Showers', 'snow', 'snow'],
    ['Light Freezing Drizzle', 'freezing rain', 'wintryMix'],
    ['Snow Grains', 'snow', 'snow'],
    ['Rain then Snow', 'rain and snow', 'wintryMix'],
    ['Rain then Slight Chance Snow', 'rain', 'rain'],
    ['Sunny then Slight Chance T-storms', 'rain', 'clear'],
    ['Scattered T-storms', 'rain', 'thunder'],
  ])('"%s" names %s and is drawn as %s', (text, precip, sky) => {
    expect([readCondition(text).precip, skyOf(text)]).toEqual([precip, sky]);
  });

  test.each([
    ['Heavy Snow And Patchy Blowing Snow', ODDS.likely],
    ['Chance Light Snow And Patchy Blowing Snow', ODDS.chance],
    ['Patchy Fog And Light Rain', ODDS.likely],
    ['Patchy Drizzle', ODDS.chance],
    ['Slight Chance Rain And Snow', ODDS.slight],
  ])('"%s" implies a chance of %i in 100', (text, chance) => {
    expect(readCondition(text).impliedChance).toBe(chance);
  });

  test('implies a chance exactly when it names something that falls', () => {
    const word = fc.constantFrom(
      ...'Rain Snow then Chance Slight Fog Blowing And Sunny'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(word, fc.string())), (words) => {
        const { precip, impliedChance } = readCondition(words.join(' '));
        expect(impliedChance > 0).toBe(precip !== null);
      }),
    );
  });
});
