/** Stands in for the Aviation Weather Center, with the airports that also report to Home. */
import { HOUR_MS, MINUTE_MS } from '../../../core/time';
import { airportsById, isCity, latestReportTime, type SampleAirport } from '../../world/airports';
import { reply, type Answer } from '../reply';
import { metarText, TAF_HOURS, tafText } from './coding';

const TAF_EVERY_MS = 6 * HOUR_MS;
const TAF_LEAD_MS = 40 * MINUTE_MS;

const hasTaf = ({ town }: SampleAirport) => isCity(town);
const rowsReply = (rows: object[]) => (rows.length > 0 ? reply(rows) : reply('', 204));

async function airportsAsked(url: URL): Promise<SampleAirport[]> {
  const airports = await airportsById();
  return (url.searchParams.get('ids') ?? '').split(',').flatMap((id) => airports.get(id) ?? []);
}

export const answerAirports: Answer = async ({ url }) => {
  const edges = (url.searchParams.get('bbox') ?? '').split(',').map(Number);
  const [south = NaN, west = NaN, north = NaN, east = NaN] = edges;
  const rows = [...(await airportsById()).values()]
    .filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east)
    .map((airport) => ({
      id: airport.id,
      icaoId: airport.id,
      site: airport.name.replace(/ Airport$/, ''),
      lat: airport.lat,
      lon: airport.lon,
      state: airport.town.stateCode,
      country: 'US',
      siteType: hasTaf(airport) ? ['METAR', 'TAF'] : ['METAR'],
    }));
  return rowsReply(rows);
};

export const answerMetars: Answer = async ({ url }, world) => {
  const time = latestReportTime(world.now);
  const rows = (await airportsAsked(url)).map((airport) => ({
    icaoId: airport.id,
    obsTime: time / 1000,
    metarType: 'METAR',
    rawOb: metarText(world, airport, time),
  }));
  return rowsReply(rows);
};

export const answerTafs: Answer = async ({ url }, world) => {
  const start = Math.floor((world.now + TAF_LEAD_MS) / TAF_EVERY_MS) * TAF_EVERY_MS;
  const issued = start - TAF_LEAD_MS;
  const rows = (await airportsAsked(url)).filter(hasTaf).map((airport) => ({
    icaoId: airport.id,
    issueTime: new Date(issued).toISOString(),
    validTimeFrom: start / 1000,
    validTimeTo: (start + TAF_HOURS * HOUR_MS) / 1000,
    rawTAF: tafText(world, airport, issued, start),
    remarks: '',
  }));
  return rowsReply(rows);
};
