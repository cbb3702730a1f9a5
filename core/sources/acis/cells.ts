/** Turns ACIS's rows of text into a packed record. Any text that is not understood is missing. */
import { dayOf } from '../../climate/calendar';
import {
  byElement,
  CODES_PER_INCH,
  ELEMENTS,
  isAmount,
  MISSING,
  pooled,
  TRACE_CODE,
  type DailyRecord,
  type Element,
} from '../../climate/record';
import type { SlicedWork } from '../../slices';

/** A date, then a cell for each element. */
export type Row = unknown[];

/** Marks an "S" until its total is found. */
const AWAITS_TOTAL = MISSING + 1;
const LARGEST_CODE = 32_000;
const ROWS_PER_STEP = 10_000;

/** A cell that was asked for with its hour is `[text, hour]`. */
export const textOf = (cell: unknown) => String(Array.isArray(cell) ? cell[0] : cell).trim();

export const numberIn = (text: string) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : null);

function codeOf(element: Element, text: string): number {
  if (!isAmount(element)) {
    const degrees = numberIn(text);
    return degrees === null || Math.abs(degrees) > 200 ? MISSING : Math.round(degrees);
  }
  if (text === 'T') return TRACE_CODE;
  if (text === 'S') return AWAITS_TOTAL;
  if (text.endsWith('A')) {
    const total = codeOf(element, text.replace(/A+$/, ''));
    return total < 0 ? MISSING : pooled(total);
  }
  const inches = numberIn(text);
  if (inches === null || inches < 0) return MISSING;
  const code = 2 * Math.round((inches * CODES_PER_INCH[element]) / 2);
  return code > LARGEST_CODE ? MISSING : code;
}

function* fillColumn(column: Int16Array, element: Element, rows: Row[]): SlicedWork<void> {
  const place = ELEMENTS.indexOf(element) + 1;
  // A century holds only a few hundred different cells.
  const known = new Map<unknown, number>();
  let poolStart = -1;
  for (let index = 0; index < rows.length; index++) {
    const cell = rows[index]![place];
    let code = known.get(cell);
    if (code === undefined) known.set(cell, (code = codeOf(element, textOf(cell))));
    if (code === AWAITS_TOTAL) {
      if (poolStart < 0) poolStart = index;
    } else if (code !== MISSING) {
      if (poolStart >= 0 && code < 0) column.fill(pooled(0), poolStart, index);
      poolStart = -1;
      column[index] = code;
    }
    if (index % ROWS_PER_STEP === 0) yield;
  }
}

/** From the first day with a report to the last. Throws if there is none, or if dates are skipped. */
export function* packRows(rows: Row[]): SlicedWork<DailyRecord> {
  const firstDay = dayOf(String(rows[0]?.[0]));
  if (dayOf(String(rows.at(-1)?.[0])) - firstDay !== rows.length - 1) {
    throw new Error('The reply does not have a row for every day');
  }
  const columns = byElement(() => new Int16Array(rows.length).fill(MISSING));
  for (const element of ELEMENTS) yield* fillColumn(columns[element], element, rows);

  const isBlank = (index: number) => ELEMENTS.every((name) => columns[name][index] === MISSING);
  let [start, end] = [0, rows.length];
  while (isBlank(start)) start++;
  if (start === end) throw new Error('The station reported nothing');
  while (isBlank(end - 1)) end--;
  return { firstDay: firstDay + start, ...byElement((name) => columns[name].subarray(start, end)) };
}
