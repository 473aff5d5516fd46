import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { usePlan } from '../../account';
import type { PaywallReason } from './paywall-reasons';

/**
 * Returns the function that opens the Paywall. Its `interruptedAction` runs when the user comes
 * back to the calling screen with Pro.
 */
export function useOpenPaywall(): (reason: PaywallReason, interruptedAction?: () => void) => void {
  const { isPro } = usePlan();
  const isFocused = useIsFocused();
  const interruptedActionRef = useRef<() => void>(undefined);

  const resumeAction = useEffectEvent(() => {
    const interruptedAction = interruptedActionRef.current;
    interruptedActionRef.current = undefined;
    if (isPro) interruptedAction?.();
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (reason, interruptedAction) => {
    interruptedActionRef.current = interruptedAction;
    router.navigate({ pathname: '/paywall', params: { reason } });
  };
}
