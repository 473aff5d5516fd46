import type { Object3D } from 'three';
import {
  convertToPoints,
  createBadge,
  createGroup,
  createRectanglePoints,
  invertObject,
  palette,
  placeObject,
} from '../../kit';
import type { Illustration, Point } from '../../kit';
import {
  createBlock,
  createGear,
  createMotor,
  createSleeve,
  createWheelSet,
  translateObject,
} from '../../parts';
import {
  createHairRemoval,
  createOffsetArrow,
  detachPart,
  createDisassemblyScene,
} from './actions';
import { createBatteryRemoval, createEmptyCompartment } from './battery-compartment';
import { createCircuitBoard, createWirePair } from './circuit-board';
import { createScrewHead, createScrewRemoval, createScrewTray } from './screws';

/** A battery vehicle that faces +X, on a chassis of 17 (X) by 6.6 (Z) whose top is at y = 2. */
export interface MotorVehicle {
  createBody: () => Object3D;
  /** The height of the body's highest point. */
  height: number;
  chassisColor: string;
  hubColor: string;
}

const AXLE_X = 5.4;
const WHEEL_RADIUS = 2.2;
const CHASSIS_BOTTOM = 1.4;
const CHASSIS_TOP = 2;
const BOARD_TERMINAL: Point = [1, 2.35, 0.4];
const SCREW_POSITIONS = createRectanglePoints(15, 4.4);

function createChassis({ chassisColor }: MotorVehicle): Object3D {
  return createGroup(
    createBlock(
      [17, CHASSIS_TOP - CHASSIS_BOTTOM, 6.6],
      [0, CHASSIS_BOTTOM, 0],
      chassisColor,
      0.25,
    ),
    ...SCREW_POSITIONS.map(([x, z]) =>
      translateObject(createSleeve(0.18, 0.45, [CHASSIS_TOP, 3], chassisColor), [x, 0, z]),
    ),
    createCircuitBoard([2.4, CHASSIS_TOP, 0]),
  );
}

function createUprightGear(position: Point, toothCount: number): Object3D {
  return placeObject(createGear({ toothCount, color: palette.orange }), {
    position,
    rotation: [90, 0, 0],
    scale: [0.6, 1, 0.6],
  });
}

function createVehicleAxle({ hubColor }: MotorVehicle, x: number): Object3D {
  const axle = createWheelSet({ radius: WHEEL_RADIUS, width: 10.8, color: hubColor });
  return translateObject(axle, [x, 0, 0]);
}

function createDrivenAxle(vehicle: MotorVehicle): Object3D {
  return createGroup(
    createVehicleAxle(vehicle, -AXLE_X),
    createUprightGear([-AXLE_X, WHEEL_RADIUS, 0.4], 6),
  );
}

function createDriveMotor(): Object3D {
  return createGroup(
    placeObject(createMotor(), { position: [-3.9, CHASSIS_TOP, -1.3], rotation: [0, -90, 0] }),
    createUprightGear([-3.9, 3, 0.4], 12),
    createWirePair(
      [[-3.4, 3.4, -2.7], [-2, 2.9, -2.2], [-0.8, 2.4, 0], BOARD_TERMINAL],
      [0, 0, -0.5],
    ),
  );
}

function createRollingChassis(vehicle: MotorVehicle): Object3D {
  return createGroup(
    createChassis(vehicle),
    createVehicleAxle(vehicle, AXLE_X),
    createDrivenAxle(vehicle),
    createDriveMotor(),
  );
}

export function createMotorVehicle(vehicle: MotorVehicle): Object3D {
  return createGroup(createRollingChassis(vehicle), vehicle.createBody());
}

/** Returns the pictures for batteries, screws, body, cleaning and part removal, in that order. */
export function createMotorVehicleSteps(vehicle: MotorVehicle): Illustration[] {
  const undersideHeight = vehicle.height - CHASSIS_BOTTOM;
  const batteryPosition: Point = [0, undersideHeight, 0];
  const screwHoles = convertToPoints(SCREW_POSITIONS, undersideHeight);
  const createInverted = (): Object3D => invertObject(createMotorVehicle(vehicle), vehicle.height);
  return [
    () =>
      createDisassemblyScene(
        createInverted(),
        ...screwHoles.map(createScrewHead),
        createBatteryRemoval(batteryPosition, vehicle.chassisColor),
      ),
    () =>
      createDisassemblyScene(
        createInverted(),
        createEmptyCompartment(batteryPosition),
        createScrewRemoval(screwHoles),
        createScrewTray([9.5, undersideHeight + 3, 0], [16, 0, -5]),
      ),
    () =>
      createDisassemblyScene(
        createRollingChassis(vehicle),
        detachPart(vehicle.createBody(), [0, 10, 0], [12, 4, 0]),
        createOffsetArrow([-12, 4, 0], [0, 7, 0]),
      ),
    () => ({
      objects: [
        createRollingChassis(vehicle),
        createHairRemoval([-AXLE_X, 2.6, 2.2], [-2.2, 2.6, -0.6]),
      ],
      viewpoint: [-0.55, 1.5, 1],
    }),
    () =>
      createDisassemblyScene(
        createChassis(vehicle),
        detachPart(createDrivenAxle(vehicle), [-6, 6, 0], [-6.5, 2.4, 1]),
        detachPart(createVehicleAxle(vehicle, AXLE_X), [6, 7, 0], [AXLE_X, 2.4, 0]),
        detachPart(createDriveMotor(), [2, 8, 0], [-3.6, 1.8, -0.6]),
        createBadge(BOARD_TERMINAL, 'scissors', [-60, 170]),
      ),
  ];
}
