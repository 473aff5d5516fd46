import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { ImageStore, ImageStores } from '../../src/platform/image-store';

/** `findUri` returns `memory://<imageKey>`. `importImage` reads a `file:` or base64 `data:` URI. */
export class MemoryImageStores implements ImageStores {
  private readonly imagesByUserId = new Map<string, Map<string, Uint8Array<ArrayBuffer>>>();

  async openImageStore(userId: string): Promise<ImageStore> {
    const images = this.imagesByUserId.get(userId) ?? new Map<string, Uint8Array<ArrayBuffer>>();
    this.imagesByUserId.set(userId, images);
    return {
      findUri: (imageKey) => (images.has(imageKey) ? `memory://${imageKey}` : null),
      async importImage(imageKey, sourceUri) {
        images.set(imageKey, new Uint8Array(await readSource(sourceUri)));
      },
      async writeImage(imageKey, bytes) {
        images.set(imageKey, bytes);
      },
      async readImage(imageKey) {
        const bytes = images.get(imageKey);
        if (!bytes) throw new Error(`imageKey ${imageKey} is not stored`);
        return bytes;
      },
      async deleteImage(imageKey) {
        images.delete(imageKey);
      },
    };
  }

  async deleteImageStore(userId: string) {
    this.imagesByUserId.delete(userId);
  }

  listImageKeys(userId: string) {
    return [...(this.imagesByUserId.get(userId)?.keys() ?? [])];
  }
}

export function createDataUri(bytes: Uint8Array) {
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
}

async function readSource(sourceUri: string) {
  return sourceUri.startsWith('data:')
    ? Buffer.from(sourceUri.slice(sourceUri.indexOf(',') + 1), 'base64')
    : readFile(fileURLToPath(sourceUri));
}
