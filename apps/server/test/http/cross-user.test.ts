import { randomUUID } from 'node:crypto';
import { parseUploadKey } from '@kids-stem/domain';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { detectedItems } from '../../src/scans/tables';
import { SAMPLE_TRAY_ITEMS } from '../fakes/sample-tray';
import { createRescueClient, WITHHELD_CONTENT } from '../rescue/rescue-client';
import { expectError } from '../support/assertions';
import { buildActiveProject, buildPart, buildTombstone } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { createImage } from '../support/images';
import { listMediaFiles } from '../support/media-files';
import { populateAccount } from '../support/populate-account';
import { signInUser } from '../support/test-user';

// `owner` has one resource of every kind, and `proUser` sends their ids and keys.
const test = serverTest
  .extend('owner', ({ server }) => signInUser(server, { plan: 'pro_lifetime' }))
  .extend('resources', { auto: true }, ({ owner }) => populateAccount(owner));

test("sign-url returns 404 for another user's photo", async ({ proUser, resources }) => {
  const body = { imageKey: resources.part.photoKey };

  expectError(await proUser.sendRequest('POST', '/v1/media/sign-url', body), 'not_found');
});

test("upload does not overwrite another user's photo with the same id", async ({
  server,
  proUser,
  resources,
}) => {
  const { mediaStore } = server.dependencies;
  const { photoKey } = resources.part;
  const expectedPhoto = await mediaStore.readImage(photoKey);

  const photo = await createImage(10, 10).jpeg().toBuffer();
  await proUser.sendRequest('PUT', `/v1/upload/part/${parseUploadKey(photoKey).id}`, photo);

  expect(await mediaStore.readImage(photoKey)).toEqual(expectedPhoto);
});

test("analyze-scan returns 404 for another user's photo", async ({ proUser, resources }) => {
  const body = { id: randomUUID(), imageKey: resources.part.photoKey };

  expectError(await proUser.sendRequest('POST', '/v1/analyze-scan', body), 'not_found');
});

test("analyze-scan does not return the result of another user's scan id", async ({
  server,
  proUser,
  resources,
}) => {
  server.recognizer.behavior = 'empty';

  expect((await proUser.scanPhoto(resources.scanId)).json().items).toEqual([]);
});

test("match-projects does not confirm another user's detected item", async ({
  server,
  proUser,
  resources,
}) => {
  const items = [{ name: 'straw', quantity: 1, detectedItemId: resources.items[0].id }];

  await proUser.sendRequest('POST', '/v1/match-projects', { items });

  expect(await server.database.$count(detectedItems, eq(detectedItems.confirmed, true))).toBe(0);
});

test("match-projects does not count another user's parts", async ({ owner, proUser }) => {
  await owner.syncChanges({ parts: [buildPart({ name: 'straw', quantity: 3 })] });

  const response = await proUser.sendRequest('POST', '/v1/match-projects', { items: [] });

  expect(response.json().totalCount).toBe(0);
});

test("match-projects does not mark another user's completed project", async ({ proUser }) => {
  const body = { items: SAMPLE_TRAY_ITEMS };

  const response = await proUser.sendRequest('POST', '/v1/match-projects', body);

  expect(response.json().projects[0]).toMatchObject({ id: 'cup-tower', isCompleted: false });
});

test("saving a project with another user's id leaves their project unchanged", async ({
  owner,
  proUser,
  resources,
}) => {
  const body = { catalogProjectId: 'sail-car', materials: [] };

  await proUser.sendRequest('PUT', `/v1/projects/${resources.project.id}`, body);

  expect((await owner.syncChanges()).projects).toEqual([resources.project]);
});

test("sync returns none of another user's rows", async ({ proUser }) => {
  const parts = [buildPart()];

  expect(await proUser.syncChanges({ parts })).toMatchObject({
    parts,
    activeProjects: [],
    projects: [],
  });
});

test("sync does not change another user's part", async ({ owner, proUser, resources }) => {
  await proUser.syncChanges({ parts: [buildTombstone(buildPart({ id: resources.part.id }), 9)] });

  expect((await owner.syncChanges()).parts).toEqual([resources.part]);
});

test("sync does not change another user's active project", async ({
  owner,
  proUser,
  resources,
}) => {
  const { id: projectId } = await proUser.saveProject();
  const tombstone = buildTombstone({ ...resources.activeProject, projectId, photoKey: null }, 9);

  await proUser.syncChanges({ activeProjects: [tombstone] });

  expect((await owner.syncChanges()).activeProjects).toEqual([resources.activeProject]);
});

test("sync rejects a reference to another user's project", async ({ proUser, resources }) => {
  const response = await proUser.syncChanges({
    activeProjects: [buildActiveProject(resources.project.id)],
  });

  expect(response).toMatchObject({ projects: [], rejections: [{ code: 'invalid_change' }] });
});

test("sync rejects a reference to another user's photo", async ({ proUser, resources }) => {
  const response = await proUser.syncChanges({
    parts: [buildPart({ photoKey: resources.part.photoKey })],
  });

  expect(response).toMatchObject({ parts: [], rejections: [{ code: 'invalid_change' }] });
});

test("rescue-toy returns 404 for another user's photo", async ({ proUser, resources }) => {
  const body = { id: randomUUID(), toyName: 'car', imageKey: resources.rescue.imageKey };

  expectError(await proUser.sendRequest('POST', '/v1/rescue-toy', body), 'not_found');
});

test("rescue-toy does not reuse the hazard check of another user's id", async ({
  proUser,
  resources,
}) => {
  const rescue = await createRescueClient(proUser);

  expect(await rescue.save({ id: resources.rescue.id })).toMatchObject(WITHHELD_CONTENT);
});

test("the rescue list omits another user's rescues", async ({ proUser }) => {
  expect((await proUser.sendRequest('GET', '/v1/toy-rescues')).json()).toEqual([]);
});

test("updating another user's rescue returns 404", async ({ proUser, resources }) => {
  const url = `/v1/toy-rescues/${resources.rescue.id}`;

  expectError(await proUser.sendRequest('PATCH', url, { decision: 'recycle' }), 'not_found');
});

test("another user's hazard check does not unlock a disassembly picture", async ({
  proUser,
  resources,
}) => {
  const body = { imageKey: resources.rescue.stepDetails[0].imageKey };

  expectError(
    await proUser.sendRequest('POST', '/v1/media/sign-url', body),
    'hazard_check_required',
  );
});

test("account deletion keeps another user's rows and photos", async ({
  storage,
  owner,
  proUser,
  resources,
}) => {
  await proUser.sendRequest('DELETE', '/v1/profile');

  expect((await owner.syncChanges()).parts).toEqual([resources.part]);
  expect(listMediaFiles(storage, owner.id)).toHaveLength(4);
});
