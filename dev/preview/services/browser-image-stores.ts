import type { ImageStore, ImageStores } from '@kids-stem/mobile/src/platform/image-store';
import { clear, createStore, del, entries, get, set, type UseStore } from 'idb-keyval';

/** Images as blobs in IndexedDB, shown through object URLs. */
export function createBrowserImageStores(): ImageStores {
  return {
    openImageStore: (userId) => loadImageStore(openBlobStore(userId)),
    deleteImageStore: (userId) => clear(openBlobStore(userId)),
  };
}

function openBlobStore(userId: string): UseStore {
  return createStore(`images-${userId}`, 'images');
}

async function loadImageStore(blobStore: UseStore): Promise<ImageStore> {
  const blobEntries = await entries<string, Blob>(blobStore);
  const urisByImageKey = new Map(
    blobEntries.map(([imageKey, blob]) => [imageKey, URL.createObjectURL(blob)]),
  );

  async function saveBlob(imageKey: string, blob: Blob): Promise<void> {
    await set(imageKey, blob, blobStore);
    urisByImageKey.set(imageKey, URL.createObjectURL(blob));
  }

  return {
    findUri: (imageKey) => urisByImageKey.get(imageKey) ?? null,
    importImage: async (imageKey, sourceUri) =>
      saveBlob(imageKey, await (await fetch(sourceUri)).blob()),
    writeImage: (imageKey, bytes) => saveBlob(imageKey, new Blob([bytes])),

    async readImage(imageKey) {
      const blob = await get<Blob>(imageKey, blobStore);
      if (!blob) throw new Error(`imageKey ${imageKey} is not stored`);
      return new Uint8Array(await blob.arrayBuffer());
    },

    async deleteImage(imageKey) {
      urisByImageKey.delete(imageKey);
      await del(imageKey, blobStore);
    },
  };
}
