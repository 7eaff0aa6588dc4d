import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker holds up to 34 of PostgreSQL's 100 default connections.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/test/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{backend,dev}/test/**/*.test.ts'],
          globalSetup: 'backend/test/support/globalSetup.ts',
          // Files share loaded modules, and each still starts its own server and database.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
