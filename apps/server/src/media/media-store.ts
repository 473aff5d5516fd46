import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/api-error';

/** Stores users' photos. Callers validate `imageKey`, and hold the profile lock to change files. */
export interface MediaStore {
  writeImage(imageKey: string, image: Buffer): Promise<void>;
  /** Throws a `not_found` ApiError when no image has the key. */
  readImage(imageKey: string): Promise<Buffer>;
  deleteImage(imageKey: string): Promise<void>;
  deleteUserImages(userId: string): Promise<void>;
}

const TEMPORARY_SUFFIX = '.tmp';

function throwStorageError(cause: unknown): never {
  throw new ApiError('storage_unavailable', 'the media volume operation failed', { cause });
}

export class DiskMediaStore implements MediaStore {
  constructor(private readonly mediaDirectory: string) {}

  async writeImage(imageKey: string, image: Buffer): Promise<void> {
    const filePath = path.join(this.mediaDirectory, imageKey);
    try {
      await mkdir(path.dirname(filePath), { recursive: true });
      // Flush and rename, so that a terminated process never leaves a partial file at `filePath`.
      await writeFile(filePath + TEMPORARY_SUFFIX, image, { flush: true });
      await rename(filePath + TEMPORARY_SUFFIX, filePath);
    } catch (error) {
      throwStorageError(error);
    }
  }

  async readImage(imageKey: string): Promise<Buffer> {
    try {
      return await readFile(path.join(this.mediaDirectory, imageKey));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throwStorageError(error);
      throw new ApiError('not_found', `no image has imageKey ${imageKey}`);
    }
  }

  async deleteImage(imageKey: string): Promise<void> {
    await this.deletePath(imageKey);
    await this.deletePath(imageKey + TEMPORARY_SUFFIX);
  }

  deleteUserImages(userId: string): Promise<void> {
    return this.deletePath(path.join('users', userId));
  }

  private deletePath(relativePath: string): Promise<void> {
    const absolutePath = path.join(this.mediaDirectory, relativePath);
    return rm(absolutePath, { recursive: true, force: true }).catch(throwStorageError);
  }
}
