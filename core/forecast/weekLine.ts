/** The week in one line: its wet days and its largest change. */
import { greatest, groups, pairs } from 'd3-array';
import { daysBetween, type IsoDate } from '../time';
import { capitalize, listWords } from '../wording';
import { ODDS } from './condition';
import { DAYS_SHOWN, type ForecastDay } from './days';
import { dayName } from './labels';

/** From one day's high to the next, in °F. */
const NOTABLE_CHANGE = 10;
const LARGE_CHANGE = 15;
/** A fall that ends above this is "cooler", not "colder". */
const COLD_HIGH = 50;

function dayWord(day: ForecastDay, today: IsoDate): string {
  const name = dayName(day, today, 'dddd');
  return day.date === today ? name.toLowerCase() : name;
}

const onDay = (day: ForecastDay, today: IsoDate) =>
  `${day.date === today ? '' : 'on '}${dayWord(day, today)}`;

function whenWords(days: ForecastDay[], today: IsoDate): string {
  const names = days.map((day) => dayWord(day, today));
  const isRun = pairs(days).every(([a, b]) => daysBetween(a.date, b.date) === 1);
  if (isRun && days.length > 2) return `${names[0]} through ${names.at(-1)}`;
  return days.length > 3 ? 'most days' : listWords(names);
}

function wetWords(days: ForecastDay[], today: IsoDate): string {
  const withOdds = (least: number) => days.filter(({ odds }) => odds >= least);
  const describe = (wetDays: ForecastDay[]) =>
    groups(wetDays, ({ precip }) => precip).map(
      ([precip, own]) => `${precip} ${whenWords(own, today)}`,
    );
  const [likely, possible] = [withOdds(ODDS.likely), withOdds(ODDS.chance)];
  if (likely.length > 0) return describe(likely).join(', ');
  if (possible.length > 0) return `a chance of ${describe(possible).join(' and of ')}`;
  const dry = withOdds(ODDS.slight).length > 0 ? 'mostly dry' : 'dry';
  // A forecast that has sat in the cache no longer covers a week.
  return `${dry} ${days.length < DAYS_SHOWN ? whenWords(days, today) : 'all week'}`;
}

function changeWords(days: ForecastDay[], today: IsoDate): string | null {
  const highs = days.flatMap((day) => (day.high === null ? [] : [{ day, high: day.high }]));
  const changes = pairs(highs, (from, to) => ({ ...to, by: to.high - from.high }));
  const change = greatest(changes, ({ by }) => Math.abs(by));
  if (!change) return null;
  const size = Math.abs(change.by);
  if (size < NOTABLE_CHANGE) {
    return `warmest ${onDay(greatest(highs, ({ high }) => high)!.day, today)}`;
  }

  const falling = change.high > COLD_HIGH ? 'cooler' : 'colder';
  const trend = `${size >= LARGE_CHANGE ? 'much ' : ''}${change.by > 0 ? 'warmer' : falling}`;
  const lastWet = days.findLast(({ odds }) => odds >= ODDS.likely);
  const followsRain = lastWet && daysBetween(lastWet.date, change.day.date) === 1;
  return followsRain ? `then ${trend}` : `${trend} ${onDay(change.day, today)}`;
}

export function weekLine(days: ForecastDay[], today: IsoDate): string {
  return capitalize([wetWords(days, today), changeWords(days, today)].filter(Boolean).join(', '));
}
