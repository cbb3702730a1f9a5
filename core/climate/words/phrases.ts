/** The pieces that Climate's sentences are made of. */
import { formatValue, type QuantityId, type Units } from '../../quantities';
import { formatDate } from '../../time';
import { countText, ordinal } from '../../wording';
import { dateOf, firstOf, JANUARY, LEAP_YEAR, yearOf, type Day, type Span } from '../calendar';
import type { Normals } from '../normals';
import type { End, Extreme, Rank } from '../ranks';
import { isAmount, TRACE, type Element } from '../record';
import type { Measure, Summary } from '../summary';

/** What any sentence needs to know: the user's units, and which normals are only averages. */
export interface Voice {
  units: Units;
  normals: Normals;
}

export type Tone = 'warm' | 'plain' | 'cold';

/** What a section opens with. */
export interface Headline {
  sentence: string;
  detail: string;
  tone: Tone;
}

export const QUANTITY_OF = {
  high: 'high',
  low: 'low',
  mean: 'temp',
  precip: 'qpf',
  snow: 'snow',
} as const satisfies Record<Measure, QuantityId>;

const NOT_COLD_FROM = 60;

export const dayText = (day: Day, pattern = 'MMM D, YYYY') => formatDate(dateOf(day), pattern);
export const monthName = (month: number, pattern = 'MMMM') =>
  dayText(firstOf(LEAP_YEAR, month), pattern);
export const yearsText = ({ from, to }: Span) => (from === to ? `${from}` : `${from}–${to}`);

/** "2019", or "2019–20" for a season that runs across New Year. */
export const seasonText = (year: number, startMonth: number) =>
  startMonth === JANUARY ? `${year}` : `${year}–${String(year + 1).slice(-2)}`;

export const soFar = (name: string, isRunning: boolean) => (isRunning ? `${name} so far` : name);

/** Every year that holds a date's record. */
export const recordYears = ({ when }: Extreme) => when.map(yearOf).join(', ');

/** Joins those that apply, each with its full stop. */
export const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.flatMap((part) => (part ? `${part}.` : [])).join(' ');

export function valueText(measure: Measure, value: number | null, units: Units): string {
  if (isAmount(measure) && value === TRACE) return 'Trace';
  return formatValue(QUANTITY_OF[measure], value, units, {
    decimals: measure === 'mean' ? 1 : undefined,
  });
}

export function superlative(measure: Measure, end: End, value: number | null = null): string {
  if (measure === 'precip') return end === 'top' ? 'wettest' : 'driest';
  if (measure === 'snow') return end === 'top' ? 'snowiest' : 'least snowy';
  if (end === 'top') return 'warmest';
  return value !== null && value >= NOT_COLD_FROM ? 'coolest' : 'coldest';
}

/** "9th warmest" */
function placeText(measure: Measure, value: number | null, { place, end }: Rank): string {
  const word = superlative(measure, end, value);
  return place === 1 ? word : `${ordinal(place)} ${word}`;
}

/** "the 9th warmest", or "tied for the 9th warmest" */
export const rankText = (measure: Measure, value: number | null, rank: Rank) =>
  `${rank.isTied ? 'tied for ' : ''}the ${placeText(measure, value, rank)}`;

/** "tied 9th warmest of 141" */
export const shortRank = (measure: Measure, value: number | null, rank: Rank) =>
  `${rank.isTied ? 'tied ' : ''}${placeText(measure, value, rank)} of\u00A0${rank.among}`;

export const normalWord = ({ normals }: Voice, measure: Measure) =>
  normals[measure === 'mean' ? 'high' : measure]?.word ?? 'normal';

export function normalYears({ normals }: Voice, element: Element): string | undefined {
  const normal = normals[element];
  return normal ? yearsText(normal.years) : undefined;
}

/** "4° above normal" */
export function departureText(
  voice: Voice,
  measure: Measure,
  value: number,
  normal: number,
): string {
  const id = isAmount(measure) ? QUANTITY_OF[measure] : 'tempDifference';
  const decimals = measure === 'mean' ? 1 : undefined;
  // Taken this way round, a half rounds as the normal shown beside it does.
  const gap = formatValue(id, normal - value, voice.units, { decimals }).replace('-', '');
  const word = normalWord(voice, measure);
  return parseFloat(gap) === 0
    ? `right at ${word}`
    : `${gap} ${value > normal ? 'above' : 'below'} ${word}`;
}

/** NCEI's bands: the middle third is near normal, and the outer tenths are "much". */
export function percentileBand(share: number): { words: string; tone: Tone } {
  if (share > 2 / 3) return { words: share > 0.9 ? 'much above' : 'above', tone: 'warm' };
  if (share < 1 / 3) return { words: share < 0.1 ? 'much below' : 'below', tone: 'cold' };
  return { words: 'near', tone: 'plain' };
}

/** "above normal: warmer than 72% of highs at this time of year" */
export function percentileText(voice: Voice, element: 'high' | 'low', share: number): string {
  const percent = Math.floor(100 * Math.max(share, 1 - share));
  const than = `${share < 0.5 ? 'cooler' : 'warmer'} than ${percent > 99 ? 'over 99' : percent}%`;
  return `${percentileBand(share).words} ${normalWord(voice, element)}: ${than} of ${element}s at this time of year`;
}

export const gapText = ({ value, missing }: Summary) =>
  value === null ? 'No reports' : `Incomplete: ${countText(missing, 'day')} missing`;
