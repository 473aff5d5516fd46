import type { BoundingBox, Category, PhotoIssue } from '@kids-stem/domain';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';

export const scans = pgTable(
  'scans',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    imageKey: text().notNull(),
    /** The `uploading` status exists only on the device. */
    status: text({ enum: ['analyzing', 'ready', 'failed'] }).notNull(),
    photoIssue: text().$type<PhotoIssue>(),
    error: text(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const detectedItems = pgTable(
  'detected_items',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    scanId: uuid().notNull(),
    itemIndex: integer().notNull(),
    name: text().notNull(),
    category: text().$type<Category>().notNull(),
    quantity: integer().notNull(),
    confidence: doublePrecision().notNull(),
    materialId: text(),
    boundingBoxes: jsonb().$type<BoundingBox[]>().notNull(),
    alternativeMaterialIds: text().array().notNull(),
    confirmed: boolean().notNull().default(false),
  },
  (table) => [
    foreignKey({
      columns: [table.userId, table.scanId],
      foreignColumns: [scans.userId, scans.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.scanId),
  ],
);
