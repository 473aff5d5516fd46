import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type LocalDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** One SQLite database per account. */
export interface LocalDatabases {
  /** Creates an empty database when the account has none. */
  openDatabase(userId: string): Promise<LocalDatabase>;
  deleteDatabase(userId: string): Promise<void>;
}
