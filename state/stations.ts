/** The nearest reporting airports. Their forecasts load with the list, and fail alone. */
import { metarsResource, tafsResource } from '../core/aviation/resources';
import type { Place } from '../core/places/place';
import { useResource } from './resource';

export function useStations(place: Place) {
  const stations = useResource(metarsResource(place));
  const found = stations.entry?.body;
  const tafs = useResource(tafsResource(found ?? []), { enabled: found !== undefined });
  return {
    stations,
    tafs,
    refresh: () => Promise.all([stations.refresh(), found && tafs.refresh()]),
  };
}
