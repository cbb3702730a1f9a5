/** Works out every widget from what is stored, with no request, and hands over what has changed. */
import { inTurn } from '../inTurn';
import { oncePer } from '../oncePer';
import { placeKey, type Place } from '../places/place';
import { loadUser } from '../places/savedPlaces';
import type { Units } from '../quantities';
import type { WidgetServices } from '../services';
import { runSliced } from '../slices';
import { cacheOf } from '../storage/cache';
import { startOfHour } from '../time';
import { pause } from '../waiting';
import { mapCards } from './mapCards';
import { nowcastsResource, pictureResource } from './radarResources';
import { storedWeather } from './storedWeather';
import { textCards } from './textCards';
import { mergeTimelines } from './timeline';
import { WIDGET_KINDS, type Card, type Timeline, type WidgetFeed, type WidgetKind } from './types';

type PlaceCards = { [Kind in WidgetKind]?: Timeline<Card<Kind>> };

/** Writes take turns, so that an older one can never land on a newer. */
const deskOf = oncePer((_: WidgetServices) => ({
  next: inTurn(),
  published: new Map<WidgetKind, string>(),
}));

async function cardsOf(services: WidgetServices, place: Place, units: Units): Promise<PlaceCards> {
  const cache = cacheOf(services);
  const [stored, nowcasts, picture] = await Promise.all([
    storedWeather(cache, place),
    cache.peek(nowcastsResource(place.stateCode, [place])),
    cache.peek(pictureResource(place.stateCode, [place], services.widgets)),
  ]);
  const nowcast = nowcasts?.body?.[placeKey(place)] ?? [];
  const now = services.now();
  return {
    ...(stored && (await runSliced(textCards({ place, stored, nowcast, units, now })))),
    ...(picture?.body && { StateMap: mapCards(services, place, picture.body) }),
  };
}

async function widgetFeeds(services: WidgetServices): Promise<WidgetFeed[]> {
  const { settings, places, active } = await loadUser(services);
  const { appearance, units, nerdReadings } = settings;
  const start = startOfHour(services.now());
  const cards: PlaceCards[] = [];
  for (const place of places) cards.push(await cardsOf(services, place, units));

  const feedOf = <Kind extends WidgetKind>(kind: Kind): WidgetFeed<Kind> => ({
    kind,
    places: places.map(({ id, name }) => ({ id, name })),
    activeId: active?.id ?? '',
    appearance,
    units,
    readings: nerdReadings,
    timeline: mergeTimelines<Card<Kind>>(
      cards.map((own) => own[kind] ?? []),
      start,
    ),
  });
  return WIDGET_KINDS.map(feedOf);
}

/** Never rejects: the widgets keep what they have, with its stamp, until the next write. */
export function writeWidgets(services: WidgetServices): Promise<void> {
  const { next, published } = deskOf(services);
  return next(async () => {
    const surface = await services.widgets.surface();
    for (const feed of await widgetFeeds(services)) {
      const text = JSON.stringify(feed);
      // iOS rations the redraws that an app may ask for in the background.
      if (published.get(feed.kind) === text) continue;
      await surface.publish(feed).then(
        () => published.set(feed.kind, text),
        () => published.delete(feed.kind),
      );
      // Handing a feed to iOS holds the thread, so a touch gets its turn between kinds.
      await pause(0);
    }
  }).catch(() => undefined);
}
