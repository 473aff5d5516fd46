import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Screens show their own offline and retry states, so a request fails at once instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    },
  });
}

export async function disposeQueryClient(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
}
