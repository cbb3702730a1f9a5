/** Temperature, cloud and wind at many points, from the weather service's gridded forecast. */
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod/mini';
import type { LatLon } from '../geo';
import { KM_PER_MILE, MPH_PER_KNOT, toFahrenheit } from '../quantities';
import { runInTurn, type SlicedWork } from '../slices';
import { asText, request, type RequestContext } from './request';

/** The service drops any further points without a word. */
export const MAX_POINTS_PER_REQUEST = 100;

const PATH = '/xml/sample_products/browser_interface/ndfdXMLclient.php';
/** It may ignore `end` and send a whole week. */
const MAX_REPLY_BYTES = 3_000_000;
const TIMEOUT_MS = 25_000;

interface TimeWindow {
  begin: number;
  end: number;
}

interface TimedValue {
  time: number;
  value: number;
}

/** °F, percent, mph, and the degrees that the wind blows from. Missing values are left out. */
export type PointForecast = LatLon &
  Record<'temp' | 'cloud' | 'windSpeed' | 'windFrom', TimedValue[]>;

const asIs = (value: number) => value;
const TO_US_UNITS = new Map([
  ['fahrenheit', asIs],
  ['celsius', toFahrenheit],
  ['percent', asIs],
  ['knots', (knots: number) => knots * MPH_PER_KNOT],
  ['meters/second', (speed: number) => (speed * 3.6) / KM_PER_MILE],
  ['degrees true', asIs],
]);

const SERIES_TAGS = ['temperature', 'cloud-amount', 'wind-speed', 'direction'];
const LIST_TAGS = ['location', 'time-layout', 'start-valid-time', ...SERIES_TAGS];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && LIST_TAGS.includes(name),
  // Leaving the tens of thousands of values as text makes the parse six times quicker.
  stopNodes: SERIES_TAGS.map((tag) => `parameters.${tag}`),
});

const seriesSchema = z.optional(
  z.array(
    z.object({
      type: z.string(),
      units: z.string(),
      'time-layout': z.string(),
      '#text': z.optional(z.string()),
    }),
  ),
);

const dataSchema = z.object({
  location: z.array(
    z.object({
      'location-key': z.string(),
      point: z.object({ latitude: z.coerce.number(), longitude: z.coerce.number() }),
    }),
  ),
  'time-layout': z.array(
    z.object({ 'layout-key': z.string(), 'start-valid-time': z.array(z.string()) }),
  ),
});

const headSchema = z.object({ dwml: z.object({ data: dataSchema }) });

const pointSchema = z.object({
  parameters: z.object({
    'applicable-location': z.string(),
    temperature: seriesSchema,
    'cloud-amount': seriesSchema,
    'wind-speed': seriesSchema,
    direction: seriesSchema,
  }),
});

export function* parseForecasts(xml: string, period: TimeWindow): SlicedWork<PointForecast[]> {
  if (!xml.trimEnd().endsWith('</dwml>')) throw new Error('The reply is not a whole forecast');
  // Each point's values are parsed apart, since the whole reply at once would block a touch.
  const [head, ...blocks] = xml.split('<parameters ');
  const { data } = headSchema.parse(parser.parse(`${head}</data></dwml>`)).dwml;
  const points = new Map(data.location.map((place) => [place['location-key'], place.point]));
  const layouts = new Map(
    data['time-layout'].map((it) => [it['layout-key'], it['start-valid-time'].map(Date.parse)]),
  );

  function valuesOf(candidates: z.infer<typeof seriesSchema>, type: string): TimedValue[] {
    const series = candidates?.find((candidate) => candidate.type === type);
    const toUs = series && TO_US_UNITS.get(series.units.toLowerCase());
    if (!toUs) return [];
    const valueTag = /<value\b[^>]*>([^<]*)/g;
    const values: TimedValue[] = [];
    for (const time of layouts.get(series['time-layout']) ?? []) {
      if (time > period.end) break;
      const value = parseFloat(valueTag.exec(series['#text'] ?? '')?.[1] ?? '');
      if (valueTag.lastIndex === 0) break;
      if (Number.isFinite(value) && time >= period.begin) values.push({ time, value: toUs(value) });
    }
    return values;
  }

  const forecasts: PointForecast[] = [];
  for (const block of blocks) {
    yield;
    const element = `<parameters ${block.slice(0, block.indexOf('</parameters>'))}</parameters>`;
    const { parameters } = pointSchema.parse(parser.parse(element));
    const point = points.get(parameters['applicable-location']);
    if (!point) throw new Error('The reply has values for a point that it does not list');
    forecasts.push({
      lat: point.latitude,
      lon: point.longitude,
      temp: valuesOf(parameters.temperature, 'hourly'),
      cloud: valuesOf(parameters['cloud-amount'], 'total'),
      windSpeed: valuesOf(parameters['wind-speed'], 'sustained'),
      windFrom: valuesOf(parameters.direction, 'wind'),
    });
  }
  return forecasts;
}

export function fetchPointForecasts(
  context: RequestContext,
  points: readonly LatLon[],
  period: TimeWindow,
): Promise<PointForecast[]> {
  // Without the Z, the service reads a time as local.
  const utc = (time: number) => `${new Date(time).toISOString().slice(0, 19)}Z`;
  const list = points.map(({ lat, lon }) => `${lat.toFixed(2)},${lon.toFixed(2)}`).join('+');
  const query =
    `listLatLon=${list}&product=time-series&begin=${utc(period.begin)}&end=${utc(period.end)}` +
    '&temp=temp&wspd=wspd&wdir=wdir&sky=sky';
  const ask = (url: string) =>
    request(context, {
      url,
      read: asText((xml) => runInTurn(parseForecasts(xml, period), context.signal)),
      maxBytes: MAX_REPLY_BYTES,
      timeoutMs: TIMEOUT_MS,
    });
  return ask(`https://graphical.weather.gov${PATH}?${query}`).catch(() =>
    ask(`https://digital.weather.gov${PATH}?${query}&XMLformat=DWML`),
  );
}
