import { isBulkMaterial, type ProjectMaterial } from '@kids-stem/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { capitalizeText, formatList } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Tag } from '../../ui/tag';
import { Heading, Text } from '../../ui/text';
import { useIsCompact } from '../../ui/use-is-compact';
import { getMaterialName } from '../materials/material-text';
import { listSubstituteNotes } from '../projects/substitutes';

export function MaterialList({ materials }: { materials: ProjectMaterial[] }): ReactElement {
  const ownedCount = materials.filter(({ owned }) => owned).length;
  return (
    <Column gap={12}>
      <Row justify="space-between" wrap>
        <Heading>Materials</Heading>
        <Text variant="caption" color="textSecondary">
          You have {ownedCount} of {materials.length}
        </Text>
      </Row>
      <Card padding={12}>
        {materials.map((material) => (
          <MaterialRow key={material.name} material={material} />
        ))}
      </Card>
    </Column>
  );
}

function MaterialRow({ material }: { material: ProjectMaterial }): ReactElement {
  const isCompact = useIsCompact();
  const { materialId, name, quantity, owned, substituteMaterialIds } = material;
  const isQuantityShown = quantity > 1 || !isBulkMaterial(materialId);

  return (
    <Row gap={12} accessible>
      <MaterialPicture materialId={materialId} size={48} />
      <Column fill gap={2} align="flex-start">
        <Text variant="bodyStrong">
          {capitalizeText(name)}
          {isQuantityShown && ` ×${quantity}`}
        </Text>
        {listSubstituteNotes(material).map((note) => (
          <Text key={note} variant="caption" color="primaryText">
            {note}
          </Text>
        ))}
        {!owned && substituteMaterialIds.length > 0 && (
          <Text variant="caption" color="textSecondary">
            Also works: {formatList(substituteMaterialIds.map(getMaterialName), 'or')}
          </Text>
        )}
        {isCompact && <OwnershipTag material={material} />}
      </Column>
      {!isCompact && <OwnershipTag material={material} />}
    </Row>
  );
}

function OwnershipTag({ material }: { material: ProjectMaterial }): ReactElement {
  const { materialId, owned, ownedQuantity, quantity } = material;
  if (owned) return <Tag tone="success" icon={Check} label="Have it" />;
  if (ownedQuantity > 0) return <Tag tone="caution" label={`${ownedQuantity} of ${quantity}`} />;
  return <Tag tone="caution" label={`Need ${isBulkMaterial(materialId) ? 'some' : quantity}`} />;
}
