import type { BillingProvider, ProductId } from '@kids-stem/domain';
import type {
  Billing,
  PurchaseInterruption,
  PurchaseUpdate,
  RestoreResult,
  StoreProduct,
  StoreTransaction,
} from '@kids-stem/mobile/src/platform/billing';
import { encodeFakePurchaseToken } from './fake-purchase-token';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { pro_monthly: 30, pro_yearly: 365 };

interface OwnedPurchase {
  productId: ProductId;
  purchaseToken: string;
  isFinished: boolean;
}

function computeExpiry(productId: ProductId): Date | null {
  if (productId === 'pro_lifetime') return null;
  return new Date(Date.now() + PERIOD_DAYS[productId] * DAY_MS);
}

function createTransaction(purchase: OwnedPurchase): StoreTransaction {
  return {
    productId: purchase.productId,
    purchaseToken: purchase.purchaseToken,
    finish: async () => {
      purchase.isFinished = true;
    },
  };
}

/**
 * One store account, in memory. Pass the same instance to a second launch to simulate a restart or
 * a reinstallation. Only the fake purchase verifier accepts its tokens.
 */
export class FakeBilling implements Billing {
  readonly billingProvider: BillingProvider = 'app_store';
  readonly purchases: OwnedPurchase[] = [];
  isReachable = true;
  isTrialEligible = true;
  /** How the payment sheet ends. With `open` it stays open and sends no update. */
  purchaseOutcome: 'purchased' | 'open' | PurchaseInterruption = 'purchased';
  hasOpenedSubscriptionSettings = false;

  private readonly listeners = new Set<(update: PurchaseUpdate) => void>();

  async getProducts(): Promise<StoreProduct[]> {
    this.assertReachable();
    const trialPeriod = this.isTrialEligible ? ({ unit: 'week', count: 1 } as const) : null;
    return [
      { productId: 'pro_monthly', displayPrice: '$4.99', price: 4.99, trialPeriod: null },
      { productId: 'pro_yearly', displayPrice: '$29.99', price: 29.99, trialPeriod },
      { productId: 'pro_lifetime', displayPrice: '$69.99', price: 69.99, trialPeriod: null },
    ];
  }

  async requestPurchase(productId: ProductId): Promise<void> {
    const status = this.isReachable ? this.purchaseOutcome : 'unreachable';
    if (status === 'purchased') this.completePurchase(productId);
    else if (status !== 'open') this.emitUpdate({ status });
  }

  subscribe(listener: (update: PurchaseUpdate) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async getUnfinishedTransactions(): Promise<StoreTransaction[]> {
    this.assertReachable();
    return this.purchases.filter(({ isFinished }) => !isFinished).map(createTransaction);
  }

  async restoreTransactions(): Promise<RestoreResult> {
    if (!this.isReachable) return { status: 'unreachable' };
    return { status: 'restored', transactions: this.purchases.map(createTransaction) };
  }

  async openSubscriptionSettings(): Promise<void> {
    this.hasOpenedSubscriptionSettings = true;
  }

  /** Records a payment and notifies the listeners, as when a pending purchase is approved. */
  completePurchase(productId: ProductId): void {
    const transaction = this.addPurchase(productId, { isFinished: false });
    this.emitUpdate({ status: 'purchased', transaction });
  }

  /** Records an earlier purchase of this store account without notifying the listeners. */
  addPurchase(
    productId: ProductId,
    { expiresAt = computeExpiry(productId), isFinished = true } = {},
  ): StoreTransaction {
    const transactionId = Math.random().toString(36).slice(2);
    const purchaseToken = encodeFakePurchaseToken({ transactionId, productId, expiresAt });
    const purchase = { productId, purchaseToken, isFinished };
    this.purchases.push(purchase);
    return createTransaction(purchase);
  }

  private emitUpdate(update: PurchaseUpdate): void {
    this.listeners.forEach((listener) => listener(update));
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
