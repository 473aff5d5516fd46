import type { Object3D } from 'three';
import { addPoints, createCord, createGroup, createRange, palette } from '../../kit';
import type { Point } from '../../kit';
import {
  createBlock,
  createCylinder,
  createMetal,
  darkenColor,
  mirrorObject,
  translateObject,
} from '../../parts';

/** A board with a chip, 4 (X) by 4 (Z), whose underside is centered on `position`. */
export function createCircuitBoard(position: Point): Object3D {
  return translateObject(
    createGroup(
      createBlock([4, 0.2, 4], [0, 0, 0], darkenColor(palette.green)),
      createBlock([1.8, 0.35, 1], [0.4, 0.2, 0.8], palette.charcoal),
      ...createRange(-0.2, 1, 4).map((x) =>
        createBlock([0.16, 0.2, 1.5], [x, 0.2, 0.8], createMetal(), 0.04),
      ),
      ...[0, 1.1].map((x) => createCylinder(0.36, 0.8, [x, 0.2, -1], palette.blue)),
      mirrorObject(createCylinder(0.3, 0.08, [-1.4, 0.2, 0.6], createMetal(palette.brass)), 'z'),
    ),
    position,
  );
}

/** A red wire through `points`, and a black wire that is displaced from it by `offset`. */
export function createWirePair(points: readonly Point[], offset: Point = [0, 0, -0.7]): Object3D {
  return createGroup(
    createCord(points, { color: palette.red }),
    createCord(
      points.map((point) => addPoints(point, offset)),
      { color: palette.charcoal },
    ),
  );
}
