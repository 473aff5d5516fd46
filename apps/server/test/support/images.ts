import sharp, { type Sharp } from 'sharp';

/** Returns a solid red image. */
export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}
