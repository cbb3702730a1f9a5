/** The time bar's thumb: dragging, stepping and playing. */
import { useEffect, useState } from 'react';
import {
  nearestAvailable,
  nextAvailable,
  PRESENT_INDEX,
  type TimeStep,
} from '../../core/map/weather/timeline';

const STEP_MS = 450;

/** `chosen` is null until the thumb is first moved. It is held apart, as loading depends on it. */
export function useThumb() {
  const [{ chosen, playing }, set] = useState({ chosen: null as number | null, playing: false });
  return { wanted: chosen ?? PRESENT_INDEX, isResting: chosen === null, playing, set };
}

export function usePlayback(
  { wanted, isResting, playing, set }: ReturnType<typeof useThumb>,
  steps: readonly TimeStep[],
  canLeave: (index: number) => boolean,
) {
  const index = nearestAvailable(steps, wanted);
  const next = nextAvailable(steps, index, 1);
  const isAdvancing = playing && canLeave(index);
  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => set({ chosen: next ?? index, playing: next !== null }), STEP_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, index, next, set]);

  const stopAt = (chosen: number) => set({ chosen, playing: false });
  return {
    index,
    playing,
    setIndex: (to: number) => stopAt(nearestAvailable(steps, to)),
    stepBy: (direction: number) => stopAt(nextAvailable(steps, index, direction) ?? index),

    /** Carries on after a pause, and otherwise plays from the start. */
    togglePlay() {
      if (playing) return stopAt(index);
      const start = isResting || next === null ? nearestAvailable(steps, 0) : index;
      set({ chosen: start, playing: true });
    },
  };
}
