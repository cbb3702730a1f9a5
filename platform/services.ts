/** The real services, as a phone provides them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { lazy } from 'react';
import type { Services } from '../core/services';
import type { WidgetSurface } from '../core/widgets/types';
import { device } from './device';
import { files } from './files';
import { geocoder, locator } from './location';
import { identifiedFetch, watchConnectivity } from './network';
import { widgetHost } from './widgets';

export function phoneServices(loadWidgets: (services: Services) => Promise<WidgetSurface>) {
  const services: Services = {
    fetch: identifiedFetch,
    now: () => Date.now(),
    connectivity: watchConnectivity(),
    store: AsyncStorage,
    files,
    device,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
    locator,
    geocoder,
    MapView: lazy(() => import('./NativeMap')),
    widgets: widgetHost(() => loadWidgets(services)),
  };
  return services;
}
