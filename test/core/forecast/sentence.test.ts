import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { sentenceFacts } from '../../../core/forecast/sentence/facts';
import { MAX_SENTENCE_LENGTH, sentenceWords } from '../../../core/forecast/sentence/words';
import { formatHour, HOUR_MS } from '../../../core/time';
import { situation } from '../../support/forecasts';

const say = (weather, units = 'us') => sentenceWords(sentenceFacts(weather), units);
const STORMS = 'Showers And Thunderstorms';

// prettier-ignore
test.each([
  ['Mild and dry, rain likely after 6 pm', { at: 10, wet: [[18, 30, 50, 'Rain']] }],
  ['Mild and dry, chance of rain tonight', { at: 10, wet: [[18, 30, 49, 'Chance Rain']] }],
  ['Rain likely after 6 pm', { fetchedAt: 10, at: 17.5, wet: [[18, 30, 50, 'Rain']] }],
  ['Rain likely from noon', { at: 9, wet: [[12, 30, 70, 'Rain Likely']] }],
  ['Cool and dry tonight, rain likely after 7 am tomorrow', { at: 20, temps: [55], wet: [[31, 40, 70, 'Rain']] }],
  ['More rain likely until 3 pm', { at: 11.33, station: { text: 'Light Rain' }, wet: [[0, 15, 90, 'Rain']] }],
  ['Rain likely until 10 am, again after 4 pm', { at: 8, wet: [[0, 10, 70, 'Rain'], [16, 30, 70, 'Rain']] }],
  ['Cool with rain right now', { at: 14, temps: [58], station: { text: 'Rain' }, wet: [[0, 18, 20, 'Slight Chance Rain']] }],
  ['Snow likely after 1 pm, windy', { at: 9, temps: [28], winds: [25], wet: [[13, 30, 80, 'Snow']] }],
  ['Freezing rain likely after 4 am tomorrow', { at: 21, temps: [30], wet: [[28, 36, 60, 'Freezing Rain']] }],
  ['Rain likely after 2 pm, snow after 8 pm', { at: 10, wet: [[14, 20, 80, 'Rain'], [20, 30, 80, 'Snow']] }],
  ['Hot with a chance of thunderstorms', { at: 10, temps: [92], wet: [[13, 18, 40, `Chance ${STORMS}`]] }],
  ['Rain likely after 3 pm, with thunderstorms', { at: 10, wet: [[15, 20, 70, STORMS]] }],
  ['Hot and humid, feeling like 109°', { at: 11, temps: [96], station: { temp: 93, dewpoint: 76, feelsLike: 109 } }],
  ['Freezing and dry, feeling like -22°, windy', { at: 8, temps: [5], winds: [25], station: { temp: 1, feelsLike: -22 } }],
  ['Hot now, cool and dry tonight', { at: 18.5, temps: [62], station: { temp: 86 } }],
  ['Freezing now, cool and dry later', { at: 7, temps: [61], station: { temp: 29 } }],
  ['Cool and dry, windy tonight', { at: 12, temps: [60], winds: [10, 20] }],
  ['Mild and dry, rain likely tonight', { at: 10, hasHours: false, wet: [[18, 30, 60, 'Rain']] }],

  ['Rain likely until 3 pm', { at: 11, wet: [[0, 12, 90, 'Rain'], [13, 15, 90, 'Rain']] }],
  ['Rain likely through tonight', { at: 11, wet: [[0, 40, 90, 'Rain']] }],
  ['Snow likely until noon', { at: 9, station: { text: 'Rain' }, wet: [[0, 12, 90, 'Snow']] }],
  ['Rain likely after midnight', { at: 20, wet: [[24, 28, 60, 'Rain']] }],
  ['Sleet likely after 2 am tonight', { at: 20, wet: [[26, 28, 60, 'Sleet']] }],
  ['Cold and dry overnight, mild today', { at: 2, temps: [45, 70] }],
  ['Cold and dry, freezing tonight', { at: 9, temps: [45, 28] }],
  ['Hot and smoky', { at: 16, temps: [87], texts: ['Smoke'] }],
  ['Mild and mostly dry', { at: 9, wet: [[12, 14, 15, 'Slight Chance Rain']] }],
  ['Mild with a chance of rain today and tonight', { at: 9, wet: [[12, 24, 30, 'Chance Rain']] }],
  ['Snow likely after 1 pm', { at: 9, wet: [[13, 16, null, 'Snow Likely']] }],
  ['Mild and dry', { fetchedAt: 7, at: 11, wet: [[0, 10, 70, 'Rain']] }],
  ['Mild and dry', { at: 9, station: { text: 'Showers in Vicinity' } }],
  ['Freezing with snow right now, cold later', { at: 7, temps: [40], station: { temp: 30, text: 'Light Snow' } }],
  ['Dry', { at: 9, temps: [null] }],
])('%s', (sentence, given) => {
  expect(say(situation(given))).toBe(sentence);
});

