/**
 * A station's days, packed as four columns of 16-bit codes. A temperature's code is whole °F. An
 * amount's is twice its hundredths (precipitation) or tenths (snow) of an inch, which leaves 1 for
 * a trace: codes then sort as amounts rank, and halving them drops the traces from a sum.
 */
import type { Day, Span } from './calendar';

export const ELEMENTS = ['high', 'low', 'precip', 'snow'] as const;
export type Element = (typeof ELEMENTS)[number];
export type Temperature = 'high' | 'low';
export type Amount = 'precip' | 'snow';

export type DailyRecord<Column = Int16Array> = Record<Element, Column> & { firstDay: Day };

export const MISSING = -32768;
export const TRACE_CODE = 1;

/** A trace in inches: above nothing, and below anything that can be measured. */
export const TRACE = 0.001;

export const CODES_PER_INCH = { precip: 200, snow: 20 };

export const isAmount = (name: string): name is Amount => name === 'precip' || name === 'snow';

export const byElement = <T>(make: (element: Element, index: number) => T) =>
  Object.fromEntries(ELEMENTS.map((name, index) => [name, make(name, index)])) as Record<
    Element,
    T
  >;

/** The days of a multi-day total hold their codes inverted, so they are negative. Undoes itself. */
export const pooled = (code: number) => ~code;

/** A code under this is missing or pooled, and says nothing about its own day. */
export const lowestCode = (element: Element) => (isAmount(element) ? 0 : MISSING + 1);

/** In °F or inches. */
export function decode(element: Element, code: number): number {
  if (!isAmount(element)) return code;
  return code === TRACE_CODE ? TRACE : code / CODES_PER_INCH[element];
}

export const codeOn = (record: DailyRecord, element: Element, day: Day) =>
  record[element][day - record.firstDay] ?? MISSING;

/** What was measured on that one day. */
export function valueOn(record: DailyRecord, element: Element, day: Day): number | null {
  const code = codeOn(record, element, day);
  return code < lowestCode(element) ? null : decode(element, code);
}

/** The multi-day total that was read on this day, 0 on the days before it, and else null. */
export function pooledOn(record: DailyRecord, element: Amount, day: Day): number | null {
  const code = codeOn(record, element, day);
  return code === MISSING || code >= 0 ? null : decode(element, pooled(code));
}

export const daysOf = ({ firstDay, high }: DailyRecord<ArrayLike<number>>): Span => ({
  from: firstDay,
  to: firstDay + high.length - 1,
});

/** The part of a column that lies in the span. It is shorter where the span leaves the record. */
export const codesIn = (record: DailyRecord, element: Element, { from, to }: Span) =>
  record[element].subarray(
    Math.max(0, from - record.firstDay),
    Math.max(0, to - record.firstDay + 1),
  );

/** One record from several. Where they overlap, the later in the list wins. */
export function overlay(parts: DailyRecord<ArrayLike<number>>[]): DailyRecord {
  const firstDay = Math.min(...parts.map((part) => part.firstDay));
  const lastDay = Math.max(...parts.map((part) => daysOf(part).to));
  const columns = byElement((element) => {
    const column = new Int16Array(lastDay - firstDay + 1).fill(MISSING);
    for (const part of parts) column.set(part[element], part.firstDay - firstDay);
    return column;
  });
  return { firstDay, ...columns };
}
