/** Points, distances and compass directions. */
import { least } from 'd3-array';

export interface LatLon {
  lat: number;
  lon: number;
}

/** In degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_MILES = 3958.8;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Of latitude. */
export const MILES_PER_DEGREE = EARTH_RADIUS_MILES * toRadians(1);

export function milesBetween(a: LatLon, b: LatLon): number {
  const north = Math.sin(toRadians(b.lat - a.lat) / 2);
  const east = Math.sin(toRadians(b.lon - a.lon) / 2);
  const chord = north ** 2 + Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * east ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(chord));
}

export function nearest<T extends LatLon>(candidates: T[], point: LatLon): T | null {
  return least(candidates, (candidate) => milesBetween(candidate, point)) ?? null;
}

/** Four decimals is all that is ever stored or sent. */
export function roundPoint({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

/** "39.8017,-89.6437": a point in a URL or a cache key. */
export function pointKey(point: LatLon): string {
  const { lat, lon } = roundPoint(point);
  return `${lat},${lon}`;
}

/** 315 gives "NW". */
export function compassPoint(degrees: number): string {
  const step = Math.round(degrees / 22.5);
  return COMPASS_POINTS[((step % 16) + 16) % 16]!;
}

/** "NW" gives 315. */
export function compassDegrees(point: string): number | null {
  const step = COMPASS_POINTS.indexOf(point);
  return step < 0 ? null : step * 22.5;
}
