/** The station that the user picked for each place. */
import * as z from 'zod/mini';
import { oncePer } from '../oncePer';
import { placesOf } from '../places/savedPlaces';
import type { DataServices } from '../services';
import type { Resource } from '../storage/cache';
import { UserData, validItems } from '../storage/userData';

const choiceSchema = z.object({ placeId: z.string(), stationId: z.string() });

export const stationChoicesOf = oncePer(
  ({ store }: DataServices) =>
    new UserData(store, {
      name: 'climateStations',
      version: 1,
      read: (stored) => validItems(choiceSchema, stored),
    }),
);

/** The first read of the choices, which a screen awaits so as not to load the wrong station. */
export const stationChoicesResource: Resource<unknown> = {
  key: 'climateChoices',
  ttlMin: Infinity,
  transient: true,
  load: ({ services }) => stationChoicesOf(services).load(),
};

/** Also forgets the choices of places that have been deleted. */
export async function chooseStation(services: DataServices, placeId: string, stationId: string) {
  const others = (await placesOf(services).load()).filter(({ id }) => id !== placeId);
  await stationChoicesOf(services).update((choices) => [
    ...choices.filter((choice) => others.some(({ id }) => id === choice.placeId)),
    { placeId, stationId },
  ]);
}
