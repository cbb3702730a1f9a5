import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { astroDay, moonPhaseName, sunEvents } from '../../../core/sun/astroDay';
import { addDays, instantAt, MINUTE_MS } from '../../../core/time';
import { SPRINGFIELD, testPlace } from '../../support/places';
import { nwsSample } from '../../support/sampleNws';
import { hasSamples } from '../../support/samples';

const UTQIAGVIK = testPlace('Utqiagvik, AK', 71.2906, -156.7887, 'America/Anchorage');
const FAIRBANKS = testPlace('Fairbanks, AK', 64.8378, -147.7164, 'America/Anchorage');
const HAGATNA = testPlace('Hagatna, GU', 13.4757, 144.7489, 'Pacific/Guam');

const dayAt = (place, date, hour = 12) =>
  astroDay(place, instantAt(date, place.timeZone, hour), []);
const eventsAt = (place, date, hour) => sunEvents(dayAt(place, date, hour), place.timeZone);

test('a sun that is up all day, or down all day, is said to be', () => {
  expect(dayAt(UTQIAGVIK, '2026-06-21')).toMatchObject({
    sunAllDay: 'up',
    sunrise: null,
    civilDusk: null,
  });
  expect(dayAt(UTQIAGVIK, '2026-12-21').sunAllDay).toBe('down');
  expect(eventsAt(UTQIAGVIK, '2026-12-21')).toMatchObject([
    { clock: expect.stringMatching(/^11:5\d am$/) },
    { clock: expect.stringMatching(/^2:5\d pm$/) },
  ]);
});

test('a sunset after midnight names its day, and a night that never darkens says so', () => {
  const [, sunset, , dusk] = eventsAt(FAIRBANKS, '2026-06-21');
  expect(sunset).toMatchObject({ clock: expect.stringMatching(/^12:4\d am$/), note: 'On Monday' });
  expect(dusk).toMatchObject({ clock: '–', note: 'Light all night' });
});

test.each([SPRINGFIELD, HAGATNA])('the times in $name hold for its whole date', (place) => {
  const events = eventsAt(place, '2026-03-08', 0);
  expect(eventsAt(place, '2026-03-08', 23)).toEqual(events);
  expect(events.slice(0, 2)).toMatchObject([{ note: 'Today' }, { note: 'Today' }]);
});

test('the moon is full in the eclipse of March 3, 2026, and new in that of August 12', () => {
  expect(dayAt(SPRINGFIELD, '2026-03-03', 6).illumination).toBe(100);
  expect(dayAt(SPRINGFIELD, '2026-08-12').illumination).toBe(0);
  expect(
    range(3).map((day) => moonPhaseName(addDays('2026-03-02', day), 'America/Chicago')),
  ).toEqual(['Waxing gibbous', 'Full moon', 'Waning gibbous']);
  expect(moonPhaseName('2026-08-12', 'America/Chicago')).toBe('New moon');
  expect(moonPhaseName('2026-08-13', 'Pacific/Guam')).toBe('New moon');
});

describe.skipIf(!hasSamples)('against the weather service’s own times', () => {
  test.each(['boston-ma', 'topeka-office-ks', 'san-juan-pr'])(
    '%s is within two minutes',
    (folder) => {
      const { geometry, properties } = nwsSample(`nws/${folder}/points.json`);
      const [lon, lat] = geometry.coordinates;
      const sent = properties.astronomicalData;
      const day = astroDay(
        { lat, lon, timeZone: properties.timeZone },
        Date.parse(sent.transit),
        [],
      );
      const pairs = [
        [day.sunrise, sent.sunrise],
        [day.sunset, sent.sunset],
        [day.civilDawn, sent.civilTwilightBegin],
        [day.civilDusk, sent.civilTwilightEnd],
      ];
      for (const [ours, theirs] of pairs) {
        expect(Math.abs(ours - Date.parse(theirs))).toBeLessThan(2 * MINUTE_MS);
      }
    },
  );
});
