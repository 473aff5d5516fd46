import type { Object3D } from 'three';
import {
  createAirPuff,
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createCurvedArrow,
  createDimension,
  createDot,
  createGroup,
  createHand,
  createLabel,
  createRectangularSheet,
  createTapeStrip,
  createTapeWrap,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import { createSkewer, createStraw, mirrorObject, SKEWER, STRAW, translateObject } from '../parts';
import {
  AXLE_LENGTH,
  BEARING_LENGTH,
  createBearing,
  createExplodedAxle,
  createPiercedCaps,
  createWheeledAxle,
  DECK_HEIGHT,
  markRodCuts,
  turnChassisUpright,
} from './shared/cap-wheel-chassis';
import { createMeasuredSheet } from './shared/measured-sheet';

const CARDBOARD = { stock: 'cardboard' } as const;
const SAIL_STYLE = { color: palette.red };
const WHEEL_COLOR = palette.purple;
const MAST_COLOR = palette.purple;
const AXLE_X_POSITIONS = [-8, 8];
const SAIL_SIZE = 18;
const SAIL_CENTER_HEIGHT = DECK_HEIGHT + 12.4;
const RIDGE_HEIGHT = DECK_HEIGHT + 4.2;
// The sail hides the mast from the front, so the car is seen from behind.
const REAR_VIEWPOINT: Point = [-0.8, 0.45, 1];

function createMastHole(height: number): Object3D {
  return createDot([0, height, 0], { radius: 0.4 });
}

function createBase(): Object3D {
  return createGroup(createRectangularSheet(20, 8, CARDBOARD), createMastHole(0.4));
}

function createBearings(): Object3D[] {
  return AXLE_X_POSITIONS.map((x) => createBearing(x));
}

function createCarScene(...objects: Object3D[]): IllustrationScene {
  const axles = AXLE_X_POSITIONS.map((x) => createWheeledAxle(x, WHEEL_COLOR));
  const chassis = createGroup(createBase(), ...createBearings(), ...axles);
  return { objects: [turnChassisUpright(chassis), ...objects], viewpoint: REAR_VIEWPOINT };
}

function createMastSupport(): Object3D {
  const side = createGroup(
    placeObject(createRectangularSheet(5, 4, { ...CARDBOARD, thickness: 0.3 }), {
      position: [1.45, 2, 0],
      rotation: [0, 0, -53],
    }),
    createTapeStrip(
      [
        [2.15, 1.7, 0],
        [3.35, 0.08, 0],
        [5.2, 0.08, 0],
      ],
      [0, 0, 1.8],
    ),
  );
  return translateObject(mirrorObject(side, 'x'), [0, DECK_HEIGHT, 0]);
}

function createMast(): Object3D {
  const tape = createTapeStrip(
    [
      [0.4, RIDGE_HEIGHT + 0.6, 0],
      [0.45, RIDGE_HEIGHT - 0.2, 0],
      [1.4, RIDGE_HEIGHT - 1.45, 0],
    ],
    [0, 0, 1.2],
  );
  return createGroup(
    placeObject(createStraw({ color: MAST_COLOR }), {
      position: [STRAW.radius, DECK_HEIGHT - 0.6 + STRAW.length / 2, 0],
      rotation: [0, 0, 90],
    }),
    createTapeWrap([0, RIDGE_HEIGHT + 0.3, 0], 'y', STRAW.radius, 0.9),
    mirrorObject(tape, 'x'),
  );
}

/** Creates an 18 cm arc that crosses the mast 2 cm from each end, with tape at both crossings. */
function createSail(): Object3D {
  const profile = createArcPoints(8.6, -60, 60, [-5.9, SAIL_CENTER_HEIGHT]);
  return createGroup(
    createBentSheet(profile, SAIL_SIZE, SAIL_STYLE),
    ...[-1, 1].map((side) =>
      createTapeStrip(
        [
          [-0.42, SAIL_CENTER_HEIGHT + side * 5, 0],
          [-0.42, SAIL_CENTER_HEIGHT + side * 6.5, 0],
          [-1.5, SAIL_CENTER_HEIGHT + side * 7.28, 0],
        ],
        [0, 0, 1.4],
      ),
    ),
  );
}

function createRigging(): Object3D {
  return createGroup(createMastSupport(), createMast(), createSail());
}

function createLabeledPiece(width: number, depth: number, position: Point): Object3D {
  const piece = createGroup(
    markNew(createRectangularSheet(width, depth, CARDBOARD)),
    createLabel([0, 0, depth / 2 + 2.6], `${width} × ${depth} cm`),
  );
  return translateObject(piece, position);
}

export const cover: Illustration = () =>
  createCarScene(createRigging(), createAirPuff([-21, 15, 0], [-12, 15, 0]));

export const steps: Illustration[] = [
  () => ({
    objects: [
      createLabeledPiece(20, 8, [-12, 0, -6]),
      createLabeledPiece(10, 4, [-12, 0, 8]),
      createLabeledPiece(25, 20, [14, 0, 0]),
      ...[-6, 8].map((z) => translateObject(createMastHole(0.4), [-12, 0, z])),
      createLabel([-12.4, 0.4, -6.6], 'Hole', [-90, -140]),
      createLabel([-12.7, 0.4, 8], 'Hole', [-190, 0]),
      createBadge([0, 0, -14], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      ...[0, 2].map((z) => markRodCuts(createStraw(), STRAW.length, [BEARING_LENGTH], z)),
      ...[7, 9].map((z) =>
        markRodCuts(createSkewer({ hasPoint: true }), SKEWER.length, [AXLE_LENGTH], z),
      ),
      createBadge([10.5, 0, 4.5], 'scissors'),
      createDimension([0, 0, -2], [BEARING_LENGTH, 0, -2], '9 cm'),
      createDimension([0, 0, 11], [AXLE_LENGTH, 0, 11], '12 cm'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createBase(),
      markNew(...createBearings()),
      ...[-10, 8].map((x) =>
        createDimension([x, 0, 5.6], [x + 2, 0, 5.6], '2 cm', { labelOffsetPx: [-40, 80] }),
      ),
    ],
  }),
  () => ({ objects: createPiercedCaps(WHEEL_COLOR) }),
  () => ({
    objects: [
      createBase(),
      ...createBearings(),
      ...AXLE_X_POSITIONS.map((x) => createExplodedAxle(x, WHEEL_COLOR)),
    ],
    viewpoint: [1, 0.8, 1],
  }),
  () => ({
    ...createCarScene(
      markNew(createGroup(createMastSupport(), createMastHole(RIDGE_HEIGHT))),
      createMastHole(DECK_HEIGHT),
      createDimension([-3, DECK_HEIGHT, 3], [3, DECK_HEIGHT, 3], '6 cm', {
        labelOffsetPx: [20, 130],
      }),
    ),
    viewpoint: [-0.45, 0.5, 1],
  }),
  () =>
    createCarScene(
      createMastSupport(),
      markNew(createMast()),
      createArrow([
        [3, 17, 0],
        [3, 9, 0],
      ]),
    ),
  () => ({
    objects: [
      createMeasuredSheet(SAIL_SIZE, SAIL_SIZE, SAIL_STYLE),
      ...[-7, 7].map((z) => createDot([0, 0.05, z], { radius: 0.4 })),
      createDimension([1.4, 0.1, -9], [1.4, 0.1, -7], '2 cm', { labelOffsetPx: [130, 30] }),
      createBadge([12, 0, 0], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () =>
    createCarScene(
      createMastSupport(),
      createMast(),
      markNew(createSail()),
      createArrow([
        [0, 28, 0],
        [0, 23, 0],
      ]),
    ),
  () => ({
    ...createCarScene(
      createRigging(),
      markNew(
        placeObject(createRectangularSheet(25, 20, CARDBOARD), {
          position: [-29, 15, 0],
          rotation: [0, 0, -70],
        }),
      ),
      createHand([-32.6, 25.5, 3], { wristDirection: [-0.4, 1, 0] }),
      createCurvedArrow([-31, 1, 12], [-18, 3, 12], [0, -1.5, 0], { isDoubleEnded: true }),
      createAirPuff([-19, 14, 0], [-8, 14, 0]),
      createArrow([
        [13, 1, 2],
        [22, 1, 2],
      ]),
    ),
    viewpoint: [-0.45, 0.35, 1],
  }),
];
