import { expect } from 'vitest';
import { rateLimits } from '../../src/auth/tables';
import { HOUR_MS, MINUTE_MS } from '../../src/clock';
import { expectError } from '../support/assertions';
import { test } from '../support/fixtures';
import { generateEmail, requestCode, verifyCode } from '../support/sign-in-requests';
import { TEST_CONFIG } from '../support/test-app';

const email = 'parent@example.com';
const onePerEmail = { signInLimits: { ...TEST_CONFIG.signInLimits, codeRequestsPerEmail: 1 } };
const onePerIp = {
  signInLimits: { ...TEST_CONFIG.signInLimits, codeRequestsPerIp: 1, verificationsPerIp: 1 },
};
const forwardedRequest = { headers: { 'x-forwarded-for': '192.0.2.7' } };

test.beforeEach(async ({ server }) => {
  await server.database.delete(rateLimits);
});

test('limits the code requests for one address across IP addresses', async ({ startServer }) => {
  const server = await startServer({ config: onePerEmail });
  await requestCode(server, email);

  expectError(await requestCode(server, email, { remoteAddress: '192.0.2.7' }), 'rate_limited');
  expect(server.mailer.signInMails).toHaveLength(1);
});

test('sends the remaining seconds of the window in Retry-After', async ({ startServer }) => {
  const server = await startServer({ config: onePerEmail });
  await requestCode(server, email);
  server.clock.advanceTime(50 * MINUTE_MS);

  expect((await requestCode(server, email)).headers['retry-after']).toBe('600');
});

test('accepts requests again after one hour', async ({ startServer }) => {
  const server = await startServer({ config: onePerEmail });
  await requestCode(server, email);
  server.clock.advanceTime(HOUR_MS);

  expect((await requestCode(server, email)).statusCode).toBe(204);
});

test('limits the code requests from one IP address across addresses', async ({ startServer }) => {
  const server = await startServer({ config: onePerIp });
  await requestCode(server, generateEmail());

  expectError(await requestCode(server, generateEmail()), 'rate_limited');
});

test('limits the verifications from one IP address', async ({ startServer }) => {
  const server = await startServer({ config: onePerIp });
  await verifyCode(server, generateEmail(), '000000');

  expectError(await verifyCode(server, generateEmail(), '000000'), 'rate_limited');
});

test('ignores X-Forwarded-For when trustProxy is false', async ({ startServer }) => {
  const server = await startServer({ config: onePerIp });
  await requestCode(server, email);

  expectError(await requestCode(server, email, forwardedRequest), 'rate_limited');
});

test('counts by X-Forwarded-For behind a trusted proxy', async ({ startServer }) => {
  const server = await startServer({ config: { ...onePerIp, trustProxy: '127.0.0.1' } });
  await requestCode(server, email);

  expect((await requestCode(server, email, forwardedRequest)).statusCode).toBe(204);
});
