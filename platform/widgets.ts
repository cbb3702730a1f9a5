/** The widget host on a phone. The layouts are in targets/, and the entry hands them in. */
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { Observable } from '../core/observable';
import type { WidgetHost } from '../core/services';
import type { MapShot } from '../core/widgets/types';
import { scheduleRefills } from './backgroundTask';
import { writeWhole } from './files';

/** The first version whose widgets can be given a list of places. */
const FIRST_IOS_VERSION = 17;

const isIos = Platform.OS === 'ios';

/** iOS refuses the GPU to an app in the background. */
const canSnapMap = () => !isIos || AppState.currentState === 'active';

async function snapMap({ style, ...view }: MapShot) {
  const { StaticMapImageManager } = await import('@maplibre/maplibre-react-native');
  // Given as text, a style is first tried as a URL on iOS, and parsed on Android's UI thread.
  const styleFile = new File(Paths.cache, 'widget-map-style.json');
  await styleFile.write(JSON.stringify(style));
  const png = await StaticMapImageManager.createImage({
    ...view,
    mapStyle: styleFile.uri,
    output: 'base64',
  });
  if (!canSnapMap()) throw new Error('The app left the screen, so the picture may be blank');
  return png;
}

export const widgetHost = (surface: WidgetHost['surface']): WidgetHost => ({
  isOn: new Observable(!isIos || parseInt(String(Platform.Version), 10) >= FIRST_IOS_VERSION),
  surface,
  scheduleRefills,
  canSnapMap,
  snapMap,
  async keepPicture(name, png) {
    const folder = new Directory((await surface()).pictureFolder);
    const content = png.slice(png.indexOf(',') + 1);
    return writeWhole(folder, `${name}.png`, content, { encoding: 'base64' });
  },
});
