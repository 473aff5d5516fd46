import { readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { describe, expect } from 'vitest';
import { connectClient, migrateDatabase } from '../../src/database/migrate-database';
import { scans } from '../../src/scans/tables';
import { createTemporaryDatabase } from '../support/database-admin';
import { test as serverTest } from '../support/fixtures';
import { readAllRows } from '../support/inspect-database';
import { createTestApp } from '../support/test-app';
import { signInUser, TestUser } from '../support/test-user';

const test = serverTest.extend('unmigrated', async ({ storage }, { onCleanup }) => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  const server = await createTestApp({ ...storage, databaseUrl: database.url });
  onCleanup(() => server.close().then(database.drop));
  return { ...server, databaseUrl: database.url };
});

test('three instances can migrate an empty database at once', async ({ unmigrated }) => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(unmigrated.databaseUrl)));

  expect(await (await signInUser(unmigrated)).getScanCount()).toBe(0);
});

test('the migrations match the table definitions', async () => {
  const tableModules = import.meta.glob('../../src/*/tables.ts', { eager: true });
  const snapshots = import.meta.glob('../../migrations/meta/*_snapshot.json', {
    eager: true,
    import: 'default',
  });
  const tables = Object.assign({}, ...Object.values(tableModules));
  const currentSnapshot = generateDrizzleJson(tables, undefined, undefined, 'snake_case');

  expect(await generateMigration(Object.values(snapshots).at(-1), currentSnapshot)).toEqual([]);
});

test('a failed connection names DATABASE_URL', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  await database.drop();

  await expect(connectClient(database.url)).rejects.toThrow(/does not exist.*DATABASE_URL/);
});

describe('the database of migration 0001', () => {
  test.beforeEach(async ({ unmigrated }) => {
    await unmigrated.database.$client.query(
      await readFile(new URL('fixtures/0001.sql', import.meta.url), 'utf8'),
    );
  });

  test('keeps every row', async ({ unmigrated }) => {
    const expectedRows = await readAllRows(unmigrated.database);
    expect(Object.values(expectedRows)).not.toContainEqual([]);

    await migrateDatabase(unmigrated.databaseUrl);

    expect(await readAllRows(unmigrated.database)).toMatchObject(expectedRows);
  });

  test('keeps only the revocations and replacements of purchases without an owner', async ({
    unmigrated,
  }) => {
    await unmigrated.database.$client.query(`insert into purchases values
      ('app_store', 'refunded', null, 'pro_lifetime', 'revoked', null, null, null, now(), null, false),
      ('play_store', 'new', null, 'pro_yearly', 'purchased', null, null, null, now(), 'old', false)`);

    await migrateDatabase(unmigrated.databaseUrl);

    expect(await readAllRows(unmigrated.database)).toMatchObject({
      purchases: [{ user_id: expect.any(String) }],
      revoked_purchases: [{ store_purchase_id: 'refunded' }],
      replaced_purchases: [{ store_purchase_id: 'old' }],
    });
  });

  test('is readable through the API', async ({ unmigrated }) => {
    await migrateDatabase(unmigrated.databaseUrl);

    const [scan] = await unmigrated.database.select().from(scans);
    const user = new TestUser(unmigrated, scan.userId, 'parent@example.com', 'fixture-token');
    expect(await user.syncChanges()).toMatchObject({
      parts: [
        { name: 'bottle cap', deletedAt: null },
        { name: 'Élastique', deletedAt: '2027-01-01T00:01:00.000Z' },
      ],
      activeProjects: [{ note: 'It stood up!', measurements: [24.5, 31] }],
      projects: [{ title: 'Cup Tower' }],
    });
    expect((await user.sendRequest('GET', '/v1/toy-rescues')).json()).toMatchObject([
      { toyName: 'pull-back car' },
    ]);
    expect((await user.sendRequest('POST', '/v1/analyze-scan', scan)).json().items).toHaveLength(5);
  });
});
