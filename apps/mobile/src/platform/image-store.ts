/** One account's image files in permanent storage, addressed by image key. */
export interface ImageStore {
  /** Returns a URI that an image view can load, or null when `imageKey` is not stored. */
  findUri(imageKey: string): string | null;
  /** Stores a temporary file, such as the PhotoPicker's result, and may delete the source. */
  importImage(imageKey: string, sourceUri: string): Promise<void>;
  writeImage(imageKey: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readImage(imageKey: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing when `imageKey` is not stored. */
  deleteImage(imageKey: string): Promise<void>;
}

export interface ImageStores {
  openImageStore(userId: string): Promise<ImageStore>;
  deleteImageStore(userId: string): Promise<void>;
}
