/** What each section says, on invented records whose answers can be counted by eye. */
import { describe, expect, test } from 'vitest';
import { dayOf } from '../../../core/climate/calendar';
import { expectedReadings } from '../../../core/climate/expected';
import { spreadLabels } from '../../../core/climate/recordBar';
import { seasonDates } from '../../../core/climate/seasonDates';
import { dayFigures } from '../../../core/climate/sections/anyDay';
import { entryIn, recordFigures } from '../../../core/climate/sections/records';
import { todayFigures } from '../../../core/climate/sections/today';
import { trendFigures } from '../../../core/climate/sections/trends';
import { yearFigures } from '../../../core/climate/sections/year';
import { absenceText, dayHeadline } from '../../../core/climate/words/anyDay';
import { accumulationText, periodHeadline } from '../../../core/climate/words/periods';
import { seasonDatesText } from '../../../core/climate/words/records';
import { footnote, recordCaution } from '../../../core/climate/words/station';
import { sinceText, streakText, todayHeadline, weekText } from '../../../core/climate/words/today';
import { trendHeadline } from '../../../core/climate/words/trends';
import { finish, madeUpHistory, madeUpRecord } from '../../support/madeUpClimate';

const voiceOf = ({ normals }, units = 'us') => ({ units, normals });
const forecast = (element, date, value) => ({ element, day: dayOf(date), value, isForecast: true });
const flat = (value) => Array(366).fill(value);
const NORMALS = { high: flat(65), low: flat(45), precip: flat(0.1), snow: null };

/** Each year is a degree warmer than the last: 2000 is 50° over 30°, and 2025 is 75° over 55°. */
const warming = (date) => ({ high: parseInt(date) - 1950, low: parseInt(date) - 1970 });
const since2000 = (cellsOn, parts) => madeUpHistory('2000-01-01', '2026-05-06', cellsOn, parts);
const today = (history, ...readings) =>
  finish(todayFigures(history, history.lastDay + 1, readings));

describe('Today', () => {
  const history = since2000(warming);

  test.each([
    [[forecast('high', '2026-05-07', 76)], 'A high of 76° would be the warmest May 7 in 27 years'],
    [
      [forecast('high', '2026-05-07', 65)],
      'A high of 65° would be tied for the 11th warmest May 7 in 27 years',
    ],
    [
      [forecast('low', '2026-05-08', 31)],
      'A low of 31° would be tied for the 2nd coldest May 8 low in 27 years',
    ],
    [[], 'The latest high, 76°, was the warmest May 6 in 27 years'],
  ])('%#: "$1"', (readings, sentence) => {
    expect(todayHeadline(voiceOf(history), today(history, ...readings)).sentence).toBe(sentence);
  });

  test('February 29 is ranked among leap years only', () => {
    const leap = madeUpHistory('2000-01-01', '2024-02-28', warming);
    const { sentence } = todayHeadline(
      voiceOf(leap),
      today(leap, forecast('high', '2024-02-29', 68)),
    );
    expect(sentence).toBe('A high of 68° would be the 2nd warmest February 29 in 7 years');
  });

  test('before the whole record is here nothing is ranked, and 9 °F over normal is 5 °C', () => {
    const recent = { ...madeUpRecord('2025-04-02', '2026-05-06'), closingHour: 24 };
    const partial = since2000(undefined, { whole: null, recent, published: NORMALS });
    const figures = today(partial, forecast('high', '2026-05-07', 74));
    expect(todayHeadline(voiceOf(partial, 'metric'), figures).sentence).toBe(
      'A high of 23° would be 5° above normal',
    );
    expect(figures).toMatchObject({ today: { high: { top: null } }, sinces: [], streaks: [] });
    expect(figures.lately.week.mean).toMatchObject({ value: 50, normal: 55, rank: null });
  });

  test("a morning station's high meets the next date's record, and recent days overwrite old", () => {
    const recent = { ...madeUpRecord('2025-04-02', '2026-05-06'), closingHour: 7 };
    const morning = since2000((date) => ({ high: { '2010-05-08': 88, '2025-05-08': 99 }[date] }), {
      recent,
    });
    expect(today(morning).today.high.top).toEqual({ value: 88, when: [dayOf('2010-05-08')] });
  });

  test('a low belongs to the morning on which its night ends', () => {
    const [start, end] = ['2026-05-07T23:00Z', '2026-05-08T11:00Z'].map(Date.parse);
    expect(
      expectedReadings([{ isDaytime: false, start, end, temp: 50 }], start, 'America/Chicago'),
    ).toEqual([forecast('low', '2026-05-08', 50)]);
  });

  test('a record is within reach when it is near, and rare too', () => {
    const said = (high) =>
      weekText(voiceOf(history), today(history, forecast('high', '2026-05-09', high))).detail;
    expect([76, 75, 74, 71].map(said)).toEqual([
      'Saturday’s 76° would break the record high, 75° in 2025.',
      'Saturday’s 75° would tie the record high, 75° in 2025.',
      'Saturday’s 74° would come close to the record high, 75° in 2025.',
      'No record is within reach.',
    ]);
  });

  test('"since" is said only when no unreported day could have gone as far', () => {
    const said = (highs, reading) =>
      today(
        since2000((date) => ({ high: highs[date] })),
        reading,
      ).sinces.map((since) => sinceText(since, 'us'));
    const high = forecast('high', '2026-05-07', 80);
    expect(said({ '2025-09-30': 80 }, high)).toEqual([
      'A high of 80° would be the warmest day since Sep 30, 2025',
    ]);
    expect(said({ '2025-09-30': 80, '2026-05-05': 'M' }, high)).toEqual([]);
    // This morning's low is not in yet.
    expect(said({}, forecast('low', '2026-05-08', 10))).toEqual([]);
  });

  test('a running streak is set against the longest', () => {
    const hot = since2000((date) => ({
      precip: date.endsWith('3') ? 0 : 'M',
      high: /^(2012-07-1|2026-05)/.test(date) ? 90 : 'M',
    }));
    expect(today(hot).streaks.map((streak) => streakText(streak, voiceOf(hot)))).toEqual([
      '6 days in a row have reached 90°; the record is 10',
    ]);
  });
});

