import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesProvider, type Services } from './state/services';

/** Runs the app on the services that an entry hands in. */
export function start(services: Services): void {
  const routes = require.context('./app');
  registerRootComponent(function Plainair() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
