import type { Object3D } from 'three';
import {
  addPoints,
  createAirPuff,
  createArrow,
  createBadge,
  createCurvedArrow,
  createDimension,
  createFoldLine,
  createGroup,
  createLabel,
  createRectangularSheet,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { MOTOR, translateObject } from '../parts';
import { createTapedHolder, createTerminalLead } from './shared/battery-wiring';
import {
  BASE_THICKNESS,
  BEARING_LENGTH,
  createBearing,
  createExplodedAxle,
  createPiercedCaps,
  createRodCuttingLayout,
  createWheeledAxle,
  DECK_HEIGHT,
  turnChassisUpright,
} from './shared/cap-wheel-chassis';
import { createMeasuredSheet } from './shared/measured-sheet';
import {
  createTower,
  createTowerFan,
  createTowerFootTape,
  MOTOR_SEAT,
  TOWER,
} from './shared/motor-tower';

const BASE = { length: 16, width: 8 };
const AXLE_X_POSITIONS = [-5, 5];
const WHEEL_COLOR = palette.teal;
const TOWER_POSITION: Point = [-BASE.length / 2, DECK_HEIGHT, 0];
const HOLDER_X = 2;
const FAN_HEIGHT = DECK_HEIGHT + TOWER.height + MOTOR.radius;
const CARDBOARD_STYLE = { stock: 'cardboard' } as const;

function createBase(): Object3D {
  return createRectangularSheet(BASE.length, BASE.width, CARDBOARD_STYLE);
}

function createBearings(): Object3D[] {
  return AXLE_X_POSITIONS.map((x) => createBearing(x));
}

function createUprightChassis(): Object3D {
  return turnChassisUpright(
    createGroup(
      createBase(),
      ...createBearings(),
      ...AXLE_X_POSITIONS.map((x) => createWheeledAxle(x, WHEEL_COLOR)),
    ),
  );
}

function createMountedTower(): Object3D {
  return translateObject(createGroup(createTower(), createTowerFootTape()), TOWER_POSITION);
}

/** The default `bladeAngle` leaves the motor visible from the rear. */
function createMountedFan(bladeAngle = 60): Object3D {
  return translateObject(createTowerFan(bladeAngle), TOWER_POSITION);
}

function createMountedHolder(hasCells: boolean): Object3D {
  return placeObject(createTapedHolder(hasCells), {
    position: [HOLDER_X, DECK_HEIGHT, 0],
    rotation: [0, 180, 0],
  });
}

function createMotorLeads(): Object3D[] {
  const tabCenter = addPoints(addPoints(TOWER_POSITION, MOTOR_SEAT), [1.65, 1.4, 0]);
  return [-1, 1].map((side) =>
    createTerminalLead(
      [
        [HOLDER_X - 3.1, DECK_HEIGHT + 0.6, side * 0.75],
        [-2.4, DECK_HEIGHT + 1.4, side * 0.9],
        [-3.2, FAN_HEIGHT - 0.6, side * 0.9],
      ],
      addPoints(tabCenter, [0, 0, side * 0.5]),
      side < 0 ? palette.red : palette.ink,
    ),
  );
}

function createCarWithoutHolder(bladeAngle?: number): Object3D {
  return createGroup(
    createUprightChassis(),
    createMountedTower(),
    createMountedFan(bladeAngle),
    ...createMotorLeads(),
  );
}

function createRunningCar(): Object3D {
  return createGroup(
    createCarWithoutHolder(),
    createMountedHolder(true),
    createAirPuff([-13.6, FAN_HEIGHT - 1, 0], [-19, FAN_HEIGHT - 1, 0]),
  );
}

export const cover: Illustration = () => ({
  objects: [createRunningCar()],
  viewpoint: [-0.85, 0.5, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(BASE.length, BASE.width, CARDBOARD_STYLE),
      translateObject(
        createMeasuredSheet(3 * TOWER.side, TOWER.height, CARDBOARD_STYLE),
        [-3.5, 0, 11],
      ),
      createBadge([4.5, 0, 11], 'scissors'),
    ],
    viewpoint: [0, 1, 0.45],
  }),
  () => ({
    objects: createRodCuttingLayout([BEARING_LENGTH, 2 * BEARING_LENGTH]),
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createBase(),
      markNew(...createBearings()),
      ...[-8, 5].map((x) =>
        createDimension([x, 0, 5.6], [x + 3, 0, 5.6], '3 cm', { labelOffsetPx: [-20, 80] }),
      ),
    ],
    viewpoint: [0.45, 0.85, 1],
  }),
  () => ({ objects: createPiercedCaps(WHEEL_COLOR), viewpoint: [0.45, 0.85, 1] }),
  () => ({
    objects: [
      createBase(),
      ...createBearings(),
      ...AXLE_X_POSITIONS.map((x) => createExplodedAxle(x, WHEEL_COLOR)),
    ],
    viewpoint: [1, 0.8, 1],
  }),
  () => ({
    objects: [
      createRectangularSheet(3 * TOWER.side, TOWER.height, CARDBOARD_STYLE),
      ...[-1.5, 1.5].map((x) =>
        createFoldLine([
          [x, BASE_THICKNESS, -2.5],
          [x, BASE_THICKNESS, 2.5],
        ]),
      ),
      createDimension([-1.5, 0, 3.4], [1.5, 0, 3.4], '3 cm', { labelOffsetPx: [0, 75] }),
      createCurvedArrow([1.5, 3, -1], [6.2, 4, -1], [0, 1.4, 0]),
      markNew(placeObject(createTower(), { position: [8.2, 0, -1], rotation: [0, -60, 0] })),
    ],
    viewpoint: [0.15, 0.9, 1],
  }),
  () => ({
    objects: [
      createUprightChassis(),
      markNew(createMountedTower()),
      createArrow([
        [-6.8, FAN_HEIGHT + 3.4, 0],
        [-6.8, FAN_HEIGHT + 0.2, 0],
      ]),
    ],
  }),
  () => ({
    objects: [
      createUprightChassis(),
      createMountedTower(),
      markNew(createMountedFan()),
      createArrow([
        [-18.5, FAN_HEIGHT, 0],
        [-14.2, FAN_HEIGHT, 0],
      ]),
    ],
    viewpoint: [-1.1, 0.55, 1],
  }),
  () => ({
    objects: [
      createCarWithoutHolder(5),
      markNew(createMountedHolder(false)),
      createLabel([-5.2, FAN_HEIGHT + 0.7, -0.5], 'Twist', [170, -80]),
    ],
  }),
  () => ({
    objects: [
      createRunningCar(),
      createArrow([
        [9.5, 1.5, 0],
        [15, 1.5, 0],
      ]),
    ],
    viewpoint: [-0.7, 0.5, 1],
  }),
];
