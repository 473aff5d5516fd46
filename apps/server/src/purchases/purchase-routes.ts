import { profileSchema, verifyPurchaseRequestSchema } from '@kids-stem/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { App } from '../http/create-server';
import { formatProfile } from '../profile/format-profile';
import { acknowledgePurchase } from './acknowledge-purchases';
import type { PurchaseRow } from './purchase-repository';
import { getPurchaseVerifier } from './purchase-verifier';
import { recordPurchase } from './record-purchase';

const NOTIFICATION_ROUTES = [
  {
    billingProvider: 'app_store',
    url: '/v1/notifications/app-store',
    summary: 'Receive an App Store Server Notification V2',
  },
  {
    billingProvider: 'play_store',
    url: '/v1/notifications/play-store',
    summary: 'Receive a Google Play real-time developer notification',
  },
] as const;

/** A failure does not fail the request: the purchase is stored, and the retry job repeats it. */
async function attemptAcknowledgement(
  dependencies: AppDependencies,
  purchase: PurchaseRow,
  request: FastifyRequest,
): Promise<void> {
  await acknowledgePurchase(dependencies, purchase).catch((error: unknown) => {
    request.log.warn({ err: error }, 'the purchase acknowledgement failed and will be retried');
  });
}

export function registerPurchaseRoutes(app: App, dependencies: AppDependencies): void {
  app.post(
    '/v1/verify-purchase',
    {
      schema: {
        summary: 'Verify a store purchase and recompute the plan',
        body: verifyPurchaseRequestSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const { billingProvider, ...reference } = request.body;
      const userId = request.profile.id;
      const verifier = getPurchaseVerifier(dependencies.purchaseVerifiers, billingProvider);
      const verified = await verifier.verifyPurchase(reference);
      const recorded = await recordPurchase(dependencies, billingProvider, verified, userId);
      if (recorded?.owner.id !== userId) {
        throw new ApiError('purchase_bound_to_other_account', 'another profile owns the purchase');
      }

      const { purchase, owner } = recorded;
      if (purchase.status === 'revoked') {
        throw new ApiError('purchase_revoked', 'the store refunded or revoked the purchase');
      }
      if (purchase.status === 'pending') {
        throw new ApiError('purchase_pending', 'the store has not received the payment');
      }
      await attemptAcknowledgement(dependencies, purchase, request);
      return formatProfile(owner, dependencies.clock.now());
    },
  );
}

/** These routes have no session: each verifier authenticates its store's requests. */
export function registerNotificationRoutes(app: App, dependencies: AppDependencies): void {
  for (const { billingProvider, url, summary } of NOTIFICATION_ROUTES) {
    const schema = { summary, security: [], response: { 200: z.object({}) } };
    app.post(url, { schema }, async (request) => {
      const verifier = getPurchaseVerifier(dependencies.purchaseVerifiers, billingProvider);
      const { authorization } = request.headers;
      const verified = await verifier.verifyNotification({ authorization, body: request.body });
      const recorded = verified && (await recordPurchase(dependencies, billingProvider, verified));
      // A purchase without an owner stays unacknowledged, so that the device still delivers it.
      if (recorded) await attemptAcknowledgement(dependencies, recorded.purchase, request);
      return {};
    });
  }
}
