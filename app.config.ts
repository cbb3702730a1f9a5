import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BUNDLE_ID = 'app.plainair';
const ICON_GROUND = '#0B6E6B';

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
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ICON_GROUND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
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
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
