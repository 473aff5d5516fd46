import type { syncRequestSchema, SyncRequest, SyncResponse } from '@kids-stem/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { runTransaction, type Queryable } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { deleteExpiredUploads } from '../media/uploads';
import type { ProfileRow } from '../profile/profile-repository';
import { formatGuide } from '../projects/format-guide';
import { findProjects } from '../projects/project-repository';
import { pushChanges } from './push-changes';
import { syncedActiveProjects, syncedParts } from './synced-repository';
import { validateChanges, type SyncedRow } from './validate-changes';

/**
 * Needs no lock: every row up to `revision` is committed, and a later row that is read early is
 * sent again by the next sync.
 */
async function pullChanges(
  database: Queryable,
  userId: string,
  cursor: number,
  revision: number,
): Promise<SyncRequest['changes']> {
  if (cursor === revision) return { parts: [], activeProjects: [] };
  // A cursor above `revision` follows a database restore. That device receives every row.
  const lastSeenRevision = cursor > revision ? 0 : cursor;
  return {
    parts: await syncedParts.listAfterRevision(database, userId, lastSeenRevision),
    activeProjects: await syncedActiveProjects.listAfterRevision(
      database,
      userId,
      lastSeenRevision,
    ),
  };
}

/** Keeps the last row of each id. */
function deduplicateRows<Row extends SyncedRow>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

export async function syncAccount(
  dependencies: AppDependencies,
  profile: ProfileRow,
  { cursor, changes }: z.infer<typeof syncRequestSchema>,
  logger: FastifyBaseLogger,
): Promise<SyncResponse> {
  const { database, clock } = dependencies;
  const userId = profile.id;
  const now = clock.now();

  const { validChanges, rejections } = validateChanges(changes, { userId, now });
  const hasChanges = validChanges.parts.length + validChanges.activeProjects.length > 0;
  const pushResult = hasChanges
    ? await runTransaction(database, (transaction) =>
        pushChanges(transaction, userId, validChanges, now),
      )
    : null;
  if (pushResult?.hasReleasedPhotos) await deleteExpiredUploads(dependencies, userId, logger);

  const revision = pushResult?.revision ?? profile.revision;
  const pulledRows = await pullChanges(database, userId, cursor, revision);
  // An ignored change is answered with the stored row, even when that row precedes the cursor.
  const parts = deduplicateRows([...(pushResult?.unchangedParts ?? []), ...pulledRows.parts]);
  const activeProjects = deduplicateRows([
    ...(pushResult?.unchangedActiveProjects ?? []),
    ...pulledRows.activeProjects,
  ]);

  const projectIds = activeProjects.filter((row) => !row.deletedAt).map((row) => row.projectId);
  const projects = await findProjects(database, userId, projectIds);
  return {
    cursor: revision,
    parts,
    activeProjects,
    projects: projects.map((project) => formatGuide(dependencies, profile, project)),
    rejections: [...rejections, ...(pushResult?.rejections ?? [])],
    serverTime: clock.now().toISOString(),
  };
}
