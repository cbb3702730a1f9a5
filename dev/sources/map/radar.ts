/** Stand-ins for the two picture servers: past radar, and the model's forecast rain. */
import UPNG from '@pdf-lib/upng';
import { range } from 'd3-array';
import type { LatLon } from '../../../core/geo';
import { runSliced, type SlicedWork } from '../../../core/slices';
import { HRRR_COLORS, RUN_LENGTH_MS } from '../../../core/sources/hrrr';
import { MRMS_COLORS } from '../../../core/sources/mrms';
import type { PictureSize } from '../../../core/sources/png';
import { colorScale, type ColorStops } from '../../../core/sources/radarPicture';
import { HOUR_MS, MINUTE_MS, startOfHour } from '../../../core/time';
import { reply, type Answer } from '../reply';

const SCAN_MS = 2 * MINUTE_MS;
const LISTED_SCANS = 60;
const RUN_DELAY_MS = 110 * MINUTE_MS;

type Picture = PictureSize & { rgba: Uint8Array<ArrayBuffer> };

const isoSeconds = (time: number) => new Date(time).toISOString().replace('.000', '');

export function capabilitiesXml(url: URL, times: number[]): string {
  const listed = times.map((time) => new Date(time).toISOString()).join(',');
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Capability><Layer><Layer queryable="1">
    <Name>${url.pathname.split('/').at(-2)}</Name>
    <Dimension name="time" default="${isoSeconds(times.at(-1)!)}" units="ISO8601">${listed}</Dimension>
  </Layer></Layer></Capability>
</WMS_Capabilities>`;
}

/** The RGBA pixels that a GetMap request asks for. It is clear where `dbzAt` gives 0. */
export function* paintEchoes(
  { searchParams }: URL,
  stops: ColorStops,
  dbzAt: (point: LatLon) => number,
): SlicedWork<Picture> {
  const [west = 0, south = 0, east = 0, north = 0] = searchParams
    .get('BBOX')!
    .split(',')
    .map(Number);
  const width = Number(searchParams.get('WIDTH'));
  const height = Number(searchParams.get('HEIGHT'));
  const colors = new Map(colorScale(stops).map((c) => [c.dbz * 2, [c.red, c.green, c.blue, 255]]));
  const rgba = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    const lat = north - ((y + 0.5) / height) * (north - south);
    for (let x = 0; x < width; x++) {
      const dbz = dbzAt({ lat, lon: west + ((x + 0.5) / width) * (east - west) });
      if (dbz > 0) rgba.set(colors.get(Math.round(dbz * 2))!, (y * width + x) * 4);
    }
    yield;
  }
  return { width, height, rgba };
}

async function pictureReply(painting: SlicedWork<Picture>) {
  const { width, height, rgba } = await runSliced(painting);
  return reply(new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0)));
}

export const answerRadar: Answer = async ({ url }, world) => {
  const asked = url.searchParams.get('TIME');
  if (asked === null) {
    const newest = Math.floor(world.now / SCAN_MS) - 1;
    const scans = range(newest - LISTED_SCANS + 1, newest + 1);
    const unevenly = (scan: number) => scan * SCAN_MS + ((scan * 7) % 19) * 1000;
    return reply(capabilitiesXml(url, scans.map(unevenly)));
  }
  const time = Date.parse(asked);
  const hasExpired = world.now - time > (LISTED_SCANS + 1) * SCAN_MS;
  const dbzAt = (point: LatLon) => (hasExpired ? 0 : world.dbzAt(point, time));
  return pictureReply(paintEchoes(url, MRMS_COLORS, dbzAt));
};

export const answerModelRain: Answer = async ({ url }, world) => {
  if (url.pathname.endsWith('.json')) {
    const run = startOfHour(world.now - RUN_DELAY_MS);
    return reply({
      model_init_utc: isoSeconds(run),
      forecast_minute: RUN_LENGTH_MS / MINUTE_MS,
      model_forecast_utc: isoSeconds(run + RUN_LENGTH_MS),
    });
  }
  const part = (name: string) => Number(url.searchParams.get(name));
  const day = Date.UTC(part('year'), part('month') - 1, part('day'));
  const time = day + part('hour') * HOUR_MS + part('f') * MINUTE_MS;
  return pictureReply(paintEchoes(url, HRRR_COLORS, (point) => world.dbzAt(point, time)));
};
