import { useSyncExternalStore } from 'react';
import type { Observable } from '../core/observable';

/** The current value. It draws the caller again when that changes. */
export const useObservable = <T>({ subscribe, get }: Observable<T>) =>
  useSyncExternalStore(subscribe, get);
