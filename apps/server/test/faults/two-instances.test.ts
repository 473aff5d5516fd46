import { expect } from 'vitest';
import { BlockingRecognizer } from '../fakes/blocking-recognizer';
import { expectError, listSortedStatusCodes } from '../support/assertions';
import { buildPart, buildParts } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { generateEmail, receiveCode, requestCode, verifyCode } from '../support/sign-in-requests';
import { TEST_CONFIG } from '../support/test-app';

const test = serverTest.extend('secondServer', ({ startServer }) => startServer());

test('a code from one instance signs in on the other', async ({ server, secondServer }) => {
  const email = generateEmail();
  const code = await receiveCode(server, email);

  expect((await verifyCode(secondServer, email, code)).statusCode).toBe(200);
});

test('a sign-out on one instance ends the session on the other', async ({ secondServer, user }) => {
  await user.sendRequest('GET', '/v1/profile');

  await user.connectTo(secondServer).sendRequest('DELETE', '/v1/session');

  expectError(await user.sendRequest('GET', '/v1/profile'), 'unauthorized');
});

test('both instances share the rate limit', async ({ startServer }) => {
  const config = { signInLimits: { ...TEST_CONFIG.signInLimits, codeRequestsPerEmail: 3 } };
  const servers = [await startServer({ config }), await startServer({ config })];
  const email = generateEmail();

  const responses = await Promise.all(
    [...servers, ...servers].map((server) => requestCode(server, email)),
  );

  expect(listSortedStatusCodes(responses)).toEqual([204, 204, 204, 429]);
});

test('both instances share the scan limit', async ({ startServer, user }) => {
  const recognizer = new BlockingRecognizer();
  const servers = [await startServer({ recognizer }), await startServer({ recognizer })];

  const pendingResponses = Promise.all(
    [...servers, ...servers].map((server) => user.connectTo(server).scanPhoto()),
  );
  await recognizer.waitForCalls(4);
  recognizer.finishCalls();

  expect(listSortedStatusCodes(await pendingResponses)).toEqual([200, 200, 200, 402]);
});

test('both instances share the part limit', async ({ secondServer, user }) => {
  await user.syncChanges({ parts: buildParts(24) });
  const devices = [user, user.connectTo(secondServer)];

  await Promise.all(devices.map((device) => device.syncChanges({ parts: [buildPart()] })));

  expect((await user.syncChanges()).parts).toHaveLength(25);
});

test('a cursor skips no row while both instances write', async ({ secondServer, proUser }) => {
  const devices = [proUser, proUser.connectTo(secondServer)];
  const parts = buildParts(40);
  const pendingWrites = Promise.all(
    parts.map((part, index) => devices[index % 2].syncChanges({ parts: [part] })),
  );

  const receivedIds = new Set<string>();
  let cursor = 0;
  while (cursor < parts.length) {
    const response = await proUser.syncChanges({}, cursor);
    for (const { id } of response.parts) receivedIds.add(id);
    cursor = response.cursor;
  }
  await pendingWrites;

  expect(receivedIds).toEqual(new Set(parts.map(({ id }) => id)));
});

test('a signed URL from one instance works on the other', async ({ secondServer, user }) => {
  const signedUrl = await user.signUrl(await user.uploadPhoto('part'));

  expect((await secondServer.app.inject(signedUrl)).statusCode).toBe(200);
});
