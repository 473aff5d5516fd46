import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { LocalDatabases } from '../local-database';

export function createNativeDatabases(): LocalDatabases {
  const connectionsByUserId = new Map<string, SQLiteDatabase>();
  return {
    async openDatabase(userId) {
      const connection = connectionsByUserId.get(userId) ?? (await openConnection(userId));
      connectionsByUserId.set(userId, connection);
      return drizzle(connection);
    },

    async deleteDatabase(userId) {
      // expo-sqlite refuses to delete a database that is open or absent.
      const connection = connectionsByUserId.get(userId) ?? (await openConnection(userId));
      connectionsByUserId.delete(userId);
      await connection.closeAsync();
      await deleteDatabaseAsync(formatDatabaseName(userId));
    },
  };
}

async function openConnection(userId: string): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(formatDatabaseName(userId));
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return connection;
}

function formatDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}
