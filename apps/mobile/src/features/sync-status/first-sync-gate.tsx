import type { ReactElement } from 'react';
import { useAccount, useSyncStatus } from '../../account';
import { useIsOnline } from '../../platform/services-context';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { ErrorMessage, OfflineMessage } from '../../ui/state-message';

/** Shows an empty state only after the first sync, since another device may have records. */
export function FirstSyncGate({ children }: { children: ReactElement }): ReactElement {
  const { sync } = useAccount();
  const { lastSyncedAt, hasFailed } = useSyncStatus();
  const isOnline = useIsOnline();

  if (lastSyncedAt !== null) return children;
  if (!isOnline)
    return (
      <OfflineMessage text="Anything that you saved on another phone appears once you’re online." />
    );
  if (hasFailed)
    return (
      <ErrorMessage
        title="We couldn’t load your things"
        text="Anything that you saved on another phone is safe."
        onRetry={() => sync.syncNow()}
      />
    );
  return (
    <Skeleton label="Loading your things">
      <SkeletonBlock height={76} />
      <SkeletonBlock height={76} />
      <SkeletonBlock height={76} />
    </Skeleton>
  );
}
