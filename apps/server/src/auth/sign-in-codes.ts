import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@kids-stem/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { computeExpiry, MINUTE_MS } from '../clock';
import type { Queryable } from '../database/database';
import { areDigestsEqual, computeHmac } from '../signatures';
import { signInCodes } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export interface Credentials {
  email: string;
  code: string;
}

function hashEmail(secret: string, email: string): string {
  return computeHmac(secret, 'sign-in-email', email);
}

// The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration.
function hashCode(secret: string, { email, code }: Credentials): string {
  return computeHmac(secret, 'sign-in-code', `${email}\n${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code of the same address. */
export async function storeSignInCode(
  database: Queryable,
  secret: string,
  credentials: Credentials,
  now: Date,
): Promise<void> {
  const values = {
    emailHash: hashEmail(secret, credentials.email),
    codeHash: hashCode(secret, credentials),
    attemptCount: 0,
    expiresAt: computeExpiry(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

export async function deleteSignInCode(
  database: Queryable,
  secret: string,
  email: string,
): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, hashEmail(secret, email)));
}

/**
 * Counts one attempt, and deletes the code and returns true when it is correct. The update locks
 * the row until `transaction` ends, so concurrent attempts run in sequence.
 */
export async function consumeSignInCode(
  transaction: Queryable,
  secret: string,
  credentials: Credentials,
  now: Date,
): Promise<boolean> {
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, hashEmail(secret, credentials.email)),
        gt(signInCodes.expiresAt, now.toISOString()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();
  if (!storedCode || !areDigestsEqual(storedCode.codeHash, hashCode(secret, credentials))) {
    return false;
  }
  await deleteSignInCode(transaction, secret, credentials.email);
  return true;
}
