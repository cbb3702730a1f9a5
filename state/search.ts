/** Results for the text in the search field, as it is typed. */
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { geocode, joinResults, searchProblem } from '../core/places/search';
import { buildTownIndex, findTowns } from '../core/places/townSearch';
import { pause } from '../core/waiting';
import { useServices } from './services';

/** The geocoder is rate limited, so it waits for a break in the typing. */
const TYPING_PAUSE_MS = 350;

export function useSearchResults(typed: string) {
  const services = useServices();
  const text = useDeferredValue(typed.trim());
  const problem = searchProblem(text);
  const index = useQuery({ queryKey: ['townIndex'], queryFn: buildTownIndex, staleTime: Infinity });
  const geocoded = useQuery({
    queryKey: ['geocoder', text],
    queryFn: ({ signal }) =>
      pause(TYPING_PAUSE_MS, signal).then(() => geocode(services, text, signal)),
    enabled: !problem,
    staleTime: Infinity,
  });
  const towns = useMemo(
    () => (index.data && !problem ? findTowns(index.data, text) : []),
    [index.data, problem, text],
  );
  return {
    problem,
    // Until the towns are read, a geocoder's match would show and then be replaced under the finger.
    candidates: index.isPending ? [] : joinResults(towns, geocoded.data ?? []),
    isSearching: index.isPending || geocoded.isFetching,
    hasFailed: geocoded.isError,
    retry: () => geocoded.refetch(),
  };
}

export type Search = ReturnType<typeof useSearchResults>;
