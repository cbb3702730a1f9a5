/** Real station records, put into ACIS's wire format and read back by the app's own client. */
import { dateOf, dayOf } from '../../core/climate/calendar';
import { buildHistory } from '../../core/climate/history';
import type { Fetch } from '../../core/services';
import { runSliced } from '../../core/slices';
import { fetchNormals, fetchRecentDays, fetchWholeRecord } from '../../core/sources/acis/days';
import { instantAt, type IsoDate } from '../../core/time';
import { acisReply, type WireStation } from '../../dev/sources/acis/wire';
import { sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, SPRINGFIELD, testPlace } from './places';
import { sampleText } from './samples';
import { testServices } from './services';

// prettier-ignore
const SITES = {
  central_park_ny: { name: 'NY CITY CENTRAL PARK', sid: 'NYC 3', lat: 40.779, lon: -73.969, elevation: 140, thread: 'New York-Central Park Area' },
  springfield_il: { name: 'SPRINGFIELD CAPITAL AP', sid: 'SPI 3', lat: 39.845, lon: -89.684, elevation: 594, thread: 'Springfield Area' },
  denver_co: { name: 'DENVER INTL AP', sid: 'DEN 3', lat: 39.847, lon: -104.656, elevation: 5404, thread: 'Denver Area' },
  lihue_hi: { name: 'LIHUE AP', sid: 'LIH 3', lat: 21.98, lon: -159.339, elevation: 100, thread: 'Lihue Area' },
  anchorage_ak: { name: 'ANCHORAGE INTL AP', sid: 'ANC 3', lat: 61.169, lon: -150.028, elevation: 125, thread: 'Anchorage Area' },
  phoenix_az: { name: 'PHOENIX AP', sid: 'PHX 3', lat: 33.428, lon: -112.004, elevation: 1113, thread: 'Phoenix Area' },
  fort_collins_co: { name: 'FORT COLLINS', sid: '053005 2', lat: 40.576, lon: -105.086, elevation: 5004, thread: null },
  dillon_co: { name: 'DILLON 1 E', sid: '052281 2', lat: 39.626, lon: -106.035, elevation: 9065, thread: null },
};

const TOWNS = {
  central_park_ny: testPlace('New York, NY', 40.7128, -74.006, 'America/New_York'),
  springfield_il: SPRINGFIELD,
  denver_co: DENVER,
  lihue_hi: testPlace('Lihue, HI', 21.9811, -159.3711, 'Pacific/Honolulu'),
  anchorage_ak: testPlace('Anchorage, AK', 61.2181, -149.9003, 'America/Anchorage'),
  dillon_co: testPlace('Dillon, CO', 39.6303, -106.0434, 'America/Denver'),
};

type SampleSite = keyof typeof SITES;

/** A table under `climate/`, less its first line. */
export const sampleRows = (path: string) =>
  sampleText(`climate/${path}`)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));

export const dailyRows = (site: SampleSite) => sampleRows(`daily/${site}.converted.csv.gz`);

/** NCEI gives the year's precipitation so far, and no snow. */
function denverNormals() {
  let soFar = 0;
  return sampleRows('truth/ncei_denver_normals_1991-2020.csv').map(([, , , total, , high, low]) => {
    const before = soFar;
    if (total !== 'NA') soFar = Number(total);
    return [high!, low!, total === 'NA' ? 'M' : (soFar - before).toFixed(2), 'M'];
  });
}

/** The site and its thread, if it has one. Only Denver has normals. */
function sampleStations(site: SampleSite, until?: IsoDate): WireStation[] {
  const { sid, thread, ...meta } = SITES[site];
  const rows = dailyRows(site);
  const from = dayOf(rows[0]![0]!);
  const host: WireStation = {
    ...meta,
    uid: Object.keys(SITES).indexOf(site) + 1,
    sids: [sid],
    days: { from, to: dayOf(until ?? rows.at(-1)![0]!) },
    closingHour: site === 'dillon_co' ? 7 : 24,
    cellsOn: (day) => rows[day - from]!.slice(1),
    normals: () => (site === 'denver_co' ? denverNormals() : null),
  };
  if (!thread) return [host];
  return [host, { ...host, uid: host.uid + 100, name: thread, sids: [sid.replace(' 3', 'thr 9')] }];
}

export const acisServing =
  (stations: WireStation[]): Fetch =>
  async (url, { body }) =>
    acisReply({ url: new URL(url), body }, stations);

export async function sampleHistory(site: SampleSite, until = dailyRows(site).at(-1)![0]!) {
  const stations = sampleStations(site, until);
  const context = { services: testServices({ fetch: acisServing(stations) }) };
  const id = stations.at(-1)!.sids[0]!;
  return runSliced(
    buildHistory({
      whole: await fetchWholeRecord(context, id),
      recent: await fetchRecentDays(context, id, until),
      published: await fetchNormals(context, id),
    }),
  );
}

/** A visit to Climate in live mode, on the morning after the record ends, with a sample forecast. */
export function climateVisit(site: keyof typeof TOWNS, others: WireStation[] = []) {
  const place = TOWNS[site];
  const stations = sampleStations(site);
  const now = instantAt(dateOf(stations[0]!.days.to + 1), place.timeZone, 10);
  const acis = acisServing([...stations, ...others]);
  const weather = sampleFetch({ now: () => now, scenario: 'fair' });
  const live: Fetch = (url, options) =>
    (sourceOf(url) === 'climate' ? acis : weather)(url, options);
  return { path: '/nerd/climate', places: [place], now, live };
}
