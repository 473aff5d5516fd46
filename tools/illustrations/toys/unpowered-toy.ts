import type { Object3D } from 'three';
import {
  createArrow,
  createCord,
  createDot,
  createExtrusion,
  createGroup,
  createRod,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createCloth,
  createCylinder,
  createEllipsoid,
  createMetal,
  createRoundedOutline,
  createWoodenBlock,
  translateObject,
} from '../parts';
import { detachPart, createDisassemblyScene } from './shared/actions';
import { createScrewRemoval, createScrewTray } from './shared/screws';

const AXLE_POSITIONS = [-4.6, 4.6];
const WHEEL_RADIUS = 2.2;
const HALF_TRACK = 4.2;

function createBed(): Object3D {
  return createGroup(
    createBlock([15, 2.2, 6], [0, 1.4, 0], palette.cardboard, 0.4),
    translateObject(
      createExtrusion(createRoundedOutline(15, 6, 0.5), 1.4, palette.cardboard, {
        holes: [createRoundedOutline(13.6, 4.6, 0.2)],
        bevel: 0.15,
      }),
      [0, 3.2, 0],
    ),
    ...AXLE_POSITIONS.map((x) =>
      createDot([x, WHEEL_RADIUS, 3], { radius: 0.4, normal: [0, 0, 1] }),
    ),
  );
}

function createWoodenWheel(x: number, side: 1 | -1): Object3D {
  const wheel = createGroup(
    createCylinder(WHEEL_RADIUS, 1, [0, -1, 0], palette.red),
    createCylinder(1, 1.06, [0, -1.03, 0], palette.yellow),
    createDot([0, 0.03, 0], { radius: 0.3 }),
  );
  return placeObject(wheel, {
    position: [x, WHEEL_RADIUS, side * HALF_TRACK],
    rotation: [side * 90, 0, 0],
  });
}

function createAxleWithFarWheel(x: number): Object3D {
  return createGroup(
    createWoodenWheel(x, -1),
    createRod([x, WHEEL_RADIUS, -3.5], [x, WHEEL_RADIUS, 3.5], 0.32, createMetal()),
  );
}

function createWagon(): Object3D {
  return createGroup(
    createBed(),
    ...AXLE_POSITIONS.flatMap((x) => [createAxleWithFarWheel(x), createWoodenWheel(x, 1)]),
  );
}

function createBlockRow(): Object3D {
  return createGroup(
    ...[palette.blue, palette.red, palette.green].map((color, index) =>
      placeObject(createWoodenBlock({ color }), {
        position: [(index - 1) * 4.4, 4, 0],
        scale: 1.38,
      }),
    ),
  );
}

function createPullCord(): Object3D {
  return createGroup(
    createCord(
      [
        [7.4, 2.6, 0],
        [9.5, 1.4, 0.4],
        [11, 0.3, 2.6],
        [9, 0.3, 5],
        [9.6, 0.8, 7],
      ],
      { color: palette.blue, radius: 0.16 },
    ),
    createEllipsoid([0.9, 0.9, 0.9], [9.7, 0.9, 7.4], palette.yellow),
  );
}

export const cover: Illustration = () => ({
  objects: [createWagon(), createBlockRow(), createPullCord()],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createWagon(),
      createBlockRow(),
      createPullCord(),
      markNew(
        placeObject(createCloth({ color: palette.blue }), {
          position: [0.6, 3.4, 4.4],
          rotation: [75, 0, 12],
          scale: 0.5,
        }),
      ),
      createArrow(
        [
          [-2.6, 0.6, 7.5],
          [6, 0.6, 7.5],
        ],
        { isDoubleEnded: true },
      ),
    ],
  }),
  () => ({
    objects: [
      createWagon(),
      detachPart(createBlockRow(), [0, 7, 0], [0, 4.2, 0]),
      detachPart(createPullCord(), [6, 0, 0], [8.2, 2.6, 0]),
    ],
  }),
  () =>
    createDisassemblyScene(
      placeObject(createWagon(), {
        position: [0, HALF_TRACK, WHEEL_RADIUS],
        rotation: [-90, 0, 0],
      }),
      createScrewRemoval(
        AXLE_POSITIONS.map((x) => [x, 2 * HALF_TRACK + 0.05, 0]),
        0.8,
      ),
      createScrewTray([6.4, 11, 0], [13.5, 0, -1], 0.8),
    ),
  () => ({
    objects: [
      createBed(),
      ...AXLE_POSITIONS.flatMap((x) => [
        detachPart(createWoodenWheel(x, 1), [0, 0, 6.5], [x, WHEEL_RADIUS, 3.6]),
        detachPart(createAxleWithFarWheel(x), [0, 0, -9], [x + 2, WHEEL_RADIUS, -5]),
      ]),
    ],
    viewpoint: [1, 1.1, 0.75],
  }),
];
