import assert from 'node:assert/strict';
import type { z } from 'zod';
import { buildApp } from '../../src/build-app';
import { loadCatalog } from '../../src/catalog/load-catalog';
import { DEFAULT_CONFIG, type AppConfig } from '../../src/config';
import { closeDatabase, createDatabase, type Database } from '../../src/database/database';
import type { AppDependencies } from '../../src/dependencies';
import type { App } from '../../src/http/create-server';
import { DiskMediaStore } from '../../src/media/media-store';
import { FakeClock } from '../fakes/fake-clock';
import { FakeMailer } from '../fakes/fake-mailer';
import { FakeRecognizer } from '../fakes/fake-recognizer';
import type { TestStorage } from './test-storage';

export const TEST_CONFIG: AppConfig = {
  ...DEFAULT_CONFIG,
  publicUrl: 'http://localhost',
  signingSecret: 'test-signing-secret-of-32-characters',
  signInLimits: {
    codeRequestsPerEmail: Infinity,
    codeRequestsPerIp: Infinity,
    verificationsPerIp: Infinity,
  },
  logLevel: 'silent',
};

export interface TestAppOverrides extends Partial<Omit<AppDependencies, 'config' | 'database'>> {
  config?: Partial<AppConfig>;
}

/** One server instance. `clock`, `mailer` and `recognizer` are its default fakes. */
export interface TestApp {
  app: App;
  dependencies: AppDependencies;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  recognizer: FakeRecognizer;
  /** Listens on an ephemeral loopback port and returns its URL, which signed URLs then use. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

/** Turns a response that its schema rejects, or that has an undeclared field, into a 500. */
function enforceResponseSchemas(app: App): void {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (schema) assert.deepEqual(payload, schema.parse(payload));
    return payload;
  });
}

export async function createTestApp(
  storage: Omit<TestStorage, 'remove'>,
  overrides: TestAppOverrides = {},
): Promise<TestApp> {
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    recognizer: new FakeRecognizer(),
  };
  const config = { ...TEST_CONFIG, ...overrides.config };
  const database = createDatabase(storage.databaseUrl);
  const dependencies: AppDependencies = {
    catalog: await loadCatalog(storage.catalogDirectory),
    mediaStore: new DiskMediaStore(storage.mediaDirectory),
    purchaseVerifiers: {},
    ...fakes,
    ...overrides,
    config,
    database,
  };
  const app = await buildApp(dependencies);
  enforceResponseSchemas(app);

  return {
    app,
    dependencies,
    database,
    ...fakes,
    async listen() {
      config.publicUrl = await app.listen({ host: '127.0.0.1', port: 0 });
      return config.publicUrl;
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await closeDatabase(database);
    },
  };
}
