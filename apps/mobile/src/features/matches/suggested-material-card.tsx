import { findMaterial, type SuggestedMaterial } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Text } from '../../ui/text';

export function SuggestedMaterialCard({
  materialId,
  projectCount,
}: SuggestedMaterial): ReactElement | null {
  const material = findMaterial(materialId);
  if (!material) return null;
  return (
    <Card padding={12}>
      <Row gap={12}>
        <MaterialPicture materialId={materialId} size={64} />
        <Column fill gap={2}>
          <Text variant="subheading">
            Look for {material.isBulk ? material.name : material.pluralName}
          </Text>
          <Text variant="caption" color="textSecondary">
            That would make {formatCount(projectCount, 'more project')} ready to build.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
