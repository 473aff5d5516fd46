import fc from 'fast-check';
import { expect } from 'vitest';
import { signInUser } from '../support/test-user';
import {
  buildLifetime,
  buildMonthlyPeriod,
  REFUND_FIELDS,
  sendNotification,
  sendTransaction,
  test,
  untrustedSigner,
} from './support/app-store';
import {
  buildSubscriptionPlan,
  FREE_PLAN,
  getDayMs,
  getDayTimestamp,
  getPlan,
  LIFETIME_PLAN,
} from './support/plans';

const GRACE_PERIOD = { renewalInfo: { gracePeriodExpiresDate: getDayMs(14) } };

test.for(['Production', 'Sandbox'])(
  'extends the plan on DID_RENEW in %s',
  async (environment, { server, user }) => {
    const firstPeriod = buildMonthlyPeriod(-30, { environment });
    await sendTransaction(user, firstPeriod);

    const response = await sendNotification(
      server,
      'DID_RENEW',
      buildMonthlyPeriod(0, firstPeriod),
    );

    expect(response.statusCode).toBe(200);
    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  },
);

test('grants Pro to appAccountToken before the device verifies', async ({ server, user }) => {
  await sendNotification(server, 'ONE_TIME_CHARGE', buildLifetime({ appAccountToken: user.id }));

  expect(await getPlan(user)).toEqual(LIFETIME_PLAN);
});

test('keeps access until gracePeriodExpiresDate', async ({ server, user }) => {
  const expiredPeriod = buildMonthlyPeriod(-32, { appAccountToken: user.id });

  await sendNotification(server, 'DID_FAIL_TO_RENEW', expiredPeriod, GRACE_PERIOD);

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(14));
});

test('keeps the grace period when the device restores the transaction', async ({
  server,
  user,
}) => {
  const expiredPeriod = buildMonthlyPeriod(-32, { appAccountToken: user.id });
  await sendNotification(server, 'DID_FAIL_TO_RENEW', expiredPeriod, GRACE_PERIOD);

  await sendTransaction(user, { ...expiredPeriod, signedDate: getDayMs(0) });

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(14));
});

test('returns to the free plan on EXPIRED', async ({ server, user }) => {
  const period = buildMonthlyPeriod(0);
  await sendTransaction(user, period);
  server.clock.setTime(getDayTimestamp(30));

  await sendNotification(server, 'EXPIRED', { ...period, signedDate: getDayMs(30) });

  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test.for(['REFUND', 'REVOKE'])('removes Pro on %s', async (notificationType, { server, user }) => {
  const transaction = buildLifetime();
  await sendTransaction(user, transaction);

  await sendNotification(server, notificationType, { ...transaction, ...REFUND_FIELDS });

  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('removes Pro on a REFUND whose transaction has no revocationDate', async ({
  server,
  user,
}) => {
  const transaction = buildLifetime();
  await sendTransaction(user, transaction);

  await sendNotification(server, 'REFUND', transaction);

  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('falls back to the subscription when lifetime is refunded', async ({ server, user }) => {
  const lifetime = buildLifetime();
  await sendTransaction(user, buildMonthlyPeriod(0));
  await sendTransaction(user, lifetime);

  await sendNotification(server, 'REFUND', { ...lifetime, ...REFUND_FIELDS });

  expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
});

test('refuses a transaction that was signed before its refund', async ({ server, user }) => {
  const transaction = buildLifetime();
  await sendTransaction(user, transaction);
  await sendNotification(server, 'REFUND', { ...transaction, ...REFUND_FIELDS });

  const response = await sendTransaction(user, transaction);

  expect(response.json().code).toBe('purchase_revoked');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test('grants Pro again on REFUND_REVERSED', async ({ server, user }) => {
  const transaction = buildLifetime({ appAccountToken: user.id });
  await sendNotification(server, 'REFUND', { ...transaction, ...REFUND_FIELDS });

  await sendNotification(server, 'REFUND_REVERSED', { ...transaction, signedDate: getDayMs(0) });

  expect(await getPlan(user)).toEqual(LIFETIME_PLAN);
});

test('gives the same plan for repeated and out-of-order notifications', async ({ server }) => {
  const history = [
    { type: 'SUBSCRIBED', startDayOffset: -62, fields: {} },
    { type: 'DID_RENEW', startDayOffset: -32, fields: {} },
    {
      type: 'DID_FAIL_TO_RENEW',
      startDayOffset: -32,
      fields: { signedDate: getDayMs(-2) },
      options: GRACE_PERIOD,
    },
    { type: 'REFUND', startDayOffset: -62, fields: REFUND_FIELDS },
  ];
  const deliveryOrders = fc.shuffledSubarray([...history, ...history], { minLength: 8 });

  const property = fc.asyncProperty(deliveryOrders, async (deliveries) => {
    const user = await signInUser(server);
    const subscription = { originalTransactionId: user.id, appAccountToken: user.id };
    for (const { type, startDayOffset, fields, options } of deliveries) {
      const transaction = { ...buildMonthlyPeriod(startDayOffset, subscription), ...fields };
      await sendNotification(server, type, transaction, options);
    }
    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(14));
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test.for(['signer', 'transactionSigner'])(
  'refuses a notification whose %s is untrusted',
  async (signerName, { server, user }) => {
    const transaction = buildLifetime({ appAccountToken: user.id });

    const response = await sendNotification(server, 'ONE_TIME_CHARGE', transaction, {
      [signerName]: untrustedSigner,
    });

    expect(response.json().code).toBe('purchase_invalid');
    expect(await getPlan(user)).toEqual(FREE_PLAN);
  },
);

test.for(['TEST', 'FUTURE_TYPE'])('returns 200 for the type %s', async (type, { server }) => {
  const response = await sendNotification(server, type, null);

  expect(response.statusCode).toBe(200);
});

test('returns 400 for a body without signedPayload', async ({ server }) => {
  const response = await server.app.inject().post('/v1/notifications/app-store').body({});

  expect(response.statusCode).toBe(400);
});
