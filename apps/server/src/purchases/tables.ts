import type { BillingProvider, ProductId } from '@kids-stem/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../profile/tables';
import type { PurchaseState } from './purchase-verifier';

export const purchases = pgTable(
  'purchases',
  {
    billingProvider: text().$type<BillingProvider>().notNull(),
    storePurchaseId: text().notNull(),
    // Account deletion unbinds the row instead of deleting it. Otherwise a new account could
    // replay a transaction that was signed before its refund.
    userId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    productId: text().$type<ProductId>().notNull(),
    status: text().$type<PurchaseState['status']>().notNull(),
    expiresAt: timestamp({ withTimezone: true }),
    gracePeriodExpiresAt: timestamp({ withTimezone: true }),
    periodStartedAt: timestamp({ withTimezone: true }),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    replacedPurchaseId: text(),
    requiresAcknowledgement: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.billingProvider, table.storePurchaseId] }),
    index().on(table.userId),
    index().on(table.replacedPurchaseId),
    index('purchases_unacknowledged_index')
      .on(table.observedAt)
      .where(sql`${table.requiresAcknowledgement}`),
  ],
);
