import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget as AndroidWidget } from 'react-native-android-widget';
import type { WidgetKind } from './core/widgets/types';
import { version } from './package.json';
import type { ReadingSlot } from './targets/ios/props';

const BUNDLE_ID = 'app.plainair';
const ICON_GROUND = '#0B6E6B';

/** The app fills in the list of places or readings. Until the user picks one, the widget follows the app. */
const widgetOption = (title: string, name: string) => ({
  title,
  type: 'enum',
  dynamic: true,
  values: [{ name, value: 'app' }],
  default: 'app',
});

const READING_OPTIONS = {
  first: widgetOption('First reading', 'As in Settings'),
  second: widgetOption('Second reading', 'As in Settings'),
  third: widgetOption('Third reading', 'As in Settings'),
  fourth: widgetOption('Fourth reading', 'As in Settings'),
} satisfies Record<ReadingSlot, object>;

const WIDGETS = Object.entries({
  Now: {
    label: 'Now',
    description: 'The temperature, and the forecast in one sentence.',
    families: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
  },
  RainSoon: {
    label: 'Rain soon',
    description: 'When the next rain or snow is due.',
    families: ['systemSmall', 'systemMedium'],
  },
  StateMap: {
    label: 'State map',
    description: 'Your state in 3D, with the newest radar.',
    families: ['systemMedium', 'systemLarge'],
  },
  NerdBoard: {
    label: 'Nerd board',
    description: 'Four readings that you pick.',
    families: ['systemSmall', 'systemMedium'],
  },
} satisfies Record<WidgetKind, object>);

const iosWidgets = WIDGETS.map(([name, { label, description, families }]) => ({
  name,
  displayName: label,
  description,
  ios: {
    supportedFamilies: families,
    contentMarginsDisabled: name === 'StateMap',
    initialLayout: './targets/ios/widgets.ts',
    configuration: {
      title: label,
      parameters: {
        place: widgetOption('Place', 'Active place'),
        ...(name === 'NerdBoard' && READING_OPTIONS),
      },
    },
  },
}));

const androidWidgets = WIDGETS.map(([name, { label, description }]): AndroidWidget => ({
  name,
  label,
  description,
  previewImage: `./assets/widgets/${name}.png`,
  minWidth: name === 'StateMap' ? '250dp' : '140dp',
  minHeight: '140dp',
  targetCellWidth: name === 'StateMap' ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable|configuration_optional',
  updatePeriodMillis: 30 * 60_000,
}));

const usedApi = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** expo-widgets always declares Live Activities, and expo-task-manager background fetch. We use neither. */
const withoutUnusedAbilities: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

const config: ExpoConfig = {
  name: 'Plainair',
  slug: 'plainair',
  scheme: 'plainair',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // Apple's codes for the app's own data, its app group's, timing, and checking for room.
      NSPrivacyAccessedAPITypes: [
        usedApi('UserDefaults', 'CA92.1', '1C8F.1'),
        usedApi('FileTimestamp', 'C617.1'),
        usedApi('SystemBootTime', '35F9.1'),
        usedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    // A cloud backup would hold the places and the phone's recent positions. iOS leaves them out too.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ICON_GROUND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#EDF1EF',
        dark: { backgroundColor: '#0D1618' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Plainair uses your location only to get your forecast from public weather services.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app is in English, and a mirrored layout would put the map's labels off their towns.
    ['expo-localization', { supportsRTL: false }],
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { widgets: androidWidgets }],
    './targets/android/plugin/withPrivateWidgetPictures',
  ],
};

export default withoutUnusedAbilities(config);
