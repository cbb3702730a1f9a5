/** The device's place: finding it on request, and following it. */
import { useEffect, useState } from 'react';
import {
  followDevice,
  startFollowingDevice,
  stopFollowingDevice,
  type LocateOutcome,
} from '../core/places/devicePlace';
import { placesOf } from '../core/places/savedPlaces';
import { useIsInForeground, useServices } from './services';

/** Checks the permission and the position at launch and on each return to the foreground. */
export function useFollowDevice(onNoPlaceLeft: () => void): void {
  const services = useServices();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isInForeground) return;
    void followDevice(services).then((outcome) => {
      if (outcome === 'revoked' && placesOf(services).value.get().length === 0) onNoPlaceLeft();
    });
  }, [services, isInForeground, onNoPlaceLeft]);
}

export function useLocate() {
  const services = useServices();
  const [outcome, setOutcome] = useState<LocateOutcome | 'locating' | null>(null);
  return {
    isLocating: outcome === 'locating',
    outcome: outcome === 'locating' ? null : outcome,
    async locate() {
      setOutcome('locating');
      const result = await startFollowingDevice(services);
      setOutcome(result);
      return result;
    },
    stop() {
      setOutcome(null);
      return stopFollowingDevice(services);
    },
  };
}
