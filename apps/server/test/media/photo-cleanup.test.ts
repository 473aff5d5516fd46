import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { deleteExpiredData } from '../../src/cleanup-job';
import { DAY_MS } from '../../src/clock';
import { buildPart, buildTimestamp, buildTombstone } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { listMediaFiles } from '../support/media-files';
import { populateAccount } from '../support/populate-account';
import type { TestApp } from '../support/test-app';

const test = serverTest.extend('part', async ({ user }) => {
  const part = buildPart({ photoKey: await user.uploadPhoto('part') });
  await user.syncChanges({ parts: [part] });
  return part;
});

function runCleanupAfter(server: TestApp, durationMs: number) {
  server.clock.advanceTime(durationMs);
  return deleteExpiredData(server.dependencies, server.app.log);
}

describe('a change', () => {
  test('deletes a replaced photo', async ({ storage, user, part }) => {
    const photoKey = await user.uploadPhoto('part');

    await user.syncChanges({ parts: [{ ...part, photoKey, updatedAt: buildTimestamp(1) }] });

    expect(listMediaFiles(storage, user.id)).toEqual([photoKey]);
  });

  test('deletes a removed photo', async ({ storage, user, part }) => {
    await user.syncChanges({ parts: [{ ...part, photoKey: null, updatedAt: buildTimestamp(1) }] });

    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });

  test('deletes the photo of a deleted part', async ({ storage, user, part }) => {
    await user.syncChanges({ parts: [buildTombstone(part, 1)] });

    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });

  test('deletes the photo of a deleted active project', async ({ storage, proUser }) => {
    const { activeProject } = await populateAccount(proUser);

    await proUser.syncChanges({ activeProjects: [buildTombstone(activeProject, 1)] });

    expect(listMediaFiles(storage, proUser.id)).not.toContain(activeProject.photoKey);
  });

  test('deletes the replaced photo of a rescue', async ({ storage, proUser }) => {
    const rescue = { id: randomUUID(), toyName: 'car', imageKey: await proUser.uploadPhoto('toy') };
    await proUser.sendRequest('POST', '/v1/rescue-toy', rescue);
    const imageKey = await proUser.uploadPhoto('toy');

    await proUser.sendRequest('POST', '/v1/rescue-toy', { ...rescue, imageKey });

    expect(listMediaFiles(storage, proUser.id)).toEqual([imageKey]);
  });

  test('keeps a photo that another part still references', async ({ storage, user, part }) => {
    await user.syncChanges({
      parts: [buildPart({ photoKey: part.photoKey }), buildTombstone(part, 1)],
    });

    expect(listMediaFiles(storage, user.id)).toEqual([part.photoKey]);
  });

  test('keeps the new photo when a stale device sends the replaced key', async ({
    storage,
    user,
    part,
  }) => {
    const photoKey = await user.uploadPhoto('part');
    await user.syncChanges({ parts: [{ ...part, photoKey, updatedAt: buildTimestamp(1) }] });

    const { parts } = await user.syncChanges({
      parts: [{ ...part, quantity: 5, updatedAt: buildTimestamp(2) }],
    });

    expect(parts).toMatchObject([{ quantity: 5, photoKey }]);
    expect(listMediaFiles(storage, user.id)).toEqual([photoKey]);
  });
});

describe('the cleanup job', () => {
  test('keeps an unreferenced upload for 30 days', async ({ storage, server, user }) => {
    const imageKey = await user.uploadPhoto('part');

    await runCleanupAfter(server, 30 * DAY_MS - 1);

    expect(listMediaFiles(storage, user.id)).toEqual([imageKey]);
  });

  test('deletes an unreferenced upload after 30 days', async ({ storage, server, user }) => {
    await user.uploadPhoto('part');

    await runCleanupAfter(server, 30 * DAY_MS);

    expect(listMediaFiles(storage, user.id)).toEqual([]);
  });

  test('deletes the scan photo and keeps the referenced photos', async ({
    storage,
    server,
    proUser,
  }) => {
    const { activeProject, part, rescue } = await populateAccount(proUser);

    await runCleanupAfter(server, 30 * DAY_MS);

    expect(listMediaFiles(storage, proUser.id).sort()).toEqual([
      activeProject.photoKey,
      part.photoKey,
      rescue.imageKey,
    ]);
  });

  test('runs when the server starts listening', async ({ storage, server, user }) => {
    await user.uploadPhoto('part');
    server.clock.advanceTime(30 * DAY_MS);

    await server.listen();

    await expect.poll(() => listMediaFiles(storage, user.id)).toEqual([]);
  });

  test('gives the same result when two instances run it at once', async ({
    storage,
    server,
    startServer,
    user,
    part,
  }) => {
    await user.uploadPhoto('scan');
    const instances = [server, await startServer()];

    await Promise.all(instances.map((instance) => runCleanupAfter(instance, 30 * DAY_MS)));

    expect(listMediaFiles(storage, user.id)).toEqual([part.photoKey]);
  });
});
