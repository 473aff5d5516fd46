import type { Object3D } from 'three';
import {
  convertToPoints,
  createFoldLine,
  createGroup,
  createRectangularSheet,
  createTapeStrip,
  palette,
  sheetStocks,
} from '../../kit';
import type { Point2 } from '../../kit';
import { createBlock, repeatAroundY } from '../../parts';

interface StripSize {
  length: number;
  width: number;
}

const THICKNESS = sheetStocks.cardboard.thickness;

/** Creates a flat cardboard strip along X, with fold lines that divide it into quarters. */
export function createQuarteredStrip({ length, width }: StripSize): Object3D {
  return createGroup(
    createRectangularSheet(length, width, { stock: 'cardboard', color: palette.wood }),
    ...[-length / 4, 0, length / 4].map((x) =>
      createFoldLine([
        [x, THICKNESS, -width / 2],
        [x, THICKNESS, width / 2],
      ]),
    ),
  );
}

/** Creates a cardboard strip that is folded into an upright square and taped at one corner. */
export function createFoldedSquare({ length, width }: StripSize): Object3D {
  const sideLength = length / 4;
  const side = createBlock(
    [sideLength, width, THICKNESS],
    [0, 0, (sideLength - THICKNESS) / 2],
    palette.wood,
  );
  const cornerOffset = sideLength / 2 + 0.04;
  const tapePath: Point2[] = [
    [cornerOffset - 1.8, cornerOffset],
    [cornerOffset, cornerOffset],
    [cornerOffset, cornerOffset - 1.8],
  ];
  return createGroup(
    repeatAroundY(side, 4),
    createTapeStrip(convertToPoints(tapePath, width / 2), [0, 1.9, 0]),
  );
}
