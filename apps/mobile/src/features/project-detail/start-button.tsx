import type { CatalogProjectResponse } from '@kids-stem/domain';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createId, useAccount } from '../../account';
import { getErrorText } from '../../api';
import { Button } from '../../ui/button';
import { ErrorCallout } from '../../ui/callout';

export function StartButton({ project }: { project: CatalogProjectResponse }): ReactElement {
  const { store, startProject } = useAccount();
  const navigation = useNavigation();
  const [errorText, setErrorText] = useState<string | null>(null);
  // The same ids for every attempt, so that a retry cannot create a second record.
  const [ids] = useState(() => ({ activeProjectId: createId(), projectId: createId() }));
  const [unfinishedBuild] = useState(() =>
    store
      .listActiveProjects()
      .find(
        ({ status, projectId }) =>
          status === 'active' && store.findProject(projectId)?.catalogProjectId === project.id,
      ),
  );

  async function startBuild(): Promise<void> {
    setErrorText(null);
    try {
      await startProject({ ...ids, catalogProjectId: project.id, materials: project.materials });
      if (navigation.isFocused()) router.replace(`/guide/${ids.activeProjectId}`);
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  if (unfinishedBuild) {
    return (
      <Button
        label="Continue building"
        onPress={() => router.replace(`/guide/${unfinishedBuild.id}`)}
      />
    );
  }
  return (
    <>
      <ErrorCallout text={errorText} />
      <Button label="Start project" onPress={startBuild} />
    </>
  );
}
