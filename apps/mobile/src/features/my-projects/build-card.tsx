import type { ActiveProject } from '@kids-stem/domain';
import { memo, type ReactElement } from 'react';
import { useProject } from '../../account';
import { CompletedBuildCard } from './completed-build-card';
import { UnfinishedBuildCard } from './unfinished-build-card';

export const BuildCard = memo(function BuildCard({
  activeProject,
}: {
  activeProject: ActiveProject;
}): ReactElement | null {
  const project = useProject(activeProject.projectId);
  if (!project) return null;
  const StatusCard =
    activeProject.status === 'completed' ? CompletedBuildCard : UnfinishedBuildCard;
  // The list recycles cards, and the key keeps an open sheet from moving to another build.
  return <StatusCard key={activeProject.id} activeProject={activeProject} project={project} />;
});
