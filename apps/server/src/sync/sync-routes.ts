import { syncRequestSchema, syncResponseSchema } from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { BULK_BODY_LIMIT_BYTES, type App } from '../http/create-server';
import { syncAccount } from './sync-account';

export function registerSyncRoutes(app: App, dependencies: AppDependencies): void {
  app.post(
    '/v1/sync',
    {
      bodyLimit: BULK_BODY_LIMIT_BYTES,
      schema: {
        summary: "Store the device's changes and return the rows that changed after its cursor",
        description:
          '`changes.parts` holds Part rows and `changes.activeProjects` ActiveProject rows.',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    ({ profile, body, log }) => syncAccount(dependencies, profile, body, log),
  );
}
