import type { StoredRejectionCode, SyncedRow } from './schema';

export interface OutboxEntry<Row extends SyncedRow = SyncedRow> {
  row: Row;
  /** The uncorrected device time of the edit. */
  deviceTimeMs: number;
  /** The `updatedAt` of the server row and of each unacknowledged edit that `row` derives from. */
  ancestorTimesMs: number[];
  rejectionCode: StoredRejectionCode | null;
}

export interface ClockReading {
  deviceTimeMs: number;
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
}

export interface RowVersions<Row extends SyncedRow> {
  serverRow: Row | null;
  entry: OutboxEntry<Row> | null;
}

/** Sets `row.updatedAt` to the corrected time, and at least 1 ms after `previousRow`. */
export function createOutboxEntry<Row extends SyncedRow>(
  row: Row,
  previousRow: Row | null,
  previousEntry: OutboxEntry<Row> | null,
  { deviceTimeMs, clockOffsetMs }: ClockReading,
): OutboxEntry<Row> {
  return {
    row: setUpdatedAt(row, deviceTimeMs + clockOffsetMs, previousRow),
    deviceTimeMs,
    ancestorTimesMs: previousRow
      ? [...(previousEntry?.ancestorTimesMs ?? []), Date.parse(previousRow.updatedAt)]
      : [],
    rejectionCode: null,
  };
}

/**
 * Sets `updatedAt` to the original edit time plus the corrected offset, after a `clock_ahead`
 * rejection. The result still follows the edit's ancestors, but not another device's later edit.
 */
export function correctEditTime<Row extends SyncedRow>(
  entry: OutboxEntry<Row>,
  serverRow: Row | null,
  { deviceTimeMs, clockOffsetMs }: ClockReading,
): OutboxEntry<Row> {
  // `entry.deviceTimeMs` is in the future when the device's clock was set back after the edit.
  const editTimeMs = Math.min(entry.deviceTimeMs, deviceTimeMs) + clockOffsetMs;
  const isAncestor = serverRow && entry.ancestorTimesMs.includes(Date.parse(serverRow.updatedAt));
  return { ...entry, row: setUpdatedAt(entry.row, editTimeMs, isAncestor ? serverRow : null) };
}

function setUpdatedAt<Row extends SyncedRow>(
  row: Row,
  editTimeMs: number,
  previousRow: Row | null,
): Row {
  const earliestTimeMs = previousRow ? Date.parse(previousRow.updatedAt) + 1 : 0;
  return { ...row, updatedAt: new Date(Math.max(editTimeMs, earliestTimeMs)).toISOString() };
}
