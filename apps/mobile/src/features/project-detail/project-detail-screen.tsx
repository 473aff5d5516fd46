import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../account';
import { getErrorText, hasErrorCode } from '../../api';
import { Hero } from '../../ui/hero';
import { Screen } from '../../ui/screen';
import { BackButton } from '../../ui/screen-header';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { ErrorMessage } from '../../ui/state-message';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { StoredImage } from '../photos/stored-image';
import { CONCEPTS } from '../projects/concepts';
import { ProjectOverview } from './project-overview';
import { useSelectedMatch } from './selected-match';
import { StartButton } from './start-button';

export function ProjectDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useAccount();
  const match = useSelectedMatch(id);
  const { data, error, refetch } = useQuery({
    queryKey: ['catalog-project', id],
    queryFn: ({ signal }) => api.getCatalogProject(id, signal),
    // The response says which materials are owned, which a build or an edit changes.
    gcTime: 0,
  });
  const project = data && { ...data, materials: match?.materials ?? data.materials };
  const summary = project ?? match;

  if (hasErrorCode(error, 'not_found', 'invalid_request')) return <NotFoundScreen />;
  if (error && !project) {
    return (
      <Screen header={<BackButton />}>
        <ErrorMessage
          title={getErrorText(error)}
          text="We couldn’t load this project."
          onRetry={refetch}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<BackButton />}
      hero={
        <Hero
          color={summary ? CONCEPTS[summary.conceptId].pictureColor : 'border'}
          heightRatio={0.38}
        >
          {summary && <StoredImage imageKey={summary.coverImageKey} />}
        </Hero>
      }
      footer={project && <StartButton project={project} />}
    >
      {project ? (
        <ProjectOverview project={project} />
      ) : (
        <Skeleton label="Loading the project">
          <SkeletonBlock height={34} width="60%" />
          <SkeletonBlock height={26} width="80%" />
          <SkeletonBlock height={100} />
          <SkeletonBlock height={200} />
        </Skeleton>
      )}
    </Screen>
  );
}
