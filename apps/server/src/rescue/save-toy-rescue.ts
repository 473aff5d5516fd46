import type { RescueToyRequest, UpdateToyRescueRequest } from '@kids-stem/domain';
import type { FastifyBaseLogger } from 'fastify';
import { runTransaction } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { expireUploads, requireUpload } from '../media/upload-repository';
import { deleteExpiredUploads } from '../media/uploads';
import { findToyRescueForUpdate, upsertToyRescue, type ToyRescueRow } from './rescue-repository';
import { applyRescueRequest, applyRescueUpdate } from './rescue-rules';

/** Creates the rescue, or revises the one that has `request.id`. */
export async function saveToyRescue(
  dependencies: AppDependencies,
  userId: string,
  request: RescueToyRequest,
  logger: FastifyBaseLogger,
): Promise<ToyRescueRow> {
  const now = dependencies.clock.now();
  const { row, isPhotoReplaced } = await runTransaction(
    dependencies.database,
    async (transaction) => {
      const storedRow = await findToyRescueForUpdate(transaction, userId, request.id);
      await requireUpload(transaction, userId, request.imageKey);
      const row = applyRescueRequest(storedRow, request, now);
      await upsertToyRescue(transaction, userId, row);

      const isPhotoReplaced = storedRow !== undefined && storedRow.imageKey !== row.imageKey;
      if (isPhotoReplaced) await expireUploads(transaction, userId, [storedRow.imageKey], now);
      return { row, isPhotoReplaced };
    },
  );
  if (isPhotoReplaced) await deleteExpiredUploads(dependencies, userId, logger);
  return row;
}

export function updateToyRescue(
  { database, catalog }: AppDependencies,
  userId: string,
  id: string,
  update: UpdateToyRescueRequest,
): Promise<ToyRescueRow> {
  return runTransaction(database, async (transaction) => {
    const storedRow = await findToyRescueForUpdate(transaction, userId, id);
    if (!storedRow) throw new ApiError('not_found', `this account has no toy rescue with id ${id}`);
    const row = applyRescueUpdate(storedRow, update, catalog.toyTemplates[storedRow.toyType]);
    await upsertToyRescue(transaction, userId, row);
    return row;
  });
}
