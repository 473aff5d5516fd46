import type { Object3D } from 'three';
import { createGroup, createLoft, createRingPoints, palette, placeObject } from '../../kit';
import type { Point } from '../../kit';
import { CARDBOARD_TUBE, darkenColor } from '../../parts';

const NOTCH = { depth: 1.5, halfWidth: 0.85 };

/** Creates an upright tube with a V notch on each side along X. */
export function createNotchedTube(): Object3D {
  const bottom = createRingPoints([0, 0, 0], 'y', CARDBOARD_TUBE.radius, -180, 180);
  const top = bottom.map(([x, , z]): Point => [
    x,
    CARDBOARD_TUBE.length - NOTCH.depth * Math.max(0, 1 - Math.abs(z) / NOTCH.halfWidth),
    z,
  ]);
  const lining = createLoft([bottom, top], darkenColor(palette.cardboardDark));
  return createGroup(
    createLoft([bottom, top], palette.cardboard),
    placeObject(lining, { scale: [0.97, 1, 0.97] }),
  );
}
