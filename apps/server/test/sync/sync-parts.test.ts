import { expect } from 'vitest';
import { computeExpiry, DAY_MS, MINUTE_MS } from '../../src/clock';
import { buildPart, buildParts, buildTimestamp, buildTombstone } from '../support/builders';
import { test } from '../support/fixtures';

test('returns cursor 0, no rows and the server time for a new account', async ({
  server,
  user,
}) => {
  expect(await user.syncChanges()).toEqual({
    cursor: 0,
    parts: [],
    activeProjects: [],
    projects: [],
    rejections: [],
    serverTime: server.clock.now().toISOString(),
  });
});

test('returns a stored part unchanged to a second device', async ({ user }) => {
  const part = buildPart({ name: `Élastique "x" \\ '); -- 🎈` });
  await user.syncChanges({ parts: [part] });

  expect((await user.syncChanges()).parts).toEqual([part]);
});

test('returns only the rows after the cursor', async ({ user }) => {
  const { cursor } = await user.syncChanges({ parts: buildParts(2) });
  const part = buildPart();
  await user.syncChanges({ parts: [part] });

  expect(await user.syncChanges({}, cursor)).toMatchObject({ cursor: 3, parts: [part] });
});

test('returns every row for a cursor above the latest revision', async ({ user }) => {
  const parts = buildParts(2);
  await user.syncChanges({ parts });

  expect(await user.syncChanges({}, 99)).toMatchObject({ cursor: 2, parts });
});

test('stores the change with the latest updatedAt', async ({ user }) => {
  const part = buildPart();
  const editedPart = { ...part, quantity: 7, updatedAt: buildTimestamp(1) };
  await user.syncChanges({ parts: [part] });

  expect((await user.syncChanges({ parts: [editedPart] })).parts).toEqual([editedPart]);
});

test.for([
  ['an earlier', 4],
  ['the same', 5],
] as const)(
  'answers a change with %s updatedAt with the stored row',
  async ([, minute], { user }) => {
    const storedPart = buildPart({ updatedAt: buildTimestamp(5) });
    const { cursor } = await user.syncChanges({ parts: [storedPart] });
    const change = { ...storedPart, quantity: 9, updatedAt: buildTimestamp(minute) };

    const response = await user.syncChanges({ parts: [change] }, cursor);

    expect(response).toMatchObject({ cursor, parts: [storedPart], rejections: [] });
  },
);

test('changes nothing when a committed request is repeated', async ({ user }) => {
  const changes = { parts: buildParts(3) };
  const firstResponse = await user.syncChanges(changes);

  expect(await user.syncChanges(changes)).toEqual(firstResponse);
});

test('keeps the latest of several changes to one id in one request', async ({ user }) => {
  const part = buildPart();
  const latestPart = { ...part, quantity: 3, updatedAt: buildTimestamp(2) };

  expect((await user.syncChanges({ parts: [latestPart, part] })).parts).toEqual([latestPart]);
});

test('keeps a tombstone when an earlier edit arrives', async ({ user }) => {
  const part = buildPart();
  const tombstone = buildTombstone(part, 2);
  await user.syncChanges({ parts: [tombstone] });

  expect((await user.syncChanges({ parts: [part] })).parts).toEqual([tombstone]);
});

test('restores a deleted part when a later change arrives', async ({ user }) => {
  const restoredPart = buildPart({ updatedAt: buildTimestamp(3) });
  await user.syncChanges({ parts: [buildTombstone(restoredPart, 2)] });

  expect((await user.syncChanges({ parts: [restoredPart] })).parts).toEqual([restoredPart]);
});

test('converts a timestamp with an offset to UTC', async ({ user }) => {
  const part = buildPart({ updatedAt: '2027-01-02T23:30:00.123456+23:00' });

  const { parts } = await user.syncChanges({ parts: [part] });

  expect(parts[0].updatedAt).toBe('2027-01-02T00:30:00.123Z');
});

test('accepts an updatedAt exactly 5 minutes ahead', async ({ server, user }) => {
  const part = buildPart({ updatedAt: computeExpiry(server.clock.now(), 5 * MINUTE_MS) });

  expect((await user.syncChanges({ parts: [part] })).parts).toEqual([part]);
});

test.for([5 * MINUTE_MS + 1, 365 * DAY_MS])(
  'rejects an updatedAt %i ms ahead',
  async (offsetMs, { server, user }) => {
    const part = buildPart({ updatedAt: computeExpiry(server.clock.now(), offsetMs) });

    expect(await user.syncChanges({ parts: [part] })).toMatchObject({
      parts: [],
      rejections: [{ entity: 'part', id: part.id, code: 'clock_ahead' }],
    });
  },
);

test.for([
  ['quantity', 0],
  ['quantity', 1000],
  ['name', ' '],
  ['name', 'x'.repeat(61)],
  ['name', 'a\u0000b'],
  ['category', 'food'],
  ['deletedAt', '9999-12-31T23:59:59-10:00'],
  ['updatedAt', 'yesterday'],
] as const)('stores the other rows when %s is %j', async ([field, value], { user }) => {
  const invalidPart = { ...buildPart(), [field]: value };
  const validPart = buildPart();

  expect(await user.syncChanges({ parts: [invalidPart, validPart] })).toMatchObject({
    parts: [validPart],
    rejections: [
      { id: invalidPart.id, code: 'invalid_change', message: expect.stringContaining(field) },
    ],
  });
});

test('rejects a change that is not an object with a null id', async ({ user }) => {
  const { rejections } = await user.syncChanges({ parts: [42] });

  expect(rejections).toMatchObject([{ id: null, code: 'invalid_change' }]);
});

test('gives concurrent requests distinct consecutive revisions', async ({ user }) => {
  const responses = await Promise.all(
    buildParts(5).map((part) => user.syncChanges({ parts: [part] })),
  );

  expect(responses.map(({ cursor }) => cursor).sort()).toEqual([1, 2, 3, 4, 5]);
});
