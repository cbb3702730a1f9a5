/** Which of the stations around a place speaks for it. */
import { sort } from 'd3-array';
import { milesBetween, type LatLon } from '../geo';
import { KM_PER_MILE, METERS_PER_FOOT } from '../quantities';
import { daysBetween, type IsoDate } from '../time';

export interface ClimateStation extends LatLon {
  /** ACIS's uid, or else a sid with its type, such as "NYCthr 9". */
  id: string;
  name: string;
  elevation: number | null;
  /** A city's successive official sites, spliced. Published records come from these. */
  isThread: boolean;
  firstDate: IsoDate | null;
  lastDate: IsoDate;
  /** From its last report to the day it was listed, since a list is kept for weeks. */
  silentDays: number;
}

export interface NearbyStation extends ClimateStation {
  miles: number;
  /** Feet above the place, when both heights are known. */
  rise: number | null;
  /** Near enough, across and up, to share the place's weather. */
  isAlike: boolean;
  isLong: boolean;
}

export const LONG_RECORD_YEARS = 30;
export const ALIKE_WITHIN = { miles: 50 / KM_PER_MILE, feet: 300 / METERS_PER_FOOT };
export const SILENT_DAYS = { prompt: 7, stopped: 60 };

const OFFERED = { threads: 6, long: 10, any: 5 };

/** Nearest first. */
export function stationsAround(
  stations: ClimateStation[],
  place: LatLon,
  elevation: number | null,
): NearbyStation[] {
  const nearby = stations.map((station) => {
    const { firstDate, lastDate } = station;
    const miles = milesBetween(station, place);
    const rise =
      elevation === null || station.elevation === null ? null : station.elevation - elevation;
    return {
      ...station,
      miles,
      rise,
      isAlike: miles <= ALIKE_WITHIN.miles && Math.abs(rise ?? 0) <= ALIKE_WITHIN.feet,
      isLong: daysBetween(firstDate ?? lastDate, lastDate) >= LONG_RECORD_YEARS * 365,
    };
  });
  return sort(nearby, ({ miles }) => miles);
}

export const isReporting = ({ silentDays }: NearbyStation) => silentDays <= SILENT_DAYS.stopped;

export const isUsable = (station: NearbyStation) => station.isLong && isReporting(station);

/** A short or stopped record is taken only when there is no other. */
export function bestStation(nearby: NearbyStation[]): NearbyStation | null {
  const usable = nearby.filter(isUsable);
  const prompt = usable.filter(({ silentDays }) => silentDays <= SILENT_DAYS.prompt);
  const pool =
    [prompt, usable, nearby.filter(isReporting)].find(({ length }) => length > 0) ?? nearby;
  const alike = pool.filter(({ isAlike }) => isAlike);
  return alike.find(({ isThread }) => isThread) ?? alike[0] ?? pool[0] ?? null;
}

/** The best long record at another site, to offer in place of a short or stopped one. */
export const nextStation = (nearby: NearbyStation[], current: NearbyStation) =>
  bestStation(nearby.filter((other) => isUsable(other) && milesBetween(other, current) > 0));

/** A short list to pick from, in which many small stations cannot crowd out the long records. */
export function stationsToOffer(nearby: NearbyStation[], current: NearbyStation): NearbyStation[] {
  const offered = new Set([
    current,
    bestStation(nearby),
    ...nearby.filter(({ isThread }) => isThread).slice(0, OFFERED.threads),
    ...nearby.filter(isUsable).slice(0, OFFERED.long),
    ...nearby.slice(0, OFFERED.any),
  ]);
  return nearby.filter((station) => offered.has(station));
}
