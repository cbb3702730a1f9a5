import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { Observable } from '../core/observable';
import type { Connectivity } from '../core/services';
import { withUserAgent } from '../core/sources/userAgent';
import { device } from './device';

const contact = process.env.EXPO_PUBLIC_CONTACT || Constants.expoConfig?.ios?.bundleIdentifier;

export const identifiedFetch = withUserAgent(fetch, device.appVersion, contact ?? '');

export function watchConnectivity(): Connectivity {
  // Left on, NetInfo's reachability test would keep calling a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = new Observable(true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.set(isConnected !== false));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
