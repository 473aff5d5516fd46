import { Directory, File, Paths } from 'expo-file-system';
import type { ImageStore, ImageStores } from '../image-store';

export function createNativeImageStores(): ImageStores {
  return {
    async openImageStore(userId) {
      const directory = getAccountDirectory(userId);
      directory.create({ intermediates: true, idempotent: true });
      return createImageStore(directory);
    },

    async deleteImageStore(userId) {
      const directory = getAccountDirectory(userId);
      if (directory.exists) directory.delete();
    },
  };
}

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'images', userId);
}

function createImageStore(directory: Directory): ImageStore {
  const getFile = (imageKey: string): File => new File(directory, imageKey.replaceAll('/', '_'));
  return {
    findUri(imageKey) {
      const file = getFile(imageKey);
      return file.exists ? file.uri : null;
    },

    // A move leaves no photo in the cache directory, which outlives the account.
    importImage: (imageKey, sourceUri) =>
      new File(sourceUri).move(getFile(imageKey), { overwrite: true }),

    async writeImage(imageKey, bytes) {
      // Write, then rename, so that an interrupted write leaves no truncated image under imageKey.
      const partialFile = getFile(`${imageKey}.partial`);
      partialFile.write(bytes);
      await partialFile.move(getFile(imageKey), { overwrite: true });
    },

    readImage: (imageKey) => getFile(imageKey).bytes(),

    async deleteImage(imageKey) {
      const file = getFile(imageKey);
      if (file.exists) file.delete();
    },
  };
}
