import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { useGoBack } from '../../ui/use-go-back';
import { PaywallFrame } from './paywall-frame';
import { PlanSection } from './plan-section';

export function AlreadyProView(): ReactElement {
  const goBack = useGoBack();
  return (
    <PaywallFrame
      title="You already have Pro"
      text="Everything is unlocked."
      footer={<Button label="Continue" onPress={goBack} />}
    >
      <PlanSection />
    </PaywallFrame>
  );
}
