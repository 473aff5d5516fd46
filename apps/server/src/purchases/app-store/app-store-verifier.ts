import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { productIdSchema } from '@kids-stem/domain';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { PurchaseVerifier, VerifiedPurchase } from '../purchase-verifier';

export interface AppStoreVerifierOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Checks certificate revocation with Apple's OCSP responder. */
  enableOnlineChecks: boolean;
}

const REVOKING_NOTIFICATION_TYPES: string[] = [
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REVOKE,
];

// A Sandbox notification has no appAppleId, so Production reports it as INVALID_APP_IDENTIFIER.
const ENVIRONMENT_MISMATCH_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const notificationBodySchema = z.object({ signedPayload: z.string() });

function convertTimestamp(timestampMs: number | undefined): Date | null {
  return timestampMs === undefined ? null : new Date(timestampMs);
}

/** Returns null unless `transaction` is a transaction of a Pro product. */
function convertTransaction(transaction: JWSTransactionDecodedPayload): VerifiedPurchase | null {
  const { data: productId } = productIdSchema.safeParse(transaction.productId);
  const { originalTransactionId, signedDate, purchaseDate } = transaction;
  if (!productId || !originalTransactionId || signedDate === undefined) return null;
  return {
    storePurchaseId: originalTransactionId,
    accountId: transaction.appAccountToken ?? null,
    state: {
      productId,
      status: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
      expiresAt: convertTimestamp(transaction.expiresDate),
      gracePeriodExpiresAt: null,
      periodStartedAt: productId === 'pro_lifetime' ? null : convertTimestamp(purchaseDate),
      observedAt: new Date(signedDate),
      replacedPurchaseId: null,
      requiresAcknowledgement: false,
    },
  };
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<VerifiedPurchase | null> {
  const notification = await verifier.verifyAndDecodeNotification(signedPayload);
  const { signedTransactionInfo, signedRenewalInfo } = notification.data ?? {};
  if (!signedTransactionInfo) return null;

  // The library does not verify the nested transaction and renewal info with the notification.
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewalInfo = signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    : null;
  const purchase = convertTransaction(transaction);
  if (!purchase) return null;

  const isRevocation = REVOKING_NOTIFICATION_TYPES.includes(notification.notificationType ?? '');
  return {
    ...purchase,
    state: {
      ...purchase.state,
      status: isRevocation ? 'revoked' : purchase.state.status,
      gracePeriodExpiresAt: convertTimestamp(renewalInfo?.gracePeriodExpiresDate),
      observedAt: convertTimestamp(notification.signedDate) ?? purchase.state.observedAt,
    },
  };
}

function isEnvironmentMismatch(error: unknown): boolean {
  return (
    error instanceof VerificationException && ENVIRONMENT_MISMATCH_STATUSES.includes(error.status)
  );
}

function throwApiError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new ApiError(
    isRetryable ? 'store_unavailable' : 'purchase_invalid',
    `App Store verification failed with status ${VerificationStatus[error.status]}`,
  );
}

export function createAppStoreVerifier(options: AppStoreVerifierOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  // The library skips signature checks in the Xcode and LocalTesting environments.
  const createVerifier = (
    environment: Environment.PRODUCTION | Environment.SANDBOX,
  ): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review sends Sandbox purchases to the production server. */
  function decodeSignedData<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    return decode(productionVerifier)
      .catch((error: unknown) => {
        if (isEnvironmentMismatch(error)) return decode(sandboxVerifier);
        throw error;
      })
      .catch(throwApiError);
  }

  return {
    async verifyPurchase({ productId, purchaseToken }) {
      const transaction = await decodeSignedData((verifier) =>
        verifier.verifyAndDecodeTransaction(purchaseToken),
      );
      const purchase = convertTransaction(transaction);
      if (purchase?.state.productId !== productId) {
        throw new ApiError(
          'purchase_invalid',
          `expected a transaction of productId ${productId}, received ${transaction.productId}`,
        );
      }
      return purchase;
    },

    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      if (!data) throw new ApiError('invalid_request', 'body.signedPayload must be a string');
      return decodeSignedData((verifier) => decodeNotification(verifier, data.signedPayload));
    },
  };
}
