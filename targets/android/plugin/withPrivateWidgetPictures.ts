/** The widget library serves its pictures to every app, so our provider takes the place of its own. */
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PACKAGE = 'app.plainair.widget';
const CLASS = 'WidgetPictureProvider';
const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** The library puts this in the address of every picture. Gradle fills in the id. */
const AUTHORITY = { 'android:authorities': '${applicationId}.rnwidget.imageprovider' };

/** Since Android 11, an app must declare that it looks up the home app. */
const HOME_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/** Expo's type leaves providers out. */
type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withProviderDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = ensureToolsAvailable(mod.modResults);
    const application: Application = getMainApplicationOrThrow(mod.modResults);
    const providers = (application.provider ??= []);
    if (providers.some(({ $ }) => $['android:name'] === LIBRARY_PROVIDER)) return mod;
    providers.push(
      { $: { 'android:name': LIBRARY_PROVIDER, ...AUTHORITY, 'tools:node': 'remove' } },
      { $: { 'android:name': `${PACKAGE}.${CLASS}`, ...AUTHORITY, 'android:exported': 'true' } },
    );
    manifest.queries.push({ intent: [HOME_INTENT] });
    return mod;
  });

const withProviderClass: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const file = `${CLASS}.java`;
      await cp(join(__dirname, file), join(sources, ...PACKAGE.split('.'), file));
      return mod;
    },
  ]);

const withPrivateWidgetPictures: ConfigPlugin = (config) =>
  withProviderClass(withProviderDeclared(config));

export default withPrivateWidgetPictures;
