import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { TestApp } from './test-app';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function requestCode(server: TestApp, email: string, options: InjectOptions = {}) {
  const url = '/v1/sign-in/request-code';
  return server.app.inject({ method: 'POST', url, body: { email }, ...options });
}

export function verifyCode(
  server: TestApp,
  email: string,
  code: string,
  options: InjectOptions = {},
) {
  const url = '/v1/sign-in/verify-code';
  return server.app.inject({ method: 'POST', url, body: { email, code }, ...options });
}

/** Requests a code and reads it from the fake mailer. */
export async function receiveCode(server: TestApp, email: string): Promise<string> {
  const response = await requestCode(server, email);
  const mail = server.mailer.findLatestMail(email);
  assert.ok(mail, `no mail was sent to ${email}: ${response.body}`);
  return mail.code;
}
