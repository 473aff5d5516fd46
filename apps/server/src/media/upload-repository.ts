import { and, eq, inArray, isNull, lte, notExists, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { toyRescues } from '../rescue/tables';
import { activeProjects, parts } from '../sync/tables';
import { uploads } from './tables';

function matchUploads(userId: string, imageKeys: string[]): SQL | undefined {
  return and(eq(uploads.userId, userId), inArray(uploads.imageKey, imageKeys));
}

function matchExpiredUploads(userId: string, now: Date): SQL | undefined {
  return and(eq(uploads.userId, userId), lte(uploads.expiresAt, now.toISOString()));
}

export async function upsertUpload(
  database: Queryable,
  userId: string,
  imageKey: string,
  expiresAt: string,
): Promise<void> {
  await database
    .insert(uploads)
    .values({ userId, imageKey, expiresAt })
    .onConflictDoUpdate({ target: [uploads.userId, uploads.imageKey], set: { expiresAt } });
}

/** Returns those of `imageKeys` that this user has uploaded. */
export async function findUploadedKeys(
  database: Queryable,
  userId: string,
  imageKeys: string[],
): Promise<Set<string>> {
  if (imageKeys.length === 0) return new Set();
  const rows = await database.select().from(uploads).where(matchUploads(userId, imageKeys));
  return new Set(rows.map(({ imageKey }) => imageKey));
}

export async function requireUpload(
  database: Queryable,
  userId: string,
  imageKey: string,
): Promise<void> {
  const uploadedKeys = await findUploadedKeys(database, userId, [imageKey]);
  if (!uploadedKeys.has(imageKey)) {
    throw new ApiError('not_found', `this account has no upload with imageKey ${imageKey}`);
  }
}

export async function expireUploads(
  database: Queryable,
  userId: string,
  imageKeys: string[],
  now: Date,
): Promise<void> {
  if (imageKeys.length === 0) return;
  await database
    .update(uploads)
    .set({ expiresAt: now.toISOString() })
    .where(matchUploads(userId, imageKeys));
}

export async function findUsersWithExpiredUploads(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ userId: uploads.userId })
    .from(uploads)
    .where(lte(uploads.expiresAt, now.toISOString()));
  return rows.map(({ userId }) => userId);
}

/** Deletes the expired rows that nothing references and returns their keys. Keeps the others. */
export async function deleteExpiredUploadRows(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<string[]> {
  const photoReferences = [parts, activeProjects].map((table) =>
    transaction
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          eq(table.photoKey, uploads.imageKey),
          isNull(table.deletedAt),
        ),
      ),
  );
  const rescueReferences = transaction
    .select({ id: toyRescues.id })
    .from(toyRescues)
    .where(and(eq(toyRescues.userId, userId), eq(toyRescues.imageKey, uploads.imageKey)));
  const isUnreferenced = and(...[...photoReferences, rescueReferences].map(notExists));

  const deletedRows = await transaction
    .delete(uploads)
    .where(and(matchExpiredUploads(userId, now), isUnreferenced))
    .returning();
  await transaction
    .update(uploads)
    .set({ expiresAt: null })
    .where(matchExpiredUploads(userId, now));
  return deletedRows.map(({ imageKey }) => imageKey);
}
