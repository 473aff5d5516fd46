import type { MatchFilters, MatchItem, MatchProjectsResponse } from '@kids-stem/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useAccount, usePlan } from '../../account';

const subscribeToNothing = (): (() => void) => () => undefined;

/** Matches `items` and the device's Parts Box. An unfocused screen sends no request. */
export function useMatches(
  items: MatchItem[],
  filters: MatchFilters,
): UseQueryResult<MatchProjectsResponse> {
  const { api, store } = useAccount();
  const { isPro } = usePlan();
  const isFocused = useIsFocused();
  const parts = useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () =>
    store.listParts(),
  );
  const request = {
    items,
    filters,
    parts: parts.map(({ id, name, quantity, condition }) => ({ id, name, quantity, condition })),
  };

  return useQuery({
    queryKey: ['matches', request, isPro],
    queryFn: ({ signal }) => api.matchProjects(request, signal),
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}
