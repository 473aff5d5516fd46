import type { Object3D } from 'three';
import {
  addPoints,
  createAirPuff,
  createArrow,
  createBadge,
  createGroup,
  createRingPoints,
  createRoundedBox,
  createTube,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import {
  createBlock,
  createEllipsoid,
  createFoamDart,
  createGloss,
  createSleeve,
  createUprightExtrusion,
  FOAM_DART,
  layAlongX,
  translateObject,
} from '../parts';
import { createOffsetArrow, detachPart } from './shared/actions';
import { createScrewHead } from './shared/screws';

const BARREL_HEIGHT = 11.5;
const TOP_HEIGHT = 14;
const SIDE_VIEWPOINT: Point = [0.4, 0.5, 1];
const DART_POSITIONS: Point[] = [
  [12, BARREL_HEIGHT, 0],
  [7.5, 7.8, 0],
  [7.5, 6.1, 0],
];
const SCREW_POSITIONS: Point[] = [
  [-8.6, 12, 2],
  [6, 10.8, 2],
  [-7.9, 2.4, 1.6],
];

function createBlasterShell(): Object3D {
  return createGroup(
    createBlock([19, 5.2, 4], [-1, TOP_HEIGHT - 5.2, 0], createGloss(palette.teal), 1.4),
    createTube(createRingPoints([-12.6, BARREL_HEIGHT, 0], 'z', 1.7), 0.55, palette.orange),
    ...[8.6, 10].map((x) =>
      createEllipsoid([0.55, 2.7, 2.7], [x, BARREL_HEIGHT, 0], palette.purple),
    ),
    placeObject(createRoundedBox([4.4, 10.4, 3.2], palette.yellow, 1.5), {
      position: [-7.3, 5.2, 0],
      rotation: [0, 0, -12],
    }),
    translateObject(
      layAlongX(
        createGroup(
          createSleeve(0.8, 1.6, [0, 3], palette.orange),
          createSleeve(0.8, 2, [3, 4.4], palette.orange),
        ),
        0,
        BARREL_HEIGHT,
      ),
      [8.2, 0, 0],
    ),
    createTube(
      [
        [-5.4, 4.6, 0],
        [-1.6, 4.8, 0],
        [0, 6.4, 0],
        [0.2, 9, 0],
      ],
      0.4,
      palette.yellow,
    ),
    createBlock([2.6, 4.2, 2.2], [6.4, 4.9, 0], palette.yellow, 0.5),
    createUprightExtrusion(
      [
        [-7, 11],
        [-2, 12.9],
        [-2, 11.8],
        [4.5, 12.2],
        [-3.4, 10],
        [-3.4, 11.1],
      ],
      4.1,
      palette.white,
    ),
    createBlock([4.6, 0.1, 1.9], [0.4, TOP_HEIGHT - 0.05, 0], palette.ink, 0.04),
    createBlock([3.4, 0.4, 1], [5.4, TOP_HEIGHT - 0.05, 0], palette.gray),
    ...SCREW_POSITIONS.map((position) =>
      placeObject(createScrewHead([0, 0, 0]), { position, rotation: [90, 0, 0], scale: 1.2 }),
    ),
  );
}

function createTrigger(): Object3D {
  return createTube(
    [
      [-3, 8.8, 0],
      [-3.1, 7.4, 0],
      [-2.2, 6.3, 0],
    ],
    0.5,
    palette.red,
  );
}

function createJamDoor(): Object3D {
  return createBlock([5, 0.6, 2.3], [0.4, TOP_HEIGHT - 0.05, 0], palette.orange, 0.25);
}

function createSight(): Object3D {
  return createGroup(
    createBlock([2.4, 1.2, 1.3], [5.4, 14.2, 0], palette.blue),
    translateObject(layAlongX(createSleeve(0.75, 1.1, [0, 4], palette.blue), 4, 16.2), [5.4, 0, 0]),
  );
}

function createLoadedDart(position: Point): Object3D {
  return translateObject(createFoamDart(), addPoints(position, [0, -FOAM_DART.radius, 0]));
}

function createBentDart(): Object3D {
  return createGroup(
    createTube(
      [
        [-2.4, 14, 0],
        [0, 15.2, 0],
        [2.4, 14.2, 0],
      ],
      FOAM_DART.radius,
      palette.blue,
      { tension: 0.2 },
    ),
    createEllipsoid([0.9, 0.72, 0.72], [2.7, 14.1, 0], palette.orange),
  );
}

function createBlasterScene(...objects: Object3D[]): IllustrationScene {
  return { objects: [createBlasterShell(), ...objects], viewpoint: SIDE_VIEWPOINT };
}

export const cover: Illustration = () =>
  createBlasterScene(
    createTrigger(),
    createJamDoor(),
    createSight(),
    ...DART_POSITIONS.map(createLoadedDart),
  );

export const steps: Illustration[] = [
  () =>
    createBlasterScene(
      createTrigger(),
      createJamDoor(),
      createSight(),
      markNew(
        ...DART_POSITIONS.map((position) => createLoadedDart(addPoints(position, [11, 0, 0]))),
      ),
      createOffsetArrow([13.6, BARREL_HEIGHT, 0], [5, 0, 0]),
      createOffsetArrow([9, 7, 0], [5, 0, 0]),
    ),
  () =>
    createBlasterScene(
      markNew(createTrigger()),
      createJamDoor(),
      createSight(),
      createArrow([
        [4, 7.2, 1],
        [-1.6, 7.2, 1],
      ]),
      createAirPuff([14, BARREL_HEIGHT, 0], [20, BARREL_HEIGHT, 0]),
    ),
  () =>
    createBlasterScene(
      createTrigger(),
      createSight(),
      detachPart(createJamDoor(), [-5.6, 0, 0], [-3.6, 16.4, 0]),
      detachPart(createBentDart(), [0, 6.5, 0], [0.3, 14.6, 0]),
    ),
  () =>
    createBlasterScene(
      createTrigger(),
      createJamDoor(),
      detachPart(createSight(), [7, 5, 0], [5.4, 15, 0]),
      createBadge([-8.6, 12, 2.1], 'cross', [-50, -160]),
      createBadge([6, 10.8, 2.1], 'cross', [150, 170]),
    ),
];
