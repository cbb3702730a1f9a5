/**
 * Instants and dates in a place's own time zone. Nothing here reads the phone's zone, and a date is
 * text ("2026-05-07") so that it cannot shift with one.
 */
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;

/** A calendar date, as YYYY-MM-DD. */
export type IsoDate = string;

export const isKnownZone = (zone: string) => moment.tz.zone(zone) !== null;

/** A Date whose UTC fields show the zone's wall clock: far cheaper than a moment. */
function wallClock(time: number, zone: string): Date {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone: ${zone}`);
  return new Date(time - rules.utcOffset(time) * MINUTE_MS);
}

export const localDate = (time: number, zone: string): IsoDate =>
  wallClock(time, zone).toISOString().slice(0, 10);

export const localHour = (time: number, zone: string) => wallClock(time, zone).getUTCHours();

/** The instant at which the zone's clocks show this hour of this date. */
export const instantAt = (date: IsoDate, zone: string, hour = 0) =>
  moment.tz(date, zone).hour(hour).valueOf();

export const startOfHour = (time: number) => Math.floor(time / HOUR_MS) * HOUR_MS;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const nextMidnight = (time: number, zone: string) =>
  instantAt(addDays(localDate(time, zone), 1), zone);

export const minutesToMidnight = (time: number, zone: string) =>
  (nextMidnight(time, zone) - time) / MINUTE_MS;

export const daysBetween = (from: IsoDate, to: IsoDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The pattern is moment's, such as "ddd, MMM D". */
export const formatDate = (date: IsoDate, pattern: string) => moment.utc(date).format(pattern);

export const formatInstant = (time: number, zone: string, pattern: string) =>
  moment.tz(time, zone).format(pattern);

/** "6 pm" */
export const formatHour = (time: number, zone: string) => formatInstant(time, zone, 'h a');

/** "3:40 pm" */
export const formatClock = (time: number, zone: string) => formatInstant(time, zone, 'h:mm a');

/** "3:40 pm" for today, and "May 7, 3:40 pm" for any other date. */
export function formatStamp(time: number, now: number, zone: string): string {
  const isToday = localDate(time, zone) === localDate(now, zone);
  return isToday ? formatClock(time, zone) : formatInstant(time, zone, 'MMM D, h:mm a');
}

moment.relativeTimeRounding(Math.floor);
moment.relativeTimeThreshold('s', 60);
moment.relativeTimeThreshold('m', 120);
moment.relativeTimeThreshold('h', 48);
moment.updateLocale('en', { relativeTime: { m: '1 min', mm: '%d min' } });

/** "just now", "12 min ago", "3 hours ago" */
export function formatAge(time: number, now: number): string {
  return now - time < MINUTE_MS ? 'just now' : moment.duration(time - now).humanize(true);
}
