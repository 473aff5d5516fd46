import { hash, randomBytes } from 'node:crypto';
import { SESSION_LIFETIME_MS } from '@kids-stem/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { computeExpiry, HOUR_MS } from '../clock';
import { defineStatement, type Queryable } from '../database/database';
import type { ProfileRow } from '../profile/profile-repository';
import { profiles } from '../profile/tables';
import { sessions } from './tables';

const TOKEN_BYTE_COUNT = 32;
/** The sliding expiry is written at most once per interval, so that most requests only read. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<{ token: string; expiresAt: string }> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = computeExpiry(now, SESSION_LIFETIME_MS);
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return { token, expiresAt };
}

const getSessionStatement = defineStatement((database) =>
  database
    .select({ sessionExpiresAt: sessions.expiresAt, ...getTableColumns(profiles) })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Extends the session and returns its profile, or null when `token` is unknown or expired. */
export async function resumeSession(
  database: Queryable,
  token: string,
  now: Date,
): Promise<ProfileRow | null> {
  const tokenHash = hashToken(token);
  const [row] = await getSessionStatement(database).execute({ tokenHash });
  if (!row) return null;

  const { sessionExpiresAt, ...profile } = row;
  const remainingMs = Date.parse(sessionExpiresAt) - now.getTime();
  if (remainingMs <= 0) return null;

  if (remainingMs <= SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ expiresAt: computeExpiry(now, SESSION_LIFETIME_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return profile;
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
