import { productIdSchema, type ProductId } from '@kids-stem/domain';
import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type MutationRequestPurchaseArgs,
  type Purchase,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import type { Billing, PurchaseInterruption, PurchaseUpdate, StoreTransaction } from '../billing';
import { fetchStoreOffers, type StoreOffer } from './store-billing-offers';

const SUBSCRIPTION_SETTINGS_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

const INTERRUPTION_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseInterruption>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.AlreadyOwned]: 'already_owned',
  [ErrorCode.DuplicatePurchase]: 'already_owned',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

function convertError({ code = ErrorCode.Unknown }: ExpoPurchaseError): PurchaseUpdate {
  return { status: INTERRUPTION_BY_ERROR_CODE[code] ?? 'failed' };
}

/** Returns null unless `purchase` is a paid purchase of a Pro product. */
function convertPurchase(purchase: Purchase): StoreTransaction | null {
  const { data: productId } = productIdSchema.safeParse(purchase.productId);
  const { purchaseState, purchaseToken } = purchase;
  if (purchaseState !== 'purchased' || !productId || !purchaseToken) return null;
  return {
    productId,
    purchaseToken,
    // `isConsumable: true` would consume pro_lifetime on Google Play.
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function convertPurchases(purchases: Purchase[]): StoreTransaction[] {
  return purchases.map(convertPurchase).filter((transaction) => transaction !== null);
}

function convertUpdate(purchase: Purchase): PurchaseUpdate {
  if (purchase.purchaseState === 'pending') return { status: 'pending' };
  const transaction = convertPurchase(purchase);
  return transaction ? { status: 'purchased', transaction } : { status: 'failed' };
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function getUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const purchases = await getAvailablePurchases();
  return purchases.filter((purchase) => !isAcknowledged(purchase));
}

function buildPurchaseRequest(
  sku: ProductId,
  accountId: string,
  offerToken: string | null,
): MutationRequestPurchaseArgs {
  const apple = { sku, appAccountToken: accountId };
  const google = { skus: [sku], obfuscatedAccountId: accountId };
  if (sku === 'pro_lifetime') return { type: 'in-app', request: { apple, google } };
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } };
}

/** Every operation calls `initConnection`, which is idempotent, so a failed connection is retried. */
export function createStoreBilling(): Billing {
  const billingProvider = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  const listeners = new Set<(update: PurchaseUpdate) => void>();
  // A purchase uses the offer that the Paywall displayed.
  let offers: StoreOffer[] = [];

  return {
    billingProvider,

    async getProducts() {
      await initConnection();
      offers = await fetchStoreOffers();
      return offers.map(({ product }) => product);
    },

    async requestPurchase(productId, accountId) {
      const offer = offers.find(({ product }) => product.productId === productId);
      const request = buildPurchaseRequest(productId, accountId, offer?.offerToken ?? null);
      try {
        await initConnection();
        await requestPurchase(request);
      } catch (error) {
        // A failure before the payment sheet opens rejects without an error event.
        listeners.forEach((listener) => listener(convertError(error as ExpoPurchaseError)));
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      const subscriptions = [
        // Buying an owned product on iOS repeats its transaction id, which deduplication would drop.
        purchaseUpdatedListener((purchase) => listener(convertUpdate(purchase)), {
          dedupeTransactionIOS: false,
        }),
        purchaseErrorListener((error) => listener(convertError(error))),
      ];
      return () => {
        listeners.delete(listener);
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },

    async getUnfinishedTransactions() {
      await initConnection();
      return convertPurchases(await getUnfinishedPurchases());
    },

    async restoreTransactions() {
      try {
        await initConnection();
        await restorePurchases();
        const transactions = convertPurchases(await getAvailablePurchases());
        return { status: 'restored', transactions };
      } catch (error) {
        const isCancelled = (error as ExpoPurchaseError).code === ErrorCode.UserCancelled;
        return { status: isCancelled ? 'cancelled' : 'unreachable' };
      }
    },

    async openSubscriptionSettings() {
      await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[billingProvider]);
    },
  };
}
