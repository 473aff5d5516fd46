import { expect } from 'vitest';
import { expectError } from '../support/assertions';
import { test } from '../support/fixtures';
import { listOperations } from './list-operations';

test.for(['GET', 'HEAD'] as const)('%s /v1/health returns 204', async (method, { server }) => {
  expect((await server.app.inject({ method, url: '/v1/health' })).statusCode).toBe(204);
});

test('only the expected operations answer without a session', async ({ server }) => {
  const publicPaths = [];
  for (const { method, path } of await listOperations(server.app)) {
    const response = await server.app.inject({ method, url: path });
    if (response.statusCode !== 401) publicPaths.push(path);
  }

  expect(publicPaths.sort()).toEqual([
    '/v1/health',
    '/v1/media/{*}',
    '/v1/notifications/app-store',
    '/v1/notifications/play-store',
    '/v1/sign-in/request-code',
    '/v1/sign-in/verify-code',
  ]);
});

test('an unknown path returns not_found', async ({ server }) => {
  expectError(await server.app.inject('/v1/absent'), 'not_found');
});

test('a malformed URL returns invalid_request', async ({ server }) => {
  expectError(await server.app.inject('/v1/media/%E0%A4'), 'invalid_request');
});

test.for([
  ['malformed JSON', 'application/json', '{"email":', 'invalid_request'],
  ['an unsupported content type', 'application/xml', '<email/>', 'invalid_request'],
  ['a body over 1 MiB', 'application/json', ' '.repeat(2 ** 20 + 1), 'payload_too_large'],
] as const)(
  '%s returns an error code',
  async ([, contentType, payload, expectedCode], { server }) => {
    const headers = { 'content-type': contentType };

    expectError(
      await server.app.inject({
        method: 'POST',
        url: '/v1/sign-in/request-code',
        headers,
        payload,
      }),
      expectedCode,
    );
  },
);
