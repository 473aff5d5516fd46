import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../../apps/server/test/recognizer/support/temporary-directory';
import { writeFilesAtomically } from './write-files-atomically';

test('creates outputDirectory with the given files', async () => {
  const outputDirectory = path.join(await createTemporaryDirectory(), 'models');

  await writeFilesAtomically(outputDirectory, { 'model.onnx': Buffer.from('new') });

  expect(await readFile(path.join(outputDirectory, 'model.onnx'), 'utf8')).toBe('new');
});

test('keeps unrelated files and removes the staging directory', async () => {
  const outputDirectory = await createTemporaryDirectory();
  await writeFile(path.join(outputDirectory, 'notes.txt'), '');

  await writeFilesAtomically(outputDirectory, { 'model.onnx': Buffer.from('new') });

  expect(await readdir(outputDirectory)).toEqual(['model.onnx', 'notes.txt']);
});

test('replaces no file when one write fails', async () => {
  const outputDirectory = await createTemporaryDirectory();
  await writeFile(path.join(outputDirectory, 'model.onnx'), 'old');
  const files = { 'model.onnx': Buffer.from('new'), 'missing/encoder.onnx': Buffer.from('new') };

  await expect(writeFilesAtomically(outputDirectory, files)).rejects.toThrow('ENOENT');

  expect(await readFile(path.join(outputDirectory, 'model.onnx'), 'utf8')).toBe('old');
});
