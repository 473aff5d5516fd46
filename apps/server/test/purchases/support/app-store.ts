import { randomUUID } from 'node:crypto';
import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '../../../src/purchases/app-store/app-store-verifier';
import { test as baseTest } from '../../support/fixtures';
import type { TestApp } from '../../support/test-app';
import type { TestUser } from '../../support/test-user';
import { createAppStoreSigner } from './app-store-signer';
import { getDayMs } from './plans';

const BUNDLE_ID = 'com.example.app';
const APP_APPLE_ID = 1234;

export const REFUND_FIELDS = { revocationDate: getDayMs(-1), signedDate: getDayMs(-1) };

export const trustedSigner = await createAppStoreSigner();
export const untrustedSigner = await createAppStoreSigner();

/** Its `server` has the real App Store verifier, which trusts only `trustedSigner`. */
export const test = baseTest.extend<{ server: TestApp }>({
  server: async ({ startServer }, use) => {
    const verifier = createAppStoreVerifier({
      rootCertificates: [trustedSigner.rootCertificate],
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      enableOnlineChecks: false,
    });
    await use(await startServer({ purchaseVerifiers: { app_store: verifier } }));
  },
});

export function buildLifetime(overrides: Transaction = {}): Transaction {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'pro_lifetime',
    purchaseDate: getDayMs(-10),
    signedDate: getDayMs(-10),
    ...overrides,
  };
}

/** Returns the 30-day period that starts, and is signed, at `startDayOffset`. */
export function buildMonthlyPeriod(startDayOffset: number, base: Transaction = {}): Transaction {
  return {
    ...buildLifetime(base),
    productId: 'pro_monthly',
    purchaseDate: getDayMs(startDayOffset),
    signedDate: getDayMs(startDayOffset),
    expiresDate: getDayMs(startDayOffset + 30),
  };
}

export function sendToken(user: TestUser, purchaseToken: string, productId = 'pro_lifetime') {
  const body = { billingProvider: 'app_store', productId, purchaseToken };
  return user.sendRequest('POST', '/v1/verify-purchase', body);
}

export async function sendTransaction(user: TestUser, transaction: Transaction) {
  return sendToken(user, await trustedSigner.signPayload(transaction), transaction.productId);
}

export async function sendNotification(
  server: TestApp,
  notificationType: string,
  transaction: Transaction | null,
  { renewalInfo = {}, signer = trustedSigner, transactionSigner = trustedSigner } = {},
) {
  const { environment, signedDate } = transaction ?? buildLifetime();
  const signedPayload = await signer.signPayload({
    notificationType,
    signedDate,
    data: {
      bundleId: BUNDLE_ID,
      environment,
      ...(environment === 'Production' && { appAppleId: APP_APPLE_ID }),
      ...(transaction && {
        signedTransactionInfo: await transactionSigner.signPayload(transaction),
        signedRenewalInfo: await signer.signPayload({ environment, signedDate, ...renewalInfo }),
      }),
    },
  });
  return server.app.inject().post('/v1/notifications/app-store').body({ signedPayload });
}
