import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import type { PurchaseState } from './purchase-verifier';
import { purchases, replacedPurchases, revokedPurchases } from './tables';

export type PurchaseRow = typeof purchases.$inferSelect;
export type PurchaseKey = Pick<PurchaseRow, 'billingProvider' | 'storePurchaseId'>;
type Revocation = Pick<PurchaseState, 'periodStartedAt' | 'observedAt'>;

function matchKey(
  table: typeof purchases | typeof revokedPurchases,
  { billingProvider, storePurchaseId }: PurchaseKey,
): SQL | undefined {
  return and(
    eq(table.billingProvider, billingProvider),
    eq(table.storePurchaseId, storePurchaseId),
  );
}

/** Takes an advisory lock until `transaction` ends, because the row may not exist yet. */
export async function lockPurchase(
  transaction: Queryable,
  key: PurchaseKey,
): Promise<PurchaseRow | null> {
  const lockName = `purchase:${key.billingProvider}:${key.storePurchaseId}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  const [purchase] = await transaction.select().from(purchases).where(matchKey(purchases, key));
  return purchase ?? null;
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
  const replacementQuery = database
    .select()
    .from(replacedPurchases)
    .where(
      and(
        eq(replacedPurchases.billingProvider, purchases.billingProvider),
        eq(replacedPurchases.storePurchaseId, purchases.storePurchaseId),
      ),
    );
  return database
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), notExists(replacementQuery)));
}

export function listUnacknowledgedPurchases(database: Queryable): Promise<PurchaseRow[]> {
  return database
    .select()
    .from(purchases)
    .where(eq(purchases.requiresAcknowledgement, true))
    .orderBy(purchases.observedAt);
}

export async function markPurchaseAcknowledged(
  database: Queryable,
  key: PurchaseKey,
): Promise<void> {
  await database
    .update(purchases)
    .set({ requiresAcknowledgement: false })
    .where(matchKey(purchases, key));
}

export async function findRevocation(
  database: Queryable,
  key: PurchaseKey,
): Promise<Revocation | null> {
  const [revocation] = await database
    .select()
    .from(revokedPurchases)
    .where(matchKey(revokedPurchases, key));
  return revocation ?? null;
}

/** Stores the revocation of a revoked `state`, and removes it after a reversal or a new period. */
export async function updateRevocation(
  transaction: Queryable,
  key: PurchaseKey,
  { status, periodStartedAt, observedAt }: PurchaseState,
): Promise<void> {
  await transaction.delete(revokedPurchases).where(matchKey(revokedPurchases, key));
  if (status !== 'revoked') return;
  await transaction.insert(revokedPurchases).values({ ...key, periodStartedAt, observedAt });
}

export async function markPurchaseReplaced(database: Queryable, key: PurchaseKey): Promise<void> {
  await database.insert(replacedPurchases).values(key).onConflictDoNothing();
}
