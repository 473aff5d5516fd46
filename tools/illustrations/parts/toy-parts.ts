import { MathUtils, Vector3 } from 'three';
import type { Object3D } from 'three';
import {
  createArcPoints,
  createCirclePoints,
  createExtrusion,
  createGroup,
  createLathe,
  createRange,
  createRod,
  createSphere,
  createSurface,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, createMetal, lightenColor } from './finishes';
import type { ColorOptions } from './finishes';
import {
  createPolarOutline,
  createRoundedOutline,
  createStarOutline,
  smoothOutline,
} from './outlines';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createParametricMesh,
  createSleeve,
  createUprightExtrusion,
  layAlongX,
  mirrorObject,
  repeatAroundY,
  translateObject,
} from './solids';

export const TOY_WHEEL = { radius: 1.8, width: 1.2 } as const;
export const TOY_CAR = { length: 7.4, width: 3.6, height: 3.2 } as const;
const MARBLE = { radius: 0.8 } as const;
const PING_PONG_BALL = { radius: 2 } as const;
export const BUILDING_BRICK = { studSpacing: 0.8, height: 0.96 } as const;
export const FOAM_DART = { length: 7.2, radius: 0.65 } as const;

/** Lies on its side, with a treaded tire and a `color` hub: `radius` 1.8, width 2/3 of `radius`. */
export function createToyWheel({
  radius = TOY_WHEEL.radius,
  color = palette.yellow,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const { width } = TOY_WHEEL;
  const spokeHoles = createPolarOutline(5, () => 0.64).map((center) =>
    createCirclePoints(0.2, center),
  );
  const wheel = createGroup(
    createLathe(
      [
        [1.05, 0.1],
        [1.2, 0],
        [1.5, 0],
        [1.66, 0.08],
        [1.73, 0.25],
        [1.73, width - 0.25],
        [1.66, width - 0.08],
        [1.5, width],
        [1.2, width],
        [1.05, width - 0.1],
      ],
      palette.charcoal,
    ),
    translateObject(
      createExtrusion(
        createPolarOutline(80, (index) => (index % 4 < 2 ? TOY_WHEEL.radius : 1.68)),
        width - 0.36,
        palette.charcoal,
        { holes: [createCirclePoints(0.14)] },
      ),
      [0, 0.18, 0],
    ),
    translateObject(
      createExtrusion(createCirclePoints(1.08), width - 0.16, color, {
        holes: [...spokeHoles, createCirclePoints(0.14)],
      }),
      [0, 0.08, 0],
    ),
    createSleeve(0.13, 0.3, [0, width], color),
  );
  return placeObject(wheel, { scale: radius / TOY_WHEEL.radius });
}

/** Two upright wheels on a steel axle along Z at y = `radius`. `width` spans their outer faces. */
export function createWheelSet({
  radius = TOY_WHEEL.radius,
  width = 9,
  color = palette.yellow,
}: ColorOptions & { radius?: number; width?: number } = {}): Object3D {
  const wheel = placeObject(createToyWheel({ radius, color }), {
    position: [0, radius, width / 2],
    rotation: [-90, 0, 0],
  });
  return createGroup(
    mirrorObject(wheel, 'z'),
    createRod([0, radius, -width / 2], [0, radius, width / 2], radius * 0.09, createMetal()),
  );
}

/** The shell of the toy car without its wheels, in the same position as on the car. */
export function createToyCarBody({ color = palette.red }: ColorOptions = {}): Object3D {
  const paint = createGloss(color);
  const glass = createGloss(palette.sky);
  const side: Point2[] = [
    [-3.7, 0.55],
    ...createArcPoints(0.95, 180, 0, [-2.2, 0.7]),
    ...createArcPoints(0.95, 180, 0, [2.2, 0.7]),
    [3.7, 0.55],
    ...smoothOutline([
      [3.7, 1.4],
      [3.3, 1.9],
      [1.7, 2.1],
    ]),
    ...smoothOutline([
      [0.85, 3.02],
      [0.4, 3.2],
      [-1.6, 3.2],
      [-2.1, 3],
    ]),
    [-2.8, 2.1],
    [-3.5, 2],
    [-3.7, 1.6],
  ];
  return createGroup(
    createUprightExtrusion(side, 3.2, paint, { bevel: 0.2 }),
    createUprightExtrusion(
      [
        [-0.45, 2.15],
        [1.2, 2.15],
        [0.5, 2.9],
        [-0.45, 2.9],
      ],
      3.24,
      glass,
    ),
    createUprightExtrusion(
      [
        [-2.3, 2.15],
        [-0.7, 2.15],
        [-0.7, 2.9],
        [-1.75, 2.9],
      ],
      3.24,
      glass,
    ),
    createUprightExtrusion(
      [
        [1.65, 2.2],
        [0.93, 2.98],
        [0.8, 2.6],
      ],
      2.6,
      glass,
    ),
    createUprightExtrusion(
      [
        [-2.74, 2.22],
        [-2.17, 2.96],
        [-2, 2.5],
      ],
      2.6,
      glass,
    ),
    mirrorObject(
      createEllipsoid([0.14, 0.26, 0.34], [3.66, 1.3, 0.95], createGloss(palette.paper)),
      'z',
    ),
    mirrorObject(createBlock([0.4, 0.36, 3.1], [3.62, 0.5, 0], createMetal(), 0.16), 'x'),
  );
}

/** Stands on its wheels and faces +X: 7.4 by 3.6 (Z) by 3.2 high, with axles at x = -2.2 and 2.2. */
export function createToyCar({ color = palette.red }: ColorOptions = {}): Object3D {
  return createGroup(
    createToyCarBody({ color }),
    createBlock([6.8, 1.1, 2.3], [0, 0.5, 0], palette.charcoal),
    mirrorObject(
      translateObject(
        createWheelSet({ radius: 0.8, width: TOY_CAR.width, color: palette.foil }),
        [2.2, 0, 0],
      ),
      'x',
    ),
  );
}

/** A glossy swirled ball: radius 0.8, center at y = 0.8. */
export function createMarble({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { radius } = MARBLE;
  const swirl = createParametricMesh(
    (across, along) =>
      new Vector3()
        .setFromSphericalCoords(
          radius + 0.006,
          MathUtils.lerp(0.05, 3.1, along),
          0.75 * across + 4 * along,
        )
        .toArray(),
    createGloss(lightenColor(color, 0.7)),
    [6, 32],
  );
  return placeObject(
    createGroup(createSphere(radius, createGloss(color)), repeatAroundY(swirl, 3)),
    { position: [0, radius, 0], rotation: [-20, 0, 30] },
  );
}

/** Radius 2, center at y = 2. */
export function createPingPongBall({ color = palette.orange }: ColorOptions = {}): Object3D {
  return placeOnGround(createSphere(PING_PONG_BALL.radius, color));
}

/** A studded brick of `columnCount` (X) by `rowCount` (Z) studs, 0.8 apart: height 0.96. */
export function createBuildingBrick({
  columnCount = 4,
  rowCount = 2,
  color = palette.red,
}: ColorOptions & { columnCount?: number; rowCount?: number } = {}): Object3D {
  const { studSpacing, height } = BUILDING_BRICK;
  const listOffsets = (count: number): number[] =>
    createRange((1 - count) / 2, (count - 1) / 2, count).map((offset) => offset * studSpacing);
  const studs = listOffsets(columnCount).flatMap((x) =>
    listOffsets(rowCount).map((z) =>
      createCylinder(0.25, 0.24, [x, height - 0.04, z], createGloss(lightenColor(color, 0.04))),
    ),
  );
  return createGroup(
    createBlock(
      [columnCount * studSpacing, height, rowCount * studSpacing],
      [0, 0, 0],
      createGloss(color),
      0.04,
    ),
    ...studs,
  );
}

/** Along X with its soft tip at +X: length 7.2, axis at y = 0.65. */
export function createFoamDart({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { length, radius } = FOAM_DART;
  return layAlongX(
    createGroup(
      createSleeve(0.25, radius, [0, 6], createSurface(color, 'rough')),
      createLathe(
        [[0, 6], [radius, 6.05], ...createArcPoints(radius, 0, 90, [0, length - radius])],
        palette.orange,
      ),
    ),
    length,
    radius,
  );
}

/** A wooden cube with edges of 3 and a `color` star on each side. */
export function createWoodenBlock({ color = palette.red }: ColorOptions = {}): Object3D {
  const face = createGroup(
    createUprightExtrusion(createStarOutline(0.9), 0.08, color),
    createUprightExtrusion(createRoundedOutline(2.6, 2.6, 0.2), 0.08, color, {
      holes: [createRoundedOutline(2.25, 2.25, 0.1)],
    }),
  );
  return createGroup(
    createBlock([3, 3, 3], [0, 0, 0], palette.wood, 0.15),
    repeatAroundY(translateObject(face, [0, 1.5, 1.5]), 4),
  );
}
