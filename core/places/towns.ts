/** The bundled US towns with their ZIP codes, read a state at a time and only when asked for. */
import type { LatLon } from '../geo';
import type { StateCode } from './states';

export interface Town extends LatLon {
  name: string;
  stateCode: StateCode;
  /** 0 for a town that only the ZIP list has. */
  population: number;
  zips: string[];
}

const parsed = new Map<StateCode, Town[]>();

function parseTown(line: string, stateCode: StateCode): Town {
  const [name = '', lat, lon, population, zips] = line.split('|');
  return {
    name,
    stateCode,
    lat: Number(lat),
    lon: Number(lon),
    population: Number(population),
    zips: zips ? zips.split(' ') : [],
  };
}

/** A state's towns, the largest first. Every state and territory has some. */
export async function loadTowns(stateCode: StateCode): Promise<Town[]> {
  const { default: lines } = await import('./data/towns.json');
  const towns =
    parsed.get(stateCode) ?? lines[stateCode].split(';').map((line) => parseTown(line, stateCode));
  parsed.set(stateCode, towns);
  return towns;
}
