import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { expect, vi } from 'vitest';
import { signInUser } from '../support/test-user';
import {
  buildLifetime,
  buildMonthlyPeriod,
  sendToken,
  sendTransaction,
  test,
  trustedSigner,
  untrustedSigner,
} from './support/app-store';
import {
  buildSubscriptionPlan,
  FREE_PLAN,
  getDayMs,
  getPlan,
  LIFETIME_PLAN,
} from './support/plans';

const signLifetime = (overrides = {}) => trustedSigner.signPayload(buildLifetime(overrides));

async function createTamperedToken() {
  const [header, , signature] = (await signLifetime()).split('.');
  const payload = Buffer.from(JSON.stringify(buildLifetime())).toString('base64url');
  return [header, payload, signature].join('.');
}

test.for(['Production', 'Sandbox'])('grants pro_lifetime in %s', async (environment, { user }) => {
  const response = await sendTransaction(user, buildLifetime({ environment }));

  expect(response.json()).toMatchObject({ id: user.id, ...LIFETIME_PLAN });
});

test('grants pro_sub until expiresDate', async ({ user }) => {
  const response = await sendTransaction(user, buildMonthlyPeriod(-10));

  expect(response.json()).toMatchObject(buildSubscriptionPlan(20));
});

test('returns the free plan for an expired subscription', async ({ user }) => {
  const response = await sendTransaction(user, buildMonthlyPeriod(-40));

  expect(response.json()).toMatchObject(FREE_PLAN);
});

test('keeps pro_lifetime when an expired subscription is restored after it', async ({ user }) => {
  await sendTransaction(user, buildLifetime());

  const response = await sendTransaction(user, buildMonthlyPeriod(-40));

  expect(response.json()).toMatchObject(LIFETIME_PLAN);
});

test('does not extend a subscription whose transaction is sent twice', async ({ user }) => {
  const transaction = buildMonthlyPeriod(0);
  await sendTransaction(user, transaction);

  const response = await sendTransaction(user, transaction);

  expect(response.json()).toMatchObject(buildSubscriptionPlan(30));
});

test.for<[string, () => Promise<string>]>([
  ['an untrusted certificate chain', () => untrustedSigner.signPayload(buildLifetime())],
  ['a wrong signature', createTamperedToken],
  ['another bundle id', () => signLifetime({ bundleId: 'com.example.other' })],
  ['an unknown product', () => signLifetime({ productId: 'other_product' })],
  ['another Pro product', () => trustedSigner.signPayload(buildMonthlyPeriod(0))],
  ['the Xcode environment', () => signLifetime({ environment: 'Xcode' })],
  ['the LocalTesting environment', () => signLifetime({ environment: 'LocalTesting' })],
  ['the format of FakeBilling', async () => 'fake:1:pro_lifetime:'],
])('refuses a lifetime token with %s', async ([, createToken], { user }) => {
  const response = await sendToken(user, await createToken());

  expect(response.json().code).toBe('purchase_invalid');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('refuses a transaction that has a revocationDate', async ({ user }) => {
  const response = await sendTransaction(user, buildLifetime({ revocationDate: getDayMs(-1) }));

  expect(response.json().code).toBe('purchase_revoked');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('refuses a transaction that another account has verified', async ({ server, user }) => {
  const transaction = buildLifetime();
  const owner = await signInUser(server);
  await sendTransaction(owner, transaction);

  const response = await sendTransaction(user, transaction);

  expect(response.json().code).toBe('purchase_bound_to_other_account');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
  expect(await getPlan(owner)).toEqual(LIFETIME_PLAN);
});

test('refuses a transaction whose appAccountToken is another account', async ({ server, user }) => {
  const owner = await signInUser(server);

  const response = await sendTransaction(user, buildLifetime({ appAccountToken: owner.id }));

  expect(response.json().code).toBe('purchase_bound_to_other_account');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('binds a transaction to one of five accounts that send it concurrently', async ({
  server,
}) => {
  const users = await Promise.all(Array.from({ length: 5 }, () => signInUser(server)));
  const purchaseToken = await signLifetime();

  const responses = await Promise.all(users.map((user) => sendToken(user, purchaseToken)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409, 409]);
});

test('moves a purchase to a new account after its owner is deleted', async ({ server, user }) => {
  const owner = await signInUser(server);
  const transaction = buildLifetime({ appAccountToken: owner.id });
  await sendTransaction(owner, transaction);
  await owner.sendRequest('DELETE', '/v1/profile');

  const response = await sendTransaction(user, transaction);

  expect(response.json()).toMatchObject(LIFETIME_PLAN);
});

test('gives a resubscription to the account that paid for it', async ({ server, user }) => {
  const previousOwner = await signInUser(server);
  const expiredPeriod = buildMonthlyPeriod(-90, { appAccountToken: previousOwner.id });
  await sendTransaction(previousOwner, expiredPeriod);

  await sendTransaction(
    user,
    buildMonthlyPeriod(0, { ...expiredPeriod, appAccountToken: user.id }),
  );
  await sendTransaction(previousOwner, expiredPeriod);

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  expect(await getPlan(previousOwner)).toEqual(FREE_PLAN);
});

test('returns 503 and keeps the plan after a retryable verification failure', async ({ user }) => {
  await sendTransaction(user, buildMonthlyPeriod(0));
  vi.spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction').mockRejectedValueOnce(
    new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE),
  );

  const response = await sendTransaction(user, buildLifetime());

  expect(response.statusCode).toBe(503);
  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
});

test('returns 503 when the store is not configured', async ({ startServer, user }) => {
  const unconfiguredServer = await startServer({ purchaseVerifiers: {} });

  const response = await sendTransaction(user.connectTo(unconfiguredServer), buildLifetime());

  expect(response.statusCode).toBe(503);
  expect(response.json().code).toBe('store_unavailable');
});
