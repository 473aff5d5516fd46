import { formatScanMonth, type Profile } from '@kids-stem/domain';
import { eq, sql } from 'drizzle-orm';
import { defineStatement, type Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { profiles } from './tables';

export type ProfileRow = typeof profiles.$inferSelect;
export type ProfileUpdate = Partial<
  Pick<Profile, 'plan' | 'planExpiresAt' | 'scansThisMonth' | 'scanMonth'>
>;

function requireProfile([profile]: ProfileRow[]): ProfileRow {
  if (!profile) throw new ApiError('unauthorized', 'the account was deleted during the request');
  return profile;
}

export async function findOrCreateProfile(
  database: Queryable,
  email: string,
  now: Date,
): Promise<ProfileRow> {
  const rows = await database
    .insert(profiles)
    .values({ email, createdAt: now.toISOString(), scanMonth: formatScanMonth(now) })
    // DO NOTHING would return no row for an existing profile.
    .onConflictDoUpdate({ target: profiles.email, set: { email } })
    .returning();
  return requireProfile(rows);
}

const getLockStatement = defineStatement((database) =>
  database
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_profile'),
);

/** Serializes this user's writes across all instances until `transaction` ends. */
export async function lockProfile(transaction: Queryable, userId: string): Promise<ProfileRow> {
  return requireProfile(await getLockStatement(transaction).execute({ userId }));
}

export async function updateProfile(
  database: Queryable,
  userId: string,
  update: ProfileUpdate,
): Promise<ProfileRow> {
  return requireProfile(
    await database.update(profiles).set(update).where(eq(profiles.id, userId)).returning(),
  );
}

export async function deleteProfile(database: Queryable, userId: string): Promise<void> {
  await database.delete(profiles).where(eq(profiles.id, userId));
}

const getRevisionStatement = defineStatement((database) =>
  database
    .update(profiles)
    .set({ revision: sql`${sql.placeholder('revision')}` })
    .where(eq(profiles.id, sql.placeholder('userId')))
    .prepare('update_revision'),
);

export async function updateRevision(
  transaction: Queryable,
  userId: string,
  revision: number,
): Promise<void> {
  await getRevisionStatement(transaction).execute({ userId, revision });
}
