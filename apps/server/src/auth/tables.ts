import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumns,
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The latest code of each e-mail address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** Fixed-window request counters. */
export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
