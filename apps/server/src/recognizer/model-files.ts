import { existsSync } from 'node:fs';
import path from 'node:path';

export const modelFileNames = {
  objectLocalizer: 'object-localizer.onnx',
  imageEncoder: 'clip-image-encoder.onnx',
} as const;

export function hasModelFiles(modelDirectory: string): boolean {
  return Object.values(modelFileNames).every((fileName) =>
    existsSync(path.join(modelDirectory, fileName)),
  );
}
