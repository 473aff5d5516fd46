import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { gaxios } from 'google-auth-library';
import type { Clock } from '../../clock';
import { ApiError } from '../../http/api-error';
import type { PurchaseVerifier, VerifiedPurchase } from '../purchase-verifier';
import { authenticatePush, type PushAuthentication } from './authenticate-push';
import { convertLifetimePurchase, convertSubscription } from './convert-play-purchase';
import { parsePlayNotification, type PlayPurchaseLookup } from './parse-play-notification';

export interface PlayStoreVerifierOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  pushAuthentication: PushAuthentication;
  clock: Clock;
}

// A token that is malformed, belongs to another app or product, or expired over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

function isUnknownTokenError(error: gaxios.GaxiosError): boolean {
  // Google's OAuth endpoint also answers 400, when it refuses our service account key.
  const isPublisherRequest = error.config.url.pathname.startsWith('/androidpublisher/');
  return isPublisherRequest && UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0);
}

export function createPlayStoreVerifier(options: PlayStoreVerifierOptions): PurchaseVerifier {
  const { publisher, packageName, pushAuthentication, clock } = options;
  const { products, subscriptions, subscriptionsv2 } = publisher.purchases;

  /** Returns null when Google Play has no Pro purchase with this token. */
  async function fetchPurchase(lookup: PlayPurchaseLookup): Promise<VerifiedPurchase | null> {
    const token = lookup.purchaseToken;
    // Read before the request, so that a slow response cannot overwrite a later one.
    const observedAt = clock.now();
    try {
      if (lookup.isSubscription) {
        const { data } = await subscriptionsv2.get({ packageName, token });
        return convertSubscription(token, data, observedAt);
      }
      const { data } = await products.get({ packageName, productId: 'pro_lifetime', token });
      return convertLifetimePurchase(token, data, observedAt);
    } catch (error) {
      if (!(error instanceof gaxios.GaxiosError)) throw error;
      if (isUnknownTokenError(error)) return null;
      throw new ApiError(
        'store_unavailable',
        `the Google Play request failed with ${error.status ?? error.code}`,
      );
    }
  }

  return {
    async verifyPurchase({ productId, purchaseToken }) {
      const isSubscription = productId !== 'pro_lifetime';
      const purchase = await fetchPurchase({ purchaseToken, isSubscription });
      if (purchase?.state.productId !== productId) {
        throw new ApiError(
          'purchase_invalid',
          `purchaseToken is not a Google Play purchase of productId ${productId}`,
        );
      }
      return purchase;
    },

    async verifyNotification({ authorization, body }) {
      await authenticatePush(authorization, pushAuthentication);
      const lookup = parsePlayNotification(body, packageName);
      return lookup && fetchPurchase(lookup);
    },

    async acknowledgePurchase({ productId, purchaseToken: token }) {
      if (productId === 'pro_lifetime') {
        await products.acknowledge({ packageName, productId, token });
      } else {
        await subscriptions.acknowledge({ packageName, subscriptionId: productId, token });
      }
    },
  };
}
