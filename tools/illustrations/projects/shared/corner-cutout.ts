import type { Object3D } from 'three';
import {
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createRectanglePoints,
  createSheet,
  sheetStocks,
} from '../../kit';
import type { SheetStyle } from '../../kit';

/** Creates a larger sheet with a labeled `width` by `depth` rectangle marked for cutting from a corner. */
export function createCornerCutout(width: number, depth: number, style: SheetStyle): Object3D {
  const margin = width / 4;
  const height = sheetStocks[style.stock ?? 'paper'].thickness;
  return createGroup(
    createSheet(
      createRectanglePoints(width + margin, depth + margin, [
        (width + margin) / 2,
        -(depth + margin) / 2,
      ]),
      style,
    ),
    createCutLine([
      [width, height, 0],
      [width, height, -depth],
      [0, height, -depth],
    ]),
    createBadge([width, height, -depth], 'scissors'),
    createDimension([0, 0, 0], [width, 0, 0], `${width} cm`, { offset: [0, 0, margin / 2] }),
    createDimension([0, 0, 0], [0, 0, -depth], `${depth} cm`, { offset: [-margin * 0.7, 0, 0] }),
  );
}
