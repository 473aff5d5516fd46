import type { Object3D } from 'three';
import {
  createAirPuff,
  createArrow,
  createBadge,
  createCord,
  createDimension,
  createGroup,
  createHand,
  createHelixPoints,
  createRectangularSheet,
  createRotationArrow,
  createTapeBridge,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBalloon,
  createDeflatedBalloon,
  createSkewer,
  createStraw,
  SKEWER,
  STRAW,
} from '../parts';
import {
  AXLE_HEIGHT,
  AXLE_LENGTH,
  BEARING_LENGTH,
  createAxleRod,
  createBearing,
  createCapWheel,
  createPiercedCaps,
  DECK_HEIGHT,
  markRodCuts,
  turnChassisUpright,
  WHEEL_Z,
} from './shared/cap-wheel-chassis';
import { createCornerCutout } from './shared/corner-cutout';

const BASE = { length: 16, width: 8 };
const AXLE_X_POSITIONS = [-5, 5];
const WHEEL_COLOR = palette.blue;
const NOZZLE_LENGTH = 12;
const BALLOON_MOUTH_X = -3;
// From the standard viewpoint, the inflated balloon hides its own neck.
const INFLATED_VIEWPOINT: Point = [0.26, 0.5, 1];

function createBase(): Object3D {
  return createRectangularSheet(BASE.length, BASE.width, { stock: 'cardboard' });
}

function createWheels(z: number): Object3D[] {
  return AXLE_X_POSITIONS.map((x) => createCapWheel(x, z, WHEEL_COLOR));
}

/** Creates the base with its bearings and axles, underside up. */
function createChassis(): Object3D {
  return createGroup(
    createBase(),
    ...AXLE_X_POSITIONS.flatMap((x) => [createBearing(x), createAxleRod(x)]),
  );
}

function createUprightCar(): Object3D {
  const car = createGroup(createChassis(), ...createWheels(WHEEL_Z), ...createWheels(-WHEEL_Z));
  return turnChassisUpright(car);
}

/** Creates the straw and balloon, with the balloon's mouth at x = 0. */
function createJet(balloon: Object3D): Object3D {
  const nozzle = createStraw({ length: NOZZLE_LENGTH, color: palette.purple });
  const bandPoints = createHelixPoints([0.3, STRAW.radius, 0], [1, STRAW.radius + 0.2, 0], 0.68, 3);
  return createGroup(
    placeObject(nozzle, { position: [1 - NOZZLE_LENGTH / 2, 0, 0] }),
    createCord(bandPoints, { color: palette.green }),
    balloon,
  );
}

function createMountedJet(balloon: Object3D): Object3D {
  return createGroup(
    placeObject(createJet(balloon), { position: [BALLOON_MOUTH_X, DECK_HEIGHT, 0] }),
    createTapeBridge(STRAW.radius, {
      position: [-5.8, DECK_HEIGHT, 0],
      rotation: [0, 90, 0],
      length: 5,
    }),
  );
}

export function createBalloonRacer(): Object3D {
  const balloon = placeObject(createBalloon({ radius: 5 }), {
    position: [0.2, STRAW.radius - 0.1, 0],
    rotation: [0, 0, -58],
  });
  return createGroup(createUprightCar(), createMountedJet(balloon));
}

export const cover: Illustration = () => ({
  objects: [createBalloonRacer()],
  viewpoint: INFLATED_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [createCornerCutout(BASE.length, BASE.width, { stock: 'cardboard' })],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...[0, 1.6].map((z) => markRodCuts(createStraw(), STRAW.length, [BEARING_LENGTH], z)),
      markRodCuts(createStraw({ color: palette.purple }), STRAW.length, [NOZZLE_LENGTH], 6.4),
      ...[8, 9.6].map((z) =>
        markRodCuts(createSkewer({ hasPoint: true }), SKEWER.length, [AXLE_LENGTH], z),
      ),
      createDimension([0, 0, -2], [BEARING_LENGTH, 0, -2], '9 cm'),
      createDimension([0, 0, 11.6], [AXLE_LENGTH, 0, 11.6], '12 cm'),
      createBadge([10.5, 0, 4], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createBase(),
      markNew(...AXLE_X_POSITIONS.map((x) => createBearing(x))),
      ...[-8, 5].map((x) =>
        createDimension([x, 0, 5.6], [x + 3, 0, 5.6], '3 cm', { labelOffsetPx: [-40, 80] }),
      ),
    ],
  }),
  () => ({ objects: createPiercedCaps(WHEEL_COLOR) }),
  () => ({
    objects: [
      createBase(),
      ...AXLE_X_POSITIONS.flatMap((x) => [
        createBearing(x),
        markNew(createAxleRod(x, 5)),
        createArrow([
          [x + 1.5, AXLE_HEIGHT, 10.5],
          [x + 1.5, AXLE_HEIGHT, 6],
        ]),
      ]),
    ],
  }),
  () => ({
    objects: [
      createChassis(),
      markNew(...createWheels(-WHEEL_Z), ...createWheels(12)),
      ...AXLE_X_POSITIONS.map((x) =>
        createArrow([
          [x, AXLE_HEIGHT, 9.4],
          [x, AXLE_HEIGHT, 6.5],
        ]),
      ),
    ],
    viewpoint: [1, 0.8, 1],
  }),
  () => ({
    objects: [
      markNew(createJet(createDeflatedBalloon())),
      createArrow([
        [-7, 0.4, 2],
        [-2, 0.4, 2],
      ]),
      createRotationArrow([0.7, 0.4, 0], 'x', 2.2, { startAngle: -100, endAngle: 130 }),
    ],
    viewpoint: [-0.7, 0.9, 1],
  }),
  () => ({
    objects: [
      createUprightCar(),
      markNew(createMountedJet(createDeflatedBalloon())),
      createDimension([-14, DECK_HEIGHT, 0], [-8, DECK_HEIGHT, 0], '6 cm', { offset: [0, 2.4, 0] }),
    ],
  }),
  () => ({
    objects: [
      createBalloonRacer(),
      createHand([-14, DECK_HEIGHT + STRAW.radius, 0], {
        pose: 'point',
        wristDirection: [-1, 0.5, 0],
        scale: 0.8,
      }),
      createArrow([
        [-12, DECK_HEIGHT + 2.4, 0],
        [-5, DECK_HEIGHT + 2.4, 0],
      ]),
    ],
    viewpoint: INFLATED_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBalloonRacer(),
      createAirPuff([-15, DECK_HEIGHT + 0.3, 0], [-21, DECK_HEIGHT + 0.3, 0]),
      createArrow([
        [10, 0.5, 2],
        [17, 0.5, 2],
      ]),
    ],
    viewpoint: INFLATED_VIEWPOINT,
  }),
];
