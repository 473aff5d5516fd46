import type { Object3D } from 'three';
import { createDimension, createGroup, createRectangularSheet, markNew } from '../../kit';
import type { SheetStyle } from '../../kit';

/** Creates a cut-out rectangle, with its `width` labeled in front and its `depth` on the left. */
export function createMeasuredSheet(width: number, depth: number, style: SheetStyle): Object3D {
  const [left, front] = [-width / 2, depth / 2];
  return createGroup(
    markNew(createRectangularSheet(width, depth, style)),
    createDimension([left, 0, front], [-left, 0, front], `${width} cm`, { offset: [0, 0, 2] }),
    createDimension([left, 0, -front], [left, 0, front], `${depth} cm`, {
      offset: [-1.2, 0, 0],
      labelOffsetPx: [-125, 0],
    }),
  );
}
