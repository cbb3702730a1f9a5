/** The sample world's invented airports: one at the largest town of every half degree. */
import { sort } from 'd3-array';
import { milesBetween, type LatLon } from '../../core/geo';
import { plainWords } from '../../core/places/spelling';
import { STATE_CODES, type StateCode } from '../../core/places/states';
import { loadTowns, type Town } from '../../core/places/towns';
import { MINUTE_MS } from '../../core/time';

export interface SampleAirport extends LatLon {
  /** Four letters, such as "KSPR". */
  id: string;
  name: string;
  town: Town;
}

// prettier-ignore
const FIRST_LETTERS: Partial<Record<StateCode, string>> = {
  AK: 'P', HI: 'P', GU: 'P', MP: 'P', PR: 'T', VI: 'T', AS: 'N',
};
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const REPORT_EVERY_MS = 5 * MINUTE_MS;

export const latestReportTime = (now: number) => now - (now % REPORT_EVERY_MS) - REPORT_EVERY_MS;

export const isCity = ({ population }: Town) => population > 50_000;

export const allTowns = async () => (await Promise.all(STATE_CODES.map(loadTowns))).flat();

/** The last three letters are unique by themselves, since they also name a forecast office. */
function freeId(town: Town, taken: Set<string>): string {
  const [initial, ...letters] = plainWords(town.name).join('').toUpperCase() + ALPHABET;
  for (const [index, second] of letters.entries()) {
    for (const third of letters.slice(index + 1).join('') + ALPHABET) {
      const id = `${FIRST_LETTERS[town.stateCode] ?? 'K'}${initial}${second}${third}`;
      if (!taken.has(id.slice(1))) return id;
    }
  }
  throw new Error(`No airport id is left for ${town.name}`);
}

async function placeAirports() {
  const byId = new Map<string, SampleAirport>();
  const cells = new Set<string>();
  const offices = new Set<string>();
  for (const town of sort(await allTowns(), (town) => -town.population)) {
    const cell = `${Math.floor(town.lat * 2)} ${Math.floor(town.lon * 2)}`;
    if (cells.has(cell)) continue;
    cells.add(cell);
    const id = freeId(town, offices);
    offices.add(id.slice(1));
    const name = `${town.name} ${isCity(town) ? 'Regional' : 'Municipal'} Airport`;
    byId.set(id, { id, name, town, lat: town.lat + 0.03, lon: town.lon + 0.03 });
  }
  return byId;
}

let placed: Promise<Map<string, SampleAirport>> | undefined;

export const airportsById = () => (placed ??= placeAirports());

export async function airportsNear(point: LatLon, count: number): Promise<SampleAirport[]> {
  const airports = (await airportsById()).values();
  return sort(airports, (airport) => milesBetween(airport, point)).slice(0, count);
}
