import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './database-admin';
import { writeFixtureCatalog } from './fixture-catalog';

/** The state that server instances share. */
export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  /** Holds the fixture catalog. */
  catalogDirectory: string;
  remove(): Promise<void>;
}

export async function createTestStorage(): Promise<TestStorage> {
  const database = await createTemporaryDatabase();
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'kids-stem-'));
  const catalogDirectory = path.join(rootDirectory, 'catalog');
  await writeFixtureCatalog(catalogDirectory);

  return {
    databaseUrl: database.url,
    mediaDirectory: path.join(rootDirectory, 'media'),
    catalogDirectory,
    async remove() {
      await Promise.all([database.drop(), rm(rootDirectory, { recursive: true })]);
    },
  };
}
