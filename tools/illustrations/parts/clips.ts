import type { Object3D } from 'three';
import {
  createArcPoints,
  createGroup,
  createLathe,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, createMetal } from './finishes';
import type { ColorOptions } from './finishes';
import { mirrorOutline } from './outlines';
import { createSleeve, createUprightExtrusion, mirrorObject, translateObject } from './solids';

export const PAPER_CLIP = { length: 3.3, wireRadius: 0.055 } as const;
export const CLOTHESPIN = { width: 1, height: 1.4 } as const;

const PAPER_CLIP_PATH: Point2[] = [
  [-0.7, 0.27],
  [0.1, 0.27],
  ...createArcPoints(0.29, 90, -90, [0.75, -0.02]),
  [-0.3, -0.31],
  ...createArcPoints(0.38, 270, 90, [-1.27, 0.07]),
  [0, 0.45],
  ...createArcPoints(0.46, 90, -90, [1.19, -0.01]),
  [0.2, -0.47],
  [-0.9, -0.47],
];

/** Flat along X: 3.3 by 0.9. */
export function createPaperClip({ color = palette.gray }: ColorOptions = {}): Object3D {
  const { wireRadius } = PAPER_CLIP;
  return createTube(
    PAPER_CLIP_PATH.map(([x, z]) => [x, wireRadius, z]),
    wireRadius,
    createMetal(color),
  );
}

/** Along X with its jaws at +X, one above the other: 7.4 by 1 (Z) by 1.4 high. */
export function createClothespin({ color = palette.wood }: ColorOptions = {}): Object3D {
  const { width, height } = CLOTHESPIN;
  const outline: Point2[] = [
    [-3.7, 0.7],
    [-3.7, 0.48],
    [-0.5, 0.02],
    ...createArcPoints(0.28, 175, 5),
    ...createArcPoints(0.3, 175, 5, [2.1, 0]),
    [3.2, 0.02],
    [3.7, 0.35],
    [3.5, 0.7],
  ];
  const createHalf = (): Object3D => createUprightExtrusion(outline, width, color, { bevel: 0.04 });
  const metal = createMetal(palette.gray);
  const springArm = createTube(
    [
      [0, 0, 0.56],
      [1.4, 0.74, 0.56],
      [1.4, 0.74, -0.56],
      [0, 0, -0.56],
    ],
    0.07,
    metal,
    { tension: 0.05 },
  );
  return translateObject(
    createGroup(
      createHalf(),
      springArm,
      placeObject(createHalf(), { rotation: [180, 0, 0] }),
      placeObject(createSleeve(0.15, 0.3, [-0.6, 0.6], metal), { rotation: [90, 0, 0] }),
    ),
    [0, height / 2, 0],
  );
}

/** Stands on its spine with its jaws and handles up: 3.2 (X) by 1.5 (Z) by 4.4 high. */
export function createBinderClip({ color = palette.charcoal }: ColorOptions = {}): Object3D {
  const body = createUprightExtrusion(
    [
      [-0.75, 0],
      [0.75, 0],
      [0.1, 2],
      [-0.1, 2],
    ],
    3.2,
    createGloss(color),
    {
      holes: [
        [
          [-0.6, 0.1],
          [0.6, 0.1],
          [0, 1.9],
        ],
      ],
    },
  );
  const handleOutline = mirrorOutline([
    [1.9, 1.1],
    [2, 0.65],
    [3.1, 0.3],
    [3.8, 0.7],
    [4.3, 0.45],
    [4.4, 0],
  ]);
  const handle = createTube(
    handleOutline.map(([y, x]) => [x, y, 0.2 + (y - 1.9) * 0.28]),
    0.08,
    createMetal(),
  );
  return createGroup(placeObject(body, { rotation: [0, 90, 0] }), mirrorObject(handle, 'z'));
}

/** A brass split pin. The underside of its head is at y = 0, and its legs reach down to y = -2. */
export function createPaperFastener({ spreadAngle = 0 } = {}): Object3D {
  const brass = createMetal(palette.brass);
  const blade = createUprightExtrusion(
    [
      [-0.18, 0],
      [-0.18, -1.7],
      [0, -2],
      [0.18, -1.7],
      [0.18, 0],
    ],
    0.05,
    brass,
  );
  const leg = placeObject(blade, { position: [0.04, 0, 0], rotation: [0, 90, spreadAngle] });
  const head = placeObject(createLathe([[0, 0], ...createArcPoints(0.55, 0, 90)], brass), {
    scale: [1, 0.5, 1],
  });
  return createGroup(head, mirrorObject(leg, 'x'));
}

/** Upright with its point at the origin: height 2.4, of which the pin is 1. */
export function createPushPin({ color = palette.red }: ColorOptions = {}): Object3D {
  return createGroup(
    createLathe(
      [
        [0, 0],
        [0.06, 0.25],
        [0.06, 1],
      ],
      createMetal(palette.gray),
      12,
    ),
    createLathe(
      [
        [0, 1],
        ...createArcPoints(0.5, 0, 60, [0, 1]),
        [0.2, 2.1],
        [0.4, 2.2],
        [0.4, 2.35],
        [0.3, 2.4],
        [0, 2.4],
      ],
      createGloss(color),
      24,
    ),
  );
}
