/** Past radar: the MRMS mosaics, from the weather service's map server. */
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod/mini';
import type { RadarArea, RadarRegion } from '../radar/area';
import { echoReader, fetchEchoes, pictureQuery, type ColorStops } from './radarPicture';
import { asText, request, type RequestContext } from './request';

/** NOAA publishes no table. These stops were measured by the kirxkirx/vlbaweather project. */
// prettier-ignore
export const MRMS_COLORS: ColorStops = [
  [-30, 0x846e90], [-25, 0x8d8180], [-20, 0x969154], [-10, 0xd2d4b4], [-4, 0xaab1b4],
  [0, 0x949bb5], [5, 0x6376a8], [10, 0x435e9f], [15, 0x5eadcf], [20, 0x52d6a2], [25, 0x0ed614],
  [30, 0x0b880f], [35, 0x095e09], [40, 0xffe200], [45, 0xffb100], [50, 0xff0000], [55, 0xb10000],
  [60, 0xffffff], [65, 0xffa0ff], [70, 0xff0ae6], [75, 0xab00fe], [80, 0x00e1ec],
];

export const readMrmsEchoes = echoReader(MRMS_COLORS);

const layerOf = (region: RadarRegion) => `${region}_bref_qcd`;
const serverOf = (region: RadarRegion) =>
  `https://opengeo.ncep.noaa.gov/geoserver/${region}/${layerOf(region)}/ows`;

const capabilitiesSchema = z.object({
  WMS_Capabilities: z.object({
    Capability: z.object({ Layer: z.object({ Layer: z.object({ Dimension: z.string() }) }) }),
  }),
});

function parseTimes(xml: string): number[] {
  const { Capability } = capabilitiesSchema.parse(new XMLParser().parse(xml)).WMS_Capabilities;
  const listed = Capability.Layer.Layer.Dimension.split(',').map((time) => time.trim());
  return z
    .array(z.iso.datetime())
    .parse(listed)
    .map(Date.parse)
    .sort((a, b) => a - b);
}

/** The times that have a frame, oldest first: about 60 over two hours, and never none. */
export const fetchRadarTimes = (context: RequestContext, region: RadarRegion) =>
  request(context, {
    url: `${serverOf(region)}?service=WMS&version=1.3.0&request=GetCapabilities`,
    read: asText(parseTimes),
  });

/** The time must come from a recent list: for one that has expired, the server draws no rain. */
export function fetchRadarFrame(context: RequestContext, area: RadarArea, time: number) {
  const query = `${pictureQuery(layerOf(area.region), area)}&TIME=${new Date(time).toISOString()}`;
  return fetchEchoes(context, `${serverOf(area.region)}?${query}`, area, readMrmsEchoes);
}
