/** The sentences about a month, a year or a season. */
import { maxIndex, minIndex } from 'd3-array';
import { formatNumber, type Units } from '../../quantities';
import { countText } from '../../wording';
import { AMOUNT_STARTS, type Accumulation } from '../accumulation';
import type { Comparison, Period } from '../periods';
import { TRACE } from '../record';
import type { DegreeDaySeason, TypicalMonth } from '../sections/year';
import {
  gapText,
  monthName,
  normalWord,
  percentileBand,
  rankText,
  seasonText,
  sentences,
  superlative,
  valueText,
  type Headline,
  type Voice,
} from './phrases';

/** "54.9°, against a normal of 54.0°", or why that cannot be said. */
function againstNormal(voice: Voice, summary: Omit<Comparison, 'rank'>): string {
  const { measure, value, normal, isComplete } = summary;
  const figure = value === TRACE ? 'a trace' : valueText(measure, value, voice.units);
  if (!isComplete) return `${figure} (${gapText(summary).toLowerCase()})`;
  if (normal === null) return figure;
  // A rank is among all years, so it could seem at odds with an average not marked as recent.
  const usual = normalWord(voice, measure).replace('average', 'recent average');
  return `${figure}, against a ${usual} of ${valueText(measure, normal, voice.units)}`;
}

export const precipitationText = (voice: Voice, { precip, isRunning }: Period) =>
  sentences(
    precip.value !== null &&
      `Precipitation ${isRunning ? 'comes' : 'came'} to ${againstNormal(voice, precip)}`,
  );

/** `name` is "2019" or "July 1936", and `others` is "years" or "Julys". */
export function periodHeadline(
  voice: Voice,
  { mean, isRunning }: Period,
  name: string,
  others: string,
): Headline {
  const detail = sentences(
    mean.value !== null && `Its mean ${isRunning ? 'is' : 'was'} ${againstNormal(voice, mean)}`,
  );
  const { rank, value, missing, isComplete } = mean;
  if (rank) {
    const sentence = `${name} ${isRunning ? 'so far is' : 'was'} ${rankText('mean', value, rank)} of ${rank.among} ${others}`;
    const fromEnd = (rank.place - 0.5) / rank.among;
    const { tone } = percentileBand(rank.end === 'top' ? 1 - fromEnd : fromEnd);
    // A year can rank high among all years, and still be under today's normal.
    const isMixed = mean.normal !== null && (rank.end === 'top') === value! < mean.normal;
    return { sentence, detail, tone: isMixed ? 'plain' : tone };
  }
  const plain = (sentence: string): Headline => ({ sentence, detail, tone: 'plain' });
  if (value === null) return plain(`No temperatures were reported in ${name}`);
  if (isComplete) return plain(`There are too few other ${others} to rank ${name}`);
  return plain(`${name} is missing ${countText(missing, 'day')}, so it is not ranked`);
}

export function accumulationText(
  voice: Voice,
  { element, year, isRunning, total, normalToDate }: Accumulation,
): string {
  const name = seasonText(year, AMOUNT_STARTS[element]);
  if (total.value === null) return `There are no reports for ${name}`;
  const amount = againstNormal(voice, { ...total, measure: element, normal: normalToDate });
  return isRunning ? `So far ${name} has had ${amount}` : `${name} had ${amount}`;
}

export function degreeDaysText(season: DegreeDaySeason, units: Units): string {
  if (!season.isComplete) return gapText(season);
  return season.average === null
    ? ''
    : `Average ${formatNumber('tempDifference', season.average, units)}`;
}

export function typicalYearText(months: TypicalMonth[]): string {
  const warmth = ({ high, low }: TypicalMonth) => (high ?? 0) + (low ?? 0);
  const [warmest, coolest] = [maxIndex(months, warmth), minIndex(months, warmth)];
  const wettest = maxIndex(months, ({ precip }) => precip);
  return sentences(
    `${monthName(warmest)} is the warmest month and ${monthName(coolest)} the ${superlative('low', 'bottom', months[coolest]!.low)}`,
    wettest >= 0 && `${monthName(wettest)} is the wettest`,
  );
}
