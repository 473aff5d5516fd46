import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { sessions } from '../../src/auth/tables';
import { deleteExpiredData } from '../../src/cleanup-job';
import { DAY_MS } from '../../src/clock';
import { expectError } from '../support/assertions';
import { test } from '../support/fixtures';
import { signInUser } from '../support/test-user';

test.for(['', 'Bearer', 'Bearer unknown-token', 'Basic abc'])(
  'returns 401 when Authorization is %j',
  async (authorization, { server }) => {
    const response = await server.app.inject({ url: '/v1/profile', headers: { authorization } });

    expectError(response, 'unauthorized');
  },
);

test('expires a session after 90 days without use', async ({ server, user }) => {
  server.clock.advanceTime(90 * DAY_MS);

  expectError(await user.sendRequest('GET', '/v1/profile'), 'unauthorized');
});

test('counts the 90 days from the last use', async ({ server, user }) => {
  server.clock.advanceTime(89 * DAY_MS);
  await user.sendRequest('GET', '/v1/profile');
  server.clock.advanceTime(89 * DAY_MS);

  expect((await user.sendRequest('GET', '/v1/profile')).statusCode).toBe(200);
});

test('invalidates the token at sign-out', async ({ user }) => {
  await user.sendRequest('DELETE', '/v1/session');

  expectError(await user.sendRequest('GET', '/v1/profile'), 'unauthorized');
});

test("keeps the account's other sessions at sign-out", async ({ server, user }) => {
  const secondDevice = await signInUser(server, { email: user.email });

  await user.sendRequest('DELETE', '/v1/session');

  expect((await secondDevice.sendRequest('GET', '/v1/profile')).statusCode).toBe(200);
});

test('deletes only expired sessions in the cleanup job', async ({ server, user }) => {
  server.clock.advanceTime(90 * DAY_MS);
  await signInUser(server, { email: user.email });

  await deleteExpiredData(server.dependencies, server.app.log);

  expect(await server.database.$count(sessions, eq(sessions.userId, user.id))).toBe(1);
});
