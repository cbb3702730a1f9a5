/** In-memory services, for logic tests, screen tests and benchmarks. */
import { Observable } from '../../core/observable';
import type {
  Fetch,
  FileStore,
  HttpReply,
  KeyValueStore,
  Services,
  WidgetHost,
} from '../../core/services';
import { cacheOf, type LoadContext } from '../../core/storage/cache';
import type {
  MapShot,
  PlacedWidget,
  WidgetFeed,
  WidgetKind,
  WidgetSurface,
} from '../../core/widgets/types';
import { reply } from '../../dev/sources/reply';

export { reply };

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

export function switchableConnectivity(startsOnline = true) {
  const online = new Observable(startsOnline);
  return { isOnline: online.get, subscribe: online.subscribe, setOnline: online.set.bind(online) };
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

/** Wraps a fetch so that it works out each reply once, since sample pictures are slow to paint. */
export function remembering(answer: Fetch): Fetch {
  const replies = new Map<string, HttpReply>();
  return async (url, options) => {
    const key = `${url} ${options.body}`;
    if (!replies.has(key)) replies.set(key, await answer(url, options));
    return replies.get(key)!;
  };
}

/** A widget host that keeps what it is given. `placed` is null where the platform cannot tell. */
export function memoryWidgets({ isOn = true, placed = null as PlacedWidget[] | null } = {}) {
  const feeds: Partial<Record<WidgetKind, WidgetFeed>> = {};
  const shots: MapShot[] = [];
  const pictures = new Map<string, string>();
  const surface: WidgetSurface = {
    publish: async (feed) => void (feeds[feed.kind] = feed),
    placed: async () => placed,
    grounds: { light: '#FFFFFF', dark: '#000000' },
    pictureFolder: 'file:///widgets/',
  };
  const host: WidgetHost = {
    isOn: new Observable(isOn),
    surface: async () => surface,
    scheduleRefills: async () => undefined,
    canSnapMap: () => true,
    snapMap: async (shot) => `picture ${shots.push(shot)}`,
    async keepPicture(name, png) {
      pictures.set(name, png);
      return `${surface.pictureFolder}${name}.png`;
    },
  };
  return { ...host, feeds, shots, pictures };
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
      matchLook() {},
    },
    locator: {
      permission: async () => 'askable',
      askPermission: async () => 'blocked',
      position: () => Promise.reject(new Error('Location is denied')),
    },
    geocoder: { search: async () => [] },
    MapView: () => null,
    widgets: memoryWidgets({ isOn: false }),
    ...overrides,
  } satisfies Partial<Services>;
}

export function loadContext(overrides: Partial<Services>): LoadContext {
  const services = testServices(overrides);
  return { services, cache: cacheOf(services) };
}

/** For calling a client: every request gets this reply. */
export function answering(...answer: Parameters<typeof reply>) {
  const { fetch, urls } = recording(async () => reply(...answer));
  return { services: testServices({ fetch }), urls };
}
