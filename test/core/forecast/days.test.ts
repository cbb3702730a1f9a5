import { describe, expect, test } from 'vitest';
import { forecastDays } from '../../../core/forecast/days';
import { hoursOn } from '../../../core/forecast/hours';
import { dayName, hourName, spokenDay } from '../../../core/forecast/labels';
import { oldForecastWarning, outlookOf } from '../../../core/forecast/outlook';
import { weekLine } from '../../../core/forecast/weekLine';
import { HOUR_MS } from '../../../core/time';
import { situation, THURSDAY } from '../../support/forecasts';
import { SPRINGFIELD } from '../../support/places';

const rows = (given) =>
  forecastDays(situation(given)).map(({ date, high, low }) => [date, high, low]);

describe('the seven days', () => {
  test('a day takes the night that follows it', () => {
    expect(rows({ at: 10, temps: [70, 50, 72, 52] }).slice(0, 2)).toEqual([
      ['2026-05-07', 70, 50],
      ['2026-05-08', 72, 52],
    ]);
  });

  test('after 6 pm today has no invented high, and later days stay aligned', () => {
    const given = { at: 19, temps: [50, 72, 52] };
    expect(rows(given).slice(0, 2)).toEqual([
      ['2026-05-07', null, 50],
      ['2026-05-08', 72, 52],
    ]);
    expect(dayName(forecastDays(situation(given))[0], THURSDAY, 'ddd')).toBe('Tonight');
  });

  test.each([
    ['fetched then', { date: '2026-05-08', at: 2 }],
    ['cached the evening before', { fetchedAt: 19, at: 26 }],
  ])('before 6 am, %s, the end of last night does not shift the days', (_, when) => {
    expect(rows({ ...when, temps: [45, 72, 52, 74, 54] }).slice(0, 2)).toEqual([
      ['2026-05-08', 72, 52],
      ['2026-05-09', 74, 54],
    ]);
  });

  test.each([
    ['2026-03-06', 23],
    ['2026-10-30', 25],
  ])('the week of %s has seven distinct dates and a day of %i hours', (date, length) => {
    const weather = situation({ date, at: 10 });
    const days = forecastDays(weather);
    expect(new Set(days.map((day) => day.date)).size).toBe(7);
    expect(hoursOn(days[1], weather, SPRINGFIELD)).toHaveLength(length);
  });

  test('a row has one full label for a screen reader', () => {
    const [, friday] = forecastDays(
      situation({ at: 10, temps: [70, 50, 72, 0], wet: [[32, 36, 60, 'Rain Likely']] }),
    );
    expect(spokenDay(friday, THURSDAY, 'us')).toBe(
      'Friday, May 8, Rain likely, high 72°, low 0°, chance of precipitation 60%',
    );
  });
});

describe('the outlook', () => {
  test('on a phone set to Tokyo, every time and "today" is the place’s', () => {
    const weather = situation({ at: 20.5 });
    const { today, hours } = outlookOf(weather, SPRINGFIELD, 'us');
    expect(new Date(weather.now).getDate()).toBe(8);
    expect(today).toBe('2026-05-07');
    expect(hours.slice(0, 2).map((hour) => hourName(hour, weather))).toEqual(['Now', '9 pm']);
  });

  test('periods and hours that have ended since the fetch are dropped', () => {
    const weather = situation({ fetchedAt: 10, at: 34.5 });
    const { days, hours } = outlookOf(weather, SPRINGFIELD, 'us');
    expect(days[0].date).toBe('2026-05-08');
    expect(hours[0].start).toBe(weather.now - HOUR_MS / 2);
    expect(hours).toHaveLength(24);
  });

  test('"Now" is the station’s reading on Home and among today’s hours alike', () => {
    const weather = situation({ at: 10.5, temps: [70], station: { temp: 64 } });
    const { days, hours } = outlookOf(weather, SPRINGFIELD, 'us');
    expect(hours.slice(0, 2).map(({ temp }) => temp)).toEqual([64, 70]);
    expect(hoursOn(days[0], weather, SPRINGFIELD)[0]).toEqual(hours[0]);
  });

  test('night follows the sun, not the service’s 6 pm', () => {
    const isNightAt = (at) => outlookOf(situation({ at }), SPRINGFIELD, 'us').isNight;
    expect([19, 21].map(isNightAt)).toEqual([false, true]);
  });

  test('a forecast says how old it is once it passes 18 hours', () => {
    const warningAt = (hours) => oldForecastWarning({ issued: 0 }, hours * HOUR_MS);
    expect([18, 19, 75].map(warningAt)).toEqual([
      null,
      'This forecast was issued 19 hours ago',
      'This forecast was issued 3 days ago',
    ]);
  });
});

describe('the week’s line', () => {
  const highs = (...list) => list.flatMap((high) => [high, high]);
  const on = (day, chance = 70, text = 'Rain') => [day * 24 + 12, day * 24 + 15, chance, text];
  const MONDAY = '2026-05-04';

  // prettier-ignore
  test.each([
    ['Rain Thursday and Friday, then much colder', { temps: highs(65, 66, 67, 66, 64, 45), wet: [on(3), on(4)] }],
    ['Dry all week, warmest on Sunday', { temps: highs(60, 61, 62, 63, 64, 65, 70) }],
    ['Mostly dry all week, warmest today', { temps: highs(70, 68), wet: [on(2, 20)] }],
    ['A chance of rain Wednesday, cooler on Tuesday', { temps: highs(80, 69), wet: [on(2, 30)] }],
    ['Rain today through Wednesday, much warmer on Saturday', { temps: highs(50, 50, 50, 50, 50, 70), wet: [on(0), on(1), on(2)] }],
    ['Rain Tuesday, snow Friday, warmest today', { temps: highs(40), wet: [on(1), on(4, 80, 'Snow')] }],
    ['Rain most days, warmest today', { temps: highs(60), wet: [on(0), on(2), on(4), on(6)] }],
  ])('%s', (line, given) => {
    expect(weekLine(forecastDays(situation({ date: MONDAY, at: 9, ...given })), MONDAY)).toBe(line);
  });

  test('an old forecast does not claim the whole week', () => {
    const days = forecastDays(situation({ date: MONDAY, fetchedAt: 9, at: 9 + 72 }));
    expect(weekLine(days, THURSDAY)).toBe('Dry today through Sunday, warmest today');
  });
});
