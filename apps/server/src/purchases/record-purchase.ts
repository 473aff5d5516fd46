import { idSchema, type BillingProvider } from '@kids-stem/domain';
import { eq } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { updateProfile, type ProfileRow } from '../profile/profile-repository';
import { profiles } from '../profile/tables';
import { computePlan } from './compute-plan';
import { isLaterPeriod, mergePurchaseStates } from './merge-purchase-states';
import {
  findRevocation,
  listCurrentPurchases,
  lockPurchase,
  markPurchaseReplaced,
  savePurchase,
  updateRevocation,
  type PurchaseKey,
  type PurchaseRow,
} from './purchase-repository';
import type { PurchaseState, VerifiedPurchase } from './purchase-verifier';

type Dependencies = Pick<AppDependencies, 'database' | 'clock'>;

export interface RecordedPurchase {
  purchase: PurchaseRow;
  /** The profile that the purchase is bound to, with its recomputed plan. */
  owner: ProfileRow;
}

/** Locks and returns the first of `candidateIds` that is the id of an existing profile. */
async function lockFirstProfile(
  transaction: Queryable,
  candidateIds: (string | null)[],
): Promise<string | null> {
  for (const candidateId of candidateIds) {
    const { data: userId } = idSchema.safeParse(candidateId);
    if (!userId) continue;
    const rows = await transaction
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.id, userId))
      .for('no key update');
    if (rows.length > 0) return userId;
  }
  return null;
}

function listOwnerCandidates(
  stored: PurchaseRow | null,
  { accountId, state }: VerifiedPurchase,
): (string | null)[] {
  if (!stored) return [accountId];
  // The App Store keeps the original transaction id when an Apple Account subscribes again from
  // another profile. The new period belongs to the profile that paid for it.
  return isLaterPeriod(state, stored) ? [accountId, stored.userId] : [stored.userId, accountId];
}

/** The caller must hold the profile's lock. */
async function updatePlan(transaction: Queryable, userId: string, now: Date): Promise<ProfileRow> {
  const { plan, planExpiresAt } = computePlan(await listCurrentPurchases(transaction, userId), now);
  return updateProfile(transaction, userId, {
    plan,
    planExpiresAt: planExpiresAt?.toISOString() ?? null,
  });
}

/** Merges `state` with the purchase's stored revocation, which may be from a deleted account. */
async function applyRevocation(
  transaction: Queryable,
  key: PurchaseKey,
  state: PurchaseState,
): Promise<PurchaseState> {
  const revocation = await findRevocation(transaction, key);
  if (!revocation) return state;
  return mergePurchaseStates({ ...state, ...revocation, status: 'revoked' }, state);
}

/** Marks the subscription as replaced, and recomputes the plan of its owner if it has one. */
async function retireSubscription(
  transaction: Queryable,
  key: PurchaseKey,
  now: Date,
): Promise<void> {
  const subscription = await lockPurchase(transaction, key);
  await markPurchaseReplaced(transaction, key);
  const ownerId = subscription && (await lockFirstProfile(transaction, [subscription.userId]));
  if (ownerId) await updatePlan(transaction, ownerId, now);
}

/**
 * Stores the purchase's latest state and recomputes every plan that it affects. Idempotent.
 * `claimantId` becomes the owner only if the purchase is bound to no existing profile. For a
 * purchase without an owner, it stores only a revocation or replacement and returns null.
 */
export function recordPurchase(
  { database, clock }: Dependencies,
  billingProvider: BillingProvider,
  verified: VerifiedPurchase,
  claimantId: string | null = null,
): Promise<RecordedPurchase | null> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const key = { billingProvider, storePurchaseId: verified.storePurchaseId };
    const stored = await lockPurchase(transaction, key);
    const state = stored
      ? mergePurchaseStates(stored, verified.state)
      : await applyRevocation(transaction, key, verified.state);
    await updateRevocation(transaction, key, state);
    if (state.replacedPurchaseId) {
      const replacedKey = { billingProvider, storePurchaseId: state.replacedPurchaseId };
      await retireSubscription(transaction, replacedKey, now);
    }

    const previousOwnerId = stored && (await lockFirstProfile(transaction, [stored.userId]));
    const candidateIds = [...listOwnerCandidates(stored, verified), claimantId];
    const userId = await lockFirstProfile(transaction, candidateIds);
    if (!userId) return null;

    const purchase = { ...state, ...key, userId };
    await savePurchase(transaction, purchase);
    if (previousOwnerId && previousOwnerId !== userId) {
      await updatePlan(transaction, previousOwnerId, now);
    }
    return { purchase, owner: await updatePlan(transaction, userId, now) };
  });
}
