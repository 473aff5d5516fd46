import type { ToyRescue } from '@kids-stem/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../account';
import { getErrorText, type ApiClient } from '../../api';

const RESCUES_QUERY_KEY = ['toy-rescues'];

export function useRescues(): UseQueryResult<ToyRescue[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: RESCUES_QUERY_KEY,
    queryFn: ({ signal }) => api.listToyRescues(signal),
  });
}

interface RescueRequestState {
  /** Puts the ToyRescue that `request` returns into the list. Resolves with false on failure. */
  sendRequest: (request: (api: ApiClient) => Promise<ToyRescue>) => Promise<boolean>;
  errorText: string | null;
}

export function useRescueRequest(): RescueRequestState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const [errorText, setErrorText] = useState<string | null>(null);

  async function storeRescue(rescue: ToyRescue): Promise<void> {
    // A list request that started earlier would overwrite the newer record.
    await queryClient.cancelQueries({ queryKey: RESCUES_QUERY_KEY });
    queryClient.setQueryData<ToyRescue[]>(RESCUES_QUERY_KEY, (rescues = []) =>
      rescues.some(({ id }) => id === rescue.id)
        ? rescues.map((other) => (other.id === rescue.id ? rescue : other))
        : [rescue, ...rescues],
    );
  }

  return {
    errorText,
    async sendRequest(request) {
      setErrorText(null);
      try {
        await storeRescue(await request(api));
        return true;
      } catch (error) {
        setErrorText(getErrorText(error));
        return false;
      }
    },
  };
}
