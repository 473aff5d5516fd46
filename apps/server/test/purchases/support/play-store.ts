import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../fakes/fake-clock';
import { test as baseTest } from '../../support/fixtures';
import type { TestApp } from '../../support/test-app';
import type { TestUser } from '../../support/test-user';
import {
  PACKAGE_NAME,
  signPushToken,
  startLoopbackPlayApi,
  type PlayProductPurchase,
  type PlaySubscription,
} from './loopback-play-api';
import { getDayTimestamp } from './plans';

interface Fixtures {
  playApi: Awaited<ReturnType<typeof startLoopbackPlayApi>>;
  /** Has the real Google Play verifier, connected to `playApi`. */
  server: TestApp;
  /** A purchase token that no other test uses. */
  token: string;
}

/* eslint-disable no-empty-pattern -- Vitest reads dependencies from the pattern. */
export const test = baseTest.extend<Fixtures>({
  playApi: async ({}, use) => {
    const playApi = await startLoopbackPlayApi();
    await use(playApi);
    await playApi.close();
  },
  server: async ({ startServer, playApi }, use) => {
    const verifier = playApi.createVerifier(new FakeClock());
    await use(await startServer({ purchaseVerifiers: { play_store: verifier } }));
  },
  token: ({}, use) => use(randomUUID()),
});

export function buildLifetime(overrides: PlayProductPurchase = {}): PlayProductPurchase {
  return { purchaseState: 0, acknowledgementState: 0, ...overrides };
}

export function buildMonthly({
  state = 'ACTIVE',
  expiryDayOffset = 30,
  ...overrides
}: PlaySubscription & { state?: string; expiryDayOffset?: number } = {}): PlaySubscription {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'pro_monthly', expiryTime: getDayTimestamp(expiryDayOffset) }],
    ...overrides,
  };
}

export function sendToken(user: TestUser, productId: string, purchaseToken: string) {
  const body = { billingProvider: 'play_store', productId, purchaseToken };
  return user.sendRequest('POST', '/v1/verify-purchase', body);
}

export async function sendNotification(server: TestApp, notification: object, idToken?: string) {
  const json = JSON.stringify({ packageName: PACKAGE_NAME, ...notification });
  const authorization = `Bearer ${idToken ?? (await signPushToken())}`;
  return server.app
    .inject()
    .post('/v1/notifications/play-store')
    .headers({ authorization })
    .body({ message: { data: Buffer.from(json).toString('base64') } });
}
