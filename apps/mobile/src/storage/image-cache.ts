import {
  formatUploadKey,
  isPublicImageKey,
  parseUploadKey,
  type ProjectContent,
  type ProjectStep,
  type UploadKind,
} from '@kids-stem/domain';
import { eq } from 'drizzle-orm';
import { hasErrorCode, type ApiClient } from '../api';
import type { ImageStore } from '../platform/image-store';
import { createId } from './create-id';
import { Emitter } from './emitter';
import type { Replica } from './replica';
import { photos } from './schema';

/** No synced row references a scan or toy photo, so those expire by age. */
const UNREFERENCED_RETENTION_MS_BY_KIND: Record<UploadKind, number> = {
  part: 0,
  completion: 0,
  scan: 30 * 24 * 60 * 60 * 1000,
  toy: 30 * 24 * 60 * 60 * 1000,
};

interface ImageCacheDependencies {
  userId: string;
  api: ApiClient;
  imageStore: ImageStore;
  replica: Replica;
  /** Aborts when the account closes. */
  signal: AbortSignal;
}

/** One account's photos and downloaded pictures. They are stored by key, since signed URLs expire. */
export class ImageCache {
  readonly changes = new Emitter();
  private readonly urisByKey = new Map<string, string | null>();
  private readonly downloadsByKey = new Map<string, Promise<void>>();

  constructor(private readonly dependencies: ImageCacheDependencies) {}

  /** Returns null when the image is not on the device. */
  findUri(imageKey: string): string | null {
    if (!this.urisByKey.has(imageKey)) {
      this.urisByKey.set(imageKey, this.dependencies.imageStore.findUri(imageKey));
    }
    return this.urisByKey.get(imageKey) ?? null;
  }

  /** Puts a picked photo in permanent storage. Sync uploads it once a row has the returned key. */
  async storePhoto(kind: UploadKind, sourceUri: string): Promise<string> {
    const { userId, imageStore } = this.dependencies;
    const imageKey = formatUploadKey({ userId, kind, id: createId() });
    this.indexPhoto(imageKey);
    await imageStore.importImage(imageKey, sourceUri);
    this.invalidateUri(imageKey);
    return imageKey;
  }

  /** `imageKey` must come from `storePhoto`. */
  async uploadPhoto(imageKey: string, signal = this.dependencies.signal): Promise<void> {
    const { api, imageStore } = this.dependencies;
    const fields = parseUploadKey(imageKey);
    if (!fields) throw new Error(`imageKey must be an upload key, received ${imageKey}`);
    await api.uploadImage({ ...fields, bytes: await imageStore.readImage(imageKey) }, signal);
  }

  /** Downloads the image unless it is on the device. Concurrent calls share one download. */
  async cacheImage(imageKey: string, signedUrl?: string | null): Promise<void> {
    if (this.findUri(imageKey) !== null) return;
    const download =
      this.downloadsByKey.get(imageKey) ??
      this.downloadImage(imageKey, signedUrl).finally(() => this.downloadsByKey.delete(imageKey));
    this.downloadsByKey.set(imageKey, download);
    await download;
  }

  /** Never rejects: a picture that fails is requested again when a screen shows it. */
  async prefetchProjectImages({
    coverImageKey,
    steps,
  }: Pick<ProjectContent, 'coverImageKey' | 'steps'>): Promise<void> {
    await Promise.allSettled([this.cacheImage(coverImageKey), this.prefetchStepImages(steps)]);
  }

  /** Never rejects. */
  async prefetchStepImages(steps: Pick<ProjectStep, 'imageKey' | 'imageUrl'>[]): Promise<void> {
    await Promise.allSettled(
      steps.flatMap(({ imageKey, imageUrl }) =>
        imageKey ? this.cacheImage(imageKey, imageUrl) : [],
      ),
    );
  }

  async deletePhoto(imageKey: string): Promise<void> {
    const { imageStore, replica } = this.dependencies;
    const { connection } = replica;
    await imageStore.deleteImage(imageKey);
    connection.runTransaction(() => {
      connection.database.delete(photos).where(eq(photos.imageKey, imageKey)).run();
    });
    this.invalidateUri(imageKey);
  }

  /** Call it only at launch: until then, an open form or Undo may hold a photo that no row has. */
  async deleteUnreferencedPhotos(): Promise<void> {
    const { replica } = this.dependencies;
    const referencedKeys = new Set(replica.listPhotoKeys());
    const nowMs = replica.clock.now().getTime();
    const expiredPhotos = replica.connection.database
      .select()
      .from(photos)
      .all()
      .filter(({ imageKey, kind, storedAtMs }) => {
        const ageMs = Math.max(0, nowMs - storedAtMs);
        return !referencedKeys.has(imageKey) && ageMs >= UNREFERENCED_RETENTION_MS_BY_KIND[kind];
      });
    // A file that cannot be deleted stays in the index, for the next launch.
    await Promise.allSettled(expiredPhotos.map(({ imageKey }) => this.deletePhoto(imageKey)));
  }

  private async downloadImage(imageKey: string, signedUrl?: string | null): Promise<void> {
    const { imageStore, signal } = this.dependencies;
    const bytes = await this.fetchImageBytes(imageKey, signedUrl);
    if (signal.aborted) return;
    this.indexPhoto(imageKey);
    await imageStore.writeImage(imageKey, bytes);
    this.invalidateUri(imageKey);
  }

  private async fetchImageBytes(
    imageKey: string,
    signedUrl?: string | null,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const { api, signal } = this.dependencies;
    if (isPublicImageKey(imageKey))
      return api.downloadImage(api.getPublicImageUrl(imageKey), signal);
    if (signedUrl) {
      try {
        return await api.downloadImage(signedUrl, signal);
      } catch (error) {
        // Any answer of the server may mean that `signedUrl` has expired.
        if (hasErrorCode(error, 'network_error', 'timeout')) throw error;
      }
    }
    const { url } = await api.signUrl(imageKey, signal);
    return api.downloadImage(url, signal);
  }

  /** Runs before the file is written, so that a crash leaves no file outside the index. */
  private indexPhoto(imageKey: string): void {
    const { connection, clock } = this.dependencies.replica;
    const kind = parseUploadKey(imageKey)?.kind;
    if (!kind) return;
    const photo = { imageKey, kind, storedAtMs: clock.now().getTime() };
    connection.runTransaction(() => {
      connection.database.insert(photos).values(photo).onConflictDoNothing().run();
    });
  }

  private invalidateUri(imageKey: string): void {
    this.urisByKey.delete(imageKey);
    this.changes.notifyListeners();
  }
}
