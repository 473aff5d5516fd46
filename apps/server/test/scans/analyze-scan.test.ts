import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { scans } from '../../src/scans/tables';
import { BlockingRecognizer } from '../fakes/blocking-recognizer';
import { SAMPLE_TRAY_ITEMS } from '../fakes/sample-tray';
import { expectError, listSortedStatusCodes } from '../support/assertions';
import { test } from '../support/fixtures';
import { signInUser } from '../support/test-user';

const INVALID_OUTPUT = { items: [{ name: 'straw', quantity: 0 }] };

describe('a successful scan', () => {
  test('returns the detected items', async ({ user }) => {
    expect((await user.scanPhoto()).json()).toMatchObject({
      items: SAMPLE_TRAY_ITEMS,
      photoIssue: null,
    });
  });

  test('returns the stored result for a repeated id and counts once', async ({ server, user }) => {
    const id = randomUUID();
    const firstResponse = await user.scanPhoto(id);
    server.recognizer.behavior = 'busy';

    expect((await user.scanPhoto(id)).json()).toEqual(firstResponse.json());
    expect(await user.getScanCount()).toBe(1);
  });

  test('counts once for concurrent requests with one id', async ({ startServer }) => {
    const recognizer = new BlockingRecognizer();
    const user = await signInUser(await startServer({ recognizer }));
    const id = randomUUID();

    const pendingResponses = Promise.all([user.scanPhoto(id), user.scanPhoto(id)]);
    await recognizer.waitForCalls(2);
    recognizer.finishCalls();

    const [firstResponse, secondResponse] = await pendingResponses;
    expect(secondResponse.json()).toEqual(firstResponse.json());
    expect(await user.getScanCount()).toBe(1);
  });

  test('is not counted when it has no items', async ({ server, user }) => {
    server.recognizer.behavior = 'dark';

    expect((await user.scanPhoto()).json()).toEqual({ items: [], photoIssue: 'dark' });
    expect(await user.getScanCount()).toBe(0);
  });

  test('follows one invalid output', async ({ startServer }) => {
    const analyzeScan = vi
      .fn()
      .mockResolvedValueOnce(INVALID_OUTPUT)
      .mockResolvedValue({ items: SAMPLE_TRAY_ITEMS });
    const user = await signInUser(await startServer({ recognizer: { analyzeScan } }));

    expect((await user.scanPhoto()).json().items).toMatchObject(SAMPLE_TRAY_ITEMS);
  });
});

describe('a failed scan', () => {
  test('is not counted after two invalid outputs', async ({ startServer }) => {
    const outputs = [INVALID_OUTPUT, INVALID_OUTPUT, { items: SAMPLE_TRAY_ITEMS }];
    const recognizer = { analyzeScan: async () => outputs.shift() };
    const user = await signInUser(await startServer({ recognizer }));

    expectError(await user.scanPhoto(), 'scan_failed', 'invalid output');
    expect(await user.getScanCount()).toBe(0);
  });

  test('is not counted when the recognizer ignores its timeout', async ({ startServer }) => {
    const server = await startServer({
      recognizer: new BlockingRecognizer(),
      config: { recognizerTimeoutMs: 20 },
    });
    const user = await signInUser(server);

    expectError(await user.scanPhoto(), 'scan_failed', 'timeout of 20 ms');
    expect(await user.getScanCount()).toBe(0);
  });

  test('is not counted when the recognizer is busy', async ({ server, user }) => {
    server.recognizer.behavior = 'busy';

    expectError(await user.scanPhoto(), 'service_busy');
    expect(await user.getScanCount()).toBe(0);
  });

  test('runs again when its id is repeated', async ({ server, user }) => {
    const id = randomUUID();
    server.recognizer.behavior = 'busy';
    await user.scanPhoto(id);
    server.recognizer.behavior = 'sample';

    expect((await user.scanPhoto(id)).json().items).toMatchObject(SAMPLE_TRAY_ITEMS);
  });

  test('is not counted when the client disconnects', async ({ startServer }) => {
    const recognizer = new BlockingRecognizer();
    const server = await startServer({ recognizer });
    const user = await signInUser(server);
    const id = randomUUID();
    const controller = new AbortController();
    const pendingResponse = fetch(`${await server.listen()}/v1/analyze-scan`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ id, imageKey: await user.uploadPhoto('scan') }),
      signal: controller.signal,
    });
    await recognizer.waitForCalls(1);

    controller.abort();
    await expect(pendingResponse).rejects.toThrow();
    await expect.poll(() => recognizer.calls[0].signal.aborted).toBe(true);
    recognizer.finishCalls();

    await expect
      .poll(() => server.database.select().from(scans).where(eq(scans.id, id)))
      .toMatchObject([{ status: 'failed', error: 'the client cancelled the scan' }]);
    expect(await user.getScanCount()).toBe(0);
  });
});

describe('the monthly limit', () => {
  test('returns 402 without running the recognizer when scansThisMonth is 3', async ({
    server,
  }) => {
    const user = await signInUser(server, { scansThisMonth: 3 });
    server.recognizer.behavior = 'busy';

    expectError(await user.scanPhoto(), 'scan_limit_reached');
    expect(await user.getScanCount()).toBe(3);
  });

  test('still returns the stored result of the third scan', async ({ server }) => {
    const user = await signInUser(server, { scansThisMonth: 2 });
    const id = randomUUID();
    await user.scanPhoto(id);

    expect((await user.scanPhoto(id)).statusCode).toBe(200);
  });

  test('lets three of five concurrent scans succeed', async ({ startServer }) => {
    const recognizer = new BlockingRecognizer();
    const user = await signInUser(await startServer({ recognizer }));

    const pendingResponses = Promise.all(Array.from({ length: 5 }, () => user.scanPhoto()));
    await recognizer.waitForCalls(5);
    recognizer.finishCalls();

    expect(listSortedStatusCodes(await pendingResponses)).toEqual([200, 200, 200, 402, 402]);
    expect(await user.getScanCount()).toBe(3);
  });

  test.for([
    ['2027-01-31T23:59:59.999Z', 3],
    ['2027-02-01T00:00:00.000Z', 0],
  ] as const)(
    "reports January's three scans at %s as %i",
    async ([timestamp, expectedCount], { server }) => {
      const user = await signInUser(server, { scansThisMonth: 3 });
      server.clock.setTime(timestamp);

      expect(await user.getScanCount()).toBe(expectedCount);
    },
  );

  test('counts from zero in a new month', async ({ server }) => {
    const user = await signInUser(server, { scansThisMonth: 3, scanMonth: '2026-12' });

    await user.scanPhoto();

    expect(await user.getScanCount()).toBe(1);
  });

  test.for([
    ['an active', '2027-02-01T00:00:00.000Z', 200],
    ['an expired', '2027-01-01T00:00:00.000Z', 402],
  ] as const)(
    'answers the fourth scan of %s subscription (%s) with %i',
    async ([, planExpiresAt, expectedStatus], { server }) => {
      const user = await signInUser(server, { plan: 'pro_sub', planExpiresAt, scansThisMonth: 3 });

      expect((await user.scanPhoto()).statusCode).toBe(expectedStatus);
    },
  );
});
