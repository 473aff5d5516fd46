import type { Object3D } from 'three';
import {
  createArcPoints,
  createGroup,
  createLathe,
  createRod,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Point } from '../kit';
import { createGloss } from './finishes';
import type { ColorOptions } from './finishes';
import { createPolarOutline, smoothOutline } from './outlines';
import { createEllipsoid, createTorus, layAlongX } from './solids';

export const BALLOON = {
  radius: 7,
  lengthPerRadius: 2.7,
  neckRadius: 0.5,
  deflatedLength: 9,
} as const;
export const RUBBER_BAND = { radius: 2.6, thickness: 0.24 } as const;

/** Inflated and upright, with its mouth at the origin: `radius` 7, height 2.7 times `radius`. */
export function createBalloon({
  radius = BALLOON.radius,
  color = palette.red,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const { neckRadius, lengthPerRadius } = BALLOON;
  const centerHeight = radius * (lengthPerRadius - 1);
  const crown = createArcPoints(radius, 0, 90, [0, centerHeight]).filter(
    (_, index) => index % 2 === 0,
  );
  const profile = smoothOutline([
    [neckRadius, 0.1],
    [neckRadius + radius * 0.03, radius * 0.24],
    [radius * 0.46, radius * 0.58],
    [radius * 0.85, radius * 1.12],
    ...crown,
  ]);
  return createGroup(
    createLathe(profile, createGloss(color)),
    createTorus(neckRadius, 0.16, 0.16, color),
  );
}

/** Flat on the ground, with its mouth at x = 0 and its body toward +X: length 9, width 4.4. */
export function createDeflatedBalloon({ color = palette.red }: ColorOptions = {}): Object3D {
  const { neckRadius, deflatedLength } = BALLOON;
  const profile = smoothOutline([
    [neckRadius, 0],
    [0.6, 2.2],
    [1.1, 3.6],
    [2.05, 5.4],
    [2.15, 7],
    [1.3, 8.55],
    [0, deflatedLength],
  ]);
  const balloon = createGroup(
    placeObject(createLathe(profile, createGloss(color)), { scale: [0.22, 1, 1] }),
    createLathe(
      [
        [neckRadius, 0],
        [0.44, 2],
        [0.2, 4],
      ],
      color,
    ),
    createTorus(neckRadius, 0.14, 0, color),
  );
  return layAlongX(balloon, 0, neckRadius);
}

/** A cut balloon stretched over a rim of `radius` at y = 0. Its skirt hangs 1.8 below the rim. */
export function createBalloonSkin({
  radius = 4,
  color = palette.red,
  hasKnot = false,
}: ColorOptions & { radius?: number; hasKnot?: boolean } = {}): Object3D {
  const skin = createGroup(
    createLathe(
      [[radius, -1.8], ...createArcPoints(0.25, 0, 90, [radius - 0.17, -0.13]), [0, 0.12]],
      createGloss(color),
    ),
    createTorus(radius, 0.1, -1.8, color),
  );
  if (hasKnot)
    skin.add(
      createEllipsoid([0.5, 0.42, 0.5], [0, 0.5, 0], color),
      createRod([0, 0.6, 0], [0, 1.6, 0], 0.2, color, 0.45),
      createTorus(0.45, 0.14, 1.6, color),
    );
  return skin;
}

/** A slack, wavy loop that lies flat: mean `radius` 2.6. */
export function createRubberBand({
  radius = RUBBER_BAND.radius,
  color = palette.red,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const outline = createPolarOutline(
    16,
    (_, angle) => radius * (1 - 0.2 * Math.cos(2 * angle) + 0.1 * Math.sin(3 * angle)),
  );
  return createStretchedBand(
    outline.map(([x, z]) => [x, RUBBER_BAND.thickness / 2, z]),
    { color, tension: 0.5 },
  );
}

/** A closed rubber band through `points`, nearly straight between them at the default `tension`. */
export function createStretchedBand(
  points: readonly Point[],
  { color = palette.red, tension = 0.12 }: ColorOptions & { tension?: number } = {},
): Object3D {
  return createTube(points, RUBBER_BAND.thickness / 2, color, { isClosed: true, tension });
}
