/** Finds bundled towns by the start of a name, with or without a state, or by ZIP code. */
import { ascending, descending, range } from 'd3-array';
import { runSliced, type SlicedWork } from '../slices';
import { nameKey, plainWords } from './spelling';
import { STATE_CODES, STATE_NAMES, type StateCode } from './states';
import { loadTowns, type Town } from './towns';

/** Towns whose name is typed in full are all listed, however many. */
const USUAL_RESULTS = 8;
const LONGEST_STATE_NAME_WORDS = 3;
const SHORTEST_INNER_MATCH = 4;

const RANK = { whole: 0, start: 1, laterWord: 2 };

type TownIndex = Map<StateCode, { towns: Town[]; keys: string[] }>;

/** One way to understand the text. "Kansas City" could be a name, or "Kansas" in a state "City…". */
interface Reading {
  words: string[];
  states: StateCode[];
  /** False while a state's name is still being typed. */
  isComplete: boolean;
}

const STATE_KEYS = STATE_CODES.map((code) => ({
  code,
  spellings: [code, STATE_NAMES[code], STATE_NAMES[code].replace(/^US /, '')].map((spelling) =>
    plainWords(spelling).join(''),
  ),
}));

function* keysOf(towns: Town[]): SlicedWork<string[]> {
  const keys: string[] = [];
  for (const { name } of towns) {
    if (keys.push(nameKey(plainWords(name))) % 200 === 0) yield;
  }
  return keys;
}

export async function buildTownIndex(): Promise<TownIndex> {
  const index: TownIndex = new Map();
  for (const code of STATE_CODES) {
    const towns = await loadTowns(code);
    index.set(code, { towns, keys: await runSliced(keysOf(towns)) });
  }
  return index;
}

function readingsOf(words: string[]): Reading[] {
  const splits = range(Math.max(1, words.length - LONGEST_STATE_NAME_WORDS), words.length);
  const withState = splits.map((split) => {
    const typed = words.slice(split).join('');
    const named = STATE_KEYS.filter(({ spellings }) => spellings.includes(typed));
    const begun = STATE_KEYS.filter(({ spellings }) => spellings.some((s) => s.startsWith(typed)));
    const reading = (found: typeof named, isComplete: boolean) => ({
      words: words.slice(0, split),
      states: found.map(({ code }) => code),
      isComplete,
    });
    return [reading(named, true), reading(begun, false)];
  });
  return [{ words, states: STATE_CODES, isComplete: true }, ...withState.flat()];
}

function rankOf(town: Town, key: string, typed: string): number | null {
  if (key.startsWith(typed)) return key === typed ? RANK.whole : RANK.start;
  if (typed.length < SHORTEST_INNER_MATCH || !key.endsWith(typed)) return null;
  return plainWords(town.name).at(-1) === typed ? RANK.laterWord : null;
}

function byName(index: TownIndex, readings: Reading[]): Map<Town, number> {
  const ranks = new Map<Town, number>();
  for (const { words, states } of readings) {
    // A last "st" may be "Saint" or the start of "Stamford".
    const unfinished = nameKey(words.slice(0, -1)) + words.at(-1);
    for (const typed of new Set([nameKey(words), unfinished])) {
      for (const code of states) {
        const { towns, keys } = index.get(code)!;
        keys.forEach((key, at) => {
          if (!key.includes(typed)) return;
          const town = towns[at]!;
          const rank = rankOf(town, key, typed);
          if (rank !== null) ranks.set(town, Math.min(rank, ranks.get(town) ?? rank));
        });
      }
    }
  }
  return ranks;
}

function byZip(index: TownIndex, digits: string): Map<Town, number> {
  const found = [...index.values()].flatMap(({ towns }) =>
    towns.filter(({ zips }) => zips.some((zip) => zip.startsWith(digits))),
  );
  return new Map(found.map((town) => [town, RANK.start]));
}

function best(ranks: Map<Town, number>): Town[] {
  const sorted = [...ranks].sort(
    (a, b) => ascending(a[1], b[1]) || descending(a[0].population, b[0].population),
  );
  return sorted
    .filter(([, rank], at) => rank === RANK.whole || at < USUAL_RESULTS)
    .map(([town]) => town);
}

/** The best matches first, and among equals the largest town. */
export function findTowns(index: TownIndex, text: string): Town[] {
  const typed = plainWords(text)
    .join(' ')
    .replace(/ (u ?s( ?a)?|united states( of america)?)$/, '');
  const digits = /\d{5}|^\d+$/.exec(typed)?.[0];
  const words = typed.match(/[a-z]+/g);
  const zipMatches = digits ? best(byZip(index, digits)) : [];
  if (zipMatches.length > 0 || !words) return zipMatches;

  const readings = readingsOf(words);
  const matches = (isComplete: boolean) =>
    byName(
      index,
      readings.filter((reading) => reading.isComplete === isComplete),
    );
  const complete = matches(true);
  return best(complete.size > 0 ? complete : matches(false));
}
