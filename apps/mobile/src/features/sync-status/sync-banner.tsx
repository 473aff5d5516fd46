import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAccount, useSyncStatus } from '../../account';
import { useIsOnline } from '../../platform/services-context';
import { Callout } from '../../ui/callout';
import { formatCount } from '../../ui/format-text';

/** Says that the device is offline, or that queued edits have failed to reach the server. */
export function SyncBanner(): ReactElement | null {
  const { sync } = useAccount();
  const { pendingCount, hasFailed } = useSyncStatus();
  const isOnline = useIsOnline();
  const changeCountText = formatCount(pendingCount, 'change');

  if (!isOnline) {
    const text =
      pendingCount > 0
        ? `Offline. ${changeCountText} will sync later.`
        : 'Offline. You can still make changes.';
    return <Callout tone="inverse" icon={CloudOff} text={text} />;
  }
  if (hasFailed && pendingCount > 0) {
    return (
      <Callout
        tone="inverse"
        icon={RefreshCw}
        text={`${changeCountText} waiting to sync. Try now.`}
        onPress={() => void sync.syncNow()}
      />
    );
  }
  return null;
}
