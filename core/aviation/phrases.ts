/** Coded figures and times as they read in a sentence, in the reader's units and zone. */
import { compassPoint } from '../geo';
import { oncePer } from '../oncePer';
import {
  formatNumber,
  formatValue,
  KM_PER_MILE,
  MPH_PER_KNOT,
  toFahrenheit,
  unitOf,
} from '../quantities';
import { formatClock, formatInstant } from '../time';
import { dayTime, eventTime } from './reportTime';
import type { Context } from './rules';
import type { Reader } from './types';

/** Joins the pieces that apply. A null piece is an impossible value, and voids the whole. */
export const phrase = (...pieces: (string | null)[]) =>
  pieces.includes(null) ? null : pieces.filter(Boolean).join(' ');

export const BOUNDS: Record<string, string> = { '': '', M: 'less than ', P: 'more than ' };

const CARDINALS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** "NNW" gives "north-northwest". */
export function compassWords(point: string): string {
  const [first, ...rest] = [...point].map((letter) => CARDINALS[letter]);
  return `${first}${rest.length === 2 ? '-' : ''}${rest.join('')}`;
}

export function bearing(digits: string): string | null {
  const degrees = Number(digits);
  return degrees > 360 ? null : `${compassWords(compassPoint(degrees))} (${degrees}°)`;
}

export const speed = ({ units }: Reader, knots: string) =>
  formatValue('wind', Number(knots) * MPH_PER_KNOT, units);

export const height = ({ units }: Reader, hundredsOfFeet: string | number) =>
  formatValue('ceiling', Number(hundredsOfFeet) * 100, units);

/** With its scale, since the code beside it is always in Celsius. */
export const degrees = ({ units }: Reader, celsius: number, decimals = 0) =>
  formatNumber('temp', toFahrenheit(celsius), units, { decimals }) + unitOf('temp', units);

/** "M05" is minus five. */
export const wholeDegrees = (reader: Reader, code: string) =>
  degrees(reader, Number(code.replace('M', '-')));

/** Statute miles: "3", "1/2" or "1 1/2". */
export const MILES = String.raw`(?:\d )?\d{1,2}/(?:2|4|8|16)|\d{1,3}`;

function milesOf(code: string): number {
  if (/^\d{4}$/.test(code)) return Number(code) / 1000 / KM_PER_MILE;
  return code.split(' ').reduce((miles, term) => {
    const [numerator, denominator = 1] = term.split('/');
    return miles + Number(numerator) / Number(denominator);
  }, 0);
}

/** Takes statute miles, or four digits of meters. */
export function sight({ units }: Reader, code: string): string {
  const miles = milesOf(code);
  const figure = formatNumber('visibility', miles, units, { decimals: miles < 3 ? 2 : 1 });
  return `${figure.replace(/\.?0+$/, '')} ${unitOf('visibility', units)}`;
}

/** "3:40 pm", from "HHMM" or "MM". */
export function clockTime({ time, zone }: Context, digits: string): string | null {
  const instant = eventTime(digits, time);
  return instant === null ? null : formatClock(instant, zone);
}

function formatDayTime({ time, zone }: Context, digits: string, day: string): string | null {
  const instant = dayTime(digits, time);
  return instant === null ? null : formatInstant(instant, zone, `${day} h:mm a`).replace(':00', '');
}

/** "Thu, May 7, 3 pm", from "DDHH" or "DDHHMM". */
export const dateAndTime = (context: Context, digits: string) =>
  formatDayTime(context, digits, 'ddd, MMM D,');

/** A TAF's lines and titles need most times thrice, and wording one is the slowest step. */
const wordedTimes = oncePer((_: Context) => new Map<string, string | null>());

/** "Thu 3 pm" or "Thu 3:40 pm" */
export function dayAndTime(context: Context, digits: string): string | null {
  const worded = wordedTimes(context);
  if (!worded.has(digits)) worded.set(digits, formatDayTime(context, digits, 'ddd'));
  return worded.get(digits) ?? null;
}

/** "Thu 3 pm to 7 pm", or "Thu 3 pm to Fri 1 am". */
export function timeSpan(context: Context, from: string, to: string): string | null {
  const [start, end] = [dayAndTime(context, from), dayAndTime(context, to)];
  if (start === null || end === null) return null;
  const [weekday] = start.split(' ');
  return `${start} to ${end.replace(`${weekday} `, '')}`;
}
