import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { productIdSchema } from '@kids-stem/domain';
import type { PurchaseState, VerifiedPurchase } from '../purchase-verifier';

type PurchaseStatus = PurchaseState['status'];

const STATUS_BY_PURCHASE_STATE: Record<number, PurchaseStatus> = {
  0: 'purchased',
  1: 'revoked',
  2: 'pending',
};
const PRODUCT_ACKNOWLEDGED = 1;

const STATUS_BY_UNPAID_SUBSCRIPTION_STATE: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'revoked',
};

const SUBSCRIPTION_STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionProductIdSchema = productIdSchema.exclude(['pro_lifetime']);

/** Returns null when `purchaseState` has no documented value. */
export function convertLifetimePurchase(
  purchaseToken: string,
  purchase: androidpublisher_v3.Schema$ProductPurchase,
  observedAt: Date,
): VerifiedPurchase | null {
  const status = STATUS_BY_PURCHASE_STATE[purchase.purchaseState ?? -1];
  if (!status) return null;
  return {
    storePurchaseId: purchaseToken,
    accountId: purchase.obfuscatedExternalAccountId ?? null,
    state: {
      productId: 'pro_lifetime',
      status,
      expiresAt: null,
      gracePeriodExpiresAt: null,
      periodStartedAt: null,
      observedAt,
      replacedPurchaseId: null,
      requiresAcknowledgement:
        status === 'purchased' && purchase.acknowledgementState !== PRODUCT_ACKNOWLEDGED,
    },
  };
}

/** Returns null unless `subscription` is a subscription to a Pro product. */
export function convertSubscription(
  purchaseToken: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  observedAt: Date,
): VerifiedPurchase | null {
  // A deferred plan change has two line items. The one that expires last gives the access.
  const lineItem = subscription.lineItems
    ?.toSorted((first, second) => (first.expiryTime ?? '').localeCompare(second.expiryTime ?? ''))
    .at(-1);
  const { data: productId } = subscriptionProductIdSchema.safeParse(lineItem?.productId);
  if (!lineItem || !productId) return null;

  const subscriptionState = subscription.subscriptionState ?? '';
  const status = STATUS_BY_UNPAID_SUBSCRIPTION_STATE[subscriptionState] ?? 'purchased';
  const hasAccess = SUBSCRIPTION_STATES_WITH_ACCESS.includes(subscriptionState);
  // A resubscription in the Play Store app has only the expired subscription's identifiers.
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    storePurchaseId: purchaseToken,
    accountId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    state: {
      productId,
      status,
      // Google Play extends expiryTime during a grace period.
      expiresAt: hasAccess && lineItem.expiryTime ? new Date(lineItem.expiryTime) : null,
      gracePeriodExpiresAt: null,
      periodStartedAt: null,
      observedAt,
      replacedPurchaseId:
        status === 'purchased' ? (subscription.linkedPurchaseToken ?? null) : null,
      requiresAcknowledgement:
        hasAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    },
  };
}
