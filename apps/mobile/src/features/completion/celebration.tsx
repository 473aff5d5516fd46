import Award from 'lucide-react-native/icons/award';
import { MotiView } from 'moti';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Disc } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Heading, Text } from '../../ui/text';
import { findEarnedBadge, type Badge } from '../learning/badges';
import { useCompletedBuilds } from '../learning/use-completed-builds';
import { StoredImage } from '../photos/stored-image';
import type { Build } from '../projects/build';
import { CONCEPTS } from '../projects/concepts';
import { Confetti } from './confetti';

export function Celebration({ activeProject, project }: Build): ReactElement {
  const { device } = useServices();
  const pictureHeight = Math.min(240, useWindowDimensions().height * 0.3);
  const badge = findEarnedBadge(useCompletedBuilds(), activeProject.id);

  useEffect(() => device.playHaptic('success'), [device]);

  return (
    <>
      <View style={{ height: pictureHeight }}>
        <Disc color="accentSoft" />
        <Confetti />
        <MotiView
          from={{ scale: 0.4 }}
          animate={{ scale: 1 }}
          transition={{ type: 'spring', damping: 12, stiffness: 140, mass: 1 }}
          style={{ flex: 1 }}
        >
          <StoredImage imageKey={project.coverImageKey} />
        </MotiView>
      </View>
      <Column gap={4} align="center">
        <Heading variant="display" align="center">
          You built it!
        </Heading>
        {badge ? (
          <Tag tone="primary" icon={Award} label={formatEarnedBadge(badge)} />
        ) : (
          <Text color="textSecondary">{project.title}</Text>
        )}
      </Column>
    </>
  );
}

function formatEarnedBadge({ conceptId, level }: Badge): string {
  const { badgeName } = CONCEPTS[conceptId];
  return level === 1 ? `New badge: ${badgeName}` : `${badgeName}: ${level} stars!`;
}
