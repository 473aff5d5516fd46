import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { TestStorage } from './test-storage';

/** Returns the path of each of this user's files, relative to the media directory. */
export function listMediaFiles({ mediaDirectory }: TestStorage, userId: string): string[] {
  const userDirectory = path.join(mediaDirectory, 'users', userId);
  if (!existsSync(userDirectory)) return [];
  return readdirSync(userDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)));
}
