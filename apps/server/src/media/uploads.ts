import { formatUploadKey, type UploadKeyFields } from '@kids-stem/domain';
import type { FastifyBaseLogger } from 'fastify';
import { computeExpiry, DAY_MS } from '../clock';
import { runTransaction } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { lockProfile } from '../profile/profile-repository';
import { deleteExpiredUploadRows, upsertUpload } from './upload-repository';

const UNREFERENCED_UPLOAD_LIFETIME_MS = 30 * DAY_MS;

/** Returns the image key. */
export async function storeUpload(
  { database, mediaStore, clock }: AppDependencies,
  keyFields: UploadKeyFields,
  photo: Buffer,
): Promise<string> {
  const imageKey = formatUploadKey(keyFields);
  // Commit the row first, so that the cleanup job knows every file, whenever the process exits.
  const expiresAt = computeExpiry(clock.now(), UNREFERENCED_UPLOAD_LIFETIME_MS);
  await upsertUpload(database, keyFields.userId, imageKey, expiresAt);
  // The lock prevents a write after a concurrent account deletion has removed the directory.
  await runTransaction(database, async (transaction) => {
    await lockProfile(transaction, keyFields.userId);
    await mediaStore.writeImage(imageKey, photo);
  });
  return imageKey;
}

/**
 * Deletes this user's expired, unreferenced photos. A failure is logged and rolled back, so the
 * next run of the cleanup job retries it.
 */
export async function deleteExpiredUploads(
  { database, mediaStore, clock }: AppDependencies,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  try {
    await runTransaction(database, async (transaction) => {
      await lockProfile(transaction, userId);
      const imageKeys = await deleteExpiredUploadRows(transaction, userId, clock.now());
      for (const imageKey of imageKeys) await mediaStore.deleteImage(imageKey);
    });
  } catch (error) {
    logger.error({ err: error, userId }, 'deleting expired uploads failed');
  }
}
