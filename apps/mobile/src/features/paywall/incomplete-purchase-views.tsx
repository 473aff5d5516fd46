import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useAnnouncement } from '../../ui/use-announcement';
import { useGoBack } from '../../ui/use-go-back';
import { PaywallCloseButton } from './paywall-frame';
import { PURCHASE_NOTICES, type Notice } from './purchase-notice';
import { usePurchaseFlow } from './purchase-provider';

export function PendingView(): ReactElement {
  const goBack = useGoBack();
  return (
    <NoticeScreen notice={PURCHASE_NOTICES.pending}>
      <Button label="Keep building" onPress={goBack} />
    </NoticeScreen>
  );
}

export function UnverifiedView(): ReactElement {
  const { flow } = usePurchaseFlow();
  return (
    <NoticeScreen notice={PURCHASE_NOTICES.unverified}>
      <Button label="Try again" icon={RotateCw} onPress={() => flow.recoverTransactions()} />
    </NoticeScreen>
  );
}

function NoticeScreen({ notice, children }: { notice: Notice; children: ReactNode }): ReactElement {
  const { icon, title, text } = notice;
  useAnnouncement(title);
  return (
    <Screen header={<PaywallCloseButton />}>
      <StateMessage illustration="pro-group" icon={icon} title={title} text={text}>
        {children}
      </StateMessage>
    </Screen>
  );
}
