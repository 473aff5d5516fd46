import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createRectanglePoints,
  createRectangularSheet,
  createSheet,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createCoin, createRuler, translateObject } from '../parts';
import { createBookRamp, RAMP } from './shared/book-ramp';

const VIEWPOINT: Point = [0.4, 0.65, 1];
const LANE_WIDTH = 10;
const FOIL_LANE_Z = -5.3;
const BARE_LANE_Z = 5.3;
const FOIL_TOP = RAMP.thickness + 0.08;
const START_X = -22.5;
const BARE_SLIP_ANGLE = 16;
const FOIL_SLIP_ANGLE = 21;

function createFoilLane(): Object3D {
  const foil = placeObject(createRectangularSheet(RAMP.length, LANE_WIDTH, { stock: 'foil' }), {
    position: [-RAMP.length / 2, RAMP.thickness, FOIL_LANE_Z],
    scale: [1, 0.3, 1],
  });
  const strips = [1 - RAMP.length, -1].map((x) =>
    createTapePatch({
      length: 12,
      position: [x, FOIL_TOP, FOIL_LANE_Z + 0.9],
      rotation: [0, 90, 0],
    }),
  );
  return createGroup(foil, ...strips);
}

function createSlider(x: number, z: number): Object3D {
  return translateObject(createCoin({ color: palette.copper }), [
    x,
    z === FOIL_LANE_Z ? FOIL_TOP : RAMP.thickness,
    z,
  ]);
}

function createLiftedSlide(angle: number, ...contents: Object3D[]): Object3D {
  const hand = createHand([0.8 - RAMP.length, RAMP.thickness / 2, 2.4], {
    wristDirection: [-1, 0, 0],
    color: skinTones.dark,
  });
  return createBookRamp(angle, createFoilLane(), hand, ...contents);
}

function createSlidingCoin(z: number): Object3D[] {
  return [
    markNew(createSlider(START_X + 3, z)),
    createArrow([
      [START_X + 6, 1.2, z],
      [-6, 1.2, z],
    ]),
  ];
}

export const cover: Illustration = () => ({
  objects: [createLiftedSlide(FOIL_SLIP_ANGLE, createSlider(-15, FOIL_LANE_Z))],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      translateObject(createBookRamp(0), [0, 0, -20]),
      createSheet(createRectanglePoints(RAMP.length, 16, [-RAMP.length / 2, 0]), { stock: 'foil' }),
      createCutLine([
        [-RAMP.length, 0.3, -2],
        [0, 0.3, -2],
      ]),
      createBadge([0, 0.3, -2], 'scissors'),
      createDimension([-30, 0, -2], [-30, 0, 8], '10 cm', { labelOffsetPx: [-130, 0] }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({ objects: [createBookRamp(0, markNew(createFoilLane()))], viewpoint: VIEWPOINT }),
  () => ({
    objects: [
      createBookRamp(0, createFoilLane(), markNew(createSlider(START_X, BARE_LANE_Z))),
      createArrow([
        [START_X, 8, BARE_LANE_Z],
        [START_X, 2.5, BARE_LANE_Z],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLiftedSlide(BARE_SLIP_ANGLE, ...createSlidingCoin(BARE_LANE_Z)),
      createArrow([
        [-27, 0, 11],
        [-27, 6.5, 11],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLiftedSlide(BARE_SLIP_ANGLE, createSlider(-3, BARE_LANE_Z)),
      markNew(
        placeObject(createRuler({ length: 15 }), {
          position: [-28.4, 7.5, 10.7],
          rotation: [90, 0, 90],
        }),
      ),
      createDimension([-31.2, 0, 11], [-31.2, 7.7, 11], '? cm', { labelOffsetPx: [-110, 30] }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLiftedSlide(FOIL_SLIP_ANGLE, ...createSlidingCoin(FOIL_LANE_Z)),
      createDimension([-26.1, 0, 11], [-26.1, 10, 11], '? cm', { labelOffsetPx: [-120, 20] }),
    ],
    viewpoint: VIEWPOINT,
  }),
];
