/** ACIS's station lists: the thermometers in a box, and the threads that continue at them. */
import { greatest } from 'd3-array';
import * as z from 'zod/mini';
import type { ClimateStation } from '../../climate/stations';
import { compassDegrees, type Bounds } from '../../geo';
import { daysBetween, type IsoDate } from '../../time';
import { capitalize } from '../../wording';
import type { RequestContext } from '../request';
import { requestAcis } from './wire';

export interface Neighbor extends ClimateStation {
  /** The ids that a thread hosted here could have. */
  threadIds: string[];
}

const MAX_THREAD_IDS = 150;
const ABBREVIATIONS: Record<string, string> = {
  AP: 'Airport',
  AFB: 'AFB',
  FT: 'Ft',
  MT: 'Mt',
  NY: 'NY',
  ST: 'St',
};

const optional = <T>(schema: z.ZodMiniType<T>) => z.catch(z.optional(schema), undefined);

const metaSchema = z.object({
  name: optional(z.string()),
  uid: optional(z.number()),
  sids: optional(z.array(z.string())),
  ll: optional(z.tuple([z.number(), z.number()])),
  elev: optional(z.number()),
  valid_daterange: optional(z.array(z.array(z.iso.date()))),
});
const replySchema = z.object({ meta: z.array(metaSchema) });

type Meta = z.infer<typeof metaSchema>;

const fetchMeta = (context: RequestContext, body: object) =>
  requestAcis(context, {
    call: 'StnMeta',
    body: { ...body, elems: 'maxt' },
    parse: (reply) => replySchema.parse(reply).meta,
  });

/** The years 0001 and 9999 stand for an unknown start and an open end. */
function datesOf({ valid_daterange }: Meta, today: IsoDate) {
  const [first, last] = valid_daterange?.[0] ?? [];
  if (!first || !last || first > last) return null;
  const lastDate = last > today ? today : last;
  return {
    firstDate: first.startsWith('0001') ? null : first,
    lastDate,
    silentDays: daysBetween(lastDate, today),
  };
}

/** "JFK INTL AP 2 NNE" gives "JFK Intl Airport 2 NNE". */
const readableName = (name: string) =>
  name.replace(/\b[A-Z][A-Z']+\b/g, (word) => {
    const isInitials = !/[AEIOUY]/.test(word) || compassDegrees(word) !== null;
    return ABBREVIATIONS[word] ?? (isInitials ? word : capitalize(word.toLowerCase()));
  });

/** From an FAA (3) or NWS (7) id, or an ICAO (5) id less its first letter. */
function threadIdOf(sid: string): string[] {
  const [id = '', type] = sid.split(' ');
  if (type === '3' || type === '7') return [`${id}thr`];
  return type === '5' ? [`${id.slice(1)}thr`] : [];
}

export async function fetchNeighbors(context: RequestContext, box: Bounds, today: IsoDate) {
  const found = await fetchMeta(context, {
    bbox: [box.west, box.south, box.east, box.north].map((degrees) => degrees.toFixed(1)).join(','),
    sdate: '1990-01-01',
    edate: today,
    meta: 'name,sids,ll,elev,uid,valid_daterange',
  });
  return found.flatMap((meta): Neighbor[] => {
    const { name, uid, sids = [], ll, elev } = meta;
    // Two stations can share a sid, but never a uid.
    const id = uid?.toString() ?? sids[0];
    const dates = datesOf(meta, today);
    if (!id || !ll || !dates) return [];
    const threadIds = [...new Set(sids.flatMap(threadIdOf))];
    const site = { lat: ll[1], lon: ll[0], elevation: elev ?? null };
    const shownName = name ? readableName(name) : `Station ${id}`;
    return [{ id, name: shownName, isThread: false, threadIds, ...site, ...dates }];
  });
}

/** A thread has no position, so each takes its host's. The neighbors come nearest first. */
export async function fetchThreads(context: RequestContext, neighbors: Neighbor[], today: IsoDate) {
  const ids = [...new Set(neighbors.flatMap(({ threadIds }) => threadIds))];
  if (ids.length === 0) return [];
  const found = await fetchMeta(context, {
    sids: ids.slice(0, MAX_THREAD_IDS).join(','),
    meta: 'name,sids,valid_daterange',
  });
  if (found.length === 0) throw new Error('ACIS listed no threads, which can be a passing fault');
  return found.flatMap((meta): ClimateStation[] => {
    const id = meta.sids?.[0] ?? '';
    const hosts = neighbors.filter(({ threadIds }) => threadIds.includes(id.split(' ')[0]!));
    const host = greatest(hosts, ({ lastDate }) => lastDate);
    const dates = datesOf(meta, today);
    if (!host || !dates) return [];
    const { lat, lon, elevation } = host;
    return [{ id, name: meta.name ?? host.name, isThread: true, lat, lon, elevation, ...dates }];
  });
}
