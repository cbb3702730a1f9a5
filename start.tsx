import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { ServicesProvider, type Services } from './state/services';

/** Runs the app on the services that an entry hands in. */
export function start(services: Services): void {
  // The router's first view would hide the splash, and it mounts before the shell's code has run.
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(function Plainair() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
