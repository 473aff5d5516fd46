import 'react-native-get-random-values';
import { z } from 'zod';
import type { Services } from '../services';
import { createNativeDatabases } from './native-databases';
import { createNativeDevice } from './native-device';
import { createNativeImageStores } from './native-image-stores';
import { createNativeNetworkMonitor } from './native-network-monitor';
import { createNativePhotoPicker } from './native-photo-picker';
import { createNativeSecureStore } from './native-secure-store';
import { createNativeShareSheet } from './native-share-sheet';

const apiUrlSchema = z
  .url({ error: ({ input }) => `EXPO_PUBLIC_API_URL must be a URL, received ${String(input)}` })
  .transform((url) => url.replace(/\/+$/, ''));

/** Creates every phone service except Billing, which the entry point chooses. */
export function createNativeServices(): Omit<Services, 'billing'> {
  const apiUrl = apiUrlSchema.parse(process.env.EXPO_PUBLIC_API_URL);
  return {
    apiUrl,
    fetch,
    clock: { now: () => new Date() },
    secureStore: createNativeSecureStore(),
    databases: createNativeDatabases(),
    imageStores: createNativeImageStores(),
    network: createNativeNetworkMonitor(apiUrl),
    photoPicker: createNativePhotoPicker(),
    shareSheet: createNativeShareSheet(),
    device: createNativeDevice(),
  };
}
