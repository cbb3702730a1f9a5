import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDistance, formatNumber, formatValue, QUANTITIES } from '../../core/quantities';
import { formatAge, MINUTE_MS } from '../../core/time';

test.each([
  ['temp', 68, '68°', '20°'],
  ['temp', 0, '0°', '-18°'],
  ['temp', -0.3, '0°', '-18°'],
  ['temp', 31.5, '32°', '0°'],
  ['temp', null, '–', '–'],
  ['tempDifference', 9, '9°', '5°'],
  ['wind', 10, '10 mph', '16 km/h'],
  ['qpf', 1, '1.00 in', '25.4 mm'],
  ['visibility', 10, '10.0 mi', '16.1 km'],
  ['elevation', 5280, '5,280 ft', '1,609 m'],
])('%s of %s reads %s, or %s in metric', (id, value, us, metric) => {
  expect([formatValue(id, value, 'us'), formatValue(id, value, 'metric')]).toEqual([us, metric]);
});

test('a distance has tenths only under a mile', () => {
  expect([0.4, 3.4].map((miles) => formatDistance(miles, 'us'))).toEqual(['0.4 mi', '3 mi']);
});

test('no figure is a negative zero', () => {
  const quantity = fc.constantFrom(...Object.keys(QUANTITIES));
  fc.assert(
    fc.property(quantity, fc.double({ min: -1, max: 0 }), (id, value) => {
      expect(formatNumber(id, value, 'us')).not.toMatch(/^-0(\.0+)?$/);
    }),
  );
});

test.each([
  [0.5, 'just now'],
  [-30, 'just now'],
  [12.9, '12 min ago'],
  [95, '95 min ago'],
  [200, '3 hours ago'],
])('%d minutes ago is "%s"', (minutes, words) => {
  expect(formatAge(0, minutes * MINUTE_MS)).toBe(words);
});
