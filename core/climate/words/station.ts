/** How a station is described, and what a reader should know before trusting it. */
import { formatDistance, formatValue, type Units } from '../../quantities';
import { countText } from '../../wording';
import { dayOf, yearOf, type Day } from '../calendar';
import type { History } from '../history';
import { MIN_BASELINE_YEARS, NORMAL_YEARS } from '../normals';
import { ALIKE_WITHIN, LONG_RECORD_YEARS, SILENT_DAYS, type NearbyStation } from '../stations';
import { dayText, sentences, yearsText } from './phrases';

function whereText({ miles, rise }: NearbyStation, units: Units): string {
  const away = `${formatDistance(miles, units)} away`;
  if (rise === null || Math.abs(rise) <= ALIKE_WITHIN.feet) return away;
  return `${away}, ${formatValue('elevation', Math.abs(rise), units)} ${rise > 0 ? 'higher' : 'lower'}`;
}

/** "4 mi away · 1880–2026". The record itself knows its years better than the list does. */
export function stationFacts(
  station: NearbyStation,
  units: Units,
  history?: History | null,
): string {
  const { firstDate, lastDate } = station;
  const to = yearOf(dayOf(lastDate));
  const listed = firstDate ? yearsText({ from: yearOf(dayOf(firstDate)), to }) : `to ${to}`;
  return `${whereText(station, units)} · ${history?.isWhole ? yearsText(history.years) : listed}`;
}

export const FAR_CAUTION =
  'This station’s climate may differ from yours, so the forecast below is for the station.';

/** Why another station might serve better. */
export function recordCaution({ isWhole, filledYears, lastDay }: History, today: Day): string {
  return sentences(
    today - lastDay > SILENT_DAYS.prompt && `The latest report here is from ${dayText(lastDay)}`,
    isWhole &&
      filledYears < LONG_RECORD_YEARS &&
      `This record is short, with ${countText(filledYears, 'full year')}, so its records are easily broken`,
  );
}

export function footnote({ normals, isWhole, closesInMorning, snow }: History): string {
  const shown = [
    normals.high,
    normals.low,
    normals.precip,
    snow === 'measured' ? normals.snow : null,
  ];
  const has = (word: string) => shown.some((normal) => normal?.word === word);
  return sentences(
    closesInMorning &&
      'This station’s day ends in the morning, so an afternoon’s high is filed under the next date',
    has('normal') && `Normals are NOAA’s, for ${yearsText(NORMAL_YEARS)}`,
    has('average') &&
      'An “average” comes from this station’s own recent years, in place of NOAA’s normal',
    isWhole &&
      !normals.high &&
      `There are no normals here, and an average takes ${MIN_BASELINE_YEARS} full years`,
    isWhole && snow === 'never' && 'No measurable snow is on record',
    isWhole && snow === 'unmeasured' && 'Snow is not measured here',
    'Data from ACIS; recent days may still be revised',
  );
}
