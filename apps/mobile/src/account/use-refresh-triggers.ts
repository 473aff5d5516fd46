import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../platform/services-context';
import type { Account } from './account';

/** Syncs, and refreshes the Profile and stale queries, at launch, foreground and reconnection. */
export function useRefreshTriggers(account: Account | null): void {
  const { network } = useServices();

  useEffect(() => {
    function refreshAccount(): void {
      void account?.refreshProfile();
      void account?.sync.syncNow();
    }

    refreshAccount();
    onlineManager.setOnline(network.isOnline());
    const unsubscribeFromNetwork = network.subscribe(() => {
      onlineManager.setOnline(network.isOnline());
      if (network.isOnline()) refreshAccount();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      void network.refresh();
      refreshAccount();
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [account, network]);
}
