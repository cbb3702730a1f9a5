/** The text widgets of one place, hour by hour, so that they move on with no help from the app. */
import { max, range, sort } from 'd3-array';
import { currentConditions, notOver } from '../forecast/current';
import { outlookOf } from '../forecast/outlook';
import type { WeatherAtHand } from '../forecast/types';
import { STALE_AFTER_MIN } from '../freshness';
import type { Place } from '../places/place';
import type { Units } from '../quantities';
import { RADAR_CURRENT_MS } from '../radar/frames';
import type { RainAtTime } from '../radar/nextHour';
import type { SlicedWork } from '../slices';
import { isFresh } from '../storage/cache';
import { DAY_MS, formatInstant, formatStamp, HOUR_MS, localDate, startOfHour } from '../time';
import { boardFace } from './boardFace';
import { nowFace } from './nowFace';
import { COUNTDOWN_STEP_MS, rainFace } from './rainFace';
import type { StoredWeather } from './storedWeather';
import type { Card, Timeline } from './types';

const HOURS_STORED = 24;
/** After this, the forecast for an hour is a better guess than the last station report. */
const REPORT_HOLDS_MS = HOUR_MS / 2;
/** Before dawn, today spans three periods. Leaving out the rest of the week saves most of the work. */
const PERIODS_NEEDED = 3;

type TextCards = { [Kind in 'Now' | 'RainSoon' | 'NerdBoard']: Timeline<Card<Kind>> };

interface TextSources {
  place: Place;
  stored: StoredWeather;
  nowcast: RainAtTime[];
  units: Units;
  now: number;
}

/** Once the forecast has run out, its last hour stays. */
function weatherAt({ stored, now }: TextSources, from: number): WeatherAtHand {
  const lastHour = max(stored.hours, ({ start }) => start) ?? Infinity;
  const time = Math.min(Math.max(from, now), lastHour);
  const hasHours = stored.hours.length > 0;
  return {
    periods: notOver(stored.periods, time).slice(0, PERIODS_NEEDED),
    hours: stored.hours,
    observations: hasHours && time - now > REPORT_HOLDS_MS ? [] : stored.observations,
    now: time,
    zone: stored.zone,
  };
}

/** An hour is stamped if the data will be stale by its end. The last stays for days, so it is dated. */
function stampsAt({ stored: { asOf, zone }, now }: TextSources, from: number) {
  const hourEnd = startOfHour(from) + HOUR_MS;
  if (isFresh({ fetchedAt: asOf, ttlMin: STALE_AFTER_MIN }, hourEnd)) {
    return { stamp: '', since: '' };
  }
  const isLast = hourEnd === startOfHour(now) + HOURS_STORED * HOUR_MS;
  const seenAt = isLast ? from + 2 * DAY_MS : from;
  const isToday = localDate(asOf, zone) === localDate(seenAt, zone);
  return {
    stamp: `As of ${formatStamp(asOf, seenAt, zone)}`,
    since: formatInstant(asOf, zone, isToday ? 'h a' : 'MMM D'),
  };
}

/** When a line from the nowcast is said again. Every place has the same times, to share entries. */
function countdownTimes({ nowcast: [newest], now }: TextSources): number[] {
  if (!newest || Math.abs(now - newest.time) >= RADAR_CURRENT_MS) return [];
  const first = Math.ceil(now / COUNTDOWN_STEP_MS) * COUNTDOWN_STEP_MS;
  return range(first, newest.time + RADAR_CURRENT_MS + COUNTDOWN_STEP_MS, COUNTDOWN_STEP_MS);
}

export function* textCards(sources: TextSources): SlicedWork<TextCards> {
  const { place, stored, nowcast, units, now } = sources;
  const { id, name } = place;
  const hours = range(HOURS_STORED).map((hour) => startOfHour(now) + hour * HOUR_MS);
  const lastKnown = currentConditions({ ...stored, now: stored.asOf });
  const cards: TextCards = { Now: [], RainSoon: [], NerdBoard: [] };

  for (const from of sort(new Set([...hours, ...countdownTimes(sources)]))) {
    const weather = weatherAt(sources, from);
    const { stamp, since } = stampsAt(sources, from);
    const entry = <Face>(face: Face) => ({ from, shown: { id, name, stamp, ...face } });
    cards.RainSoon.push(entry(rainFace(weather, nowcast)));
    if (!hours.includes(from)) continue;

    const outlook = outlookOf(weather, place, units);
    const board = { outlook, now: weather.now, grid: stored.grid, lastKnown };
    cards.Now.push(entry(nowFace(outlook, units, since)));
    cards.NerdBoard.push(entry(boardFace(board, units)));
    yield;
  }
  return cards;
}
