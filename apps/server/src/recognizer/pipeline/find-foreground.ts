import { type Box, computeIntersectionOverUnion, projectBox, type ScoredBox } from './boxes';
import { findConnectedComponents } from './connected-components';
import { openPhoto, type Photo, renderPhoto } from './photo';

const THUMBNAIL_SIZE = 320;
const BACKGROUND_SIZE = 32;
const BACKGROUND_WINDOW_SIZE = 15;

/** Euclidean RGB distances from the background, in ascending order. */
const DISTANCE_THRESHOLDS = [14, 22, 35, 56, 90];
const MIN_PIXEL_COUNT = 30;
const MIN_STABLE_OVERLAP = 0.8;

/** On the localizer's scale: a confident localizer box takes precedence. */
const FOREGROUND_SCORE = 0.45;

/**
 * Finds regions whose color differs from the surface around them, such as thin or flat objects that
 * the localizer misses. An object keeps nearly the same box at two consecutive thresholds; surface
 * texture, shadows and reflections do not. Returns boxes in pixels.
 */
export async function findForeground(photo: Photo): Promise<ScoredBox[]> {
  const thumbnail = await renderPhoto(
    openPhoto(photo).resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside' }),
  );
  const distances = computeColorDistances(thumbnail, await estimateBackground(thumbnail));
  const boxesByThreshold = DISTANCE_THRESHOLDS.map((threshold) =>
    findInteriorBoxes(thumbnail, distances, threshold),
  );
  const stableBoxes = boxesByThreshold.flatMap((boxes, thresholdIndex) =>
    boxes.filter((box) =>
      boxesByThreshold[thresholdIndex + 1]?.some(
        (nextBox) => computeIntersectionOverUnion(box, nextBox) >= MIN_STABLE_OVERLAP,
      ),
    ),
  );

  const thumbnailPixel = {
    left: 0,
    top: 0,
    right: photo.width / thumbnail.width,
    bottom: photo.height / thumbnail.height,
  };
  return stableBoxes.map((box) => ({
    ...projectBox(box, thumbnailPixel),
    score: FOREGROUND_SCORE,
  }));
}

/** A median filter removes the objects and keeps the surface with its lighting gradient. */
async function estimateBackground(photo: Photo): Promise<Photo> {
  // Separate pipelines, because sharp applies one resize per pipeline.
  const reduced = await renderPhoto(
    openPhoto(photo).resize(BACKGROUND_SIZE, BACKGROUND_SIZE, { fit: 'fill' }),
  );
  const filtered = await renderPhoto(openPhoto(reduced).median(BACKGROUND_WINDOW_SIZE));
  return renderPhoto(openPhoto(filtered).resize(photo.width, photo.height, { fit: 'fill' }));
}

function computeColorDistances(photo: Photo, background: Photo): Float32Array {
  const distances = new Float32Array(photo.width * photo.height);
  for (let pixelIndex = 0; pixelIndex < distances.length; pixelIndex++) {
    let squaredDistance = 0;
    for (let index = pixelIndex * 3; index < (pixelIndex + 1) * 3; index++) {
      squaredDistance += ((photo.pixels[index] ?? 0) - (background.pixels[index] ?? 0)) ** 2;
    }
    distances[pixelIndex] = Math.sqrt(squaredDistance);
  }
  return distances;
}

/** A component that touches the photo's edge is usually the surroundings, so it is left out. */
function findInteriorBoxes(photo: Photo, distances: Float32Array, threshold: number): Box[] {
  return findConnectedComponents(distances, photo.width, threshold).filter(
    ({ left, top, right, bottom, pixelCount }) =>
      pixelCount >= MIN_PIXEL_COUNT &&
      left > 0 &&
      top > 0 &&
      right < photo.width &&
      bottom < photo.height,
  );
}
