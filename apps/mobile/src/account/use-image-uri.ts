import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isTransientError } from '../api';
import { useAccount } from './account-context';

/** Returns a local URI, or null until the image is on the device. Retries while it is mounted. */
export function useImageUri(
  imageKey: string | null | undefined,
  signedUrl?: string | null,
): string | null {
  const { images } = useAccount();
  const uri = useSyncExternalStore(images.changes.subscribe, () =>
    imageKey ? images.findUri(imageKey) : null,
  );

  useQuery({
    queryKey: ['image-download', imageKey],
    queryFn: async () => {
      if (imageKey) await images.cacheImage(imageKey, signedUrl);
      return null;
    },
    enabled: Boolean(imageKey) && uri === null,
    networkMode: 'online',
    retry: (_failureCount, error) => isTransientError(error),
    gcTime: 0,
  });
  return uri;
}
