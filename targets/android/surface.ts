/** Android's widgets are drawn by the app's own JavaScript, so their shared store is the app's. */
import { Directory, Paths } from 'expo-file-system';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import * as z from 'zod/mini';
import type { DataServices } from '../../core/services';
import { parseStored } from '../../core/storage/parseStored';
import { readChoice } from '../../core/widgets/choices';
import {
  WIDGET_KINDS,
  type WidgetFeed,
  type WidgetKind,
  type WidgetSurface,
} from '../../core/widgets/types';
import { GROUNDS } from '../inks';
import { widgetLayout } from './layout';

/** A feed in another format counts as none. Raise this with any change to WidgetFeed. */
const FEED_VERSION = 1;

const storedSchema = z.object({ version: z.literal(FEED_VERSION), feed: z.custom<WidgetFeed>() });
const keyOf = (kind: WidgetKind) => `plainair.widgets.${kind}`;

/** app.config.ts names each provider after its kind. */
const kindOf = ({ widgetName }: WidgetInfo) => widgetName as WidgetKind;

/** A widget as it should look at this moment, from the store alone. */
export async function currentLayout(services: DataServices, info: WidgetInfo) {
  const kind = kindOf(info);
  const feed = parseStored(storedSchema, await services.store.getItem(keyOf(kind)))?.feed ?? null;
  const choice = await readChoice(services, info.widgetId);
  return widgetLayout({ ...info, kind, feed, choice, now: services.now() });
}

export const androidSurface = (services: DataServices): WidgetSurface => ({
  async publish(feed) {
    await services.store.setItem(keyOf(feed.kind), JSON.stringify({ version: FEED_VERSION, feed }));
    // One by one, since `requestWidgetUpdate` returns before it has drawn and hides any failure.
    for (const { widgetName, widgetId } of await getWidgetInfo(feed.kind)) {
      const renderWidget = (info: WidgetInfo) => currentLayout(services, info);
      await requestWidgetUpdateById({ widgetName, widgetId, renderWidget });
    }
  },

  async placed() {
    const widgets = await Promise.all(WIDGET_KINDS.map((kind) => getWidgetInfo(kind)));
    return Promise.all(
      widgets.flat().map(async (info) => ({
        kind: kindOf(info),
        placeId: (await readChoice(services, info.widgetId)).placeId,
      })),
    );
  },

  grounds: GROUNDS,
  pictureFolder: new Directory(Paths.document, 'widgets').uri,
});
