/** The widgets' costly work for a state: the nowcast at each of its places, and its picture. */
import type { ScreenPoint } from '../map/scene';
import { placeKey, type Place } from '../places/place';
import type { StateCode } from '../places/states';
import type { Look } from '../quantities';
import { nextHourRain, type RainAtTime } from '../radar/nextHour';
import type { WidgetHost } from '../services';
import type { Resource } from '../storage/cache';

const RATION_MIN = 30;

export interface MapPicture {
  addresses: Record<Look, string>;
  /** Null where there is no radar. */
  radarTime: number | null;
  /** By place key. */
  pins: Record<string, ScreenPoint | null>;
}

/** A try that fails keeps the last result, and counts as a try. */
function rationed<T>(key: string, load: Resource<T>['load']): Resource<T | null> {
  const resource: Resource<T | null> = {
    key,
    ttlMin: RATION_MIN,
    load: (context) =>
      load(context).catch(async () => (await context.cache.peek(resource))?.body ?? null),
  };
  return resource;
}

/** By place key. */
export const nowcastsResource = (code: StateCode, places: Place[]) =>
  rationed<Record<string, RainAtTime[] | null>>(`widgetNowcasts/${code}`, async (context) => {
    const nowcasts = places.map(async (at) => [placeKey(at), await nextHourRain(context, at)]);
    return Object.fromEntries(await Promise.all(nowcasts));
  });

export const pictureResource = (code: StateCode, places: Place[], host: WidgetHost) =>
  rationed<MapPicture>(`widgetPicture/${code}`, async (context) => {
    const { takeMapPicture } = await import('./mapPicture');
    return takeMapPicture(context, host, code, places);
  });
