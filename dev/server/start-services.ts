import cors from '@fastify/cors';
import { createSmtpMailer } from '@kids-stem/server/src/auth/mailer';
import { buildApp } from '@kids-stem/server/src/build-app';
import { loadCatalog } from '@kids-stem/server/src/catalog/load-catalog';
import { systemClock } from '@kids-stem/server/src/clock';
import type { AppConfig } from '@kids-stem/server/src/config';
import { closeDatabase, createDatabase } from '@kids-stem/server/src/database/database';
import type { AppDependencies } from '@kids-stem/server/src/dependencies';
import type { App } from '@kids-stem/server/src/http/create-server';
import { DiskMediaStore } from '@kids-stem/server/src/media/media-store';
import type { Recognizer } from '@kids-stem/server/src/recognizer/recognizer';
import { StartupError } from '@kids-stem/server/src/startup-error';
import type { SignInMail } from '@kids-stem/server/test/fakes/fake-mailer';
import { startSmtpSink } from '@kids-stem/server/test/fakes/smtp-sink';
import { buildControlServer } from './control-server';
import { PREVIEW_CORS_OPTIONS } from './cors-options';
import { createFakePurchaseVerifiers } from './fake-purchase-verifier';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ServiceOptions {
  /** `publicUrl` defaults to the address that the API listens on. */
  config: Omit<AppConfig, 'publicUrl'> & { publicUrl?: string };
  databaseUrl: string;
  mediaDirectory: string;
  catalogDirectory: string;
  recognizer: Recognizer;
  host: string;
  port: number;
  controlPort: number;
  onSignInMail?: (mail: SignInMail) => void;
}

export interface Services {
  apiUrl: string;
  controlUrl: string;
  close(): Promise<void>;
}

function listenOnPort(app: App, host: string, port: number, variableName: string): Promise<string> {
  return app.listen({ host, port }).catch((cause: Error) => {
    throw new StartupError(`Cannot listen on ${variableName} ${port}: ${cause.message}`, { cause });
  });
}

/** Starts the API with its development stand-ins, an SMTP sink and the control server. */
export async function startServices(options: ServiceOptions): Promise<Services> {
  const catalog = await loadCatalog(options.catalogDirectory);
  const smtpSink = await startSmtpSink(options.onSignInMail);
  const dependencies: AppDependencies = {
    config: { ...options.config, publicUrl: options.config.publicUrl ?? '' },
    database: createDatabase(options.databaseUrl),
    catalog,
    recognizer: options.recognizer,
    mailer: createSmtpMailer(smtpSink.url, 'sign-in@example.com'),
    mediaStore: new DiskMediaStore(options.mediaDirectory),
    purchaseVerifiers: createFakePurchaseVerifiers(),
    clock: systemClock,
  };

  const app = await buildApp(dependencies);
  app.register(cors, PREVIEW_CORS_OPTIONS);
  const listeningUrl = await listenOnPort(app, options.host, options.port, 'PORT');
  // An ephemeral port is known only after listening.
  dependencies.config.publicUrl ||= listeningUrl;

  const controlServer = buildControlServer(dependencies, smtpSink);
  return {
    apiUrl: dependencies.config.publicUrl,
    controlUrl: await listenOnPort(
      controlServer,
      LOOPBACK_HOST,
      options.controlPort,
      'CONTROL_PORT',
    ),
    async close() {
      for (const { server } of [app, controlServer]) server.closeAllConnections();
      await Promise.all([app.close(), controlServer.close(), smtpSink.close()]);
      await closeDatabase(dependencies.database);
    },
  };
}
