/** The phone's clock jumps, while the services keep the true time. */
import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { forecastResource } from '../../core/forecast/resources';
import { feedScorecard } from '../../core/scorecard/feed';
import { observedWeekResource } from '../../core/scorecard/observed';
import { scorecardOf } from '../../core/scorecard/score';
import { scoreSheetsOf, sheetFor } from '../../core/scorecard/sheets';
import { cacheOf } from '../../core/storage/cache';
import { DAY_MS, localDate } from '../../core/time';
import { pause } from '../../core/waiting';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { SPRINGFIELD } from '../support/places';
import { SAMPLE_NOW } from '../support/preview';
import { memoryStore, testServices } from '../support/services';

/** Opens Home and the scorecard. */
async function visit(items, day, daysOff = 0) {
  const trueTime = SAMPLE_NOW + day * DAY_MS;
  const services = testServices({
    store: memoryStore(items),
    now: () => trueTime + daysOff * DAY_MS,
    fetch: sampleFetch({ now: () => trueTime, scenario: 'fair' }),
  });
  await feedScorecard(services, SPRINGFIELD);
  await cacheOf(services).get(observedWeekResource(SPRINGFIELD));
  await pause(10);
  const sheet = sheetFor(await scoreSheetsOf(services).load(), SPRINGFIELD);
  return {
    forecast: await cacheOf(services).peek(forecastResource(SPRINGFIELD)),
    card: scorecardOf(sheet, localDate(trueTime, SPRINGFIELD.timeZone)),
    daysAhead: sheet.entries.flatMap(({ daysAhead }) => Object.values(daysAhead).sort()),
  };
}

const afterAWeek = new Map();
for (const day of range(8)) await visit(afterAWeek, day);
const steady = await visit(new Map(afterAWeek), 8);

test.each([-400, -3, 3, 5, 400])(
  'after a visit with the clock %i days off, the forecast is current and the scorecard whole',
  async (daysOff) => {
    const items = new Map(afterAWeek);
    await visit(items, 8, daysOff);
    expect(steady.card.tables[0].daysCounted).toBe(7);
    expect(await visit(items, 8)).toEqual(steady);
  },
);
