/** A search for a place: the bundled towns at once, joined by what the phone's geocoder adds. */
import { milesBetween, type LatLon } from '../geo';
import type { GeocoderMatch, Services } from '../services';
import { withDeadline } from '../waiting';
import { nameKey, plainWords } from './spelling';
import { STATE_NAMES, TERRITORY_CODES, type StateCode } from './states';
import type { Town } from './towns';

const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 80;
const GEOCODER_TIMEOUT_MS = 6000;
/** Two sources can put one town's center this far apart. */
const SAME_TOWN_MILES = 15;
const US_COUNTRY_CODES = ['US', ...TERRITORY_CODES];

export interface Candidate extends LatLon {
  town: string;
  /** Null for the geocoder's matches, until the points lookup tells. */
  stateCode: StateCode | null;
  /** The state or the country. */
  region: string;
  isForeign: boolean;
}

/** Why this text cannot be searched for, or null if it can. */
export function searchProblem(text: string): string | null {
  const { length } = text.trim();
  if (length < MIN_SEARCH_LENGTH) return `Type at least ${MIN_SEARCH_LENGTH} characters`;
  return length > MAX_SEARCH_LENGTH ? `Use at most ${MAX_SEARCH_LENGTH} characters` : null;
}

/** On some Android phones a failed call never settles. */
export const geocode = ({ geocoder }: Services, text: string, signal?: AbortSignal) =>
  withDeadline(GEOCODER_TIMEOUT_MS, () => geocoder.search(text), signal);

const fromTown = ({ name, stateCode, lat, lon }: Town): Candidate => ({
  town: name,
  stateCode,
  region: STATE_NAMES[stateCode],
  lat,
  lon,
  isForeign: false,
});

const fromGeocoder = ({ name, country, countryCode, lat, lon }: GeocoderMatch): Candidate => ({
  town: name,
  stateCode: null,
  region: country ?? '',
  lat,
  lon,
  isForeign: !US_COUNTRY_CODES.includes(countryCode?.toUpperCase() ?? ''),
});

const isSameTown = (a: Candidate, b: Candidate) =>
  milesBetween(a, b) < SAME_TOWN_MILES &&
  nameKey(plainWords(a.town)) === nameKey(plainWords(b.town));

/** Each town once, and foreign ones last. */
export function joinResults(towns: Town[], matches: GeocoderMatch[]): Candidate[] {
  return [...towns.map(fromTown), ...matches.map(fromGeocoder)]
    .filter((candidate, at, all) => all.findIndex((other) => isSameTown(candidate, other)) === at)
    .sort((a, b) => Number(a.isForeign) - Number(b.isForeign));
}
