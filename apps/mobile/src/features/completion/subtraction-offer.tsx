import { resolveMaterial } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { useAccount, useParts } from '../../account';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { useShowToast } from '../../ui/toast';
import { useLocalEdit } from '../../ui/use-local-edit';
import { useUpdateBuild, type Build } from '../projects/build';
import { planSubtraction } from './plan-subtraction';

export function SubtractionOffer({ activeProject, project }: Build): ReactElement | null {
  const { store } = useAccount();
  const updateBuild = useUpdateBuild(activeProject.id);
  const runEdit = useLocalEdit();
  const showToast = useShowToast();
  const subtractions = planSubtraction(project.materials, useParts());
  if (activeProject.isSubtractionResolved || subtractions.length === 0) return null;

  function subtractMaterials(): void {
    // Resolve the offer first, so that an interrupted edit cannot subtract twice.
    if (!updateBuild({ isSubtractionResolved: true })) return;
    runEdit(() => {
      for (const { part, usedQuantity } of subtractions) {
        if (usedQuantity === part.quantity) store.deletePart(part.id);
        else store.updatePart(part.id, { quantity: part.quantity - usedQuantity });
      }
      showToast({ text: 'Your Parts Box is up to date.' });
    });
  }

  return (
    <Card>
      <Heading variant="subheading">Take these out of your Parts Box?</Heading>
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
      <Column>
        <Button label="Yes, we used them" variant="secondary" onPress={subtractMaterials} />
        <TextButton
          label="Keep them"
          onPress={() => updateBuild({ isSubtractionResolved: true })}
        />
      </Column>
    </Card>
  );
}
