import { expect } from 'vitest';
import { MINUTE_MS } from '../../src/clock';
import { expectError } from '../support/assertions';
import { test as serverTest } from '../support/fixtures';

const STEP_IMAGE_KEY = 'catalog/projects/cup-tower/step-1.webp';

const test = serverTest.extend(
  'signedUrl',
  async ({ user }) => new URL(await user.signUrl(await user.uploadPhoto('part'))),
);

test('serves a photo by its signed URL without a session', async ({ server, signedUrl }) => {
  server.clock.advanceTime(5 * MINUTE_MS - 1);

  expect(await server.app.inject(signedUrl.href)).toMatchObject({
    statusCode: 200,
    headers: { 'content-type': 'image/jpeg', 'cache-control': 'private, no-store' },
  });
});

test('refuses a signed URL after 5 minutes', async ({ server, signedUrl }) => {
  server.clock.advanceTime(5 * MINUTE_MS);

  expectError(await server.app.inject(signedUrl.href), 'not_found', 'signature');
});

test.for([
  ['expires', '9999999999999'],
  ['signature', '0'.repeat(64)],
  ['signature', ''],
])(
  'refuses a signed URL whose %s is changed to %j',
  async ([name, value], { server, signedUrl }) => {
    signedUrl.searchParams.set(name, value);

    expectError(await server.app.inject(signedUrl.href), 'not_found', 'signature');
  },
);

test('refuses the signature of another key', async ({ server, user, signedUrl }) => {
  signedUrl.pathname = `/v1/media/${await user.uploadPhoto('part')}`;

  expectError(await server.app.inject(signedUrl.href), 'not_found', 'signature');
});

test('serves a cover without a signature', async ({ server }) => {
  expect(await server.app.inject('/v1/media/catalog/projects/cup-tower/cover.webp')).toMatchObject({
    statusCode: 200,
    headers: { 'content-type': 'image/webp', 'cache-control': 'public, max-age=86400' },
  });
});

test('returns an uncacheable 404 for the cover of an unknown project', async ({ server }) => {
  const response = await server.app.inject('/v1/media/catalog/projects/absent/cover.webp');

  expectError(response, 'not_found');
  expect(response.headers['cache-control']).toBe('no-store');
});

test.for([
  STEP_IMAGE_KEY,
  'catalog/toys/unknown/step-1.webp',
  'catalog/..%2Fprojects/cup-tower.json',
])('refuses %s without a signature', async (imageKey, { server }) => {
  expectError(await server.app.inject(`/v1/media/${imageKey}`), 'not_found', 'signature');
});

test('signs a step picture for Pro', async ({ server, proUser }) => {
  const response = await server.app.inject(await proUser.signUrl(STEP_IMAGE_KEY));

  expect(response).toMatchObject({ statusCode: 200, headers: { 'content-type': 'image/webp' } });
});

test('refuses to sign a step picture on the free plan', async ({ user }) => {
  const body = { imageKey: STEP_IMAGE_KEY };

  expectError(await user.sendRequest('POST', '/v1/media/sign-url', body), 'pro_required');
});
