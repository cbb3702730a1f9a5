/** The app's side of the widgets. Their code loads only once the screen has what it needs. */
import { useEffect } from 'react';
import type { WidgetServices } from '../core/services';
import { cacheOf } from '../core/storage/cache';
import { pause } from '../core/waiting';
import { useObservable } from './observable';
import { useIsInForeground, useIsOnline, useServices } from './services';
import { usePlaces, useSettings } from './userData';

const QUIET_MS = 700;

/** Resolves once no screen has been waiting for data for a moment. */
async function screensIdle(services: WidgetServices, signal: AbortSignal) {
  const isLoading = () => cacheOf(services).client.isFetching({ type: 'active' }) > 0;
  for (;;) {
    const wasLoading = isLoading();
    await pause(QUIET_MS, signal);
    if (!wasLoading && !isLoading()) return;
  }
}

async function refillWhenIdle(services: WidgetServices, signal: AbortSignal) {
  await screensIdle(services, signal);
  const { refillWidgets } = await import('../core/widgets/refill');
  await Promise.all([refillWidgets(services), services.widgets.scheduleRefills()]);
}

/** The user is about to see the widgets, and there is no time left to fetch. */
const writeOnLeaving = async (services: WidgetServices) =>
  (await import('../core/widgets/write')).writeWidgets(services);

/** A component, so that what it watches draws nothing else again. */
export function WidgetRefill(): null {
  const services = useServices();
  const isOn = useObservable(services.widgets.isOn);
  const [isInForeground, isOnline, places] = [useIsInForeground(), useIsOnline(), usePlaces()];
  const { activePlaceId, units, appearance, nerdReadings } = useSettings();
  const shownSettings = [activePlaceId, units, appearance, ...nerdReadings].join();

  useEffect(() => {
    if (!isOn) return;
    const superseded = new AbortController();
    const work = isInForeground
      ? refillWhenIdle(services, superseded.signal)
      : writeOnLeaving(services);
    // A widget's failure is no concern of the app's, and the widget shows its data's age.
    work.catch(() => undefined);
    return () => superseded.abort();
  }, [services, isOn, isInForeground, isOnline, places, shownSettings]);
  return null;
}
