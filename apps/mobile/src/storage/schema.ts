import type {
  ActiveProject,
  Part,
  Project,
  RejectionCode,
  SyncRejection,
  UploadKind,
} from '@kids-stem/domain';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type SyncedRow = Part | ActiveProject;
export type SyncedEntity = SyncRejection['entity'];
/** `clock_ahead` is corrected on arrival and never stored. */
export type StoredRejectionCode = Exclude<RejectionCode, 'clock_ahead'>;

/** The server's version of each row as of the cursor, tombstones included. */
export const serverRows = sqliteTable(
  'server_rows',
  {
    entity: text('entity').$type<SyncedEntity>().notNull(),
    id: text('id').notNull(),
    row: text('row_json', { mode: 'json' }).$type<SyncedRow>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** The latest unacknowledged edit of each row. `OutboxEntry` documents the columns. */
export const outbox = sqliteTable(
  'outbox',
  {
    entity: text('entity').$type<SyncedEntity>().notNull(),
    id: text('id').notNull(),
    row: text('row_json', { mode: 'json' }).$type<SyncedRow>().notNull(),
    deviceTimeMs: integer('device_time_ms').notNull(),
    ancestorTimesMs: text('ancestor_times_json', { mode: 'json' }).$type<number[]>().notNull(),
    rejectionCode: text('rejection_code').$type<StoredRejectionCode>(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

export const projects = sqliteTable('projects', {
  id: text('id').primaryKey(),
  project: text('project_json', { mode: 'json' }).$type<Project>().notNull(),
});

/** An index of the user's photos in the ImageStore, which cannot list its files. */
export const photos = sqliteTable('photos', {
  imageKey: text('image_key').primaryKey(),
  kind: text('kind').$type<UploadKind>().notNull(),
  storedAtMs: integer('stored_at_ms').notNull(),
});

export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  json: text('value_json').notNull(),
});
