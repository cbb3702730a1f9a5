import alea from 'alea';
import { mean, sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allIn,
  dateOf,
  dayInSlot,
  dayOf,
  isLeap,
  lengthOf,
  monthSpan,
  sameDateIn,
  slotOf,
  yearOf,
} from '../../../core/climate/calendar';
import { standingOf } from '../../../core/climate/dateHistory';
import { runsOf } from '../../../core/climate/dayKinds';
import { monthIn, yearIn } from '../../../core/climate/months';
import { lastDays } from '../../../core/climate/periods';
import { extremeOf, leaders, percentileAmong, rankAmong } from '../../../core/climate/ranks';
import { daysOf, TRACE, valueOn } from '../../../core/climate/record';
import { decodeRecord, encodeRecord } from '../../../core/climate/recordFile';
import { entryIn, recordFigures } from '../../../core/climate/sections/records';
import { yearFigures } from '../../../core/climate/sections/year';
import { tally } from '../../../core/climate/summary';
import { trendOf } from '../../../core/climate/trend';
import { convert, toCelsius } from '../../../core/quantities';
import { finish, madeUpHistory, madeUpRecord } from '../../support/madeUpClimate';

const degrees = fc.integer({ min: -5, max: 5 });
const someYears = fc.array(degrees, { minLength: 4, maxLength: 60 });
const anyDay = fc.integer({ min: dayOf('1843-01-01'), max: dayOf('2101-01-01') });
const datesOfMay = fc.uniqueArray(fc.integer({ min: 1, max: 31 }), { maxLength: 8 });
const byYear = (values, from = 1970) =>
  values.map((value, index) => ({ when: from + index, value }));
const dateIn = (date) => Number(date.slice(8));

function forAll(...given) {
  const check = given.pop();
  fc.assert(
    fc.property(...given, (...values) => void check(...values)),
    { numRuns: 40 },
  );
}

/** Narrow ranges make many ties, and a day in ten is missing. */
function patchyHistory(seed, from, to) {
  const random = alea(seed);
  const around = (middle) => (random() < 0.1 ? 'M' : middle + Math.floor(random() * 9));
  return madeUpHistory(from, to, () => ({ high: around(2), low: around(-8) }));
}

test('a rank is the place in the sorted years, from the nearer end', () =>
  forAll(degrees, someYears, (value, others) => {
    const rising = [...others, value].sort((a, b) => a - b);
    const places = {
      bottom: rising.indexOf(value) + 1,
      top: rising.length - rising.lastIndexOf(value),
    };
    const rank = rankAmong(value, others);
    expect(rank.place).toBe(Math.min(places.top, places.bottom));
    expect(rank).toMatchObject({
      place: places[rank.end],
      isTied: others.includes(value),
      among: rising.length,
    });
  }));

test('a record lists every tied year, the latest first', () =>
  forAll(someYears, (values) => {
    const value = Math.max(...values);
    const when = byYear(values)
      .filter((year) => year.value === value)
      .map((year) => year.when)
      .reverse();
    expect(extremeOf(byYear(values), 'top')).toEqual({ value, when });
  }));

test('a top five holds just the years that fewer than five years beat', () =>
  forAll(someYears, (values) => {
    const beating = (value) => values.filter((other) => other < value).length;
    const five = leaders(byYear(values), 'bottom', 5);
    expect(five.map(({ place }) => place)).toEqual(five.map(({ value }) => beating(value) + 1));
    expect(sum(five, ({ when }) => when.length)).toBe(
      values.filter((value) => beating(value) < 5).length,
    );
  }));

test('ties count as half, so percentiles from the two ends add up to one', () =>
  forAll(degrees, someYears, (value, pool) => {
    const fromAbove = percentileAmong(
      -value,
      pool.map((other) => -other),
    );
    expect(percentileAmong(value, pool) + fromAbove).toBeCloseTo(1);
  }));

test('a rank is the same in Celsius, and a trend converts by 5/9 alone', () =>
  forAll(degrees, fc.array(degrees, { minLength: 30, maxLength: 60 }), (value, values) => {
    expect(rankAmong(toCelsius(value), values.map(toCelsius))).toEqual(rankAmong(value, values));
    const [us, metric] = [trendOf(byYear(values)), trendOf(byYear(values.map(toCelsius)))];
    expect(convert('tempDifference', us.perDecade, 'metric')).toBeCloseTo(metric.perDecade, 8);
    expect(metric.isClear).toBe(us.isClear);
  }));

test('a date keeps its slot in every year, and February 29 has one only in leap years', () =>
  forAll(anyDay, fc.integer({ min: 1843, max: 2100 }), (day, year) => {
    for (const each of [day, dayOf('2000-02-29'), dayOf('1900-03-01')]) {
      const date = dateOf(each).slice(4);
      const isLost = date === '-02-29' && !isLeap(year);
      expect(dayInSlot(year, slotOf(each))).toBe(isLost ? null : dayOf(year + date));
      expect(dateOf(sameDateIn(year, each))).toBe(year + (isLost ? '-02-28' : date));
    }
  }));

test('a date is ranked among the earlier years that reported on that very date', () =>
  forAll(fc.nat(), fc.constantFrom('02-28', '02-29', '03-01', '12-31'), (seed, date) => {
    const history = patchyHistory(seed, '1895-06-01', '1908-12-31');
    const highs = allIn(daysOf(history.record))
      .filter((day) => dateOf(day).endsWith(date) && yearOf(day) < 1908)
      .map((day) => valueOn(history.record, 'high', day))
      .filter((high) => high !== null);
    const { rank, top } = standingOf(history, 'high', dayOf(`1908-${date}`), 6);
    expect(rank).toEqual(rankAmong(6, highs));
    expect(top?.value ?? -Infinity).toBe(Math.max(...highs));
  }));

