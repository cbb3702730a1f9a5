/**
 * The refill that the app and the background task share: text first, then radar, then pictures.
 * It works from the saved places alone, and cannot reach the device's location.
 */
import { groups, sort } from 'd3-array';
import { FORECAST_TTL_MIN, forecastResource, hourlyResource } from '../forecast/resources';
import { inTurn } from '../inTurn';
import { oncePer } from '../oncePer';
import type { Place } from '../places/place';
import { loadUser } from '../places/savedPlaces';
import type { StateCode } from '../places/states';
import { feedScorecard } from '../scorecard/feed';
import type { WidgetHost, WidgetServices } from '../services';
import { cacheOf, isFresh, type Resource } from '../storage/cache';
import { nowcastsResource, pictureResource } from './radarResources';
import { fetchWeather } from './storedWeather';
import { WIDGET_KINDS, type WidgetKind } from './types';
import { writeWidgets } from './write';

/** The most that one refill takes on. The rest have waited longest by the next one. */
const PLACES_AT_MOST = 10;
const STATES_AT_MOST = 3;
/** A place on no widget is fetched just often enough for its scorecard. */
const UNSHOWN_TTL_MIN = 6 * 60;

interface Chore<Subject> {
  subject: Subject;
  isActive: boolean;
  fetchedAt: number;
  ttlMin: number;
}

/** Those that are due: the active place's first, then the one that has waited longest. */
const mostDue = <Subject>(chores: Chore<Subject>[], now: number, atMost: number) =>
  sort(
    chores.filter((chore) => !isFresh(chore, now)),
    ({ isActive, fetchedAt }) => (isActive ? -1 : fetchedAt),
  )
    .slice(0, atMost)
    .map(({ subject }) => subject);

/** Where the platform cannot tell which widgets are in use, any place may be shown. */
async function survey(services: WidgetServices, kinds: readonly WidgetKind[]) {
  const { places, active } = await loadUser(services);
  const surface = await services.widgets.surface();
  const onWidgets = (await surface.placed())
    ?.filter(({ kind }) => kinds.includes(kind))
    .map(({ placeId }) => places.find(({ id }) => id === placeId) ?? active);
  return { places, active, shown: places.filter((place) => onWidgets?.includes(place) ?? true) };
}

async function refillText(services: WidgetServices) {
  const cache = cacheOf(services);
  const { places, active, shown } = await survey(services, WIDGET_KINDS);
  const chores: Chore<Place>[] = [];
  for (const place of places) {
    const forecast = await cache.peek(forecastResource(place));
    const hourly = await cache.peek(hourlyResource(place));
    chores.push({
      subject: place,
      isActive: place === active,
      fetchedAt: Math.min(forecast?.fetchedAt ?? 0, hourly?.fetchedAt ?? 0),
      ttlMin: shown.includes(place) ? FORECAST_TTL_MIN : UNSHOWN_TTL_MIN,
    });
  }
  const due = mostDue(chores, services.now(), PLACES_AT_MOST);
  for (const place of due) {
    await fetchWeather(cache, place);
    // The system may end a background task at any moment, so the first place does not wait.
    if (place === due[0] || place === due.at(-1)) await writeWidgets(services);
    await feedScorecard(services, place);
  }
}

async function refillStates<T>(
  services: WidgetServices,
  kind: WidgetKind,
  resourceOf: (code: StateCode, places: Place[], host: WidgetHost) => Resource<T>,
) {
  const cache = cacheOf(services);
  const { places, active, shown } = await survey(services, [kind]);
  const chores: Chore<Resource<T>>[] = [];
  for (const [code, own] of groups(places, (place) => place.stateCode)) {
    if (!own.some((place) => shown.includes(place))) continue;
    const subject = resourceOf(code, own, services.widgets);
    const { fetchedAt, ttlMin } = (await cache.peek(subject)) ?? { fetchedAt: 0, ttlMin: 0 };
    chores.push({ subject, isActive: code === active?.stateCode, fetchedAt, ttlMin });
  }
  const due = mostDue(chores, services.now(), STATES_AT_MOST);
  for (const resource of due) await cache.get(resource);
  if (due.length > 0) await writeWidgets(services);
}

const fetchQueueOf = oncePer((_: WidgetServices) => inTurn());

/** What is stored shows at once, and what is due follows. */
export async function refillWidgets(services: WidgetServices): Promise<void> {
  const { connectivity, widgets } = services;
  await writeWidgets(services);
  await fetchQueueOf(services)(async () => {
    if (!connectivity.isOnline()) return;
    await refillText(services);
    await refillStates(services, 'RainSoon', nowcastsResource);
    if (widgets.canSnapMap()) await refillStates(services, 'StateMap', pictureResource);
  });
}
