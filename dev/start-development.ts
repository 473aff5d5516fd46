import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { BUNDLED_CATALOG_DIRECTORY } from '@kids-stem/server/src/catalog/load-catalog';
import { DEFAULT_CONFIG } from '@kids-stem/server/src/config';
import { migrateDatabase } from '@kids-stem/server/src/database/migrate-database';
import {
  parseEnvironment,
  portSchema,
  serverEnvironmentSchema,
} from '@kids-stem/server/src/environment';
import { hasModelFiles } from '@kids-stem/server/src/recognizer/model-files';
import { OnnxRecognizer } from '@kids-stem/server/src/recognizer/onnx-recognizer';
import { exitWithError } from '@kids-stem/server/src/startup-error';
import { FakeRecognizer } from '@kids-stem/server/test/fakes/fake-recognizer';
import {
  createDatabaseIfAbsent,
  DEFAULT_DATABASE_URL,
} from '@kids-stem/server/test/support/database-admin';
import concurrently from 'concurrently';
import dotenv from 'dotenv';
import { z } from 'zod';
import { startServices } from './server/start-services';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const EXPO_VARIABLES = {
  // These three let Expo start without internet access.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Without this, Expo writes a tsconfig.json into each project.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const serverVariables = serverEnvironmentSchema.shape;
const environmentSchema = z.object({
  DATABASE_URL: serverVariables.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  MEDIA_DIRECTORY: z.string().default('media'),
  MODEL_DIRECTORY: z.string().default('models'),
  SIGNING_SECRET: serverVariables.SIGNING_SECRET.default(() => randomBytes(32).toString('hex')),
  PUBLIC_URL: serverVariables.PUBLIC_URL.optional(),
  EXPO_PUBLIC_API_URL: serverVariables.PUBLIC_URL.optional(),
  PORT: portSchema.default(3000),
  CONTROL_PORT: portSchema.default(3001),
  HOST: serverVariables.HOST,
  LOG_LEVEL: serverVariables.LOG_LEVEL.default('warn'),
});

interface BundlerUrls {
  phoneApiUrl: string;
  previewApiUrl: string;
  controlUrl: string;
}

/** Returns the first external IPv4 address. Set PUBLIC_URL if a phone needs another one. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

/** Resolves with the exit code when Ctrl-C or the exit of one bundler has stopped both. */
function runBundlers({ phoneApiUrl, previewApiUrl, controlUrl }: BundlerUrls): Promise<number> {
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --dev-client --port ${PHONE_PORT}`,
        cwd: fileURLToPath(new URL('phone', import.meta.url)),
        env: { ...EXPO_VARIABLES, EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        cwd: fileURLToPath(new URL('preview', import.meta.url)),
        env: {
          ...EXPO_VARIABLES,
          BROWSER: 'none',
          EXPO_PUBLIC_API_URL: previewApiUrl,
          EXPO_PUBLIC_CONTROL_URL: controlUrl,
        },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  return result.then(
    () => 0,
    () => 1,
  );
}

async function runDevelopment(): Promise<void> {
  dotenv.config({ quiet: true });
  const environment = parseEnvironment(environmentSchema, process.env);
  const { DATABASE_URL: databaseUrl, MODEL_DIRECTORY: modelDirectory, PORT: port } = environment;
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);

  const onnxRecognizer = hasModelFiles(modelDirectory)
    ? await OnnxRecognizer.start({ modelDirectory })
    : null;
  const phoneApiUrl =
    environment.EXPO_PUBLIC_API_URL ??
    environment.PUBLIC_URL ??
    `http://${findLanAddress()}:${port}`;
  const previewApiUrl = `http://localhost:${port}`;

  const services = await startServices({
    config: {
      ...DEFAULT_CONFIG,
      publicUrl: environment.PUBLIC_URL ?? phoneApiUrl,
      signingSecret: environment.SIGNING_SECRET,
      logLevel: environment.LOG_LEVEL,
    },
    databaseUrl,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    catalogDirectory: BUNDLED_CATALOG_DIRECTORY,
    recognizer: onnxRecognizer ?? new FakeRecognizer(),
    host: environment.HOST,
    port,
    controlPort: environment.CONTROL_PORT,
    onSignInMail: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  });

  const recognizerStatus = onnxRecognizer
    ? `the models in ${modelDirectory}`
    : 'none, so scan results are samples. Run `npm run models:prepare` for real scans.';
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            http://${findLanAddress()}:${PHONE_PORT} (enter it in the development build)
  API              ${previewApiUrl} (from a phone: ${phoneApiUrl})
  Recognizer       ${recognizerStatus}
  Sign-in codes    appear here and beside the preview
`);

  process.exitCode = await runBundlers({
    phoneApiUrl,
    previewApiUrl,
    controlUrl: services.controlUrl,
  });
  await services.close();
  await onnxRecognizer?.close();
}

await runDevelopment().catch(exitWithError);
