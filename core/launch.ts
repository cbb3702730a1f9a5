/** What the first frame needs, read from the store while the splash is still up. */
import { forecastResource, hourlyResource, observationsResource } from './forecast/resources';
import { loadUser } from './places/savedPlaces';
import type { DataServices } from './services';
import { cacheOf } from './storage/cache';

/** Makes no request. Rejects only when the user's own data cannot be read. */
export async function readForLaunch(services: DataServices): Promise<void> {
  const { active: place } = await loadUser(services);
  if (!place) return;
  const cache = cacheOf(services);
  await Promise.all([
    cache.restore(forecastResource(place)),
    cache.restore(hourlyResource(place)),
    cache.restore(observationsResource(place)),
  ]);
}
