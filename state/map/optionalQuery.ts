import { useQueries } from '@tanstack/react-query';
import { cacheOf, type Resource } from '../../core/storage/cache';
import { useServices } from '../services';

/** Watches a resource that is made from another's result, and so is not there until that is. */
export function useOptionalQuery<T>(resource: Resource<T> | null, enabled = true) {
  const cache = cacheOf(useServices());
  const queries = resource ? [{ ...cache.queryOptions(resource), enabled }] : [];
  return useQueries({ queries })[0];
}
