/** The app's own figures against those that ACIS, the weather service and NCEI publish. */
import { describe, expect, test } from 'vitest';
import {
  allIn,
  dateOf,
  dayOf,
  monthSpan,
  slotOf,
  yearOf,
  yearSpan,
} from '../../../core/climate/calendar';
import { inEarlierYears, standingOf } from '../../../core/climate/dateHistory';
import { isOfKind } from '../../../core/climate/dayKinds';
import { averageOf, NORMAL_YEARS } from '../../../core/climate/normals';
import { TRACE } from '../../../core/climate/record';
import { seasonDates } from '../../../core/climate/seasonDates';
import { entryIn, recordFigures } from '../../../core/climate/sections/records';
import { trendFigures } from '../../../core/climate/sections/trends';
import { yearFigures } from '../../../core/climate/sections/year';
import { degreeDays, tally } from '../../../core/climate/summary';
import { trendOf } from '../../../core/climate/trend';
import { packRows } from '../../../core/sources/acis/cells';
import { finish } from '../../support/madeUpClimate';
import { sampleHistory, sampleRows } from '../../support/sampleClimate';
import { hasSamples, sampleText } from '../../support/samples';

const acisSample = (name) => JSON.parse(sampleText(`climate/acis/${name}`));
const span = (from, to) => ({ from: dayOf(from), to: dayOf(to) });

/** The record that stood on the date, with its latest year. */
function recordOn(history, element, end, date) {
  const { value, when } = standingOf(history, element, dayOf(date), null)[end];
  return [value, yearOf(when[0])];
}