describe('Year and Records', () => {
  const gappy = since2000(
    (date) =>
      date.startsWith('2025-03-0')
        ? { high: 'M', precip: 'M' }
        : { ...warming(date), precip: date < '2025' ? 0.01 : 0.02 },
    { published: NORMALS },
  );
  const headline = (year) =>
    periodHeadline(voiceOf(gappy), finish(yearFigures(gappy, year)).period, `${year}`, 'years')
      .sentence;

  test('a year with gaps is neither ranked nor a record, and a part year meets part years', () => {
    expect([2024, 2025, 2026].map(headline)).toEqual([
      '2024 was the warmest of 25 years',
      '2025 is missing 9 days, so it is not ranked',
      '2026 so far is the warmest of 27 years',
    ]);
    expect(entryIn(finish(recordFigures(gappy)).years, 'precip', 'top')).toMatchObject({
      value: 3.66,
    });
  });

  test("a leap year's normal total skips February 29, and an incomplete total has no normal", () => {
    const said = (year) =>
      accumulationText(voiceOf(gappy), finish(yearFigures(gappy, year)).precip);
    expect([2024, 2025].map(said)).toEqual([
      '2024 had 3.66 in, against a normal of 36.50 in',
      '2025 had 7.12 in (incomplete: 9 days missing)',
    ]);
  });

  test('a season of degree days needs all its months, and a running one may miss 2% of its days', () => {
    const history = since2000((date) => /^202[46]-01-1[0-4]/.test(date) && { high: 'M' });
    const heating = (year) => finish(yearFigures(history, year)).heating;
    expect([2023, 2024, 2025].map(heating)).toMatchObject([
      { missing: 5, isRunning: false, isComplete: false },
      { missing: 0, isRunning: false, isComplete: true },
      { missing: 5, isRunning: true, isComplete: true },
    ]);
  });

  test('a month with days still to come holds no record', () => {
    const { allTime } = finish(recordFigures(madeUpHistory('2025-01-01', '2026-01-30', warming)));
    expect(entryIn(allTime.months, 'mean', 'top').value).toBe(65);
  });

  test("summer's gaps do not spoil a snow season, and its traces are not a first snow", () => {
    const snowOn = (date) =>
      ({ '12-05': 3, '02-29': 1, '08-01': 'T' })[date.slice(5)] ??
      (/-(12|02)-/.test(date) ? 0 : 'M');
    const history = since2000((date) => ({ snow: snowOn(date) }));
    expect(finish(yearFigures(history, 2023)).snow.total).toEqual({
      value: 4,
      missing: 0,
      isComplete: true,
    });
    expect(seasonDatesText(finish(seasonDates(history, 'snow')), 'us')).toMatch(
      /first snow usually comes around Dec\s5,/,
    );
  });

  test('snow is hidden once it is no longer measured', () => {
    const history = since2000((date) => ({ snow: date < '2010' ? 1 : 'M' }));
    expect(finish(yearFigures(history, 2005)).snow).toBeNull();
    expect(footnote(history)).toContain('Snow is not measured here');
  });

  test('a first freeze that follows a gap is not the latest on record', () => {
    const history = since2000((date) =>
      date.startsWith('2010-10') ? { low: 'M' } : /-(10|11)-15/.test(date) && { low: 32 },
    );
    const { seasons, first } = finish(seasonDates(history, 'freeze'));
    expect(seasons.find(({ year }) => year === 2010)).toMatchObject({
      first: 'unknown',
      last: dayOf('2010-11-15'),
    });
    expect(first.latest.when[0]).toBe(dayOf('2025-10-15'));
  });
});

