import { describe, expect } from 'vitest';
import { computeExpiry, DAY_MS } from '../../src/clock';
import { buildPart, buildParts, buildTimestamp, buildTombstone } from '../support/builders';
import { test } from '../support/fixtures';
import { signInUser } from '../support/test-user';

test('rejects only the parts of a batch that exceed 25', async ({ user }) => {
  const parts = buildParts(27);

  expect(await user.syncChanges({ parts })).toMatchObject({
    parts: parts.slice(0, 25),
    rejections: parts
      .slice(25)
      .map(({ id }) => ({ entity: 'part', id, code: 'part_limit_reached' })),
  });
});

test('accepts one of two concurrent additions at 24 parts', async ({ user }) => {
  await user.syncChanges({ parts: buildParts(24) });

  await Promise.all(buildParts(2).map((part) => user.syncChanges({ parts: [part] })));

  expect((await user.syncChanges()).parts).toHaveLength(25);
});

test('accepts an addition at 25 parts when the same request deletes a part', async ({ user }) => {
  const { parts } = await user.syncChanges({ parts: buildParts(25) });

  const { rejections } = await user.syncChanges({
    parts: [buildPart(), buildTombstone(parts[0], 1)],
  });

  expect(rejections).toEqual([]);
});

test('does not count the tombstone of an unknown part as a deletion', async ({ user }) => {
  await user.syncChanges({ parts: buildParts(25) });

  const { rejections } = await user.syncChanges({
    parts: [buildTombstone(buildPart(), 1), buildPart()],
  });

  expect(rejections).toMatchObject([{ code: 'part_limit_reached' }]);
});

test('counts a restored part as an addition', async ({ user }) => {
  const restoredPart = buildPart({ updatedAt: buildTimestamp(2) });
  await user.syncChanges({ parts: [buildTombstone(restoredPart, 1), ...buildParts(25)] });

  const { rejections } = await user.syncChanges({ parts: [restoredPart] });

  expect(rejections).toMatchObject([{ id: restoredPart.id, code: 'part_limit_reached' }]);
});

test('stores 5000 parts in one request for Pro', async ({ proUser }) => {
  expect((await proUser.syncChanges({ parts: buildParts(5000) })).parts).toHaveLength(5000);
});

describe('after Pro lapses with 40 parts', () => {
  const parts = buildParts(40);
  const lapsedTest = test.extend('lapsedUser', async ({ server }) => {
    const planExpiresAt = computeExpiry(server.clock.now(), DAY_MS);
    const user = await signInUser(server, { plan: 'pro_sub', planExpiresAt });
    await user.syncChanges({ parts });
    server.clock.advanceTime(DAY_MS);
    return user;
  });

  lapsedTest('keeps every part editable', async ({ lapsedUser }) => {
    const editedParts = parts.map((part) => ({
      ...part,
      quantity: 9,
      updatedAt: buildTimestamp(1),
    }));

    expect((await lapsedUser.syncChanges({ parts: editedParts })).parts).toEqual(editedParts);
  });

  lapsedTest('accepts a deletion', async ({ lapsedUser }) => {
    const tombstone = buildTombstone(parts[0], 1);

    expect((await lapsedUser.syncChanges({ parts: [tombstone] }, 40)).parts).toEqual([tombstone]);
  });

  lapsedTest('rejects an addition', async ({ lapsedUser }) => {
    expect(await lapsedUser.syncChanges({ parts: [buildPart()] })).toMatchObject({
      parts,
      rejections: [{ code: 'part_limit_reached' }],
    });
  });
});
