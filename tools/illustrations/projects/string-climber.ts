import type { Object3D } from 'three';
import {
  addPoints,
  closePath,
  convertToPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createDot,
  createExtrusion,
  createGroup,
  createHand,
  createPenLine,
  createRange,
  createRectangularSheet,
  createRoundedBox,
  createSheet,
  createTapeBridge,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point, Point2 } from '../kit';
import {
  createPen,
  createStraw,
  lightenColor,
  mirrorObject,
  PEN,
  STRAW,
  translateObject,
} from '../parts';

// The bug is built flat with its head toward -Z. Hanging scenes turn -Z to point up.
const CARD_STYLE = { stock: 'card', color: palette.red } as const;
const CARD_TOP = sheetStocks.card.thickness;
const STRING_STYLE = { color: palette.blue, radius: 0.12 };
const PEN_COLOR = palette.green;
const STRING_Y = CARD_TOP + STRAW.radius;
const GUIDE = { length: 4, angle: 22, topX: 1, topZ: -3.2, bottomX: 2.5, bottomZ: 0.5 };
const SIDES = [-1, 1];
/** Distance from the pen to the grips. It is below the real 60 cm, so that the bug stays legible. */
const DROP_LENGTH = 25;
const FLAT_VIEWPOINT: Point = [0.1, 1.8, 1];

function createOvalPoints(startAngle = 0, endAngle = 352.5): Point2[] {
  return createArcPoints(1, startAngle, endAngle).map(([x, z]) => [4 * x, 5 * z]);
}

function createCard(): Object3D {
  return createSheet(createOvalPoints(), CARD_STYLE);
}

function createBug(): Object3D {
  const half = createGroup(
    createDot([1.1, CARD_TOP + 0.04, -3.6], { radius: 0.62, color: palette.white }),
    createDot([1.05, CARD_TOP + 0.08, -3.75], { radius: 0.3 }),
    createDot([1.6, CARD_TOP, -1], { radius: 0.75 }),
    createDot([2.6, CARD_TOP, 1], { radius: 0.65 }),
    createDot([1.3, CARD_TOP, 2.9], { radius: 0.75 }),
  );
  return createGroup(
    createCard(),
    translateObject(createExtrusion(createOvalPoints(210, 330), 0.03, palette.ink), [
      0,
      CARD_TOP,
      0,
    ]),
    createPenLine([
      [0, CARD_TOP, -2.5],
      [0, CARD_TOP, 5],
    ]),
    mirrorObject(half, 'x'),
  );
}

function createGuides(): Object3D[] {
  return SIDES.map((side) => {
    const guide = createGroup(
      placeObject(createStraw({ length: GUIDE.length }), { rotation: [0, 90, 0] }),
      createTapeBridge(STRAW.radius, { length: 2.4, width: 1.3 }),
    );
    return placeObject(guide, {
      position: [
        (side * (GUIDE.topX + GUIDE.bottomX)) / 2,
        CARD_TOP,
        (GUIDE.topZ + GUIDE.bottomZ) / 2,
      ],
      rotation: [0, side * GUIDE.angle, 0],
    });
  });
}

function createSlackString(): Object3D {
  const half: Point2[] = [
    [5, 7],
    [3.2, 3.2],
    [GUIDE.bottomX, GUIDE.bottomZ],
    [GUIDE.topX, GUIDE.topZ],
    [0.7, -4.6],
    [2.6, -8],
    [1.8, -10.4],
  ];
  const path: Point2[] = [...half, [0, -11], ...half.toReversed().map(([x, z]): Point2 => [-x, z])];
  return createCord(convertToPoints(path, STRING_Y), STRING_STYLE);
}

function createGrip(center: Point): Object3D {
  return translateObject(createRoundedBox([2.4, 0.36, 1.9], palette.tape), center);
}

/** Creates the bug at `bugZ` on a taut string that runs over the pen to both `grips`. */
function createHangingBug(bugZ: number, grips: readonly Point[]): Object3D {
  const loopRadius = PEN.radius + 0.2;
  const strings = grips.map((grip) => {
    const side = Math.sign(grip[0]);
    const path: Point[] = [
      [0, 0, -loopRadius],
      [side * 0.15, side * 0.7 * loopRadius, -0.7 * loopRadius],
      [side * 0.3, side * loopRadius, 0],
      [side * GUIDE.topX, -0.3, bugZ + GUIDE.topZ],
      [side * GUIDE.bottomX, -0.3, bugZ + GUIDE.bottomZ],
      grip,
    ];
    return createCord(path, { ...STRING_STYLE, radius: 0.15, tension: 0 });
  });
  return createGroup(
    translateObject(createPen({ color: PEN_COLOR }), [0, -PEN.radius, 0]),
    ...strings,
    ...grips.map(createGrip),
    translateObject(createBug(), [0, STRAW.radius, bugZ]),
  );
}

