import type { Object3D } from 'three';
import {
  createArcPoints,
  createLathe,
  createRange,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import type { LengthOptions } from './finishes';
import { createEllipsoid, layAlongX } from './solids';

/** A smooth stone: `length` 3.6 (X), with a height of half its length. */
export function createPebble({ length = 3.6, color = palette.gray }: LengthOptions = {}): Object3D {
  const profile = createArcPoints(0.5, -90, 90).map(([radius, y]): Point2 => [
    radius * (1 - 0.4 * y),
    y + 0.5,
  ]);
  return placeObject(layAlongX(createLathe(profile, color, 32), 1, 0.5), {
    scale: [length, length / 2, length * 0.75],
  });
}

/** A forked stick along X: `length` 15, axis near y = 0.45. */
export function createTwig({ length = 15, color = palette.brown }: LengthOptions = {}): Object3D {
  const twig = createTube(
    createRange(-length / 2, length / 2, 6).map((x, index) => [
      x,
      0.45,
      index % 2 === 0 ? 0.15 : -0.15,
    ]),
    0.45,
    color,
  );
  return twig.add(
    createTube(
      [
        [0, 0.45, 0],
        [2, 0.6, -2],
        [4.5, 0.8, -3.2],
      ],
      0.32,
      color,
    ),
    createTube(
      [
        [-3, 0.45, 0],
        [-1.5, 0.4, 1.8],
        [0, 0.4, 2.6],
      ],
      0.28,
      color,
    ),
    placeObject(createEllipsoid([1.9, 0.1, 1], [1.7, 0, 0], palette.green), {
      position: [0, 0.45, 2.6],
      rotation: [0, -20, 0],
    }),
  );
}
