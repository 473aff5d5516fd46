import { and, eq, sql } from 'drizzle-orm';
import type { LocalDatabase } from '../platform/local-database';
import type { OutboxEntry } from './outbox-entry';
import { outbox, serverRows, type SyncedEntity, type SyncedRow } from './schema';

export interface RowRepository<Row extends SyncedRow> {
  readServerRows(): Row[];
  readEntries(): OutboxEntry<Row>[];
  upsertServerRow(row: Row): void;
  upsertEntry(entry: OutboxEntry<Row>): void;
  deleteEntry(id: string): void;
}

/** Returns the SQL access to the rows of `entity`. `Row` must be that entity's type. */
export function createRowRepository<Row extends SyncedRow>(
  database: LocalDatabase,
  entity: SyncedEntity,
): RowRepository<Row> {
  const rowValues = { entity, id: sql.placeholder('id'), row: sql.placeholder('row') };
  const serverRowUpsert = database
    .insert(serverRows)
    .values(rowValues)
    .onConflictDoUpdate({
      target: [serverRows.entity, serverRows.id],
      set: { row: sql`excluded.row_json` },
    })
    .prepare();
  const entryUpsert = database
    .insert(outbox)
    .values({
      ...rowValues,
      deviceTimeMs: sql.placeholder('deviceTimeMs'),
      ancestorTimesMs: sql.placeholder('ancestorTimesMs'),
      rejectionCode: sql.placeholder('rejectionCode'),
    })
    .onConflictDoUpdate({
      target: [outbox.entity, outbox.id],
      set: {
        row: sql`excluded.row_json`,
        deviceTimeMs: sql`excluded.device_time_ms`,
        ancestorTimesMs: sql`excluded.ancestor_times_json`,
        rejectionCode: sql`excluded.rejection_code`,
      },
    })
    .prepare();
  const entryDeletion = database
    .delete(outbox)
    .where(and(eq(outbox.entity, entity), eq(outbox.id, sql.placeholder('id'))))
    .prepare();

  return {
    readServerRows: () =>
      database
        .select({ row: serverRows.row })
        .from(serverRows)
        .where(eq(serverRows.entity, entity))
        .all()
        .map(({ row }) => row as Row),
    readEntries: () =>
      database
        .select()
        .from(outbox)
        .where(eq(outbox.entity, entity))
        .orderBy(sql`rowid`)
        .all()
        .map(({ entity, id, row, ...entry }) => ({ ...entry, row: row as Row })),
    upsertServerRow: (row) => serverRowUpsert.run({ id: row.id, row }),
    upsertEntry: (entry) => entryUpsert.run({ id: entry.row.id, ...entry }),
    deleteEntry: (id) => entryDeletion.run({ id }),
  };
}
