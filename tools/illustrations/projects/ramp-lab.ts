import type { Object3D } from 'three';
import {
  createArrow,
  createDimension,
  createGroup,
  createHand,
  createRange,
  createTapePatch,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createBookStack, createRuler, createToyCar, TOY_CAR, translateObject } from '../parts';
import { createBookRamp, RAMP } from './shared/book-ramp';

const VIEWPOINT: Point = [0.45, 0.6, 1];
/** The slope of a ramp that rests on a 6 cm stack 26 cm from its low end. */
const RAMP_ANGLE = 13.35;
const START_X = 10 - RAMP.length;
const STOP_X = 30;

function createSupport(): Object3D {
  return placeObject(createBookStack({ count: 2 }), {
    position: [-32.3, 0, 0],
    rotation: [0, 90, 0],
  });
}

function createLipStrips(): Object3D[] {
  return createRange(-3.6, 3.6, 5).map((z) =>
    createTapeStrip(
      [
        [-2.2, 1.42, z],
        [0.2, 0.85, z],
        [3.4, 0.05, z],
        [5, 0.05, z],
      ],
      [0, 0, 1.8],
    ),
  );
}

function createStartLine(): Object3D {
  return createTapePatch({
    length: 16,
    position: [START_X, RAMP.thickness, 0],
    rotation: [0, 90, 0],
  });
}

function createTrack(...rampContents: Object3D[]): Object3D {
  return createGroup(
    createSupport(),
    createBookRamp(RAMP_ANGLE, ...rampContents),
    ...createLipStrips(),
  );
}

export const cover: Illustration = () => ({
  objects: [
    createTrack(createStartLine(), translateObject(createToyCar(), [-9, RAMP.thickness, 0])),
  ],
});

export const steps: Illustration[] = [
  () => ({ objects: [markNew(createSupport())], viewpoint: VIEWPOINT }),
  () => ({
    objects: [
      createSupport(),
      markNew(createBookRamp(RAMP_ANGLE)),
      createArrow([
        [-25, 17, 0],
        [-25, 9, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [createSupport(), createBookRamp(RAMP_ANGLE), markNew(...createLipStrips())],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createTrack(
        markNew(createStartLine()),
        createDimension([-RAMP.length, 2, -11], [START_X, 2, -11], '10 cm', {
          labelOffsetPx: [40, -80],
        }),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createTrack(
        createStartLine(),
        markNew(translateObject(createToyCar(), [START_X - 4.6, RAMP.thickness, 0])),
        createHand([START_X - 5, RAMP.thickness + TOY_CAR.height, 0], {
          pose: 'point',
          wristDirection: [-0.7, 1, 0],
        }),
        createArrow([
          [START_X + 3, 2, 0],
          [-4, 2, 0],
        ]),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createTrack(createStartLine()),
      translateObject(createToyCar(), [STOP_X - TOY_CAR.length / 2, 0, 0]),
      markNew(
        createTapePatch({ length: 12, position: [STOP_X + 1, 0, 4], rotation: [0, 90, 0] }),
        translateObject(createRuler({ color: palette.sky }), [STOP_X / 2, 0, 8]),
      ),
      createDimension([0, 0, 15], [STOP_X, 0, 15], '? cm'),
    ],
    viewpoint: [0.8, 0.8, 1],
  }),
];
