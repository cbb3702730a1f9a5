/** The user's settings. Each field is checked alone, so one bad value resets only itself. */
import * as z from 'zod/mini';
import { MAP_LAYERS } from './map/layers';
import { oncePer } from './oncePer';
import type { Units } from './quantities';
import type { DataServices } from './services';
import { UserData } from './storage/userData';
import { DEFAULT_READINGS, isFullBoard, READINGS } from './widgets/readings';

export const boardSchema = z.array(z.enum(READINGS)).check(z.refine(isFullBoard));

const settingsSchema = (localeUnits: Units) =>
  z.object({
    detailLevel: z.catch(z.enum(['superBasic', 'basic', 'nerd']), 'basic'),
    units: z.catch(z.enum(['us', 'metric']), localeUnits),
    appearance: z.catch(z.enum(['light', 'dark', 'system']), 'system'),
    activePlaceId: z.catch(z.nullable(z.string()), null),
    locationMode: z.catch(z.enum(['device', 'manual']), 'manual'),
    nerdReadings: z.catch(boardSchema, DEFAULT_READINGS),
    disclaimerAccepted: z.catch(z.boolean(), false),
    mapLayers: z.catch(z.array(z.enum(MAP_LAYERS)), ['radar']),
  });

export type Settings = z.infer<ReturnType<typeof settingsSchema>>;

export const settingsOf = oncePer(({ store, device }: DataServices) => {
  const schema = settingsSchema(device.localeUnits);
  return new UserData<Settings>(store, {
    name: 'settings',
    version: 1,
    read: (stored) => schema.safeParse(stored).data ?? schema.parse({}),
  });
});

export const changeSettings = (services: DataServices, changes: Partial<Settings>) =>
  settingsOf(services).update((settings) => ({ ...settings, ...changes }));
