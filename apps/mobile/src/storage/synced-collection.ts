import type { SyncRejection } from '@kids-stem/domain';
import isDeepEqual from 'fast-deep-equal';
import type { LocalDatabase } from '../platform/local-database';
import type { Transaction } from './connection';
import {
  correctEditTime,
  createOutboxEntry,
  type ClockReading,
  type OutboxEntry,
  type RowVersions,
} from './outbox-entry';
import { createRowRepository, type RowRepository } from './row-repository';
import type { SyncedEntity, SyncedRow } from './schema';

/** One sync request and its response, for one entity. */
interface Exchange<Row> {
  sentRows: Row[];
  receivedRows: Row[];
  rejections: SyncRejection[];
  clockReading: ClockReading;
}

/** The rows of one entity: the outbox merged with the server rows. Unchanged rows keep their identity. */
export class SyncedCollection<Row extends SyncedRow> {
  private readonly repository: RowRepository<Row>;
  private readonly serverRowsById: Map<string, Row>;
  private readonly entriesById: Map<string, OutboxEntry<Row>>;
  private readonly visibleRowsById = new Map<string, Row>();
  private visibleRows: readonly Row[] | null = null;

  constructor(
    database: LocalDatabase,
    private readonly entity: SyncedEntity,
    /** The server's rule. It returns `storedRow` itself when `change` has no effect. */
    private readonly mergeRow: (storedRow: Row, change: Row) => Row,
  ) {
    this.repository = createRowRepository(database, entity);
    this.serverRowsById = new Map(this.repository.readServerRows().map((row) => [row.id, row]));
    this.entriesById = new Map(this.repository.readEntries().map((entry) => [entry.row.id, entry]));
    for (const id of [...this.serverRowsById.keys(), ...this.entriesById.keys()]) {
      this.refreshVisibleRow(id);
    }
  }

  /** Returns null for a deleted row. */
  findRow(id: string): Row | null {
    return this.visibleRowsById.get(id) ?? null;
  }

  /** Omits deleted rows. */
  listRows(): readonly Row[] {
    return (this.visibleRows ??= [...this.visibleRowsById.values()]);
  }

  getVersions(id: string): RowVersions<Row> {
    return {
      serverRow: this.serverRowsById.get(id) ?? null,
      entry: this.entriesById.get(id) ?? null,
    };
  }

  listEntries(): OutboxEntry<Row>[] {
    return [...this.entriesById.values()];
  }

  /** Omits deleted rows. */
  countServerRows(): number {
    return [...this.serverRowsById.values()].filter((row) => row.deletedAt === null).length;
  }

  /** Queues `row` with a new `updatedAt`, unless it would lose against the visible version. */
  writeEdit(transaction: Transaction, row: Row, clockReading: ClockReading): void {
    const versions = this.getVersions(row.id);
    const previousRow = this.mergeVersions(versions);
    const entry = createOutboxEntry(row, previousRow, versions.entry, clockReading);
    if (previousRow && this.mergeRow(previousRow, entry.row) === previousRow) return;
    this.writeVersions(transaction, row.id, { ...versions, entry });
  }

  /** Returns the rows to send again with a corrected `updatedAt`. */
  writeExchange(transaction: Transaction, exchange: Exchange<Row>): Row[] {
    const sentRowsById = new Map(exchange.sentRows.map((row) => [row.id, row]));
    const receivedRowsById = new Map(exchange.receivedRows.map((row) => [row.id, row]));
    const rejections = exchange.rejections.filter(({ entity }) => entity === this.entity);
    const rejectionCodesById = new Map(rejections.map(({ id, code }) => [id, code]));
    const correctedRows: Row[] = [];

    for (const id of new Set([...sentRowsById.keys(), ...receivedRowsById.keys()])) {
      const serverRow = receivedRowsById.get(id) ?? this.serverRowsById.get(id) ?? null;
      const rejectionCode = rejectionCodesById.get(id);
      const sentRow = sentRowsById.get(id);
      let entry = this.entriesById.get(id) ?? null;
      // The response says nothing about an edit that was made while the request was in flight.
      const wasSent = sentRow !== undefined && sentRow.updatedAt === entry?.row.updatedAt;

      if (entry && wasSent) {
        if (rejectionCode === 'clock_ahead') {
          entry = correctEditTime(entry, serverRow, exchange.clockReading);
        } else {
          entry = rejectionCode ? { ...entry, rejectionCode } : null;
        }
      }
      if (entry && serverRow && this.mergeRow(serverRow, entry.row) === serverRow) entry = null;
      if (entry && wasSent && rejectionCode === 'clock_ahead') {
        // Unlike `entry.row`, `sentRow` omits a photo that could not be uploaded.
        correctedRows.push({ ...sentRow, updatedAt: entry.row.updatedAt });
      }
      this.writeVersions(transaction, id, { serverRow, entry });
    }
    return correctedRows;
  }

  private writeVersions(
    transaction: Transaction,
    id: string,
    { serverRow, entry }: RowVersions<Row>,
  ): void {
    const stored = this.getVersions(id);
    if (serverRow && serverRow !== stored.serverRow) this.repository.upsertServerRow(serverRow);
    if (entry && entry !== stored.entry) this.repository.upsertEntry(entry);
    if (!entry && stored.entry) this.repository.deleteEntry(id);

    transaction.onCommit(() => {
      if (serverRow) this.serverRowsById.set(id, serverRow);
      if (entry) this.entriesById.set(id, entry);
      else this.entriesById.delete(id);
      this.refreshVisibleRow(id);
    });
  }

  private mergeVersions({ serverRow, entry }: RowVersions<Row>): Row | null {
    if (!entry) return serverRow;
    return serverRow ? this.mergeRow(serverRow, entry.row) : entry.row;
  }

  private refreshVisibleRow(id: string): void {
    const row = this.mergeVersions(this.getVersions(id));
    const visibleRow = row?.deletedAt === null ? row : undefined;
    if (isDeepEqual(visibleRow, this.visibleRowsById.get(id))) return;
    if (visibleRow) this.visibleRowsById.set(id, visibleRow);
    else this.visibleRowsById.delete(id);
    this.visibleRows = null;
  }
}
