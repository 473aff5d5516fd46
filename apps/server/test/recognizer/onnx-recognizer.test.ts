import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { recognitionSchema } from '@kids-stem/domain';
import type { Sharp } from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { hasModelFiles, MODEL_FILE_NAMES } from '../../src/recognizer/model-files';
import { OnnxRecognizer } from '../../src/recognizer/onnx-recognizer';
import {
  drawPaperClips,
  drawPhoto,
  drawTray,
  PAPER_CLIPS,
  PHOTO_HEIGHT,
  PHOTO_WIDTH,
} from './support/drawn-photos';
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

  test('puts a box around each paper clip', async () => {
    const { items } = await recognizePhoto(drawPaperClips());

    const centers = items[0].boundingBoxes.map((box) => [
      box.x + box.width / 2,
      box.y + box.height / 2,
    ]);
    const expectedCenters = PAPER_CLIPS.map(({ x, y }) => [
      expect.closeTo(x / PHOTO_WIDTH, 1),
      expect.closeTo(y / PHOTO_HEIGHT, 1),
    ]);
    expect(centers).toEqual(expect.arrayContaining(expectedCenters));
  });

  test('lists each material of a mixed tray', async () => {
    const materialIds = ['cardboard-tube', 'paper-cup', 'rubber-band', 'scissors'];

    const { items } = await recognizePhoto(await drawTray(materialIds));

    expect(items.map(({ materialId }) => materialId).sort()).toEqual(materialIds);
  });

  test('reports a dark photo and lists no item', async () => {
    expect(await recognizePhoto(drawPaperClips().linear(0.15))).toEqual({
      items: [],
      photoIssue: 'dark',
    });
  });

  test('reports a blurred photo', async () => {
    expect(await recognizePhoto(drawPaperClips().blur(8))).toMatchObject({ photoIssue: 'blurred' });
  });

  test.each(['b-w', 'cmyk'])('recognizes a photo in the %s color space', async (colorSpace) => {
    const { items } = await recognizePhoto(drawPaperClips().toColorspace(colorSpace));

    expect(items).toMatchObject([{ materialId: 'paper-clip' }]);
  });

  test.each([
    [1, 1],
    [1600, 1],
    [2, 1600],
  ])('finds no item in a blank photo of %i by %i pixels', async (width, height) => {
    const { items } = await recognizePhoto(drawPhoto().resize(width, height, { fit: 'fill' }));

    expect(items).toEqual([]);
  });

  test('analyzes the next photo after a scan is aborted', async () => {
    const controller = new AbortController();
    const abortedScan = recognizer.analyzeScan(await drawPhoto().toBuffer(), controller.signal);
    controller.abort();
    await expect(abortedScan).rejects.toBe(controller.signal.reason);

    const { items } = await recognizePhoto(drawPaperClips());

    expect(items).toMatchObject([{ materialId: 'paper-clip' }]);
  });

  test('finds no item on an empty surface', async () => {
    expect(await recognizePhoto(drawPhoto())).toEqual({ items: [], photoIssue: null });
  });

  test('refuses to start with a corrupt model file and names it', async () => {
    const corruptDirectory = await createTemporaryDirectory();
    for (const fileName of Object.values(MODEL_FILE_NAMES)) {
      await writeFile(path.join(corruptDirectory, fileName), 'not a model');
    }

    await expect(OnnxRecognizer.start({ modelDirectory: corruptDirectory })).rejects.toThrow(
      MODEL_FILE_NAMES.objectLocalizer,
    );
  });
});
