import type { ProductId } from '@kids-stem/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AlreadyProView } from './already-pro-view';
import { PendingView, UnverifiedView } from './incomplete-purchase-views';
import { OfferView } from './offer-view';
import { paywallReasonSchema } from './paywall-reasons';
import { useDismissResultOnBlur, usePurchaseFlow } from './purchase-provider';
import { SubscriptionReminder } from './subscription-reminder';
import { SuccessView } from './success-view';
import { useActivePlan } from './use-active-plan';

const OFFERED_PRODUCT_IDS: ProductId[] = ['pro_yearly', 'pro_monthly', 'pro_lifetime'];

export function PaywallScreen(): ReactElement {
  const reason = paywallReasonSchema.parse(useLocalSearchParams().reason);
  const { state } = usePurchaseFlow();
  const { plan } = useActivePlan();
  const [initialPlan] = useState(plan);
  useDismissResultOnBlur();

  // Success follows the plan, since a store notification or another device can also change it.
  if (plan !== 'free' && plan !== initialPlan) {
    return <SuccessView wasSubscriber={initialPlan === 'pro_sub'} />;
  }
  if (state.status === 'pending') return <PendingView />;
  if (state.status === 'unverified') return <UnverifiedView />;
  if (plan === 'free') return <OfferView reason={reason} productIds={OFFERED_PRODUCT_IDS} />;
  if (plan === 'pro_sub' && reason === 'lifetime_switch') {
    return (
      <OfferView reason={reason} productIds={['pro_lifetime']}>
        <SubscriptionReminder />
      </OfferView>
    );
  }
  return <AlreadyProView />;
}
