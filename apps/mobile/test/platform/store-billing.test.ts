import * as expoIap from 'expo-iap';
import { Linking, Platform } from 'react-native';
import type { PurchaseUpdate } from '../../src/platform/billing';
import { createStoreBilling } from '../../src/platform/native/store-billing';

jest.mock('expo-iap');

const iap = jest.mocked(expoIap);
const ACCOUNT_ID = '7d8f1c52-1f0e-4a55-9d55-0a3c5f1b2e77';

beforeEach(() => {
  Object.values(iap).forEach((value) => jest.isMockFunction(value) && value.mockReset());
});

function createBilling(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const billing = createStoreBilling();
  const updates: PurchaseUpdate[] = [];
  billing.subscribe((update) => updates.push(update));
  return { billing, updates };
}

function buildPurchase(overrides: object = {}) {
  const fields = { productId: 'pro_lifetime', purchaseState: 'purchased', purchaseToken: 'token' };
  return { ...fields, ...overrides } as expoIap.Purchase;
}

function buildError(code: string) {
  return Object.assign(new Error(code), { code: code as expoIap.ErrorCode });
}

function emitPurchase(purchase: expoIap.Purchase) {
  iap.purchaseUpdatedListener.mock.calls.forEach(([listener]) => listener(purchase));
}

function listSubscription(fields: object) {
  const product = { id: 'pro_yearly', type: 'subs', ...fields };
  iap.fetchProducts.mockResolvedValue([product as expoIap.ProductSubscription]);
}

describe('App Store products', () => {
  beforeEach(() => {
    listSubscription({
      platform: 'ios',
      displayPrice: '29,99 €',
      price: 29.99,
      subscriptionGroupIdIOS: 'group-1',
      subscriptionOffers: [
        { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 3 } },
        { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
      ],
    });
  });

  it('has the trial when the subscription group is eligible', async () => {
    iap.isEligibleForIntroOfferIOS.mockImplementation(async (groupId) => groupId === 'group-1');

    expect(await createBilling('ios').billing.getProducts()).toEqual([
      {
        productId: 'pro_yearly',
        displayPrice: '29,99 €',
        price: 29.99,
        trialPeriod: { unit: 'week', count: 1 },
      },
    ]);
  });

  it('has no trial when the subscription group is not eligible', async () => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);

    expect(await createBilling('ios').billing.getProducts()).toMatchObject([{ trialPeriod: null }]);
  });

  it('has no trial when the eligibility check fails', async () => {
    iap.isEligibleForIntroOfferIOS.mockRejectedValue(buildError('network-error'));

    expect(await createBilling('ios').billing.getProducts()).toMatchObject([{ trialPeriod: null }]);
  });
});

describe('Google Play products', () => {
  const freePhase = { priceAmountMicros: '0', formattedPrice: 'Free', billingPeriod: 'P7D' };
  const discountPhase = { priceAmountMicros: '9990000', formattedPrice: '£9.99' };
  const recurringPhase = { priceAmountMicros: '29990000', formattedPrice: '£29.99' };

  function listOffers(phasesByOfferToken: Record<string, object[]>) {
    const subscriptionOffers = Object.entries(phasesByOfferToken).map(([offerToken, phases]) => ({
      offerTokenAndroid: offerToken,
      pricingPhasesAndroid: { pricingPhaseList: phases },
    }));
    listSubscription({ platform: 'android', displayPrice: 'Free', subscriptionOffers });
  }

  it('has the trial and the price that follows it', async () => {
    listOffers({ base: [recurringPhase], trial: [freePhase, recurringPhase] });

    expect(await createBilling('android').billing.getProducts()).toEqual([
      {
        productId: 'pro_yearly',
        displayPrice: '£29.99',
        price: 29.99,
        trialPeriod: { unit: 'day', count: 7 },
      },
    ]);
  });

  it.each([
    { expectedToken: 'offer', offerType: 'a free trial', firstPhase: freePhase },
    { expectedToken: 'base', offerType: 'a discount', firstPhase: discountPhase },
  ])(
    'buys the $expectedToken token when the offer is $offerType',
    async ({ expectedToken, firstPhase }) => {
      listOffers({ offer: [firstPhase, recurringPhase], base: [recurringPhase] });
      const { billing } = createBilling('android');
      await billing.getProducts();

      await billing.requestPurchase('pro_yearly', ACCOUNT_ID);

      expect(iap.requestPurchase.mock.lastCall?.[0]).toMatchObject({
        type: 'subs',
        request: {
          google: { subscriptionOffers: [{ sku: 'pro_yearly', offerToken: expectedToken }] },
        },
      });
    },
  );
});

describe('purchases', () => {
  it('binds the purchase to accountId in both stores', async () => {
    await createBilling('ios').billing.requestPurchase('pro_lifetime', ACCOUNT_ID);

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {
        apple: { sku: 'pro_lifetime', appAccountToken: ACCOUNT_ID },
        google: { skus: ['pro_lifetime'], obfuscatedAccountId: ACCOUNT_ID },
      },
    });
  });

  it('delivers a paid purchase without finishing it', () => {
    const { updates } = createBilling('ios');

    emitPurchase(buildPurchase());

    expect(updates).toMatchObject([
      { status: 'purchased', transaction: { productId: 'pro_lifetime', purchaseToken: 'token' } },
    ]);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('reports an unpaid purchase as pending', () => {
    const { updates } = createBilling('android');

    emitPurchase(buildPurchase({ purchaseState: 'pending' }));

    expect(updates).toEqual([{ status: 'pending' }]);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'already_owned'],
    ['network-error', 'unreachable'],
    ['developer-error', 'failed'],
  ])('reports the error event %s as %s', (code, expectedStatus) => {
    const { updates } = createBilling('ios');

    iap.purchaseErrorListener.mock.calls.forEach(([listener]) => listener(buildError(code)));

    expect(updates).toEqual([{ status: expectedStatus }]);
  });

  it('reports a failed connection to the listeners', async () => {
    const { billing, updates } = createBilling('android');
    iap.initConnection.mockRejectedValue(buildError('init-connection'));

    await billing.requestPurchase('pro_lifetime', ACCOUNT_ID);

    expect(updates).toEqual([{ status: 'unreachable' }]);
  });
});

describe('unfinished transactions', () => {
  it('finishes a pending StoreKit transaction as a non-consumable', async () => {
    const purchase = buildPurchase();
    iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);

    const [transaction] = await createBilling('ios').billing.getUnfinishedTransactions();
    await transaction?.finish();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  it('returns only paid, unacknowledged Pro purchases from Google Play', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase({ purchaseToken: 'unacknowledged', isAcknowledgedAndroid: false }),
      buildPurchase({ isAcknowledgedAndroid: true }),
      buildPurchase({ purchaseState: 'pending' }),
      buildPurchase({ productId: 'other_product' }),
    ]);

    const transactions = await createBilling('android').billing.getUnfinishedTransactions();

    expect(transactions).toMatchObject([{ purchaseToken: 'unacknowledged' }]);
  });
});

describe('restore', () => {
  it('returns the purchases that are available after restorePurchases', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await createBilling('ios').billing.restoreTransactions()).toMatchObject({
      status: 'restored',
      transactions: [{ productId: 'pro_lifetime' }],
    });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['sync-error', 'unreachable'],
  ])('reports the error %s as %s', async (code, status) => {
    iap.restorePurchases.mockRejectedValue(buildError(code));

    expect(await createBilling('ios').billing.restoreTransactions()).toEqual({ status });
  });
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)('opens the subscription settings on %s', async (platform, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await createBilling(platform).billing.openSubscriptionSettings();

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
