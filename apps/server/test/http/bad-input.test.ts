import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@kids-stem/domain';
import fc from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import { ApiError } from '../../src/http/api-error';
import { buildTimestamp } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { createImage } from '../support/images';
import { populateAccount } from '../support/populate-account';
import { signInUser, type TestUser } from '../support/test-user';
import { listOperations } from './list-operations';

const SEED = 1;
const BOUNDARY_VALUES = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  5e-324,
  '',
  'a\u0000',
  '\ud800',
  'x'.repeat(50_000),
  'constructor',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  [],
  {},
  [null],
];
const valueArbitrary = fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.jsonValue({ maxDepth: 2 }));

async function rejectPurchase(): Promise<never> {
  throw new ApiError('purchase_invalid', 'the test verifier accepts nothing');
}
const verifier = { verifyPurchase: rejectPurchase, verifyNotification: rejectPurchase };

const test = serverTest
  .extend('instance', ({ startServer }) =>
    startServer({ purchaseVerifiers: { app_store: verifier, play_store: verifier } }),
  )
  .extend('client', ({ instance }) => signInUser(instance, { plan: 'pro_lifetime' }))
  .extend('operations', async ({ instance }) => {
    // A DELETE takes no input, and would end the session.
    const operations = (await listOperations(instance.app)).filter(
      ({ method }) => method !== 'DELETE',
    );
    return operations.map(({ method, path }) => ({
      method,
      path,
      url: path.replace('{kind}', 'scan').replace('{id}', randomUUID()),
    }));
  });

/** Generates copies of `value` in which one node is replaced. */
function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return valueArbitrary;
  const childMutations = Object.entries(value).map(([key, child]) => ({
    weight: JSON.stringify(child).split(',').length,
    arbitrary: createMutationArbitrary(child).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  }));
  return fc.oneof(valueArbitrary, ...childMutations);
}

async function listValidRequests(client: TestUser) {
  const { items, part, activeProject, rescue } = await populateAccount(client);
  const { imageKey } = rescue;
  const { materials } = (await client.sendRequest('GET', '/v1/catalog/projects/sail-car')).json();
  const item = { name: 'straw', quantity: 3, detectedItemId: items[0].id, partId: part.id };
  const change = { id: '<new-id>', updatedAt: buildTimestamp(1) };
  return [
    ['POST', '/v1/sign-in/request-code', { email: client.email }],
    ['POST', '/v1/sign-in/verify-code', { email: client.email, code: '123456' }],
    ['POST', '/v1/media/sign-url', { imageKey }],
    ['POST', '/v1/analyze-scan', { id: '<new-id>', imageKey }],
    [
      'POST',
      '/v1/match-projects',
      { items: [item], parts: [part], filters: { age: 8, maxMinutes: 30, difficulty: 1 } },
    ],
    ['PUT', '/v1/projects/<new-id>', { catalogProjectId: 'sail-car', materials }],
    ['POST', '/v1/sync', { cursor: 0, changes: { parts: [{ ...part, ...change }] } }],
    [
      'POST',
      '/v1/sync',
      { cursor: 0, changes: { activeProjects: [{ ...activeProject, ...change }] } },
    ],
    [
      'POST',
      '/v1/rescue-toy',
      {
        id: '<new-id>',
        toyName: 'car',
        imageKey,
        toyType: 'unknown',
        hazardCheck: { stopConditions: ['laser'] },
      },
    ],
    ['PATCH', `/v1/toy-rescues/${rescue.id}`, { symptom: 'wheel-stuck', decision: 'reuse' }],
    [
      'POST',
      '/v1/verify-purchase',
      { billingProvider: 'app_store', productId: 'pro_yearly', purchaseToken: 'token' },
    ],
  ] as const;
}

function insertNewId(text: string): string {
  return text.replace('<new-id>', randomUUID());
}

function expectNoServerError({ statusCode, body, raw }: LightMyRequestResponse): void {
  expect(statusCode, `${raw.req.url} ${body}`).toBeLessThan(500);
  if (statusCode >= 400)
    expect(errorResponseSchema.parse(JSON.parse(body)).code).not.toBe('unauthorized');
}

test('a valid body with one replaced value never causes a 5xx', async ({ client }) => {
  for (const [method, url, validBody] of await listValidRequests(client)) {
    const property = fc.asyncProperty(createMutationArbitrary(validBody), async (body) => {
      const payload = insertNewId(JSON.stringify(body));
      expectNoServerError(
        await client.sendRequest(method, insertNewId(url), payload, 'application/json'),
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 120 });
  }
});

test('a malformed or oversized body never causes a 5xx', async ({ client, operations }) => {
  const payloadArbitrary = fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
  const contentTypeArbitrary = fc.constantFrom('application/json', 'text/plain', 'image/jpeg', ';');
  const examples = [
    [Buffer.alloc(11 * 2 ** 20, ' '), 'application/json'],
    ['['.repeat(50_000) + ']'.repeat(50_000), 'application/json'],
    ['{"__proto__":{}}', 'application/json'],
  ];

  for (const { method, url } of operations) {
    const property = fc.asyncProperty(
      payloadArbitrary,
      contentTypeArbitrary,
      async (payload, contentType) => {
        expectNoServerError(await client.sendRequest(method, url, payload, contentType));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 25, examples });
  }
});

test('an arbitrary path parameter never causes a 5xx', async ({ client, operations }) => {
  const examples = [['\0'], ['../..'], ['x'.repeat(5000)], ['constructor']];

  for (const { method, path } of operations.filter(({ path }) => path.includes('{'))) {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (parameter) => {
      const url = path.replace(/\{.+?\}/g, encodeURIComponent(parameter));
      expectNoServerError(await client.sendRequest(method, url, {}));
    });
    await fc.assert(property, { seed: SEED, numRuns: 25, examples });
  }
});

test.for(['jpeg', 'png', 'webp'] as const)(
  'a corrupted %s never causes a 5xx',
  async (format, { client }) => {
    const photo = await createImage().toFormat(format).toBuffer();
    const property = fc.asyncProperty(
      fc.nat(photo.length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const corruptedPhoto = Buffer.from(photo.with(offset, byte));
        expectNoServerError(
          await client.sendRequest('PUT', `/v1/upload/scan/${randomUUID()}`, corruptedPhoto),
        );
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 30 });
  },
);
