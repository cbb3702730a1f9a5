/** The points lookup: a spot's zone, state and forecast addresses. A 404 means outside coverage. */
import * as z from 'zod/mini';
import type { PointLookup } from '../../forecast/types';
import { pointKey } from '../../geo';
import type { PlacePoint } from '../../places/place';
import type { LoadContext } from '../../storage/cache';
import { isKnownZone } from '../../time';
import { NWS_API, requestNws, stateOfCounty } from './wire';

/** These links are followed, so none may lead to another host. */
const link = z.string().check(z.startsWith(`${NWS_API}/`));

const whereabouts = {
  timeZone: z.string().check(z.refine(isKnownZone)),
  county: z.nullish(z.string()),
};

const pointSchema = z.object({
  properties: z.union([
    z.object({ ...whereabouts, forecast: z.null() }),
    z.object({
      ...whereabouts,
      cwa: z.string().check(z.regex(/^[A-Z0-9]+$/)),
      gridX: z.number(),
      gridY: z.number(),
      forecast: link,
      forecastHourly: link,
      forecastGridData: link,
      observationStations: link,
      radarStation: z.nullish(z.string()),
    }),
  ]),
});

export async function lookUpPoint(context: LoadContext, place: PlacePoint): Promise<PointLookup> {
  const url = `${NWS_API}/points/${pointKey(place)}`;
  const { properties: point } = await requestNws(context, url, pointSchema);
  // The nearby town that the reply names may be across a border, so the county gives the state.
  const found = { timeZone: point.timeZone, stateCode: stateOfCounty(point.county) };
  if (point.forecast === null) return { ...found, meta: null };
  const meta = {
    placeId: place.id,
    office: point.cwa,
    gridX: point.gridX,
    gridY: point.gridY,
    forecastUrl: point.forecast,
    hourlyUrl: point.forecastHourly,
    gridDataUrl: point.forecastGridData,
    stationsUrl: point.observationStations,
    radarStation: point.radarStation ?? null,
    fetchedAt: context.services.now(),
  };
  return { ...found, meta };
}