describe.skipIf(!hasSamples)('published figures', () => {
  test("Central Park has all 65 of ACIS's records set before 2020, and its wet-day counts", async () => {
    const history = await sampleHistory('central_park_ny');
    const kinds = ['high top', 'high bottom', 'low bottom', 'low top', 'precip top'];
    const published = acisSample('stndata_NYCthr_records_groupby.json')
      .smry.flatMap((days, index) =>
        days.map(([value, date]) => [...kinds[index].split(' '), value, date]),
      )
      .filter(([, , , date]) => date < '2020');
    expect(published).toHaveLength(65);
    for (const [element, end, value, date] of published) {
      expect(recordOn(history, element, end, `2020${date.slice(4)}`)).toEqual([
        Number(value),
        parseInt(date),
      ]);
    }

    const wetDays = allIn(span('2020-11-02', '2020-11-08')).map((day) =>
      inEarlierYears(history, 'precip', day).filter(
        ({ when }) => yearOf(when) >= 1991 && isOfKind(history.record, 'wet', when),
      ),
    );
    expect(wetDays.map(({ length }) => String(length))).toEqual(
      acisSample('stndata_NYC_counts_groupby.json').smry[0],
    );
  });

  test('Central Park has all 11 figures of its climate report for January 2, 2013', async () => {
    const history = await sampleHistory('central_park_ny', '2013-01-02');
    const { heating, snow } = finish(yearFigures(history, 2013));
    expect(
      [
        recordOn(history, 'high', 'top', '2013-01-02'),
        recordOn(history, 'low', 'bottom', '2013-01-02'),
        recordOn(history, 'precip', 'top', '2013-01-02'),
        recordOn(history, 'snow', 'top', '2013-01-02'),
        recordOn(history, 'high', 'top', '2013-01-03'),
        recordOn(history, 'low', 'bottom', '2013-01-03'),
      ].map((record) => record.join(' in ')),
    ).toEqual([
      '68 in 1876',
      '2 in 1918',
      '1.92 in 1925',
      '11.5 in 1925',
      '64 in 2000',
      '-4 in 1879',
    ]);
    expect([
      degreeDays(history.record, 'heating', span('2013-01-01', '2013-01-02')).value,
      degreeDays(history.record, 'heating', span('2012-12-01', '2013-01-02')).value,
      heating.value,
      tally(history.record, 'precip', span('2012-12-01', '2013-01-02')).value,
      snow.total.value,
    ]).toEqual([69, 788, 1659, 4.8, 5.1]);
  });

  test("Denver has 681 of the weather service's 682 record highs and lows", async () => {
    const history = await sampleHistory('denver_co');
    const published = sampleRows('truth/nws_denver_daily_records.csv')
      .flatMap(([month, day, high, highYear, low, lowYear]) => {
        const date = `2024-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
        return [
          { date, element: 'high', end: 'top', value: Number(high), year: Number(highYear) },
          { date, element: 'low', end: 'bottom', value: Number(low), year: Number(lowYear) },
        ];
      })
      .filter(({ year }) => year <= 2020);
    const differing = published.filter(
      ({ date, element, end, value }) => recordOn(history, element, end, date)[0] !== value,
    );
    expect(published).toHaveLength(682);
    expect(differing).toMatchObject([{ date: '2024-12-23', value: 73 }]);
  });

  test("Denver's own average high is within 1.5° of NCEI's normal on every date", async () => {
    const { record, normals } = await sampleHistory('denver_co');
    const errors = averageOf(record, 'high', NORMAL_YEARS).bySlot.map((high, slot) =>
      Math.abs(high - normals.high.bySlot[slot]),
    );
    expect(normals.high.bySlot[slotOf(dayOf('2024-02-29'))]).toBe(49.6);
    expect(Math.max(...errors)).toBeLessThan(1.5);
  });

  test("Dillon's complete months are within 0.05 of ACIS's", async () => {
    const { record } = await sampleHistory('dillon_co');
    const agreement = ['high', 'low', 'snow'].map((measure, index) => {
      const agrees = sampleRows('acis/stndata_dillon_monthly.csv').flatMap(([month, ...cells]) => {
        const { value, missing } = tally(
          record,
          measure,
          monthSpan(parseInt(month), month.slice(5) - 1),
        );
        if (missing > 0 || cells[index] === 'M') return [];
        return cells[index] === 'T' ? value === TRACE : Math.abs(value - cells[index]) < 0.05001;
      });
      return `${agrees.filter(Boolean).length} of ${agrees.length}`;
    });
    expect(agreement).toEqual(['1168 of 1168', '1109 of 1110', '1125 of 1125']);
  });

  test('Anchorage has the season totals of its climate report for March 14, 2017', async () => {
    const history = await sampleHistory('anchorage_ak', '2017-03-14');
    const { precip, snow, heating } = finish(yearFigures(history, 2017));
    expect([precip.total.value, snow.total.value, heating.value]).toEqual([2.7, 72.1, 7724]);
  });

  test("a recorded reply for Anchorage gives ACIS's own degree days on all 9,413 days", () => {
    const { data } = acisSample('stndata_ANCthr_2000-2025_add_t.json.gz');
    const record = finish(
      packRows(data.map((row) => [0, 1, 2, 7, 8].map((column) => row[column]))),
    );
    const agreeing = data.filter(
      ([date, , , , , [heating], [cooling]]) =>
        degreeDays(record, 'heating', span(date, date)).value === Number(heating) &&
        degreeDays(record, 'cooling', span(date, date)).value === Number(cooling),
    );
    expect(agreeing).toHaveLength(9413);
  });

  test("Central Park's record book holds its well-known extremes", async () => {
    const { allTime, years, spells } = finish(
      recordFigures(await sampleHistory('central_park_ny')),
    );
    expect(allTime.days.map(({ value, when }) => `${value} on ${dateOf(when[0])}`)).toEqual([
      '106 on 1936-07-09',
      '-15 on 1934-02-09',
      '2 on 1917-12-30',
      '84 on 2011-07-22',
      '8.28 on 1882-09-23',
      '27.3 on 2016-01-23',
    ]);
    expect(entryIn(years, 'precip', 'top')).toMatchObject({ value: 80.56, when: [1983] });
    expect(entryIn(years, 'snow', 'top')).toMatchObject({ value: 75.6, when: [1995] });
    expect(spells[0]).toEqual({ kind: 'hot', runs: [span('1953-08-24', '1953-09-04')] });
  });

  // Fort Collins lacks single winter days before 1988. A plain mean of a year's days then runs warm,
  // which the app's mean of its months does not.
  test.each([
    ['denver_co', '0.20', '0.197'],
    ['fort_collins_co', '0.66', '0.668'],
  ])(
    '%s warmed %s° a decade from 1970 to 2014 by its days, and %s° by its months',
    async (site, byDays, byMonths) => {
      const history = await sampleHistory(site, '2014-12-31');
      const { complete, trend } = finish(trendFigures(history)).mean;
      const plainMeans = complete.map(({ when }) => ({
        when,
        value: tally(history.record, 'mean', yearSpan(when)).value,
      }));
      expect(trendOf(plainMeans).perDecade.toFixed(2)).toBe(byDays);
      expect(trend.perDecade.toFixed(3)).toBe(byMonths);
    },
  );

  test('winters without a freeze are counted: 21 in 30 at Phoenix, and all at Lihue', async () => {
    const phoenix = finish(seasonDates(await sampleHistory('phoenix_az'), 'freeze'));
    expect(phoenix.recent.filter(({ first }) => first === 'none')).toHaveLength(21);
    expect(phoenix.first).toMatchObject({ typical: null, early: expect.any(Number) });
    const lihue = await sampleHistory('lihue_hi');
    expect(finish(seasonDates(lihue, 'freeze')).first.earliest).toBeNull();
    expect(lihue.snow).toBe('never');
  });
});
