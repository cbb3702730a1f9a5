/** The user's list of places, and each change that they can make to it. */
import * as z from 'zod/mini';
import { oncePer } from '../oncePer';
import type { DataServices } from '../services';
import { changeSettings, settingsOf } from '../settings';
import { UserData, validItems } from '../storage/userData';
import { isKnownZone } from '../time';
import type { Place } from './place';
import { STATE_CODES } from './states';

export const DEVICE_PLACE_ID = 'device';
const MAX_NAME_LENGTH = 60;

const placeSchema = z.object({
  id: z.string(),
  name: z.catch(z.string(), 'Saved place'),
  town: z.catch(z.string(), ''),
  lat: z.number(),
  lon: z.number(),
  stateCode: z.enum(STATE_CODES),
  timeZone: z.string().check(z.refine(isKnownZone)),
  isDevice: z.catch(z.boolean(), false),
  sortOrder: z.catch(z.number(), 0),
  createdAt: z.catch(z.number(), 0),
});

export const placesOf = oncePer(
  ({ store }: DataServices) =>
    new UserData<Place[]>(store, {
      name: 'places',
      version: 1,
      read: (stored) => validItems(placeSchema, stored),
    }),
);

/** The place with this id or, once that one is deleted, the first. */
export const activePlace = (places: Place[], activePlaceId: string | null): Place | null =>
  places.find((place) => place.id === activePlaceId) ?? places[0] ?? null;

/** For work that runs outside the screens, which may come before the first read. */
export async function loadUser(services: DataServices) {
  const [settings, places] = await Promise.all([
    settingsOf(services).load(),
    placesOf(services).load(),
  ]);
  return { settings, places, active: activePlace(places, settings.activePlaceId) };
}

/** The device's own place always comes first. */
const changePlaces = (services: DataServices, change: (places: Place[]) => Place[]) =>
  placesOf(services).update((places) =>
    [...change(places)]
      .sort((a, b) => Number(b.isDevice) - Number(a.isDevice))
      .map((place, sortOrder) => (place.sortOrder === sortOrder ? place : { ...place, sortOrder })),
  );

export const activatePlace = (services: DataServices, activePlaceId: string) =>
  changeSettings(services, { activePlaceId });

/** A town that is already saved keeps its name and position; the device's place is replaced. */
export const savePlace = (services: DataServices, place: Place) =>
  changePlaces(services, (places) => {
    const others = places.filter(({ id }) => id !== place.id);
    return place.isDevice || others.length === places.length ? [...others, place] : places;
  });

export async function deletePlace(services: DataServices, id: string): Promise<void> {
  if (id === DEVICE_PLACE_ID) await changeSettings(services, { locationMode: 'manual' });
  await changePlaces(services, (places) => places.filter((place) => place.id !== id));
  const { active } = await loadUser(services);
  await changeSettings(services, { activePlaceId: active?.id ?? null });
}

/** Puts a deleted place back where it was. */
export async function restorePlace(services: DataServices, place: Place, wasActive: boolean) {
  await changePlaces(services, (places) => {
    const others = places.filter(({ id }) => id !== place.id);
    return [...others.slice(0, place.sortOrder), place, ...others.slice(place.sortOrder)];
  });
  if (wasActive) await activatePlace(services, place.id);
}

export const movePlace = (services: DataServices, id: string, steps: number) =>
  changePlaces(services, (places) => {
    const from = places.findIndex((place) => place.id === id);
    if (from < 0) return places;
    const moved = [...places];
    moved.splice(Math.max(0, from + steps), 0, ...moved.splice(from, 1));
    return moved;
  });

const tidyName = (text: string) => text.trim().replace(/\s+/g, ' ');

/** Why this cannot be a place's name, or null if it can. */
export function nameProblem(text: string): string | null {
  const { length } = tidyName(text);
  if (length === 0) return 'Enter a name';
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters` : null;
}

export const renamePlace = (services: DataServices, id: string, name: string) =>
  changePlaces(services, (places) =>
    places.map((place) => (place.id === id ? { ...place, name: tidyName(name) } : place)),
  );
