import { getMaterial, type Recognition, type RecognizedItem } from '@kids-stem/domain';

import {
  type Box,
  computeContainment,
  expandBox,
  getArea,
  getHeight,
  getWidth,
  intersectBoxes,
  suppressOverlaps,
} from './boxes';
import { findForeground } from './find-foreground';
import { localizeInTiles } from './localize-in-tiles';
import type { MaterialClassifier } from './material-classifier';
import { decodePhoto, getPhotoBox, openPhoto, type Photo, renderPhoto } from './photo';
import { encoderInputSize, type VisionModels } from './vision-models';

const minProposalScore = 0.25;
const maxProposalOverlap = 0.45;
const minContainment = 0.8;
const maxRegionCount = 24;
const cropMargin = 0.1;
const minConfidence = 0.5;

export async function analyzePhoto(
  image: Uint8Array,
  models: VisionModels,
  classifier: MaterialClassifier,
): Promise<Recognition> {
  const photo = await decodePhoto(image);
  const items = new Map<string, RecognizedItem>();
  for (const box of await proposeRegions(photo, models)) {
    const embeddings = await models.embedImages([await cropRegion(photo, box)]);
    const [best, ...others] = embeddings.flatMap((embedding) =>
      classifier.rankMaterials(embedding),
    );
    if (best === undefined || best.probability < minConfidence) continue;

    const { id, name, category } = getMaterial(best.materialId);
    const item = items.get(id) ?? {
      name,
      category,
      materialId: id,
      quantity: 0,
      confidence: best.probability,
      boundingBoxes: [],
      alternativeMaterialIds: others.slice(0, 2).map(({ materialId }) => materialId),
    };
    item.quantity++;
    item.boundingBoxes.push({
      x: box.left / photo.width,
      y: box.top / photo.height,
      width: Math.min(1, getWidth(box) / photo.width),
      height: Math.min(1, getHeight(box) / photo.height),
    });
    items.set(id, item);
  }
  return { items: [...items.values()], photoIssue: null };
}

async function proposeRegions(photo: Photo, models: VisionModels): Promise<Box[]> {
  const boxes = [...(await localizeInTiles(photo, models)), ...(await findForeground(photo))];
  const proposals = suppressOverlaps(
    boxes.filter((box) => box.score >= minProposalScore && getArea(box) > 0),
    maxProposalOverlap,
  );
  const isInside = (inner: Box, outer: Box): boolean =>
    inner !== outer && computeContainment(inner, outer) >= minContainment;
  const regions: Box[] = [];
  for (const box of proposals) {
    const isGroup = proposals.filter((other) => isInside(other, box)).length >= 2;
    if (!isGroup && !regions.some((region) => isInside(box, region))) regions.push(box);
  }
  return regions.length > 0 ? regions.slice(0, maxRegionCount) : [getPhotoBox(photo)];
}

async function cropRegion(photo: Photo, box: Box): Promise<Uint8Array> {
  const frame = expandBox(box, getWidth(box) * cropMargin, getHeight(box) * cropMargin);
  const { pixels } = await renderPhoto(
    openPhoto(photo, intersectBoxes(frame, getPhotoBox(photo))).resize(
      encoderInputSize,
      encoderInputSize,
      { fit: 'contain', background: 'gray' },
    ),
  );
  return pixels;
}
