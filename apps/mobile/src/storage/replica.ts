import {
  mergeActiveProject,
  mergePart,
  timestampSchema,
  type ActiveProject,
  type Part,
  type Project,
  type SyncRequest,
  type SyncResponse,
} from '@kids-stem/domain';
import { z } from 'zod';
import type { LocalDatabase } from '../platform/local-database';
import type { Clock } from '../platform/services';
import { Connection } from './connection';
import { migrateDatabase } from './migrations';
import type { ClockReading, OutboxEntry, RowVersions } from './outbox-entry';
import { ProjectSnapshots } from './project-snapshots';
import type { StoredRejectionCode, SyncedRow } from './schema';
import { defineStoredValue, StoredValues } from './stored-values';
import { SyncedCollection } from './synced-collection';

/** `photo_refused`: the row synced, but without its new photo. */
export type RowSyncState = 'synced' | 'pending' | 'photo_refused' | StoredRejectionCode;

const checkpointSchema = z.object({
  cursor: z.int(),
  clockOffsetMs: z.number(),
  /** The server's time at the last response. */
  syncedAt: timestampSchema.nullable(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

const checkpointValue = defineStoredValue({
  key: 'sync-checkpoint',
  schema: checkpointSchema,
  defaultValue: { cursor: 0, clockOffsetMs: 0, syncedAt: null },
});

export const refusedPhotoRowIdsValue = defineStoredValue({
  key: 'refused-photo-row-ids',
  schema: z.array(z.string()),
  defaultValue: [],
});

export function isPart(row: SyncedRow): row is Part {
  return 'quantity' in row;
}

/** The device's copy of one account's data. Screens reach it through `LocalStore`. */
export class Replica {
  readonly connection: Connection;
  readonly parts: SyncedCollection<Part>;
  readonly activeProjects: SyncedCollection<ActiveProject>;
  readonly projects: ProjectSnapshots;
  readonly values: StoredValues;
  /** The device's clock, corrected by the offset that the last sync measured. */
  readonly clock: Clock = {
    now: () => new Date(this.deviceClock.now().getTime() + this.getCheckpoint().clockOffsetMs),
  };

  constructor(
    database: LocalDatabase,
    private readonly deviceClock: Clock,
  ) {
    migrateDatabase(database);
    this.connection = new Connection(database);
    this.parts = new SyncedCollection(database, 'part', mergePart);
    this.activeProjects = new SyncedCollection(database, 'activeProject', mergeActiveProject);
    this.projects = new ProjectSnapshots(database);
    this.values = new StoredValues(this.connection);
  }

  getCheckpoint(): Checkpoint {
    return this.values.getValue(checkpointValue);
  }

  readClock(): ClockReading {
    const { clockOffsetMs } = this.getCheckpoint();
    return { deviceTimeMs: this.deviceClock.now().getTime(), clockOffsetMs };
  }

  getVersions(row: SyncedRow): RowVersions<SyncedRow> {
    return (isPart(row) ? this.parts : this.activeProjects).getVersions(row.id);
  }

  listEntries(): OutboxEntry[] {
    return [...this.parts.listEntries(), ...this.activeProjects.listEntries()];
  }

  listPendingRows(): SyncedRow[] {
    return this.listEntries()
      .filter(({ rejectionCode }) => rejectionCode === null)
      .map(({ row }) => row);
  }

  listPhotoKeys(): string[] {
    return [...this.parts.listRows(), ...this.activeProjects.listRows()].flatMap(
      ({ photoKey }) => photoKey ?? [],
    );
  }

  getRowSyncState(row: SyncedRow): RowSyncState {
    const { entry } = this.getVersions(row);
    if (entry) return entry.rejectionCode ?? 'pending';
    return this.values.getValue(refusedPhotoRowIdsValue).includes(row.id)
      ? 'photo_refused'
      : 'synced';
  }

  markPhotoRefused(rowId: string): void {
    const rowIds = new Set(this.values.getValue(refusedPhotoRowIdsValue)).add(rowId);
    this.values.setValue(refusedPhotoRowIdsValue, [...rowIds]);
  }

  saveProject(project: Project): void {
    this.connection.runTransaction((transaction) =>
      this.projects.writeProject(transaction, project),
    );
  }

  /** Stores the rows and the cursor atomically. Returns the rows whose `updatedAt` it corrected. */
  applySyncResponse(changes: SyncRequest['changes'], response: SyncResponse): SyncedRow[] {
    const { cursor, rejections, serverTime } = response;
    const deviceTimeMs = this.deviceClock.now().getTime();
    const clockOffsetMs = Date.parse(serverTime) - deviceTimeMs;
    const clockReading = { deviceTimeMs, clockOffsetMs };
    let correctedRows: SyncedRow[] = [];

    this.connection.runTransaction((transaction) => {
      const correctedParts = this.parts.writeExchange(transaction, {
        sentRows: changes.parts,
        receivedRows: response.parts,
        rejections,
        clockReading,
      });
      const correctedActiveProjects = this.activeProjects.writeExchange(transaction, {
        sentRows: changes.activeProjects,
        receivedRows: response.activeProjects,
        rejections,
        clockReading,
      });
      correctedRows = [...correctedParts, ...correctedActiveProjects];
      for (const project of response.projects) this.projects.writeProject(transaction, project);
      this.values.writeValue(transaction, checkpointValue, {
        cursor,
        clockOffsetMs,
        syncedAt: serverTime,
      });
    });
    return correctedRows;
  }
}
