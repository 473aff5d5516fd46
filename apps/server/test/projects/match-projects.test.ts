import type { MatchProjectsResponse } from '@kids-stem/domain';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { findOrCreateProfile } from '../../src/profile/profile-repository';
import { findMatches } from '../../src/projects/find-matches';
import { detectedItems } from '../../src/scans/tables';
import { SAMPLE_TRAY_ITEMS } from '../fakes/sample-tray';
import { expectError } from '../support/assertions';
import { buildActiveProject, buildPart, buildTombstone } from '../support/builders';
import { test } from '../support/fixtures';
import { readSuccessBody, type TestUser } from '../support/test-user';

const THREE_STRAWS = { name: 'straw', quantity: 3 };

async function requestMatches(user: TestUser, body: object = {}): Promise<MatchProjectsResponse> {
  return readSuccessBody(
    await user.sendRequest('POST', '/v1/match-projects', { items: [], ...body }),
  );
}

async function requestMatchIds(user: TestUser, body?: object): Promise<string[]> {
  return (await requestMatches(user, body)).projects.map(({ id }) => id);
}

test('returns every match in order of coverage for Pro', async ({ proUser }) => {
  expect(await requestMatchIds(proUser, { items: SAMPLE_TRAY_ITEMS })).toEqual([
    'cup-tower',
    'stick-bridge',
    'straw-pan-flute',
    'tube-kazoo',
    'craft-stick-catapult',
    'sail-car',
    'tube-winch',
  ]);
});

test('returns 5 matches and the total count on the free plan', async ({ user }) => {
  const { projects, totalCount } = await requestMatches(user, { items: SAMPLE_TRAY_ITEMS });

  expect(projects).toHaveLength(5);
  expect(totalCount).toBe(7);
});

test('applies the filters before the free limit', async ({ user }) => {
  const body = { items: SAMPLE_TRAY_ITEMS, filters: { difficulty: 2 } };

  expect(await requestMatchIds(user, body)).toEqual([
    'craft-stick-catapult',
    'sail-car',
    'tube-winch',
  ]);
});

test('counts an item that was added by hand as owned', async ({ user }) => {
  const items = [...SAMPLE_TRAY_ITEMS, { name: 'Elastic Bands', quantity: 4 }];

  const { projects } = await requestMatches(user, { items });

  expect(projects[0]).toMatchObject({ title: 'Craft Stick Catapult', coverage: 1 });
});

test('returns the material id of each item, or null for an unknown name', async ({ user }) => {
  const { items } = await requestMatches(user, {
    items: [THREE_STRAWS, { name: 'zzyzx', quantity: 1 }],
  });

  expect(items).toEqual([
    { name: 'straw', materialId: 'straw' },
    { name: 'zzyzx', materialId: null },
  ]);
});

test('uses the stored Parts Box when parts is omitted', async ({ user }) => {
  await user.syncChanges({ parts: [buildPart(THREE_STRAWS)] });

  expect(await requestMatchIds(user)).toEqual(['straw-pan-flute']);
});

test('uses the parts of the request instead of the stored ones', async ({ user }) => {
  await user.syncChanges({ parts: [buildPart(THREE_STRAWS)] });

  expect(await requestMatchIds(user, { parts: [buildPart({ name: 'cardboard tube' })] })).toEqual([
    'tube-kazoo',
  ]);
});

test('ignores deleted and damaged stored parts', async ({ user }) => {
  const damagedPart = buildPart({ ...THREE_STRAWS, condition: 'damaged' });
  await user.syncChanges({ parts: [damagedPart, buildTombstone(buildPart(THREE_STRAWS), 1)] });

  expect(await requestMatchIds(user)).toEqual([]);
});

test('counts two scanned caps that are also saved as a part as 2', async ({ user }) => {
  const part = buildPart({ name: 'bottle cap', quantity: 2 });
  await user.syncChanges({ parts: [part] });
  const items = [
    { name: 'bottle cap', quantity: 2, partId: part.id },
    { name: 'paper', quantity: 1 },
    THREE_STRAWS,
  ];

  const { projects } = await requestMatches(user, { items });

  expect(projects.find(({ id }) => id === 'sail-car').materials[0]).toMatchObject({
    materialId: 'bottle-cap',
    ownedQuantity: 2,
  });
});

test('returns the material that would complete the most projects', async ({ user }) => {
  const { suggestedMaterial } = await requestMatches(user, {
    items: [{ name: 'paper cup', quantity: 1 }],
  });

  expect(suggestedMaterial).toEqual({ materialId: 'craft-stick', projectCount: 2 });
});

test('serializes every field of the matches', async ({ server, proUser }) => {
  const body = { items: [...SAMPLE_TRAY_ITEMS, { name: '12" \\ ruler 🎈', quantity: 1 }] };
  const profile = await findOrCreateProfile(server.database, proUser.email, server.clock.now());

  expect(await requestMatches(proUser, body)).toEqual(
    await findMatches(server.dependencies, profile, body),
  );
});

test('ignores detected items that were not confirmed', async ({ user }) => {
  await user.scanPhoto();

  expect(await requestMatchIds(user)).toEqual([]);
});

test('marks only the sent detected items as confirmed', async ({ server, user }) => {
  const [item] = (await user.scanPhoto()).json().items;

  await requestMatches(user, { items: [{ ...item, detectedItemId: item.id }] });

  const confirmedItems = await server.database
    .select()
    .from(detectedItems)
    .where(eq(detectedItems.confirmed, true));
  expect(confirmedItems).toMatchObject([{ id: item.id }]);
});

test('sorts a completed project last among those of equal coverage', async ({ user }) => {
  const project = await user.saveProject('cup-tower');
  await user.syncChanges({
    activeProjects: [buildActiveProject(project.id, { status: 'completed' })],
  });

  const { projects } = await requestMatches(user, { items: SAMPLE_TRAY_ITEMS });

  expect(projects[3]).toMatchObject({ id: 'cup-tower', isCompleted: true });
});

test('names the field of an invalid quantity', async ({ user }) => {
  const body = { items: [{ name: 'straw', quantity: 1000 }] };

  expectError(
    await user.sendRequest('POST', '/v1/match-projects', body),
    'invalid_request',
    'body/items/0/quantity',
  );
});
