import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../../apps/server/test/recognizer/support/temporary-directory';
import { readDataset } from './read-dataset';

async function createDataset(contentByPath: Record<string, string>) {
  const directory = path.join(await createTemporaryDirectory(), 'photos');
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}

test('reads scenes from labels.json', async () => {
  const labels = { 'tray.jpg': { items: { straw: 2 }, complete: false } };
  const directory = await createDataset({ 'labels.json': JSON.stringify(labels) });

  expect(await readDataset(directory)).toMatchObject([
    { kind: 'partial-scene', expectedItems: { straw: 2 } },
  ]);
});

test('reads single items and negatives from class directories', async () => {
  const directory = await createDataset({
    'cork/1.JPG': '',
    'other/2.png': '',
    'cork/notes.txt': '',
  });

  expect(await readDataset(directory)).toMatchObject([
    { kind: 'single-item', expectedItems: { cork: 1 } },
    { kind: 'negative', expectedItems: {} },
  ]);
});

test('takes the split of a source from sources.tsv', async () => {
  const directory = await createDataset({
    'cork/kitchen__1.jpg': '',
    '../sources.tsv': 'source\tuse\r\nkitchen\tvalidation\r\n',
  });

  expect(await readDataset(directory)).toMatchObject([{ source: 'kitchen', split: 'validation' }]);
});

test('rejects a directory without photos and names the expected layouts', async () => {
  const directory = await createDataset({ 'notes.txt': '' });

  await expect(readDataset(directory)).rejects.toThrow('must contain labels.json or');
});
