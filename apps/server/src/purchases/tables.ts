import type { BillingProvider, ProductId } from '@kids-stem/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../profile/tables';
import type { PurchaseState } from './purchase-verifier';

const keyColumns = {
  billingProvider: text().$type<BillingProvider>().notNull(),
  storePurchaseId: text().notNull(),
};

export const purchases = pgTable(
  'purchases',
  {
    ...keyColumns,
    ...ownerColumns,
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
    index('purchases_unacknowledged_index')
      .on(table.observedAt)
      .where(sql`${table.requiresAcknowledgement}`),
  ],
);

/**
 * Refunded or revoked purchases. A row has no owner and outlives the account, because a transaction
 * that was signed before its refund still verifies.
 */
export const revokedPurchases = pgTable(
  'revoked_purchases',
  {
    ...keyColumns,
    periodStartedAt: timestamp({ withTimezone: true }),
    observedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.billingProvider, table.storePurchaseId] })],
);

/**
 * Subscriptions that another purchase replaced. A row has no owner and outlives the account,
 * because Google Play can still report a replaced subscription as active.
 */
export const replacedPurchases = pgTable('replaced_purchases', keyColumns, (table) => [
  primaryKey({ columns: [table.billingProvider, table.storePurchaseId] }),
]);
