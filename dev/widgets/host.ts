/** The preview's widget host. It is on only while the dev panel shows the widgets. */
import { Observable } from '../../core/observable';
import type { WidgetHost } from '../../core/services';
import type { WidgetFeed, WidgetKind, WidgetSurface } from '../../core/widgets/types';
import { GROUNDS } from '../../targets/inks';
import { files } from '../device/browserStorage';

/** Stands in for the store that the app and its widgets share. */
export const feeds = new Observable<Partial<Record<WidgetKind, WidgetFeed>>>({});

const surface: WidgetSurface = {
  publish: async (feed) => feeds.set({ ...feeds.get(), [feed.kind]: feed }),
  placed: async () => null,
  grounds: GROUNDS,
  pictureFolder: 'widget.',
};

export const widgets: WidgetHost = {
  isOn: new Observable(false),
  surface: async () => surface,
  scheduleRefills: async () => undefined,
  canSnapMap: () => true,
  snapMap: async (shot) => (await import('../map/BrowserMap')).snapMap(shot),
  async keepPicture(name, png) {
    await files.write(surface.pictureFolder + name, new TextEncoder().encode(png));
    return surface.pictureFolder + name;
  },
};

/** The data URL of a kept picture. */
export async function readPicture(address: string): Promise<string | undefined> {
  const content = await files.read(address);
  return content ? new TextDecoder().decode(content) : undefined;
}
