import { readFile } from 'node:fs/promises';
import { activeProjectSchema, partSchema, projectSchema } from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { profileValue } from '../../src/account/profile-cache';
import type { LocalDatabase } from '../../src/platform/local-database';
import { Replica } from '../../src/storage';
import { photos } from '../../src/storage/schema';
import { MemoryDatabases } from '../fakes/memory-databases';

const USER_ID = 'user';
const fixtureSql = await readFile(
  new URL('fixtures/database-version-1.sql', import.meta.url),
  'utf8',
);

async function openReplica(initialSql = '') {
  const databases = new MemoryDatabases();
  const database = await databases.openDatabase(USER_ID);
  databases.clientsByUserId.get(USER_ID)?.run(initialSql);
  return new Replica(database, { now: () => new Date() });
}

function listColumns(database: LocalDatabase) {
  return database.all(
    `SELECT tables.name AS table_name, columns.*
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     ORDER BY table_name, columns.name`,
  );
}

describe('a version 1 database after migration', () => {
  it('has the columns of a new database', async () => {
    const [migratedReplica, newReplica] = [await openReplica(fixtureSql), await openReplica()];

    expect(listColumns(migratedReplica.connection.database)).toEqual(
      listColumns(newReplica.connection.database),
    );
  });

  it('keeps its parts', async () => {
    const parts = (await openReplica(fixtureSql)).parts.listRows();

    const quantitiesByName = Object.fromEntries(
      parts.map(({ name, quantity }) => [name, quantity]),
    );
    expect(quantitiesByName).toEqual({ Élastique: 4, straw: 9, marble: 3 });
    expect(parts).toEqual(partSchema.array().parse(parts));
  });

  it('keeps its outbox', async () => {
    const replica = await openReplica(fixtureSql);

    expect(replica.listEntries()).toMatchObject([
      { row: { name: 'marble' }, rejectionCode: 'part_limit_reached' },
      { row: { name: 'straw', quantity: 9 }, rejectionCode: null },
      { row: { name: 'cork', deletedAt: '2027-01-15T12:01:00.000Z' }, rejectionCode: null },
      { row: { status: 'completed' }, rejectionCode: null },
    ]);
  });

  it('keeps its completed project and the index of its photo', async () => {
    const replica = await openReplica(fixtureSql);
    const [activeProject] = replica.activeProjects.listRows();

    expect(activeProject).toMatchObject({ note: 'It stood up!', measurements: [25, 41.5] });
    expect(activeProject).toEqual(activeProjectSchema.parse(activeProject));
    expect(replica.connection.database.select().from(photos).all()).toMatchObject([
      { imageKey: activeProject.photoKey },
    ]);
  });

  it('keeps its guide', async () => {
    const replica = await openReplica(fixtureSql);
    const project = replica.projects.findProject(replica.activeProjects.listRows()[0].projectId);

    expect(project?.title).toBe('Cup Tower');
    expect(project).toEqual(projectSchema.parse(project));
  });

  it('keeps its Profile, cursor and clock offset', async () => {
    const replica = await openReplica(fixtureSql);

    expect(replica.values.getValue(profileValue)?.email).toBe('parent@example.com');
    expect(replica.getCheckpoint()).toMatchObject({ cursor: 4, clockOffsetMs: 1500 });
  });
});
