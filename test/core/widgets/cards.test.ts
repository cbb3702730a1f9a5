import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { outlookOf } from '../../../core/forecast/outlook';
import { settingsOf } from '../../../core/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time';
import { rainFace } from '../../../core/widgets/rainFace';
import { DEFAULT_READINGS, READINGS } from '../../../core/widgets/readings';
import { shownAt } from '../../../core/widgets/timeline';
import { situation } from '../../support/forecasts';
import { SPRINGFIELD, storeOf } from '../../support/places';
import { testServices } from '../../support/services';
import { feedsFor, nowcastOf, WRITTEN_AT } from '../../support/widgets';

const cardAfter = ({ timeline }, ms) => shownAt(timeline, WRITTEN_AT + ms)[0];
const DRY = [0, 0, 0, 0, 0, 0, 0];
const SOON = [0, 0, 0.02, 0.1, 0.4, 0.1, 0];

describe('Rain soon at 2 pm', () => {
  test.each([
    ['Rain in about 20 min', SOON, {}],
    ['Snow in about 20 min', SOON, { temps: [28] }],
    ['Snow in about 20 min', SOON, { temps: [34], wet: [[14, 18, 60, 'Light Snow']] }],
    ['Rain ending in about 40 min', [0.1, 0.1, 0, 0.1, 0, 0, 0], {}],
    ['Rain for at least 60 min', DRY.map(() => 0.1), {}],
    ['Rain for at least 20 min', [0.1, 0.1, 0.1, null, 0, 0, 0], {}],
    ['No rain for the next 2 hours', DRY, {}],
    ['No rain for the next 60 min', DRY, { hasHours: false }],
    ['Rain likely after 4 pm', DRY, { wet: [[16, 20, 70, 'Rain']] }],
    ['Dry for now, rain likely soon', DRY, { wet: [[14, 20, 70, 'Rain']] }],
    ['Snow reported nearby', DRY, { station: { text: 'Light Snow' } }],
    ['No rain for the next 2 hours', [], {}],
    ['No snow for the next 2 hours', [], { temps: [20] }],
    ['Rain unlikely for the next 2 hours', [], { wet: [[15, 16, 20, 'Slight Chance Rain']] }],
    ['Chance of rain after 3 pm', [], { wet: [[15, 16, 40, 'Chance Rain']] }],
    ['Freezing rain likely until 4 pm', [], { wet: [[14, 16, 80, 'Freezing Rain']] }],
    ['Rain likely for the next 2 hours', [0, null, null], { wet: [[14, 22, 80, 'Rain']] }],
    ['Data unavailable right now', [], { hasHours: false }],
  ])('says "%s" for radar %j', (line, rates, given) => {
    const weather = situation({ at: 14, ...given });
    expect(rainFace(weather, nowcastOf(weather.now, rates)).line).toBe(line);
  });
});

test('Rain soon counts down, and turns to the hourly forecast once the radar is 30 minutes old', async () => {
  const { RainSoon } = await feedsFor({ rates: SOON });
  expect(cardAfter(RainSoon, 0)).toMatchObject({
    line: 'Rain in about 20 min',
    clockLine: 'Rain around 10:35 am',
    bars: [0, 0, 26, 58, 100, 58, 0],
    axis: ['10:15', 'Radar', '11:15'],
  });
  expect(cardAfter(RainSoon, 11 * MINUTE_MS).line).toBe('Rain in about 10 min');
  expect(cardAfter(RainSoon, 21 * MINUTE_MS).line).toBe('Rain ending in about 40 min');
  expect(cardAfter(RainSoon, 30 * MINUTE_MS).axis).toEqual(['10 am', 'Chance', '3 pm']);
});

test('with the app closed, Now moves on through 24 hours and then stays, with its age', async () => {
  const { Now } = await feedsFor({ weather: { temps: [74, 55, 80, 60] } });
  const seen = [0, 1.5, 12, 22, 72].map((hours) => cardAfter(Now, hours * HOUR_MS));
  expect(seen.map(({ temp, range, stamp }) => [temp, range.join(' '), stamp])).toEqual([
    ['68°', 'H 74° L 55°', ''],
    ['74°', 'H 74° L 55°', 'As of 10:15 am'],
    ['55°', 'L 55°', 'As of 10:15 am'],
    ['80°', 'H 80° L 60°', 'As of May 7, 10:15 am'],
    ['80°', 'H 80° L 60°', 'As of May 7, 10:15 am'],
  ]);
});

test('every stored hour says what Home would, and the last is always dated', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(23), fc.nat(50), fc.nat(100), async (at, wetFrom, chance) => {
      const weather = {
        at,
        temps: [85, 30, 60],
        station: undefined,
        wet: [[wetFrom, wetFrom + 5, chance, 'Rain']],
      };
      const { timeline } = (await feedsFor({ weather })).Now;
      const atHand = situation(weather);
      for (const { from, shown } of timeline) {
        const { sentence, days } = outlookOf({ ...atHand, now: from }, SPRINGFIELD, 'us');
        expect([shown[0].sentence, shown[0].range.at(-1)]).toEqual([sentence, `L ${days[0].low}°`]);
      }
      expect(timeline.at(-1).shown[0].stamp).toContain('May 7');
    }),
    { numRuns: 15, examples: [[0, 3, 60]] },
  ));

test('a forecast that has run out keeps its last hour, with its stamp', async () => {
  const { Now } = await feedsFor({ laterMs: 30 * DAY_MS });
  expect(cardAfter(Now, 30 * DAY_MS)).toMatchObject({
    temp: '55°',
    stamp: 'As of May 7, 10:15 am',
  });
});

test('a forecast that was days old when it came is stamped with its own time', async () => {
  const { Now } = await feedsFor({ issued: WRITTEN_AT - 2 * DAY_MS });
  expect(cardAfter(Now, 0).stamp).toBe('As of May 5, 10:15 am');
});

test('readings follow the units, a missing one is a dash, and the last pressure stays', async () => {
  const { Now, NerdBoard } = await feedsFor({ settings: { units: 'metric' } });
  const figure = (id, ms = 0) => cardAfter(NerdBoard, ms).figures[READINGS.indexOf(id)];
  expect(cardAfter(Now, 0).temp).toBe('20°');
  expect(['temp', 'wind', 'pop', 'gust', 'cloud'].map((id) => figure(id))).toEqual([
    '20',
    '8',
    '0',
    '–',
    '–',
  ]);
  expect(figure('pressure', 5 * HOUR_MS)).toBe('1,013');
});

test.each([
  [null, ['Terrain: Mapzen, USGS', '© OpenStreetMap'], false],
  ['pk.test', ['© Mapbox', '© OpenStreetMap'], true],
])(
  'the map credits its terrain, with the token %s',
  async (mapboxToken, credits, needsMapboxLogo) => {
    const { StateMap } = await feedsFor({ mapboxToken });
    expect(cardAfter(StateMap, 0)).toMatchObject({ credits, needsMapboxLogo });
  },
);

test.each([
  [['temp', 'wind', 'gust']],
  [['temp', 'wind', 'gust', 'gust']],
  [['temp', 'wind', 'gust', 'pollen']],
  [['temp', 'wind', 'gust', 'pop', 'cloud']],
])('the stored board %j resets only itself', async (nerdReadings) => {
  const services = testServices({ store: storeOf([], { nerdReadings, units: 'metric' }) });
  expect(await settingsOf(services).load()).toMatchObject({
    nerdReadings: DEFAULT_READINGS,
    units: 'metric',
  });
});
