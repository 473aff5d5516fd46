import type { ReactElement } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './tokens';

interface BulletListProps {
  items: readonly string[];
  color?: ColorName;
}

export function BulletList({ items, color = 'text' }: BulletListProps): ReactElement {
  return (
    <Column gap={8}>
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Text variant="bodyStrong" color={color} aria-hidden>
            •
          </Text>
          <Column fill>
            <Text color={color}>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
