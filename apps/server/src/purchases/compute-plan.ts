import type { Plan } from '@kids-stem/domain';
import { findLatestDate } from './merge-purchase-states';
import type { PurchaseState } from './purchase-verifier';

export function computePlan(
  purchases: PurchaseState[],
  now: Date,
): { plan: Plan; planExpiresAt: Date | null } {
  const paidPurchases = purchases.filter(({ status }) => status === 'purchased');
  if (paidPurchases.some(({ productId }) => productId === 'pro_lifetime')) {
    return { plan: 'pro_lifetime', planExpiresAt: null };
  }
  const planExpiresAt = findLatestDate(
    paidPurchases.flatMap((purchase) => [purchase.expiresAt, purchase.gracePeriodExpiresAt]),
  );
  if (planExpiresAt && planExpiresAt > now) return { plan: 'pro_sub', planExpiresAt };
  return { plan: 'free', planExpiresAt: null };
}
