import type { Object3D } from 'three';
import {
  addPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createBandWrap,
  createCord,
  createCurvedSheet,
  createCutLine,
  createDimension,
  createGroup,
  createKnot,
  createLabel,
  createRange,
  createRingPoints,
  createRotationArrow,
  interpolatePoints,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { CordStyle, Illustration, Point } from '../kit';
import {
  BOOK,
  createBookStack,
  createPaperClip,
  createPaperCup,
  createStringRoll,
  CUP,
  getCupRadius,
  translateObject,
} from '../parts';
import { CHAIR, createChair } from './shared/chair';

const LINE_STYLE: CordStyle = { color: palette.orange, radius: 0.12 };
const ROOM_LINE_STYLE: CordStyle = { ...LINE_STYLE, radius: 0.45 };
/** Height above the cup's base at which the line passes through the clips. */
const LOOP_HEIGHT = 10.4;
const SLOPE_ANGLE = 28;
const HIGH_ANCHOR: Point = [0, 65, 0];
const LOW_ANCHOR: Point = [116, 3, 0];
// At its real size, the cup is illegible beside a chair.
const ROOM_CUP_SCALE = 1.8;
const CLIP_VIEWPOINT: Point = [1, 0.5, 0.6];
const ROOM_VIEWPOINT: Point = [0.3, 0.25, 1];

/** Creates a taped clip on the +X side of the rim, turned by `angle` about the cup's axis. */
function createSlider(angle: number): Object3D {
  const tapeRows = [7.2, 8.5].map((y) =>
    createArcPoints(getCupRadius(y) + 0.05, -32, 32).map(([x, z]): Point => [
      x + 0.32 * Math.exp(-(z ** 4)),
      y,
      z,
    ]),
  );
  const slider = createGroup(
    placeObject(createPaperClip({ color: palette.blue }), {
      position: [4.02, CUP.height, 0],
      rotation: [0, 0, 83],
    }),
    createCurvedSheet(tapeRows, { stock: 'card', color: palette.tape }),
  );
  return placeObject(slider, { rotation: [0, angle, 0] });
}

function createCarrier(): Object3D {
  return createGroup(createPaperCup(), createSlider(0), createSlider(180));
}

function createHangingCarrier(position: Point, scale = 1): Object3D {
  return placeObject(translateObject(createCarrier(), [0, -LOOP_HEIGHT, 0]), {
    position,
    rotation: [0, 0, -SLOPE_ANGLE],
    scale,
  });
}

/** Creates a chair that faces -X, with its near back post on the Y axis. */
function createAnchorChair(): Object3D {
  return placeObject(createChair(), {
    position: [-CHAIR.legOffset, 0, -CHAIR.legOffset],
    rotation: [0, -90, 0],
  });
}

function createHighKnot(): Object3D {
  return createGroup(
    createCord(createRingPoints(HIGH_ANCHOR, 'y', 2.6), ROOM_LINE_STYLE),
    createKnot(addPoints(HIGH_ANCHOR, [3, -1, 0]), { ...ROOM_LINE_STYLE, radius: 0.6 }),
  );
}

function createAnchorBooks(): Object3D {
  const books = createGroup(
    createBookStack({ count: 4 }),
    createBandWrap(BOOK.thickness, BOOK.width, {
      ...ROOM_LINE_STYLE,
      turnCount: 1,
      position: [-7, BOOK.thickness / 2, 0],
    }),
  );
  return translateObject(books, [LOW_ANCHOR[0] + BOOK.length / 2, 0, 0]);
}

function createTautLine(): Object3D {
  return createGroup(
    createAnchorChair(),
    createHighKnot(),
    createCord([HIGH_ANCHOR, LOW_ANCHOR], ROOM_LINE_STYLE),
  );
}

function getLinePoint(ratio: number): Point {
  return interpolatePoints(HIGH_ANCHOR, LOW_ANCHOR, ratio);
}

export const cover: Illustration = () => ({
  objects: [
    createHangingCarrier([0, 0, 0]),
    placeObject(
      createCord(
        [
          [-10, 0, 0],
          [13, 0, 0],
        ],
        LINE_STYLE,
      ),
      { rotation: [0, 0, -SLOPE_ANGLE] },
    ),
  ],
  viewpoint: [0.55, 0.15, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({ objects: [createPaperCup(), markNew(createSlider(0))], viewpoint: CLIP_VIEWPOINT }),
  () => ({
    objects: [
      createPaperCup(),
      createSlider(180),
      markNew(createSlider(0)),
      createRotationArrow([0, 1.5, 0], 'y', 4.8, { startAngle: -20, endAngle: 140 }),
    ],
    viewpoint: CLIP_VIEWPOINT,
  }),
  () => ({
    objects: [
      translateObject(createStringRoll({ color: palette.orange }), [-8, 0, 0.6]),
      createCord(
        [
          [-3, 0.17, 0],
          ...createRange(0, 20, 61).map((x): Point => [x, 0.2, Math.min(x, 4) * Math.sin(1.4 * x)]),
        ],
        { ...LINE_STYLE, radius: 0.17 },
      ),
      createCutLine([
        [0, 0.4, -2],
        [0, 0.4, 2],
      ]),
      createBadge([0, 0.4, -3.8], 'scissors'),
      createDimension([0, 0, 6.5], [20, 0, 6.5], '2 m'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createCarrier(),
      markNew(
        createCord(
          [
            [-11, 8.5, 0],
            [-7, 10.1, 0],
            [-4, LOOP_HEIGHT, 0],
            [4, LOOP_HEIGHT, 0],
            [9, LOOP_HEIGHT, 0],
          ],
          LINE_STYLE,
        ),
      ),
      createArrow([
        [-3, 12.4, 0],
        [7, 12.4, 0],
      ]),
    ],
    viewpoint: [0.9, 0.4, 1],
  }),
  () => ({
    objects: [
      createAnchorChair(),
      markNew(createHighKnot()),
      createCord(
        [
          HIGH_ANCHOR,
          [8, 54, 0],
          [26, 26, 0],
          [43, 18.7, 0],
          [57, 18.7, 0],
          [68, 3, 0],
          [84, 0.5, 0],
        ],
        ROOM_LINE_STYLE,
      ),
      placeObject(createCarrier(), { position: [50, 0, 0], scale: ROOM_CUP_SCALE }),
      createDimension([0, 0, 0], HIGH_ANCHOR, '65 cm', { offset: [-48, 0, 14] }),
      createLabel(addPoints(HIGH_ANCHOR, [6, 0, 0]), 'Knot', [200, -30]),
    ],
    viewpoint: ROOM_VIEWPOINT,
  }),
  () => ({
    objects: [
      createTautLine(),
      markNew(createAnchorBooks()),
      createHangingCarrier(getLinePoint(0.74), ROOM_CUP_SCALE),
      createArrow([
        [114, 22, 0],
        [138, 22, 0],
      ]),
    ],
    viewpoint: ROOM_VIEWPOINT,
  }),
  () => ({
    objects: [
      createTautLine(),
      createAnchorBooks(),
      markNew(createHangingCarrier(getLinePoint(0.25), ROOM_CUP_SCALE)),
      translateObject(createArrow([getLinePoint(0.35), getLinePoint(0.75)]), [0, 9, 0]),
    ],
    viewpoint: ROOM_VIEWPOINT,
  }),
];
