import type { Object3D } from 'three';
import {
  addPoints,
  convertToPoints,
  createArcPoints,
  createArrow,
  createCord,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createKnot,
  createLabel,
  createRange,
  createRingPoints,
  createRotationArrow,
  createTapeBridge,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  CHOPSTICK,
  createChopstick,
  createCoin,
  createPaperCup,
  createThreadSpool,
  CUP,
  getCupRadius,
  layAlongX,
  mirrorObject,
  THREAD_SPOOL,
  translateObject,
} from '../parts';
import { CHAIR, createChair } from './shared/chair';
import { createCutStrings } from './shared/cut-strings';

/** Lower than a real seat, so that the cups stay legible. */
const SEAT_HEIGHT = 32;
const HALF_GAP = 6;
const AXLE_CENTER: Point = [0, SEAT_HEIGHT + CHOPSTICK.radius, 0];
const ROPE_RADIUS = THREAD_SPOOL.coreRadius + 0.28;
const HANDLE_HEIGHT = CUP.height + 5.5;
const LOAD_Z = -5;
const HANGING_CUP: Point = [0, 13, ROPE_RADIUS];
const STRING_STYLE = { color: palette.charcoal, radius: 0.15 };
const LIFT_VIEW = {
  viewpoint: [0.55, 0.3, 1],
  closeUp: { center: [0, 17, 0], radius: 19.5 },
} as const;

/** Creates the spool on its stick, along X and centered on the origin. */
function createSpoolAxle(): Object3D {
  return createGroup(
    translateObject(createChopstick({ color: palette.teal }), [0, -CHOPSTICK.radius, 0]),
    layAlongX(createThreadSpool(), THREAD_SPOOL.height, 0),
  );
}

function createMountedAxle(): Object3D {
  const tapes = [-8.8, 8.8].map((x) =>
    createTapeBridge(CHOPSTICK.radius, {
      position: [x, SEAT_HEIGHT, 0],
      rotation: [0, 90, 0],
      length: 4,
      width: 2.2,
    }),
  );
  return createGroup(translateObject(createSpoolAxle(), AXLE_CENTER), ...tapes);
}

function createChairs(): Object3D {
  const scale = SEAT_HEIGHT / CHAIR.seatHeight;
  const halfSeatSize = (scale * CHAIR.seatSize) / 2;
  const position: Point = [HALF_GAP + halfSeatSize, 0, 2.1 - halfSeatSize];
  return mirrorObject(placeObject(createChair(), { position, scale }), 'x');
}

function createHandle(): Object3D {
  const tapeRadius = getCupRadius(7.4) + 0.06;
  const tapeOutline = [
    ...createArcPoints(tapeRadius, -28, -9),
    ...createArcPoints(tapeRadius + 0.34, -3, 3),
    ...createArcPoints(tapeRadius, 9, 28),
  ];
  const half = createGroup(
    createCord(
      [
        [getCupRadius(6) + 0.1, 6, 0],
        [CUP.topRadius + 0.25, CUP.height, 0],
        [0, HANDLE_HEIGHT, 0],
      ],
      { ...STRING_STYLE, tension: 0.1 },
    ),
    createTapeStrip(convertToPoints(tapeOutline, 7.4), [0.24, 1.8, 0]),
  );
  return mirrorObject(half, 'x');
}

function createBucket(position: Point, color: string): Object3D {
  return translateObject(
    createGroup(
      createPaperCup({ color }),
      createHandle(),
      createKnot([0, HANDLE_HEIGHT, 0], STRING_STYLE),
    ),
    position,
  );
}

/** Creates the rig with the load at `loadHeight` and the rope's free end at `ropeEnd`. */
function createLift(loadHeight: number, ropeEnd: Point): Object3D {
  const loadZ = loadHeight > 0 ? -ROPE_RADIUS : LOAD_Z;
  const rope = createCord(
    [
      [0, loadHeight + HANDLE_HEIGHT, loadZ],
      ...createRingPoints(AXLE_CENTER, 'x', ROPE_RADIUS, -80, 70),
      ropeEnd,
    ],
    { ...STRING_STYLE, tension: 0 },
  );
  return createGroup(createMountedAxle(), rope, createBucket([0, loadHeight, loadZ], palette.blue));
}

