import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import { connectClient } from '../../src/database/migrate-database';
import { expectError } from '../support/assertions';
import { buildPart } from '../support/builders';
import { createTemporaryDatabase } from '../support/database-admin';
import { test } from '../support/fixtures';
import { countBlockedQueries } from '../support/inspect-database';
import { createTestApp, type TestApp } from '../support/test-app';

/** Blocks the request on the profile lock, then terminates every connection of `server`. */
async function terminateConnectionsDuring(
  { database }: TestApp,
  sendRequest: () => Promise<LightMyRequestResponse>,
): Promise<LightMyRequestResponse> {
  const client = await connectClient(database.$client.options.connectionString);
  try {
    await client.query('begin; select from profiles for no key update');
    const pendingResponse = sendRequest();
    await expect.poll(() => countBlockedQueries(database)).toBe(1);
    await client.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
        and backend_type = 'client backend'`);
    return await pendingResponse;
  } finally {
    await client.end();
  }
}

test('a sync whose connection is terminated returns 503 and keeps the acknowledged rows', async ({
  server,
  user,
}) => {
  const { parts, cursor } = await user.syncChanges({ parts: [buildPart()] });

  const response = await terminateConnectionsDuring(server, () =>
    user.sendRequest('POST', '/v1/sync', { cursor, changes: { parts: [buildPart()] } }),
  );

  expectError(response, 'storage_unavailable', 'database');
  expect(await user.syncChanges()).toMatchObject({ cursor, parts });
});

test('a scan whose connection is terminated returns 503 and is not counted', async ({
  server,
  user,
}) => {
  const body = { id: randomUUID(), imageKey: await user.uploadPhoto('scan') };

  const response = await terminateConnectionsDuring(server, () =>
    user.sendRequest('POST', '/v1/analyze-scan', body),
  );

  expectError(response, 'storage_unavailable', 'database');
  expect(await user.getScanCount()).toBe(0);
});

test('the pool still serves requests after more terminations than it has connections', async ({
  server,
  user,
}) => {
  const changes = { parts: [buildPart()] };
  for (let cutCount = 0; cutCount <= server.database.$client.options.max; cutCount += 1) {
    await terminateConnectionsDuring(server, () =>
      user.sendRequest('POST', '/v1/sync', { cursor: 0, changes }),
    );
  }

  expect(await user.syncChanges(changes)).toMatchObject(changes);
});

test('a refused connection returns 503 and not 401, which would sign the device out', async ({
  storage,
  user,
  onTestFinished,
}) => {
  const droppedDatabase = await createTemporaryDatabase({ isMigrated: false });
  await droppedDatabase.drop();
  const server = await createTestApp({ ...storage, databaseUrl: droppedDatabase.url });
  onTestFinished(() => server.close());

  expectError(
    await user.connectTo(server).sendRequest('GET', '/v1/profile'),
    'storage_unavailable',
  );
});
