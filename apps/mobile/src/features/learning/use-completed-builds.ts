import { useAccount, useActiveProjects } from '../../account';
import type { CompletedBuild } from './badges';

/** Returns the completed builds in order of completion. */
export function useCompletedBuilds(): CompletedBuild[] {
  const { store } = useAccount();
  return useActiveProjects()
    .flatMap(({ id, status, projectId, completedAt, updatedAt }) => {
      const project = status === 'completed' && store.findProject(projectId);
      if (!project) return [];
      const { conceptId, catalogProjectId } = project;
      return {
        id,
        conceptId,
        catalogProjectId,
        completedAtMs: Date.parse(completedAt ?? updatedAt),
      };
    })
    .sort((first, second) => first.completedAtMs - second.completedAtMs);
}
