import type { ReactElement } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';

interface BulletListProps {
  items: readonly string[];
}

export function BulletList({ items }: BulletListProps): ReactElement {
  return (
    <Column gap={8}>
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Text variant="bodyStrong" aria-hidden>
            •
          </Text>
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
