import { eq, lte, sql } from 'drizzle-orm';
import { computeExpiry, HOUR_MS } from '../clock';
import type { SignInLimits } from '../config';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { computeHmac } from '../signatures';
import { rateLimits } from './tables';

/** Counts one request by `subject`, an e-mail or IP address. Throws when it exceeds the limit. */
export async function consumeRateLimit(
  { config, database, clock }: AppDependencies,
  limitName: keyof SignInLimits,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const keyHash = computeHmac(config.signingSecret, limitName, subject);
  const expiresAt = computeExpiry(now, HOUR_MS);
  const isExpired = lte(rateLimits.expiresAt, now.toISOString());

  const [counter] = await database
    .insert(rateLimits)
    .values({ keyHash, requestCount: 1, expiresAt })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${expiresAt} else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();

  const limit = config.signInLimits[limitName];
  if (counter && counter.requestCount > limit) {
    throw new ApiError('rate_limited', `${limitName} allows ${limit} requests per hour`, {
      retryAfterSeconds: Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / 1000),
    });
  }
}

/** Reverses one `consumeRateLimit` call. */
export async function refundRateLimit(
  { config, database }: AppDependencies,
  limitName: keyof SignInLimits,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ requestCount: sql`${rateLimits.requestCount} - 1` })
    .where(eq(rateLimits.keyHash, computeHmac(config.signingSecret, limitName, subject)));
}
