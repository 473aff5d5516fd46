import { isBannedMaterial, resolveMaterial, type Part } from '@kids-stem/domain';
import { router } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PressableCard } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { PictureFrame } from '../../ui/picture-frame';
import { Tag, type TagProps } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { CATEGORY_LABELS, CONDITION_LABELS } from '../materials/material-text';
import { StoredImage } from '../photos/stored-image';
import { useSyncTag } from '../sync-status/use-sync-tag';

const PICTURE_SIZE = 58;
const BANNED_TAG: TagProps = { tone: 'danger', icon: OctagonAlert, label: 'Not for building' };

export const PartRow = memo(function PartRow({ part }: { part: Part }): ReactElement {
  const materialId = resolveMaterial(part.name)?.id ?? null;
  const tags = [isBannedMaterial(materialId) ? BANNED_TAG : null, useSyncTag(part)].filter(
    (tag) => tag !== null,
  );
  const name = capitalizeText(part.name);
  const details = [CATEGORY_LABELS[part.category], CONDITION_LABELS[part.condition]];
  if (part.source === 'rescue') details.push('Rescued');
  const illustration = <MaterialPicture materialId={materialId} size={PICTURE_SIZE} />;

  return (
    <PressableCard
      padding={8}
      label={[`${name} ×${part.quantity}`, ...details, ...tags.map(({ label }) => label)].join(
        ', ',
      )}
      onPress={() => router.navigate(`/part/${part.id}`)}
    >
      <Row gap={12}>
        {part.photoKey === null ? (
          illustration
        ) : (
          <PictureFrame color="surfaceMuted" width={PICTURE_SIZE} height={PICTURE_SIZE}>
            <StoredImage imageKey={part.photoKey} fit="cover" placeholder={illustration} />
          </PictureFrame>
        )}
        <TitledText title={name} text={details.join(' · ')}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </TitledText>
        <View style={{ paddingRight: 8 }}>
          <Text variant="heading">×{part.quantity}</Text>
        </View>
      </Row>
    </PressableCard>
  );
});
