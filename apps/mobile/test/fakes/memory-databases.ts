import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { LocalDatabases } from '../../src/platform/local-database';

/** Real SQLite in memory. Pass the same instance to a second launch to simulate a restart. */
export class MemoryDatabases implements LocalDatabases {
  readonly clientsByUserId = new Map<string, Database>();
  /** Every SQL statement that ran, oldest first. */
  readonly statements: string[] = [];

  async openDatabase(userId: string) {
    const sqlite = await initSqlJs();
    const client: Database = this.clientsByUserId.get(userId) ?? new sqlite.Database();
    this.clientsByUserId.set(userId, client);
    return drizzle(client, {
      logger: { logQuery: (statement) => this.statements.push(statement) },
    });
  }

  async deleteDatabase(userId: string) {
    this.clientsByUserId.get(userId)?.close();
    this.clientsByUserId.delete(userId);
  }

  /** While `isReadOnly` is true, every write to an open database throws, as on a full disk. */
  setReadOnly(isReadOnly: boolean) {
    for (const client of this.clientsByUserId.values()) {
      client.run(`PRAGMA query_only = ${isReadOnly}`);
    }
  }
}
