import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../platform/services-context';
import type { Account } from './account';
import { AccountContext, SessionContext, type Session } from './account-context';
import { createQueryClient, disposeQueryClient } from './query-client';
import { SessionManager } from './session-manager';
import { useRefreshTriggers } from './use-refresh-triggers';

/** The most recent Account and its query cache. Only the next sign-in replaces them. */
interface AccountScope {
  account: Account | null;
  queryClient: QueryClient;
}

function createAccountScope(account: Account | null): AccountScope {
  return { account, queryClient: createQueryClient() };
}

export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const state = useSyncExternalStore(manager.changes.subscribe, () => manager.getState());
  const account = state.status === 'signed-in' ? state.account : null;

  const [scope, setScope] = useState(() => createAccountScope(null));
  if (account && account !== scope.account) setScope(createAccountScope(account));

  useEffect(() => {
    void manager.restoreSession();
    return () => void manager.suspendSession();
  }, [manager]);
  useEffect(() => () => void disposeQueryClient(scope.queryClient), [scope]);
  useRefreshTriggers(account);

  const session = useMemo<Session>(
    () => ({
      status: state.status,
      hasExpired: state.status === 'signed-out' && state.hasExpired,
      requestCode: (email) => manager.requestCode(email),
      signIn: (credentials) => manager.signIn(credentials),
      signOut: () => manager.signOut(),
      deleteAccount: () => manager.deleteAccount(),
    }),
    [manager, state],
  );

  return (
    <SessionContext value={session}>
      <AccountContext value={scope.account}>
        <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}
