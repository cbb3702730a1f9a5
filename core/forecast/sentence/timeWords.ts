/** Times as people say them. They come from the clock, since a period's own name can be a holiday. */
import { formatHour, localDate, localHour } from '../../time';
import type { ForecastPeriod } from '../types';

export interface Clock {
  now: number;
  zone: string;
}

/** The last hour of the next date that people still call tonight. */
const LAST_HOUR_OF_TONIGHT = 3;

const isToday = (time: number, { now, zone }: Clock) =>
  localDate(time, zone) === localDate(now, zone);

export function periodWords({ isDaytime, start, end }: ForecastPeriod, clock: Clock): string {
  if (isDaytime) return isToday(start, clock) ? 'today' : 'tomorrow';
  return isToday(end, clock) ? 'overnight' : 'tonight';
}

/** "after 6 pm", "from noon", "until 2 am tonight" */
export function hourWords(preposition: 'after' | 'until', time: number, clock: Clock): string {
  const hour = localHour(time, clock.zone);
  if (hour === 0) return `${preposition} midnight`;
  const atNoon = preposition === 'after' ? 'from noon' : 'until noon';
  const words = hour === 12 ? atNoon : `${preposition} ${formatHour(time, clock.zone)}`;
  if (isToday(time, clock)) return words;
  return `${words} ${hour <= LAST_HOUR_OF_TONIGHT ? 'tonight' : 'tomorrow'}`;
}
