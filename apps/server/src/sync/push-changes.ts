import {
  getPlanLimits,
  mergeActiveProject,
  mergePart,
  type ActiveProject,
  type Part,
  type SyncRejection,
  type SyncRequest,
} from '@kids-stem/domain';
import type { Queryable } from '../database/database';
import { expireUploads } from '../media/upload-repository';
import { lockProfile, updateRevision } from '../profile/profile-repository';
import { findProjectIds } from '../projects/project-repository';
import { countParts } from './part-repository';
import {
  listReleasedPhotoKeys,
  resolveChanges,
  type Resolution,
  type RowWrite,
} from './resolve-changes';
import { syncedActiveProjects, syncedParts } from './synced-repository';

export interface PushResult {
  revision: number;
  rejections: SyncRejection[];
  unchangedParts: Part[];
  unchangedActiveProjects: ActiveProject[];
  hasReleasedPhotos: boolean;
}

interface CheckedResolution<Row> extends Resolution<Row> {
  rejections: SyncRejection[];
}

/** Returns 1 when `write` adds a part to the Parts Box, -1 when it removes one, and otherwise 0. */
function computePartCountDelta({ storedRow, newRow }: RowWrite<Part>): number {
  return Number(newRow.deletedAt === null) - Number(storedRow?.deletedAt === null);
}

/** Rejects the additions above `partLimit`, after counting the deletions of the same request. */
async function resolvePartChanges(
  transaction: Queryable,
  userId: string,
  changes: Part[],
  partLimit: number,
): Promise<CheckedResolution<Part>> {
  const resolution = await resolveChanges(transaction, userId, syncedParts, changes, mergePart);
  const additions = resolution.writes.filter((write) => computePartCountDelta(write) > 0);
  if (additions.length === 0 || partLimit === Infinity) return { ...resolution, rejections: [] };

  const deletions = resolution.writes.filter((write) => computePartCountDelta(write) < 0);
  const partCount = (await countParts(transaction, userId)) - deletions.length;
  const rejectedWrites = new Set(additions.slice(Math.max(0, partLimit - partCount)));
  return {
    ...resolution,
    writes: resolution.writes.filter((write) => !rejectedWrites.has(write)),
    rejections: [...rejectedWrites].map(({ newRow }) => ({
      entity: 'part',
      id: newRow.id,
      code: 'part_limit_reached',
      message: `the plan allows at most ${partLimit} parts`,
    })),
  };
}

/** Rejects the changes whose `projectId` is not a project of this user. */
async function resolveActiveProjectChanges(
  transaction: Queryable,
  userId: string,
  changes: ActiveProject[],
): Promise<CheckedResolution<ActiveProject>> {
  const requestedIds = changes.map(({ projectId }) => projectId);
  const projectIds = await findProjectIds(transaction, userId, requestedIds);
  const resolution = await resolveChanges(
    transaction,
    userId,
    syncedActiveProjects,
    changes.filter(({ projectId }) => projectIds.has(projectId)),
    mergeActiveProject,
  );
  return {
    ...resolution,
    rejections: changes
      .filter(({ projectId }) => !projectIds.has(projectId))
      .map(({ id, projectId }) => ({
        entity: 'activeProject',
        id,
        code: 'invalid_change',
        message: `projectId must identify a project of this account, received ${projectId}`,
      })),
  };
}

function listNewRows<Row>({ writes }: Resolution<Row>): Row[] {
  return writes.map(({ newRow }) => newRow);
}

export async function pushChanges(
  transaction: Queryable,
  userId: string,
  changes: SyncRequest['changes'],
  now: Date,
): Promise<PushResult> {
  // Lock the profile row so that revision order equals commit order and the part count is stable.
  const profile = await lockProfile(transaction, userId);
  const partLimit = getPlanLimits(profile, now).partCount;
  const parts = await resolvePartChanges(transaction, userId, changes.parts, partLimit);
  const activeProjects = await resolveActiveProjectChanges(
    transaction,
    userId,
    changes.activeProjects,
  );

  let { revision } = profile;
  revision = await syncedParts.upsertRows(transaction, userId, listNewRows(parts), revision);
  revision = await syncedActiveProjects.upsertRows(
    transaction,
    userId,
    listNewRows(activeProjects),
    revision,
  );
  if (revision > profile.revision) await updateRevision(transaction, userId, revision);

  const releasedPhotoKeys = listReleasedPhotoKeys([...parts.writes, ...activeProjects.writes]);
  await expireUploads(transaction, userId, releasedPhotoKeys, now);

  return {
    revision,
    rejections: [...parts.rejections, ...activeProjects.rejections],
    unchangedParts: parts.unchangedRows,
    unchangedActiveProjects: activeProjects.unchangedRows,
    hasReleasedPhotos: releasedPhotoKeys.length > 0,
  };
}
