/** Puts the services and their cache in reach of every screen. */
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../core/services';
import { cacheOf } from '../core/storage/cache';

export type { Services };

const ServicesContext = createContext<Services | null>(null);

export interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  // These make stale data refresh on return to the foreground and when the connection returns.
  useEffect(() => {
    const { connectivity } = services;
    const reportConnection = () => onlineManager.setOnline(connectivity.isOnline());
    reportConnection();
    const unsubscribe = connectivity.subscribe(reportConnection);
    // iOS may mount the screens in a launch for the background task, which must not locate the phone.
    focusManager.setFocused(AppState.currentState !== 'background');
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={cacheOf(services).client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

export const useIsInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
