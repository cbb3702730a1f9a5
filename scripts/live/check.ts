/** Reads every source once for a place, and prints a line for each: fine, or what differed. */
import * as z from 'zod/mini';
import { pointKey } from '../../core/geo';
import type { Place } from '../../core/places/place';
import type { DataServices, Fetch } from '../../core/services';
import { withUserAgent } from '../../core/sources/userAgent';
import { SAMPLE_SOURCES, SOURCE_IDS, type SourceId } from '../../dev/sources/catalog';
import { version } from '../../package.json';
import { testServices } from '../../test/support/services';
import { findPlace } from './findPlace';
import { PROBES, type Probe } from './probes';

const EXIT = { fine: 0, differed: 1, noPlace: 2 };
const USAGE = 'Give a US town, ZIP code or lat,lon: npm run check:live -- "Springfield, IL"';
const LONGEST_REASON = 160;

export interface LiveCheck {
  fetch: Fetch;
  now(): number;
  contact: string;
  mapboxToken: string | null;
  print(line: string): void;
}

// The app ships no wording for these.
z.config(z.locales.en());

/** Where in the reply, and what is wrong there. Of several allowed shapes, the last is the fullest. */
function describeIssue(issue: z.core.$ZodIssue, within: PropertyKey[] = []): string {
  const path = [...within, ...issue.path];
  const inner = issue.code === 'invalid_union' && issue.errors.at(-1)?.[0];
  return inner ? describeIssue(inner, path) : `${path.join('.') || 'The reply'}: ${issue.message}`;
}

function reasonFor(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause instanceof z.core.$ZodError) return describeIssue(error.cause.issues[0]!);
  const cause = error.cause instanceof Error ? error.cause.cause : null;
  // Node's fetch says only "fetch failed", and gives the reason as its cause.
  return cause instanceof Error ? `${error.message}: ${cause.message}` : error.message;
}

async function tryProbe({ read, lacks }: Probe, services: DataServices, place: Place) {
  try {
    const result = await read(services, place);
    const missing = lacks?.(result) ?? [];
    return { hasFailed: false, problem: missing.length > 0 ? `no ${missing.join(', ')}` : null };
  } catch (error) {
    const problem = reasonFor(error).replace(/\s+/g, ' ').slice(0, LONGEST_REASON);
    return { hasFailed: true, problem };
  }
}

/** Gives the exit code. */
export async function checkLive(text: string, options: LiveCheck): Promise<number> {
  const { fetch, now, contact, mapboxToken, print } = options;
  const place = await findPlace(text);
  if (!place) {
    print(text.trim() ? `No US place matches "${text}". ${USAGE}` : USAGE);
    return EXIT.noPlace;
  }
  print(`${place.name} (${pointKey(place)})`);

  const services = testServices({
    fetch: withUserAgent(fetch, version, contact),
    now,
    mapboxToken,
  });
  const labelOf = (id: SourceId) => SAMPLE_SOURCES[id].label;
  const width = Math.max(...SOURCE_IDS.map((id) => labelOf(id).length));
  const failed = new Set<SourceId>();
  let exitCode = EXIT.fine;

  async function verdictOn(id: SourceId, at: Place) {
    const probe = PROBES[id];
    if (probe.covers?.(at.stateCode) === false) return 'not covered here';
    const obstacle = probe.needs?.find((other) => failed.has(other));
    if (obstacle) return `not checked: needs ${labelOf(obstacle)}`;
    const { hasFailed, problem } = await tryProbe(probe, services, at);
    if (problem === null) return 'fine';
    if (hasFailed) failed.add(id);
    exitCode = EXIT.differed;
    return `${hasFailed ? 'FAILED' : 'DIFFERS'}: ${problem}`;
  }

  for (const id of SOURCE_IDS) print(`${labelOf(id).padEnd(width)}  ${await verdictOn(id, place)}`);
  return exitCode;
}
