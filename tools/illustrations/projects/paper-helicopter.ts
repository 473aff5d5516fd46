import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createFlap,
  createGroup,
  createRectanglePoints,
  createRectangularSheet,
  createRotationArrow,
  createSheet,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createPaperClip, translateObject } from '../parts';
import { createCornerCutout } from './shared/corner-cutout';

// The flat strip lies along X: blades from -9 to -1, body from -1 to 1 and tail from 1 to 9.
const PAPER_STYLE = { color: palette.orange };
const PAPER_BACK_STYLE = { color: palette.yellow };
const MARK_HEIGHT = 0.06;
const FOLDED_ANGLE = 177;
const BLADE_ANGLE = 75;
const FLIGHT_VIEWPOINT: Point = [0.8, 0.62, -1];

function createStrip(): Object3D {
  return createRectangularSheet(18, 6, PAPER_STYLE);
}

function createBlades(angle: number): Object3D[] {
  return [-1, 1].map((side) =>
    createFlap(
      [
        [-1, 0.04 * side],
        [-1, 3 * side],
        [-9, 3 * side],
        [-9, 0.1 * side],
      ],
      angle * side,
      angle * side > 0 ? PAPER_BACK_STYLE : PAPER_STYLE,
    ),
  );
}

function createBody(): Object3D {
  return createSheet(
    [
      [-1, -3],
      [1, -3],
      [1, -1],
      [9, -1],
      [9, 1],
      [1, 1],
      [1, 3],
      [-1, 3],
    ],
    PAPER_STYLE,
  );
}

function createTailFlaps(angle: number): Object3D[] {
  return [-1, 1].map((side) =>
    createFlap(
      [
        [1, side],
        [9, side],
        [9, 3 * side],
        [1, 3 * side],
      ],
      angle + side,
      PAPER_BACK_STYLE,
    ),
  );
}

function createClip(): Object3D {
  return translateObject(createPaperClip({ color: palette.blue }), [7.7, 0.2, 0]);
}

function createHelicopter(blades: Object3D[]): Object3D {
  const flat = createGroup(createBody(), ...createTailFlaps(FOLDED_ANGLE), createClip(), ...blades);
  return placeObject(flat, { position: [0, 9.5, 0], rotation: [0, 0, -90] });
}

export const cover: Illustration = () => ({
  objects: [placeObject(createHelicopter(createBlades(BLADE_ANGLE)), { rotation: [0, 0, -12] })],
  viewpoint: FLIGHT_VIEWPOINT,
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [createCornerCutout(18, 6, PAPER_STYLE)],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createStrip(),
      createCutLine([
        [-9, MARK_HEIGHT, 0],
        [-1, MARK_HEIGHT, 0],
      ]),
      createBadge([-10.2, 0, 0], 'scissors'),
      createDimension([-9, 0, 4.6], [-1, 0, 4.6], '8 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createBlades(0),
      createSheet(createRectanglePoints(10, 6, [4, 0]), PAPER_STYLE),
      ...[-1, 1].map((side) =>
        createCutLine([
          [1, MARK_HEIGHT, 3 * side],
          [1, MARK_HEIGHT, side],
        ]),
      ),
      createBadge([1, 0, -4.3], 'scissors'),
      createDimension([2, 0, -3], [2, 0, -1], '2 cm', { labelOffsetPx: [130, 10] }),
      createDimension([1, 0, 4.6], [9, 0, 4.6], '8 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createBlades(0),
      createBody(),
      markNew(...createTailFlaps(55)),
      ...[-1, 1].map((side) =>
        createCurvedArrow([5 + 2 * side, 1, 4 * side], [5 + 2 * side, 0.8, 0.2 * side], [0, 2, 0]),
      ),
    ],
    viewpoint: [1, 1.2, 0.25],
  }),
  () => ({
    objects: [
      ...createBlades(0),
      createBody(),
      ...createTailFlaps(FOLDED_ANGLE),
      markNew(createClip()),
      createArrow([
        [13, 0.2, 0],
        [10, 0.2, 0],
      ]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createHelicopter([markNew(...createBlades(BLADE_ANGLE))]),
      ...[-1, 1].map((side) =>
        createCurvedArrow([side, 17.5, 1.5 * side], [7.5 * side, 14, 0.5 * side], [side, 1, 0]),
      ),
    ],
    viewpoint: FLIGHT_VIEWPOINT,
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createHelicopter(createBlades(BLADE_ANGLE)),
      createRotationArrow([0, 18, 0], 'y', 4, { startAngle: 280, endAngle: 10 }),
      createArrow([
        [-5, 7, -4],
        [-5, 0, -4],
      ]),
    ],
    viewpoint: FLIGHT_VIEWPOINT,
    hasGroundShadow: false,
  }),
];
