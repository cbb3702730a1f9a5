/** The phone's two stores, in a browser. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, del, entries, get, set } from 'idb-keyval';
import type { FileStore } from '../../core/services';
import { CACHE_PREFIX } from '../../core/storage/cappedStore';
import { CACHED_WORLD_KEY } from '../storageKeys';

interface KeptFile {
  content: Uint8Array;
  modifiedAt: number;
}

export const store = AsyncStorage;

export const files: FileStore = {
  read: async (name) => (await get<KeptFile>(name))?.content ?? null,
  write: (name, content) => set(name, { content, modifiedAt: Date.now() }),
  remove: (name) => del(name),
  list: async () =>
    (await entries<string, KeptFile>()).map(([name, { content, modifiedAt }]) => ({
      name,
      bytes: content.length,
      modifiedAt,
    })),
};

/** Sample weather must never show as live, nor one scenario's as another's. */
export function dropCacheOfOtherWorlds(world: string): void {
  if (localStorage.getItem(CACHED_WORLD_KEY) === world) return;
  const cached = Object.keys(localStorage).filter((key) => key.startsWith(CACHE_PREFIX));
  cached.forEach((key) => localStorage.removeItem(key));
  void clear();
  localStorage.setItem(CACHED_WORLD_KEY, world);
}

export async function eraseEverything(): Promise<void> {
  await clear();
  localStorage.clear();
  location.assign('/');
}
