import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // A zone that no US place has, so any use of the phone's own zone shows.
    env: { TZ: 'Asia/Tokyo' },
    setupFiles: ['test/support/seed.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
  },
});
