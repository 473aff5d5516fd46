import { createContext, use } from 'react';
import type { SignInCredentials } from '../api';
import type { Account } from './account';
import type { SessionState } from './session-manager';

/** `SessionManager` documents the operations. */
export interface Session {
  status: SessionState['status'];
  /** True when the last session ended without the user signing out. */
  hasExpired: boolean;
  requestCode: (email: string) => Promise<void>;
  signIn: (credentials: SignInCredentials) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside AccountProvider');
  return session;
}

/** After a sign-out, returns the closed Account, since screens stay mounted while they animate out. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called in a screen that requires a session');
  return account;
}
