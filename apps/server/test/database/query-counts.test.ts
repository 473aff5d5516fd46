import pg from 'pg';
import { expect, vi } from 'vitest';
import { buildParts } from '../support/builders';
import { test } from '../support/fixtures';
import { signInUser, type TestUser } from '../support/test-user';

async function countQueries(sendRequest: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await sendRequest();
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

test('reading the profile runs one query', async ({ user }) => {
  expect(await countQueries(() => user.sendRequest('GET', '/v1/profile'))).toBe(1);
});

test('a sync with no changes on either side runs one query', async ({ user }) => {
  const { cursor } = await user.syncChanges({ parts: buildParts(3) });

  expect(await countQueries(() => user.syncChanges({}, cursor))).toBe(1);
});

test.for([
  [
    'pushing parts',
    (user: TestUser, partCount: number) => user.syncChanges({ parts: buildParts(partCount) }),
  ],
  ['pulling parts', (user: TestUser) => user.syncChanges()],
  ['matching', (user: TestUser) => user.sendRequest('POST', '/v1/match-projects', { items: [] })],
] as const)(
  '%s runs as many queries for 200 parts as for 2',
  async ([, sendRequest], { server }) => {
    async function countQueriesWithParts(partCount: number): Promise<number> {
      const user = await signInUser(server, { plan: 'pro_lifetime' });
      await user.syncChanges({ parts: buildParts(partCount) });
      return countQueries(() => sendRequest(user, partCount));
    }

    expect(await countQueriesWithParts(200)).toBe(await countQueriesWithParts(2));
  },
);
