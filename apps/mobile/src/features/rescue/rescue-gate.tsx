import type { ToyRescue } from '@kids-stem/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { usePlan } from '../../account';
import { getErrorText } from '../../api';
import { useIsOnline } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { ErrorMessage, OfflineMessage, StateMessage } from '../../ui/state-message';
import { useOpenPaywall } from '../paywall/use-open-paywall';
import { MissingPartAlert } from './missing-part-alert';
import { useRescues } from './use-rescues';

interface RescueGateProps {
  children: (rescues: ToyRescue[]) => ReactElement;
}

/** Renders `children` with the account's rescues, or the locked, offline, loading or failed state. */
export function RescueGate({ children }: RescueGateProps): ReactElement {
  const { hasToyRescue } = usePlan().limits;
  const openPaywall = useOpenPaywall();
  if (hasToyRescue) return <RescueLoader>{children}</RescueLoader>;

  return (
    <UnavailableScreen>
      <StateMessage
        illustration="broken-toy"
        icon={Lock}
        title="Give a broken toy a second life"
        text="With Pro, find out if it’s safe to open, how to fix it and which parts to keep."
      >
        <Button label="Unlock with Pro" onPress={() => openPaywall('toy_rescue')} />
      </StateMessage>
    </UnavailableScreen>
  );
}

function RescueLoader({ children }: RescueGateProps): ReactElement {
  const { data: rescues, error, refetch } = useRescues();
  const isOnline = useIsOnline();
  // A rescue that is open stays on screen when the connection drops.
  if (rescues) return children(rescues);
  if (!isOnline) return <RescueOfflineScreen />;

  return (
    <UnavailableScreen>
      {error ? (
        <ErrorMessage
          title={getErrorText(error)}
          text="We couldn’t load Toy Rescue."
          onRetry={refetch}
        />
      ) : (
        <Skeleton label="Loading Toy Rescue">
          <SkeletonBlock height={220} />
          <SkeletonBlock height={84} />
        </Skeleton>
      )}
    </UnavailableScreen>
  );
}

export function RescueOfflineScreen(): ReactElement {
  return (
    <UnavailableScreen>
      <OfflineMessage text="Keep the toy away from children until you’re back online." />
    </UnavailableScreen>
  );
}

function UnavailableScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Toy Rescue" subtitle="For grown-ups" />}>
      {children}
      <MissingPartAlert />
    </Screen>
  );
}
