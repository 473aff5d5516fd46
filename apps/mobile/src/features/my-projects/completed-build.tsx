import type { ActiveProject } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { formatDate } from '../../ui/format-text';
import { PictureFrame } from '../../ui/picture-frame';
import { StoredImage } from '../photos/stored-image';
import type { Build } from '../projects/build';
import { ProjectCover } from '../projects/project-cover';

export function formatCompletionDate({ completedAt, updatedAt }: ActiveProject): string {
  return `Built ${formatDate(completedAt ?? updatedAt)}`;
}

/** The family's photo of the build, or the project's cover when there is none. */
export function BuildPicture({
  activeProject,
  project,
  width,
}: Build & { width?: number }): ReactElement {
  if (activeProject.photoKey === null) return <ProjectCover project={project} width={width} />;
  return (
    <PictureFrame color="surfaceMuted" width={width} aspectRatio={4 / 3}>
      <StoredImage imageKey={activeProject.photoKey} label={`Your ${project.title}`} fit="cover" />
    </PictureFrame>
  );
}
