import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, Platform } from 'react-native';
import type { Device } from '../core/services';

const LOW_MEMORY_BYTES = 3 * 1024 ** 3;

/** The user can do nothing about a missing haptic, browser or settings page. */
const tryQuietly = (attempt: Promise<unknown>) => void attempt.catch(() => undefined);

/** On Android, only its own kinds follow the user's setting for touch feedback. */
const HAPTICS = Platform.select({
  android: {
    selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
    impact: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click),
  },
  default: {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  },
});

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '0',
  localeUnits: (getLocales()[0].measurementSystem ?? 'us') === 'us' ? 'us' : 'metric',
  isLowMemory: totalMemory !== null && totalMemory < LOW_MEMORY_BYTES,
  openLink: (url) => tryQuietly(openBrowserAsync(url)),
  openSystemSettings: () => tryQuietly(Linking.openSettings()),
  haptic: (kind) => tryQuietly(HAPTICS[kind]()),
  matchLook(appearance, pageColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    tryQuietly(setBackgroundColorAsync(pageColor));
  },
};
