import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createChildHead,
  createCurvedArrow,
  createDimension,
  createGroup,
  createLoft,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createRotationArrow,
  createRoundedBox,
  createSheet,
  createTapeStrip,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createPen, createStraw, PEN, STRAW, translateObject } from '../parts';
import { createDiagonalCutSquare } from './shared/diagonals';

// The rocket's axis is X. Its open end is at x = 0.
const PAPER_STYLE = { color: palette.red };
const FIN_PAPER_STYLE = { color: palette.water };
const BODY_RADIUS = 0.55;
const TUBE_LENGTH = 12;
const NOSE_X = 10.5;
const FIN_SIZE = 3;
const FIN_ROOT_RADIUS = BODY_RADIUS + 0.04;
const FIN_ANGLES = [0, 90, 180, 270];
const LAUNCH_ANGLE = 32;

function createTubeBody(length: number): Object3D {
  return createGroup(
    placeObject(createBentSheet(createArcPoints(BODY_RADIUS, 0, 360), length, PAPER_STYLE), {
      position: [length / 2, 0, 0],
      rotation: [0, 90, 0],
    }),
    createTapeStrip(createRingPoints([length / 2, 0, 0], 'x', BODY_RADIUS + 0.03, -10, 45), [
      length - 0.2,
      0,
      0,
    ]),
  );
}

/** Creates the flattened end of the tube, folded back and taped. */
function createNose(): Object3D {
  const rows = createRange(0, 1, 6).map((ratio) =>
    createRingPoints([0, 0, 0], 'x', BODY_RADIUS).map(([, y, z]): Point => [
      7.5 + 1.5 * ratio,
      y * (1 - 0.65 * ratio),
      z * (1 + 0.35 * ratio),
    ]),
  );
  return createGroup(
    createLoft(rows, PAPER_STYLE.color),
    translateObject(createRoundedBox([1.7, 0.5, 1.65], palette.tape, 0.22), [NOSE_X - 0.85, 0, 0]),
  );
}

function createSealedBody(): Object3D {
  return createGroup(createTubeBody(7.5), createNose());
}

function createFinSquare(): Object3D {
  return createGroup(
    createDiagonalCutSquare(FIN_SIZE, FIN_PAPER_STYLE),
    createBadge([1.8, 0, -1.8], 'scissors'),
  );
}

function createFin(): Object3D {
  return createSheet(
    [
      [0, FIN_ROOT_RADIUS],
      [FIN_SIZE, FIN_ROOT_RADIUS],
      [0, FIN_ROOT_RADIUS + FIN_SIZE],
    ],
    FIN_PAPER_STYLE,
  );
}

function createTapedFins(): Object3D {
  const tape = createTapeStrip(
    [...createRingPoints([1.1, 0, 0], 'x', BODY_RADIUS + 0.06, 30, 82), [1.1, 0.08, 1.4]],
    [1.3, 0, 0],
  );
  const tapedFin = createGroup(createFin(), tape);
  return createGroup(
    ...FIN_ANGLES.map((angle) => placeObject(tapedFin.clone(), { rotation: [angle, 0, 0] })),
  );
}

function createRocket(): Object3D {
  return createGroup(createSealedBody(), createTapedFins());
}

function createLauncher(tipX: number): Object3D {
  return translateObject(createStraw(), [tipX - STRAW.length / 2, -STRAW.radius, 0]);
}

function rotateToLaunchAngle(...objects: Object3D[]): Object3D {
  return placeObject(createGroup(...objects), { rotation: [55, 0, LAUNCH_ANGLE] });
}

export const cover: Illustration = () => ({
  objects: [rotateToLaunchAngle(createRocket(), createLauncher(7))],
  viewpoint: viewpoints.front,
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createRectangularSheet(TUBE_LENGTH, 5, PAPER_STYLE)),
      createDimension([-6, 0, 3.8], [6, 0, 3.8], '12 cm'),
      createDimension([-7.6, 0, -2.5], [-7.6, 0, 2.5], '5 cm'),
      createBadge([6, 0, -2.5], 'scissors'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      translateObject(createPen(), [2.5, -PEN.radius, 0]),
      markNew(createTubeBody(TUBE_LENGTH)),
      createRotationArrow([8, 0, 0], 'x', 1.9, { startAngle: 130, endAngle: -100 }),
    ],
  }),
  () => ({
    objects: [
      createTubeBody(7.5),
      markNew(createNose()),
      makeTranslucent(
        createSheet(createRectanglePoints(1.5, 1.6, [NOSE_X + 0.75, 0]), PAPER_STYLE),
      ),
      createCurvedArrow([11.8, 0.5, 0], [9.3, 0.7, 0], [0, 1.3, 0]),
      createDimension([NOSE_X, 0, 1.15], [TUBE_LENGTH, 0, 1.15], '1.5 cm', {
        labelOffsetPx: [-40, 90],
      }),
    ],
  }),
  () => ({
    objects: [
      ...[0, 4].map((x) => translateObject(createFinSquare(), [x, 0, 0])),
      createDimension([-1.5, 0, 2.2], [1.5, 0, 2.2], '3 cm'),
      createDimension([-2.4, 0, -1.5], [-2.4, 0, 1.5], '3 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({ objects: [createSealedBody(), markNew(createTapedFins())], viewpoint: [-1.5, 0.8, 1] }),
  () => ({
    objects: [
      createRocket(),
      markNew(createLauncher(5)),
      createArrow([
        [-8, 0, 2],
        [-2, 0, 2],
      ]),
    ],
    viewpoint: [-0.8, 0.9, 1],
  }),
  () => ({
    objects: [
      rotateToLaunchAngle(
        createRocket(),
        createLauncher(7),
        createArrow([
          [11.5, 0, 0],
          [17, 0, 0],
        ]),
      ),
      placeObject(translateObject(createChildHead({ color: skinTones.dark }), [-12.6, 0, 0]), {
        rotation: [0, 0, LAUNCH_ANGLE],
      }),
    ],
    viewpoint: [0.4, 0.3, 1],
    hasGroundShadow: false,
  }),
];
