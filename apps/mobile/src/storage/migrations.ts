import type { LocalDatabase } from '../platform/local-database';

/**
 * Entry N holds the statements that upgrade `user_version` N to N + 1. Never edit a released entry.
 * JSON columns are read without validation, so a new field of a stored entity needs an entry too.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE server_rows (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      row_json TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    )`,
    `CREATE TABLE outbox (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      row_json TEXT NOT NULL,
      device_time_ms INTEGER NOT NULL,
      ancestor_times_json TEXT NOT NULL,
      rejection_code TEXT,
      PRIMARY KEY (entity, id)
    )`,
    'CREATE TABLE projects (id TEXT PRIMARY KEY NOT NULL, project_json TEXT NOT NULL)',
    `CREATE TABLE photos (
      image_key TEXT PRIMARY KEY NOT NULL,
      kind TEXT NOT NULL,
      stored_at_ms INTEGER NOT NULL
    )`,
    'CREATE TABLE stored_values (key TEXT PRIMARY KEY NOT NULL, value_json TEXT NOT NULL)',
  ],
];

export function migrateDatabase(database: LocalDatabase): void {
  const [pragma] = database.all<{ user_version: number }>('PRAGMA user_version');
  const statements = MIGRATIONS.slice(pragma?.user_version).flat();
  if (statements.length === 0) return;

  database.transaction((transaction) => {
    for (const statement of statements) transaction.run(statement);
    transaction.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
