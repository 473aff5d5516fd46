import { MAX_PHOTO_SIDE } from '@kids-stem/domain';
import sharp, { type Sharp } from 'sharp';

import type { Box } from './boxes';

export interface Photo {
  /** Interleaved RGB bytes. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function decodePhoto(image: Uint8Array): Promise<Photo> {
  return renderPhoto(
    sharp(image)
      .autoOrient()
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb'),
  );
}

export function getPhotoBox({ width, height }: Photo): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** Starts a sharp pipeline on `box`, which is in pixels and must lie inside `photo`. */
export function openPhoto(photo: Photo, box = getPhotoBox(photo)): Sharp {
  const left = Math.floor(box.left);
  const top = Math.floor(box.top);
  return sharp(photo.pixels, {
    raw: { width: photo.width, height: photo.height, channels: 3 },
  }).extract({
    left,
    top,
    width: Math.max(1, Math.round(box.right) - left),
    height: Math.max(1, Math.round(box.bottom) - top),
  });
}

export async function renderPhoto(pipeline: Sharp): Promise<Photo> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Copies the pixels of the square whose top-left pixel is at column `left` and row `top`. */
export function copySquare(photo: Photo, left: number, top: number, size: number): Uint8Array {
  const rowLength = size * 3;
  const pixels = new Uint8Array(size * rowLength);
  for (let row = 0; row < size; row++) {
    const start = ((top + row) * photo.width + left) * 3;
    pixels.set(photo.pixels.subarray(start, start + rowLength), row * rowLength);
  }
  return pixels;
}
