/** Forecast rain for the lower 48: the HRRR model's reflectivity, from the Iowa mesonet. */
import * as z from 'zod/mini';
import type { RadarArea } from '../radar/area';
import { HOUR_MS, MINUTE_MS } from '../time';
import { echoReader, fetchEchoes, pictureQuery, type ColorStops } from './radarPicture';
import { asJson, request, type RequestContext } from './request';

const HOST = 'https://mesonet.agron.iastate.edu';

/** How far ahead a run reaches. */
export const RUN_LENGTH_MS = 18 * HOUR_MS;

/** The corners of the mesonet's N0Q color table. */
// prettier-ignore
export const HRRR_COLORS: ColorStops = [
  [-32, 0x85718f], [-21.5, 0x938d75], [-21, 0x969153], [-10.5, 0xd2d4b4], [-0.5, 0x949bb5],
  [9, 0x415b9e], [17.5, 0x6fd6e8], [18.5, 0x59d6b3], [21, 0x35d65b], [21.5, 0x11d518],
  [34.5, 0x095e09], [35, 0x327308], [39.5, 0xead204], [40, 0xffe200], [49, 0xff8000],
  [49.5, 0xff0000], [58.5, 0x710000], [59, 0xffffff], [64, 0xff75ff], [68.5, 0xe10be3],
  [69, 0xb200ff], [73.5, 0x6900db], [74, 0x05ecf0],
];

export const readHrrrEchoes = echoReader(HRRR_COLORS);

const runSchema = z.object({ model_init_utc: z.iso.datetime() });

/** When the newest whole run began. The file for its last minute is the last one written. */
export async function fetchModelRun(context: RequestContext): Promise<number> {
  const url = `${HOST}/data/gis/images/4326/hrrr/refd_1080.json`;
  return Date.parse((await request(context, { url, read: asJson(runSchema) })).model_init_utc);
}

/**
 * The time is on a quarter hour. The run is named, because "the newest run" changes frame by frame
 * while the next one comes in, which would put rain an hour out.
 */
export function fetchModelFrame(
  context: RequestContext,
  area: RadarArea,
  run: number,
  time: number,
) {
  const [year, month, day, hour] = new Date(run).toISOString().split(/\D/);
  const minutes = String((time - run) / MINUTE_MS).padStart(4, '0');
  const frame = `year=${year}&month=${month}&day=${day}&hour=${hour}&f=${minutes}`;
  const url = `${HOST}/cgi-bin/wms/hrrr/refd.cgi?${pictureQuery('refd-t', area)}&${frame}`;
  return fetchEchoes(context, url, area, readHrrrEchoes);
}
