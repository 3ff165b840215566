import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{rules,api,adapters}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // Each file has its own server and database, so a worker can import the server once.
    isolate: false,
    // PostgreSQL allows 100 connections by default, and each server uses up to 15.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    // Far from India, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
