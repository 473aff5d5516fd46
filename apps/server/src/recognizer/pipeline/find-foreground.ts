import { getArea, projectBox, type ScoredBox } from './boxes';
import { findConnectedComponents } from './connected-components';
import { openPhoto, type Photo, renderPhoto } from './photo';

const analysisSize = 256;
const backgroundSize = 48;
const backgroundWindowSize = 21;
const minColorDistance = 40;
const minPixelCount = 20;
const maxAreaFraction = 0.5;
const foregroundScore = 0.35;

/** Finds connected regions whose color differs from the surface around them. */
export async function findForeground(photo: Photo): Promise<ScoredBox[]> {
  const thumbnail = await renderPhoto(
    openPhoto(photo).resize(analysisSize, analysisSize, { fit: 'inside' }),
  );
  const { width, height } = thumbnail;
  const median = await renderPhoto(
    openPhoto(thumbnail)
      .resize(backgroundSize, backgroundSize, { fit: 'fill' })
      .median(backgroundWindowSize),
  );
  const background = await renderPhoto(openPhoto(median).resize(width, height, { fit: 'fill' }));
  const getDifference = (index: number): number =>
    (thumbnail.pixels[index] ?? 0) - (background.pixels[index] ?? 0);
  const mask = new Uint8Array(width * height).map((_, index) =>
    Number(
      Math.hypot(
        getDifference(index * 3),
        getDifference(index * 3 + 1),
        getDifference(index * 3 + 2),
      ) > minColorDistance,
    ),
  );
  const pixelFrame = { left: 0, top: 0, right: photo.width / width, bottom: photo.height / height };
  return findConnectedComponents(mask, width)
    .filter(
      (component) =>
        component.pixelCount >= minPixelCount &&
        getArea(component) <= maxAreaFraction * mask.length,
    )
    .map((component) => ({ ...projectBox(component, pixelFrame), score: foregroundScore }));
}
