import type { ProjectMatch, ProjectMaterial } from '@kids-stem/domain';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableCard } from '../../ui/card';
import { formatCount, formatList } from '../../ui/format-text';
import { Row } from '../../ui/layout';
import { PictureOverlay } from '../../ui/picture-frame';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { formatMaterialAmount } from '../materials/material-text';
import { useOpenMatch } from '../project-detail/selected-match';
import { ProjectCover } from '../projects/project-cover';
import { formatProjectFacts, ProjectFacts } from '../projects/project-facts';

export function MatchCard({ match }: { match: ProjectMatch }): ReactElement {
  const styles = useStyles();
  const openMatch = useOpenMatch();
  const missingMaterials = match.materials.filter(({ owned }) => !owned);
  const ownedCount = match.materials.length - missingMaterials.length;
  const isReady = missingMaterials.length === 0;
  const readinessText = isReady
    ? 'Ready now'
    : `Just need ${formatList(missingMaterials.map(formatShortfall))}`;
  const coverageText = `You have ${ownedCount} of ${formatCount(match.materials.length, 'material')}`;

  return (
    <PressableCard
      padding={8}
      label={`${match.title}. ${readinessText}. ${coverageText}. ${formatProjectFacts(match)}.`}
      onPress={() => openMatch(match)}
    >
      <ProjectCover project={match} aspectRatio={1.65}>
        <PictureOverlay>
          <Tag
            isOnPicture
            tone={isReady ? 'success' : 'caution'}
            icon={isReady ? Check : undefined}
            label={readinessText}
          />
          {match.isCompleted && (
            <Tag isOnPicture tone="primary" icon={Award} label="Built before" />
          )}
        </PictureOverlay>
      </ProjectCover>
      <View style={styles.details}>
        <Text variant="heading">{match.title}</Text>
        <ProjectFacts project={match} />
        <Row gap={12} wrap>
          <View style={styles.coverageBar}>
            {match.materials.map(({ name }, index) => (
              <View
                key={name}
                style={[styles.segment, index < ownedCount && styles.ownedSegment]}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {coverageText}
          </Text>
        </Row>
      </View>
    </PressableCard>
  );
}

function formatShortfall({ materialId, name, quantity, ownedQuantity }: ProjectMaterial): string {
  return materialId === null ? name : formatMaterialAmount(materialId, quantity - ownedQuantity);
}

const useStyles = createStylesHook((colors) => ({
  details: { gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  coverageBar: { flexGrow: 1, minWidth: 64, flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  ownedSegment: { backgroundColor: colors.success },
}));
