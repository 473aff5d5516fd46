import { and, eq, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/database';
import { purchases } from './tables';

export type PurchaseRow = typeof purchases.$inferSelect;
export type PurchaseKey = Pick<PurchaseRow, 'billingProvider' | 'storePurchaseId'>;

function matchKey({ billingProvider, storePurchaseId }: PurchaseKey): SQL | undefined {
  return and(
    eq(purchases.billingProvider, billingProvider),
    eq(purchases.storePurchaseId, storePurchaseId),
  );
}

export async function findPurchase(
  database: Queryable,
  key: PurchaseKey,
): Promise<PurchaseRow | null> {
  const [purchase] = await database.select().from(purchases).where(matchKey(key));
  return purchase ?? null;
}

/** Takes an advisory lock until `transaction` ends, because the row may not exist yet. */
export async function lockPurchase(
  transaction: Queryable,
  key: PurchaseKey,
): Promise<PurchaseRow | null> {
  const lockName = `purchase:${key.billingProvider}:${key.storePurchaseId}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  return findPurchase(transaction, key);
}

export async function savePurchase(database: Queryable, purchase: PurchaseRow): Promise<void> {
  await database
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({
      target: [purchases.billingProvider, purchases.storePurchaseId],
      set: purchase,
    });
}

/** Returns the user's purchases, except subscriptions that another purchase has replaced. */
export function listCurrentPurchases(database: Queryable, userId: string): Promise<PurchaseRow[]> {
  const successors = alias(purchases, 'successors');
  const successorQuery = database
    .select()
    .from(successors)
    .where(
      and(
        eq(successors.billingProvider, purchases.billingProvider),
        eq(successors.replacedPurchaseId, purchases.storePurchaseId),
      ),
    );
  return database
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), notExists(successorQuery)));
}

export function listUnacknowledgedPurchases(database: Queryable): Promise<PurchaseRow[]> {
  return database
    .select()
    .from(purchases)
    .where(and(eq(purchases.requiresAcknowledgement, true), isNotNull(purchases.userId)))
    .orderBy(purchases.observedAt);
}

export async function markPurchaseAcknowledged(
  database: Queryable,
  key: PurchaseKey,
): Promise<void> {
  await database.update(purchases).set({ requiresAcknowledgement: false }).where(matchKey(key));
}
