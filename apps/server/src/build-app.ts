import { registerSessionRoutes, registerSignInRoutes } from './auth/auth-routes';
import { requireSession } from './auth/require-session';
import { scheduleCleanupJob } from './cleanup-job';
import type { AppDependencies } from './dependencies';
import { createServer, noContentResponse, type App } from './http/create-server';
import { registerOpenApi } from './http/openapi';
import {
  registerDownloadRoute,
  registerSignUrlRoute,
  registerUploadRoute,
} from './media/media-routes';
import { registerProfileRoutes } from './profile/profile-routes';
import { registerProjectRoutes } from './projects/project-routes';
import { scheduleAcknowledgementJob } from './purchases/acknowledge-purchases';
import { registerNotificationRoutes, registerPurchaseRoutes } from './purchases/purchase-routes';
import { registerRescueRoutes } from './rescue/rescue-routes';
import { registerScanRoutes } from './scans/scan-routes';
import { registerSyncRoutes } from './sync/sync-routes';

function registerHealthRoute(app: App): void {
  app.get(
    '/v1/health',
    {
      logLevel: 'warn',
      schema: { summary: 'Check reachability', security: [], response: noContentResponse },
    },
    (_request, reply) => reply.status(204).send(),
  );
}

/** Assembles the API without listening. The caller creates and closes `dependencies`. */
export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const app = createServer(dependencies.config);
  await registerOpenApi(app);
  scheduleCleanupJob(app, dependencies);
  scheduleAcknowledgementJob(app, dependencies);

  registerHealthRoute(app);
  registerSignInRoutes(app, dependencies);
  registerDownloadRoute(app, dependencies);
  registerNotificationRoutes(app, dependencies);

  app.register(async (authenticatedScope: App) => {
    requireSession(authenticatedScope, dependencies);
    registerSessionRoutes(authenticatedScope, dependencies);
    registerProfileRoutes(authenticatedScope, dependencies);
    registerUploadRoute(authenticatedScope, dependencies);
    registerSignUrlRoute(authenticatedScope, dependencies);
    registerScanRoutes(authenticatedScope, dependencies);
    registerProjectRoutes(authenticatedScope, dependencies);
    registerSyncRoutes(authenticatedScope, dependencies);
    registerRescueRoutes(authenticatedScope, dependencies);
    registerPurchaseRoutes(authenticatedScope, dependencies);
  });
  return app;
}
