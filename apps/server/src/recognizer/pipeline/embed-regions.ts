import { type Box, expandBox, getHeight, getWidth, intersectBoxes, type ScoredBox } from './boxes';
import { getPhotoBox, openPhoto, type Photo, renderPhoto } from './photo';
import { ENCODER_INPUT_SIZE, type VisionModels } from './vision-models';

/** A fraction of the box's size. With more context, a crop takes the class of its neighbors. */
const CROP_MARGIN = 0.1;

/** A larger batch needs more memory and is no faster. */
const BATCH_SIZE = 8;

/** A region this many times as wide as it is high shows an item lying on its side. */
const MIN_LYING_ASPECT_RATIO = 1.4;

/** The `alternate` view is mirrored, and a lying item is turned upright in it. */
type View = 'original' | 'alternate';

export interface EmbeddedRegion {
  box: ScoredBox;
  embedding: Float32Array;
}

/** Returns one region per box, in the order of `boxes`. */
export async function embedRegions(
  photo: Photo,
  boxes: ScoredBox[],
  models: VisionModels,
  view: View = 'original',
): Promise<EmbeddedRegion[]> {
  const crops = await Promise.all(boxes.map((box) => cropRegion(photo, box, view)));
  const embeddings: Float32Array[] = [];
  for (let start = 0; start < crops.length; start += BATCH_SIZE) {
    const batch = crops.slice(start, start + BATCH_SIZE).map(({ pixels }) => pixels);
    embeddings.push(...(await models.embedImages(batch)));
  }
  return boxes.map((box, index) => {
    const embedding = embeddings[index];
    if (embedding === undefined)
      throw new Error(`The encoder returned no embedding at index ${index}`);
    return { box, embedding };
  });
}

async function cropRegion(photo: Photo, box: Box, view: View): Promise<Photo> {
  const frame = expandBox(box, getWidth(box) * CROP_MARGIN, getHeight(box) * CROP_MARGIN);
  const crop = await renderPhoto(
    openPhoto(photo, intersectBoxes(frame, getPhotoBox(photo))).resize({
      width: ENCODER_INPUT_SIZE,
      height: ENCODER_INPUT_SIZE,
      fit: 'contain',
      background: 'gray',
    }),
  );
  if (view === 'original') return crop;
  const isLying = getWidth(box) > MIN_LYING_ASPECT_RATIO * getHeight(box);
  return renderPhoto(
    openPhoto(crop)
      .rotate(isLying ? 90 : 0)
      .flop(),
  );
}
