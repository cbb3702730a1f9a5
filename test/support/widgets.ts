/** Widget feeds from made-up forecasts, and the cases that each platform's layouts must show. */
import {
  forecastResource,
  hourlyResource,
  observationsResource,
} from '../../core/forecast/resources';
import { placeKey } from '../../core/places/place';
import { cacheOf } from '../../core/storage/cache';
import { DAY_MS, HOUR_MS } from '../../core/time';
import { nowcastsResource, pictureResource } from '../../core/widgets/radarResources';
import { writeWidgets } from '../../core/widgets/write';
import { situation } from './forecasts';
import { SPRINGFIELD, storeOf } from './places';
import { memoryWidgets, testServices } from './services';

const LONG_NAME = 'Grandma and Grandpa’s cabin on Lake Chaubunagungamaug, Mass.';

/** 10:15 am on May 7. */
const MILD = { at: 10.25, temps: [74, 55], station: { temp: 68, pressure: 29.92 } };
export const WRITTEN_AT = situation(MILD).now;

/** Rates in inches an hour, ten minutes apart. */
export const nowcastOf = (start, rates) =>
  rates.map((rate, i) => ({ time: start + i * 600_000, rate }));

/** Every place has this weather in the cache, except those in `unfetched`. */
export async function feedsFor(given = {}) {
  const { places = [SPRINGFIELD], unfetched = [], settings, rates = [], laterMs = 0 } = given;
  const { periods, hours, observations, now } = situation({ ...MILD, ...given.weather });
  const services = testServices({
    now: () => now + laterMs,
    store: storeOf([...places, ...unfetched], settings),
    widgets: memoryWidgets(),
    mapboxToken: given.mapboxToken ?? null,
  });
  const issued = given.issued ?? now;
  const seed = ({ key }, body) =>
    cacheOf(services).client.setQueryData([key], { key, body, fetchedAt: now, ttlMin: 30 });
  for (const place of places) {
    const forEach = (value) => Object.fromEntries(places.map((each) => [placeKey(each), value]));
    seed(forecastResource(place), { issued, periods });
    seed(hourlyResource(place), { issued, periods: hours.map(given.eachHour ?? ((hour) => hour)) });
    seed(observationsResource(place), observations);
    seed(nowcastsResource(place.stateCode, []), forEach(nowcastOf(now, rates)));
    seed(pictureResource(place.stateCode, [], services.widgets), {
      addresses: { light: 'file:///light.png', dark: 'file:///dark.png' },
      radarTime: now,
      pins: forEach({ x: 140, y: 120 }),
    });
  }
  await writeWidgets(services);
  cacheOf(services).client.clear();
  return services.widgets.feeds;
}

const everywhere = (words) => ({ Now: words, RainSoon: words, StateMap: words, NerdBoard: words });
const board = { nerdReadings: ['temp', 'wind', 'pop', 'pressure'] };

/** `says` has what a Home Screen widget of each kind must say, and `circle` the Lock Screen's. */
export const LAYOUT_CASES = [
  {
    title: 'fresh',
    says: {
      Now: '68°',
      RainSoon: 'No rain for the next 2 hours',
      StateMap: 'Radar 10:15 am',
      NerdBoard: '29.92',
    },
    circle: ['68°'],
  },
  {
    title: '3 hours old',
    ageMs: 3 * HOUR_MS,
    says: { ...everywhere('As of 10:15 am'), StateMap: 'Radar 10:15 am' },
    circle: ['74°', '10 am'],
  },
  {
    title: '3 days old',
    ageMs: 3 * DAY_MS,
    says: { ...everywhere('As of May 7, 10:15 am'), StateMap: 'Radar May 7, 10:15 am' },
    circle: ['55°', 'May 7'],
  },
  {
    title: 'empty',
    given: { places: [], unfetched: [SPRINGFIELD] },
    says: everywhere('Open Plainair to get the weather'),
    circle: ['Open'],
  },
  ...[115, -40].map((temp) => ({
    title: `${temp}°`,
    given: { weather: { temps: [temp], station: { temp } }, settings: board },
    says: { ...everywhere('Springfield, IL'), Now: `${temp}°`, NerdBoard: `${temp}` },
    circle: [`${temp}°`],
  })),
  {
    title: 'a long name',
    given: { places: [{ ...SPRINGFIELD, name: LONG_NAME }] },
    says: everywhere(LONG_NAME),
    circle: ['68°'],
  },
];
