import type { ActiveProject, Project } from '@kids-stem/domain';
import { useLocalSearchParams } from 'expo-router';
import { useAccount, useActiveProject, useProject } from '../../account';
import type { ActiveProjectChanges } from '../../storage/local-store';
import { useLocalEdit } from '../../ui/use-local-edit';

/** An ActiveProject together with its Project. */
export interface Build {
  activeProject: ActiveProject;
  project: Project;
}

/** Returns the build of the route's `id` parameter, or null when the device has none. */
export function useRouteBuild(): Build | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const activeProject = useActiveProject(id);
  const project = useProject(activeProject?.projectId);
  return activeProject && project && { activeProject, project };
}

/** Returns the function that stores changes to an ActiveProject and returns whether it succeeded. */
export function useUpdateBuild(
  activeProjectId: string,
): (changes: ActiveProjectChanges) => boolean {
  const { store } = useAccount();
  const runEdit = useLocalEdit();
  return (changes) => runEdit(() => store.updateActiveProject(activeProjectId, changes));
}
