import { defineProject } from 'vitest/config';

// Vitest runs the app config, the data layer and pure logic. Jest runs what needs React Native.
export default defineProject({
  test: {
    name: 'mobile',
    include: ['test/{config,data,logic}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
