import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { Observable } from '../core/observable';
import type { Connectivity, Fetch } from '../core/services';
import { withUserAgent } from '../core/sources/userAgent';
import { device } from './device';

const contact = process.env.EXPO_PUBLIC_CONTACT || Constants.expoConfig?.ios?.bundleIdentifier;

/** A phone would keep any cookie that a service sets, and send it back with every request. */
const withoutCookies: Fetch = (url, options) => fetch(url, { ...options, credentials: 'omit' });

export const identifiedFetch = withUserAgent(withoutCookies, device.appVersion, contact ?? '');

export function watchConnectivity(): Connectivity {
  // Left on, NetInfo's reachability test would keep calling a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = new Observable(true);
  // `isConnected` is also false while the type is unknown, as it can be when Android starts the app.
  NetInfo.addEventListener(({ type }) => isOnline.set(type !== NetInfoStateType.none));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
