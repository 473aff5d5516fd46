import type { Object3D } from 'three';
import { createCutLine, createGroup, createPenLine, createRectangularSheet } from '../../kit';
import type { SheetStyle } from '../../kit';

/** Draws both diagonals of a square at y = `height`, out to `extent` along X and Z. */
export function createDiagonalLines(extent: number, height: number): Object3D[] {
  return [-extent, extent].map((z) =>
    createPenLine([
      [-extent, height, z],
      [extent, height, -z],
    ]),
  );
}

/** Creates a paper square with a cut line along one diagonal. */
export function createDiagonalCutSquare(size: number, style: SheetStyle): Object3D {
  const extent = size / 2;
  return createGroup(
    createRectangularSheet(size, size, style),
    createCutLine([
      [-extent, 0.06, extent],
      [extent, 0.06, -extent],
    ]),
  );
}
