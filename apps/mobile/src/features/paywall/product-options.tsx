import type { ProductId } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import type { StoreProduct } from '../../platform/billing';
import { Column, Row } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/use-is-compact';
import { computeYearlySavingPercent, describeProduct } from './product-text';

interface ProductOptionsProps {
  products: StoreProduct[];
  selectedProductId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function ProductOptions({
  products,
  selectedProductId,
  onSelect,
}: ProductOptionsProps): ReactElement {
  return (
    <Column role="radiogroup" aria-label="Plans" gap={8}>
      {products.map((product) => (
        <ProductOption
          key={product.productId}
          product={product}
          savingPercent={
            product.productId === 'pro_yearly' ? computeYearlySavingPercent(products) : 0
          }
          isSelected={product.productId === selectedProductId}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </Column>
  );
}

interface ProductOptionProps {
  product: StoreProduct;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

function ProductOption({
  product,
  savingPercent,
  isSelected,
  onPress,
}: ProductOptionProps): ReactElement {
  const isCompact = useIsCompact();
  const { name, detail, price } = describeProduct(product);
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  const label = [name, price, detail, saving].filter(Boolean).join(', ');
  const priceText = <Text variant="bodyStrong">{price}</Text>;
  return (
    <OptionCard role="radio" label={label} isSelected={isSelected} onPress={onPress}>
      <Column fill>
        <Row wrap>
          <Text variant="subheading">{name}</Text>
          {saving !== null && <Tag tone="success" label={saving} />}
        </Row>
        {isCompact && priceText}
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      {!isCompact && priceText}
    </OptionCard>
  );
}
