import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { getErrorText } from '../../api';
import { Callout, ErrorCallout } from '../../ui/callout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Heading } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { MatchCard } from '../matches/match-card';
import { SuggestedMaterialCard } from '../matches/suggested-material-card';
import { useMatches } from '../matches/use-matches';

/** The Parts Box's matches that use at least one of `materialIds`. */
export function UnlockedProjects({ materialIds }: { materialIds: string[] }): ReactElement {
  const { data, error, refetch } = useMatches([], {});
  const matches = data?.projects.filter(({ materials }) =>
    materials
      .flatMap(({ allocations }) => allocations)
      .some(({ materialId }) => materialIds.includes(materialId)),
  );

  return (
    <>
      <Heading>Build with them</Heading>
      {error && (
        <>
          <ErrorCallout text={getErrorText(error)} />
          <TextButton label="Try again" onPress={refetch} />
        </>
      )}
      {!error && !matches && (
        <Skeleton label="Finding projects">
          <SkeletonBlock height={260} />
        </Skeleton>
      )}
      {matches?.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
      {matches?.length === 0 && (
        <>
          <Callout
            tone="primary"
            icon={Lightbulb}
            title="Nearly there"
            text="These parts need a few everyday things to become a project. Add what else you have."
            onPress={() => router.navigate('/part/add')}
          />
          {data?.suggestedMaterial && <SuggestedMaterialCard {...data.suggestedMaterial} />}
        </>
      )}
    </>
  );
}
