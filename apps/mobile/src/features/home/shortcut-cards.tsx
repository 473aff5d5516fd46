import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePlan } from '../../account';
import { PressableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/tokens';
import { usePartCountText } from '../materials/use-part-count-text';

export function ShortcutCards(): ReactElement {
  const { hasToyRescue } = usePlan().limits;
  return (
    <Row gap={12} align="flex-start">
      <ShortcutCard
        materialId="cardboard-tube"
        title="Parts Box"
        detail={usePartCountText()}
        href="/parts-box"
      />
      <ShortcutCard
        materialId="gear"
        title="Toy Rescue"
        detail="Fix it or reuse it"
        href="/rescue"
        isLocked={!hasToyRescue}
      />
    </Row>
  );
}

interface ShortcutCardProps {
  materialId: string;
  title: string;
  detail: string;
  href: string;
  isLocked?: boolean;
}

function ShortcutCard({
  materialId,
  title,
  detail,
  href,
  isLocked = false,
}: ShortcutCardProps): ReactElement {
  return (
    <Column fill>
      <PressableCard
        gap={8}
        label={`${title}, ${detail}${isLocked ? ', part of Pro' : ''}`}
        onPress={() => router.navigate(href)}
      >
        <Row gap={0} align="flex-start" justify="space-between" wrap>
          <MaterialPicture materialId={materialId} size={58} />
          {isLocked && <Tag tone="primary" label="PRO" />}
        </Row>
        <Column>
          <Text variant="subheading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {detail}
          </Text>
        </Column>
      </PressableCard>
    </Column>
  );
}
