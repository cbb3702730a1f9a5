/** The user's settings and places, as screens read them. */
import { useEffect, useState } from 'react';
import { readForLaunch } from '../core/launch';
import { activePlace, placesOf } from '../core/places/savedPlaces';
import { changeSettings, settingsOf, type Settings } from '../core/settings';
import { useObservable } from './observable';
import { useServices } from './services';

export const useSettings = () => useObservable(settingsOf(useServices()).value);
export const usePlaces = () => useObservable(placesOf(useServices()).value);
export const useUnits = () => useSettings().units;
export const useActivePlace = () => activePlace(usePlaces(), useSettings().activePlaceId);

export function useChangeSettings() {
  const services = useServices();
  return (changes: Partial<Settings>) => {
    services.device.haptic('selection');
    return changeSettings(services, changes);
  };
}

/** The first read of the store, which no screen may run ahead of. */
export function useFirstRead() {
  const services = useServices();
  const [status, setStatus] = useState<'reading' | 'done' | 'failed'>('reading');
  useEffect(() => {
    if (status !== 'reading') return;
    readForLaunch(services).then(
      () => setStatus('done'),
      () => setStatus('failed'),
    );
  }, [services, status]);
  return { status, retry: () => setStatus('reading') };
}

/** Whether the store has refused a change, which then lives in memory until a save works. */
export function useUnsavedChanges() {
  const services = useServices();
  const [settings, places] = [settingsOf(services), placesOf(services)];
  const areSettingsUnsaved = useObservable(settings.isUnsaved);
  const arePlacesUnsaved = useObservable(places.isUnsaved);
  return {
    hasUnsaved: areSettingsUnsaved || arePlacesUnsaved,
    saveAgain: () => Promise.all([settings.save(), places.save()]),
  };
}
