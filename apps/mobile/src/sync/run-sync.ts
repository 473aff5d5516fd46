import { hasErrorCode, isRefusedPhotoError } from '../api';
import type { Replica, SyncedRow } from '../storage';
import { exchangeRows, pullAllRows } from './exchange-rows';
import type { SyncContext } from './sync-context';

/** One pass over the outbox. A row whose photo could not be uploaded yet stays pending. */
export async function runSync(context: SyncContext): Promise<void> {
  const { replica } = context;
  // Rows with a photo wait for this response. It shows whether the server still has their photo,
  // which another device may have replaced or deleted.
  await exchangeRows(
    context,
    replica.listPendingRows().filter((row) => getPhotoKey(row) === null),
  );

  const remainingRows = [...listRetryableParts(context), ...replica.listPendingRows()];
  const uploadRows = remainingRows.filter((row) => needsUpload(replica, row));
  const readyRows = remainingRows.filter((row) => !needsUpload(replica, row));
  if (readyRows.length > 0) await exchangeRows(context, readyRows);
  for (const row of uploadRows) {
    // A row that was edited or deleted during an earlier upload belongs to the next pass.
    if (replica.getVersions(row).entry?.row === row) await sendRowWithPhoto(context, row);
  }

  if (hasOutdatedGuide(context)) await pullAllRows(context);
}

/** A tombstone holds no photo: the server deletes the file. */
function getPhotoKey(row: SyncedRow | null): string | null {
  return row?.deletedAt === null ? row.photoKey : null;
}

function getServerPhotoKey(replica: Replica, row: SyncedRow): string | null {
  return getPhotoKey(replica.getVersions(row).serverRow);
}

function needsUpload(replica: Replica, row: SyncedRow): row is SyncedRow & { photoKey: string } {
  return getPhotoKey(row) !== null && row.photoKey !== getServerPhotoKey(replica, row);
}

/** Returns the rejected parts that fit within the part limit after a deletion or an upgrade. */
function listRetryableParts({ replica, getPlanLimits }: SyncContext): SyncedRow[] {
  const rejectedParts = replica.parts
    .listEntries()
    .filter(({ rejectionCode }) => rejectionCode === 'part_limit_reached')
    .map(({ row }) => row);
  if (rejectedParts.length === 0) return [];
  const capacity = getPlanLimits().partCount - replica.parts.countServerRows();
  return rejectedParts.slice(0, Math.max(0, capacity));
}

/** When the photo is refused or its file is missing, sends `row` with the server's current photo. */
async function sendRowWithPhoto(
  context: SyncContext,
  row: SyncedRow & { photoKey: string },
): Promise<void> {
  const { replica, images, signal } = context;
  const fallbackRow = { ...row, photoKey: getServerPhotoKey(replica, row) };
  if (images.findUri(row.photoKey) === null) return exchangeRows(context, [fallbackRow]);

  try {
    await images.uploadPhoto(row.photoKey);
  } catch (error) {
    // A connection failure ends the pass, since the remaining uploads would fail too.
    if (signal.aborted || hasErrorCode(error, 'network_error', 'timeout')) throw error;
    if (!isRefusedPhotoError(error)) return;
    replica.markPhotoRefused(row.id);
    return exchangeRows(context, [fallbackRow]);
  }
  await exchangeRows(context, [row]);
}

/** Returns true after an upgrade, while a stored guide lacks its Pro text and pictures. */
function hasOutdatedGuide({ replica, getPlanLimits }: SyncContext): boolean {
  if (!getPlanLimits().hasDetailedGuides) return false;
  return replica.activeProjects
    .listRows()
    .map(({ projectId }) => replica.projects.findProject(projectId))
    .some((project) => project?.steps.every(({ imageKey }) => imageKey === null));
}
