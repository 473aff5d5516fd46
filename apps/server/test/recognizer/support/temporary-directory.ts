import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is removed when the current test finishes. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'recognizer-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
