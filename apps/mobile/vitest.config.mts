import { defineProject } from 'vitest/config';

// Only the data layer runs in Vitest. Jest runs every test that needs React Native.
export default defineProject({
  test: {
    name: 'mobile-data',
    include: ['test/data/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
