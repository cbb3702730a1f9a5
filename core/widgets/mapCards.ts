/** The words around the State map widget's picture. */
import { MAP_CREDITS } from '../map/mapCredits';
import { placeKey, type Place } from '../places/place';
import { STATE_NAMES } from '../places/states';
import type { DataServices } from '../services';
import { terrainProvider } from '../sources/terrain';
import { formatStamp, nextMidnight } from '../time';
import type { MapPicture } from './radarResources';
import type { Card, Timeline } from './types';

/** The radar's time always shows, and gains its date at midnight. */
export function mapCards(
  services: DataServices,
  place: Place,
  { addresses, radarTime, pins }: MapPicture,
): Timeline<Card<'StateMap'>> {
  const { id, name, stateCode, timeZone: zone } = place;
  const now = services.now();
  const provider = terrainProvider(services);
  const pin = pins[placeKey(place)];
  return [now, nextMidnight(now, zone)].map((from) => ({
    from,
    shown: {
      id,
      name,
      stamp: radarTime === null ? 'No radar here' : `Radar ${formatStamp(radarTime, from, zone)}`,
      state: STATE_NAMES[stateCode],
      picture: addresses,
      ...(pin && { pin: { x: Math.round(pin.x), y: Math.round(pin.y) } }),
      // What follows the terrain's credit and the water's is a link, of no use in a picture.
      credits: MAP_CREDITS[provider].slice(0, 2).map(({ text }) => text),
      needsMapboxLogo: provider === 'mapbox',
    },
  }));
}
