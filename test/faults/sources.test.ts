/** Every source through every fault, at the resources that screens watch. */
import { createHash } from 'node:crypto';
import { rollup } from 'd3-array';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../core/time';
import { pause } from '../../core/waiting';
import { SOURCE_IDS, sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { PROBES } from '../../scripts/live/probes';
import { DOVER } from '../support/places';
import { SAMPLE_NOW } from '../support/preview';
import { memoryFiles, memoryStore, remembering, reply, testServices } from '../support/services';

const LATENCY_MS = 5;
const PAST_EVERY_CAP = 31_000_000;
const PADDING = ' '.repeat(PAST_EVERY_CAP);

async function cutOff(whole) {
  const bytes = new Uint8Array(await whole.arrayBuffer());
  return reply(bytes.subarray(0, Math.floor(bytes.length * 0.9)));
}

/** It announces no length, and as text it would still parse. */
const oversized = (whole) => ({
  ...whole,
  text: async () => (await whole.text()) + PADDING,
  arrayBuffer: async () => new ArrayBuffer(PAST_EVERY_CAP),
});

/** What comes in place of a sound reply, the failure it must cause, and the most tries of a request. */
const FAULTS = [
  ['a 500', () => reply({ title: 'Unexpected problem' }, 500), 'status', 3],
  // The second try follows a fresh points lookup.
  ['a 404', () => reply({ title: 'Not found' }, 404), 'status', 2],
  ['a 429', () => reply('Slow down', 429), 'status', 2],
  ['a timeout', () => new Promise(() => {}), 'timeout', 1],
  ['an empty 200', () => reply(''), 'shape', 1],
  ['HTML in a 200', () => reply('<html><body>Sign in to Wi-Fi</body></html>'), 'shape', 1],
  ['a cut-off reply', cutOff, 'shape', 1],
  ['a reply past the size cap', oversized, 'tooLarge', 1],
];

const [TODAY, TOMORROW] = [SAMPLE_NOW, SAMPLE_NOW + 25 * HOUR_MS].map((time) => {
  const now = () => time;
  return { now, answer: remembering(sampleFetch({ now, scenario: 'storms' })) };
});

/** Only the model that is built from the tiles is kept, and with it no tile is asked for again. */
const NEVER_KEPT = ['terrain'];

/** Comparing a century of days or a picture item by item would take most of the time. */
function digest(result) {
  const hash = createHash('sha1');
  const text = JSON.stringify(result, (_, part) =>
    ArrayBuffer.isView(part) ? void hash.update(part) : part,
  );
  return { shows: hash.update(text).digest('hex') };
}

/** Runs every timer, until the app has nothing left to do. */
async function settled(work) {
  let isDone = false;
  const result = work.finally(() => (isDone = true));
  do {
    await vi.dynamicImportSettled();
    if (vi.isFakeTimers()) await vi.runAllTimersAsync();
  } while (!isDone);
  await vi.dynamicImportSettled();
  return result;
}

/** Starts the app on what a phone has stored. */
function launch(phone, { now, answer }) {
  let [broken, spoil, sent] = [[], null, []];
  async function fetch(url, options) {
    sent.push({ source: sourceOf(url), request: `${url} ${options.body}` });
    await pause(LATENCY_MS);
    const whole = await answer(url, options);
    return broken.includes(sourceOf(url)) ? spoil(whole) : whole;
  }
  const services = testServices({ ...phone, now, fetch });
  const outcomeOf = (id) =>
    PROBES[id].read(services, DOVER).then(digest, (error) => ({ fails: error.kind ?? error }));

  /** Opens these sources' sections side by side, while the broken ones answer badly. */
  return async function open(ids, outage = { broken: [] }) {
    [broken, spoil, sent] = [outage.broken, outage.spoil, []];
    const outcomes = await settled(Promise.all(ids.map(outcomeOf)));
    const tries = rollup(
      sent.filter(({ source }) => broken.includes(source)),
      ({ length }) => length,
      ({ request }) => request,
    );
    return { outcomes, mostTries: Math.max(0, ...tries.values()) };
  };
}

const newPhone = () => ({ store: memoryStore(), files: memoryFiles() });
const needsOf = (id) => PROBES[id]?.needs ?? [];

/** What each section shows on each of the two days when nothing goes wrong. */
const sound = {};

beforeAll(async () => {
  expect(Object.keys(PROBES), 'a probe for each source in the catalog').toEqual(SOURCE_IDS);
  for (const id of SOURCE_IDS) {
    const phone = newPhone();
    const shownOn = async (day) => (await launch(phone, day)([id])).outcomes[0];
    sound[id] = { today: await shownOn(TODAY), tomorrow: await shownOn(TOMORROW) };
  }
}, 120_000);

afterEach(() => void vi.useRealTimers());

test('every source loads when nothing goes wrong', () => {
  const loaded = { shows: expect.any(String) };
  for (const id of SOURCE_IDS) expect(sound[id], id).toEqual({ today: loaded, tomorrow: loaded });
});

describe.each(SOURCE_IDS)('%s', (id) => {
  const dependents = SOURCE_IDS.filter((other) => needsOf(other).includes(id));
  const unneeded = SOURCE_IDS.filter((other) => other !== id && !needsOf(id).includes(other));

  test.each(FAULTS)('fails alone on %s, and recovers', async (_, spoil, kind, allowedTries) => {
    vi.useFakeTimers();
    const { today, tomorrow } = sound[id];
    const outage = { broken: [id], spoil };
    const phone = newPhone();

    let open = launch(phone, TODAY);
    const uncached = await open([id, ...dependents], outage);
    for (const outcome of uncached.outcomes) expect(outcome).toEqual({ fails: kind });
    expect(uncached.mostTries).toBeLessThanOrEqual(allowedTries);

    // Each section loading while all the rest fail is how the table shows that each fails alone.
    const alone = await open([id, ...unneeded], { broken: unneeded, spoil });
    expect(alone.outcomes[0], 'at once, with the rest broken').toEqual(today);

    open = launch(phone, TOMORROW);
    const cached = await open([id], outage);
    expect(cached.outcomes, 'kept').toEqual([NEVER_KEPT.includes(id) ? { fails: kind } : today]);
    expect(cached.mostTries).toBeGreaterThan(0);
    expect(cached.mostTries).toBeLessThanOrEqual(allowedTries);

    expect((await open([id])).outcomes, 'refreshed').toEqual([tomorrow]);
  });
});
