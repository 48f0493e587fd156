import { defineConfig } from 'vitest/config';

// The limits only catch a hang. No test measures time.
const patient = { testTimeout: 180_000, hookTimeout: 300_000 };

export default defineConfig({
  test: {
    globalSetup: 'scripts/before-tests.js',
    projects: [
      { test: { ...patient, name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      { test: { ...patient, name: 'server', include: ['apps/server/test/**/*.test.ts'] } },
      {
        test: {
          ...patient,
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
