import type { ReactElement } from 'react';
import { Column, Row } from './layout';
import { Tag } from './tag';
import { Text } from './text';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap={12}>
      {items.map((item, index) => (
        <Row key={item} gap={12} align="flex-start" accessible>
          <Tag tone="primary" label={String(index + 1)} />
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
