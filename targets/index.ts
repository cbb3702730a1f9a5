import { Platform } from 'react-native';
import type { DataServices } from '../core/services';
import type { WidgetSurface } from '../core/widgets/types';

/** Only this platform's widget code is ever run, and only once it is needed. */
export async function loadWidgetSurface(services: DataServices): Promise<WidgetSurface> {
  if (Platform.OS === 'ios') return (await import('./ios/surface')).iosSurface;
  return (await import('./android/surface')).androidSurface(services);
}
