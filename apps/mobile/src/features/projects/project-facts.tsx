import type { ProjectSummary } from '@kids-stem/domain';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';

export const DIFFICULTY_LEVELS = [
  { value: 1, label: 'Easy' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Tricky' },
];

function getDifficultyLabel(difficulty: number): string {
  return (
    DIFFICULTY_LEVELS.find(({ value }) => value === difficulty)?.label ?? `Level ${difficulty}`
  );
}

/** The facts as one sentence, for screen readers. */
export function formatProjectFacts({
  ageMin,
  ageMax,
  minutes,
  difficulty,
}: ProjectSummary): string {
  return `Ages ${ageMin} to ${ageMax}, ${minutes} minutes, ${getDifficultyLabel(difficulty)}`;
}

interface ProjectFactsProps {
  project: ProjectSummary;
  /** Further tags. */
  children?: ReactNode;
}

export function ProjectFacts({ project, children }: ProjectFactsProps): ReactElement {
  return (
    <Row wrap>
      <Tag label={`Ages ${project.ageMin}–${project.ageMax}`} />
      <Tag icon={Clock} label={`${project.minutes} min`} />
      <Tag icon={Gauge} label={getDifficultyLabel(project.difficulty)} />
      {children}
    </Row>
  );
}
