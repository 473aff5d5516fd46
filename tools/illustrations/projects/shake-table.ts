import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createBandWrap,
  createDimension,
  createFoldLine,
  createGroup,
  createHand,
  createRectanglePoints,
  createRectangularSheet,
  createRod,
  createSheet,
  createTapeStrip,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  rotateAboutHinge,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point, SheetStyle } from '../kit';
import { createMarker, MARKER, mirrorObject, translateObject } from '../parts';
import { createMeasuredSheet } from './shared/measured-sheet';

const CARDBOARD_STYLE = { stock: 'cardboard' } as const;
// The towers have their own color, so that they stand out against the boards.
const TOWER_CARDBOARD_STYLE = { ...CARDBOARD_STYLE, color: palette.teal };
const BOARD = { length: 20, width: 10, thickness: sheetStocks.cardboard.thickness };
const STRIP = { length: 28, width: 4 };
const LEG_LENGTH = STRIP.length / 2;
const DECK_HEIGHT = 2 * BOARD.thickness + 2 * MARKER.radius;
const BAND_X_POSITIONS = [-7, 7];
const ROLLER_X_POSITIONS = [-5, 5];
const NARROW_BASE = 2;
const WIDE_BASE = 8;
const NARROW_POSITION: Point = [-3.8, DECK_HEIGHT, 2.5];
const WIDE_POSITION: Point = [2, DECK_HEIGHT, -2.5];
const VIEWPOINT: Point = [0.42, 0.45, 1];

function createBoard(topHeight: number): Object3D {
  return translateObject(createRectangularSheet(BOARD.length, BOARD.width, CARDBOARD_STYLE), [
    0,
    topHeight - BOARD.thickness,
    0,
  ]);
}

function createBoards(stackHeight: number): Object3D[] {
  return [BOARD.thickness, stackHeight].map(createBoard);
}

function createBands(stackHeight: number): Object3D[] {
  return BAND_X_POSITIONS.map((x) =>
    createBandWrap(stackHeight, BOARD.width, {
      radius: 0.14,
      turnCount: 1,
      position: [x, stackHeight / 2, 0],
    }),
  );
}

function createRollers(): Object3D[] {
  return ROLLER_X_POSITIONS.map((x) =>
    placeObject(createMarker({ color: x < 0 ? palette.blue : palette.pink, hasCap: true }), {
      position: [x, BOARD.thickness, 1.5],
      rotation: [0, -90, 0],
    }),
  );
}

function createPlatform(): Object3D {
  return createGroup(...createBoards(DECK_HEIGHT), ...createBands(DECK_HEIGHT), ...createRollers());
}

function createBaseTapes(): Object3D[] {
  const y = BOARD.thickness + 0.04;
  return [-1, 1].map((side) =>
    createTapeStrip(
      [
        [side * 8, y, 3],
        [side * 10.05, y, 3],
        [side * 10.3, 0, 3],
        [side * 13, 0, 3],
      ],
      [0, 0, 2],
    ),
  );
}

/** Creates a folded strip that stands on the origin with its feet `baseWidth` apart along X. */
function createFrame(baseWidth: number): Object3D {
  const footX = baseWidth / 2 - BOARD.thickness;
  const leg = createSheet(
    createRectanglePoints(LEG_LENGTH, STRIP.width, [LEG_LENGTH / 2, 0]),
    TOWER_CARDBOARD_STYLE,
  );
  const angle = Math.acos(footX / LEG_LENGTH);
  const ridgeY = LEG_LENGTH * Math.sin(angle);
  return createGroup(
    mirrorObject(
      placeObject(leg, { position: [-footX, 0, 0], rotation: [0, 0, MathUtils.radToDeg(angle)] }),
      'x',
    ),
    createRod(
      [0, ridgeY, 0.02 - STRIP.width / 2],
      [0, ridgeY, STRIP.width / 2 - 0.02],
      BOARD.thickness,
      TOWER_CARDBOARD_STYLE.color,
    ),
  );
}

