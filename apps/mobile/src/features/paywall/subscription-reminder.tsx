import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { Callout } from '../../ui/callout';
import { STORE_NAMES } from './product-text';
import { useManageSubscription } from './use-manage-subscription';

/** Tells a subscriber who buys pro_lifetime that the subscription keeps renewing. */
export function SubscriptionReminder(): ReactElement {
  const { billingProvider } = useServices().billing;
  const manageSubscription = useManageSubscription();
  return (
    <Callout
      tone="caution"
      icon={TriangleAlert}
      title="Cancel your subscription"
      text={`Lifetime doesn’t cancel it for you. Cancel it in ${STORE_NAMES[billingProvider]} so you don’t pay twice.`}
      onPress={manageSubscription}
    />
  );
}
