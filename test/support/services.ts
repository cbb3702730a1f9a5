/** In-memory services, for logic tests, screen tests and benchmarks. */
import type { Fetch, FileStore, HttpReply, KeyValueStore, Services } from '../../core/services';

/** A reply without `Response`, which `node --jitless` lacks. */
export function reply(body: string | Uint8Array | object, status = 200): HttpReply {
  const isRaw = typeof body === 'string' || body instanceof Uint8Array;
  const content = Buffer.from(isRaw ? body : JSON.stringify(body));
  return {
    status,
    headers: { get: () => null },
    text: async () => content.toString(),
    arrayBuffer: async () => new Uint8Array(content).buffer,
  };
}

export function memoryStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export function memoryFiles(): FileStore {
  const files = new Map<string, { content: Uint8Array; modifiedAt: number }>();
  let writes = 0;
  return {
    read: async (name) => files.get(name)?.content ?? null,
    write: async (name, content) => void files.set(name, { content, modifiedAt: ++writes }),
    remove: async (name) => void files.delete(name),
    list: async () =>
      [...files].map(([name, file]) => ({
        name,
        bytes: file.content.length,
        modifiedAt: file.modifiedAt,
      })),
  };
}

export function switchableConnectivity(online = true) {
  const listeners = new Set<() => void>();
  return {
    isOnline: () => online,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(next: boolean) {
      online = next;
      listeners.forEach((listener) => listener());
    },
  };
}

/** Wraps a fetch and lists the URLs that it is asked for. */
export function recording(answer: Fetch) {
  const urls: string[] = [];
  const fetch: Fetch = (url, options) => {
    urls.push(url);
    return answer(url, options);
  };
  return { fetch, urls };
}

export function testServices(overrides: Partial<Services> = {}) {
  return {
    fetch: async () => reply('', 404),
    now: () => Date.now(),
    connectivity: switchableConnectivity(),
    store: memoryStore(),
    files: memoryFiles(),
    mapboxToken: null,
    device: {
      appVersion: '1.0.0',
      localeUnits: 'us',
      isLowMemory: false,
      openLink() {},
      openSystemSettings() {},
      haptic() {},
    },
    locator: {
      permission: async () => 'askable',
      askPermission: async () => 'blocked',
      position: () => Promise.reject(new Error('Location is denied')),
    },
    geocoder: { search: async () => [] },
    ...overrides,
  } satisfies Partial<Services>;
}
