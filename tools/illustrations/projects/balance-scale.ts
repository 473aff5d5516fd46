import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  addPoints,
  convertToVector,
  createArrow,
  createBadge,
  createBandWrap,
  createCord,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createKnot,
  createTapeBridge,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createCoin,
  createPaperCup,
  createRuler,
  CUP,
  getCupRadius,
  mirrorObject,
  RULER,
  translateObject,
} from '../parts';
import { createCutStrings } from './shared/cut-strings';
import { createTable } from './shared/table';

// The pivot, at the middle of the ruler's top edge, is the origin.
const STRING_STYLE = { color: palette.purple, radius: 0.16 };
const HANDLE_X = 13;
const HANDLE_HEIGHT = 11;
const TABLE_TOP_Y = 13;
const TILT_ANGLE = 14;
// From any viewpoint off x = 0, a level ruler appears tilted.
const FRONT_VIEW = { viewpoint: [0, 0.42, 1], hasGroundShadow: false } as const;
const SIDES = [
  { x: -HANDLE_X, color: palette.red },
  { x: HANDLE_X, color: palette.blue },
];

/** Creates a cup that hangs from the top of its handle, which is the origin. */
function createCup(color: string): Object3D {
  return translateObject(createPaperCup({ color }), [0, -HANDLE_HEIGHT - CUP.height, 0]);
}

function createHandle(): Object3D {
  const rim: Point = [0, -HANDLE_HEIGHT, CUP.topRadius + 0.25];
  const end: Point = [0, -HANDLE_HEIGHT - 4, getCupRadius(CUP.height - 4) + 0.1];
  const tapeY = -HANDLE_HEIGHT - 2;
  const tapePoints: Point[] = [
    [-1.7, tapeY, 3.2],
    [-0.3, tapeY, 3.95],
    [0.3, tapeY, 3.95],
    [1.7, tapeY, 3.2],
  ];
  return mirrorObject(
    createGroup(
      createCord([[0, 0, 0.15], rim, end], { ...STRING_STYLE, tension: 0 }),
      createTapeStrip(tapePoints, [0, 1.8, 0.25]),
    ),
    'z',
  );
}

/** Turns a cup and its handle so that both sides of the handle are visible. */
function placePan(position: Point, ...objects: Object3D[]): Object3D {
  return placeObject(createGroup(...objects), { position, rotation: [0, -50, 0] });
}

function createBeam(): Object3D {
  return placeObject(createRuler({ color: palette.green }), {
    position: [0, -RULER.width / 2, -RULER.thickness / 2],
    rotation: [90, 0, 0],
  });
}

function createLoop(x: number): Object3D {
  return createBandWrap(RULER.width, RULER.thickness, {
    ...STRING_STYLE,
    turnCount: 1,
    position: [x, -RULER.width / 2, 0],
  });
}

function createLoopTape(x: number): Object3D {
  return createTapeBridge(STRING_STYLE.radius + 0.03, {
    position: [x, -RULER.width / 2, RULER.thickness / 2],
    rotation: [90, 0, 0],
  });
}

function createPivot(): Object3D {
  return createGroup(createLoop(0), createKnot([0, 0.5, 0], { ...STRING_STYLE, radius: 0.2 }));
}

function createSlackHanger(): Object3D {
  return createGroup(
    createPivot(),
    createCord(
      [
        [0, 0, 0],
        [0, 3, 0],
        [-1.5, 6, 0],
        [1, 8.5, 0],
        [5, 8, 0],
      ],
      STRING_STYLE,
    ),
  );
}

function createTautHanger(): Object3D {
  const y = TABLE_TOP_Y + STRING_STYLE.radius;
  return createGroup(
    createPivot(),
    createCord(
      [
        [0, 0, 0],
        [0, y, 0],
        [0, y, -8],
      ],
      { ...STRING_STYLE, tension: 0 },
    ),
  );
}

function createSupport(): Object3D {
  return translateObject(createTable([48, 43, 11]), [0, TABLE_TOP_Y, -STRING_STYLE.radius]);
}

function createSupportTapes(): Object3D[] {
  return [-2, -5.6].map((z) =>
    createTapeBridge(STRING_STYLE.radius, { position: [0, TABLE_TOP_Y, z], length: 7 }),
  );
}

