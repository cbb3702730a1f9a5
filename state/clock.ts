import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useServices } from './services';

const TICK_MS = 30_000;

/** The time, for what is worked out as it is shown. It draws the caller again as time passes. */
export function useNow(): number {
  const { now } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now();
}
