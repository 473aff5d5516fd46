import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { describe, expect, vi } from 'vitest';
import { deleteExpiredData } from '../../src/cleanup-job';
import { DiskMediaStore } from '../../src/media/media-store';
import { expectError } from '../support/assertions';
import { buildPart, buildTombstone } from '../support/builders';
import { countBlockedQueries } from '../support/inspect-database';
import { test as serverTest } from '../support/fixtures';
import { createImage } from '../support/images';
import { listMediaFiles } from '../support/media-files';

const photo = await createImage().jpeg().toBuffer();

// `faultyClient` is `user` on an instance whose media directory is a regular file.
const test = serverTest.extend('faultyClient', async ({ storage, startServer, user }) => {
  const filePath = `${storage.mediaDirectory}.file`;
  await writeFile(filePath, '');
  return user.connectTo(await startServer({ mediaStore: new DiskMediaStore(filePath) }));
});

describe('on a failing media volume', () => {
  test('an upload returns 503', async ({ faultyClient }) => {
    const response = await faultyClient.sendRequest(
      'PUT',
      `/v1/upload/scan/${randomUUID()}`,
      photo,
    );

    expectError(response, 'storage_unavailable', 'media volume');
  });

  test('a scan returns 503 and is not counted', async ({ user, faultyClient }) => {
    const body = { id: randomUUID(), imageKey: await user.uploadPhoto('scan') };

    expectError(
      await faultyClient.sendRequest('POST', '/v1/analyze-scan', body),
      'storage_unavailable',
    );
    expect(await user.getScanCount()).toBe(0);
  });

  test('account deletion returns 503 and keeps the account for a retry', async ({
    user,
    faultyClient,
  }) => {
    expectError(await faultyClient.sendRequest('DELETE', '/v1/profile'), 'storage_unavailable');
    expect((await user.sendRequest('DELETE', '/v1/profile')).statusCode).toBe(204);
  });

  test('a part deletion succeeds, and the cleanup job deletes its photo later', async ({
    storage,
    server,
    user,
    faultyClient,
  }) => {
    const part = buildPart({ photoKey: await user.uploadPhoto('part') });
    await user.syncChanges({ parts: [part] });
    await faultyClient.syncChanges({ parts: [buildTombstone(part, 1)] });
    expect(listMediaFiles(storage, user.id)).toEqual([part.photoKey]);

    await deleteExpiredData(server.dependencies, server.app.log);

    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });
});

describe('account deletion leaves no file', () => {
  test('while the body of an upload is arriving', async ({ storage, server, user }) => {
    const payload = new PassThrough();
    const pendingUpload = server.app.inject({
      method: 'PUT',
      url: `/v1/upload/scan/${randomUUID()}`,
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'image/jpeg',
        'content-length': photo.length,
      },
      payload,
    });
    payload.write(photo.subarray(0, 100));
    await expect.poll(() => payload.readableLength).toBe(0);

    await user.sendRequest('DELETE', '/v1/profile');
    payload.end(photo.subarray(100));

    expectError(await pendingUpload, 'unauthorized', 'deleted');
    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });

  test('while an upload is writing its file', async ({ storage, server, user }) => {
    const { mediaStore } = server.dependencies;
    let pendingDeletion;
    vi.spyOn(mediaStore, 'writeImage').mockImplementationOnce(async (imageKey, image) => {
      pendingDeletion = user.sendRequest('DELETE', '/v1/profile');
      await expect.poll(() => countBlockedQueries(server.database)).toBe(1);
      await mediaStore.writeImage(imageKey, image);
    });

    await user.uploadPhoto('scan');

    expect(await pendingDeletion).toMatchObject({ statusCode: 204 });
    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });
});
