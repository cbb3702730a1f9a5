/** A whole record as a file: a header of four numbers, then each column in turn. */
import { byElement, ELEMENTS, type DailyRecord } from './record';

export interface StoredRecord {
  record: DailyRecord;
  fetchedAt: number;
}

/** Raise this when the layout or the codes change. */
const FORMAT = 1;
const HEADER_NUMBERS = 4;

const columnOffset = (index: number, days: number) =>
  HEADER_NUMBERS * Float64Array.BYTES_PER_ELEMENT + index * days * Int16Array.BYTES_PER_ELEMENT;

export function encodeRecord({ record, fetchedAt }: StoredRecord): Uint8Array {
  const days = record.high.length;
  const buffer = new ArrayBuffer(columnOffset(ELEMENTS.length, days));
  new Float64Array(buffer, 0, HEADER_NUMBERS).set([FORMAT, fetchedAt, record.firstDay, days]);
  ELEMENTS.forEach((element, index) =>
    new Int16Array(buffer, columnOffset(index, days), days).set(record[element]),
  );
  return new Uint8Array(buffer);
}

/** Throws for a file that is cut short or in another format. */
export function decodeRecord(file: Uint8Array): StoredRecord {
  const { buffer } = new Uint8Array(file);
  const [format, fetchedAt = 0, firstDay = 0, days = 0] = new Float64Array(
    buffer,
    0,
    HEADER_NUMBERS,
  );
  if (format !== FORMAT || file.length !== columnOffset(ELEMENTS.length, days)) {
    throw new Error('The climate file is damaged');
  }
  const columns = byElement((_, index) => new Int16Array(buffer, columnOffset(index, days), days));
  return { record: { firstDay, ...columns }, fetchedAt };
}
