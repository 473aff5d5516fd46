import { ApiError } from '@kids-stem/server/src/http/api-error';
import type {
  PurchaseVerifier,
  PurchaseVerifiers,
} from '@kids-stem/server/src/purchases/purchase-verifier';
import { decodeFakePurchaseToken } from '../billing/fake-purchase-token';

/** Returns verifiers that accept the unsigned tokens of FakeBilling for both stores. */
export function createFakePurchaseVerifiers(): PurchaseVerifiers {
  const verifier: PurchaseVerifier = {
    async verifyPurchase({ productId, purchaseToken }) {
      const purchase = decodeFakePurchaseToken(purchaseToken);
      if (purchase?.productId !== productId) {
        throw new ApiError(
          'purchase_invalid',
          `purchaseToken is not a FakeBilling token of productId ${productId}`,
        );
      }
      return {
        storePurchaseId: purchase.transactionId,
        accountId: null,
        state: {
          productId,
          status: 'purchased',
          expiresAt: purchase.expiresAt,
          gracePeriodExpiresAt: null,
          periodStartedAt: null,
          observedAt: new Date(),
          replacedPurchaseId: null,
          requiresAcknowledgement: false,
        },
      };
    },

    verifyNotification: async () => null,
  };
  return { app_store: verifier, play_store: verifier };
}
