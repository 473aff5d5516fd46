// Requests as a client other than the app sends them: only the required fields, or null for each
// optional one.
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createRescueClient, PASSED_CHECK } from '../rescue/rescue-client';
import { buildActiveProject, buildPart } from '../support/builders';
import { test } from '../support/fixtures';
import { createImage } from '../support/images';

test.for(['/v1/session', '/v1/profile'])(
  'DELETE %s accepts a JSON Content-Type without a body',
  async (url, { user }) => {
    const response = await user.sendRequest('DELETE', url, undefined, 'application/json');

    expect(response.statusCode).toBe(204);
  },
);

test.for(['', 'application/octet-stream', 'application/x-www-form-urlencoded'])(
  'upload accepts the Content-Type %j',
  async (contentType, { user }) => {
    const photo = await createImage().jpeg().toBuffer();
    const url = `/v1/upload/scan/${randomUUID()}`;

    expect((await user.sendRequest('PUT', url, photo, contentType)).statusCode).toBe(200);
  },
);

test('analyze-scan resolves materialId when the recognizer returns only a name', async ({
  startServer,
  user,
}) => {
  const item = { name: 'cardboard tube', category: 'household', quantity: 2, confidence: 0.91 };
  const server = await startServer({
    recognizer: { analyzeScan: async () => ({ items: [item] }) },
  });

  const response = await user.connectTo(server).scanPhoto();

  expect(response.json().items).toMatchObject([{ ...item, materialId: 'cardboard-tube' }]);
});

test('match-projects accepts null for every optional field', async ({ user }) => {
  const response = await user.sendRequest('POST', '/v1/match-projects', {
    items: [{ name: 'straw', quantity: 1, detectedItemId: null, partId: null }],
    parts: [{ name: 'straw', quantity: 2, id: null, condition: null, deletedAt: null }],
    filters: { age: null, maxMinutes: null, difficulty: null },
  });

  expect(response.json()).toMatchObject({ projects: [{ id: 'straw-pan-flute' }] });
});

test('a project snapshot derives materialId and ownedQuantity', async ({ user }) => {
  const response = await user.sendRequest('PUT', `/v1/projects/${randomUUID()}`, {
    catalogProjectId: 'cup-tower',
    materials: [
      { name: 'paper cup', quantity: 1, owned: false },
      { name: 'craft stick', quantity: 4, owned: true },
    ],
  });

  expect(response.json().materials).toMatchObject([
    { materialId: 'paper-cup', ownedQuantity: 0, allocations: [] },
    {
      materialId: 'craft-stick',
      ownedQuantity: 4,
      allocations: [{ materialId: 'craft-stick', quantity: 4 }],
    },
  ]);
});

describe('sync', () => {
  test('accepts a part without photoKey and deletedAt', async ({ user }) => {
    const part = buildPart();
    const change = { ...part, photoKey: undefined, deletedAt: undefined };

    expect((await user.syncChanges({ parts: [change] })).parts).toEqual([part]);
  });

  test('accepts null for a list of changes', async ({ user }) => {
    const parts = [buildPart()];

    expect(await user.syncChanges({ parts, activeProjects: null })).toMatchObject({ parts });
  });

  test.for([{ value: undefined }, { value: null }])(
    'dates an active project on arrival when its optional fields are $value',
    async ({ value }, { server, user }) => {
      const row = buildActiveProject((await user.saveProject()).id);
      const change = {
        ...row,
        updatedAt: value,
        measurements: value,
        isSubtractionResolved: value,
      };

      const { activeProjects } = await user.syncChanges({ activeProjects: [change] });

      expect(activeProjects).toEqual([{ ...row, updatedAt: server.clock.now().toISOString() }]);
    },
  );
});

test('a rescue update with a null decision keeps the stored decision', async ({ proUser }) => {
  const rescue = await createRescueClient(proUser);
  await rescue.save(PASSED_CHECK);
  await rescue.update({ decision: 'repair' });

  const response = await rescue.update({ symptom: 'wheel-stuck', decision: null });

  expect(response.json()).toMatchObject({ symptom: 'wheel-stuck', decision: 'repair' });
});
