import { hash, randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import {
  connectClient,
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
  runWithSchemaLock,
} from '../../src/database/migrate-database';
import { StartupError } from '../../src/startup-error';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kids_stem';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function readDatabaseUrl(): string {
  const path = fileURLToPath(new URL('../../../../.env', import.meta.url));
  const { parsed: fileVariables } = dotenv.config({ path, processEnv: {}, quiet: true });
  return process.env.DATABASE_URL || fileVariables?.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

async function createMissingDatabase(client: pg.Client, name: string, templateName = 'template1') {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  if (rowCount) return;
  await client
    .query(`create database ${pg.escapeIdentifier(name)} template ${templateName}`)
    .catch((cause: Error) => {
      const message = `The role in DATABASE_URL cannot create database ${name}: ${cause.message}`;
      throw new StartupError(message, { cause });
    });
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runWithSchemaLock(getMaintenanceUrl(databaseUrl), (client) =>
    createMissingDatabase(client, name),
  );
}

/** The name holds a hash of the migrations, so that runs share a template until they change. */
async function prepareMigratedTemplate(client: pg.Client, databaseUrl: string): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const name = `kids_stem_template_${hash('sha256', JSON.stringify(migrations)).slice(0, 12)}`;
  await createMissingDatabase(client, name);
  await migrateDatabase(replaceDatabaseName(databaseUrl, name));
  return name;
}

/** Creates a database on the server of DATABASE_URL, as a clone of the migrated template. */
export async function createTemporaryDatabase({
  isMigrated = true,
} = {}): Promise<TemporaryDatabase> {
  const databaseUrl = readDatabaseUrl();
  const name = `kids_stem_test_${randomBytes(8).toString('hex')}`;
  await runWithSchemaLock(getMaintenanceUrl(databaseUrl), async (client) => {
    const templateName = isMigrated
      ? await prepareMigratedTemplate(client, databaseUrl)
      : undefined;
    await createMissingDatabase(client, name, templateName);
  });

  return {
    url: replaceDatabaseName(databaseUrl, name),
    async drop() {
      const client = await connectClient(getMaintenanceUrl(databaseUrl));
      await client.query(`drop database ${name} with (force)`).finally(() => client.end());
    },
  };
}
