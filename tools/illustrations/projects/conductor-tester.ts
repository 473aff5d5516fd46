import type { Object3D } from 'three';
import {
  addPoints,
  createArrow,
  createBadge,
  createDimension,
  createGroup,
  createLabel,
  createRectangularSheet,
  createRotationArrow,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import { createScissors, translateObject } from '../parts';
import { createMeasuredSheet } from './shared/measured-sheet';
import {
  BULB_STRIP,
  COIL_CENTER,
  createBareWire,
  createBulbStrip,
  createCoilWire,
  createCoveredWire,
  createGapTapes,
  createMountedBulb,
  createSideWire,
  createWiredHolder,
  TEST_GAP_Z,
  TESTER_BOARD,
} from './shared/tester-circuit';

const CARDBOARD = { stock: 'cardboard' } as const;
const VIEWPOINT: Point = [0.2, 0.95, 1];

function createBoardScene(...objects: Object3D[]): IllustrationScene {
  return {
    objects: [
      createRectangularSheet(TESTER_BOARD.length, TESTER_BOARD.width, CARDBOARD),
      ...objects,
    ],
    viewpoint: VIEWPOINT,
  };
}

function createWiredBulb(isLit = false): Object3D {
  return createGroup(createCoilWire(), createMountedBulb(isLit), createSideWire());
}

function createStrippedWire(z: number, color: string): Object3D {
  return createGroup(
    createCoveredWire(
      [
        [-6, 0.2, z],
        [-3, 0.2, z - 0.5],
        [3, 0.2, z + 0.5],
        [6, 0.2, z],
      ],
      color,
    ),
    markNew(
      createBareWire([
        [-11, 0.2, z],
        [-6, 0.2, z],
      ]),
      createBareWire([
        [6, 0.2, z],
        [9, 0.2, z],
      ]),
    ),
  );
}

function createClosedCircuit(): Object3D {
  return createGroup(
    createWiredBulb(true),
    createWiredHolder(true),
    ...createGapTapes(),
    placeObject(createScissors({ openAngle: 0 }), {
      position: [4.4, 0.45, TEST_GAP_Z + 1.8],
      rotation: [0, 158, 0],
    }),
  );
}

export const cover: Illustration = () => createBoardScene(createClosedCircuit());

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(TESTER_BOARD.length, TESTER_BOARD.width, CARDBOARD),
      translateObject(
        createMeasuredSheet(BULB_STRIP.length, BULB_STRIP.width, CARDBOARD),
        [-5.5, 0, -12.5],
      ),
      createBadge([3, 0, -12], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      markNew(createBulbStrip()),
      createRotationArrow([0, 4.2, 0], 'y', 1.3, { startAngle: 140, endAngle: -100 }),
      createLabel([0, 0, 0], 'Tip', [110, 110]),
    ],
    viewpoint: [0.25, -0.2, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createStrippedWire(0, palette.blue),
      createStrippedWire(3.5, palette.green),
      createDimension([-11, 0, -1.6], [-6, 0, -1.6], '5 cm', { labelOffsetPx: [0, -85] }),
      createDimension([6, 0, -1.6], [9, 0, -1.6], '3 cm', { labelOffsetPx: [0, -85] }),
      createBadge([0, 0, -3], 'scissors'),
    ],
    viewpoint: viewpoints.high,
  }),
  () =>
    createBoardScene(
      markNew(createCoilWire()),
      createLabel(addPoints(COIL_CENTER, [1, 0, -0.3]), 'Flat coil', [230, -70]),
    ),
  () =>
    createBoardScene(
      createCoilWire(),
      markNew(createMountedBulb()),
      ...[-3, 3].map((x) =>
        createArrow([addPoints(COIL_CENTER, [x, 5, 0]), addPoints(COIL_CENTER, [x, 1.4, 0])]),
      ),
    ),
  () => ({
    ...createBoardScene(createCoilWire(), createMountedBulb(), markNew(createSideWire())),
    viewpoint: [0.1, 0.6, 1],
    closeUp: { center: addPoints(COIL_CENTER, [0, 1, 0]), radius: 4 },
  }),
  () => createBoardScene(createWiredBulb(), markNew(createWiredHolder(false))),
  () =>
    createBoardScene(
      createWiredBulb(),
      createWiredHolder(false),
      markNew(...createGapTapes()),
      createDimension([-0.5, 0.5, TEST_GAP_Z + 0.9], [0.5, 0.5, TEST_GAP_Z + 0.9], '1 cm', {
        labelOffsetPx: [0, 110],
      }),
    ),
  () =>
    createBoardScene(
      createWiredBulb(),
      createWiredHolder(true),
      ...createGapTapes(),
      createArrow([
        [5.7, 7.5, -3.6],
        [5.7, 3.6, -3.6],
      ]),
    ),
  () =>
    createBoardScene(
      createClosedCircuit(),
      createArrow([
        [0, 5, TEST_GAP_Z],
        [0, 1.8, TEST_GAP_Z],
      ]),
      createBadge(addPoints(COIL_CENTER, [0, 7.4, 0]), 'check'),
    ),
];
