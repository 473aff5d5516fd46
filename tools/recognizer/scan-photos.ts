import { readFile } from 'node:fs/promises';

import { type Recognition, recognitionSchema } from '@kids-stem/domain';
import { Presets, SingleBar } from 'cli-progress';
import sharp from 'sharp';

import { OnnxRecognizer } from '../../apps/server/src/recognizer/onnx-recognizer';
import type { LabelledPhoto } from './read-dataset';

export interface ScannedPhoto extends LabelledPhoto, Recognition {
  rankedMaterialIds: string[];
  /** From the call to its result, with decoding and inter-process messages. */
  totalMs: number;
  inferenceMs: number;
  peakResidentBytes: number;
}

interface ScanOptions {
  modelDirectory: string;
  /** When given, each photo is first resized so that its longest side has this many pixels. */
  photoSize?: number;
}

/** Scans `photos` one at a time with the recognizer that the server uses. */
export async function scanPhotos(
  photos: LabelledPhoto[],
  { modelDirectory, photoSize }: ScanOptions,
): Promise<ScannedPhoto[]> {
  const recognizer = await OnnxRecognizer.start({ modelDirectory });
  const progressBar = new SingleBar({}, Presets.shades_classic);
  progressBar.start(photos.length, 0);
  try {
    const scannedPhotos: ScannedPhoto[] = [];
    for (const photo of photos) {
      const image = await readImage(photo.filePath, photoSize);
      const startTime = performance.now();
      const { recognition, ...diagnostics } = await recognizer.measureScan(image);
      const totalMs = performance.now() - startTime;
      scannedPhotos.push({
        ...photo,
        ...recognitionSchema.parse(recognition),
        ...diagnostics,
        totalMs,
      });
      progressBar.increment();
    }
    return scannedPhotos;
  } finally {
    progressBar.stop();
    await recognizer.close();
  }
}

function readImage(filePath: string, photoSize?: number): Promise<Buffer> {
  if (photoSize === undefined) return readFile(filePath);
  return sharp(filePath)
    .autoOrient()
    .resize(photoSize, photoSize, { fit: 'inside' })
    .jpeg()
    .toBuffer();
}
