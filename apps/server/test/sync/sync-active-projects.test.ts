import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildActiveProject, buildTimestamp, buildTombstone } from '../support/builders';
import { test as serverTest } from '../support/fixtures';

const test = serverTest
  .extend('activeRow', async ({ user }) => buildActiveProject((await user.saveProject()).id))
  .extend('completedRow', async ({ user, activeRow }) => ({
    ...activeRow,
    status: 'completed' as const,
    completedAt: buildTimestamp(1),
    updatedAt: buildTimestamp(1),
    photoKey: await user.uploadPhoto('completion'),
    note: 'It held 12 coins',
    predictedValue: 10,
    measurements: [8.5, 12],
  }));

test('sends an active project with its project to a second device', async ({
  user,
  completedRow,
}) => {
  await user.syncChanges({ activeProjects: [completedRow] });

  expect(await user.syncChanges()).toMatchObject({
    activeProjects: [completedRow],
    projects: [{ id: completedRow.projectId, title: 'Cup Tower' }],
  });
});

test('omits the project of a deleted active project', async ({ user, completedRow }) => {
  await user.syncChanges({ activeProjects: [completedRow] });
  const activeProjects = [buildTombstone(completedRow, 2)];

  expect(await user.syncChanges({ activeProjects })).toMatchObject({
    activeProjects,
    projects: [],
  });
});

test('stores the other rows when one projectId is unknown', async ({ user, activeRow }) => {
  const invalidRow = buildActiveProject(randomUUID());

  expect(await user.syncChanges({ activeProjects: [invalidRow, activeRow] })).toMatchObject({
    activeProjects: [activeRow],
    rejections: [{ entity: 'activeProject', id: invalidRow.id, code: 'invalid_change' }],
  });
});

describe.for([
  ['ticks a step', { currentStep: 2 }],
  ['abandons the project', { status: 'abandoned' }],
  ['deletes the active project', { deletedAt: buildTimestamp(9) }],
  [
    'completes the project without a photo or note',
    { status: 'completed', completedAt: buildTimestamp(9) },
  ],
] as const)('when a stale device later %s', ([, staleFields]) => {
  test.for(['first', 'last'])(
    'keeps the completion that arrives %s',
    async (arrival, { user, activeRow, completedRow }) => {
      const staleRow = { ...activeRow, ...staleFields, updatedAt: buildTimestamp(9) };
      const [firstRow, lastRow] =
        arrival === 'first' ? [completedRow, staleRow] : [staleRow, completedRow];

      const { cursor } = await user.syncChanges({ activeProjects: [firstRow] });
      const { activeProjects } = await user.syncChanges({ activeProjects: [lastRow] }, cursor);

      expect(activeProjects).toEqual([{ ...completedRow, updatedAt: expect.any(String) }]);
    },
  );
});