function createFootTape(baseWidth: number): Object3D {
  const footX = baseWidth / 2 + 0.08;
  const topX = footX * (1 - 2.6 / LEG_LENGTH) + 0.08;
  return createTapeStrip(
    [
      [-topX, 2.6, 0.6],
      [-footX, 0.05, 0.6],
      [footX, 0.05, 0.6],
      [topX, 2.6, 0.6],
    ],
    [0, 0, 2],
  );
}

function createTower(baseWidth: number, position: Point, tilt = 0): Object3D {
  const tower = createGroup(createFrame(baseWidth), createFootTape(baseWidth));
  return translateObject(
    rotateAboutHinge(tower, [-baseWidth / 2, 0, 0], [-baseWidth / 2, 0, 1], tilt),
    position,
  );
}

function createShakingTable(): Object3D {
  return createGroup(
    createPlatform(),
    ...createBaseTapes(),
    createTower(NARROW_BASE, NARROW_POSITION, 20),
    createTower(WIDE_BASE, WIDE_POSITION),
    createArrow(
      [
        [8, 10.5, -2],
        [15, 10.5, -2],
      ],
      { isDoubleEnded: true },
    ),
  );
}

/** Creates two equal cardboard rectangles, the nearer one with its dimensions. */
function createCutPair(length: number, width: number, style: SheetStyle): Object3D[] {
  return [
    createMeasuredSheet(length, width, style),
    markNew(translateObject(createRectangularSheet(length, width, style), [0, 0, -width - 2])),
    createBadge([length / 2 + 2.4, 0, -width / 2 - 1], 'scissors'),
  ];
}

export const cover: Illustration = () => ({
  objects: [createShakingTable()],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: createCutPair(BOARD.length, BOARD.width, CARDBOARD_STYLE),
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createBoards(2 * BOARD.thickness),
      markNew(...createBands(2 * BOARD.thickness)),
      ...[-10, 7].map((x) =>
        createDimension([x, 0, 6.6], [x + 3, 0, 6.6], '3 cm', { labelOffsetPx: [0, 85] }),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createBoard(BOARD.thickness),
      makeTranslucent(createBoard(DECK_HEIGHT), 0.25),
      ...createBands(DECK_HEIGHT),
      markNew(...createRollers()),
      ...ROLLER_X_POSITIONS.map((x) =>
        createArrow([
          [x, 1, 15],
          [x, 1, 9.6],
        ]),
      ),
      createDimension([5, DECK_HEIGHT, -7], [10, DECK_HEIGHT, -7], '5 cm', {
        labelOffsetPx: [0, -85],
      }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({ objects: [createPlatform(), markNew(...createBaseTapes())], viewpoint: VIEWPOINT }),
  () => ({
    objects: createCutPair(STRIP.length, STRIP.width, TOWER_CARDBOARD_STYLE),
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createRectangularSheet(STRIP.length, STRIP.width, TOWER_CARDBOARD_STYLE),
      createFoldLine([
        [0, BOARD.thickness, -STRIP.width],
        [0, BOARD.thickness, STRIP.width],
      ]),
      createArrow([
        [0, 1.6, 0],
        [0, 7, 0],
      ]),
      createDimension([-LEG_LENGTH, 0, 6], [0, 0, 6], '14 cm'),
      markNew(translateObject(createFrame(WIDE_BASE), [6, 0, -9])),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [NARROW_BASE, WIDE_BASE].map((baseWidth, index) =>
      translateObject(
        createGroup(
          createFrame(baseWidth),
          markNew(createFootTape(baseWidth)),
          createDimension([-baseWidth / 2, -0.9, 2], [baseWidth / 2, -0.9, 2], `${baseWidth} cm`, {
            labelOffsetPx: [0, 80],
          }),
        ),
        [12 * index, 0, -4 * index],
      ),
    ),
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createPlatform(),
      ...createBaseTapes(),
      markNew(createTower(NARROW_BASE, NARROW_POSITION), createTower(WIDE_BASE, WIDE_POSITION)),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createShakingTable(),
      createHand([9.4, DECK_HEIGHT - 0.1, -1], { wristDirection: [1, 0.15, 0] }),
    ],
    viewpoint: VIEWPOINT,
  }),
];
