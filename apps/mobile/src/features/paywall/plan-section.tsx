import CreditCard from 'lucide-react-native/icons/credit-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import { PlanSummary } from './plan-summary';
import { PurchaseNotice } from './purchase-notice';
import { useDismissResultOnBlur, usePurchaseFlow } from './purchase-provider';
import { useActivePlan } from './use-active-plan';
import { useManageSubscription } from './use-manage-subscription';
import { useOpenPaywall } from './use-open-paywall';

/** The card that shows, manages and restores the plan. */
export function PlanSection(): ReactElement {
  const { plan } = useActivePlan();
  const { flow } = usePurchaseFlow();
  const openPaywall = useOpenPaywall();
  const manageSubscription = useManageSubscription();
  useDismissResultOnBlur();

  return (
    <Card>
      <PlanSummary />
      {plan === 'free' && (
        <Button label="Get Pro" icon={Sparkles} onPress={() => openPaywall('settings')} />
      )}
      <Divider />
      {plan !== 'free' && (
        <MenuRow
          icon={CreditCard}
          label="Manage subscription"
          detail={
            plan === 'pro_sub'
              ? 'Change or cancel it in the store'
              : 'If you had one, cancel it here'
          }
          onPress={manageSubscription}
        />
      )}
      {plan === 'pro_sub' && (
        <MenuRow
          icon={InfinityIcon}
          label="Switch to Lifetime"
          onPress={() => openPaywall('lifetime_switch')}
        />
      )}
      <MenuRow icon={RotateCcw} label="Restore purchases" onPress={() => flow.restorePurchases()} />
      <PurchaseNotice />
    </Card>
  );
}