test("the year's record band and the record book agree with each date's own records", () =>
  forAll(fc.nat(), fc.nat(11), (seed, month) => {
    const history = patchyHistory(seed, '2003-03-09', '2008-01-01');
    const { from, to } = monthSpan(2008, month);
    const days = finish(yearFigures(history, 2008)).days.filter(
      ({ day }) => day >= from && day <= to,
    );
    const lows = days.map(({ day }) => standingOf(history, 'low', day, null).bottom?.value ?? null);
    expect(days.map(({ low }) => low.record)).toEqual(lows);
    const book = finish(recordFigures(history)).byMonth[month];
    expect(entryIn(book.days, 'low', 'bottom').value).toBe(
      Math.min(...lows.filter((low) => low !== null)),
    );
  }));

test('a gap is never a zero, and too many leave the month and its year incomplete', () =>
  forAll(datesOfMay, (gaps) => {
    const { table } = madeUpHistory('2001-01-01', '2001-12-31', (date) =>
      date.includes('-05-') && gaps.includes(dateIn(date))
        ? { high: 'M', precip: 'M' }
        : { precip: 0.1 },
    );
    expect(monthIn(table, 'mean', 2001, 4)).toMatchObject({
      value: 50,
      missing: gaps.length,
      isComplete: gaps.length <= 5,
    });
    expect(yearIn(table, 'mean', 2001)).toMatchObject({ value: 50, isComplete: gaps.length <= 5 });
    expect(yearIn(table, 'precip', 2001)).toMatchObject({
      value: (365 - gaps.length) / 10,
      isComplete: gaps.length <= 1,
    });
  }));

test('a span with too many gaps is not ranked, and is no rival to a whole one', () =>
  forAll(datesOfMay, fc.constantFrom('2003', '2007'), (gaps, year) => {
    const history = madeUpHistory(
      '2001-01-01',
      '2007-06-09',
      (date) => date.startsWith(`${year}-05`) && gaps.includes(dateIn(date)) && { low: 'M' },
    );
    const withGaps = year === '2007' ? undefined : 6;
    expect(finish(lastDays(history, 40)).mean.rank?.among).toBe(gaps.length <= 4 ? 7 : withGaps);
  }));

test('a gap or a multi-day total ends a dry spell, and a trace does not', () =>
  forAll(
    fc.array(fc.constantFrom('0.00', 'T', '0.01', 'M', '0.00A'), { minLength: 31, maxLength: 31 }),
    (cells) => {
      const record = madeUpRecord('2001-01-01', '2001-01-31', (date) => ({
        precip: cells[dateIn(date) - 1],
      }));
      const spells =
        cells
          .map((cell) => (cell === '0.00' || cell === 'T' ? 'd' : ' '))
          .join('')
          .match(/d+/g) ?? [];
      expect(finish(runsOf(record, 'dry')).map(lengthOf)).toEqual(
        spells.map(({ length }) => length),
      );
    },
  ));

test('traces add nothing to a total, and alone they total a trace', () =>
  forAll(
    fc.array(fc.oneof(fc.constantFrom(0, 'T'), fc.nat(900)), { minLength: 3, maxLength: 3 }),
    (cells) => {
      const record = madeUpRecord('2001-01-01', '2001-01-03', (date) => {
        const cell = cells[dateIn(date) - 1];
        return { precip: cell === 'T' ? cell : (cell / 100).toFixed(2) };
      });
      expect(tally(record, 'precip', daysOf(record)).value).toBe(
        sum(cells) / 100 || (cells.includes('T') ? TRACE : 0),
      );
    },
  ));

test('any text in a cell is a number or missing, and survives the file', () =>
  forAll(
    fc.array(fc.oneof(fc.string(), fc.stringMatching(/^-?\d{1,6}(\.\d\d?)?A?$/)), {
      minLength: 4,
      maxLength: 4,
    }),
    (cells) => {
      const [high, low, precip, snow] = cells;
      const record = madeUpRecord(
        '1899-12-31',
        '1900-01-02',
        (date) => date === '1900-01-01' && { high, low, precip, snow },
      );
      for (const [element, text] of Object.entries({ high, low, precip, snow })) {
        const value = valueOn(record, element, dayOf('1900-01-01'));
        expect(value === null || Math.abs(value - parseFloat(text)) <= 0.5).toBe(true);
      }
      expect(decodeRecord(encodeRecord({ record, fetchedAt: 1.7e12 }))).toEqual({
        record,
        fetchedAt: 1.7e12,
      });
    },
  ));

test('a trend finds the slope that was added to any years since 1970', () =>
  forAll(
    fc.array(degrees, { minLength: 50, maxLength: 60 }),
    fc.integer({ min: 5, max: 9 }),
    (values, perDecade) => {
      const warmed = values.map((value, index) => value + (index * perDecade) / 10);
      const [before, after] = [trendOf(byYear(values, 1960)), trendOf(byYear(warmed, 1960))];
      expect(after.perDecade - before.perDecade).toBeCloseTo(perDecade);
      expect(mean(after.ends, ({ value }) => value)).toBeCloseTo(mean(warmed.slice(10)));
    },
  ));
