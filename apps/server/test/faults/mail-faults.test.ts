import { expect } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer';
import { startSmtpSink } from '../fakes/smtp-sink';
import { expectError } from '../support/assertions';
import { test as serverTest } from '../support/fixtures';
import { generateEmail, receiveCode, requestCode, verifyCode } from '../support/sign-in-requests';
import { TEST_CONFIG } from '../support/test-app';

const test = serverTest.extend('faultyServer', async ({ startServer }) => {
  const closedSink = await startSmtpSink();
  await closedSink.close();
  return startServer({
    mailer: createSmtpMailer(closedSink.url, 'from@example.com'),
    config: { signInLimits: { ...TEST_CONFIG.signInLimits, codeRequestsPerEmail: 2 } },
  });
});

test('a code request returns 503 when SMTP is down', async ({ faultyServer }) => {
  expectError(await requestCode(faultyServer, generateEmail()), 'mail_unavailable', 'SMTP');
});

test('a failed delivery leaves the previous code valid', async ({ server, faultyServer }) => {
  const email = generateEmail();
  const code = await receiveCode(server, email);

  await requestCode(faultyServer, email);

  expect((await verifyCode(faultyServer, email, code)).statusCode).toBe(200);
});

test("a failed delivery does not count against the address's limit", async ({ faultyServer }) => {
  const email = generateEmail();
  await requestCode(faultyServer, email);
  await requestCode(faultyServer, email);

  expectError(await requestCode(faultyServer, email), 'mail_unavailable');
});
