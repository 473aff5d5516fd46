import { describe, expect } from 'vitest';
import { retryAcknowledgements } from '../../src/purchases/acknowledge-purchases';
import { signInUser } from '../support/test-user';
import { buildSubscriptionPlan, FREE_PLAN, getPlan, LIFETIME_PLAN } from './support/plans';
import { buildLifetime, buildMonthly, sendToken, test } from './support/play-store';

test('grants pro_lifetime for purchaseState 0', async ({ playApi, user, token }) => {
  playApi.lifetimePurchases.set(token, buildLifetime());

  const response = await sendToken(user, 'pro_lifetime', token);

  expect(response.json()).toMatchObject(LIFETIME_PLAN);
});

test.for([
  { purchaseState: 1, expectedCode: 'purchase_revoked' },
  { purchaseState: 2, expectedCode: 'purchase_pending' },
])(
  'returns $expectedCode for purchaseState $purchaseState',
  async ({ purchaseState, expectedCode }, { playApi, user, token }) => {
    playApi.lifetimePurchases.set(token, buildLifetime({ purchaseState }));

    const response = await sendToken(user, 'pro_lifetime', token);

    expect(response.json().code).toBe(expectedCode);
    expect(await getPlan(user)).toEqual(FREE_PLAN);
  },
);

test.for(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'gives access until expiryTime in the state %s',
  async (state, { playApi, user, token }) => {
    playApi.subscriptions.set(token, buildMonthly({ state }));

    await sendToken(user, 'pro_monthly', token);

    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  },
);

test.for(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
  'gives no access in the state %s',
  async (state, { playApi, user, token }) => {
    playApi.subscriptions.set(token, buildMonthly({ state }));

    await sendToken(user, 'pro_monthly', token);

    expect(await getPlan(user)).toEqual(FREE_PLAN);
  },
);

test.for(['pro_yearly', 'pro_lifetime'])(
  'refuses a monthly token that is sent as %s',
  async (productId, { playApi, user, token }) => {
    playApi.subscriptions.set(token, buildMonthly());

    const response = await sendToken(user, productId, token);

    expect(response.json().code).toBe('purchase_invalid');
    expect(await getPlan(user)).toEqual(FREE_PLAN);
  },
);

test('refuses a purchase that another account paid for', async ({
  playApi,
  server,
  user,
  token,
}) => {
  const owner = await signInUser(server);
  playApi.lifetimePurchases.set(token, buildLifetime({ obfuscatedExternalAccountId: owner.id }));

  const response = await sendToken(user, 'pro_lifetime', token);

  expect(response.json().code).toBe('purchase_bound_to_other_account');
  expect(await getPlan(user)).toEqual(FREE_PLAN);
});

test.for([401, 429, 500])(
  'returns 503 and keeps the plan when Google Play answers %i',
  async (errorStatus, { playApi, user, token }) => {
    playApi.subscriptions.set(token, buildMonthly());
    await sendToken(user, 'pro_monthly', token);
    playApi.errorStatusByMethod.set('GET', errorStatus);

    const response = await sendToken(user, 'pro_monthly', token);

    expect(response.statusCode).toBe(503);
    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  },
);

describe('linkedPurchaseToken', () => {
  test('retires the replaced subscription, even if it is sent again', async ({
    playApi,
    user,
    token,
  }) => {
    const linkedPurchaseToken = `replaced-${token}`;
    playApi.subscriptions.set(linkedPurchaseToken, buildMonthly({ expiryDayOffset: 300 }));
    playApi.subscriptions.set(token, buildMonthly({ linkedPurchaseToken }));

    await sendToken(user, 'pro_monthly', token);
    await sendToken(user, 'pro_monthly', linkedPurchaseToken);

    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  });

  test('removes Pro from the owner of the replaced subscription', async ({
    playApi,
    server,
    user,
    token,
  }) => {
    const linkedPurchaseToken = `replaced-${token}`;
    playApi.subscriptions.set(linkedPurchaseToken, buildMonthly());
    playApi.subscriptions.set(token, buildMonthly({ linkedPurchaseToken }));
    await sendToken(user, 'pro_monthly', linkedPurchaseToken);

    await sendToken(await signInUser(server), 'pro_monthly', token);

    expect(await getPlan(user)).toEqual(FREE_PLAN);
  });

  test('retires nothing while the replacement is pending', async ({ playApi, user, token }) => {
    const linkedPurchaseToken = `replaced-${token}`;
    playApi.subscriptions.set(linkedPurchaseToken, buildMonthly());
    playApi.subscriptions.set(token, buildMonthly({ linkedPurchaseToken, state: 'PENDING' }));
    await sendToken(user, 'pro_monthly', linkedPurchaseToken);

    await sendToken(user, 'pro_monthly', token);

    expect(await getPlan(user)).toEqual(buildSubscriptionPlan(30));
  });
});

describe('acknowledgement', () => {
  test('is sent once for a subscription that is verified twice', async ({
    playApi,
    user,
    token,
  }) => {
    playApi.subscriptions.set(token, buildMonthly());

    await sendToken(user, 'pro_monthly', token);
    await sendToken(user, 'pro_monthly', token);

    expect(playApi.acknowledgedTokens).toEqual([token]);
  });

  test('is never sent for a pending purchase', async ({ playApi, server, user, token }) => {
    playApi.lifetimePurchases.set(token, buildLifetime({ purchaseState: 2 }));

    await sendToken(user, 'pro_lifetime', token);
    await retryAcknowledgements(server.dependencies, server.app.log);

    expect(playApi.acknowledgedTokens).toEqual([]);
  });

  test('does not delay Pro when it fails', async ({ playApi, user, token }) => {
    playApi.lifetimePurchases.set(token, buildLifetime());
    playApi.errorStatusByMethod.set('POST', 503);

    const response = await sendToken(user, 'pro_lifetime', token);

    expect(response.json()).toMatchObject(LIFETIME_PLAN);
  });

  test('is retried by another instance after a failure', async ({
    playApi,
    server,
    startServer,
    user,
    token,
  }) => {
    playApi.lifetimePurchases.set(token, buildLifetime());
    playApi.errorStatusByMethod.set('POST', 503);
    await sendToken(user, 'pro_lifetime', token);
    playApi.errorStatusByMethod.clear();

    const { purchaseVerifiers } = server.dependencies;
    const secondServer = await startServer({ purchaseVerifiers });
    await secondServer.listen();

    await expect.poll(() => playApi.acknowledgedTokens, { timeout: 20_000 }).toEqual([token]);
  });

  test('is not retried after the device has acknowledged', async ({
    playApi,
    server,
    user,
    token,
  }) => {
    playApi.lifetimePurchases.set(token, buildLifetime());
    playApi.errorStatusByMethod.set('POST', 503);
    await sendToken(user, 'pro_lifetime', token);
    playApi.errorStatusByMethod.clear();
    playApi.lifetimePurchases.set(token, buildLifetime({ acknowledgementState: 1 }));

    await retryAcknowledgements(server.dependencies, server.app.log);

    expect(playApi.acknowledgedTokens).toEqual([]);
  });
});
