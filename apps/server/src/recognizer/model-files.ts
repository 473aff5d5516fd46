import { existsSync } from 'node:fs';
import path from 'node:path';

export const MODEL_FILE_NAMES = {
  objectLocalizer: 'object-localizer.onnx',
  imageEncoder: 'clip-image-encoder.onnx',
} as const;

export function hasModelFiles(modelDirectory: string): boolean {
  return Object.values(MODEL_FILE_NAMES).every((fileName) =>
    existsSync(path.join(modelDirectory, fileName)),
  );
}
