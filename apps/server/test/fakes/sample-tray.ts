import { getMaterial, type RecognizedItem } from '@kids-stem/domain';

type BoxTuple = [x: number, y: number, width: number, height: number];

function buildItem(
  materialId: string,
  quantity: number,
  confidence: number,
  boxes: BoxTuple[],
  alternativeMaterialIds: string[] = [],
): RecognizedItem {
  const { name, category } = getMaterial(materialId);
  const boundingBoxes = boxes.map(([x, y, width, height]) => ({ x, y, width, height }));
  return {
    name,
    category,
    quantity,
    confidence,
    materialId,
    boundingBoxes,
    alternativeMaterialIds,
  };
}

/** The contents of the browser preview's sample tray picture. */
export const SAMPLE_TRAY_ITEMS: RecognizedItem[] = [
  buildItem('cardboard-tube', 2, 0.91, [[0.1, 0.12, 0.3, 0.35]]),
  buildItem('bottle-cap', 4, 0.88, [[0.45, 0.14, 0.2, 0.26]]),
  buildItem('straw', 3, 0.52, [[0.1, 0.6, 0.4, 0.22]], ['wooden-dowel', 'pencil']),
  buildItem('craft-stick', 8, 0.86, [[0.55, 0.52, 0.35, 0.35]]),
  buildItem('paper-cup', 1, 0.94, [[0.7, 0.12, 0.2, 0.3]]),
];
