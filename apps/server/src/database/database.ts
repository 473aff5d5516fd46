import { memoizeByIdentity } from '@kids-stem/domain';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { ApiError } from '../http/api-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The connection pool, or the connection of a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: pg.Pool };

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits 'error', which would
  // terminate the process without a listener.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Returns a getter that builds a prepared statement once for each Queryable. */
export function defineStatement<Statement>(
  prepareStatement: (database: Queryable) => Statement,
): (database: Queryable) => Statement {
  return memoizeByIdentity(prepareStatement);
}

const getConnection = memoizeByIdentity((client: pg.PoolClient): Queryable =>
  drizzle({ client, casing: 'snake_case' }),
);

/**
 * Use this instead of `database.transaction`, which leaks its connection when BEGIN fails and
 * cannot reuse the statements of `defineStatement`.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ApiError('storage_unavailable', 'the database connection failed', { cause });
  });
  try {
    const connection = getConnection(client);
    return await connection.transaction(() => runQueries(connection));
  } finally {
    client.release();
  }
}
