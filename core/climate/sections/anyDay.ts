/** The figures of the Any day section: what happened on a date, how unusual it was, and its month. */
import type { SlicedWork } from '../../slices';
import { allIn, monthOf, monthSpan, yearOf, type Day } from '../calendar';
import { departureOn, percentileOn, standingOf, type Standing } from '../dateHistory';
import type { History } from '../history';
import { monthPeriod, type Period } from '../periods';
import { byElement, pooledOn, valueOn, type Amount, type Element } from '../record';

export interface CalendarDay extends Record<Element, number | null> {
  day: Day;
  /** Of the day's mean from normal. */
  departure: number | null;
}

export interface DayFigures extends Record<Element, Standing> {
  day: Day;
  /** Of the high. */
  percentile: number | null;
  /** For an amount that was not read that day alone: see `pooledOn`. */
  pooled: Record<Amount, number | null>;
  calendar: CalendarDay[];
  month: Period;
}

const calendarDay = (history: History, day: Day): CalendarDay => ({
  day,
  departure: departureOn(history, day),
  ...byElement((element) => valueOn(history.record, element, day)),
});

export function* dayFigures(history: History, day: Day): SlicedWork<DayFigures> {
  const { record } = history;
  const standings = byElement((element) =>
    standingOf(history, element, day, valueOn(record, element, day)),
  );
  const high = standings.high.value;
  yield;
  return {
    day,
    ...standings,
    percentile: high === null ? null : percentileOn(history, 'high', day, high),
    pooled: { precip: pooledOn(record, 'precip', day), snow: pooledOn(record, 'snow', day) },
    calendar: allIn(monthSpan(yearOf(day), monthOf(day))).map((date) => calendarDay(history, date)),
    month: yield* monthPeriod(history, day),
  };
}