/** Creates a hand that reaches `position` from the nearer side of the picture. */
function createSideHand(position: Point, color: string): Object3D {
  const side = Math.sign(position[0]);
  return createHand(position, { wristDirection: [side, 0, 0.3], facing: [0, side, 0], color });
}

function createHelperHands(): Object3D[] {
  return SIDES.map((side) => createSideHand([side * 5.5, 0, 0], skinTones.dark));
}

function createUprightScene(...objects: Object3D[]): IllustrationScene {
  return {
    objects: [
      placeObject(createGroup(...createHelperHands(), ...objects), { rotation: [90, 0, 0] }),
    ],
    viewpoint: [-0.15, 0.15, 1],
    hasGroundShadow: false,
  };
}

export const cover: Illustration = () =>
  createUprightScene(
    createHangingBug(9, [
      [-7, 0, 16.5],
      [7, 0, 15],
    ]),
    createArrow(
      [
        [6.5, 0, 11],
        [6.5, 0, 5.5],
      ],
      { color: palette.green },
    ),
  );

export const steps: Illustration[] = [
  () => ({
    objects: [
      createRectangularSheet(11, 13, {
        ...CARD_STYLE,
        color: lightenColor(CARD_STYLE.color, 0.35),
      }),
      createCutLine(closePath(convertToPoints(createOvalPoints(), CARD_TOP))),
      createBadge([3.2, CARD_TOP, -3.4], 'scissors'),
      createDimension([-4, 0, 7.8], [4, 0, 7.8], '8 cm'),
      createDimension([-7.8, 0, -5], [-7.8, 0, 5], '10 cm'),
    ],
    viewpoint: FLAT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBug(),
      placeObject(createPen({ color: PEN_COLOR }), { position: [7, 0, 0], rotation: [0, -105, 0] }),
    ],
    viewpoint: FLAT_VIEWPOINT,
  }),
  () => ({
    objects: [
      translateObject(createStraw(), [STRAW.length / 2, 0, 0]),
      ...[0, GUIDE.length].flatMap((x, index) => [
        createCutLine([
          [x + GUIDE.length, 0.8, -0.9],
          [x + GUIDE.length, 0.8, 1.4],
        ]),
        createDimension([x, 0, -1.6], [x + GUIDE.length, 0, -1.6], '4 cm', {
          labelOffsetPx: [index === 0 ? -35 : 35, -85],
        }),
      ]),
      createBadge([10.4, 0, -1.8], 'scissors'),
      createCord(
        createRange(0, STRAW.length, 61).map((x) => [x, 0.1, 5 + 1.6 * Math.sin(2 * x)]),
        STRING_STYLE,
      ),
      createDimension([0, 0, 8.2], [STRAW.length, 0, 8.2], '120 cm'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCard(),
      markNew(...createGuides()),
      createDimension([-GUIDE.topX, STRING_Y, -3.9], [GUIDE.topX, STRING_Y, -3.9], '2 cm', {
        labelOffsetPx: [0, -85],
      }),
      createDimension([-GUIDE.bottomX, STRING_Y, 1.4], [GUIDE.bottomX, STRING_Y, 1.4], '5 cm', {
        labelOffsetPx: [0, 85],
      }),
    ],
    viewpoint: FLAT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createCard(),
      ...createGuides(),
      markNew(createSlackString()),
      ...SIDES.map((side) =>
        createArrow([
          [side * 4.6, 0, -4],
          [side * 6.6, 0, 2],
        ]),
      ),
    ],
    viewpoint: FLAT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createCard(),
      ...createGuides(),
      createSlackString(),
      markNew(...SIDES.map((side) => createGrip([side * 5, STRING_Y, 7]))),
    ],
    viewpoint: FLAT_VIEWPOINT,
  }),
  () =>
    createUprightScene(
      createHangingBug(
        DROP_LENGTH - 7,
        SIDES.map((side) => [side * 2.8, 0, DROP_LENGTH]),
      ),
      createArrow([
        [7, 0, 14],
        [7, 0, 23],
      ]),
    ),
  () => {
    const grips: Point[] = [
      [-8, 0, DROP_LENGTH],
      [8, 0, DROP_LENGTH - 4],
    ];
    return createUprightScene(
      createHangingBug(12, grips),
      createArrow(
        [
          [6.5, 0, 16],
          [6.5, 0, 9],
        ],
        { color: palette.green },
      ),
      ...grips.flatMap((grip) => [
        createSideHand(grip, skinTones.medium),
        createArrow([addPoints(grip, [0, 0, 2.6]), addPoints(grip, [0, 0, 8.5])], {
          isDoubleEnded: true,
        }),
      ]),
    );
  },
];
