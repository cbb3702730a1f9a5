import { expect, test, vi } from 'vitest';
import { freshnessWarning } from '../../../core/freshness';
import { cacheOf } from '../../../core/storage/cache';
import { CACHE_PREFIX, cappedStore } from '../../../core/storage/cappedStore';
import { fileShelf } from '../../../core/storage/fileShelf';
import { DAY_MS, MINUTE_MS } from '../../../core/time';
import { pause } from '../../../core/waiting';
import { SAMPLE_NOW } from '../../support/preview';
import { memoryFiles, memoryStore, testServices } from '../../support/services';

/** Fetches once, then gives a way to ask again in a new run of the app at a later time. */
async function cachedOnce() {
  const items = new Map();
  const load = vi.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const getAfter = async (ms) => {
    const services = testServices({ store: memoryStore(items), now: () => SAMPLE_NOW + ms });
    const { body } = await cacheOf(services).get({ key: 'forecast', ttlMin: 30, load });
    await pause(10);
    return body;
  };
  await getAfter(0);
  return { items, load, getAfter };
}

test('an entry outlives a restart, and is fetched again once past its limit', async () => {
  const { getAfter } = await cachedOnce();
  expect([await getAfter(29 * MINUTE_MS), await getAfter(30 * MINUTE_MS)]).toEqual([
    'first',
    'second',
  ]);
});

test('a failure never replaces good data', async () => {
  const { load, getAfter } = await cachedOnce();
  load.mockRejectedValue(new Error('500'));
  expect([await getAfter(DAY_MS), await getAfter(2 * DAY_MS)]).toEqual(['first', 'first']);
});

test('a clock that jumps back does not keep an entry fresh forever', async () => {
  const { getAfter } = await cachedOnce();
  expect(await getAfter(-DAY_MS)).toBe('second');
});

test.each(['{"state":{"da', 'null', '{}'])('the unreadable entry %s is a miss', async (text) => {
  const { items, getAfter } = await cachedOnce();
  for (const key of items.keys()) items.set(key, text);
  expect(await getAfter(0)).toBe('second');
});

test('a full cache drops its oldest entries and nothing else', async () => {
  const items = new Map([['plainair.places', 'x'.repeat(50)]]);
  const store = cappedStore(memoryStore(items), 25);
  for (const name of ['a', 'b', 'a', 'c']) await store.setItem(CACHE_PREFIX + name, 'x'.repeat(10));
  expect(['a', 'b', 'c'].filter((name) => items.has(CACHE_PREFIX + name))).toEqual(['a', 'c']);
  expect(items.has('plainair.places')).toBe(true);
});

test('a shelf keeps its newest files, and reads a damaged one as a miss', async () => {
  const files = memoryFiles();
  const shelf = fileShelf(files, {
    name: 'model',
    maxFiles: 2,
    maxBytes: 100,
    encode: (value) => Buffer.from(JSON.stringify(value)),
    decode: (content) => JSON.parse(content.toString()),
  });
  for (const key of ['a', 'b', 'c']) await shelf.write(key, key);
  await files.write('model.b', Buffer.from('{'));
  expect(await Promise.all(['a', 'b', 'c'].map(shelf.read))).toEqual([null, null, 'c']);
});

test.each([
  [89, {}, null],
  [91, {}, 'Out of date, showing data from 10:10 am'],
  [5, { isOnline: false }, 'Offline, showing data from 10:10 am'],
  [24 * 60, { isOnline: false }, 'Offline, showing data from May 7, 10:10 am'],
  [40, { hasFailed: true }, 'Could not refresh, showing data from 10:10 am'],
])('at %i minutes with %o the banner is %s', (minutes, state, banner) => {
  const entry = { fetchedAt: SAMPLE_NOW, ttlMin: 30 };
  const now = SAMPLE_NOW + minutes * MINUTE_MS;
  expect(freshnessWarning({ entry, now, zone: 'America/Chicago', isOnline: true, ...state })).toBe(
    banner,
  );
});
