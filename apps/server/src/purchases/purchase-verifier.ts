import type { BillingProvider, ProductId } from '@kids-stem/domain';
import { ApiError } from '../http/api-error';

/** The state of one purchase, as its store reported it at `observedAt`. */
export interface PurchaseState {
  productId: ProductId;
  status: 'purchased' | 'pending' | 'revoked';
  /** Null for pro_lifetime, and for a subscription in a state that gives no access. */
  expiresAt: Date | null;
  gracePeriodExpiresAt: Date | null;
  /** Set when the state describes a single billing period of a subscription. */
  periodStartedAt: Date | null;
  observedAt: Date;
  /** The `storePurchaseId` of the subscription that this purchase retires. */
  replacedPurchaseId: string | null;
  requiresAcknowledgement: boolean;
}

export interface VerifiedPurchase {
  /** The App Store's original transaction id, or Google Play's purchase token. */
  storePurchaseId: string;
  /** The profile id that the app attached to the payment. Null for a purchase outside the app. */
  accountId: string | null;
  state: PurchaseState;
}

export interface PurchaseReference {
  productId: ProductId;
  purchaseToken: string;
}

export interface NotificationRequest {
  authorization: string | undefined;
  body: unknown;
}

/** A failed verification rejects with an ApiError: `store_unavailable` if a retry can succeed. */
export interface PurchaseVerifier {
  verifyPurchase(reference: PurchaseReference): Promise<VerifiedPurchase>;
  /** Returns null for an authentic notification that concerns no Pro purchase. */
  verifyNotification(request: NotificationRequest): Promise<VerifiedPurchase | null>;
  /** Implemented by a store that reports `requiresAcknowledgement`. */
  acknowledgePurchase?(reference: PurchaseReference): Promise<void>;
}

/** A store that is not configured has no entry. */
export type PurchaseVerifiers = Partial<Record<BillingProvider, PurchaseVerifier>>;

export function getPurchaseVerifier(
  verifiers: PurchaseVerifiers,
  billingProvider: BillingProvider,
): PurchaseVerifier {
  const verifier = verifiers[billingProvider];
  if (!verifier) {
    throw new ApiError('store_unavailable', `billingProvider ${billingProvider} is not configured`);
  }
  return verifier;
}
