/** The real services, as a phone provides them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import type { Services } from '../core/services';
import type { WidgetSurface } from '../core/widgets/types';
import { device } from './device';
import { files } from './files';
import { geocoder, locator } from './location';
import { identifiedFetch, watchConnectivity } from './network';
import { widgetHost } from './widgets';

/** MapLibre loads when a map is first drawn. With `lazy`, Suspense would hold it back for 300 ms. */
const MapView: Services['MapView'] = (props) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  createElement(require('./NativeMap').default, props);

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
    MapView,
    widgets: widgetHost(() => loadWidgets(services)),
  };
  return services;
}
