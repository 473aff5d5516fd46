import { test as baseTest } from 'vitest';
import { createTestApp, type TestApp, type TestAppOverrides } from './test-app';
import { createTestStorage, type TestStorage } from './test-storage';
import { signInUser, type TestUser } from './test-user';

interface Fixtures {
  /** One database and media directory for each test file. */
  storage: TestStorage;
  /** Starts an instance on `storage` that closes after the test. */
  startServer: (overrides?: TestAppOverrides) => Promise<TestApp>;
  server: TestApp;
  /** A new account on the free plan. */
  user: TestUser;
  /** A new account on the lifetime plan. */
  proUser: TestUser;
}

export const test = baseTest.extend<Fixtures>({
  storage: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, use) => {
      const storage = await createTestStorage();
      await use(storage);
      await storage.remove();
    },
    { scope: 'file' },
  ],
  startServer: async ({ storage }, use) => {
    const servers: TestApp[] = [];
    await use(async (overrides) => {
      const server = await createTestApp(storage, overrides);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  server: async ({ startServer }, use) => use(await startServer()),
  user: async ({ server }, use) => use(await signInUser(server)),
  proUser: async ({ server }, use) => use(await signInUser(server, { plan: 'pro_lifetime' })),
});
