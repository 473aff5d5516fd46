import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { ShareSheet } from '../share-sheet';

const SHARED_FILE_NAME = 'our-build.jpg';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareContent({ message, photoUri }) {
      await Share.open({
        failOnCancel: false,
        ...(message !== null && { message }),
        ...(photoUri !== null && { url: await copyToCache(photoUri), type: 'image/jpeg' }),
      });
    },
  };
}

/** Android shares only from the cache directory, and the stored path contains the user id. */
async function copyToCache(photoUri: string): Promise<string> {
  const sharedFile = new File(Paths.cache, SHARED_FILE_NAME);
  await new File(photoUri).copy(sharedFile, { overwrite: true });
  return sharedFile.uri;
}
