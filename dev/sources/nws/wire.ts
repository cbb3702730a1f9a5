/** What the weather service's stand-ins share: its grid addresses and its measurement shape. */
import type { LatLon } from '../../../core/geo';

export const API = 'https://api.weather.gov';

/** One grid covers the sample world, so a cell's numbers give its position back. */
const CELLS_PER_DEGREE = 50;

export const cellAt = ({ lat, lon }: LatLon) => ({
  gridX: Math.round((lon + 180) * CELLS_PER_DEGREE),
  gridY: Math.round((lat + 90) * CELLS_PER_DEGREE),
});

export function pointOfGridUrl(url: URL): LatLon {
  const [, x, y] = /(\d+),(\d+)/.exec(url.pathname) ?? [];
  return { lat: Number(y) / CELLS_PER_DEGREE - 90, lon: Number(x) / CELLS_PER_DEGREE - 180 };
}

export const measured = (unit: string, value: number | null) => ({
  unitCode: `wmoUnit:${unit}`,
  value,
});

export const utcText = (time: number) => `${new Date(time).toISOString().slice(0, 19)}+00:00`;
