import type { ScoredBox } from './boxes';

export const LOCALIZER_INPUT_SIZE = 192;
export const ENCODER_INPUT_SIZE = 224;

/** Each image is a square of interleaved RGB bytes, with the side length that its model takes. */
export interface VisionModels {
  /** Returns class-agnostic boxes in fractions of the image's side. */
  localizeObjects(pixels: Uint8Array): Promise<ScoredBox[]>;
  /** Returns one unit-length CLIP embedding per image. */
  embedImages(images: Uint8Array[]): Promise<Float32Array[]>;
}
