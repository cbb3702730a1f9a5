import { register } from 'node:module';
import { pathToFileURL } from 'node:url';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

// Flows in live mode answer from the sample world, which reads the bundled towns.
register('./test/support/jsonImports.mjs', pathToFileURL(__filename));

const port = Number(process.env.PREVIEW_PORT ?? 8099);

/** These walk every screen and are slow, so CI runs them beside `npm test`. */
const AUDITS = ['accessibility.spec.ts', 'phoneLayout.spec.ts'];

export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'flows', testIgnore: AUDITS },
    { name: 'audits', testMatch: AUDITS },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A zone that no US place has, so any use of the phone's own zone shows.
    timezoneId: 'Asia/Tokyo',
    launchOptions,
  },
  webServer: { command: `sirv dev/dist --single --dev --quiet --port ${port}`, port },
});
