/** What Climate fetches and stores, and how long each part stays fresh. */
import { sort } from 'd3-array';
import { FORECAST_TTL_MIN, withPointMeta } from '../forecast/resources';
import type { Forecast } from '../forecast/types';
import { milesBetween, pointKey, toRadians, type Bounds, type LatLon } from '../geo';
import type { Place } from '../places/place';
import type { DataServices } from '../services';
import { fetchNormals, fetchRecentDays, fetchWholeRecord } from '../sources/acis/days';
import { fetchNeighbors, fetchThreads, type Neighbor } from '../sources/acis/stations';
import { fetchForecast } from '../sources/nws/forecast';
import type { Resource } from '../storage/cache';
import { fileShelf } from '../storage/fileShelf';
import { DAY_MIN, localDate, minutesToMidnight } from '../time';
import { dayOf } from './calendar';
import type { RecentDays } from './history';
import type { PublishedNormals } from './normals';
import { MISSING } from './record';
import { decodeRecord, encodeRecord, type StoredRecord } from './recordFile';
import { isUsable, stationsAround, type ClimateStation } from './stations';

const LIST_TTL_MIN = 30 * DAY_MIN;
const TRY_AGAIN_MIN = 5;
export const RECORD_TTL_MIN = 90 * DAY_MIN;

/** About 100 km each way, then twice and four times that. */
const BOX_REACHES_DEGREES = [0.9, 1.8, 3.6];

class NoStationError extends Error {}

function boxAround({ lat, lon }: LatLon, reach: number): Bounds {
  const across = reach / Math.cos(toRadians(lat));
  const [west, east] = [Math.max(-180, lon - across), Math.min(180, lon + across)];
  return { west, south: lat - reach, east, north: lat + reach };
}

const neighborsResource = (center: LatLon, zone: string): Resource<Neighbor[]> => ({
  key: `climateNeighbors/${pointKey(center)}`,
  ttlMin: LIST_TTL_MIN,
  async load(context) {
    const today = localDate(context.services.now(), zone);
    let stations: Neighbor[] = [];
    for (const reach of BOX_REACHES_DEGREES) {
      const found = await fetchNeighbors(context, boxAround(center, reach), today);
      if (found.length > 0) stations = found;
      if (stationsAround(stations, center, null).some(isUsable)) break;
    }
    // An empty list can be a passing fault, so it must not replace a good one.
    if (stations.length === 0) throw new NoStationError();
    return sort(stations, (station) => milesBetween(station, center));
  },
});

const threadsResource = (
  center: LatLon,
  zone: string,
  hosts: Neighbor[],
): Resource<ClimateStation[]> => ({
  key: `climateThreads/${pointKey(center)}`,
  ttlMin: LIST_TTL_MIN,
  load: (context) => fetchThreads(context, hosts, localDate(context.services.now(), zone)),
});

interface StationList {
  stations: ClimateStation[];
  /** Some are missing, so they are soon asked for again. */
  isPartial: boolean;
}

export function climateStationsResource(place: Place): Resource<StationList> {
  const center = { lat: Number(place.lat.toFixed(1)), lon: Number(place.lon.toFixed(1)) };
  const zone = place.timeZone;
  return {
    key: `climateStations/${pointKey(center)}`,
    ttlMin: ({ isPartial }) => (isPartial ? TRY_AGAIN_MIN : DAY_MIN),
    async load({ cache }) {
      try {
        const { body } = await cache.get(neighborsResource(center, zone));
        const threads = await cache.get(threadsResource(center, zone, body)).catch(() => null);
        const stations = [...(threads?.body ?? []), ...body];
        return { stations, isPartial: !threads };
      } catch (error) {
        if (!(error instanceof NoStationError)) throw error;
        return { stations: [], isPartial: true };
      }
    },
  };
}

export const recentDaysResource = (stationId: string, zone: string): Resource<RecentDays> => ({
  key: `climateRecent/${stationId}`,
  // Until the place's midnight, or for an hour while yesterday has not been reported.
  ttlMin({ firstDay, high }, fetchedAt) {
    const today = localDate(fetchedAt, zone);
    const hasYesterday = (high[dayOf(today) - 1 - firstDay] ?? MISSING) !== MISSING;
    return Math.min(minutesToMidnight(fetchedAt, zone), hasYesterday ? DAY_MIN : 60);
  },
  load: (context) => fetchRecentDays(context, stationId, localDate(context.services.now(), zone)),
});

export const normalsResource = (stationId: string): Resource<PublishedNormals> => ({
  key: `climateNormals/${stationId}`,
  ttlMin: ({ high }) => (high ? 365 * DAY_MIN : DAY_MIN),
  load: (context) => fetchNormals(context, stationId),
});

function recordFile({ files }: DataServices, stationId: string) {
  const shelf = fileShelf(files, {
    name: 'climate',
    maxFiles: 3,
    maxBytes: 3_000_000,
    encode: encodeRecord,
    decode: decodeRecord,
  });
  const key = stationId.replace(/[^a-z\d]/gi, '-');
  return { read: () => shelf.read(key), write: (stored: StoredRecord) => shelf.write(key, stored) };
}

export const storedRecordResource = (stationId: string): Resource<StoredRecord | null> => ({
  key: `climateStored/${stationId}`,
  ttlMin: Infinity,
  transient: true,
  load: ({ services }) => recordFile(services, stationId).read(),
});

export const wholeRecordResource = (stationId: string): Resource<StoredRecord> => ({
  key: `climateRecord/${stationId}`,
  ttlMin: RECORD_TTL_MIN,
  transient: true,
  async load(context) {
    const record = await fetchWholeRecord(context, stationId);
    const stored = { record, fetchedAt: context.services.now() };
    await recordFile(context.services, stationId).write(stored);
    return stored;
  },
});

export const stationForecastResource = (station: ClimateStation): Resource<Forecast> => ({
  key: `climateForecast/${station.id}`,
  ttlMin: FORECAST_TTL_MIN,
  load: (context) =>
    withPointMeta(context, station, ({ forecastUrl }) =>
      fetchForecast(context, forecastUrl, station.id),
    ),
});