function createHandLift(loadHeight: number): Object3D {
  const grip: Point = [0, 20, 12];
  return createGroup(
    createLift(loadHeight, grip),
    createHand(grip, { wristDirection: [-1, -0.4, 0.6] }),
  );
}

function createCounterweightLift(): Object3D {
  return createLift(0, addPoints(HANGING_CUP, [0, HANDLE_HEIGHT, 0]));
}

function createFallingCoin(position: Point): Object3D {
  return placeObject(createCoin(), { position, rotation: [65, 30, 0] });
}

export const cover: Illustration = () => ({
  objects: [createChairs(), createHandLift(12)],
  viewpoint: [0.6, 0.3, 1],
  closeUp: { center: [-2, 23.5, 0], radius: 13 },
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createSpoolAxle()),
      createRotationArrow([0, 0, 0], 'x', 3, { startAngle: -70, endAngle: 150 }),
    ],
  }),
  () => ({
    objects: [
      createChairs(),
      markNew(createMountedAxle()),
      createDimension(
        [-HALF_GAP, SEAT_HEIGHT - 3.5, 2.5],
        [HALF_GAP, SEAT_HEIGHT - 3.5, 2.5],
        '12 cm',
      ),
    ],
    viewpoint: [0.15, 0.5, 1],
    closeUp: { center: [0, SEAT_HEIGHT + 3, 0], radius: 15 },
  }),
  () => ({
    objects: [
      createCutStrings(2, 20, STRING_STYLE),
      createCord(
        createRange(0, 28, 57).map((x) => [x, 0.2, 12.5 + 2 * Math.sin(1.57 * x)]),
        STRING_STYLE,
      ),
      createLabel([13, 0, 14.5], '70 cm', [0, 100]),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [palette.blue, palette.green].map((color, index) =>
      translateObject(createGroup(createPaperCup({ color }), markNew(createHandle())), [
        10 * index,
        0,
        -6 * index,
      ]),
    ),
    viewpoint: [0.6, 0.4, 1],
  }),
  () => ({
    objects: [
      createBucket([0, 0, 0], palette.blue),
      markNew(
        createCord(
          [
            [0, HANDLE_HEIGHT, 0],
            [-2.5, 14, 0],
            [-5.5, 9, 1],
            [-7, 2.5, 2],
            [-9, 0.2, 4],
            [-14, 0.2, 3],
          ],
          STRING_STYLE,
        ),
      ),
      markNew(...[0, 1, 2].map((index) => createFallingCoin([7.5 + 3 * index, 13 + index, 0]))),
      createCurvedArrow([5.5, 13, 0], [0.5, 9, 0], [-1, 1, 0]),
    ],
    viewpoint: [0.45, 0.45, 1],
  }),
  () => ({
    objects: [
      createChairs(),
      createHandLift(6),
      createArrow([
        [0, 30, 9],
        [0, 24.5, 14],
      ]),
      createArrow(
        [
          [8, 10, 0],
          [8, 19, 0],
        ],
        { color: palette.green },
      ),
    ],
    ...LIFT_VIEW,
  }),
  () => ({
    objects: [
      createChairs(),
      createCounterweightLift(),
      markNew(createBucket(HANGING_CUP, palette.green)),
    ],
    ...LIFT_VIEW,
  }),
  () => ({
    objects: [
      createChairs(),
      createCounterweightLift(),
      createBucket(HANGING_CUP, palette.green),
      markNew(createFallingCoin([-6, 26, 8])),
      createCurvedArrow([-4.6, 26.4, 7], [0, 22.4, 2], [0.5, 1, 0]),
      ...[-6, -3, 0].flatMap((x) => [4, 7].map((z) => translateObject(createCoin(), [x, 0, z]))),
    ],
    ...LIFT_VIEW,
  }),
];
