import { findMaterial, type SuggestedMaterial } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format-text';
import { Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { TitledText } from '../../ui/titled-text';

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
        <TitledText
          title={`Look for ${material.isBulk ? material.name : material.pluralName}`}
          text={`That would make ${formatCount(projectCount, 'more project')} ready to build.`}
        />
      </Row>
    </Card>
  );
}
