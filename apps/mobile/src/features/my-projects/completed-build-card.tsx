import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { Touchable } from '../../ui/touchable';
import type { Build } from '../projects/build';
import { useSyncTag } from '../sync-status/use-sync-tag';
import { BuildPicture, formatCompletionDate } from './completed-build';
import { DeleteBuildSheet } from './delete-build-sheet';

export function CompletedBuildCard(build: Build): ReactElement {
  const { activeProject, project } = build;
  const syncTag = useSyncTag(activeProject);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatCompletionDate(activeProject);

  return (
    <Card padding={12}>
      <Row gap={0}>
        <Touchable
          label={`${project.title}, ${dateText}`}
          accessibilityHint={syncTag?.label}
          onPress={() => router.navigate(`/build/${activeProject.id}`)}
          style={styles.summary}
        >
          <BuildPicture {...build} width={88} />
          <TitledText title={project.title} text={dateText}>
            {activeProject.note !== null && (
              <Text variant="caption" numberOfLines={2}>
                {activeProject.note}
              </Text>
            )}
            {syncTag && <Tag {...syncTag} />}
          </TitledText>
        </Touchable>
        <IconButton
          icon={Trash}
          label={`Delete ${project.title}`}
          variant="plain"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && <DeleteBuildSheet {...build} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
