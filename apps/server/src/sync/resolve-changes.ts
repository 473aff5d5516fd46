import type { Queryable } from '../database/database';
import { findUploadedKeys } from '../media/upload-repository';
import type { SyncedRepository } from './synced-repository';
import type { SyncedRow } from './validate-changes';

export interface RowWrite<Row> {
  storedRow: Row | undefined;
  newRow: Row;
}

export interface Resolution<Row> {
  writes: RowWrite<Row>[];
  /** The stored rows that take precedence over the change that the device sent. */
  unchangedRows: Row[];
}

/**
 * A device that missed a photo's replacement still sends the previous key, whose file is deleted.
 * Such a write keeps the stored photo.
 */
async function correctStalePhotoKeys<Row extends SyncedRow>(
  transaction: Queryable,
  userId: string,
  writes: RowWrite<Row>[],
): Promise<RowWrite<Row>[]> {
  const replacementKeys = writes.flatMap(({ storedRow, newRow }) =>
    storedRow?.photoKey && storedRow.photoKey !== newRow.photoKey ? (newRow.photoKey ?? []) : [],
  );
  const uploadedKeys = await findUploadedKeys(transaction, userId, replacementKeys);

  return writes.map(({ storedRow, newRow }) => {
    const keepsStoredPhoto =
      storedRow?.photoKey && newRow.photoKey && !uploadedKeys.has(newRow.photoKey);
    return {
      storedRow,
      newRow: keepsStoredPhoto ? { ...newRow, photoKey: storedRow.photoKey } : newRow,
    };
  });
}

/** Merges `changes` into the stored rows. Several changes to one id yield at most one write. */
export async function resolveChanges<Row extends SyncedRow>(
  transaction: Queryable,
  userId: string,
  repository: SyncedRepository<Row>,
  changes: Row[],
  mergeRow: (currentRow: Row, change: Row) => Row,
): Promise<Resolution<Row>> {
  const ids = changes.map(({ id }) => id);
  const storedRows = await repository.findByIds(transaction, userId, ids);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));

  const mergedRowsById = new Map<string, Row>();
  for (const change of changes) {
    const currentRow = mergedRowsById.get(change.id) ?? storedRowsById.get(change.id);
    mergedRowsById.set(change.id, currentRow ? mergeRow(currentRow, change) : change);
  }

  const writes = [...mergedRowsById.values()]
    .map((newRow) => ({ storedRow: storedRowsById.get(newRow.id), newRow }))
    .filter(({ storedRow, newRow }) => newRow !== storedRow);
  return {
    writes: await correctStalePhotoKeys(transaction, userId, writes),
    unchangedRows: storedRows.filter((row) => mergedRowsById.get(row.id) === row),
  };
}

/** Returns the keys of the photos that `writes` replace, remove or delete with their row. */
export function listReleasedPhotoKeys(writes: RowWrite<SyncedRow>[]): string[] {
  return writes.flatMap(({ storedRow, newRow }) => {
    const retainedKey = newRow.deletedAt === null ? newRow.photoKey : null;
    return [storedRow?.photoKey, newRow.photoKey].flatMap((photoKey) =>
      photoKey && photoKey !== retainedKey ? photoKey : [],
    );
  });
}
