/** ACIS's daily values for one station: its recent days, its normals and its whole record. */
import * as z from 'zod/mini';
import { LEAP_SLOT, LEAP_YEAR, SLOTS } from '../../climate/calendar';
import type { RecentDays } from '../../climate/history';
import type { PublishedNormals } from '../../climate/normals';
import { byElement, isAmount, type DailyRecord, type Element } from '../../climate/record';
import { runSliced } from '../../slices';
import { addDays, type IsoDate } from '../../time';
import type { RequestContext } from '../request';
import { numberIn, packRows, textOf, type Row } from './cells';
import { requestAcis } from './wire';

const RECENT_DAYS = 400;

// The cells are checked as they are packed: a schema would take longer than all the rest.
const replySchema = z.object({
  data: z.custom<Row[]>((rows) => Array.isArray(rows) && rows.length > 0),
});

const rowsOf = (reply: unknown) => replySchema.parse(reply).data;

const address = (id: string) => (/^\d+$/.test(id) ? { uid: Number(id) } : { sid: id });

/** The hour at which the station last closed its day. ACIS writes -1, 77 or 99 for unknown. */
function closingHour(rows: Row[]): number | null {
  const hours = rows.map(([, high]) => (Array.isArray(high) ? Number(high[1]) : NaN));
  return hours.findLast((hour) => hour >= 1 && hour <= 24) ?? null;
}

export const fetchRecentDays = (context: RequestContext, stationId: string, today: IsoDate) =>
  requestAcis<RecentDays>(context, {
    call: 'StnData',
    body: {
      ...address(stationId),
      sdate: addDays(today, -RECENT_DAYS),
      edate: today,
      elems: [{ name: 'maxt', add: 't' }, { name: 'mint' }, { name: 'pcpn' }, { name: 'snow' }],
    },
    async parse(reply) {
      const rows = rowsOf(reply);
      const record = await runSliced(packRows(rows), context.signal);
      const columns = byElement((element) => Array.from(record[element]));
      return { firstDay: record.firstDay, ...columns, closingHour: closingHour(rows) };
    },
  });

/** Null unless every date has one. February 29 alone may be left out. */
function normalsIn(texts: string[], element: Element): number[] | null {
  const values = texts.map((text) => (text === 'T' ? 0 : numberIn(text)));
  values[LEAP_SLOT] ??= isAmount(element) ? 0 : (values[LEAP_SLOT - 1] ?? null);
  return values.length === SLOTS && values.every((value) => value !== null) ? values : null;
}

export const fetchNormals = (context: RequestContext, stationId: string) =>
  requestAcis<PublishedNormals>(context, {
    call: 'StnData',
    body: {
      ...address(stationId),
      sdate: `${LEAP_YEAR}-01-01`,
      edate: `${LEAP_YEAR}-12-31`,
      elems: [
        { name: 'maxt', normal: '91', prec: 1 },
        { name: 'mint', normal: '91', prec: 1 },
        { name: 'pcpn', normal: '91' },
        { name: 'snow', normal: '91' },
      ],
    },
    parse(reply) {
      const rows = rowsOf(reply);
      const column = (index: number) => rows.map((row) => textOf(row[index + 1]));
      return byElement((element, index) => normalsIn(column(index), element));
    },
  });

export const fetchWholeRecord = (context: RequestContext, stationId: string) =>
  requestAcis<DailyRecord>(context, {
    call: 'StnData',
    body: { ...address(stationId), sdate: 'por', edate: 'por', elems: 'maxt,mint,pcpn,snow' },
    timeoutMs: 60_000,
    maxBytes: 30_000_000,
    parse: (reply) => runSliced(packRows(rowsOf(reply)), context.signal),
  });
