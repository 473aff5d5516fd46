import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useGoBack } from '../../ui/use-go-back';
import { OfferView } from './offer-view';
import { PaywallFrame } from './paywall-frame';
import { PlanSummary } from './plan-summary';
import { SubscriptionReminder } from './subscription-reminder';

const TITLE = 'You already have Pro';

export function AlreadyProView({ isSubscriber }: { isSubscriber: boolean }): ReactElement {
  const goBack = useGoBack();

  if (isSubscriber) {
    return (
      <OfferView
        title={TITLE}
        text="Rather pay once? Switch to Lifetime."
        productIds={['pro_lifetime']}
      >
        <SubscriptionReminder />
      </OfferView>
    );
  }
  return (
    <PaywallFrame
      title={TITLE}
      text="Everything is unlocked."
      footer={<Button label="Continue" onPress={goBack} />}
    >
      <Card>
        <PlanSummary />
      </Card>
    </PaywallFrame>
  );
}
