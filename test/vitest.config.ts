import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{rules,api,adapters}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    // Far from India, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
