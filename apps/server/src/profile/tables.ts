import type { Plan } from '@kids-stem/domain';
import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  createdAt: isoTimestamp().notNull(),
  plan: text().$type<Plan>().notNull().default('free'),
  planExpiresAt: isoTimestamp(),
  scansThisMonth: integer().notNull().default(0),
  scanMonth: text().notNull(),
  /** The highest revision of this user's parts and active projects. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

/** Spread into every table of user data, so that deleting the profile deletes its rows. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
};
