import type { Object3D } from 'three';
import { addPoints, alignObject } from '../../kit';
import type { Point } from '../../kit';
import { createPen, PEN, translateObject } from '../../parts';

/** Creates a pen whose point is at `tip` and whose barrel extends along `direction`. */
export function createWritingPen(
  tip: Point,
  { direction = [1, 1.3, -0.4], length = PEN.length }: { direction?: Point; length?: number } = {},
): Object3D {
  const pen = translateObject(createPen({ length }), [-length / 2, -PEN.radius, 0]);
  return alignObject(pen, tip, addPoints(tip, direction), [-1, 0, 0]);
}
