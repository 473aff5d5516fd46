import type { ActiveProject } from '@kids-stem/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useActiveProjects, useProject } from '../../account';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { PictureFrame } from '../../ui/picture-frame';
import { Heading } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { TextButton } from '../../ui/text-button';
import { formatStepProgress, ProjectProgress } from '../projects/project-progress';

const MAX_PROJECT_COUNT = 3;

export function ActiveProjectSection(): ReactElement {
  const activeProjects = useActiveProjects().filter(({ status }) => status === 'active');
  if (activeProjects.length === 0) return <IdeasCard />;

  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Heading>Keep building</Heading>
        <TextButton label="See all" onPress={() => router.navigate('/my-projects')} />
      </Row>
      <Column gap={12}>
        {activeProjects.slice(0, MAX_PROJECT_COUNT).map((activeProject) => (
          <ResumeCard key={activeProject.id} activeProject={activeProject} />
        ))}
      </Column>
    </Column>
  );
}

const ResumeCard = memo(function ResumeCard({
  activeProject,
}: {
  activeProject: ActiveProject;
}): ReactElement | null {
  const project = useProject(activeProject.projectId);
  if (!project) return null;
  return (
    <PressableCard
      label={`${project.title}, ${formatStepProgress({ activeProject, project })}`}
      onPress={() => router.navigate(`/guide/${activeProject.id}`)}
    >
      <Row>
        <ProjectProgress activeProject={activeProject} project={project} />
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </PressableCard>
  );
});

function IdeasCard(): ReactElement {
  return (
    <PressableCard
      label="Find a project. No scan needed."
      onPress={() => router.navigate('/ideas')}
    >
      <Row gap={12}>
        <PictureFrame color="pictureBlue" width={88} aspectRatio={4 / 3}>
          <Illustration name="balloon-racer" />
        </PictureFrame>
        <TitledText title="Find a project" text="No scan needed" />
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </PressableCard>
  );
}
