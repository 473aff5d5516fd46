import type { FastifyBaseLogger } from 'fastify';
import { MINUTE_MS } from '../clock';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/create-server';
import { scheduleJob } from '../schedule-job';
import {
  listUnacknowledgedPurchases,
  markPurchaseAcknowledged,
  type PurchaseRow,
} from './purchase-repository';
import { getPurchaseVerifier, type PurchaseReference } from './purchase-verifier';
import { recordPurchase } from './record-purchase';

const RETRY_INTERVAL_MS = 10 * MINUTE_MS;

type Dependencies = Pick<AppDependencies, 'database' | 'clock' | 'purchaseVerifiers'>;

function getReference({ productId, storePurchaseId }: PurchaseRow): PurchaseReference {
  return { productId, purchaseToken: storePurchaseId };
}

/** Google Play refunds a purchase that is not acknowledged within 3 days. */
export async function acknowledgePurchase(
  { database, purchaseVerifiers }: Dependencies,
  purchase: PurchaseRow,
): Promise<void> {
  if (!purchase.requiresAcknowledgement) return;
  const verifier = getPurchaseVerifier(purchaseVerifiers, purchase.billingProvider);
  await verifier.acknowledgePurchase?.(getReference(purchase));
  await markPurchaseAcknowledged(database, purchase);
}

/** Reads the state again first: the purchase may be refunded, or acknowledged by the device. */
async function retryAcknowledgement(
  dependencies: Dependencies,
  stored: PurchaseRow,
): Promise<void> {
  const verifier = getPurchaseVerifier(dependencies.purchaseVerifiers, stored.billingProvider);
  const verified = await verifier.verifyPurchase(getReference(stored));
  const recorded = await recordPurchase(dependencies, stored.billingProvider, verified);
  if (recorded) await acknowledgePurchase(dependencies, recorded.purchase);
}

/** Idempotent, so several instances can run it at the same time. */
export async function retryAcknowledgements(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  for (const purchase of await listUnacknowledgedPurchases(dependencies.database)) {
    await retryAcknowledgement(dependencies, purchase).catch((error: unknown) => {
      logger.error({ err: error }, 'the retry of a purchase acknowledgement failed');
    });
  }
}

export function scheduleAcknowledgementJob(app: App, dependencies: Dependencies): void {
  scheduleJob(app, {
    name: 'acknowledgement',
    intervalMs: RETRY_INTERVAL_MS,
    run: () => retryAcknowledgements(dependencies, app.log),
  });
}
