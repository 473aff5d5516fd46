import type { Object3D } from 'three';
import {
  addPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createCirclePoints,
  createDimension,
  createExtrusion,
  createGroup,
  createLabel,
  createRectangularSheet,
  createRotationArrow,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point, Point2 } from '../kit';
import { createMetal, translateObject } from '../parts';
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
  TEST_GAP,
  TESTER_BOARD,
} from './shared/tester-circuit';

const CARDBOARD_STYLE = { stock: 'cardboard' } as const;
const VIEWPOINT: Point = [0.2, 0.95, 1];

function createBoardScene(...objects: Object3D[]): IllustrationScene {
  return {
    objects: [
      createRectangularSheet(TESTER_BOARD.length, TESTER_BOARD.width, CARDBOARD_STYLE),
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

/** Creates a door key whose bow is centered on the origin and whose blade points along X. */
function createKey(): Object3D {
  const outline: Point2[] = [
    ...createArcPoints(1.15, 25, 335),
    [4.2, -0.48],
    [4.6, -0.1],
    [4.1, 0.45],
    [3.7, 0.15],
    [3.3, 0.48],
    [2.9, 0.1],
    [2.5, 0.48],
    [2.1, 0.2],
    [1.8, 0.48],
  ];
  return createExtrusion(outline, 0.2, createMetal(palette.gray), {
    holes: [createCirclePoints(0.3, [-0.5, 0])],
  });
}

function createClosedCircuit(): Object3D {
  return createGroup(
    createWiredBulb(true),
    createWiredHolder(true),
    ...createGapTapes(),
    markNew(placeObject(createKey(), { position: [0.5, 0.65, 1.5], rotation: [0, -100, 0] })),
  );
}

export const cover: Illustration = () => createBoardScene(createClosedCircuit());

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(TESTER_BOARD.length, TESTER_BOARD.width, CARDBOARD_STYLE),
      translateObject(
        createMeasuredSheet(BULB_STRIP.length, BULB_STRIP.width, CARDBOARD_STYLE),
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
  () => ({
    objects: [
      translateObject(createBulbStrip(), COIL_CENTER),
      markNew(createSideWire()),
      createLabel(addPoints(COIL_CENTER, [-0.35, 1.4, 0.45]), 'Metal side', [-270, -170]),
    ],
    viewpoint: [0.1, 0.6, 1],
  }),
  () =>
    createBoardScene(
      markNew(createCoilWire()),
      createLabel(addPoints(COIL_CENTER, [1, 0, -0.3]), 'Flat coil', [230, -70]),
    ),
  () =>
    createBoardScene(
      createCoilWire(),
      createSideWire(),
      markNew(createMountedBulb()),
      ...[-3, 3].map((x) =>
        createArrow([addPoints(COIL_CENTER, [x, 5, 0]), addPoints(COIL_CENTER, [x, 1.4, 0])]),
      ),
    ),
  () => createBoardScene(createWiredBulb(), markNew(createWiredHolder(false))),
  () => ({
    ...createBoardScene(
      createWiredBulb(),
      createWiredHolder(false),
      markNew(...createGapTapes()),
      createDimension([0, 0.6, TEST_GAP.backZ], [0, 0.6, TEST_GAP.frontZ], '1 cm', {
        labelOffsetPx: [130, -140],
      }),
    ),
    closeUp: { center: [0, 0.5, 2], radius: 5 },
  }),
  () =>
    createBoardScene(
      createWiredBulb(),
      createWiredHolder(true),
      ...createGapTapes(),
      createArrow([
        [5.7, 7.5, -3.6],
        [5.7, 3.6, -3.6],
      ]),
      createLabel(addPoints(COIL_CENTER, [0, 3.4, 0]), 'Off', [0, -120]),
    ),
  () =>
    createBoardScene(
      createClosedCircuit(),
      createLabel([1.1, 0.85, 1.7], 'Metal', [190, 50]),
      createBadge(addPoints(COIL_CENTER, [0, 7.4, 0]), 'check'),
    ),
];
