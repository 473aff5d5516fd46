import isDeepEqual from 'fast-deep-equal';
import { ApiError } from '../api';
import { Emitter } from '../storage';
import { runSync } from './run-sync';
import type { SyncContext } from './sync-context';

/** Edits within this delay share one request. */
const EDIT_DELAY_MS = 200;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncStatus {
  /** The rows that wait to be sent. */
  pendingCount: number;
  /** The rows that the server rejected, which exist only on this device. */
  rejectedCount: number;
  /** The rows that a sign-out would discard: pending plus rejected. */
  unsyncedCount: number;
  isSyncing: boolean;
  /** True when the last pass failed. A retry is then scheduled. */
  hasFailed: boolean;
  /** Null until this device has received the account's data. */
  lastSyncedAt: string | null;
}

/** Decides when `runSync` runs: one pass at a time, with exponential backoff after a failure. */
export class SyncEngine {
  readonly changes = new Emitter();
  private status: SyncStatus;
  private currentRun = Promise.resolve();
  private isSyncing = false;
  private isPassRequested = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: SyncContext) {
    this.status = this.computeStatus();
    context.replica.connection.commits.subscribe(() => this.refreshStatus());
    context.signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  scheduleSync(): void {
    if (this.isSyncing) this.isPassRequested = true;
    else this.setTimer(EDIT_DELAY_MS);
  }

  /** Resolves after a pass that began after this call. Never rejects: see `hasFailed`. */
  syncNow(): Promise<void> {
    this.isPassRequested = true;
    if (!this.isSyncing) this.currentRun = this.runRequestedPasses();
    return this.currentRun;
  }

  private async runRequestedPasses(): Promise<void> {
    clearTimeout(this.timer);
    this.isSyncing = true;
    this.refreshStatus();

    let hasSucceeded = false;
    while (this.isPassRequested && !this.context.signal.aborted) {
      this.isPassRequested = false;
      hasSucceeded = await this.runPass();
    }

    if (hasSucceeded && this.status.pendingCount === 0) {
      this.failureCount = 0;
    } else {
      this.setTimer(Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS));
      this.failureCount += 1;
    }
    this.isSyncing = false;
    this.refreshStatus();
  }

  private async runPass(): Promise<boolean> {
    try {
      await runSync(this.context);
      return true;
    } catch (error) {
      const isExpected = error instanceof ApiError || this.context.signal.aborted;
      if (!isExpected) console.error('runSync failed', error);
      return false;
    }
  }

  private setTimer(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.context.signal.aborted) this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private refreshStatus(): void {
    const status = this.computeStatus();
    if (isDeepEqual(status, this.status)) return;
    this.status = status;
    this.changes.notifyListeners();
  }

  private computeStatus(): SyncStatus {
    const { replica } = this.context;
    const entries = replica.listEntries();
    const pendingCount = entries.filter(({ rejectionCode }) => rejectionCode === null).length;
    return {
      pendingCount,
      rejectedCount: entries.length - pendingCount,
      unsyncedCount: entries.length,
      isSyncing: this.isSyncing,
      hasFailed: this.failureCount > 0,
      lastSyncedAt: replica.getCheckpoint().syncedAt,
    };
  }
}