test.each([
  [32, 'Freezing'],
  [33, 'Cold'],
  [50, 'Cold'],
  [51, 'Cool'],
  [65, 'Cool'],
  [66, 'Mild'],
  [75, 'Mild'],
  [76, 'Warm'],
  [80, 'Warm'],
  [81, 'Hot'],
])('a high of %i is %s', (high, band) => {
  expect(say(situation({ at: 10, temps: [high] }))).toBe(`${band} and dry`);
});

test('a forecast that is wholly past says nothing', () => {
  expect(sentenceFacts(situation({ fetchedAt: 10, at: 10 + 8 * 24 }))).toBeNull();
});

describe('for any forecast', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const text = fc.constantFrom(
    'Rain',
    'Snow',
    'Rain And Snow',
    'Sleet',
    'Freezing Rain',
    STORMS,
    'Fog',
  );
  const spell = fc
    .tuple(whole(0, 50), whole(1, 20), whole(0, 100), text)
    .map(([from, length, ...rest]) => [from, from + length, ...rest]);
  const forecasts = fc
    .record({
      fetchedAt: whole(0, 23),
      ageMinutes: whole(0, 900),
      date: fc.constantFrom('2026-05-07', '2026-03-07', '2026-10-31'),
      zone: fc.constantFrom('America/Chicago', 'Pacific/Honolulu', 'Pacific/Guam'),
      temps: fc.array(whole(-40, 115), { minLength: 1, maxLength: 4 }),
      winds: fc.array(whole(0, 40), { minLength: 1, maxLength: 4 }),
      wet: fc.array(spell, { maxLength: 4 }),
      station: fc.option(fc.record({ temp: whole(-40, 115), feelsLike: whole(-70, 130), text })),
      hasHours: fc.boolean(),
    })
    .map(({ ageMinutes, ...given }) =>
      situation({ ...given, at: given.fetchedAt + ageMinutes / 60 }),
    );

  const holds = (check) => () =>
    fc.assert(
      fc.property(forecasts, (weather) => {
        const periods = weather.periods.filter(({ end }) => end > weather.now).slice(0, 2);
        const hours = weather.hours.filter(({ end }) => end > weather.now && end <= periods[1].end);
        check(say(weather), { weather, periods, hours });
      }),
      { numRuns: 300 },
    );

  test(
    'the sentence keeps to its length',
    holds((sentence) => expect(sentence.length).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH)),
  );

  test(
    'no named hour is past or outside the two periods',
    holds((sentence, { weather, hours }) => {
      const allowed = hours.map(({ start }) => formatHour(start + HOUR_MS, weather.zone));
      const named = sentence
        .replace('midnight', '12 am')
        .replace('noon', '12 pm')
        .match(/\d+ [ap]m/g);
      expect(allowed).toEqual(expect.arrayContaining(named ?? []));
    }),
  );

  test(
    'a wet hour always gives a precipitation word',
    holds((sentence, { hours }) => {
      const isWet = hours.some(({ precipChance }) => precipChance >= 50);
      if (hours.length > 0) expect(/(rain|snow|sleet) likely/i.test(sentence)).toBe(isWet);
    }),
  );

  test(
    'bare "dry" never describes 15% or more',
    holds((sentence, { periods: [first], hours }) => {
      if (!sentence.includes('and dry')) return;
      const described = hours.length > 0 ? hours.filter(({ end }) => end <= first.end) : [first];
      expect(Math.max(...described.map(({ precipChance }) => precipChance))).toBeLessThan(15);
    }),
  );

  test(
    '"windy" appears exactly from 20 mph',
    holds((sentence, { periods }) =>
      expect(sentence.includes('windy')).toBe(periods.some(({ windSpeed }) => windSpeed >= 20)),
    ),
  );

  test(
    'the units change nothing but a feels-like number',
    holds((sentence, { weather }) =>
      expect(say(weather, 'metric').replace(/-?\d+°/, '')).toBe(sentence.replace(/-?\d+°/, '')),
    ),
  );

  test('the phone’s zone changes nothing', () => {
    const samples = fc.sample(forecasts, 50);
    const inTokyo = samples.map((weather) => say(weather));
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(new Date(0).getHours()).toBe(16);
    expect(samples.map((weather) => say(weather))).toEqual(inTokyo);
    vi.unstubAllEnvs();
  });
});
