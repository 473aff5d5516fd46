import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartupError } from '../startup-error';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const SCHEMA_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens one connection outside the pool. Throws a StartupError that names DATABASE_URL. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const address = `${client.user}@${client.host}:${client.port}`;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${address} (${cause.message || cause.code}). ` +
        'Check that it is running and that DATABASE_URL has its address, role and password.',
      { cause },
    );
  });
  return client;
}

/** Runs `changeSchema` under an advisory lock, so that concurrent processes run it in sequence. */
export async function runWithSchemaLock(
  databaseUrl: string,
  changeSchema: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_ID]);
    await changeSchema(client);
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithSchemaLock(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
