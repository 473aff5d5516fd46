import { useServices } from '../../platform/services-context';
import { useShowToast } from '../../ui/toast';
import { STORE_NAMES } from './product-text';

/** Returns the function that opens the store's subscription settings. */
export function useManageSubscription(): () => Promise<void> {
  const { billing } = useServices();
  const showToast = useShowToast();
  const failureText = `Open ${STORE_NAMES[billing.billingProvider]} and go to Subscriptions`;
  return () => billing.openSubscriptionSettings().catch(() => showToast({ text: failureText }));
}
