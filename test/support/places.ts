/** Saved places, and the stored form of a user who has some. */
import { pointKey } from '../../core/geo';
import type { Place } from '../../core/places/place';
import type { StateCode } from '../../core/places/states';
import type { Settings } from '../../core/settings';
import { memoryStore } from './services';

export function testPlace(
  name: `${string}, ${StateCode}`,
  lat: number,
  lon: number,
  timeZone: string,
): Place {
  const [town, stateCode] = name.split(', ') as [string, StateCode];
  const id = pointKey({ lat, lon });
  return {
    id,
    name,
    town,
    lat,
    lon,
    stateCode,
    timeZone,
    isDevice: false,
    sortOrder: 0,
    createdAt: 0,
  };
}

export const SPRINGFIELD = testPlace('Springfield, IL', 39.8017, -89.6437, 'America/Chicago');
export const DENVER = testPlace('Denver, CO', 39.7392, -104.9847, 'America/Denver');
export const NORTON = testPlace('Norton, MA', 41.9668, -71.187, 'America/New_York');
/** In a small state, whose map is quick to make. */
export const DOVER = testPlace('Dover, DE', 39.1582, -75.5244, 'America/New_York');

/** The store's items for someone who is past first launch. */
export function storedUser(places: Place[], settings: Partial<Settings> = {}) {
  const stored = (data: unknown) => JSON.stringify({ version: 1, data });
  return {
    'plainair.places': stored(places.map((place, sortOrder) => ({ ...place, sortOrder }))),
    'plainair.settings': stored({ disclaimerAccepted: true, ...settings }),
  };
}

export const storeOf = (places: Place[], settings?: Partial<Settings>) =>
  memoryStore(new Map(Object.entries(storedUser(places, settings))));
