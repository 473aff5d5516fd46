import type { PhotoIssue } from '@kids-stem/domain';

import { openPhoto, type Photo } from './photo';

const THUMBNAIL_SIZE = 512;

/** Peaks ignore this fraction of the highest values, which may be noise. */
const OUTLIER_FRACTION = 0.001;

/** Luminance values are in 0..255. The peak is used so that a dark surface is not a dark photo. */
const MIN_PEAK_LUMINANCE = 64;
const MIN_EDGE_CONTRAST = 25;

/** The contrast of an edge is the luminance difference over this many pixels. */
const EDGE_WIDTH = 8;

/** A sharp edge has at least this fraction of its contrast between two adjacent pixels. */
const MIN_EDGE_STEEPNESS = 0.18;

export async function detectPhotoIssue(photo: Photo): Promise<PhotoIssue | null> {
  const { data: luminance, info } = await openPhoto(photo)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (findPeak(luminance) < MIN_PEAK_LUMINANCE) return 'dark';

  // Camera shake blurs one direction only, so each axis is tested separately.
  const isBlurred = (['horizontal', 'vertical'] as const).some((axis) => {
    const contrast = findPeak(computeDifferences(luminance, info.width, axis, EDGE_WIDTH));
    const steepestStep = findPeak(computeDifferences(luminance, info.width, axis, 1));
    return contrast >= MIN_EDGE_CONTRAST && steepestStep < MIN_EDGE_STEEPNESS * contrast;
  });
  return isBlurred ? 'blurred' : null;
}

/** The absolute difference between each pixel and the one `distance` pixels before it on `axis`. */
function computeDifferences(
  luminance: Uint8Array,
  width: number,
  axis: 'horizontal' | 'vertical',
  distance: number,
): Uint8Array {
  const offset = axis === 'horizontal' ? distance : distance * width;
  const differences = new Uint8Array(luminance.length);
  for (let index = offset; index < luminance.length; index++) {
    if (axis === 'horizontal' && index % width < distance) continue;
    differences[index] = Math.abs((luminance[index] ?? 0) - (luminance[index - offset] ?? 0));
  }
  return differences;
}

function findPeak(values: Uint8Array): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    histogram[value] = (histogram[value] ?? 0) + 1;
  }

  let higherCount = 0;
  for (let value = 255; value > 0; value--) {
    higherCount += histogram[value] ?? 0;
    if (higherCount > OUTLIER_FRACTION * values.length) return value;
  }
  return 0;
}
