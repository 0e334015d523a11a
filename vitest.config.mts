import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test file starts its own server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules', 'test/{browser,bundles,native}'],
          setupFiles: ['test/support/setup.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      { test: { name: 'bundles', include: ['test/bundles/*.test.ts'], testTimeout: 900_000, hookTimeout: 900_000 } },
    ],
  },
});
