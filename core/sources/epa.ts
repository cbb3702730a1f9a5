/** The EPA's hourly UV index: one day's forecast, found by ZIP code or by town. */
import { greatest, groups, sort } from 'd3-array';
import * as z from 'zod/mini';
import type { StateCode } from '../places/states';
import type { UvHour } from '../sun/types';
import { instantAt } from '../time';
import { asText, request, type RequestContext } from './request';

const HOURLY_URL = 'https://data.epa.gov/dmapservice/getEnvirofactsUVHOURLY';

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
/** Such as "NOV/05/2026 01 PM", on the place's own clock. */
const CLOCK_TIME = /^([A-Z]{3})\/(\d\d)\/(\d{4}) (0?[1-9]|1[0-2]) ([AP])M$/;

const rowsSchema = z.array(z.object({ DATE_TIME: z.string(), UV_VALUE: z.nullable(z.number()) }));

type UvArea = { zip: string } | { town: string; stateCode: StateCode };

function readHours(text: string, zone: string): UvHour[] {
  const rows = rowsSchema.parse(JSON.parse(text)).flatMap(({ DATE_TIME, UV_VALUE: index }) => {
    const [, name = '', day, year, hour, half] = CLOCK_TIME.exec(DATE_TIME.toUpperCase()) ?? [];
    const month = MONTHS.indexOf(name) + 1;
    if (month === 0 || index === null || index < 0) return [];
    const date = `${year}-${String(month).padStart(2, '0')}-${day}`;
    const time = instantAt(date, zone, (Number(hour) % 12) + (half === 'P' ? 12 : 0));
    return Number.isNaN(time) ? [] : [{ date, time, index }];
  });
  // Evening rows have been seen with the wrong date, so only the date that most rows share counts.
  const mainDate = greatest(
    groups(rows, ({ date }) => date),
    ([, own]) => own.length,
  );
  if (!mainDate) throw new Error('The reply has no hours');
  return sort(mainDate[1], ({ time }) => time).map(({ time, index }) => ({ time, index }));
}

/** In order, and all of one date. Rejects for an area that the EPA does not know. */
export function fetchUvHours(context: RequestContext, area: UvArea, zone: string) {
  const path =
    'zip' in area
      ? `ZIP/${area.zip}`
      : `CITY/${encodeURIComponent(area.town)}/STATE/${area.stateCode}`;
  return request(context, {
    url: `${HOURLY_URL}/${path}/JSON`,
    read: asText((text) => readHours(text, zone)),
  });
}
