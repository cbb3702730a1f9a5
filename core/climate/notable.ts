/** What stands out right now: "warmest since", and the runs that are still going. */
import type { SlicedWork } from '../slices';
import { lengthOf, type Day } from './calendar';
import { departureOn } from './dateHistory';
import { isOfKind, longestRuns } from './dayKinds';
import type { History } from './history';
import { signOf, type End } from './ranks';
import { valueOn, type Element } from './record';
import { MAY_MISS_SHARE } from './summary';

/** A forecast or a report. */
export interface DayReading {
  element: Element;
  day: Day;
  value: number;
  isForecast: boolean;
}

export interface Since extends DayReading {
  end: End;
  /** The last day that went as far, or null if none on record has. */
  since: Day | null;
}

const NOTABLE_SINCE_DAYS = 45;
const LIKELY_RIVAL_DAYS = 14;
const NOTABLE_RUNS = { hot: 3, noThaw: 3, freeze: 10, dry: 10, wet: 5 };
/** Ten dry days are news in New York, and none in Phoenix. */
const NOTABLE_SHARE_OF_RECORD = 0.25;
const NOTABLE_DEPARTURE_RUN = 7;

export interface Streak {
  kind: keyof typeof NOTABLE_RUNS | 'warm' | 'cold';
  days: number;
  /** The longest on record, this one included. */
  longest: number | null;
}

/** Null when that was not long ago, or when gaps could hide a later day. */
export function* sinceWhen(
  { record }: History,
  reading: DayReading,
  end: End,
): SlicedWork<Since | null> {
  const sign = signOf(end);
  let missing = 0;
  let day = reading.day - 1;
  for (; day >= record.firstDay; day--) {
    const value = valueOn(record, reading.element, day);
    // The days just before are the likeliest to have gone as far, so none of them may be missing.
    if (value === null && reading.day - day <= LIKELY_RIVAL_DAYS) return null;
    if (value === null) missing++;
    else if (sign * value >= sign * reading.value) break;
    if (day % 5000 === 0) yield;
  }
  const days = reading.day - day;
  if (days < NOTABLE_SINCE_DAYS || missing > days * MAY_MISS_SHARE.total) return null;
  return { ...reading, end, since: day < record.firstDay ? null : day };
}

/** The runs that reach the latest report. */
export function* runningStreaks(history: History): SlicedWork<Streak[]> {
  const { record, lastDay } = history;
  function daysInARow(holds: (day: Day) => boolean) {
    let days = 0;
    while (holds(lastDay - days)) days++;
    return days;
  }
  const departure = (day: Day) => departureOn(history, day) ?? 0;

  const streaks: Streak[] = [];
  for (const kind of Object.keys(NOTABLE_RUNS) as (keyof typeof NOTABLE_RUNS)[]) {
    const days = daysInARow((day) => isOfKind(record, kind, day));
    if (days < NOTABLE_RUNS[kind]) continue;
    const longest = lengthOf((yield* longestRuns(record, kind))[0]!);
    if (days >= longest * NOTABLE_SHARE_OF_RECORD) streaks.push({ kind, days, longest });
  }
  const side = Math.sign(departure(lastDay));
  const days = daysInARow((day) => side * departure(day) > 0);
  if (days >= NOTABLE_DEPARTURE_RUN) {
    streaks.push({ kind: side > 0 ? 'warm' : 'cold', days, longest: null });
  }
  return streaks;
}
