import { generateKeyPair } from 'jose';
import { expect } from 'vitest';
import { signPushToken } from './support/loopback-play-api';
import { buildSubscriptionPlan, FREE_PLAN, getPlan, LIFETIME_PLAN } from './support/plans';
import {
  buildLifetime,
  buildMonthly,
  sendNotification,
  sendToken,
  test,
} from './support/play-store';

const SUBSCRIPTION_RENEWED = 2;
const SUBSCRIPTION_EXPIRED = 13;

function buildSubscriptionEvent(purchaseToken: string, notificationType = SUBSCRIPTION_RENEWED) {
  return { subscriptionNotification: { purchaseToken, notificationType } };
}

function buildProductEvent(purchaseToken: string) {
  return { oneTimeProductNotification: { purchaseToken, sku: 'pro_lifetime' } };
}

test.for([
  { state: 'ACTIVE', expiryDayOffset: 60, expectedPlan: buildSubscriptionPlan(60) },
  { state: 'IN_GRACE_PERIOD', expiryDayOffset: 37, expectedPlan: buildSubscriptionPlan(37) },
  { state: 'ON_HOLD', expiryDayOffset: 30, expectedPlan: FREE_PLAN },
  { state: 'EXPIRED', expiryDayOffset: 0, expectedPlan: FREE_PLAN },
])(
  'applies the subscription state $state',
  async ({ expectedPlan, ...update }, { playApi, server, user, token }) => {
    playApi.subscriptions.set(token, buildMonthly());
    await sendToken(user, 'pro_monthly', token);
    playApi.subscriptions.set(token, buildMonthly(update));

    const response = await sendNotification(server, buildSubscriptionEvent(token));

    expect(response.statusCode).toBe(200);
    expect(await getPlan(user)).toEqual(expectedPlan);
  },
);

test('gives the same plan for repeated and out-of-order notifications', async ({
  playApi,
  server,
  user,
  token,
}) => {
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: user.id };
  playApi.subscriptions.set(token, buildMonthly({ externalAccountIdentifiers }));

  for (const type of [SUBSCRIPTION_RENEWED, SUBSCRIPTION_RENEWED, SUBSCRIPTION_EXPIRED]) {
    await sendNotification(server, buildSubscriptionEvent(token, type));
  }

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
});

test('grants Pro when a pending purchase is paid', async ({ playApi, server, user, token }) => {
  playApi.lifetimePurchases.set(token, buildLifetime({ purchaseState: 2 }));
  await sendToken(user, 'pro_lifetime', token);
  playApi.lifetimePurchases.set(token, buildLifetime());

  await sendNotification(server, buildProductEvent(token));

  expect(await getPlan(user)).toEqual(LIFETIME_PLAN);
  expect(playApi.acknowledgedTokens).toEqual([token]);
});

test('grants Pro for a resubscription outside the app', async ({
  playApi,
  server,
  user,
  token,
}) => {
  const outOfAppPurchaseContext = {
    expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
  };
  playApi.subscriptions.set(token, buildMonthly({ outOfAppPurchaseContext }));

  await sendNotification(server, buildSubscriptionEvent(token));

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
});

test('does not acknowledge a purchase that has no owner', async ({ playApi, server, token }) => {
  playApi.lifetimePurchases.set(token, buildLifetime());

  await sendNotification(server, buildProductEvent(token));

  expect(playApi.acknowledgedTokens).toEqual([]);
});

test('removes Pro when the purchase is voided', async ({ playApi, server, user, token }) => {
  playApi.lifetimePurchases.set(token, buildLifetime());
  await sendToken(user, 'pro_lifetime', token);
  playApi.lifetimePurchases.set(token, buildLifetime({ purchaseState: 1 }));

  await sendNotification(server, {
    voidedPurchaseNotification: { purchaseToken: token, productType: 2 },
  });

  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test.for<[string, () => Promise<string>]>([
  ['is empty', async () => ''],
  ['has another audience', () => signPushToken({ aud: 'https://other.example.com' })],
  ['has another service account', () => signPushToken({ email: 'other@example.com' })],
  ['has an unverified email', () => signPushToken({ email_verified: false })],
  [
    'has a wrong signature',
    async () => signPushToken({}, (await generateKeyPair('RS256')).privateKey),
  ],
])('returns 401 when the ID token %s', async ([, createIdToken], { server, token }) => {
  const response = await sendNotification(server, buildProductEvent(token), await createIdToken());

  expect(response.statusCode).toBe(401);
});

test('ignores a notification of another package', async ({ playApi, server, user, token }) => {
  playApi.lifetimePurchases.set(token, buildLifetime({ obfuscatedExternalAccountId: user.id }));

  await sendNotification(server, { ...buildProductEvent(token), packageName: 'com.example.other' });

  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('returns 200 for a test notification', async ({ server }) => {
  const response = await sendNotification(server, { testNotification: { version: '1.0' } });

  expect(response.statusCode).toBe(200);
});

test('returns 400 for a malformed notification', async ({ server }) => {
  const response = await sendNotification(server, { subscriptionNotification: {} });

  expect(response.statusCode).toBe(400);
});

test('returns 503 while Google is unavailable, so that Pub/Sub redelivers', async ({
  playApi,
  server,
  token,
}) => {
  playApi.errorStatusByMethod.set('GET', 500);

  const response = await sendNotification(server, buildSubscriptionEvent(token));

  expect(response.statusCode).toBe(503);
});
