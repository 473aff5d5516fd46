import { describe, expect } from 'vitest';
import { readAllRows } from '../support/inspect-database';
import type { TestApp } from '../support/test-app';
import { signInUser } from '../support/test-user';
import {
  buildLifetime,
  buildMonthlyPeriod,
  REFUND_FIELDS,
  sendNotification,
  sendTransaction,
  test as appStoreTest,
} from './support/app-store';
import {
  buildSubscriptionPlan,
  FREE_PLAN,
  getDayMs,
  getPlan,
  LIFETIME_PLAN,
} from './support/plans';
import { buildMonthly, sendToken, test as playStoreTest } from './support/play-store';

/** Searches every table. */
async function findRowsContaining(server: TestApp, text: string) {
  const rows = Object.values(await readAllRows(server.database)).flat();
  return rows.filter((row) => JSON.stringify(row).includes(text));
}

describe('a paid subscription of a deleted account', () => {
  const test = appStoreTest.extend('transaction', async ({ user }) => {
    const transaction = buildMonthlyPeriod(-10, { appAccountToken: user.id });
    await sendTransaction(user, transaction);
    await user.sendRequest('DELETE', '/v1/profile');
    return transaction;
  });

  test('leaves no row', async ({ server, transaction }) => {
    expect(await findRowsContaining(server, transaction.originalTransactionId)).toEqual([]);
  });

  test('is not stored again when it renews', async ({ server, transaction }) => {
    const response = await sendNotification(
      server,
      'DID_RENEW',
      buildMonthlyPeriod(0, transaction),
    );

    expect(response.statusCode).toBe(200);
    expect(await findRowsContaining(server, transaction.originalTransactionId)).toEqual([]);
  });

  test('is refused after a later refund', async ({ server, transaction }) => {
    await sendNotification(server, 'REFUND', { ...transaction, ...REFUND_FIELDS });

    const response = await sendTransaction(await signInUser(server), transaction);

    expect(response.json().code).toBe('purchase_revoked');
  });

  test('grants Pro for a new period after a refund', async ({ server, transaction }) => {
    await sendNotification(server, 'REFUND', { ...transaction, ...REFUND_FIELDS });
    const newUser = await signInUser(server);

    await sendTransaction(newUser, buildMonthlyPeriod(0, transaction));

    expect(await getPlan(newUser)).toEqual(buildSubscriptionPlan(30));
  });
});

describe('a refunded purchase of a deleted account', () => {
  const test = appStoreTest.extend('transaction', async ({ server, user }) => {
    const transaction = buildLifetime({ appAccountToken: user.id });
    await sendNotification(server, 'REFUND', { ...transaction, ...REFUND_FIELDS });
    await user.sendRequest('DELETE', '/v1/profile');
    return transaction;
  });

  test("leaves only the store's id and the time of the refund", async ({ server, transaction }) => {
    expect(await findRowsContaining(server, transaction.originalTransactionId)).toEqual([
      {
        billing_provider: 'app_store',
        store_purchase_id: transaction.originalTransactionId,
        period_started_at: null,
        observed_at: new Date(REFUND_FIELDS.signedDate),
      },
    ]);
  });

  test('is refused for a new account', async ({ server, transaction }) => {
    const response = await sendTransaction(await signInUser(server), transaction);

    expect(response.json().code).toBe('purchase_revoked');
  });

  test('can move to a new account after REFUND_REVERSED', async ({ server, transaction }) => {
    await sendNotification(server, 'REFUND_REVERSED', { ...transaction, signedDate: getDayMs(0) });

    const response = await sendTransaction(await signInUser(server), transaction);

    expect(response.json()).toMatchObject(LIFETIME_PLAN);
  });
});

describe('a replaced subscription of a deleted account', () => {
  const test = playStoreTest.extend('replacedToken', async ({ playApi, user, token }) => {
    const linkedPurchaseToken = `replaced-${token}`;
    playApi.subscriptions.set(linkedPurchaseToken, buildMonthly());
    playApi.subscriptions.set(token, buildMonthly({ linkedPurchaseToken }));
    await sendToken(user, 'pro_monthly', linkedPurchaseToken);
    await sendToken(user, 'pro_monthly', token);
    await user.sendRequest('DELETE', '/v1/profile');
    return linkedPurchaseToken;
  });

  test('leaves only its token', async ({ server, token, replacedToken }) => {
    expect(await findRowsContaining(server, token)).toEqual([
      { billing_provider: 'play_store', store_purchase_id: replacedToken },
    ]);
  });

  test('grants nothing to a new account', async ({ server, replacedToken }) => {
    const response = await sendToken(await signInUser(server), 'pro_monthly', replacedToken);

    expect(response.json()).toMatchObject(FREE_PLAN);
  });
});
