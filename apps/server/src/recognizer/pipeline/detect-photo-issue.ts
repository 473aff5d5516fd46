import type { PhotoIssue } from '@kids-stem/domain';

import { openPhoto, type Photo } from './photo';

const thumbnailSize = 512;

/** Peaks ignore this fraction of the highest values, which may be noise. */
const outlierFraction = 0.001;

/** Luminance values are in 0..255. The peak is used so that a dark surface is not a dark photo. */
const minPeakLuminance = 64;
const minEdgeContrast = 25;

/** The contrast of an edge is the luminance difference over this many pixels. */
const edgeWidth = 8;

/** A sharp edge has at least this fraction of its contrast between two adjacent pixels. */
const minEdgeSteepness = 0.18;

export async function detectPhotoIssue(photo: Photo): Promise<PhotoIssue | null> {
  const { data: luminance, info } = await openPhoto(photo)
    .resize(thumbnailSize, thumbnailSize, { fit: 'inside', withoutEnlargement: true })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (findPeak(luminance) < minPeakLuminance) return 'dark';

  // Camera shake blurs one direction only, so each axis is tested separately.
  const isBlurred = (['horizontal', 'vertical'] as const).some((axis) => {
    const contrast = findPeak(computeDifferences(luminance, info.width, axis, edgeWidth));
    const steepestStep = findPeak(computeDifferences(luminance, info.width, axis, 1));
    return contrast >= minEdgeContrast && steepestStep < minEdgeSteepness * contrast;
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
    if (higherCount > outlierFraction * values.length) return value;
  }
  return 0;
}
