import { idSchema, type BillingProvider } from '@kids-stem/domain';
import { eq } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { updateProfile, type ProfileRow } from '../profile/profile-repository';
import { profiles } from '../profile/tables';
import { computePlan } from './compute-plan';
import { isLaterPeriod, mergePurchaseStates } from './merge-purchase-states';
import {
  findPurchase,
  listCurrentPurchases,
  lockPurchase,
  savePurchase,
  type PurchaseRow,
} from './purchase-repository';
import type { VerifiedPurchase } from './purchase-verifier';

type Dependencies = Pick<AppDependencies, 'database' | 'clock'>;

export interface RecordedPurchase {
  purchase: PurchaseRow;
  /** The profile that the purchase is bound to, with its recomputed plan. */
  owner: ProfileRow | null;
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

/**
 * Stores the purchase's latest state and recomputes every plan that it affects. Idempotent.
 * `claimantId` becomes the owner only if the purchase is bound to no existing profile.
 */
export function recordPurchase(
  { database, clock }: Dependencies,
  billingProvider: BillingProvider,
  verified: VerifiedPurchase,
  claimantId: string | null = null,
): Promise<RecordedPurchase> {
  return runTransaction(database, async (transaction) => {
    const key = { billingProvider, storePurchaseId: verified.storePurchaseId };
    const stored = await lockPurchase(transaction, key);
    const candidateIds = [...listOwnerCandidates(stored, verified), claimantId];
    const userId = await lockFirstProfile(transaction, candidateIds);
    const state = stored ? mergePurchaseStates(stored, verified.state) : verified.state;
    const purchase = { ...state, ...key, userId };
    await savePurchase(transaction, purchase);

    const predecessor = state.replacedPurchaseId
      ? await findPurchase(transaction, { ...key, storePurchaseId: state.replacedPurchaseId })
      : stored;
    if (predecessor && predecessor.userId !== userId) {
      const previousOwnerId = await lockFirstProfile(transaction, [predecessor.userId]);
      if (previousOwnerId) await updatePlan(transaction, previousOwnerId, clock.now());
    }

    return { purchase, owner: userId ? await updatePlan(transaction, userId, clock.now()) : null };
  });
}
