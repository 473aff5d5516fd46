import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { scans } from '../../src/scans/tables';
import { test as serverTest } from '../support/fixtures';
import { createImage } from '../support/images';
import { listMediaFiles } from '../support/media-files';
import { spawnScript } from '../support/spawn-script';

// `instance` is a separate process. `user` calls `server`, which stands for its replacement.
const test = serverTest.extend('instance', async ({ storage }, { onCleanup }) => {
  const scriptUrl = new URL('serve-stalling-instance.ts', import.meta.url);
  const script = await spawnScript(scriptUrl, [JSON.stringify(storage)]);
  const kill = () => script.terminateProcess('SIGKILL');
  onCleanup(kill);
  return { url: script.firstLine, kill };
});

test('a kill during an upload keeps acknowledged photos and leaves no partial file', async ({
  storage,
  instance,
  user,
}) => {
  const photo = await createImage().jpeg().toBuffer();
  const options = {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'image/jpeg' },
  };
  const partialUpload = request(`${instance.url}/v1/upload/part/${randomUUID()}`, options);
  const partialUploadFailure = once(partialUpload, 'error');
  partialUpload.write(photo.subarray(0, 100));
  const response = await fetch(`${instance.url}/v1/upload/part/${randomUUID()}`, {
    ...options,
    body: photo,
  });
  const { imageKey } = await response.json();

  await instance.kill();

  await partialUploadFailure;
  expect(listMediaFiles(storage, user.id)).toEqual([imageKey]);
});

test('a kill during a scan counts nothing, and the retry counts once', async ({
  server,
  instance,
  user,
}) => {
  const body = { id: randomUUID(), imageKey: await user.uploadPhoto('scan') };
  const pendingResponse = fetch(`${instance.url}/v1/analyze-scan`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  await expect.poll(() => server.database.$count(scans, eq(scans.id, body.id))).toBe(1);

  await Promise.all([instance.kill(), expect(pendingResponse).rejects.toThrow()]);

  expect(await user.getScanCount()).toBe(0);
  await user.sendRequest('POST', '/v1/analyze-scan', body);
  expect(await user.getScanCount()).toBe(1);
});
