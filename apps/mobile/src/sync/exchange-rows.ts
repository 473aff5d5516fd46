import type { ActiveProject, SyncResponse } from '@kids-stem/domain';
import { isPart, type ImageCache, type SyncedRow } from '../storage';
import type { SyncContext } from './sync-context';

/** Far below MAX_SYNC_CHANGE_COUNT, so that a request finishes within its timeout on a slow link. */
export const ROW_COUNT_PER_REQUEST = 250;

/** Sends `rows` in chunks and stores the server's changes. Without rows, it sends one empty request. */
export async function exchangeRows(context: SyncContext, rows: SyncedRow[]): Promise<void> {
  // Deletions go first, since they free capacity under the part limit.
  const queue = [
    ...rows.filter(({ deletedAt }) => deletedAt !== null),
    ...rows.filter(({ deletedAt }) => deletedAt === null),
  ];
  do {
    const correctedRows = await exchangeChunk(context, queue.splice(0, ROW_COUNT_PER_REQUEST));
    if (correctedRows.length > 0) await exchangeChunk(context, correctedRows);
  } while (queue.length > 0);
}

export async function pullAllRows(context: SyncContext): Promise<void> {
  await exchangeChunk(context, [], 0);
}

/** Returns the rows that were rejected as `clock_ahead`, with a corrected `updatedAt`. */
async function exchangeChunk(
  { api, replica, images, signal }: SyncContext,
  rows: SyncedRow[],
  cursor = replica.getCheckpoint().cursor,
): Promise<SyncedRow[]> {
  const changes = {
    parts: rows.filter(isPart),
    activeProjects: rows.filter((row): row is ActiveProject => !isPart(row)),
  };
  const response = await api.syncChanges({ cursor, changes }, signal);
  const correctedRows = replica.applySyncResponse(changes, response);
  void prefetchImages(images, response);
  return correctedRows;
}

/** Makes another device's pictures available offline. Sequential, so that screens' requests go first. */
async function prefetchImages(
  images: ImageCache,
  { parts, activeProjects, projects }: SyncResponse,
): Promise<void> {
  for (const project of projects) {
    const isActive = activeProjects.some(
      ({ projectId, status }) => projectId === project.id && status === 'active',
    );
    await images.prefetchProjectImages(isActive ? project : { ...project, steps: [] });
  }
  for (const { photoKey, deletedAt } of [...activeProjects, ...parts]) {
    // A photo that fails is requested again when a screen shows it.
    if (photoKey && !deletedAt) await images.cacheImage(photoKey).catch(() => undefined);
  }
}
