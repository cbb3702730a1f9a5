/** A place from the bundled towns alone, so that no source has to work for the others to be checked. */
import zoneAt from '@photostructure/tz-lookup';
import { milesBetween, nearest, pointKey, roundPoint, type LatLon } from '../../core/geo';
import { placeName, type Place } from '../../core/places/place';
import { buildTownIndex, findTowns } from '../../core/places/townSearch';

/** A point further than this from every US town is abroad, or has lost its minus sign. */
const FARTHEST_TOWN_MILES = 150;

function pointIn(text: string): LatLon | null {
  const [, lat, lon] =
    /^\s*([-+]?[\d.]+)[,\s]+([-+]?[\d.]+)\s*$/.exec(text.replace(/−/g, '-')) ?? [];
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : null;
}

/** Takes a town, a ZIP code or "lat,lon". */
export async function findPlace(text: string): Promise<Place | null> {
  const index = await buildTownIndex();
  const typed = pointIn(text);
  const everyTown = [...index.values()].flatMap(({ towns }) => towns);
  const town = typed ? nearest(everyTown, typed) : findTowns(index, text)[0];
  if (!town) return null;
  const point = roundPoint(typed ?? town);
  if (milesBetween(town, point) > FARTHEST_TOWN_MILES) return null;
  return {
    id: pointKey(point),
    name: placeName(town.name, town.stateCode),
    town: town.name,
    ...point,
    stateCode: town.stateCode,
    timeZone: zoneAt(town.lat, town.lon),
    isDevice: false,
    sortOrder: 0,
    createdAt: 0,
  };
}
