import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createPurchaseVerifiers } from '../../src/purchases/create-purchase-verifiers';
import { FakeClock } from '../fakes/fake-clock';
import { createAppStoreSigner } from './support/app-store-signer';

const APP_STORE_VARIABLES = { APP_STORE_BUNDLE_ID: 'com.example.app', APP_STORE_APP_APPLE_ID: '1' };

function listConfiguredStores(variables: NodeJS.ProcessEnv) {
  return Object.keys(createPurchaseVerifiers(variables, new FakeClock()));
}

async function writeTemporaryFile(contents: Buffer | string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'kids-stem-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'file');
  await writeFile(filePath, contents);
  return filePath;
}

test('configures no store when its variables are absent or empty', () => {
  expect(listConfiguredStores({ APP_STORE_BUNDLE_ID: '' })).toEqual([]);
});

test('configures the App Store from a list of certificate files', async () => {
  const filePath = await writeTemporaryFile((await createAppStoreSigner()).rootCertificate);

  const stores = listConfiguredStores({
    ...APP_STORE_VARIABLES,
    APP_STORE_ROOT_CERTIFICATE_FILES: `${filePath}, ${filePath}`,
  });

  expect(stores).toEqual(['app_store']);
});

test('configures Google Play from a service account key file', async () => {
  const key = { client_email: 'publisher@example.com', private_key: 'unused' };

  const stores = listConfiguredStores({
    PLAY_STORE_PACKAGE_NAME: 'com.example.app',
    PLAY_STORE_KEY_FILE: await writeTemporaryFile(JSON.stringify(key)),
    PLAY_STORE_PUSH_AUDIENCE: 'https://api.example.com/v1/notifications/play-store',
    PLAY_STORE_PUSH_SERVICE_ACCOUNT: 'push@example.com',
  });

  expect(stores).toEqual(['play_store']);
});

test('names the missing variable of a partly configured store', () => {
  expect(() => listConfiguredStores(APP_STORE_VARIABLES)).toThrow(
    'APP_STORE_ROOT_CERTIFICATE_FILES: is required',
  );
});

test('names the variable whose file has the wrong contents', async () => {
  const variables = { PLAY_STORE_KEY_FILE: await writeTemporaryFile('{}') };

  expect(() => listConfiguredStores(variables)).toThrow(
    'PLAY_STORE_KEY_FILE: must be the path of a readable service account JSON key',
  );
});
