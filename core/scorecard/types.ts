/** The scorecard's records, in US units. A missing value is null. */
import type { LatLon } from '../geo';
import type { IsoDate } from '../time';

export const SCORED = ['high', 'low', 'precip'] as const;
export type Scored = (typeof SCORED)[number];

export interface ScoreEntry {
  placeId: string;
  date: IsoDate;
  fcHigh: number | null;
  obsHigh: number | null;
  fcLow: number | null;
  obsLow: number | null;
  fcPrecip: number | null;
  obsPrecip: number | null;
  /** Each forecast reaches a date on a different day, so each has its own count. */
  daysAhead: Partial<Record<Scored, number>>;
}

/** Where an entry holds each side of what is scored. */
export const FIELDS = {
  high: { forecast: 'fcHigh', observed: 'obsHigh' },
  low: { forecast: 'fcLow', observed: 'obsLow' },
  precip: { forecast: 'fcPrecip', observed: 'obsPrecip' },
} as const;

export interface ScoreStation {
  id: string;
  name: string;
  miles: number;
}

/** One place's entries in one town. The device's place has a sheet for each town it has been in. */
export interface ScoreSheet extends LatLon {
  placeId: string;
  town: string;
  /** Where every observed value on the sheet comes from. */
  station: ScoreStation | null;
  entries: ScoreEntry[];
}

/** One figure that a forecast gives for one date. */
export interface Prediction {
  date: IsoDate;
  scored: Scored;
  value: number;
}

export interface ObservedDay extends Record<Scored, number | null> {
  date: IsoDate;
}
