/** The sentences and labels of the Records section. */
import type { Units } from '../../quantities';
import { capitalize } from '../../wording';
import { JANUARY, yearOf, type Span } from '../calendar';
import { FREEZING, HARD_FREEZE, HOT } from '../dayKinds';
import {
  dateInSeason,
  SEASON_STARTS,
  type EdgeDate,
  type Season,
  type SeasonDates,
  type SeasonKind,
} from '../seasonDates';
import { entryIn, type RecordBook, type RecordEntry, type Spell } from '../sections/records';
import {
  dayText,
  seasonText,
  sentences,
  soFar,
  superlative,
  valueText,
  type Headline,
} from './phrases';

const LEAST_MEASURED = { precip: 0.01, snow: 0.1 };

export function recordsHeadline({ days }: RecordBook, units: Units): Headline {
  const [high, low] = [entryIn(days, 'high', 'top'), entryIn(days, 'low', 'bottom')];
  if (!high || !low) {
    return { sentence: 'No temperatures are on record here', detail: '', tone: 'plain' };
  }
  const came = ({ when }: RecordEntry) =>
    `${when.length > 1 ? 'last came' : 'came'} in ${dayText(when[0]!, 'MMMM YYYY')}`;
  return {
    sentence: `It has been as hot as ${valueText('high', high.value, units)} here, and as cold as ${valueText('low', low.value, units)}`,
    detail: `That heat ${came(high)}, and that cold ${came(low)}.`,
    tone: 'plain',
  };
}

/** "Highest low", or "Wettest month" when the `period` is "month". */
export function entryLabel({ measure, end, value }: RecordEntry, period: string): string {
  if (measure === 'high' || measure === 'low') {
    return `${end === 'top' ? 'Highest' : 'Lowest'} ${measure}`;
  }
  return `${capitalize(superlative(measure, end, value))} ${period}`;
}

/** The latest few that share a record, and how many more do. */
export function tiedText(when: number[], labelOf: (when: number) => string, most = 3): string {
  const named = when
    .slice(0, when.length === most + 1 ? undefined : most)
    .map((each) => labelOf(each));
  const more = when.length - named.length;
  if (more > 0) named.push(`${more} more`);
  // Lines break between the dates, and not inside one.
  return named.map((label) => label.replace(/ (?!to )/g, '\u00A0')).join(' · ');
}

export function runText({ from, to }: Span): string {
  return `${dayText(from, yearOf(from) === yearOf(to) ? 'MMM D' : undefined)} to ${dayText(to)}`;
}

export const spellLabel = (kind: Spell['kind'], units: Units) =>
  ({
    hot: `Days of ${valueText('high', HOT, units)} or more`,
    freeze: 'Freezing nights',
    noThaw: 'Days without a thaw',
    dry: 'Dry days',
    wet: 'Wet days',
  })[kind];

/** What makes a day one of its kind. */
export const kindRule = (kind: SeasonKind | 'wet', units: Units) =>
  ({
    hot: `a high of ${valueText('high', HOT, units)} or more`,
    freeze: `a low of ${valueText('low', FREEZING, units)} or less`,
    hardFreeze: `a low of ${valueText('low', HARD_FREEZE, units)} or less`,
    snow: `at least ${valueText('snow', LEAST_MEASURED.snow, units)} of snow`,
    wet: `at least ${valueText('precip', LEAST_MEASURED.precip, units)} of precipitation`,
  })[kind];

export const seasonNouns = (units: Units): Record<SeasonKind, string> => ({
  freeze: 'Freeze',
  hardFreeze: 'Hard freeze',
  snow: 'Snow',
  hot: `${valueText('high', HOT, units)} day`,
});

export const seasonTitle = ({ year, isOver }: Season, kind: SeasonKind) =>
  soFar(seasonText(year, SEASON_STARTS[kind]), !isOver);

export const seasonDayText = (daysInto: number | null, kind: SeasonKind) =>
  daysInto === null ? 'None' : dayText(dateInSeason(daysInto, SEASON_STARTS[kind]), 'MMM\u00A0D');

export function edgeDateText(date: EdgeDate, isOver: boolean): string {
  if (date === 'unknown') return 'Incomplete';
  if (date === 'none') return isOver ? 'None' : 'None yet';
  return dayText(date, 'MMM D');
}

export function seasonDatesText(
  { kind, monthsSeen, recent, hasTypical, first, last }: SeasonDates,
  units: Units,
): string {
  const noun = seasonNouns(units)[kind].toLowerCase();
  const period = SEASON_STARTS[kind] === JANUARY ? 'years' : 'winters';
  if (monthsSeen === 0) return `No ${noun} is on record here.`;
  if (!hasTypical) return `Too few ${period} are complete to say what is typical.`;
  const without = recent.filter((season) => season.first === 'none').length;
  return sentences(
    monthsSeen === 12 &&
      `It can come in any month, so a season is counted from ${seasonDayText(0, kind)}`,
    first.typical !== null &&
      last.typical !== null &&
      `The first ${noun} usually comes around ${seasonDayText(first.typical, kind)}, and the last around ${seasonDayText(last.typical, kind)}`,
    without > 0 && `${without} of the last ${recent.length} complete ${period} had no ${noun}`,
  );
}
