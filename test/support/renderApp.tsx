/** Renders the app's real routes on in-memory services and sample weather. */
import { renderRouter } from 'expo-router/testing-library';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { ServicesProvider } from '../../state/services';
import { SPRINGFIELD, storeOf } from './places';
import { SAMPLE_NOW } from './preview';
import { testServices } from './services';

const now = () => SAMPLE_NOW;

export async function renderApp(path, { places = [SPRINGFIELD], settings, ...overrides } = {}) {
  const services = testServices({
    now,
    fetch: sampleFetch({ now, scenario: 'rainLater' }),
    store: storeOf(places, settings),
    ...overrides,
  });
  await renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  return services;
}
