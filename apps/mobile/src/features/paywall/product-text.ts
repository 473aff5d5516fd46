import type { BillingProvider, ProductId } from '@kids-stem/domain';
import type { StoreProduct, TrialPeriod } from '../../platform/billing';
import { formatCount } from '../../ui/format-text';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export const STORE_NAMES: Record<BillingProvider, string> = {
  app_store: 'the App Store',
  play_store: 'Google Play',
};

const SUBSCRIPTION_WORDS = {
  pro_monthly: { name: 'Monthly', period: 'month' },
  pro_yearly: { name: 'Yearly', period: 'year' },
};

export interface ProductText {
  name: string;
  detail: string;
  price: string;
  /** The disclosure that both stores require next to the purchase button. */
  terms: string;
  action: string;
}

function formatTrial({ unit, count }: TrialPeriod): string {
  const duration =
    unit === 'week' ? formatCount(count * DAYS_PER_WEEK, 'day') : formatCount(count, unit);
  return `${duration} free`;
}

export function describeProduct({
  productId,
  displayPrice,
  trialPeriod,
}: StoreProduct): ProductText {
  if (productId === 'pro_lifetime') {
    return {
      name: 'Lifetime',
      detail: 'Pay once',
      price: displayPrice,
      terms: `One payment of ${displayPrice}. Buying Lifetime doesn’t cancel a subscription.`,
      action: 'Buy Lifetime',
    };
  }
  const { name, period } = SUBSCRIPTION_WORDS[productId];
  const price = `${displayPrice} / ${period}`;
  const terms = `${displayPrice} a ${period}. Renews automatically until you cancel.`;
  if (!trialPeriod) return { name, price, terms, detail: 'Cancel any time', action: 'Subscribe' };

  const trial = formatTrial(trialPeriod);
  return {
    name,
    price,
    terms: `${trial}, then ${terms}`,
    detail: trial,
    action: 'Start free trial',
  };
}

/** Returns how much less pro_yearly costs than a year of pro_monthly, rounded down, or 0. */
export function computeYearlySavingPercent(products: StoreProduct[]): number {
  const findPrice = (productId: ProductId): number | null | undefined =>
    products.find((product) => product.productId === productId)?.price;
  const monthlyPrice = findPrice('pro_monthly');
  const yearlyPrice = findPrice('pro_yearly');
  if (!monthlyPrice || !yearlyPrice) return 0;
  return Math.max(0, Math.floor(100 * (1 - yearlyPrice / (MONTHS_PER_YEAR * monthlyPrice))));
}
