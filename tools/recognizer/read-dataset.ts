import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

/** The class directory of photos that show no material. */
const NEGATIVE_CLASS_NAME = 'other';

const sceneLabelsSchema = z.record(
  z.string(),
  z.object({ items: z.record(z.string(), z.number()), complete: z.boolean() }),
);

interface PhotoLabel {
  filePath: string;
  /** A `partial-scene` has unlabelled materials. A `single-item` has no labelled quantity. */
  kind: 'complete-scene' | 'partial-scene' | 'single-item' | 'negative';
  /** Quantity by material id. */
  expectedItems: Record<string, number>;
}

export interface LabelledPhoto extends PhotoLabel {
  /** The part of the file name before `__`. */
  source: string;
  /** The `use` column of the source's row in `sources.tsv`. */
  split: string;
}

/**
 * Reads `directory`, which holds either scenes with a `labels.json` or one subdirectory of photos
 * per material id. `sources.tsv` in its parent directory is optional.
 */
export async function readDataset(directory: string): Promise<LabelledPhoto[]> {
  const splitBySource = await readSplits(path.join(directory, '..', 'sources.tsv'));
  const labelsPath = path.join(directory, 'labels.json');
  const labels = existsSync(labelsPath)
    ? await readSceneLabels(labelsPath)
    : await readClassDirectories(directory);
  if (labels.length === 0) {
    throw new Error(`${directory} must contain labels.json or <material id>/<photo> files`);
  }
  return labels.map((label) => {
    const source = /^(.+?)__/.exec(path.basename(label.filePath))?.[1] ?? 'unknown';
    return { ...label, source, split: splitBySource.get(source) ?? 'unlisted' };
  });
}

async function readSplits(filePath: string): Promise<Map<string, string>> {
  if (!existsSync(filePath)) return new Map();
  const rows = (await readFile(filePath, 'utf8')).split('\n').map((row) => row.split('\t'));
  return new Map(rows.map(([source = '', split = '']) => [source, split.trim()]));
}

async function readSceneLabels(labelsPath: string): Promise<PhotoLabel[]> {
  const labels = sceneLabelsSchema.parse(JSON.parse(await readFile(labelsPath, 'utf8')));
  return Object.entries(labels).map(([fileName, { items, complete }]) => ({
    filePath: path.join(path.dirname(labelsPath), fileName),
    kind: complete ? 'complete-scene' : 'partial-scene',
    expectedItems: items,
  }));
}

async function readClassDirectories(directory: string): Promise<PhotoLabel[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths
    .filter((relativePath) => /^[^/\\]+[/\\][^/\\]+\.(jpe?g|png|webp)$/i.test(relativePath))
    .sort()
    .map((relativePath) => {
      const className = path.dirname(relativePath);
      const filePath = path.join(directory, relativePath);
      return className === NEGATIVE_CLASS_NAME
        ? { filePath, kind: 'negative', expectedItems: {} }
        : { filePath, kind: 'single-item', expectedItems: { [className]: 1 } };
    });
}
