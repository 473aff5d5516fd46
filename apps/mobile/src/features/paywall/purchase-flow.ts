import { isProActive, type ProductId } from '@kids-stem/domain';
import type { Account } from '../../account';
import { hasErrorCode } from '../../api';
import type { Billing, PurchaseUpdate, StoreTransaction } from '../../platform/billing';
import { Emitter } from '../../storage';

export type PurchaseFlowState =
  | { status: 'idle' | 'purchasing' | 'restoring' | 'verifying' }
  | { status: 'activated' | 'pending' | 'unreachable' | 'failed' | 'nothing_to_restore' }
  /** The store has a payment that the server has neither accepted nor refused. */
  | { status: 'unverified' }
  | { status: 'refused'; error: unknown };

export function isFlowBusy({ status }: PurchaseFlowState): boolean {
  return status === 'purchasing' || status === 'restoring' || status === 'verifying';
}

function convertVerificationError(error: unknown): PurchaseFlowState {
  if (hasErrorCode(error, 'purchase_pending')) return { status: 'pending' };
  if (
    hasErrorCode(error, 'purchase_invalid', 'purchase_revoked', 'purchase_bound_to_other_account')
  ) {
    return { status: 'refused', error };
  }
  return { status: 'unverified' };
}

/** Returns the one result that describes a batch of transactions to the user. */
function selectBatchResult(results: PurchaseFlowState[]): PurchaseFlowState {
  for (const status of ['unverified', 'activated', 'pending', 'refused']) {
    const result = results.find((candidate) => candidate.status === status);
    if (result) return result;
  }
  return { status: 'nothing_to_restore' };
}

/** Ignores a failure: the store redelivers the transaction, and verification is idempotent. */
function finishTransaction(transaction: StoreTransaction): Promise<void> {
  return transaction.finish().catch(() => undefined);
}

/** Passes one account's store transactions to the server, and finishes those that it verified. */
export class PurchaseFlow {
  readonly changes = new Emitter();
  private state: PurchaseFlowState = { status: 'idle' };
  /** Keyed by purchase token. The store does not redeliver a restored transaction. */
  private readonly unverifiedTransactions = new Map<string, StoreTransaction>();
  private lastVerification: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly billing: Billing,
    private readonly account: Account,
  ) {}

  getState(): PurchaseFlowState {
    return this.state;
  }

  async startPurchase(productId: ProductId): Promise<void> {
    if (isFlowBusy(this.state)) return;
    this.setState({ status: 'purchasing' });
    await this.billing.requestPurchase(productId, this.account.userId);
  }

  async restorePurchases(): Promise<void> {
    if (!isFlowBusy(this.state)) await this.runRestore();
  }

  async handleUpdate(update: PurchaseUpdate): Promise<void> {
    if (this.state.status !== 'purchasing') {
      if (update.status === 'purchased') await this.verifyInBackground([update.transaction]);
      return;
    }
    switch (update.status) {
      case 'purchased':
        return this.verifyPayment(update.transaction);
      case 'already_owned':
        return this.runRestore();
      case 'cancelled':
        return this.setState({ status: 'idle' });
      default:
        return this.setState({ status: update.status });
    }
  }

  /** Verifies the transactions that an earlier failure or launch left unverified. */
  async recoverTransactions(): Promise<void> {
    // An unreachable store keeps its transactions for the next call.
    const unfinishedTransactions = await this.billing.getUnfinishedTransactions().catch(() => []);
    for (const transaction of unfinishedTransactions) {
      this.unverifiedTransactions.set(transaction.purchaseToken, transaction);
    }
    if (this.unverifiedTransactions.size === 0) return;
    await this.verifyInBackground([...this.unverifiedTransactions.values()]);
  }

  /**
   * Keeps `unverified`, so that the Paywall never offers a second payment. Ends `purchasing`, so
   * that a payment sheet that sent no update does not block the next purchase.
   */
  dismissResult(): void {
    if (['restoring', 'verifying', 'unverified'].includes(this.state.status)) return;
    this.setState({ status: 'idle' });
  }

  private async runRestore(): Promise<void> {
    this.setState({ status: 'restoring' });
    const result = await this.billing.restoreTransactions();
    if (result.status === 'restored') this.setState(await this.verifyBatch(result.transactions));
    else this.setState({ status: result.status === 'cancelled' ? 'idle' : 'unreachable' });
  }

  private async verifyPayment(transaction: StoreTransaction): Promise<void> {
    this.setState({ status: 'verifying' });
    const result = await this.verifyBatch([transaction]);
    // StoreKit can answer a purchase request with an unfinished transaction that has expired.
    this.setState(result.status === 'nothing_to_restore' ? { status: 'failed' } : result);
  }

  /** The user requested nothing, so the state changes only into and out of `unverified`. */
  private async verifyInBackground(transactions: StoreTransaction[]): Promise<void> {
    const result = await this.verifyBatch(transactions);
    if (isFlowBusy(this.state)) return;
    if (result.status === 'unverified' || this.state.status === 'unverified') this.setState(result);
  }

  /** Requests run in sequence, so that an earlier Profile never overwrites a later one. */
  private async verifyBatch(transactions: StoreTransaction[]): Promise<PurchaseFlowState> {
    const verifications = transactions.map((transaction) => {
      const verification = this.lastVerification.then(() => this.verifyTransaction(transaction));
      this.lastVerification = verification;
      return verification;
    });
    return selectBatchResult(await Promise.all(verifications));
  }

  /** Never rejects. */
  private async verifyTransaction(transaction: StoreTransaction): Promise<PurchaseFlowState> {
    const { api, clock, setProfile } = this.account;
    const { billingProvider } = this.billing;
    const { productId, purchaseToken } = transaction;
    this.unverifiedTransactions.delete(purchaseToken);
    try {
      const profile = await api.verifyPurchase({ billingProvider, productId, purchaseToken });
      setProfile(profile);
      await finishTransaction(transaction);
      return { status: isProActive(profile, clock.now()) ? 'activated' : 'nothing_to_restore' };
    } catch (error) {
      // The App Store reports a refund as a transaction, which it redelivers until it is finished.
      if (hasErrorCode(error, 'purchase_revoked')) await finishTransaction(transaction);
      const result = convertVerificationError(error);
      if (result.status === 'unverified')
        this.unverifiedTransactions.set(purchaseToken, transaction);
      return result;
    }
  }

  private setState(state: PurchaseFlowState): void {
    this.state = state;
    this.changes.notifyListeners();
  }
}
