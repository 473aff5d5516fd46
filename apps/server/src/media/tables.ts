import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';

/** One row for each file of the media store. */
export const uploads = pgTable(
  'uploads',
  {
    ...ownerColumns,
    imageKey: text().notNull(),
    /** When the file is deleted unless a row references it. Null after such a check kept it. */
    expiresAt: isoTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.imageKey] }), index().on(table.expiresAt)],
);