test.each([
  [
    (year) => Math.floor(year / 10) - 150,
    1960,
    'Years here have warmed by 0.48° a decade since 1970',
  ],
  [(year) => 60 + (year % 3), 1960, 'Temperatures here show no clear trend since 1970'],
  [(year) => year - 1950, 1991, 'Too few years are complete to show a trend'],
])('Trends %#', (highIn, from, sentence) => {
  const history = madeUpHistory(`${from}-01-01`, '2020-12-30', (date) => ({
    high: highIn(parseInt(date)),
  }));
  expect(trendHeadline(finish(trendFigures(history)).mean, 'us').sentence).toBe(sentence);
});

describe('Any day', () => {
  const odd = {
    '2010-01-05': { snow: 12, precip: 1 },
    '2010-01-06': { high: 'M', low: 'M', precip: 'S', snow: 'M' },
    '2010-01-07': { precip: '9.00A' },
  };
  const history = since2000((date) => ({ ...warming(date), ...odd[date] }));
  const on = (date) => finish(dayFigures(history, dayOf(date)));

  test.each([
    ['2010-07-04', 'With a high of 60°, it was the warmest July 4 in 11 years'],
    ['2010-01-05', 'With 12.0 in, it was the snowiest January 5 in 11 years'],
    ['2010-01-06', 'The station reported nothing that day'],
    ['2000-01-01', 'It reached 50° that day'],
  ])('%s: "%s"', (date, sentence) => {
    expect(dayHeadline(voiceOf(history), on(date)).sentence).toBe(sentence);
  });

  test("a multi-day total is shown as one, and is no day's record", () => {
    expect(absenceText(on('2010-01-07').precip, on('2010-01-07'), 'us')).toBe(
      '9.00 in over several days',
    );
    expect(entryIn(finish(recordFigures(history)).allTime.days, 'precip', 'top').value).toBe(1);
  });
});

test('a short, stopped record with no normals says all three', () => {
  const history = madeUpHistory('2001-01-01', '2012-03-04');
  expect(recordCaution(history, dayOf('2026-05-07'))).toMatch(
    /from Mar 4, 2012\. This record is short, with 11 full years/,
  );
  expect(footnote(history)).toContain('There are no normals here');
});

test("the record bar's two labels part when they meet, and stay inside it", () => {
  expect(
    [
      [50, 200],
      [140, 150],
      [290, 295],
    ].map((centers) => spreadLabels(centers, 60, 300)),
  ).toEqual([
    [20, 170],
    [85, 145],
    [180, 240],
  ]);
});
