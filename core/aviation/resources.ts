/** Finds the nearest airports that are reporting, and their forecasts. */
import { sort } from 'd3-array';
import {
  MILES_PER_DEGREE,
  milesBetween,
  pointKey,
  toRadians,
  type Bounds,
  type LatLon,
} from '../geo';
import { fetchAirports, fetchMetars, fetchTafs } from '../sources/awc';
import { SourceError } from '../sources/request';
import type { Resource } from '../storage/cache';
import { DAY_MIN } from '../time';
import type { ReportingAirport, Taf } from './types';

const REPORTS_TTL_MIN = 10;
const AIRPORTS_TTL_MIN = DAY_MIN;

const STATIONS_SHOWN = 5;
/** More than are shown, since some listed airports are silent. */
const ASKED_AT_ONCE = 10;
/** The search starts small because a reply is cut off at 400 rows. */
const SEARCH_MILES = [40, 100, 250, 600];

/** Two boxes where one would cross 180°, which the service does not allow. */
function boxesAround({ lat, lon }: LatLon, miles: number): Bounds[] {
  const halfHeight = miles / MILES_PER_DEGREE;
  const [south, north] = [lat - halfHeight, lat + halfHeight];
  const halfWidth = halfHeight / Math.cos(toRadians(Math.abs(lat) + halfHeight));
  return [lon - 360, lon, lon + 360].flatMap((center): Bounds[] => {
    const [west, east] = [Math.max(-180, center - halfWidth), Math.min(180, center + halfWidth)];
    return west < east ? [{ west, south, east, north }] : [];
  });
}

/** The nearest first. One in a corner of the box is left out: a nearer one may lie past an edge. */
export const airportsResource = (
  point: LatLon,
  reach: number,
): Resource<Omit<ReportingAirport, 'metar'>[]> => ({
  key: `airports/${pointKey(point)}/${reach}`,
  ttlMin: (airports) => (airports.length > 0 ? AIRPORTS_TTL_MIN : REPORTS_TTL_MIN),
  async load(context) {
    const boxes = boxesAround(point, reach);
    const airports = (await Promise.all(boxes.map((box) => fetchAirports(context, box))))
      .flat()
      .map((airport) => ({ ...airport, miles: milesBetween(point, airport) }))
      .filter(({ miles }) => miles <= reach);
    return sort(airports, ({ miles }) => miles).slice(0, ASKED_AT_ONCE * SEARCH_MILES.length);
  },
});

export const metarsResource = (point: LatLon): Resource<ReportingAirport[]> => ({
  key: `metars/${pointKey(point)}`,
  ttlMin: REPORTS_TTL_MIN,
  async load(context) {
    const asked: string[] = [];
    const stations: ReportingAirport[] = [];
    for (const reach of SEARCH_MILES) {
      const { body: airports } = await context.cache.get(airportsResource(point, reach));
      const next = airports.filter(({ id }) => !asked.includes(id)).slice(0, ASKED_AT_ONCE);
      if (next.length === 0) continue;
      const ids = next.map(({ id }) => id);
      asked.push(...ids);
      for (const metar of await fetchMetars(context, ids)) {
        stations.push({ ...next[ids.indexOf(metar.stationId)]!, metar });
      }
      if (stations.length >= STATIONS_SHOWN) break;
    }
    // Silence from every airport is an outage, and must not replace the last good reports.
    if (stations.length === 0) throw new SourceError('shape', 'No airport is reporting');
    return stations.slice(0, STATIONS_SHOWN);
  },
});

/** One request serves the whole list. Most small airports have no TAF, and are left out. */
export function tafsResource(stations: ReportingAirport[]): Resource<Taf[]> {
  const ids = stations.map(({ id }) => id);
  return {
    key: `tafs/${ids.join()}`,
    ttlMin: REPORTS_TTL_MIN,
    load: (context) => fetchTafs(context, ids),
  };
}
