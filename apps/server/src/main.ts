import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import dotenv from 'dotenv';
import { createSmtpMailer } from './auth/mailer';
import { buildApp } from './build-app';
import { BUNDLED_CATALOG_DIRECTORY, loadCatalog } from './catalog/load-catalog';
import { systemClock } from './clock';
import { DEFAULT_CONFIG } from './config';
import { closeDatabase, createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { parseEnvironment, serverEnvironmentSchema } from './environment';
import { DiskMediaStore } from './media/media-store';
import { createPurchaseVerifiers } from './purchases/create-purchase-verifiers';
import { hasModelFiles } from './recognizer/model-files';
import { OnnxRecognizer } from './recognizer/onnx-recognizer';
import { exitWithError, StartupError } from './startup-error';

/** Long enough for a running scan to finish. */
const SHUTDOWN_TIMEOUT_MS = DEFAULT_CONFIG.recognizerTimeoutMs + 5000;

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    const message = `MEDIA_DIRECTORY must be a writable directory, received ${mediaDirectory}`;
    throw new StartupError(message, { cause });
  }
}

async function startServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const purchaseVerifiers = createPurchaseVerifiers(process.env, systemClock);
  if (!hasModelFiles(environment.MODEL_DIRECTORY)) {
    throw new StartupError(
      `MODEL_DIRECTORY must hold the model files, received ${environment.MODEL_DIRECTORY}. ` +
        'Run `npm run models:prepare` to create them.',
    );
  }
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);
  await migrateDatabase(environment.DATABASE_URL);

  const database = createDatabase(environment.DATABASE_URL);
  const recognizer = await OnnxRecognizer.start({ modelDirectory: environment.MODEL_DIRECTORY });
  const app = await buildApp({
    config: {
      ...DEFAULT_CONFIG,
      publicUrl: environment.PUBLIC_URL,
      signingSecret: environment.SIGNING_SECRET,
      trustProxy: environment.TRUST_PROXY,
      logLevel: environment.LOG_LEVEL,
    },
    database,
    catalog: await loadCatalog(BUNDLED_CATALOG_DIRECTORY),
    recognizer,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStore: new DiskMediaStore(environment.MEDIA_DIRECTORY),
    purchaseVerifiers,
    clock: systemClock,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err: error }) => {
    if (error) app.log.fatal({ err: error }, 'closing after an uncaught error');
    await app.close();
    await recognizer.close();
    await closeDatabase(database);
  });
  await app.listen({ host: environment.HOST, port: environment.PORT });
}

await startServer().catch(exitWithError);
