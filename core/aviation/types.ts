/** Airports and their coded reports. The text is stored as sent, and decoded when it is shown. */
import type { LatLon } from '../geo';
import type { Units } from '../quantities';

export interface Airport extends LatLon {
  /** The ICAO code, such as "KSPI". */
  id: string;
  name: string;
}

export interface CodedReport {
  stationId: string;
  /** When it was observed or issued. The code itself names no month or year. */
  time: number;
  raw: string;
}

export interface Taf extends CodedReport {
  isAmended: boolean;
}

export interface ReportingAirport extends Airport {
  miles: number;
  metar: CodedReport;
}

/** How the person reading wants figures and times. */
export interface Reader {
  units: Units;
  zone: string;
}

export interface DecodedLine {
  /** One group, or the few that belong together, such as "PK WND 29027/0613". */
  code: string;
  /** Null for a group that the decoder does not know. */
  meaning: string | null;
}

/** A report's opening, a forecast period, or the remarks. */
export interface DecodedPart {
  title: string | null;
  lines: DecodedLine[];
}
