/** The sentences about a month, a year or a season. */
import { maxIndex, minIndex } from 'd3-array';
import { formatNumber, type Units } from '../../quantities';
import { AMOUNT_STARTS, type Accumulation } from '../accumulation';
import type { Comparison, Period } from '../periods';
import { TRACE } from '../record';
import type { DegreeDaySeason, TypicalMonth } from '../sections/year';
import {
  countText,
  departureText,
  gapText,
  monthName,
  percentileBand,
  rankText,
  seasonText,
  sentences,
  superlative,
  valueText,
  type Headline,
  type Voice,
} from './phrases';

/** "54.9°, 0.9° above normal", with why that cannot be said when it cannot. */
function againstNormal(voice: Voice, summary: Omit<Comparison, 'rank'>): string {
  const { measure, value, normal, isComplete } = summary;
  const figure = value === TRACE ? 'a trace' : valueText(measure, value, voice.units);
  if (!isComplete) return `${figure} (${gapText(summary).toLowerCase()})`;
  return value === null || normal === null
    ? figure
    : `${figure}, ${departureText(voice, measure, value, normal)}`;
}

/** `name` is "2019" or "July 1936", and `others` is "years" or "Julys". */
export function periodHeadline(
  voice: Voice,
  { mean, precip, isRunning }: Period,
  name: string,
  others: string,
): Headline {
  const wetRank = precip.rank ? ` and ${rankText('precip', precip.value, precip.rank)}` : '';
  const detail = sentences(
    mean.value !== null && `The mean ${isRunning ? 'is' : 'was'} ${againstNormal(voice, mean)}`,
    precip.value !== null &&
      `Precipitation ${isRunning ? 'comes' : 'came'} to ${againstNormal(voice, precip)}${wetRank}`,
  );
  const { rank, value, missing, isComplete } = mean;
  if (rank) {
    const sentence = `${name} ${isRunning ? 'so far is' : 'was'} ${rankText('mean', value, rank)} of ${rank.among} ${others}`;
    const fromEnd = (rank.place - 0.5) / rank.among;
    return {
      sentence,
      detail,
      tone: percentileBand(rank.end === 'top' ? 1 - fromEnd : fromEnd).tone,
    };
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
  return `${name} ${isRunning ? 'has had' : 'had'} ${amount}`;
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
