/** Answers the radar service's URLs with one real, wet evening over the lower 48. */
import { range } from 'd3-array';
import { PNG } from 'pngjs';
import type { LatLon } from '../../core/geo';
import type { RadarArea } from '../../core/radar/area';
import { toEcho, type Echoes } from '../../core/radar/echo';
import { runSliced } from '../../core/slices';
import { MRMS_COLORS } from '../../core/sources/mrms';
import type { ColorStops } from '../../core/sources/radarPicture';
import { capabilitiesXml, paintEchoes } from '../../dev/sources/map/radar';
import { sampleBytes } from './samples';

const STEP_MS = 600_000;
const BOX = { west: -130, north: 55, step: 0.02, width: 3500, height: 1750 };

/** The eight frames, oldest first. */
export const SAMPLE_RADAR_TIMES = range(8).map((i) => Date.UTC(2019, 5, 10) + i * STEP_MS);
/** A clock for which the last frame is the newest. */
const SAMPLE_RADAR_NOW = SAMPLE_RADAR_TIMES.at(-1)! + 120_000;

/** Where most rain fell, for lending to a state that was dry. */
export const WETTEST_BOX = { west: -89, south: 40.5, east: -80, north: 46.5 };

const grays = new Map<number, Uint8Array>();

function grayFrame(time: number): Uint8Array {
  if (!grays.has(time)) {
    const clock = new Date(time).toISOString().slice(11, 16).replace(':', '');
    const { data } = PNG.sync.read(
      sampleBytes(`map/radar/derived/conus-dbz-20190610-${clock}.png`),
    );
    grays.set(time, new Uint8Array(new Uint32Array(data.buffer, data.byteOffset, data.length / 4)));
  }
  return grays.get(time)!;
}

/** 0 where it is dry or beyond the radars' range, which the service draws alike. */
function dbzIn(time: number) {
  const gray = grayFrame(time);
  return ({ lat, lon }: LatLon) => {
    const row = Math.floor((BOX.north - lat) / BOX.step);
    const value = gray[row * BOX.width + Math.floor((lon - BOX.west) / BOX.step)] ?? 0;
    return value === 255 ? 0 : Math.max(value / 2 - 32, 0);
  };
}

export function sampleEchoes(area: RadarArea, time: number): Echoes {
  const { west, south, east, north, width, height } = area;
  const dbzAt = dbzIn(time);
  return new Uint8Array(width * height).map((_, i) => {
    const lat = north - ((Math.floor(i / width) + 0.5) / height) * (north - south);
    return toEcho(dbzAt({ lat, lon: west + (((i % width) + 0.5) / width) * (east - west) }));
  });
}

/** The reply's body, or null for another service's URL. The evening is moved to end at `now`. */
export async function sampleRadarBody(address: string, now = SAMPLE_RADAR_NOW) {
  if (!address.startsWith('https://opengeo.ncep.noaa.gov/geoserver/conus/')) return null;
  const url = new URL(address);
  const shift = now - SAMPLE_RADAR_NOW;
  const listed = SAMPLE_RADAR_TIMES.map((time) => time + shift);
  const asked = url.searchParams.get('TIME');
  if (asked === null) return Buffer.from(capabilitiesXml(url, listed));
  return samplePicture(url, MRMS_COLORS, Date.parse(asked) - shift);
}

/** The RGBA PNG that a GetMap request asks for. */
export async function samplePicture(url: URL, colors: ColorStops, time: number) {
  const painting = paintEchoes(url, colors, dbzIn(time));
  const { width, height, rgba } = await runSliced(painting);
  return PNG.sync.write(Object.assign(new PNG({ width, height }), { data: Buffer.from(rgba) }));
}
