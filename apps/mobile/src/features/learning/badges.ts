import {
  conceptIdSchema,
  type ActiveProject,
  type ConceptId,
  type Project,
} from '@kids-stem/domain';

/** The number of different completed projects of one concept that each level needs. */
export const BADGE_LEVEL_THRESHOLDS = [1, 3, 5];

export interface Badge {
  conceptId: ConceptId;
  projectCount: number;
  /** 0 when the badge is not earned yet. */
  level: number;
}

export type CompletedBuild = Pick<Project, 'conceptId' | 'catalogProjectId'> &
  Pick<ActiveProject, 'id'>;

function computeBadge(builds: CompletedBuild[], conceptId: ConceptId): Badge {
  const conceptBuilds = builds.filter((build) => build.conceptId === conceptId);
  const projectCount = new Set(conceptBuilds.map(({ catalogProjectId }) => catalogProjectId)).size;
  const level = BADGE_LEVEL_THRESHOLDS.filter((threshold) => projectCount >= threshold).length;
  return { conceptId, projectCount, level };
}

export function computeBadges(builds: CompletedBuild[]): Badge[] {
  return conceptIdSchema.options.map((conceptId) => computeBadge(builds, conceptId));
}

/** Returns the badge whose level the build `buildId` raised. `builds` is in order of completion. */
export function findEarnedBadge(builds: CompletedBuild[], buildId: string): Badge | null {
  const index = builds.findIndex(({ id }) => id === buildId);
  const conceptId = builds[index]?.conceptId;
  if (!conceptId) return null;
  const badge = computeBadge(builds.slice(0, index + 1), conceptId);
  return badge.level > computeBadge(builds.slice(0, index), conceptId).level ? badge : null;
}
