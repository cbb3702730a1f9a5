/** The kinds of time that Climate's charts run along. */
import { extent, ticks } from 'd3-array';
import { slotAxis, type Axis, type Tick } from '../chart/axis';
import { firstOf, JANUARY, LEAP_YEAR, MONTHS, SLOTS, type Span } from './calendar';
import { daysIntoSeason } from './seasonDates';
import { monthName } from './words/phrases';

const MID_MONTH = 15;

export function yearsAxis({ from, to }: Span): Axis {
  const round = ticks(from, to, 5).filter(Number.isInteger);
  return slotAxis(
    from,
    to,
    round.map((at) => ({ at, label: String(at) })),
  );
}

export const MONTHS_AXIS = slotAxis(
  0,
  11,
  MONTHS.map((at) => ({ at, label: monthName(at).charAt(0) })),
);

/** In days into the season. */
const monthStarts = (startMonth: number): Tick[] =>
  MONTHS.map((month) => ({
    at: daysIntoSeason(firstOf(LEAP_YEAR, startMonth + month), startMonth),
    label: monthName(startMonth + month, 'MMM'),
  }));

export function seasonAxis(startMonth = JANUARY): Axis {
  const initials = monthStarts(startMonth).map(({ at, label }) => ({
    at: at + MID_MONTH,
    label: label.charAt(0),
  }));
  return slotAxis(0, SLOTS - 1, initials);
}

/** Runs down the side of a chart, through the months that these days into the season reach. */
export function seasonDatesAxis(daysInto: (number | null)[], startMonth: number): Axis {
  const [first = 0, last = 0] = extent(daysInto, (days) => days);
  const starts = monthStarts(startMonth).filter(({ at }) => at > first - 31 && at <= last);
  const every = starts.length > 8 ? 2 : 1;
  return {
    domain: [last + 1, starts[0]!.at],
    ticks: starts.filter((_, index) => index % every === 0),
  };
}
