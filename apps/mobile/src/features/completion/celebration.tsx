import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { CelebrationPicture } from '../../ui/celebration-picture';
import { Column } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Heading, Text } from '../../ui/text';
import { findEarnedBadge, type Badge } from '../learning/badges';
import { useCompletedBuilds } from '../learning/use-completed-builds';
import { StoredImage } from '../photos/stored-image';
import type { Build } from '../projects/build';
import { CONCEPTS } from '../projects/concepts';

export function Celebration({ activeProject, project }: Build): ReactElement {
  const badge = findEarnedBadge(useCompletedBuilds(), activeProject.id);

  return (
    <>
      <CelebrationPicture>
        <StoredImage imageKey={project.coverImageKey} />
      </CelebrationPicture>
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
