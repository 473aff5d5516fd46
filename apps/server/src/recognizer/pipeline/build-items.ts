import { type BoundingBox, getMaterial, type RecognizedItem } from '@kids-stem/domain';

import { type Box, getHeight, getWidth, intersectBoxes } from './boxes';
import { getProbability, listMaterialIds } from './class-scores';
import { findMostProbableRegion, groupByClass, type Region } from './regions';

const ALTERNATIVE_COUNT = 2;

/** Returns one item per material, in the order in which the materials occur in `detections`. */
export function buildItems(detections: Region[], photoBox: Box): RecognizedItem[] {
  return [...groupByClass(detections)].map(([materialId, regions]) => {
    const { name, category } = getMaterial(materialId);
    const { scores } = findMostProbableRegion(regions, materialId);
    return {
      name,
      category,
      materialId,
      quantity: regions.length,
      confidence: getProbability(scores, materialId),
      boundingBoxes: regions.map(({ box }) => convertToFractions(box, photoBox)),
      alternativeMaterialIds: listMaterialIds(scores).slice(1, 1 + ALTERNATIVE_COUNT),
    };
  });
}

function convertToFractions(box: Box, photoBox: Box): BoundingBox {
  const visibleBox = intersectBoxes(box, photoBox);
  return {
    x: visibleBox.left / getWidth(photoBox),
    y: visibleBox.top / getHeight(photoBox),
    width: getWidth(visibleBox) / getWidth(photoBox),
    height: getHeight(visibleBox) / getHeight(photoBox),
  };
}
