import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { useGoBack } from '../../ui/use-go-back';
import { BuildRecord } from '../completion/build-record';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useRouteBuild } from '../projects/build';
import { BuildPicture, formatCompletionDate } from './completed-build';

export function CompletedBuildScreen(): ReactElement {
  const build = useRouteBuild();
  const goBack = useGoBack();
  if (build?.activeProject.status !== 'completed') return <NotFoundScreen />;

  const { activeProject, project } = build;
  return (
    <BuildRecord
      {...build}
      header={{ title: project.title, subtitle: formatCompletionDate(activeProject) }}
      introduction={<BuildPicture {...build} />}
      onSave={goBack}
    >
      <Button
        label="Build it again"
        icon={RotateCw}
        variant="secondary"
        onPress={() => router.navigate(`/project/${project.catalogProjectId}`)}
      />
    </BuildRecord>
  );
}
