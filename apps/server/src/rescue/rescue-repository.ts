import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { lockProfile } from '../profile/profile-repository';
import { toyRescues } from './tables';

export type ToyRescueRow = Omit<typeof toyRescues.$inferSelect, 'userId'>;

/** Newest first. */
export function listToyRescues(database: Queryable, userId: string): Promise<ToyRescueRow[]> {
  return database
    .select()
    .from(toyRescues)
    .where(eq(toyRescues.userId, userId))
    .orderBy(desc(toyRescues.createdAt));
}

/** Takes the profile lock, so that a concurrent request cannot overwrite a stop condition. */
export async function findToyRescueForUpdate(
  transaction: Queryable,
  userId: string,
  id: string,
): Promise<ToyRescueRow | undefined> {
  await lockProfile(transaction, userId);
  const [row] = await transaction
    .select()
    .from(toyRescues)
    .where(and(eq(toyRescues.userId, userId), eq(toyRescues.id, id)));
  return row;
}

export async function upsertToyRescue(
  transaction: Queryable,
  userId: string,
  row: ToyRescueRow,
): Promise<void> {
  await transaction
    .insert(toyRescues)
    .values({ ...row, userId })
    .onConflictDoUpdate({ target: [toyRescues.userId, toyRescues.id], set: row });
}
