import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Divider, Row } from '../../ui/layout';
import { ConfirmationSheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';
import { useUpdateBuild, type Build } from '../projects/build';
import { formatStepProgress, ProjectProgress } from '../projects/project-progress';
import { useSyncTag } from '../sync-status/use-sync-tag';
import { DeleteBuildSheet } from './delete-build-sheet';

export function UnfinishedBuildCard({ activeProject, project }: Build): ReactElement {
  const updateBuild = useUpdateBuild(activeProject.id);
  const syncTag = useSyncTag(activeProject);
  const [openSheet, setOpenSheet] = useState<'abandon' | 'delete' | null>(null);
  const isAbandoned = activeProject.status === 'abandoned';

  function resumeBuild(): void {
    if (!isAbandoned || updateBuild({ status: 'active' }))
      router.navigate(`/guide/${activeProject.id}`);
  }

  function abandonBuild(): void {
    setOpenSheet(null);
    updateBuild({ status: 'abandoned' });
  }

  return (
    <Card padding={12}>
      <Touchable
        label={`${project.title}, ${formatStepProgress({ activeProject, project })}`}
        onPress={resumeBuild}
      >
        <Row>
          <ProjectProgress activeProject={activeProject} project={project} />
        </Row>
      </Touchable>
      {syncTag && (
        <Row>
          <Tag {...syncTag} />
        </Row>
      )}
      <Divider />
      <Row gap={0}>
        <Row fill wrap>
          <Chip
            variant="tinted"
            text="Resume"
            label={`Resume ${project.title}`}
            trailingIcon={Play}
            onPress={resumeBuild}
          />
          {isAbandoned ? (
            <Tag label="Abandoned" />
          ) : (
            <Chip
              text="Abandon"
              label={`Abandon ${project.title}`}
              onPress={() => setOpenSheet('abandon')}
            />
          )}
        </Row>
        <IconButton
          icon={Trash}
          label={`Delete ${project.title}`}
          variant="plain"
          onPress={() => setOpenSheet('delete')}
        />
      </Row>
      {openSheet === 'abandon' && (
        <ConfirmationSheet
          title={`Abandon ${project.title}?`}
          text="It leaves your active projects. If you change your mind, it’s at the end of this list."
          confirmLabel="Abandon project"
          cancelLabel="Keep building"
          onConfirm={abandonBuild}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteBuildSheet
          activeProject={activeProject}
          project={project}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
