import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createTapeBridge,
  markNew,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point, Point2 } from '../kit';
import { translateObject } from '../parts';
import { createCellInsertion, createLead } from './shared/battery-wiring';
import {
  CLOSED_ANGLE,
  createClampBand,
  createClampedBulb,
  createCollarTape,
  createContactCoil,
  createCopperWire,
  createJaws,
  createWireCollar,
  OPEN_ANGLE,
  rotateWithUpperJaw,
} from './shared/bulb-clamp';
import {
  COIL_WIRE_COLOR,
  createBlackLead,
  createBody,
  createConnectedHolder,
  createHandle,
  createLamp,
  createLightRays,
  createMountedSwitch,
  createReflector,
  CUP_HEIGHT,
  HOLDER_POSITION,
  SIDE_WIRE_COLOR,
  SWITCH_X,
  TUBE_TOP,
} from './shared/flashlight-body';

const CLAMP_VIEWPOINT: Point = [0.55, 0.5, 1];
const FRONT_VIEWPOINT: Point = [1, 0.36, 0.6];
const REAR_VIEWPOINT: Point = [-0.55, 0.75, 1];

function createSideWire(angle: number): Object3D {
  const lead = createLead(
    [
      [0, 0.12, 0.55],
      [0, 0.1, 1.6],
      [-0.8, 0.1, 3],
      [-2, 0.2, 4],
    ],
    SIDE_WIRE_COLOR,
  );
  return createGroup(createWireCollar(angle), rotateWithUpperJaw(lead, angle));
}

function createCoilWire(): Object3D {
  return createGroup(
    createContactCoil(),
    createLead(
      [
        [0, 0.42, 0.6],
        [0, 0.42, 1.5],
        [0.8, 0.15, 3],
        [2, 0.15, 4],
      ],
      COIL_WIRE_COLOR,
    ),
    createTapeBridge(0.14, { position: [0, 0.3, 1], length: 2, width: 0.5 }),
  );
}

function createBaredWire(z: number, color: string): Object3D {
  const ends: Point2[] = [
    [0, 5],
    [22, 25],
  ];
  return createGroup(
    createLead(
      [
        [5, 0.2, z],
        [10, 0.2, z - 0.8],
        [17, 0.2, z + 0.8],
        [22, 0.2, z],
      ],
      color,
    ),
    markNew(...ends.map((range) => createCopperWire(range.map((x) => [x, 0.2, z])))),
  );
}

function createLitScene(...objects: Object3D[]): IllustrationScene {
  return {
    objects: [
      createBody(true),
      createMountedSwitch(),
      createBlackLead([
        [-8, 3.6, -0.6],
        [-10.5, 4, -1.2],
      ]),
      createLightRays(),
      ...objects,
    ],
    viewpoint: [1, 0.22, 0.6],
  };
}

export const cover: Illustration = () => createLitScene();

export const steps: Illustration[] = [
  () => ({
    objects: [
      createJaws(OPEN_ANGLE),
      markNew(createClampedBulb(OPEN_ANGLE)),
      createArrow([
        [-6.6, 3.3, 0],
        [-4.6, 2.95, 0],
      ]),
      createDimension([-2.25, 0, 2], [2.25, 0, 2], '4.5 cm', { labelOffsetPx: [0, 75] }),
      createDimension([2.9, 0, -1.25], [2.9, 0, 1.25], '2.5 cm', { labelOffsetPx: [130, 40] }),
    ],
    viewpoint: [0.35, 0.45, 1],
  }),
  () => ({
    objects: [
      createBaredWire(0, SIDE_WIRE_COLOR),
      createBaredWire(3.5, COIL_WIRE_COLOR),
      createDimension([0, 0, -1.5], [5, 0, -1.5], '5 cm', { labelOffsetPx: [0, -85] }),
      createDimension([22, 0, -1.5], [25, 0, -1.5], '3 cm', { labelOffsetPx: [0, -85] }),
      createDimension([0, 0, 7], [25, 0, 7], '25 cm'),
      createBadge([13, 0, -3.5], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createJaws(OPEN_ANGLE),
      createClampedBulb(OPEN_ANGLE),
      markNew(createSideWire(OPEN_ANGLE)),
      createArrow([
        [0.2, 2.8, 0],
        [1.8, 2.8, -0.9],
      ]),
      translateObject(
        createGroup(
          createJaws(OPEN_ANGLE),
          createClampedBulb(OPEN_ANGLE),
          createSideWire(OPEN_ANGLE),
          markNew(createCollarTape(OPEN_ANGLE)),
          createLabel([-1.1, 2.4, 0], 'Bare tip', [170, -70]),
        ),
        [6.6, 0, -3.6],
      ),
    ],
    viewpoint: CLAMP_VIEWPOINT,
  }),
  () => ({
    objects: [
      createJaws(OPEN_ANGLE),
      createClampedBulb(OPEN_ANGLE),
      createSideWire(OPEN_ANGLE),
      createCollarTape(OPEN_ANGLE),
      markNew(createCoilWire()),
      createLabel([0.5, 0.4, -0.4], 'Flat coil', [190, -150]),
    ],
    viewpoint: CLAMP_VIEWPOINT,
  }),
  () => ({
    objects: [
      createJaws(CLOSED_ANGLE),
      createClampedBulb(CLOSED_ANGLE),
      createCollarTape(CLOSED_ANGLE),
      // The wires are mirrored to the far side, where they do not hide the contact.
      placeObject(createGroup(createSideWire(CLOSED_ANGLE), createCoilWire()), {
        scale: [1, 1, -1],
      }),
      markNew(createClampBand()),
      createArrow([
        [1.4, 4, 0],
        [1.4, 2.7, 0],
      ]),
    ],
    viewpoint: [0.1, 0.2, 1],
  }),
  () => ({
    objects: [
      createHandle(),
      markNew(createReflector()),
      createDimension([0, 7.6, 0], [CUP_HEIGHT, 7.6, 0], '5 cm', { labelOffsetPx: [60, -80] }),
      createBadge([-4, 8.5, 0], 'scissors'),
    ],
    viewpoint: FRONT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createHandle(),
      createReflector(),
      markNew(createLamp(9)),
      createArrow([
        [11, 7.4, 0],
        [6, 7.4, 0],
      ]),
    ],
    viewpoint: [0.8, 0.35, 1],
  }),
  () => ({
    objects: [createBody(), markNew(createMountedSwitch(), createConnectedHolder())],
    viewpoint: REAR_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBody(),
      createMountedSwitch(),
      createConnectedHolder(),
      translateObject(createCellInsertion(), HOLDER_POSITION),
      createArrow([
        [-18, 0.5, 5],
        [-13, 0.8, 4.8],
        [-10.5, 2.4, 2],
      ]),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
  () =>
    createLitScene(
      createHand([SWITCH_X, TUBE_TOP + 1.5, 0], {
        pose: 'point',
        wristDirection: [-0.4, 0.7, 0.8],
        facing: [1, 0, 0.5],
        scale: 0.7,
      }),
    ),
];
