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
  buildItem('cardboard-tube', 2, 0.91, [
    [0.096, 0.142, 0.117, 0.256],
    [0.229, 0.156, 0.113, 0.248],
  ]),
  buildItem('bottle-cap', 4, 0.88, [
    [0.426, 0.158, 0.062, 0.087],
    [0.527, 0.185, 0.063, 0.086],
    [0.418, 0.288, 0.064, 0.087],
    [0.518, 0.313, 0.059, 0.077],
  ]),
  buildItem(
    'straw',
    3,
    0.52,
    [
      [0.09, 0.555, 0.333, 0.076],
      [0.096, 0.677, 0.337, 0.046],
      [0.086, 0.782, 0.337, 0.063],
    ],
    ['wooden-dowel', 'pencil'],
  ),
  buildItem('craft-stick', 8, 0.86, [
    [0.507, 0.568, 0.035, 0.253],
    [0.559, 0.581, 0.034, 0.26],
    [0.608, 0.596, 0.034, 0.254],
    [0.656, 0.568, 0.039, 0.253],
    [0.714, 0.581, 0.029, 0.254],
    [0.758, 0.596, 0.039, 0.253],
    [0.809, 0.566, 0.034, 0.255],
    [0.859, 0.581, 0.041, 0.254],
  ]),
  buildItem('paper-cup', 1, 0.94, [[0.703, 0.175, 0.183, 0.223]]),
];
