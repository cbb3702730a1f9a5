/**
 * The one cache for every source: react-query, persisted per query. Screens observe a resource
 * through `queryOptions`; loaders and the background task await one through `get`.
 */
import { hashKey, QueryClient, queryOptions } from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import CRC32 from 'crc-32';
import { oncePer } from '../oncePer';
import type { DataServices } from '../services';
import { MINUTE_MS } from '../time';
import { CACHE_PREFIX, cappedStore } from './cappedStore';

export interface CacheEntry<T> {
  key: string;
  body: T;
  fetchedAt: number;
  ttlMin: number;
}

export interface LoadContext {
  services: DataServices;
  /** For a resource that builds on another. */
  cache: Cache;
  signal?: AbortSignal;
}

/** Something to fetch or work out, and how long the result stays fresh. */
export interface Resource<T> {
  /** Names the subject and all that the result depends on, such as "forecast/39.8,-89.6". */
  key: string;
  ttlMin: number | ((body: T, fetchedAt: number) => number);
  /**
   * For a body that is large or not JSON. It stays out of the key-value store, and once nothing
   * observes it the load is aborted and the memory freed.
   */
  transient?: boolean;
  load(context: LoadContext): Promise<T>;
}

const KEEP_UNOBSERVED_MS = 30 * MINUTE_MS;
const KEEP_TRANSIENT_MS = 1000;

/** An entry from the future means that the clock has jumped, so its age is unknown. */
export function isFresh(
  { fetchedAt, ttlMin }: Omit<CacheEntry<unknown>, 'key' | 'body'>,
  now: number,
) {
  return now >= fetchedAt - MINUTE_MS && now - fetchedAt < ttlMin * MINUTE_MS;
}

/** A body is checked only as it arrives, so a stored one must come back exactly as it was written. */
function withChecksum(query: PersistedQuery): string {
  const json = JSON.stringify(query);
  return `${CRC32.str(json)} ${json}`;
}

function ifIntact(stored: string): PersistedQuery {
  const json = stored.slice(stored.indexOf(' ') + 1);
  if (parseInt(stored, 10) !== CRC32.str(json)) throw new Error('The entry is damaged');
  return JSON.parse(json) as PersistedQuery;
}

export class Cache {
  readonly client = new QueryClient({
    defaultOptions: {
      queries: {
        // `request` retries as the providers advise, and fails at once when offline.
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        structuralSharing: false,
      },
    },
  });

  private readonly persister;

  constructor(readonly services: DataServices) {
    this.persister = createQueryPersister({
      storage: cappedStore(services.store),
      prefix: CACHE_PREFIX,
      serialize: withChecksum,
      deserialize: ifIntact,
      // Parsed shapes may differ between releases.
      buster: services.device.appVersion,
      // Old data with its time stamp beats none when offline.
      maxAge: Infinity,
    });
  }

  queryOptions<T>({ key, ttlMin, transient, load }: Resource<T>) {
    const { services } = this;
    return queryOptions<CacheEntry<T>>({
      queryKey: [key],
      queryFn: async (query) => {
        // Reading the signal is what makes react-query cancel a load that loses its observers.
        const signal = transient ? query.signal : undefined;
        const body = await load({ services, cache: this, signal });
        const fetchedAt = services.now();
        const minutes = typeof ttlMin === 'number' ? ttlMin : ttlMin(body, fetchedAt);
        return { key, body, fetchedAt, ttlMin: minutes };
      },
      staleTime: ({ state }) => (state.data && isFresh(state.data, services.now()) ? Infinity : 0),
      gcTime: transient ? KEEP_TRANSIENT_MS : KEEP_UNOBSERVED_MS,
      persister: transient ? undefined : this.persister.persisterFn,
    });
  }

  /** A fresh entry if one can be had, else the last good one. Rejects only when there is neither. */
  async get<T>(resource: Resource<T>): Promise<CacheEntry<T>> {
    const options = this.queryOptions(resource);
    const known = this.client.getQueryData(options.queryKey) ?? (await this.client.query(options));
    if (isFresh(known, this.services.now())) return known;
    return this.client.query(options).catch(() => known);
  }

  /** The last good entry, however old, with no load. */
  async peek<T>(resource: Resource<T>): Promise<CacheEntry<T> | null> {
    const { queryKey } = this.queryOptions(resource);
    const inMemory = this.client.getQueryData(queryKey);
    return (
      inMemory ?? (await this.persister.retrieveQuery<CacheEntry<T>>(hashKey(queryKey))) ?? null
    );
  }

  /** Brings a stored entry into memory, so that a screen has it in its very first frame. */
  async restore<T>(resource: Resource<T>): Promise<void> {
    const stored = await this.peek(resource);
    if (stored) this.client.setQueryData([resource.key], (newer) => newer ?? stored);
  }

  /** Loads again an entry that `get` gave and that turned out to be wrong. */
  renew<T>(resource: Resource<T>): Promise<CacheEntry<T>> {
    return this.client.query({ ...this.queryOptions(resource), staleTime: 0 });
  }
}

export const cacheOf = oncePer((services: DataServices) => new Cache(services));
