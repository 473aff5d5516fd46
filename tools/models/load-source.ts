import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Presets, SingleBar } from 'cli-progress';

import type { ModelSource } from './model-sources';

/** Reads `source` from `sourceDirectory`, or downloads it without one, and verifies its SHA-256. */
export async function loadSource(source: ModelSource, sourceDirectory?: string): Promise<Buffer> {
  const fileName = path.posix.basename(source.url);
  const content =
    sourceDirectory === undefined
      ? await downloadFile(source.url, fileName)
      : await readFile(path.join(sourceDirectory, fileName));

  const sha256 = createHash('sha256').update(content).digest('hex');
  if (sha256 !== source.sha256) {
    throw new Error(`SHA-256 of ${fileName} must be ${source.sha256}, received ${sha256}`);
  }
  return content;
}

async function downloadFile(url: string, fileName: string): Promise<Buffer> {
  const progressBar = new SingleBar(
    { format: `{bar} {percentage}% ${fileName}` },
    Presets.shades_classic,
  );
  try {
    const response = await fetch(url);
    if (!response.ok || response.body === null) {
      throw new Error(`HTTP status ${response.status}`);
    }
    progressBar.start(Number(response.headers.get('content-length')), 0);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      progressBar.increment(chunk.length);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    throw new Error(
      `Download of ${url} failed (${String(error)}). Retry, or pass --source-directory with a local copy.`,
      { cause: error },
    );
  } finally {
    progressBar.stop();
  }
}
