/** What Rain soon says: from the nowcast while that is fresh, else from the hourly forecast. */
import { greatest } from 'd3-array';
import { chanceOf, ODDS, precipOf, type Precip } from '../forecast/condition';
import { currentConditions, notOver } from '../forecast/current';
import { hourWords } from '../forecast/sentence/timeWords';
import type { ForecastPeriod, WeatherAtHand } from '../forecast/types';
import { UNAVAILABLE } from '../freshness';
import { RADAR_CURRENT_MS, RADAR_STEP_MIN } from '../radar/frames';
import type { RainAtTime } from '../radar/nextHour';
import { formatClock, formatHour, formatInstant, HOUR_MS, MINUTE_MS, startOfHour } from '../time';
import { capitalize } from '../wording';
import type { RainFace } from './types';

/** A line that counts minutes is rounded to this, and said again this often. */
export const COUNTDOWN_STEP_MS = 5 * MINUTE_MS;

/** "The next 2 hours" must still hold at the end of the hour in which it is shown. */
const LOOK_AHEAD_MS = 3 * HOUR_MS;
const HOURLY_BARS = 6;
/** Inches an hour that fill a bar: where heavy rain begins. */
const FULL_BAR_RATE = 0.3;

type Step = RainAtTime & { rate: number };

function hoursAhead({ hours, now }: WeatherAtHand, from = now) {
  return notOver(hours, from).filter(({ start }) => start < startOfHour(now) + LOOK_AHEAD_MS);
}

/** A time within three hours needs no "tonight" or "tomorrow". */
const nearHour = (preposition: 'after' | 'until', time: number, zone: string) =>
  hourWords(preposition, time, { now: time, zone });

/** What the hourly forecast says from a time on, or null if it does not reach far enough. */
function forecastLine(weather: WeatherAtHand, from: number): string | null {
  const { now, zone } = weather;
  const hours = hoursAhead(weather, from);
  const wettest = greatest(hours, chanceOf);
  if (!wettest) return null;

  const odds = [ODDS.likely, ODDS.chance].find((least) => chanceOf(wettest) >= least);
  if (odds === undefined) {
    if (hours.at(-1)!.end < now + 2 * HOUR_MS) return null;
    const precip = precipOf(wettest);
    const verdict = chanceOf(wettest) < ODDS.slight ? `no ${precip}` : `${precip} unlikely`;
    return `${verdict} for the next 2 hours`;
  }

  const isWet = (hour: ForecastPeriod) => chanceOf(hour) >= odds;
  const first = hours.find(isWet)!;
  const what = odds === ODDS.likely ? `${precipOf(first)} likely` : `chance of ${precipOf(first)}`;
  if (first.start > from) return `${what} ${nearHour('after', first.start, zone)}`;
  if (from > now) return `dry for now, ${what} soon`;
  const last = hours.findLast(isWet)!;
  const ending = last === hours.at(-1) ? 'for the next 2 hours' : nearHour('until', last.end, zone);
  return `${what} ${ending}`;
}

function fromForecast(weather: WeatherAtHand, reported: Precip | null): RainFace {
  const hours = notOver(weather.hours, weather.now).slice(0, HOURLY_BARS);
  const isForeseen = hours[0] && chanceOf(hours[0]) >= ODDS.likely;
  const line =
    reported && !isForeseen ? `${reported} reported nearby` : forecastLine(weather, weather.now);
  const timeOf = (index: number) => formatHour(hours.at(index)!.start, weather.zone);
  return {
    line: capitalize(line ?? UNAVAILABLE),
    bars: hours.map(chanceOf),
    axis: hours.length > 0 ? [timeOf(0), 'Chance', timeOf(-1)] : [],
  };
}

/** From the step that is nearest to now, for as long as the radar can say. */
function stepsAhead(nowcast: RainAtTime[], now: number): Step[] {
  if (!nowcast[0] || Math.abs(now - nowcast[0].time) >= RADAR_CURRENT_MS) return [];
  const ahead = nowcast.filter(({ time }) => now - time <= (RADAR_STEP_MIN / 2) * MINUTE_MS);
  const unknown = ahead.find(({ rate }) => rate === null)?.time ?? Infinity;
  return ahead.filter((step): step is Step => step.time < unknown);
}

const roundToStep = (ms: number) => Math.round(ms / COUNTDOWN_STEP_MS) * COUNTDOWN_STEP_MS;

function radarLines(weather: WeatherAtHand, steps: Step[], reported: Precip | null) {
  const { hours, periods, now, zone } = weather;
  const isWetNow = steps[0]!.rate > 0;
  const change = isWetNow
    ? steps.find((_, i) => steps.slice(i).every(({ rate }) => rate === 0))
    : steps.find(({ rate }) => rate > 0);
  const { time } = change ?? steps.at(-1)!;
  // Radar cannot tell snow from rain.
  const [forecast] = notOver([...hours, ...periods], isWetNow ? now : time);
  const precip = reported ?? (forecast ? precipOf(forecast) : 'precipitation');
  const minutes = `${Math.max(roundToStep(time - now), COUNTDOWN_STEP_MS) / MINUTE_MS} min`;
  const clock = formatClock(roundToStep(time), zone);
  const lines = (what: string, counted: string, timed: string) => ({
    line: capitalize(`${what} ${counted} ${minutes}`),
    clockLine: capitalize(`${what} ${timed} ${clock}`),
  });

  if (change) return lines(isWetNow ? `${precip} ending` : precip, 'in about', 'around');
  if (isWetNow) return lines(precip, 'for at least', 'until at least');
  const later = forecastLine(weather, time);
  return later ? { line: capitalize(later) } : lines(`no ${precip}`, 'for the next', 'before');
}

export function rainFace(weather: WeatherAtHand, nowcast: RainAtTime[]): RainFace {
  const steps = stepsAhead(nowcast, weather.now);
  const reported = currentConditions(weather).reported?.precip ?? null;
  // Drizzle and light snow often pass under the radar's beam.
  const isMissedByRadar = reported !== null && steps.every(({ rate }) => rate === 0);
  if (steps.length < 3 || isMissedByRadar) return fromForecast(weather, reported);

  const timeOf = (index: number) =>
    formatInstant(roundToStep(steps.at(index)!.time), weather.zone, 'h:mm');
  return {
    ...radarLines(weather, steps, reported),
    bars: steps.map(({ rate }) => Math.ceil(100 * Math.sqrt(Math.min(rate / FULL_BAR_RATE, 1)))),
    axis: [timeOf(0), 'Radar', timeOf(-1)],
  };
}
