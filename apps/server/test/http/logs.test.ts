import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { DEFAULT_CONFIG } from '../../src/config';
import { test as serverTest } from '../support/fixtures';
import { generateEmail, receiveCode, requestCode, verifyCode } from '../support/sign-in-requests';
import { signInUser } from '../support/test-user';

const test = serverTest.extend('loggingServer', async ({ startServer }) => {
  const lines: string[] = [];
  const logStream = { write: (line: string) => lines.push(line) };
  const server = await startServer({ config: { logLevel: 'debug', logStream } });
  return { ...server, readLog: () => lines.join('') };
});

test('a request is logged in one line at the default level', async ({ startServer }) => {
  const entries: object[] = [];
  const logStream = { write: (line: string) => entries.push(JSON.parse(line)) };
  const { app } = await startServer({ config: { logLevel: DEFAULT_CONFIG.logLevel, logStream } });

  await app.inject('/v1/profile');

  expect(entries).toMatchObject([
    {
      req: { method: 'GET', route: '/v1/profile' },
      res: { statusCode: 401 },
      responseTime: expect.any(Number),
    },
  ]);
});

test('a sign-in logs no address, code or token', async ({ loggingServer }) => {
  const user = await signInUser(loggingServer);
  await user.sendRequest('GET', '/v1/profile');

  const log = loggingServer.readLog();
  expect(log).toContain('/v1/sign-in/verify-code');
  expect(log).not.toContain(user.email);
  expect(log).not.toContain(user.token);
  expect(log).not.toMatch(new RegExp(`\\b${loggingServer.mailer.findLatestMail().code}\\b`));
});

test('a download logs no signature', async ({ loggingServer }) => {
  const user = await signInUser(loggingServer);
  const signedUrl = new URL(await user.signUrl(await user.uploadPhoto('part')));

  await loggingServer.app.inject(signedUrl.href);

  expect(loggingServer.readLog()).toContain('/v1/media/*');
  expect(loggingServer.readLog()).not.toContain(signedUrl.searchParams.get('signature'));
});

test('an SMTP rejection is logged without the address', async ({ loggingServer }) => {
  const email = generateEmail();
  const error = Object.assign(new Error(`550 <${email}> unknown`), { rejected: [email] });
  vi.spyOn(loggingServer.mailer, 'sendMail').mockRejectedValue(error);

  await requestCode(loggingServer, email);

  expect(loggingServer.readLog()).toContain('550 <[redacted]> unknown');
  expect(loggingServer.readLog()).not.toContain(email);
});

test('a failed query is logged without its parameters or row', async ({ loggingServer }) => {
  const email = 'refused@example.com';
  await loggingServer.database.execute(
    sql`alter table profiles add constraint test_constraint check (email not like 'refused%')`,
  );

  await verifyCode(loggingServer, email, await receiveCode(loggingServer, email));

  expect(loggingServer.readLog()).toContain('test_constraint');
  expect(loggingServer.readLog()).not.toContain(email);
});
