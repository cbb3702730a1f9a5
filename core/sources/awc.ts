/** The Aviation Weather Center: the airports in a box, and their latest METARs and TAFs. */
import { greatest } from 'd3-array';
import * as z from 'zod/mini';
import type { Airport, CodedReport, Taf } from '../aviation/types';
import type { Bounds } from '../geo';
import { instant } from './instant';
import { asText, request, type RequestContext } from './request';

const API = 'https://aviationweather.gov/api/data';

const siteSchema = z.object({
  icaoId: z.nullish(z.string().check(z.regex(/^[A-Z\d]*$/))),
  site: z.nullish(z.string()),
  lat: z.number(),
  lon: z.number(),
  siteType: z.nullish(z.array(z.string())),
});

const codedText = z.string().check(z.trim(), z.minLength(1), z.maxLength(4000));

const metarSchema = z.object({ icaoId: z.string(), obsTime: z.number(), rawOb: codedText });

const tafSchema = z.object({
  icaoId: z.string(),
  issueTime: instant,
  rawTAF: codedText,
  remarks: z.nullish(z.string()),
});

/** "No data" is a 204. One airport's faulty row does not cost the others theirs. */
function requestRows<T>(context: RequestContext, query: string, schema: z.ZodMiniType<T>) {
  const read = asText((text) => {
    const rows = z.array(z.unknown()).parse(JSON.parse(text));
    const sound = rows.flatMap((row) => schema.safeParse(row).data ?? []);
    if (rows.length > 0 && sound.length === 0) throw new Error('No row has the expected shape');
    return sound;
  });
  return request(context, { url: `${API}/${query}&format=json`, read, noContent: [] });
}

/** Rows come in any order, and an airport can have several. */
const latestOfEach = <T extends CodedReport>(ids: string[], reports: T[]) =>
  ids.flatMap((id) => {
    const own = reports.filter(({ stationId }) => stationId === id);
    return greatest(own, ({ time }) => time) ?? [];
  });

/** Only those that send METARs: the list also has buoys and silent airfields. */
export async function fetchAirports(context: RequestContext, box: Bounds): Promise<Airport[]> {
  const edges = [box.south, box.west, box.north, box.east]
    .map((degrees) => degrees.toFixed(2))
    .join();
  const sites = await requestRows(context, `stationinfo?bbox=${edges}`, siteSchema);
  return sites.flatMap(({ icaoId: id, site, lat, lon, siteType }) =>
    id && siteType?.includes('METAR') ? { id, name: site || id, lat, lon } : [],
  );
}

export async function fetchMetars(context: RequestContext, ids: string[]): Promise<CodedReport[]> {
  const rows = await requestRows(context, `metar?ids=${ids.join()}`, metarSchema);
  return latestOfEach(
    ids,
    rows.map((row) => ({ stationId: row.icaoId, time: row.obsTime * 1000, raw: row.rawOb })),
  );
}

export async function fetchTafs(context: RequestContext, ids: string[]): Promise<Taf[]> {
  const rows = await requestRows(context, `taf?ids=${ids.join()}`, tafSchema);
  const tafs = rows.map(({ icaoId, issueTime, rawTAF, remarks }) => ({
    stationId: icaoId,
    time: issueTime,
    raw: rawTAF,
    // The service may move the word out of the text and into the remarks.
    isAmended: /^(TAF )?AMD /.test(rawTAF) || /\bAMD\b(?! NOT| LTD)/.test(remarks ?? ''),
  }));
  return latestOfEach(ids, tafs);
}
