import { expect, test } from 'vitest';
import { keepUnitsWithFigures } from '../../core/wording';

test.each([
  'Snow likely until 3_pm, then from 11_am',
  'Wind 11 to 12_mph, or 19_km/h',
  'Clouds at 1,700_ft and 0.25_in of rain in 40_min',
  'A high near 53 means 7 more mild days',
])('a line can break at each space of "%s", and at no underscore', (marked) => {
  expect(keepUnitsWithFigures(marked.replaceAll('_', ' '))).toBe(marked.replaceAll('_', '\u00A0'));
});
