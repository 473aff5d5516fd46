import { productIdSchema, type ProductId } from '@kids-stem/domain';

/** What FakeBilling encodes in a purchase token and the fake verifier reads from it. */
export interface FakePurchase {
  transactionId: string;
  productId: ProductId;
  expiresAt: Date | null;
}

const TOKEN_PATTERN = /^fake:([\w-]+):(\w+):(\d{0,15})$/;

export function encodeFakePurchaseToken(purchase: FakePurchase): string {
  const { transactionId, productId, expiresAt } = purchase;
  return `fake:${transactionId}:${productId}:${expiresAt?.getTime() ?? ''}`;
}

/** Returns null when `purchaseToken` is not a result of `encodeFakePurchaseToken`. */
export function decodeFakePurchaseToken(purchaseToken: string): FakePurchase | null {
  const [, transactionId, productIdText, expiresAtMs] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
  const { data: productId } = productIdSchema.safeParse(productIdText);
  if (!transactionId || !productId) return null;
  return {
    transactionId,
    productId,
    expiresAt: expiresAtMs ? new Date(Number(expiresAtMs)) : null,
  };
}
