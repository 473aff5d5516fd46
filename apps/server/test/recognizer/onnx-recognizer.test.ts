import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { recognitionSchema } from '@kids-stem/domain';
import type { Sharp } from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { hasModelFiles, modelFileNames } from '../../src/recognizer/model-files';
import { OnnxRecognizer } from '../../src/recognizer/onnx-recognizer';
import { drawPaperClips, drawPhoto } from './support/drawn-photos';
import { createTemporaryDirectory } from './support/temporary-directory';

const modelDirectory = process.env.MODEL_DIRECTORY ?? 'models';

test('refuses to start without model files and names the command that prepares them', async () => {
  const emptyDirectory = await createTemporaryDirectory();

  await expect(OnnxRecognizer.start({ modelDirectory: emptyDirectory })).rejects.toThrow(
    'npm run models:prepare',
  );
});

describe.skipIf(!hasModelFiles(modelDirectory))('with model files', () => {
  let recognizer: OnnxRecognizer;

  beforeAll(async () => {
    recognizer = await OnnxRecognizer.start({ modelDirectory });
  });

  afterAll(() => recognizer.close());

  async function recognizePhoto(photo: Sharp) {
    const image = await photo.toBuffer();
    return recognitionSchema.parse(
      await recognizer.analyzeScan(image, new AbortController().signal),
    );
  }

  test('names and counts the paper clips in a photo', async () => {
    const { items } = await recognizePhoto(drawPaperClips());

    expect(items).toMatchObject([
      { materialId: 'paper-clip', name: 'paper clip', category: 'fastener', quantity: 3 },
    ]);
  });

  test('finds no item on an empty surface', async () => {
    expect(await recognizePhoto(drawPhoto())).toEqual({ items: [], photoIssue: null });
  });

  test('refuses to start with a corrupt model file and names it', async () => {
    const corruptDirectory = await createTemporaryDirectory();
    for (const fileName of Object.values(modelFileNames)) {
      await writeFile(path.join(corruptDirectory, fileName), 'not a model');
    }

    await expect(OnnxRecognizer.start({ modelDirectory: corruptDirectory })).rejects.toThrow(
      modelFileNames.objectLocalizer,
    );
  });
});
