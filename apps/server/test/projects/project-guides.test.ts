import { randomUUID } from 'node:crypto';
import type { CatalogProjectResponse } from '@kids-stem/domain';
import { describe, expect } from 'vitest';
import { updateProfile } from '../../src/profile/profile-repository';
import { expectError } from '../support/assertions';
import { buildActiveProject, buildPart } from '../support/builders';
import { test } from '../support/fixtures';
import { readSuccessBody, type TestUser } from '../support/test-user';

async function getCupTower(user: TestUser): Promise<CatalogProjectResponse> {
  return readSuccessBody(await user.sendRequest('GET', '/v1/catalog/projects/cup-tower'));
}

function extractSafetyContent({ adultRequired, safetyNotes, steps }: CatalogProjectResponse) {
  return {
    adultRequired,
    safetyNotes,
    steps: steps.map(({ adult, caution }) => ({ adult, caution })),
  };
}

describe('a catalog project', () => {
  test('has summary text and no pictures on the free plan', async ({ user }) => {
    const project = await getCupTower(user);

    expect(project.steps[4]).toMatchObject({
      text: 'Summary of step 5.',
      childCaution: null,
      imageKey: null,
      imageUrl: null,
    });
    expect(JSON.stringify(project)).not.toContain('Detailed text');
  });

  test('has detailed text and child cautions for Pro', async ({ proUser }) => {
    expect((await getCupTower(proUser)).steps[4]).toMatchObject({
      text: 'Detailed text of step 5.',
      childCaution: 'Scissors are sharp, so your grown-up cuts.',
    });
  });

  test('has a working signed URL on every step for Pro', async ({ server, proUser }) => {
    const { steps } = await getCupTower(proUser);

    const responses = await Promise.all(steps.map(({ imageUrl }) => server.app.inject(imageUrl)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(200));
  });

  test('has identical safety content on both plans', async ({ user, proUser }) => {
    expect(extractSafetyContent(await getCupTower(user))).toEqual(
      extractSafetyContent(await getCupTower(proUser)),
    );
  });

  test('compares its materials with the stored Parts Box', async ({ user }) => {
    await user.syncChanges({
      parts: [buildPart({ name: 'paper cup' }), buildPart({ name: 'craft stick', quantity: 2 })],
    });

    expect((await getCupTower(user)).materials).toMatchObject([
      { materialId: 'paper-cup', owned: true },
      { materialId: 'craft-stick', owned: false, ownedQuantity: 2, quantity: 4 },
    ]);
  });

  test('returns 404 for an unknown id', async ({ user }) => {
    expectError(
      await user.sendRequest('GET', '/v1/catalog/projects/absent'),
      'not_found',
      'absent',
    );
  });
});

describe('a project snapshot', () => {
  const materials = [{ name: 'paper cup', quantity: 1, owned: true }];
  const body = { catalogProjectId: 'cup-tower', materials };

  test('holds the catalog content and the sent materials', async ({ user }) => {
    const id = randomUUID();

    const response = await user.sendRequest('PUT', `/v1/projects/${id}`, body);

    expect(response.json()).toMatchObject({ id, title: 'Cup Tower', materials });
  });

  test('is unchanged by a repeated request', async ({ user }) => {
    const project = await user.saveProject('cup-tower');

    expect((await user.sendRequest('PUT', `/v1/projects/${project.id}`, body)).json()).toEqual(
      project,
    );
  });

  test('returns 409 when its id is reused for another catalog project', async ({ user }) => {
    const project = await user.saveProject('sail-car');

    expectError(await user.sendRequest('PUT', `/v1/projects/${project.id}`, body), 'id_conflict');
  });

  test('withholds the Pro text from a free account in every response', async ({ user }) => {
    const project = await user.saveProject();

    const { projects } = await user.syncChanges({
      activeProjects: [buildActiveProject(project.id)],
    });

    expect(projects).toEqual([project]);
    expect(JSON.stringify(project)).not.toContain('Detailed text');
  });

  test('gains the Pro text and pictures after an upgrade', async ({ server, user }) => {
    const project = await user.saveProject();
    await user.syncChanges({ activeProjects: [buildActiveProject(project.id)] });

    await updateProfile(server.database, user.id, { plan: 'pro_lifetime' });

    expect((await user.syncChanges()).projects[0].steps[0]).toMatchObject({
      text: 'Detailed text of step 1.',
      imageKey: 'catalog/projects/cup-tower/step-1.webp',
    });
  });

  test('remains readable after its project leaves the catalog', async ({
    server,
    startServer,
    user,
  }) => {
    const project = await user.saveProject('cup-tower');
    const catalog = { ...server.dependencies.catalog, projects: [], entriesById: new Map() };
    const client = user.connectTo(await startServer({ catalog }));

    expect((await client.sendRequest('PUT', `/v1/projects/${project.id}`, body)).json()).toEqual(
      project,
    );
  });
});
