import pg from 'pg';
import type { Database } from '../../src/database/database';

/** Returns every row of every application table, by table name. */
export async function readAllRows({ $client: pool }: Database): Promise<Record<string, object[]>> {
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowsByTableName: Record<string, object[]> = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`select * from ${pg.escapeIdentifier(tablename)}`);
    rowsByTableName[tablename] = rows;
  }
  return rowsByTableName;
}

/** Counts this database's queries that are waiting for a lock. */
export async function countBlockedQueries({ $client: pool }: Database): Promise<number> {
  const { rows } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}
