import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes every file to a staging directory before it renames any into `outputDirectory`, so a
 * failed write changes nothing and no reader sees a partial file. `outputDirectory` itself is not
 * replaced: it may be a mount point or hold other files.
 */
export async function writeFilesAtomically(
  outputDirectory: string,
  contentByFileName: Record<string, Uint8Array>,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, '.staging-'));
  try {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      await writeFile(path.join(stagingDirectory, fileName), content, { flush: true });
    }
    for (const fileName of Object.keys(contentByFileName)) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
