import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../apps/server/test/recognizer/support/temporary-directory';
import { loadSource } from './load-source';

const content = Buffer.from('model weights');
const sha256 = createHash('sha256').update(content).digest('hex');

async function serveSource(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/model.bin`, sha256 };
}

test('downloads a source whose SHA-256 matches', async () => {
  const source = await serveSource((_request, response) => response.end(content));

  expect(await loadSource(source)).toEqual(content);
});

test('rejects a download whose SHA-256 differs', async () => {
  const source = await serveSource((_request, response) => response.end('other weights'));

  await expect(loadSource(source)).rejects.toThrow(`SHA-256 of model.bin must be ${sha256}`);
});

test('names the HTTP status of a refused download', async () => {
  const source = await serveSource((_request, response) => response.writeHead(404).end());

  await expect(loadSource(source)).rejects.toThrow('HTTP status 404');
});

test('names the URL of an interrupted download', async () => {
  const source = await serveSource((_request, response) => {
    response.writeHead(200, { 'content-length': 1000 }).write(content, () => response.destroy());
  });

  await expect(loadSource(source)).rejects.toThrow(`Download of ${source.url} failed`);
});

test('reads from sourceDirectory instead of downloading', async () => {
  const source = await serveSource((_request, response) => response.writeHead(404).end());
  const sourceDirectory = await createTemporaryDirectory();
  await writeFile(path.join(sourceDirectory, 'model.bin'), content);

  expect(await loadSource(source, sourceDirectory)).toEqual(content);
});

test('rejects a local file whose SHA-256 differs', async () => {
  const source = await serveSource((_request, response) => response.end(content));
  const sourceDirectory = await createTemporaryDirectory();
  await writeFile(path.join(sourceDirectory, 'model.bin'), 'other weights');

  await expect(loadSource(source, sourceDirectory)).rejects.toThrow('SHA-256 of model.bin');
});
