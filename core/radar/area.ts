/** The box of radar that is fetched for a state, in plain degrees with north at the top. */
import { MILES_PER_DEGREE, toRadians, type Bounds, type LatLon } from '../geo';
import { stageOf } from '../map/geography';
import { wrapLon } from '../map/stage';
import type { StateCode } from '../places/states';
import type { PictureSize } from '../sources/png';

/** Room for rain to drift in from, in degrees. */
const MARGIN_DEGREES = 1;
const LONG_SIDE_PIXELS = 448;
/** The mosaic holds nothing finer. */
const FINEST_DEGREES = 0.01;

/** The radar mosaics and how far each reaches. */
const RADAR_REGIONS = {
  conus: { west: -130, south: 20, east: -60, north: 55 },
  alaska: { west: -176, south: 50, east: -126, north: 72 },
  hawaii: { west: -164, south: 15, east: -151, north: 26 },
  carib: { west: -90, south: 10, east: -60, north: 25 },
  guam: { west: 140, south: 9, east: 150, north: 18 },
} satisfies Record<string, Bounds>;

export type RadarRegion = keyof typeof RADAR_REGIONS;

const OUTLYING_REGIONS: Partial<Record<StateCode, RadarRegion>> = {
  AK: 'alaska',
  HI: 'hawaii',
  PR: 'carib',
  VI: 'carib',
  GU: 'guam',
  MP: 'guam',
};

export interface RadarArea extends Bounds, PictureSize {
  code: StateCode;
  region: RadarRegion;
}

/** Its pixels are about square on the ground. American Samoa has no radar. */
export function radarArea(code: StateCode): RadarArea | null {
  if (code === 'AS') return null;
  const region = OUTLYING_REGIONS[code] ?? 'conus';
  const state = stageOf(code).bounds;
  const reach = RADAR_REGIONS[region];
  const tidy = (degrees: number) => Number(degrees.toFixed(2));
  const west = tidy(Math.max(state.west - MARGIN_DEGREES, reach.west));
  const south = tidy(Math.max(state.south - MARGIN_DEGREES, reach.south));
  const east = tidy(Math.min(state.east + MARGIN_DEGREES, reach.east));
  const north = tidy(Math.min(state.north + MARGIN_DEGREES, reach.north));

  const down = north - south;
  const across = (east - west) * Math.cos(toRadians(south + down / 2));
  const pixel = Math.max(Math.max(across, down) / LONG_SIDE_PIXELS, FINEST_DEGREES);
  const size = { width: Math.round(across / pixel), height: Math.round(down / pixel) };
  return { code, region, west, south, east, north, ...size };
}

export const milesPerPixel = ({ north, south, height }: RadarArea) =>
  ((north - south) / height) * MILES_PER_DEGREE;

/** Pixels from the picture's left edge, and below from its top. Either may lie outside it. */
export const pixelX = ({ west, east, width }: RadarArea, lon: number) =>
  ((wrapLon(lon, west) - west) / (east - west)) * width;

export const pixelY = ({ north, south, height }: RadarArea, lat: number) =>
  ((north - lat) / (north - south)) * height;

/** The index of the pixel that holds a point, or null outside the picture. */
export function pixelAt(area: RadarArea, { lat, lon }: LatLon): number | null {
  const x = Math.floor(pixelX(area, lon));
  const y = Math.floor(pixelY(area, lat));
  return x >= 0 && x < area.width && y >= 0 && y < area.height ? y * area.width + x : null;
}
