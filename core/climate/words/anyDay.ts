/** The sentences of the Any day section. A day is judged against the years before it only. */
import { least } from 'd3-array';
import { QUANTITIES, type Units } from '../../quantities';
import { capitalize } from '../../wording';
import type { Standing } from '../dateHistory';
import { ELEMENTS, isAmount, TRACE } from '../record';
import type { CalendarDay, DayFigures } from '../sections/anyDay';
import {
  dayText,
  departureText,
  percentileBand,
  percentileText,
  QUANTITY_OF,
  rankText,
  sentences,
  shortRank,
  valueText,
  type Headline,
  type Voice,
} from './phrases';

function whatFell({ precip, snow }: DayFigures, units: Units): string | null {
  if ((snow.value ?? 0) > TRACE) return `${valueText('snow', snow.value, units)} of snow fell`;
  if (precip.value === null) return null;
  if (precip.value === 0) return 'It stayed dry';
  return `${precip.value === TRACE ? 'A trace' : valueText('precip', precip.value, units)} of precipitation fell`;
}

const STANDS_OUT_TO_PLACE = 3;
/** Less than this can top a dry date's list, and still be no news. */
const HEAVY_INCHES = { precip: 1, snow: 4 };

/** The high, unless snow, rain or the low was rarer and among the date's top three. */
function mostUnusual({ snow, precip, high, low }: DayFigures): Standing {
  const standouts = [snow, precip, high, low].filter(({ element, value, rank }) => {
    if (!rank || rank.place > STANDS_OUT_TO_PLACE) return false;
    return !isAmount(element) || (rank.end === 'top' && value! >= HEAVY_INCHES[element]);
  });
  // When both were as rare, a cold day is known by its low.
  const rarity = ({ element, rank }: Standing) =>
    rank!.place + (element === 'high' && rank!.end === 'bottom' ? 0.5 : 0);
  return least(standouts, rarity) ?? high;
}

export function dayHeadline(voice: Voice, figures: DayFigures): Headline {
  const { day, low, percentile } = figures;
  const fell = whatFell(figures, voice.units);
  const { element, value, rank } = mostUnusual(figures);
  if (value === null) {
    const what = low.value === null && !fell ? 'nothing' : 'no high';
    return {
      sentence: `The station reported ${what} that day`,
      detail: sentences(fell),
      tone: 'plain',
    };
  }
  const figure = valueText(element, value, voice.units);
  const opening = isAmount(element) ? `With ${figure}` : `With a ${element} of ${figure}`;
  return {
    sentence: rank
      ? `${opening}, it was ${rankText(element, value, rank)} ${dayText(day, 'MMMM D')} in ${rank.among} years`
      : `It reached ${figure} that day`,
    detail: sentences(
      !isAmount(element) && fell,
      percentile !== null && `The high was ${percentileText(voice, 'high', percentile)}`,
    ),
    tone: percentile === null ? 'plain' : percentileBand(percentile).tone,
  };
}

/** Under a day's figure: its rank, and its distance from normal or else the record to beat. */
export function standingLines(
  voice: Voice,
  { element, value, normal, rank, top }: Standing,
): string[] {
  if (value === null) return [];
  const place = rank && shortRank(element, value, rank);
  const lines = isAmount(element)
    ? [value > 0 && place, top && `record then: ${valueText(element, top.value, voice.units)}`]
    : [normal !== null && departureText(voice, element, value, normal), place];
  return lines.flatMap((line) => (line ? capitalize(line) : []));
}

/** Why a day has no figure of its own. */
export function absenceText({ element }: Standing, { pooled }: DayFigures, units: Units): string {
  const total = isAmount(element) ? pooled[element] : null;
  if (total === null) return 'Not reported';
  return total === 0
    ? 'Counted in a total of several days'
    : `${valueText(element, total, units)} over several days`;
}

export function spokenCalendarDay(
  voice: Voice,
  { day, departure, ...values }: CalendarDay,
): string {
  const readings = ELEMENTS.filter((element) =>
    isAmount(element) ? values[element] : values[element] !== null,
  ).map(
    (element) =>
      `${QUANTITIES[QUANTITY_OF[element]].name} ${valueText(element, values[element], voice.units)}`,
  );
  if (departure !== null) readings.push(departureText(voice, 'mean', departure, 0));
  return [dayText(day, 'dddd, MMMM D'), ...readings].join(', ');
}
