/** The sentences of the Today section. */
import { extent, mean, sort } from 'd3-array';
import type { Units } from '../../quantities';
import { capitalize, countText } from '../../wording';
import { HOT } from '../dayKinds';
import type { Since, Streak } from '../notable';
import { signOf, valuesOf, type Dated } from '../ranks';
import { isAmount, TRACE, type Element } from '../record';
import type { RecordInReach, TodayFigures } from '../sections/today';
import {
  dayText,
  departureText,
  normalWord,
  percentileBand,
  percentileText,
  rankText,
  sentences,
  superlative,
  valueText,
  type Headline,
  type Voice,
} from './phrases';

const RECORDS_NAMED = 2;

export function todayHeadline(voice: Voice, { lead, today }: TodayFigures): Headline {
  const degrees = (value: number) => valueText('high', value, voice.units);
  if (!lead) {
    const { day, high, low } = today;
    const date = dayText(day, 'MMMM D');
    const sentence =
      high.normal === null || low.normal === null
        ? `There is no forecast to compare with ${date} in other years`
        : `The ${normalWord(voice, 'high')} ${date} has a high of ${degrees(high.normal)} and a low of ${degrees(low.normal)}`;
    return { sentence, detail: '', tone: 'plain' };
  }

  const { element, day, value, normal, rank, percentile, isForecast } = lead;
  // A forecast high is today's, even where it is compared with the next date's history.
  const date = dayText(isForecast && element === 'high' ? today.day : day, 'MMMM D');
  const opening = isForecast
    ? `A ${element} of ${degrees(value)} would be`
    : `The latest high, ${degrees(value)}, was`;
  const departure = normal === null ? null : departureText(voice, element, value, normal);
  const tone = percentile === null ? 'plain' : percentileBand(percentile).tone;
  if (!rank) {
    const bare = isForecast
      ? `A ${element} of ${degrees(value)} is forecast`
      : `The latest high was ${degrees(value)}`;
    return { sentence: departure ? `${opening} ${departure}` : bare, detail: '', tone };
  }
  const among = `${date}${element === 'low' ? ' low' : ''} in ${rank.among} years`;
  const detail = percentile === null ? departure : percentileText(voice, element, percentile);
  return {
    sentence: `${opening} ${rankText(element, value, rank)} ${among}`,
    detail: sentences(detail && capitalize(detail)),
    tone,
  };
}

export function everyYearText(element: Element, years: Dated[], units: Units): string {
  const [least, most] = extent(valuesOf(years));
  if (least === undefined) return 'Nothing is on record for this date.';
  if (!isAmount(element)) {
    return `${capitalize(element)}s have run from ${valueText(element, least, units)} to ${valueText(element, most, units)} on this date.`;
  }
  const count = years.filter(({ value }) => value > TRACE).length;
  const what = element === 'snow' ? 'snow' : 'rain or snow';
  return `This date has had measurable ${what} in ${count || 'none'} of ${countText(years.length, 'year')}.`;
}

function reachText({ day, element, value, end, record }: RecordInReach, units: Units): string {
  const beyond = signOf(end) * (value - record.value);
  const verb = ['come close to', 'tie', 'break'][Math.sign(beyond) + 1];
  const isUsual = (element === 'high') === (end === 'top');
  const name = isUsual
    ? `record ${element}`
    : `record for the ${superlative(element, end, value)} ${element}`;
  const standing = `${valueText(element, record.value, units)} in ${dayText(record.when[0]!, 'YYYY')}`;
  return `${dayText(day, 'dddd')}’s ${valueText(element, value, units)} would ${verb} the ${name}, ${standing}`;
}

export function weekText(voice: Voice, { week, inReach }: TodayFigures) {
  const highs = week.map(({ high }) => high).filter(({ value }) => value !== null);
  const [expected, normal] = [
    mean(highs, (high) => high.value),
    mean(highs, (high) => high.normal),
  ];
  const nearest = sort(inReach, ({ end, value, record }) => signOf(end) * (record.value - value));
  const unnamed = nearest.length - RECORDS_NAMED;
  const sentence = sentences(
    expected !== undefined &&
      normal !== undefined &&
      `Highs would run ${departureText(voice, 'high', expected, normal)}`,
  );
  const detail = sentences(
    ...nearest.slice(0, RECORDS_NAMED).map((record) => reachText(record, voice.units)),
    unnamed > 0 && `${countText(unnamed, 'more record')} would be within reach`,
    nearest.length === 0 && highs.some(({ rank }) => rank) && 'No record is within reach',
  );
  return { sentence, detail };
}

export function sinceText(
  { element, day, value, isForecast, end, since }: Since,
  units: Units,
): string {
  const amount = valueText(element, value, units);
  const what = element === 'precip' ? amount : `a ${element} of ${amount}`;
  const opening = isForecast
    ? `${capitalize(what)} would be`
    : `With ${what}, ${dayText(day, 'MMM D')} was`;
  const most = `${superlative(element, end, value)} ${element === 'low' ? 'night' : 'day'}`;
  return `${opening} the ${most} ${since === null ? 'on record' : `since ${dayText(since)}`}`;
}

export function streakText({ kind, days, longest }: Streak, voice: Voice): string {
  const run = {
    hot: `days in a row have reached ${valueText('high', HOT, voice.units)}`,
    noThaw: 'days in a row have not risen above freezing',
    freeze: 'nights in a row have had a freeze',
    dry: 'days in a row have been dry',
    wet: 'days in a row have been wet',
    warm: `days in a row have been warmer than ${normalWord(voice, 'mean')}`,
    cold: `days in a row have been cooler than ${normalWord(voice, 'mean')}`,
  }[kind];
  if (longest === null) return `${days} ${run}`;
  return `${days} ${run}; ${days === longest ? 'no run on record is longer' : `the record is ${longest}`}`;
}
