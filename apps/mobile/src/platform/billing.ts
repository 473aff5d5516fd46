import type { BillingProvider, ProductId } from '@kids-stem/domain';

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface StoreProduct {
  productId: ProductId;
  /** The store's localized price. For a subscription, the recurring price after any trial. */
  displayPrice: string;
  /** `displayPrice` as a number in the store's currency, or null when the store omits it. */
  price: number | null;
  /** Null unless the store confirmed that this store account is eligible for a free trial. */
  trialPeriod: TrialPeriod | null;
}

export interface StoreTransaction {
  productId: ProductId;
  purchaseToken: string;
  /** Stops redelivery. Call it only after the server has verified `purchaseToken`. */
  finish(): Promise<void>;
}

export type PurchaseInterruption =
  'cancelled' | 'pending' | 'already_owned' | 'unreachable' | 'failed';

export type PurchaseUpdate =
  { status: 'purchased'; transaction: StoreTransaction } | { status: PurchaseInterruption };

export type RestoreResult =
  | { status: 'restored'; transactions: StoreTransaction[] }
  | { status: 'cancelled' | 'unreachable' };

export interface Billing {
  readonly billingProvider: BillingProvider;
  /** Rejects when the store is unreachable. */
  getProducts(): Promise<StoreProduct[]>;
  /**
   * Opens the store's payment sheet for a purchase that is bound to the profile `accountId`.
   * Never rejects: the outcome reaches the listeners of `subscribe`.
   */
  requestPurchase(productId: ProductId, accountId: string): Promise<void>;
  /**
   * Updates can repeat, and also arrive without a request: renewals and approved purchases.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (update: PurchaseUpdate) => void): () => void;
  /** Returns paid transactions that were never finished. Rejects when the store is unreachable. */
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Can ask for the store password, so call it only in response to a user action. */
  restoreTransactions(): Promise<RestoreResult>;
  openSubscriptionSettings(): Promise<void>;
}
