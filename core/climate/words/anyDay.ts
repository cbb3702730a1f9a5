/** The sentences of the Any day section. A day is judged against the years before it only. */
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

export function dayHeadline(voice: Voice, figures: DayFigures): Headline {
  const { day, high, low, percentile } = figures;
  const fell = whatFell(figures, voice.units);
  if (high.value === null) {
    const what = low.value === null && !fell ? 'nothing' : 'no high';
    return {
      sentence: `The station reported ${what} that day`,
      detail: sentences(fell),
      tone: 'plain',
    };
  }
  const { value, rank } = high;
  const degrees = valueText('high', value, voice.units);
  return {
    sentence: rank
      ? `At ${degrees}, it was ${rankText('high', value, rank)} ${dayText(day, 'MMMM D')} in the ${rank.among} years up to then`
      : `It reached ${degrees} that day`,
    detail: sentences(
      fell,
      percentile !== null && capitalize(percentileText(voice, 'high', percentile)),
    ),
    tone: percentile === null ? 'plain' : percentileBand(percentile).tone,
  };
}

/** Under a day's figure: how far from normal it is, and its rank. A dry day needs neither. */
export function standingLines(voice: Voice, { element, value, normal, rank }: Standing): string[] {
  if (value === null || (isAmount(element) && value === 0)) return [];
  const departure =
    normal !== null && !isAmount(element) && departureText(voice, element, value, normal);
  return [departure, rank && shortRank(element, value, rank)].flatMap((line) =>
    line ? capitalize(line) : [],
  );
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
