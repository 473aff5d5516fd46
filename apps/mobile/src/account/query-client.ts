import { QueryClient } from '@tanstack/react-query';

// No screen reads a mutation's result after it unmounts.
const MUTATION_RETENTION_MS = 1000;

export function createQueryClient(): QueryClient {
  // Screens show their own offline and retry states, so a request fails at once instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_RETENTION_MS },
    },
  });
}

export async function disposeQueryClient(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
}
