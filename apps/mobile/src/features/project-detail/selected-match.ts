import type { ProjectMatch } from '@kids-stem/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

// A match also counts confirmed items and unsynced parts, which the catalog endpoint does not see,
// so the query cache carries it to Project Detail.
function getQueryKey(catalogProjectId: string): string[] {
  return ['selected-match', catalogProjectId];
}

export function useOpenMatch(): (match: ProjectMatch) => void {
  const queryClient = useQueryClient();
  return (match) => {
    queryClient.setQueryData(getQueryKey(match.id), match);
    router.navigate(`/project/${match.id}?source=match`);
  };
}

/** Returns undefined when Project Detail was not opened from a match. */
export function useSelectedMatch(catalogProjectId: string): ProjectMatch | undefined {
  const { source } = useLocalSearchParams();
  const { data } = useQuery<ProjectMatch>({
    queryKey: getQueryKey(catalogProjectId),
    queryFn: skipToken,
  });
  return source === 'match' ? data : undefined;
}
