/**
 * The cache's share of the key-value store. Android allows 6 MB in all, so the cache keeps to half
 * of it, drops its oldest entries first and never touches a key outside its prefix.
 */
import * as z from 'zod/mini';
import { inTurn } from '../inTurn';
import type { KeyValueStore } from '../services';
import { parseStored } from './parseStored';

export const CACHE_PREFIX = 'plainair.cache';
const INDEX_KEY = `${CACHE_PREFIX}.index`;
const MAX_BYTES = 3_000_000;

/** Each entry's key and size, oldest first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Gives up every cached entry, as when the user's own data needs the room. */
export async function clearCachedEntries(store: KeyValueStore): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  await Promise.all(keys.map((key) => store.removeItem(key)));
}

export function cappedStore(store: KeyValueStore, maxBytes = MAX_BYTES) {
  const next = inTurn();

  async function readSizes() {
    const index = parseStored(indexSchema, await store.getItem(INDEX_KEY));
    // Entries that no index lists could never be evicted.
    if (!index) await clearCachedEntries(store);
    return new Map(index);
  }

  async function write(key: string, value: string) {
    if (value.length > maxBytes) return;
    const sizes = await readSizes();
    sizes.delete(key);
    let total = [...sizes.values()].reduce((sum, size) => sum + size, value.length);
    for (const [oldKey, size] of sizes) {
      if (total <= maxBytes) break;
      await store.removeItem(oldKey);
      sizes.delete(oldKey);
      total -= size;
    }
    // The index goes first, so that a stop between the writes leaves nothing unlisted.
    await store.setItem(INDEX_KEY, JSON.stringify([...sizes.set(key, value.length)]));
    await store.setItem(key, value);
  }

  return {
    getItem: (key: string) => store.getItem(key),
    removeItem: (key: string) => store.removeItem(key),
    // A failed write costs only a later download.
    setItem: (key: string, value: string) => next(() => write(key, value)).catch(() => undefined),
  };
}
