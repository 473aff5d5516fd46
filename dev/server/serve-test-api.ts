// Serves the API for Jest and Playwright on a temporary database and media directory.
// Usage: node --import tsx dev/server/serve-test-api.ts [--real-catalog]
// Prints one JSON line, { apiUrl, controlUrl }, when ready. SIGTERM removes the temporary data.
import { parseArgs } from 'node:util';
import { BUNDLED_CATALOG_DIRECTORY } from '@kids-stem/server/src/catalog/load-catalog';
import { parseEnvironment, portSchema } from '@kids-stem/server/src/environment';
import { exitWithError } from '@kids-stem/server/src/startup-error';
import { FakeRecognizer } from '@kids-stem/server/test/fakes/fake-recognizer';
import { TEST_CONFIG } from '@kids-stem/server/test/support/test-app';
import { createTestStorage } from '@kids-stem/server/test/support/test-storage';
import closeWithGrace from 'close-with-grace';
import { z } from 'zod';
import { LOOPBACK_HOST, startServices } from './start-services';

const RECOGNIZER_TIMEOUT_MS = 1000;
const SHUTDOWN_TIMEOUT_MS = 30_000;

const environmentSchema = z.object({
  PORT: portSchema.default(0),
  CONTROL_PORT: portSchema.default(0),
});

async function serveTestApi(): Promise<void> {
  const { values: flags } = parseArgs({ options: { 'real-catalog': { type: 'boolean' } } });
  const environment = parseEnvironment(environmentSchema, process.env);
  const storage = await createTestStorage();

  const services = await startServices({
    config: { ...TEST_CONFIG, publicUrl: undefined, recognizerTimeoutMs: RECOGNIZER_TIMEOUT_MS },
    databaseUrl: storage.databaseUrl,
    mediaDirectory: storage.mediaDirectory,
    catalogDirectory: flags['real-catalog'] ? BUNDLED_CATALOG_DIRECTORY : storage.catalogDirectory,
    recognizer: new FakeRecognizer(),
    host: LOOPBACK_HOST,
    port: environment.PORT,
    controlPort: environment.CONTROL_PORT,
  }).catch(async (error: unknown) => {
    await storage.remove();
    throw error;
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) console.error(error);
    await services.close();
    await storage.remove();
  });
  console.log(JSON.stringify({ apiUrl: services.apiUrl, controlUrl: services.controlUrl }));
}

await serveTestApi().catch(exitWithError);
