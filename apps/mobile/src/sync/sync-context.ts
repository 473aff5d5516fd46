import type { PlanLimits } from '@kids-stem/domain';
import type { ApiClient } from '../api';
import type { ImageCache, Replica } from '../storage';

export interface SyncContext {
  api: ApiClient;
  replica: Replica;
  images: ImageCache;
  getPlanLimits: () => PlanLimits;
  /** Aborts when the account closes. */
  signal: AbortSignal;
}
