import { lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { rateLimits, sessions, signInCodes } from './auth/tables';
import { HOUR_MS } from './clock';
import type { AppDependencies } from './dependencies';
import type { App } from './http/create-server';
import { findUsersWithExpiredUploads } from './media/upload-repository';
import { deleteExpiredUploads } from './media/uploads';
import { scheduleJob } from './schedule-job';

const CLEANUP_INTERVAL_MS = HOUR_MS;

/** Idempotent, and safe to run on several instances at once. */
export async function deleteExpiredData(
  dependencies: AppDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  for (const table of [sessions, signInCodes, rateLimits]) {
    await database.delete(table).where(lte(table.expiresAt, now.toISOString()));
  }
  for (const userId of await findUsersWithExpiredUploads(database, now)) {
    await deleteExpiredUploads(dependencies, userId, logger);
  }
}

export function scheduleCleanupJob(app: App, dependencies: AppDependencies): void {
  scheduleJob(app, {
    name: 'cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    run: () => deleteExpiredData(dependencies, app.log),
  });
}
