import type { LocalDatabase, LocalDatabases } from '@kids-stem/mobile/src/platform/local-database';
import { drizzle } from 'drizzle-orm/sql-js';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** sql.js databases in memory, copied to IndexedDB after each task that runs a query. */
export function createBrowserDatabases(): LocalDatabases {
  const databasesByUserId = new Map<string, LocalDatabase>();
  return {
    async openDatabase(userId) {
      const database =
        databasesByUserId.get(userId) ?? (await loadDatabase(formatStorageKey(userId)));
      databasesByUserId.set(userId, database);
      return database;
    },

    async deleteDatabase(userId) {
      databasesByUserId.delete(userId);
      await del(formatStorageKey(userId));
    },
  };
}

function formatStorageKey(userId: string): string {
  return `databases/${userId}`;
}

async function loadDatabase(storageKey: string): Promise<LocalDatabase> {
  const { Database } = await initSqlJs();
  const connection = new Database(await get<Uint8Array>(storageKey));
  let isSaveScheduled = false;

  // Transactions are synchronous, so a microtask always sees committed data.
  function scheduleSave(): void {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    queueMicrotask(() => {
      isSaveScheduled = false;
      void set(storageKey, connection.export());
    });
  }

  return drizzle(connection, { logger: { logQuery: scheduleSave } });
}
