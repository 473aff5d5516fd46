import { findMaterial, type SuggestedMaterial } from '@kids-stem/domain';
import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { PressableCard } from '../../ui/card';
import { formatCount } from '../../ui/format-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { TitledText } from '../../ui/titled-text';

export function SuggestedMaterialCard({
  materialId,
  projectCount,
}: SuggestedMaterial): ReactElement | null {
  const material = findMaterial(materialId);
  if (!material) return null;

  const title = `Look for ${material.isBulk ? material.name : material.pluralName}`;
  const text = `That gets ${formatCount(projectCount, 'more project')} ready.`;
  return (
    <PressableCard
      label={`${title}. ${text}`}
      onPress={() => router.navigate({ pathname: '/part/add', params: { query: material.name } })}
    >
      <Row gap={12}>
        <MaterialPicture materialId={materialId} size={64} />
        <TitledText title={title} text={text} />
        <Icon icon={CirclePlus} size={28} color="primaryText" />
      </Row>
    </PressableCard>
  );
}
