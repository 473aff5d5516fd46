import { resolveMaterial } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../account';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useLocalEdit } from '../../ui/use-local-edit';
import type { Subtraction } from './plan-subtraction';

interface SubtractionSheetProps {
  activeProjectId: string;
  subtractions: Subtraction[];
  /** Called once the user's answer is stored. */
  onResolved: () => void;
  onClose: () => void;
}

/** Offers to subtract a build's materials from the Parts Box. */
export function SubtractionSheet({
  activeProjectId,
  subtractions,
  onResolved,
  onClose,
}: SubtractionSheetProps): ReactElement {
  const { store } = useAccount();
  const runEdit = useLocalEdit();

  function resolveOffer(acceptedSubtractions: Subtraction[]): void {
    onClose();
    const isStored = runEdit(() => {
      // Resolve the offer first, so that an interrupted edit cannot subtract twice.
      store.updateActiveProject(activeProjectId, { isSubtractionResolved: true });
      for (const { part, usedQuantity } of acceptedSubtractions) {
        store.setPartQuantity(part.id, part.quantity - usedQuantity);
      }
    });
    if (isStored) onResolved();
  }

  return (
    <Sheet title="Take these out of your Parts Box?" onClose={onClose}>
      <Card padding={12}>
        {subtractions.map(({ part, usedQuantity }) => (
          <Row key={part.id} gap={12} accessible>
            <MaterialPicture materialId={resolveMaterial(part.name)?.id ?? null} size={40} />
            <Column fill>
              <Text variant="bodyStrong">
                {capitalizeText(part.name)} ×{usedQuantity}
              </Text>
            </Column>
            <Text variant="caption" color="textSecondary">
              {part.quantity - usedQuantity} left
            </Text>
          </Row>
        ))}
      </Card>
      <Column gap={8}>
        <Button label="Yes, we used them" onPress={() => resolveOffer(subtractions)} />
        <Button label="Keep them" variant="secondary" onPress={() => resolveOffer([])} />
      </Column>
    </Sheet>
  );
}
