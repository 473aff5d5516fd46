import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StoreProduct } from '../../platform/billing';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { useAnnouncement } from '../../ui/use-announcement';
import { describeProduct } from './product-text';
import { isFlowBusy, type PurchaseFlowState } from './purchase-flow';
import { PurchaseNotice } from './purchase-notice';
import { usePurchaseFlow } from './purchase-provider';

const PROGRESS_TEXT_BY_STATUS: Partial<Record<PurchaseFlowState['status'], string>> = {
  purchasing: 'Waiting for the store…',
  verifying: 'Confirming your purchase…',
  restoring: 'Looking for your purchases…',
};

/** `product` is undefined while there are no prices. Restore works without them. */
export function OfferFooter({ product }: { product: StoreProduct | undefined }): ReactElement {
  const { flow, state } = usePurchaseFlow();
  const progressText = PROGRESS_TEXT_BY_STATUS[state.status] ?? null;
  const caption = progressText ?? (product && describeProduct(product).terms);
  useAnnouncement(progressText);

  return (
    <>
      <PurchaseNotice />
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
      <Column>
        {product && (
          <Button
            label={describeProduct(product).action}
            isLoading={isFlowBusy(state)}
            onPress={() => void flow.startPurchase(product.productId)}
          />
        )}
        <Row justify="space-evenly" gap={0} wrap>
          <TextButton
            label="Restore"
            isDisabled={isFlowBusy(state)}
            onPress={() => void flow.restorePurchases()}
          />
          <TextButton label="Terms" onPress={() => router.navigate('/terms')} />
          <TextButton label="Privacy" onPress={() => router.navigate('/privacy')} />
        </Row>
      </Column>
    </>
  );
}
