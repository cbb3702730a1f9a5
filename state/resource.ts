/** Lets a screen watch a cached resource: what is known shows first, and it is kept fresh. */
import { useQuery } from '@tanstack/react-query';
import { cacheOf, isFresh, type CacheEntry, type Resource } from '../core/storage/cache';
import { DAY_MS, MINUTE_MS } from '../core/time';
import { useServices } from './services';

const RETRY_FAILED_MS = 5 * MINUTE_MS;

export interface ResourceView<T> {
  /** The last good result, however old. */
  entry: CacheEntry<T> | null;
  /** The latest attempt failed, and no other is under way. */
  hasFailed: boolean;
  isFetching: boolean;
  refresh(): Promise<unknown>;
}

export function useResource<T>(resource: Resource<T>, { enabled = true } = {}): ResourceView<T> {
  const services = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    ...cacheOf(services).queryOptions(resource),
    enabled,
    refetchInterval: ({ state: { data: entry } }) => {
      const now = services.now();
      if (!entry || !isFresh(entry, now)) return RETRY_FAILED_MS;
      const freshMs = entry.fetchedAt + entry.ttlMin * MINUTE_MS - now;
      return freshMs > DAY_MS ? false : freshMs;
    },
  });
  return {
    entry: data ?? null,
    hasFailed: isError && !isFetching,
    isFetching,
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
