import type { VerifyCodeResponse } from '@kids-stem/domain';
import {
  requestSignInCode,
  verifySignInCode,
  type SignInCredentials,
  type Transport,
} from '../api';
import type { Services } from '../platform/services';
import { Emitter, Replica } from '../storage';
import { createAccount, type Account } from './account';
import { profileValue } from './profile-cache';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './stored-session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed-out'; hasExpired: boolean }
  | { status: 'signed-in'; account: Account };

export type SessionServices = Transport &
  Pick<Services, 'clock' | 'secureStore' | 'databases' | 'imageStores'>;

/** Owns the session token and the one open Account. */
export class SessionManager {
  readonly changes = new Emitter();
  private state: SessionState = { status: 'loading' };
  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: SessionServices) {}

  getState(): SessionState {
    return this.state;
  }

  findAccount(): Account | null {
    return this.state.status === 'signed-in' ? this.state.account : null;
  }

  /** Opens the stored session without any request. Never rejects. */
  restoreSession(): Promise<void> {
    return this.enqueueTransition(async () => {
      try {
        await this.openStoredSession();
      } catch (error) {
        console.error('restoreSession failed', error);
      }
      if (!this.findAccount()) this.setState({ status: 'signed-out', hasExpired: false });
    });
  }

  requestCode(email: string): Promise<void> {
    return requestSignInCode(this.services, email);
  }

  async signIn(credentials: SignInCredentials): Promise<void> {
    await this.startSession(await verifySignInCode(this.services, credentials));
  }

  startSession({ token, expiresAt, profile }: VerifyCodeResponse): Promise<void> {
    return this.enqueueTransition(async () => {
      this.findAccount()?.close();
      const session = { token, expiresAt, userId: profile.id };
      const replica = await this.openReplica(session.userId);
      replica.values.setValue(profileValue, profile);
      await writeStoredSession(this.services.secureStore, session);
      await this.openAccount(session, replica);
    });
  }

  /** Removes the account's data from the device, unsynced edits included. Works offline. */
  async signOut(): Promise<void> {
    const account = this.findAccount();
    if (!account) return;
    await this.endSession(account, { hasExpired: false });
    // When this request fails, the token expires on the server, and the device no longer has it.
    account.api.deleteSession().catch(() => undefined);
  }

  /** Rejects, and keeps the account, when the server does not confirm the deletion. */
  async deleteAccount(): Promise<void> {
    const account = this.findAccount();
    if (!account) return;
    // One transition, so that a concurrent request's 401 cannot end the session as an expiry.
    await this.enqueueTransition(async () => {
      await account.api.deleteProfile();
      await this.removeSession(account, { hasExpired: false });
    });
  }

  /** Stops all activity and keeps the stored session, for `restoreSession`. */
  suspendSession(): Promise<void> {
    return this.enqueueTransition(async () => {
      this.findAccount()?.close();
      this.setState({ status: 'loading' });
    });
  }

  private async openStoredSession(): Promise<void> {
    const session = await readStoredSession(this.services.secureStore);
    if (!session) return;
    const replica = await this.openReplica(session.userId);
    if (replica.values.getValue(profileValue)) return this.openAccount(session, replica);

    // The iOS Keychain outlives an uninstall. A reinstalled app starts signed out.
    await deleteStoredSession(this.services.secureStore);
    await this.deleteLocalData(session.userId);
  }

  private async openReplica(userId: string): Promise<Replica> {
    return new Replica(await this.services.databases.openDatabase(userId), this.services.clock);
  }

  private async openAccount(session: StoredSession, replica: Replica): Promise<void> {
    const account: Account = createAccount({
      session,
      replica,
      transport: this.services,
      imageStore: await this.services.imageStores.openImageStore(session.userId),
      onSessionExpired: () => void this.endSession(account, { hasExpired: true }),
    });
    await account.images.deleteUnreferencedPhotos();
    this.setState({ status: 'signed-in', account });
  }

  private endSession(account: Account, outcome: { hasExpired: boolean }): Promise<void> {
    return this.enqueueTransition(() => this.removeSession(account, outcome));
  }

  private async removeSession(
    account: Account,
    { hasExpired }: { hasExpired: boolean },
  ): Promise<void> {
    // A late 401 of an earlier session must not end the current one.
    if (account !== this.findAccount()) return;
    account.close();
    this.setState({ status: 'signed-out', hasExpired });
    await deleteStoredSession(this.services.secureStore);
    // A 401 may also mean that another device deleted the account, so only queued edits are a
    // reason to keep its data.
    const shouldKeepData = hasExpired && account.sync.getStatus().unsyncedCount > 0;
    if (!shouldKeepData) await this.deleteLocalData(account.userId);
  }

  private async deleteLocalData(userId: string): Promise<void> {
    const { databases, imageStores } = this.services;
    await Promise.all([databases.deleteDatabase(userId), imageStores.deleteImageStore(userId)]);
  }

  /** Runs transitions in order, so that a sign-in never opens a database that is being deleted. */
  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = this.lastTransition.then(runTransition);
    this.lastTransition = transition.catch(() => undefined);
    return transition;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.notifyListeners();
  }
}
