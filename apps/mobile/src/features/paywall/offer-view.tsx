import type { ProductId } from '@kids-stem/domain';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Heading, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { OfferFooter } from './offer-footer';
import { PaywallFrame } from './paywall-frame';
import { HEADLINE_BY_REASON, type PaywallReason } from './paywall-reasons';
import { ProductOptions } from './product-options';
import { STORE_NAMES } from './product-text';

const OPTION_HEIGHT = 66;

interface OfferViewProps {
  reason: PaywallReason;
  /** The products to offer, in order. The first one that the store sells is preselected. */
  productIds: ProductId[];
  children?: ReactNode;
}

export function OfferView({ reason, productIds, children }: OfferViewProps): ReactElement {
  const { billing } = useServices();
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);
  const productsQuery = useQuery({
    queryKey: ['store-products'],
    queryFn: () => billing.getProducts(),
    // Trial eligibility changes with a purchase, so a later visit must not show cached products.
    gcTime: 0,
  });

  const products = productIds.flatMap(
    (productId) => productsQuery.data?.find((product) => product.productId === productId) ?? [],
  );
  const selectedProduct =
    products.find(({ productId }) => productId === selectedProductId) ?? products[0];

  return (
    <PaywallFrame
      {...HEADLINE_BY_REASON[reason]}
      footer={<OfferFooter product={selectedProduct} />}
    >
      {selectedProduct && (
        <ProductOptions
          products={products}
          selectedProductId={selectedProduct.productId}
          onSelect={setSelectedProductId}
        />
      )}
      {!selectedProduct && productsQuery.isFetching && (
        <Skeleton label="Loading prices">
          {productIds.map((productId) => (
            <SkeletonBlock key={productId} height={OPTION_HEIGHT} />
          ))}
        </Skeleton>
      )}
      {!selectedProduct && !productsQuery.isFetching && (
        <PricesUnavailableCard onRetry={() => void productsQuery.refetch()} />
      )}
      {children}
    </PaywallFrame>
  );
}

function PricesUnavailableCard({ onRetry }: { onRetry: () => void }): ReactElement {
  const { billingProvider } = useServices().billing;
  const title = 'Prices didn’t load';
  useAnnouncement(title);
  return (
    <Card>
      <Column gap={4} align="center">
        <IconTile icon={CloudOff} tone="caution" />
        <Heading align="center">{title}</Heading>
        <Text variant="caption" color="textSecondary" align="center">
          We can’t reach {STORE_NAMES[billingProvider]}. Check your connection and try again.
        </Text>
      </Column>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
    </Card>
  );
}
