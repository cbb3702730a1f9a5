/** The sun and the moon, worked out on the device, and the words for them. */
import { getMoonIllumination, getTimes } from 'suncalc';
import type { Place } from '../places/place';
import { DASH } from '../quantities';
import {
  addDays,
  formatClock,
  formatDate,
  instantAt,
  localDate,
  MINUTE_MS,
  type IsoDate,
} from '../time';
import type { AstroDay, UvHour } from './types';

const QUARTERS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const AFTER_QUARTERS = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

export function astroDay(place: Place, now: number, uvHourly: UvHour[]): AstroDay {
  const date = localDate(now, place.timeZone);
  // The solar day around noon, so that a sunset after midnight stays with its own sunrise.
  const sun = getTimes(new Date(instantAt(date, place.timeZone, 12)), place.lat, place.lon);
  const moon = getMoonIllumination(new Date(now));
  return {
    placeId: place.id,
    date,
    sunrise: sun.sunrise?.getTime() ?? null,
    sunset: sun.sunset?.getTime() ?? null,
    civilDawn: sun.dawn?.getTime() ?? null,
    civilDusk: sun.dusk?.getTime() ?? null,
    sunAllDay: (sun.alwaysUp && 'up') || (sun.alwaysDown && 'down') || null,
    moonPhase: moon.phase,
    illumination: Math.round(moon.fraction * 100),
    uvHourly,
  };
}

/** As in an almanac, a quarter names the whole date on which its moment falls. */
export function moonPhaseName(date: IsoDate, zone: string): string {
  const quarterAtStartOf = (day: IsoDate) =>
    Math.floor(getMoonIllumination(new Date(instantAt(day, zone))).phase * 4) % 4;
  const [opening, closing] = [quarterAtStartOf(date), quarterAtStartOf(addDays(date, 1))];
  return opening === closing ? AFTER_QUARTERS[opening]! : QUARTERS[closing]!;
}

interface SunEvent {
  label: string;
  /** "5:52 am", or a dash. */
  clock: string;
  /** Says so when there is no time, or when it falls on another day. */
  note: string;
}

/** A sun that is up or down all day has only its twilight. */
export function sunEvents(day: AstroDay, zone: string): SunEvent[] {
  function event(label: string, time: number | null, usual: string, whyNone: string): SunEvent {
    if (time === null) return { label, clock: DASH, note: whyNone };
    // Almanacs round to the nearest minute, where a clock would cut the seconds off.
    const shown = time + MINUTE_MS / 2;
    const date = localDate(shown, zone);
    const note = date === day.date ? usual : formatDate(date, '[On] dddd');
    return { label, clock: formatClock(shown, zone), note };
  }
  const noTwilight = day.sunAllDay === 'down' ? 'Dark all day' : 'Light all night';
  const twilight = [
    event('Dawn', day.civilDawn, 'Twilight begins', noTwilight),
    event('Dusk', day.civilDusk, 'Twilight ends', noTwilight),
  ];
  if (day.sunAllDay) return twilight;
  return [
    event('Sunrise', day.sunrise, 'Today', 'Up all night'),
    event('Sunset', day.sunset, 'Today', 'Up all night'),
    ...twilight,
  ];
}
