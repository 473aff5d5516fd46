import { expect } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer';
import { sessions, signInCodes } from '../../src/auth/tables';
import { MINUTE_MS } from '../../src/clock';
import { startSmtpSink } from '../fakes/smtp-sink';
import { expectError, listSortedStatusCodes } from '../support/assertions';
import { test as serverTest } from '../support/fixtures';
import { generateEmail, receiveCode, requestCode, verifyCode } from '../support/sign-in-requests';
import type { TestApp } from '../support/test-app';
import { signInUser } from '../support/test-user';

const test = serverTest.extend('email', () => generateEmail());

function sendWrongCodes(server: TestApp, email: string, code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(server, email, wrongCode)),
  );
}

test('signs in with a code that was sent over SMTP', async ({
  startServer,
  email,
  onTestFinished,
}) => {
  const smtpSink = await startSmtpSink();
  onTestFinished(() => smtpSink.close());
  const server = await startServer({ mailer: createSmtpMailer(smtpSink.url, 'from@example.com') });

  await requestCode(server, email);
  const response = await verifyCode(server, email, smtpSink.findLatestMail(email).code);

  expect(response.statusCode).toBe(200);
});

test('creates a free profile and a 90-day session at the first sign-in', async ({
  server,
  email,
}) => {
  const response = await verifyCode(server, email, await receiveCode(server, email));

  expect(response.json()).toMatchObject({
    expiresAt: '2027-04-15T12:00:00.000Z',
    profile: { email, plan: 'free', planExpiresAt: null, scansThisMonth: 0, scanMonth: '2027-01' },
  });
});

test('returns the same profile at the next sign-in', async ({ server, user }) => {
  expect((await signInUser(server, { email: user.email })).id).toBe(user.id);
});

test('ignores the case and surrounding whitespace of the address', async ({ server, user }) => {
  const code = await receiveCode(server, user.email);

  const response = await verifyCode(server, ` ${user.email.toUpperCase()}\n`, code);

  expect(response.json().profile.id).toBe(user.id);
});

test('accepts a code that was pasted with spaces', async ({ server, email }) => {
  const code = await receiveCode(server, email);

  const response = await verifyCode(server, email, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(response.statusCode).toBe(200);
});

test('answers a code request identically with and without an account', async ({
  server,
  user,
  email,
}) => {
  for (const address of [user.email, email]) {
    expect(await requestCode(server, address)).toMatchObject({ statusCode: 204, body: '' });
  }
});

test('names the email field when the address is invalid', async ({ server }) => {
  expectError(await requestCode(server, 'parent@'), 'invalid_request', 'body/email');
});

test('rejects the code of another address', async ({ server, email }) => {
  const code = await receiveCode(server, email);

  expectError(await verifyCode(server, generateEmail(), code), 'invalid_code');
});

test.for([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 400],
])(
  'answers a code that is %i ms old with status %i',
  async ([ageMs, expectedStatus], { server, email }) => {
    const code = await receiveCode(server, email);
    server.clock.advanceTime(ageMs);

    expect((await verifyCode(server, email, code)).statusCode).toBe(expectedStatus);
  },
);

test('accepts a code once among concurrent requests', async ({ server, email }) => {
  const code = await receiveCode(server, email);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, email, code)));

  expect(listSortedStatusCodes(responses)).toEqual([200, 400, 400]);
});

test.for([
  [4, 200],
  [5, 400],
])(
  'answers the correct code after %i wrong attempts with status %i',
  async ([attemptCount, expectedStatus], { server, email }) => {
    const code = await receiveCode(server, email);
    await sendWrongCodes(server, email, code, attemptCount);

    expect((await verifyCode(server, email, code)).statusCode).toBe(expectedStatus);
  },
);

test('accepts a new code after the attempts of the previous one are used', async ({
  server,
  email,
}) => {
  await sendWrongCodes(server, email, await receiveCode(server, email), 5);

  expect((await verifyCode(server, email, await receiveCode(server, email))).statusCode).toBe(200);
});

test('rejects a code that a later request replaced', async ({ server, email }) => {
  const replacedCode = await receiveCode(server, email);
  await receiveCode(server, email);

  expectError(await verifyCode(server, email, replacedCode), 'invalid_code');
});

test('answers a wrong code identically with and without an account', async ({
  server,
  user,
  email,
}) => {
  const accountResponse = await verifyCode(server, user.email, '000000');

  expect((await verifyCode(server, email, '000000')).json()).toEqual(accountResponse.json());
});

test('stores only hashes of the address and the code', async ({ server, email }) => {
  const code = await receiveCode(server, email);

  const storedValues = (await server.database.select().from(signInCodes)).flatMap(Object.values);

  expect(storedValues).not.toHaveLength(0);
  expect(storedValues).not.toContain(email);
  expect(storedValues).not.toContain(code);
});

test('stores only a hash of the session token', async ({ server, user }) => {
  const storedSessions = JSON.stringify(await server.database.select().from(sessions));

  expect(storedSessions).toContain(user.id);
  expect(storedSessions).not.toContain(user.token);
});
