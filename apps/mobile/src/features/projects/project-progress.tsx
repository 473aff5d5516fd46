import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { Build } from './build';
import { ProjectCover } from './project-cover';

/** Returns the index of the step to show, which is always within `project.steps`. */
export function getStepIndex({ activeProject, project }: Build): number {
  return Math.min(activeProject.currentStep, project.steps.length - 1);
}

/** Returns, for example, "Step 4 of 7". */
export function formatStepProgress(build: Build): string {
  return `Step ${getStepIndex(build) + 1} of ${build.project.steps.length}`;
}

/** The cover, title and progress of an unfinished build. It fills the rest of a `Row`. */
export function ProjectProgress(build: Build): ReactElement {
  const { project } = build;
  return (
    <Row fill gap={12}>
      <ProjectCover project={project} width={88} />
      <Column fill gap={4}>
        <Text variant="subheading">{project.title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatStepProgress(build)}
        </Text>
        <ProgressBar
          label="Steps done"
          value={getStepIndex(build)}
          maxValue={project.steps.length}
        />
      </Column>
    </Row>
  );
}
