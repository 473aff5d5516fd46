import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createHand,
  createRectangularSheet,
  createRotationArrow,
  createSheet,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import { COIN, createCoin, createPencil, PENCIL, repeatAroundY, translateObject } from '../parts';
import { createCornerCutout } from './shared/corner-cutout';
import { createDiagonalLines } from './shared/diagonals';
import { createWritingPen } from './shared/writing-pen';

const SQUARE_SIZE = 10;
const THICKNESS = sheetStocks.cardboard.thickness;
const TIP_LENGTH = 2;
const PENCIL_LENGTH = 9;
const COIN_DISTANCE = 3.5;
const OCTAGON: Point2[] = [
  [-2, -5],
  [2, -5],
  [5, -2],
  [5, 2],
  [2, 5],
  [-2, 5],
  [-5, 2],
  [-5, -2],
];
// From a higher viewpoint, the disc hides the tip.
const LOW_VIEWPOINT: Point = [0.2, 0.24, 1];

function createMarkedSquare(): Object3D {
  return createGroup(
    createRectangularSheet(SQUARE_SIZE, SQUARE_SIZE, { stock: 'cardboard' }),
    ...createDiagonalLines(SQUARE_SIZE / 2, THICKNESS),
  );
}

function createDisc(): Object3D {
  return createGroup(
    createSheet(OCTAGON, { stock: 'cardboard' }),
    ...createDiagonalLines(3.5, THICKNESS),
    createDot([0, THICKNESS, 0], { radius: 0.28 }),
  );
}

function createWeights(): Object3D[] {
  const top = COIN.thickness + 0.1;
  return [45, 135, 225, 315].map((heading) => {
    const tape = createTapeStrip(
      [
        [-2, 0.04, 0],
        [-1.4, 0.04, 0],
        [-COIN.radius, top, 0],
        [COIN.radius, top, 0],
        [1.4, 0.04, 0],
        [2, 0.04, 0],
      ],
      [0, 0, 1],
    );
    const weight = translateObject(createGroup(createCoin({ color: palette.steel }), tape), [
      0,
      THICKNESS,
      COIN_DISTANCE,
    ]);
    return placeObject(weight, { rotation: [0, heading, 0] });
  });
}

function createRaisedDisc(): Object3D {
  return translateObject(createGroup(createDisc(), ...createWeights()), [0, TIP_LENGTH, 0]);
}

function createSpindle(): Object3D {
  return placeObject(createPencil({ length: PENCIL_LENGTH, color: palette.red }), {
    position: [-PENCIL.radius, PENCIL_LENGTH / 2, 0],
    rotation: [0, 0, -90],
  });
}

function createBraces(): Object3D[] {
  const y = TIP_LENGTH + THICKNESS + 0.05;
  const x = PENCIL.radius + 0.03;
  return [-1, 1].map((side) =>
    createTapeStrip(
      [
        [side * x, y + 1.7, 0],
        [side * x, y, 0],
        [side * 2.2, y, 0],
      ],
      [0, 0, 0.9],
    ),
  );
}

function createTop(): Object3D {
  return createGroup(createRaisedDisc(), createSpindle(), ...createBraces());
}

function createSpinArrow(startAngle: number, endAngle: number): Object3D {
  return createRotationArrow([0, TIP_LENGTH, 0], 'y', 6.8, { startAngle, endAngle });
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createGroup(createTop(), createSpinArrow(-105, -25), createSpinArrow(45, 125)), {
      rotation: [0, 0, -10],
    }),
  ],
  viewpoint: [0.2, 0.29, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [createCornerCutout(SQUARE_SIZE, SQUARE_SIZE, { stock: 'cardboard' })],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createMarkedSquare(),
      createWritingPen([4.6, THICKNESS, 4.6], { direction: [4.4, 7.6, -2.6] }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createMarkedSquare(),
      repeatAroundY(
        createCutLine([
          [2, THICKNESS, 5],
          [5, THICKNESS, 2],
        ]),
        4,
      ),
      createBadge([6, THICKNESS, -1.2], 'scissors'),
      createDimension([-5, 0, 5.8], [-2, 0, 5.8], '3 cm', { labelOffsetPx: [0, 80] }),
      createDimension([-5.8, 0, 2], [-5.8, 0, 5], '3 cm', { labelOffsetPx: [-130, 0] }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createDisc(),
      createArrow([
        [0, 5.5, 0],
        [0, 1.2, 0],
      ]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({ objects: [createDisc(), markNew(...createWeights())], viewpoint: viewpoints.high }),
  () => ({
    objects: [
      createRaisedDisc(),
      markNew(createSpindle()),
      createArrow([
        [1.6, 8.5, 0],
        [1.6, 5, 0],
      ]),
      createDimension([6, 0, 0], [6, TIP_LENGTH, 0], '2 cm', { labelOffsetPx: [130, 0] }),
    ],
    viewpoint: LOW_VIEWPOINT,
  }),
  () => ({
    objects: [createRaisedDisc(), createSpindle(), markNew(...createBraces())],
    viewpoint: [0.35, 0.6, 1],
  }),
  () => ({
    objects: [
      createTop(),
      createHand([0, PENCIL_LENGTH - 0.9, 0], { wristDirection: [1, 0.9, -0.2] }),
      createSpinArrow(-105, -25),
      createSpinArrow(45, 125),
    ],
    viewpoint: LOW_VIEWPOINT,
  }),
];
