/** `npm run check:live`. This is the only script that reaches the real services. */
import { checkLive } from './check';

void checkLive(process.argv.slice(2).join(' '), {
  fetch,
  now: Date.now,
  contact: process.env.EXPO_PUBLIC_CONTACT || 'app.plainair',
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  print: console.log,
  // The cache's timers would keep Node running for half an hour.
}).then(process.exit);
