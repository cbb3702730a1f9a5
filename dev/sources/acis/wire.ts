/**
 * ACIS's two calls in their wire format, over any set of stations. No recording shows an error or a
 * station without normals, so those replies follow what other clients report.
 */
import { allIn, dateOf, dayOf, slotOf, type Day, type Span } from '../../../core/climate/calendar';
import type { LatLon } from '../../../core/geo';
import { reply, type SampleRequest } from '../reply';

/** The high, low, precipitation and snow, as ACIS writes them. */
export type Cells = string[];

export interface WireStation extends LatLon {
  uid: number;
  name: string;
  sids: string[];
  elevation: number;
  days: Span;
  closingHour: number;
  cellsOn(day: Day): Cells;
  /** For each of the 366 slots. */
  normals(): Cells[] | null;
}

interface Params {
  bbox?: string;
  sids?: string;
  sid?: string;
  uid?: number;
  sdate: string;
  edate: string;
  elems: string | { normal?: string; add?: string }[];
}

const BLANK = ['M', 'M', 'M', 'M'];

const isThread = ({ sids }: WireStation) => sids[0]!.endsWith(' 9');

function metaOf(station: WireStation) {
  const { uid, name, sids, lat, lon, elevation, days } = station;
  const site = !isThread(station) && { uid, ll: [lon, lat], elev: elevation };
  return { name, sids, ...site, valid_daterange: [[dateOf(days.from), dateOf(days.to)]] };
}

function listStations(stations: WireStation[], { bbox, sids }: Params) {
  const [west = 0, south = 0, east = 0, north = 0] = bbox?.split(',').map(Number) ?? [];
  const wanted = sids?.split(',');
  const isListed = (station: WireStation) => {
    if (wanted) return station.sids.some((sid) => wanted.includes(sid.split(' ')[0]!));
    const { lat, lon } = station;
    return !isThread(station) && lon >= west && lon <= east && lat >= south && lat <= north;
  };
  return { meta: stations.filter(isListed).map(metaOf) };
}

function listDays(stations: WireStation[], { sid = '', uid, sdate, edate, elems }: Params) {
  const station = stations.find((other) => other.uid === uid || other.sids.includes(sid));
  if (!station) return { error: 'Unknown sId' };
  const { from, to } = station.days;
  const { normal, add } = (typeof elems === 'string' ? undefined : elems[0]) ?? {};
  const normals = normal ? station.normals() : null;
  const asked = {
    from: sdate === 'por' ? from : dayOf(sdate),
    to: edate === 'por' ? to : dayOf(edate),
  };
  const data = allIn(asked).map((day) => {
    if (normal) return [dateOf(day), ...(normals?.[slotOf(day)] ?? BLANK)];
    const [high, ...rest] = day >= from && day <= to ? station.cellsOn(day) : BLANK;
    return [dateOf(day), add ? [high, high === 'M' ? -1 : station.closingHour] : high, ...rest];
  });
  return { meta: { name: station.name, sids: station.sids }, data };
}

export function acisReply({ url, body = '{}' }: SampleRequest, stations: WireStation[]) {
  const list = url.pathname === '/StnMeta' ? listStations : listDays;
  return reply(list(stations, JSON.parse(body)));
}
