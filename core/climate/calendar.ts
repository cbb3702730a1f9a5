/** Dates as whole numbers, so that a date is an index into a record and no time zone can shift it. */
import { range } from 'd3-array';
import { clamp } from '../clamp';
import { DAY_MS, type IsoDate } from '../time';

/** Days since January 1, 1970. */
export type Day = number;

/** Days or years, both ends included. */
export interface Span {
  from: number;
  to: number;
}

/** A date's slot is its place in a leap year, so February 29 has one of its own. */
export const SLOTS = 366;
export const LEAP_SLOT = 59;
export const LEAP_YEAR = 2024;

/** Months count from 0. */
export const MONTHS = range(12);
export const JANUARY = 0;
export const JULY = 6;

export const dayOf = (date: IsoDate): Day => Date.parse(date) / DAY_MS;
export const dateOf = (day: Day): IsoDate => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const yearOf = (day: Day) => new Date(day * DAY_MS).getUTCFullYear();
export const monthOf = (day: Day) => new Date(day * DAY_MS).getUTCMonth();

/** A month past December runs on into the next year. */
export const firstOf = (year: number, month = JANUARY): Day => Date.UTC(year, month) / DAY_MS;

export const monthSpan = (year: number, month: number, months = 1): Span => ({
  from: firstOf(year, month),
  to: firstOf(year, month + months) - 1,
});

export const yearSpan = (year: number, startMonth = JANUARY) => monthSpan(year, startMonth, 12);

export const lengthOf = ({ from, to }: Span) => to - from + 1;
export const allIn = ({ from, to }: Span) => range(from, to + 1);
export const upTo = (last: number, { from, to }: Span): Span => ({ from, to: Math.min(to, last) });

export const clampTo = ({ from, to }: Span, value: number) => clamp(value, from, to);
export const isWithin = ({ from, to }: Span, value: number) => value >= from && value <= to;

/** The year in which the day's season began. */
export const seasonOf = (day: Day, startMonth: number) =>
  yearOf(day) - (monthOf(day) < startMonth ? 1 : 0);

export const isLeap = (year: number) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export function slotOf(day: Day): number {
  const year = yearOf(day);
  const elapsed = day - firstOf(year);
  return elapsed >= LEAP_SLOT && !isLeap(year) ? elapsed + 1 : elapsed;
}

/** Null for February 29 of a common year. */
export function dayInSlot(year: number, slot: number): Day | null {
  if (slot < LEAP_SLOT || isLeap(year)) return firstOf(year) + slot;
  return slot === LEAP_SLOT ? null : firstOf(year) + slot - 1;
}

/** For the end or the middle of a span, where February 28 can stand in for the 29th. */
export const sameDateIn = (year: number, day: Day): Day =>
  dayInSlot(year, slotOf(day)) ?? firstOf(year) + LEAP_SLOT - 1;

/** A 31st becomes the last day of a shorter month. */
export function addMonths(day: Day, months: number): Day {
  const [year, month] = [yearOf(day), monthOf(day)];
  const { from, to } = monthSpan(year, month + months);
  return Math.min(to, from + day - firstOf(year, month));
}

const LEAP_SLOTS = range(SLOTS);
const COMMON_SLOTS = LEAP_SLOTS.filter((slot) => slot !== LEAP_SLOT);

/** The slot of each of the year's days, for loops too long to ask day by day. */
export const slotsIn = (year: number): readonly number[] =>
  isLeap(year) ? LEAP_SLOTS : COMMON_SLOTS;
