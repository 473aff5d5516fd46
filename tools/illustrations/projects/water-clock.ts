import type { Object3D } from 'three';
import {
  addPoints,
  createArrow,
  createBadge,
  createDimension,
  createDot,
  createDrop,
  createGroup,
  createHand,
  createLabel,
  createPenLine,
  createRange,
  createTapeStrip,
  createTube,
  markNew,
  palette,
  skinTones,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BOTTLE,
  createBasin,
  createBottle,
  createEllipsoid,
  createGloss,
  createTimer,
  translateObject,
} from '../parts';
import { createWritingPen } from './shared/writing-pen';

const VIEWPOINT: Point = [0.35, 0.4, 1];
const HOLE: Point = [BOTTLE.radius, 3.4, 0];
const SCALE_Z = BOTTLE.radius + 0.06;
const START_LEVEL = 13.4;
/** The water level after each 15 seconds, for a 3 mm hole in a 500 ml bottle. */
const TIMED_LEVELS = [10.7, 8.4, 6.5, 5.1] as const;
const BASIN_FLOOR_HEIGHT = 0.3;

function createScale(): Object3D {
  return createTapeStrip(
    [
      [0, 2, SCALE_Z],
      [0, 14.6, SCALE_Z],
    ],
    [1.8, 0, 0],
  );
}

function createMark(level: number): Object3D {
  return createPenLine([
    [-0.9, level, SCALE_Z + 0.02],
    [0.9, level, SCALE_Z + 0.02],
  ]);
}

function createClock(waterLevel = 0): Object3D {
  return createGroup(
    createBottle({ hasCap: false, waterLevel }),
    createScale(),
    createMark(START_LEVEL),
  );
}

function createHole(): Object3D {
  return createDot(HOLE, { normal: [1, 0, 0], radius: 0.22 });
}

/** Creates the parabolic jet, whose range grows with the square root of the head of water. */
function createJet(waterLevel: number): Object3D {
  const [holeX, holeHeight] = HOLE;
  const range = 2 * Math.sqrt((waterLevel - holeHeight) * holeHeight);
  const points = createRange(0, 1, 9).map((ratio): Point => [
    holeX + range * ratio,
    holeHeight * (1 - ratio ** 2),
    0,
  ]);
  return createGroup(
    createTube(points, 0.17, createGloss(palette.water)),
    createEllipsoid([2.6, 0.1, 2.2], [holeX + range, 0.05, 0], createGloss(palette.sky)),
  );
}

function placeInBasin(...objects: Object3D[]): Object3D {
  return createGroup(
    translateObject(createBasin({ length: 26, width: 15, height: 2, waterLevel: 0 }), [7, 0, 0]),
    translateObject(createGroup(...objects), [0, BASIN_FLOOR_HEIGHT, 0]),
  );
}

export const cover: Illustration = () => ({
  objects: [
    placeInBasin(
      createClock(TIMED_LEVELS[0]),
      ...TIMED_LEVELS.map(createMark),
      createJet(TIMED_LEVELS[0]),
    ),
  ],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [createBottle({ hasCap: false }), markNew(createScale())],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createClock(),
      createWritingPen([0.9, START_LEVEL, SCALE_Z], { direction: [2, 1, 1] }),
      createLabel([-0.9, START_LEVEL, SCALE_Z], '0', [-170, 0]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createClock(),
      markNew(createHole()),
      createArrow([addPoints(HOLE, [9, 0, 0]), addPoints(HOLE, [1.2, 0, 0])]),
      createDimension([-3, 0, 3], [-3, HOLE[1], 3], '3 cm', { labelOffsetPx: [-130, 0] }),
      createLabel(addPoints(HOLE, [0, 0.5, -0.3]), '3 mm', [190, -230]),
      createBadge(addPoints(HOLE, [12, 0, 0]), 'scissors'),
    ],
    viewpoint: [1, 0.3, 1],
  }),
  () => ({
    objects: [
      placeInBasin(
        createClock(START_LEVEL),
        createHand(HOLE, { pose: 'point', wristDirection: [1, 0.55, 0], color: skinTones.light }),
        ...[22, 24.5].map((height) => createDrop([0, height, 0], 0.55)),
        createArrow([
          [-9, START_LEVEL, 0],
          [-4, START_LEVEL, 0],
        ]),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      placeInBasin(createClock(START_LEVEL), createJet(START_LEVEL)),
      markNew(translateObject(createTimer(), [-11, 0, 4])),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      placeInBasin(
        createClock(TIMED_LEVELS[3]),
        createJet(TIMED_LEVELS[3]),
        ...TIMED_LEVELS.flatMap((level, index) => [
          createMark(level),
          createLabel([-0.9, level, SCALE_Z], `${15 * (index + 1)} s`, [-240, 42 * index - 130]),
        ]),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
];
