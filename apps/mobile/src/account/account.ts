import { SESSION_LIFETIME_MS, type Profile, type SaveProjectRequest } from '@kids-stem/domain';
import { ApiClient, type Transport } from '../api';
import type { ImageStore } from '../platform/image-store';
import type { Clock } from '../platform/services';
import { ImageCache, LocalStore, type Replica } from '../storage';
import { SyncEngine } from '../sync/sync-engine';
import { ProfileCache } from './profile-cache';
import type { StoredSession } from './stored-session';

export interface StartProjectInput extends SaveProjectRequest {
  activeProjectId: string;
  projectId: string;
}

/** Everything that belongs to one signed-in account. Two accounts share none of it. */
export interface Account {
  userId: string;
  api: ApiClient;
  store: LocalStore;
  images: ImageCache;
  sync: SyncEngine;
  /** Corrected to the server's time. */
  clock: Clock;
  getProfile: () => Profile;
  /** Stores a Profile that the server returned, as verify-purchase does. */
  setProfile: (profile: Profile) => void;
  /** Never rejects: a failure keeps the cached Profile. */
  refreshProfile: () => Promise<void>;
  /** Needs a connection. Calls with the same ids create one ActiveProject. */
  startProject: (input: StartProjectInput) => Promise<void>;
  /** Stops requests, timers and writes. Reads keep returning the last values. */
  close: () => void;
}

interface AccountOptions {
  session: StoredSession;
  transport: Transport;
  /** Must hold a Profile. */
  replica: Replica;
  imageStore: ImageStore;
  onSessionExpired: () => void;
}

export function createAccount({
  session,
  transport,
  replica,
  imageStore,
  onSessionExpired,
}: AccountOptions): Account {
  const { userId, token } = session;
  const controller = new AbortController();
  const { signal } = controller;

  const api = new ApiClient(transport, token, onSessionExpired);
  const profileCache = new ProfileCache(api, replica);
  const getPlanLimits = profileCache.getPlanLimits.bind(profileCache);
  const store = new LocalStore(replica, getPlanLimits);
  const images = new ImageCache({ userId, api, imageStore, replica, signal });
  const sync = new SyncEngine({ api, replica, images, getPlanLimits, signal });
  store.edits.subscribe(() => sync.scheduleSync());
  profileCache.planChanges.subscribe(() => void sync.syncNow());

  async function refreshProfile(): Promise<void> {
    try {
      await profileCache.fetchProfile(signal);
    } catch {
      // The device's clock may be wrong, so it decides only when the server does not answer.
      if (isSessionExpired(session, replica)) onSessionExpired();
    }
  }

  async function startProject({
    activeProjectId,
    projectId,
    ...request
  }: StartProjectInput): Promise<void> {
    if (store.findActiveProject(activeProjectId)) return;
    const project = await api.saveProject(projectId, request, signal);
    store.addActiveProject(activeProjectId, project);
    void images.prefetchProjectImages(project);
  }

  return {
    userId,
    api,
    store,
    images,
    sync,
    clock: replica.clock,
    getProfile: () => profileCache.getProfile(),
    setProfile: (profile) => profileCache.setProfile(profile),
    refreshProfile,
    startProject,
    close: () => {
      replica.connection.close();
      controller.abort();
    },
  };
}

function isSessionExpired({ expiresAt }: StoredSession, replica: Replica): boolean {
  const { syncedAt } = replica.getCheckpoint();
  const extendedExpiryMs = syncedAt === null ? 0 : Date.parse(syncedAt) + SESSION_LIFETIME_MS;
  return replica.clock.now().getTime() >= Math.max(Date.parse(expiresAt), extendedExpiryMs);
}
