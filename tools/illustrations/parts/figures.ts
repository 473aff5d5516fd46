import type { Object3D } from 'three';
import {
  createArcPoints,
  createGroup,
  createLathe,
  createSurface,
  createTube,
  palette,
  placeObject,
} from '../kit';
import { createGloss, lightenColor } from './finishes';
import type { ColorOptions } from './finishes';
import { createStarOutline } from './outlines';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createUprightExtrusion,
  mirrorObject,
  translateObject,
} from './solids';

export interface PlushOptions extends ColorOptions {
  animal?: 'bear' | 'rabbit';
}

/** The eyes and nose of a plush toy, in the same position as on the toy. */
export function createPlushFace(): Object3D {
  const surface = createGloss(palette.ink);
  return createGroup(
    mirrorObject(createEllipsoid([0.55, 0.62, 0.4], [1.9, 16.3, 4], surface), 'x'),
    createEllipsoid([0.8, 0.58, 0.5], [0, 14.9, 5.35], surface),
  );
}

/** A plush toy without its eyes and nose. Its back is at z = -4.6, y = 6. */
export function createPlushBody({
  color = palette.cardboard,
  animal = 'bear',
}: PlushOptions = {}): Object3D {
  const fur = createSurface(color, 'rough');
  const patch = createSurface(lightenColor(color, 0.6), 'rough');
  const earLength = animal === 'bear' ? 1.9 : 4.4;
  const ear = createGroup(
    createEllipsoid([1.8, earLength, 1], [0, 0, 0], fur),
    createEllipsoid([1, earLength - 0.8, 0.5], [0, 0.1, 0.65], patch),
  );
  const side = createGroup(
    placeObject(ear, { position: [3.5, 17.2 + earLength, 0], rotation: [0, 0, -16] }),
    placeObject(createEllipsoid([1.8, 3.8, 1.8], [0, -2.4, 0], fur), {
      position: [3.9, 9.8, 0.6],
      rotation: [-30, 0, 42],
    }),
    placeObject(
      createGroup(
        createEllipsoid([2.2, 2.2, 3.8], [0, 0, 0], fur),
        createEllipsoid([1.35, 1.45, 0.8], [0, 0.1, 3.1], patch),
      ),
      { position: [3.8, 2.2, 3.8], rotation: [0, 25, 0] },
    ),
    createTube(
      [
        [0, 14.5, 5.5],
        [0.1, 13.8, 5.45],
        [0.6, 13.55, 5.3],
        [1.05, 13.85, 5.25],
      ],
      0.09,
      palette.ink,
    ),
  );
  return createGroup(
    createEllipsoid([5.2, 6, 4.6], [0, 6, 0], fur),
    createEllipsoid([3.3, 3.8, 2], [0, 5.8, 2.9], patch),
    createEllipsoid([5.1, 4.5, 4.4], [0, 15.3, 0], fur),
    createEllipsoid([2.2, 1.8, 1.9], [0, 14.2, 3.6], patch),
    mirrorObject(side, 'x'),
  );
}

/** Sits facing +Z: width 16, height 21 for a bear and 26 for a rabbit. */
export function createPlushToy(options?: PlushOptions): Object3D {
  return createGroup(createPlushBody(options), createPlushFace());
}

/** A toy person who stands facing +Z: height 5.2, width 3. */
export function createToyFigure({ color = palette.red }: ColorOptions = {}): Object3D {
  const skin = palette.cardboard;
  const side = createGroup(
    createBlock([0.7, 0.4, 1], [0.42, 0, 0.12], palette.charcoal, 0.18),
    createBlock([0.68, 1.6, 0.72], [0.39, 0.3, 0], palette.blue, 0.2),
    createTube(
      [
        [0.75, 3, 0],
        [1.1, 2.6, 0],
        [1.25, 2.2, 0.2],
      ],
      0.26,
      color,
    ),
    createEllipsoid([0.25, 0.25, 0.25], [1.3, 1.9, 0.32], skin),
    createEllipsoid([0.1, 0.13, 0.06], [0.3, 4.2, 0.8], palette.ink),
  );
  return createGroup(
    mirrorObject(side, 'x'),
    createBlock([1.6, 1.65, 0.95], [0, 1.7, 0], color, 0.3),
    translateObject(
      createUprightExtrusion(createStarOutline(0.48), 0.06, palette.yellow),
      [0, 2.55, 0.48],
    ),
    createEllipsoid([0.88, 0.88, 0.85], [0, 4.15, 0], skin),
    createTube(
      [
        [-0.28, 3.88, 0.77],
        [0, 3.76, 0.77],
        [0.28, 3.88, 0.77],
      ],
      0.04,
      palette.ink,
    ),
    createLathe(createArcPoints(0.92, 15, 90, [0, 4.28]), palette.yellow),
    createCylinder(1, 0.12, [0, 4.5, 0.04], palette.yellow),
  );
}
