import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAccount } from '../../account';
import { useServices } from '../../platform/services-context';
import { PurchaseFlow, type PurchaseFlowState } from './purchase-flow';

const PurchaseFlowContext = createContext<PurchaseFlow | null>(null);

/** Listens to the store, and recovers transactions at launch, foreground and reconnection. */
export function PurchaseProvider({ children }: { children: ReactNode }): ReactElement {
  const { billing } = useServices();
  const account = useAccount();
  const flow = useMemo(() => new PurchaseFlow(billing, account), [billing, account]);

  useEffect(() => {
    function recoverIfActive(isActive: boolean): void {
      if (isActive) void flow.recoverTransactions();
    }

    const unsubscribeFunctions = [
      billing.subscribe((update) => void flow.handleUpdate(update)),
      focusManager.subscribe(recoverIfActive),
      onlineManager.subscribe(recoverIfActive),
    ];
    void flow.recoverTransactions();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [billing, flow]);

  return <PurchaseFlowContext value={flow}>{children}</PurchaseFlowContext>;
}

export function usePurchaseFlow(): { flow: PurchaseFlow; state: PurchaseFlowState } {
  const flow = use(PurchaseFlowContext);
  if (!flow) throw new Error('usePurchaseFlow must be called inside PurchaseProvider');
  return { flow, state: useSyncExternalStore(flow.changes.subscribe, () => flow.getState()) };
}

/** Keeps the result that the calling screen displayed from appearing on the next screen. */
export function useDismissResultOnBlur(): void {
  const { flow } = usePurchaseFlow();
  useFocusEffect(useCallback(() => () => flow.dismissResult(), [flow]));
}
