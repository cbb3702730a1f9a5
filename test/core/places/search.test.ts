import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { joinResults, searchProblem } from '../../../core/places/search';
import { STATE_NAMES } from '../../../core/places/states';
import { buildTownIndex, findTowns } from '../../../core/places/townSearch';

const index = await buildTownIndex();
const find = (text) => findTowns(index, text).map(({ name, stateCode }) => `${name}, ${stateCode}`);

// prettier-ignore
const SPELLINGS = {
  'Springfield, IL': [
    'Springfield, IL', 'springfield il', ' Springfield, Illinois ', '62701', '62701-1234',
    'SPRINGFIELD,IL', 'Springfield, Ill.', 'Springfield, IL 62701', 'Springfield, IL, USA', 'springf il',
  ],
  'St. Louis, MO': ['St. Louis', 'saint louis', 'st louis mo', 'St.Louis'],
  'Cañon City, CO': ['Cañon City', 'canon city'],
  'Dillon, CO': ['Dillon, CO', 'dillon colorado'],
  'New York, NY': ['new york', 'NYC', 'New York, New York', 'new york city', 'New York, N.Y.'],
  'Washington, DC': ['Washington, D.C.', 'washington dc'],
  'Fort Worth, TX': ['Ft. Worth', 'fort  worth'],
  'Winston-Salem, NC': ['winston salem', 'Winston-Salem, North Carolina'],
  "Coeur d'Alene, ID": ['Coeur d’Alene', 'coeur dalene', 'coeur d alene'],
  'Kansas City, KS': ['kansas city kansas'],
  'Charleston, WV': ['Charleston West Virginia'],
  'Las Vegas, NV': ['vegas'],
  'Stamford, CT': ['stam'],
  'San Juan, PR': ['san juan puerto rico'],
};

describe.each(Object.entries(SPELLINGS))('%s comes first', (town, spellings) => {
  test.each(spellings)('for "%s"', (text) => expect(find(text)[0]).toBe(town));
});

test('a name that several states use lists them all, the largest first', () => {
  const found = find('springfield');
  expect(found.slice(0, 3)).toEqual(['Springfield, MO', 'Springfield, MA', 'Springfield, IL']);
  expect(found.length).toBeGreaterThan(20);
});

test('every town is found by its name and state, in any case', () => {
  const towns = [...index.values()].flatMap((state) => state.towns);
  fc.assert(
    fc.property(fc.nat(towns.length - 1), fc.boolean(), (at, spellsState) => {
      const { name, stateCode } = towns[at];
      const text = `${name} ${spellsState ? STATE_NAMES[stateCode] : stateCode}`;
      expect(findTowns(index, text.toUpperCase())).toContain(towns[at]);
    }),
  );
});

test('text that names no town finds none', () => {
  expect(
    ['zzzz', '00000', '((', '.*', '東京', 'constructor', 'Paris, France'].flatMap(find),
  ).toEqual([]);
});

test('text that is too short or too long gets the reason', () => {
  expect([' a ', 'ab', 'x'.repeat(1e6)].map(searchProblem)).toEqual([
    'Type at least 2 characters',
    null,
    'Use at most 80 characters',
  ]);
});

test('the geocoder adds only what is new, with foreign matches last and territories as US', () => {
  const results = joinResults(findTowns(index, 'Paris, TX'), [
    { name: 'Paris', countryCode: 'FR', country: 'France', lat: 48.86, lon: 2.35 },
    { name: 'Paris', countryCode: 'US', country: 'United States', lat: 33.66, lon: -95.55 },
    { name: 'Tumon', countryCode: 'GU', country: 'Guam', lat: 13.51, lon: 144.8 },
  ]);
  expect(results.map(({ region, isForeign }) => [region, isForeign])).toEqual([
    ['Texas', false],
    ['Guam', false],
    ['France', true],
  ]);
});
