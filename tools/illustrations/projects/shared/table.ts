import type { Object3D } from 'three';
import { createGroup, createRectanglePoints, palette } from '../../kit';
import type { Point } from '../../kit';
import { createBlock } from '../../parts';

const TOP_THICKNESS = 1.6;
const LEG_SIZE = 1.8;
const LEG_INSET = 2;

/** Creates a miniature table of `size` [x, y, z]. The middle of its top front edge is the origin. */
export function createTable([width, height, depth]: Point): Object3D {
  const legPositions = createRectanglePoints(width - 2 * LEG_INSET, depth - 2 * LEG_INSET, [
    0,
    -depth / 2,
  ]);
  return createGroup(
    createBlock([width, TOP_THICKNESS, depth], [0, -TOP_THICKNESS, -depth / 2], palette.wood),
    ...legPositions.map(([x, z]) =>
      createBlock([LEG_SIZE, height - TOP_THICKNESS, LEG_SIZE], [x, -height, z], palette.cork),
    ),
  );
}
