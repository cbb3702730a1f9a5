/** The services of the browser preview: stand-ins, with the real network only in live mode. */
import { lazy } from 'react';
import type { Connectivity, Fetch, Services } from '../core/services';
import { version } from '../package.json';
import { dropCacheOfOtherWorlds, files, store } from './device/browserStorage';
import { sampleGeocoder, sampleLocator } from './device/sampleLocation';
import { changeOptions, isLive, options } from './options';
import { widgets } from './widgets/host';

const now = () => Date.now();
const liveFetch: Fetch = (url, init) => fetch(url, init);

/** The sample world is large, so it loads with the first request and not with the page. */
const standInFetch: Fetch = async (url, init) => {
  const { sampleFetch } = await import('./sources/sampleFetch');
  const { scenario, faults } = options.get();
  return sampleFetch({ now, scenario, faultOf: (source) => faults[source] })(url, init);
};

const connectivity: Connectivity = {
  isOnline: () => !options.get().isOffline && (navigator.onLine || !isLive),
  subscribe(onChange) {
    const unsubscribe = options.subscribe(onChange);
    const listening = new AbortController();
    addEventListener('online', onChange, { signal: listening.signal });
    addEventListener('offline', onChange, { signal: listening.signal });
    return () => {
      unsubscribe();
      listening.abort();
    };
  },
};

export function previewServices(): Services {
  dropCacheOfOtherWorlds(isLive ? 'live' : options.get().scenario);
  return {
    fetch: isLive ? liveFetch : standInFetch,
    now,
    connectivity,
    store,
    files,
    device: {
      appVersion: version,
      localeUnits: navigator.language.includes('-US') ? 'us' : 'metric',
      isLowMemory: false,
      openLink: (url) => void open(url, '_blank', 'noopener'),
      openSystemSettings: () => changeOptions({ isLocationGranted: true }),
      haptic() {},
      matchLook() {},
    },
    mapboxToken: (isLive && process.env.EXPO_PUBLIC_MAPBOX_TOKEN) || null,
    locator: sampleLocator(() => options.get().isLocationGranted),
    geocoder: sampleGeocoder,
    MapView: lazy(() => import('./map/BrowserMap')),
    widgets,
  };
}