/** Returns where the handle at `x` leaves the ruler. A positive `tilt` lowers the left end. */
function getHandlePosition(x: number, tilt: number): Point {
  return convertToVector([x, -RULER.width, 0])
    .applyAxisAngle(convertToVector([0, 0, 1]), MathUtils.degToRad(tilt))
    .toArray();
}

function createPans(tilt: number): Object3D[] {
  return SIDES.map(({ x, color }) =>
    createGroup(
      placeObject(createGroup(createLoop(x), createLoopTape(x)), { rotation: [0, 0, tilt] }),
      placePan(getHandlePosition(x, tilt), createCup(color), createHandle()),
    ),
  );
}

function createScale(tilt: number, ...beamAttachments: Object3D[]): Object3D {
  return createGroup(
    createSupport(),
    createTautHanger(),
    placeObject(createGroup(createBeam(), ...beamAttachments), { rotation: [0, 0, tilt] }),
    ...createPans(tilt),
  );
}

function createFinishedScale(tilt: number): Object3D {
  return createGroup(createScale(tilt, createLoopTape(0)), ...createSupportTapes());
}

/** Creates two coins beside the cup at `x`, with an arrow into it. */
function createIncomingCoins(x: number, tilt: number): Object3D {
  const side = -Math.sign(x);
  const coins = [7.5, 10.5].map((offset) =>
    placeObject(createCoin({ color: palette.copper }), {
      position: [side * offset, 1, 0],
      rotation: [70, 0, 0],
    }),
  );
  return translateObject(
    createGroup(
      markNew(...coins),
      createCurvedArrow([side * 9, 3.4, 0], [side * 1.5, 0.4, 0], [0, 3, 0]),
    ),
    addPoints(getHandlePosition(x, tilt), [0, -HANDLE_HEIGHT, 0]),
  );
}

export const cover: Illustration = () => ({
  objects: [
    createPivot(),
    createCord(
      [
        [0, 0, 0],
        [0, 5, 0],
      ],
      STRING_STYLE,
    ),
    createHand([0, 5, 0], { wristDirection: [-1, 0.1, 0] }),
    placeObject(createBeam(), { rotation: [0, 0, TILT_ANGLE] }),
    ...createPans(TILT_ANGLE),
    createIncomingCoins(HANDLE_X, TILT_ANGLE),
  ],
  ...FRONT_VIEW,
});

export const steps: Illustration[] = [
  () => ({
    objects: [createCutStrings(3, 40, { ...STRING_STYLE, radius: 0.2 })],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: SIDES.map(({ x, color }) =>
      placePan([x / 2, HANDLE_HEIGHT + CUP.height, 0], createCup(color), markNew(createHandle())),
    ),
    viewpoint: FRONT_VIEW.viewpoint,
  }),
  () => ({
    objects: [
      createBeam(),
      markNew(createSlackHanger()),
      ...[-15, 15].map((x) => createDimension([0, -5.5, 0], [x, -5.5, 0], '15 cm')),
    ],
    ...FRONT_VIEW,
  }),
  () => ({
    objects: [
      createBeam(),
      createSlackHanger(),
      markNew(...createPans(0)),
      ...SIDES.map(({ x }) =>
        createDimension([x, 1.4, 0], [x + 2 * Math.sign(x), 1.4, 0], '2 cm', {
          labelOffsetPx: [0, -85],
        }),
      ),
    ],
    ...FRONT_VIEW,
  }),
  () => ({
    objects: [
      createScale(0),
      markNew(...createSupportTapes()),
      createDimension([3, 0, 0], [3, TABLE_TOP_Y, 0], '15 cm', { labelOffsetPx: [130, 0] }),
    ],
    ...FRONT_VIEW,
  }),
  () => ({
    objects: [
      createScale(0, markNew(createLoopTape(0))),
      ...createSupportTapes(),
      createArrow(
        [
          [-5, -5.6, 0],
          [5, -5.6, 0],
        ],
        { isDoubleEnded: true },
      ),
    ],
    ...FRONT_VIEW,
  }),
  () => ({
    objects: [createFinishedScale(TILT_ANGLE), createIncomingCoins(-HANDLE_X, TILT_ANGLE)],
    ...FRONT_VIEW,
  }),
  () => ({
    objects: [
      createFinishedScale(0),
      createIncomingCoins(HANDLE_X, 0),
      createBadge([0, -7.2, 0], 'check'),
    ],
    ...FRONT_VIEW,
  }),
];
