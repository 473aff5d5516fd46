import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from './targets';

const WEBP_OPTIONS = { quality: 82, alphaQuality: 90, effort: 2 };

/** Encodes `dataUrl` by the extension of `filePath`, which is relative to the repository. */
export async function writeImage(
  dataUrl: string,
  filePath: string,
  backgroundColor?: string,
): Promise<void> {
  const outputPath = path.join(REPOSITORY_DIRECTORY, filePath);
  const image = sharp(Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
  if (backgroundColor) image.flatten({ background: backgroundColor });
  if (filePath.endsWith('.webp')) image.webp(WEBP_OPTIONS);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}
