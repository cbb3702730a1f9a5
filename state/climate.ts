/** What the Climate screen watches: the stations around a place, one's history, and its figures. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildHistory, type History } from '../core/climate/history';
import {
  climateStationsResource,
  normalsResource,
  recentDaysResource,
  RECORD_TTL_MIN,
  stationForecastResource,
  storedRecordResource,
  wholeRecordResource,
} from '../core/climate/resources';
import {
  chooseStation,
  stationChoicesOf,
  stationChoicesResource,
} from '../core/climate/stationChoice';
import { bestStation, stationsAround, type NearbyStation } from '../core/climate/stations';
import { forecastResource } from '../core/forecast/resources';
import type { Place } from '../core/places/place';
import { runSliced, type SlicedWork } from '../core/slices';
import { isFresh } from '../core/storage/cache';
import { useObservable } from './observable';
import { useResource } from './resource';
import { useServices } from './services';

const KEEP_FIGURES_MS = 30_000;

/**
 * The result of long work, which the key must name in full. Until a new key's is ready, the last
 * one's stays, so that a screen does not blink.
 */
export function useSliced<T extends object>(
  key: unknown[],
  work: () => SlicedWork<T>,
  enabled = true,
): T | null {
  const { data } = useQuery<T>({
    queryKey: ['climate', ...key],
    queryFn: ({ signal }) => runSliced(work(), signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: KEEP_FIGURES_MS,
    throwOnError: true,
  });
  return data ?? null;
}

export function useClimateStations(place: Place) {
  const services = useServices();
  const list = useResource(climateStationsResource(place));
  const elevation = useResource(forecastResource(place)).entry?.body.elevation ?? null;
  const listed = list.entry?.body.stations;
  const nearby = useMemo(
    () => (listed ? stationsAround(listed, place, elevation) : []),
    [listed, place, elevation],
  );

  const choices = stationChoicesOf(services);
  const firstRead = useResource(stationChoicesResource);
  const chosenId = useObservable(choices.value).find(
    ({ placeId }) => placeId === place.id,
  )?.stationId;
  return {
    /** The first of the two that has yet to load. */
    awaited: [list, firstRead].find(({ entry }) => !entry) ?? null,
    nearby,
    station: nearby.find(({ id }) => id === chosenId) ?? bestStation(nearby),
    choose: (stationId: string) => chooseStation(services, place.id, stationId),
    isUnsaved: useObservable(choices.isUnsaved),
    saveAgain: () => choices.save(),
    refresh: list.refresh,
  };
}

export type ClimateStations = ReturnType<typeof useClimateStations>;

export interface KeyedHistory extends History {
  /** Names what it was built from, for the keys of its figures. */
  key: unknown[];
}

/** Recent days come first, and then the whole record: from its file, or else from ACIS. */
export function useHistory(stationId: string, zone: string) {
  const { now } = useServices();
  const recent = useResource(recentDaysResource(stationId, zone));
  const normals = useResource(normalsResource(stationId));
  const file = useResource(storedRecordResource(stationId)).entry;
  const stored = file?.body ?? null;
  const isDue = file !== null && !(stored && isFresh({ ...stored, ttlMin: RECORD_TTL_MIN }, now()));
  const download = useResource(wholeRecordResource(stationId), { enabled: isDue });
  const whole = download.entry?.body ?? stored;

  const key = [stationId, ...[whole, recent.entry, normals.entry].map((part) => part?.fetchedAt)];
  const parts = {
    whole: whole?.record ?? null,
    recent: recent.entry?.body ?? null,
    published: normals.entry?.body ?? null,
  };
  function* build(): SlicedWork<KeyedHistory> {
    return { ...(yield* buildHistory(parts)), key };
  }
  const toRefresh = [recent, ...[normals, download].filter(({ hasFailed }) => hasFailed)];
  return {
    history: useSliced(key, build, file !== null && Boolean(parts.whole ?? parts.recent)),
    recent,
    hasFailed: !whole && download.hasFailed,
    refresh: () => Promise.all(toRefresh.map((view) => view.refresh())),
  };
}

/** A station that is unlike the place is compared with its own forecast. */
export const useStationForecast = (place: Place, station: NearbyStation) =>
  useResource(station.isAlike ? forecastResource(place) : stationForecastResource(station));
