import { FREE_LIMITS } from '@kids-stem/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ERROR_TEXT_BY_CODE } from '../../api';
import { Button } from '../../ui/button';
import { StateMessage } from '../../ui/state-message';
import { useOpenPaywall } from '../paywall/use-open-paywall';

export function ScanLimitMessage({ onUpgraded }: { onUpgraded?: () => void }): ReactElement {
  const openPaywall = useOpenPaywall();
  return (
    <StateMessage
      illustration="materials-group"
      icon={Lock}
      title={ERROR_TEXT_BY_CODE.scan_limit_reached}
      text={`You get ${FREE_LIMITS.scansPerMonth} more next month. Until then, you can still build from your Parts Box.`}
    >
      <Button label="Get unlimited scans" onPress={() => openPaywall('scan_limit', onUpgraded)} />
      <Button label="See ideas" variant="secondary" onPress={() => router.dismissTo('/ideas')} />
    </StateMessage>
  );
}
