import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Device } from '../core/services';

const LOW_MEMORY_BYTES = 3 * 1024 ** 3;

/** The user can do nothing about a missing haptic, browser or settings page. */
const tryQuietly = (attempt: Promise<unknown>) => void attempt.catch(() => undefined);

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '0',
  localeUnits: (getLocales()[0].measurementSystem ?? 'us') === 'us' ? 'us' : 'metric',
  isLowMemory: totalMemory !== null && totalMemory < LOW_MEMORY_BYTES,
  openLink: (url) => tryQuietly(openBrowserAsync(url)),
  openSystemSettings: () => tryQuietly(Linking.openSettings()),
  haptic: (kind) =>
    tryQuietly(kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light)),
};
