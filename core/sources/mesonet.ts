/** Airports' daily summaries, from the Iowa Environmental Mesonet. */
import * as z from 'zod/mini';
import type { StateCode } from '../places/states';
import type { ObservedDay } from '../scorecard/types';
import type { IsoDate } from '../time';
import { asJson, request, type RequestContext } from './request';

const DAILY_URL = 'https://mesonet.agron.iastate.edu/api/1/daily.json';

const reading = z.nullish(z.number());

const dailySchema = z.object({
  data: z.array(
    z.object({ date: z.string(), max_tmpf: reading, min_tmpf: reading, precip: reading }),
  ),
});

interface MesonetStation {
  /** Four letters, such as "KSPI". */
  id: string;
  /** The station's own state, which may not be the place's. */
  stateCode: StateCode;
}

function monthUrl({ id, stateCode }: MesonetStation, date: IsoDate): string {
  const [year, month] = date.split('-').map(Number);
  // The Northern Marianas are filed as a country, with a second underscore.
  const network = stateCode === 'MP' ? 'MP__ASOS' : `${stateCode}_ASOS`;
  return `${DAILY_URL}?network=${network}&station=${id.replace(/^K/, '')}&year=${year}&month=${month}`;
}

/** Those of the dates that the mesonet has a row for: none, if it does not know the station. */
export async function fetchObservedDays(
  context: RequestContext,
  station: MesonetStation,
  dates: IsoDate[],
): Promise<ObservedDay[]> {
  const urls = new Set(dates.map((date) => monthUrl(station, date)));
  const months = await Promise.all(
    [...urls].map((url) => request(context, { url, read: asJson(dailySchema) })),
  );
  return months
    .flatMap(({ data }) => data)
    .map((row) => ({
      date: row.date.slice(0, 10),
      high: row.max_tmpf ?? null,
      low: row.min_tmpf ?? null,
      precip: row.precip ?? null,
    }))
    .filter(({ date }) => dates.includes(date));
}
