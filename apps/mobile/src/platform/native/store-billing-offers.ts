import { productIdSchema, type ProductId } from '@kids-stem/domain';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductOrSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { StoreProduct, TrialPeriod } from '../billing';

export interface StoreOffer {
  product: StoreProduct;
  /** Selects the Google Play subscription offer that `product` describes. */
  offerToken: string | null;
}

const MICROS_PER_UNIT = 1_000_000;

const UNIT_BY_DESIGNATOR: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses a single-unit ISO 8601 duration such as `P7D`. Returns null for any other form. */
function parseTrialPeriod(duration: string): TrialPeriod | null {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = UNIT_BY_DESIGNATOR[designator];
  return unit ? { unit, count: Number(count) } : null;
}

function getPricingPhases(offer: SubscriptionOffer): PricingPhaseAndroid[] {
  return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** The Paywall can describe only one free phase that is followed by the recurring price. */
function getPlayTrialPeriod(offer: SubscriptionOffer): TrialPeriod | null {
  const [firstPhase, ...laterPhases] = getPricingPhases(offer);
  if (firstPhase?.priceAmountMicros !== '0' || laterPhases.length !== 1) return null;
  return parseTrialPeriod(firstPhase.billingPeriod);
}

/** Google Play lists only the offers that the store account is eligible for. */
function selectPlayOffer(
  productId: ProductId,
  { subscriptionOffers }: ProductSubscriptionAndroid,
): StoreOffer | null {
  const trialOffer = subscriptionOffers.find((offer) => getPlayTrialPeriod(offer) !== null);
  const basePlanOffer = subscriptionOffers.find((offer) => getPricingPhases(offer).length === 1);
  const offer = trialOffer ?? basePlanOffer;
  const recurringPhase = offer && getPricingPhases(offer).at(-1);
  if (!offer?.offerTokenAndroid || !recurringPhase) return null;
  return {
    product: {
      productId,
      displayPrice: recurringPhase.formattedPrice,
      price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
      trialPeriod: getPlayTrialPeriod(offer),
    },
    offerToken: offer.offerTokenAndroid,
  };
}

async function getAppStoreTrialPeriod({
  subscriptionOffers,
  subscriptionGroupIdIOS,
}: ProductSubscriptionIOS): Promise<TrialPeriod | null> {
  const offer = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  if (!offer?.period || offer.period.unit === 'unknown' || !subscriptionGroupIdIOS) return null;
  const isEligible = await isEligibleForIntroOfferIOS(subscriptionGroupIdIOS).catch(() => false);
  if (!isEligible) return null;
  return { unit: offer.period.unit, count: offer.period.value * (offer.periodCount ?? 1) };
}

async function selectOffer(product: ProductOrSubscription): Promise<StoreOffer | null> {
  const productId = productIdSchema.parse(product.id);
  if (product.type === 'subs' && product.platform === 'android') {
    return selectPlayOffer(productId, product);
  }
  const { displayPrice, price = null } = product;
  const trialPeriod = product.type === 'subs' ? await getAppStoreTrialPeriod(product) : null;
  return { product: { productId, displayPrice, price, trialPeriod }, offerToken: null };
}

/** Returns one offer for each Pro product that the store sells to this store account. */
export async function fetchStoreOffers(): Promise<StoreOffer[]> {
  const products = (await fetchProducts({ skus: productIdSchema.options, type: 'all' })) ?? [];
  const offers = await Promise.all(products.map(selectOffer));
  return offers.filter((offer) => offer !== null);
}
