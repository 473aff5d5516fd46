import type { Object3D } from 'three';
import { createGroup, placeObject } from '../../kit';
import type { Point } from '../../kit';
import { BALLOON, createBalloon, createEllipsoid, translateObject } from '../../parts';

/** Creates a tied balloon whose round end is centered on `center`, turned by `angle` about Z. */
export function createTiedBalloon(
  center: Point,
  angle: number,
  { radius, color }: { radius: number; color: string },
): Object3D {
  const balloon = createGroup(
    createBalloon({ radius, color }),
    createEllipsoid([0.95, 0.6, 0.95], [0, 1.1, 0], color),
  );
  const centerHeight = radius * (BALLOON.lengthPerRadius - 1);
  return placeObject(translateObject(balloon, [0, -centerHeight, 0]), {
    position: center,
    rotation: [0, 0, angle],
  });
}
