import { z } from 'zod';
import { ApiError } from '../../http/api-error';

export interface PlayPurchaseLookup {
  purchaseToken: string;
  isSubscription: boolean;
}

const VOIDED_PRODUCT_TYPE_SUBSCRIPTION = 1;

const tokenSchema = z.object({ purchaseToken: z.string() });

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenSchema.optional(),
  oneTimeProductNotification: tokenSchema.optional(),
  voidedPurchaseNotification: tokenSchema.extend({ productType: z.int() }).optional(),
});

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });

function decodePushBody(body: unknown): z.infer<typeof developerNotificationSchema> {
  try {
    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    return developerNotificationSchema.parse(JSON.parse(json));
  } catch {
    throw new ApiError(
      'invalid_request',
      'body.message.data must be a DeveloperNotification as base64-encoded JSON',
    );
  }
}

/** Returns the purchase that a Pub/Sub push names, or null if it names none of `packageName`. */
export function parsePlayNotification(
  body: unknown,
  packageName: string,
): PlayPurchaseLookup | null {
  const notification = decodePushBody(body);
  if (notification.packageName !== packageName) return null;
  if (notification.subscriptionNotification) {
    return { ...notification.subscriptionNotification, isSubscription: true };
  }
  if (notification.oneTimeProductNotification) {
    return { ...notification.oneTimeProductNotification, isSubscription: false };
  }
  if (notification.voidedPurchaseNotification) {
    const { purchaseToken, productType } = notification.voidedPurchaseNotification;
    return { purchaseToken, isSubscription: productType === VOIDED_PRODUCT_TYPE_SUBSCRIPTION };
  }
  return null;
}
