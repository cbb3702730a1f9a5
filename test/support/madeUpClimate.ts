/** Small invented records, for the cases that no real one shows. */
import { allIn, dateOf, dayOf } from '../../core/climate/calendar';
import { buildHistory, type HistoryParts } from '../../core/climate/history';
import type { Element } from '../../core/climate/record';
import type { SlicedWork } from '../../core/slices';
import { packRows } from '../../core/sources/acis/cells';
import type { IsoDate } from '../../core/time';
import type { WireStation } from '../../dev/sources/acis/wire';

type Cells = Partial<Record<Element, string | number>>;
type CellsOn = (date: IsoDate) => Cells | false | undefined;

export function finish<T>(work: SlicedWork<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** A day is 60° over 40°, and dry, but for the cells that are given. */
export function madeUpRecord(from: IsoDate, to: IsoDate, cellsOn?: CellsOn) {
  const rows = allIn({ from: dayOf(from), to: dayOf(to) }).map((day) => {
    const { high = 60, low = 40, precip = 0, snow = 0 } = cellsOn?.(dateOf(day)) || {};
    return [dateOf(day), high, low, precip, snow].map(String);
  });
  return finish(packRows(rows));
}

export const madeUpHistory = (
  from: IsoDate,
  to: IsoDate,
  cellsOn?: CellsOn,
  parts?: Partial<HistoryParts>,
) =>
  finish(
    buildHistory({
      whole: madeUpRecord(from, to, cellsOn),
      recent: null,
      published: null,
      ...parts,
    }),
  );

/** By default at Springfield, from 1950 to May 6, 2026. */
export function madeUpStation({
  from = '1950-01-01',
  to = '2026-05-06',
  ...given
}: Partial<WireStation> & { from?: IsoDate; to?: IsoDate } = {}): WireStation {
  return {
    uid: 1,
    name: 'MADE UP',
    sids: [`${given.uid ?? 1} 2`],
    lat: 39.8,
    lon: -89.64,
    elevation: 600,
    days: { from: dayOf(from), to: dayOf(to) },
    closingHour: 24,
    cellsOn: (day) => [String(60 + (day % 17)), String(40 - (day % 13)), '0.00', 'M'],
    normals: () => null,
    ...given,
  };
}
