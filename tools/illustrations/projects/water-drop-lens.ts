import type { Object3D } from 'three';
import {
  convertToPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createCirclePoints,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDrop,
  createGroup,
  createHand,
  createRectanglePoints,
  createRectangularSheet,
  createSheet,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point, SheetStyle } from '../kit';
import {
  createBook,
  createEllipsoid,
  createGloss,
  createPrintedText,
  createTorus,
  translateObject,
} from '../parts';
import { createCornerCutout } from './shared/corner-cutout';

const HANDLE = { length: 10, width: 4, foldLength: 3 };
const HANDLE_STYLE: SheetStyle = { stock: 'card', color: palette.pink };
const WINDOW_RADIUS = 1;
const DROP_RADIUS = 0.62;
const FILM_HEIGHT = 0.1;
const LIFT_HEIGHT = 0.5;
const PRINT_ROWS = [
  'k l m n o p q r s t u v w x y',
  'f g h i j k l m n o p q r s t',
  't u v w x y z a b c d e f g h',
];
const READING_VIEWPOINT: Point = [0.2, 1.7, 1];

function createFoldedHandle(): Object3D {
  const { length, width, foldLength } = HANDLE;
  const remainingLength = length - foldLength;
  return createGroup(
    createSheet(
      createRectanglePoints(remainingLength, width, [remainingLength / 2, 0]),
      HANDLE_STYLE,
    ),
    markNew(
      translateObject(createRectangularSheet(foldLength, width, HANDLE_STYLE), [
        foldLength / 2,
        0.12,
        0,
      ]),
    ),
  );
}

/** Creates the unfolded handle, with its window at the origin. */
function createHandle(): Object3D {
  const { length, width, foldLength } = HANDLE;
  return createSheet(createRectanglePoints(length, width, [length / 2 - foldLength, 0]), {
    ...HANDLE_STYLE,
    holes: [createCirclePoints(WINDOW_RADIUS)],
  });
}

function createTapedFilm(): Object3D {
  return createGroup(
    translateObject(createRectangularSheet(4, 4, { stock: 'film' }), [0, FILM_HEIGHT, 0]),
    ...[-2.1, 2.1].map((x) =>
      createTapePatch({ width: 1.3, position: [x, FILM_HEIGHT + 0.04, 0], rotation: [0, 90, 0] }),
    ),
  );
}

/** Creates the drop on the window, with the magnified letter that shows through it. */
function createLensDrop(): Object3D {
  const height = 0.3;
  const surface = createGloss(palette.sky);
  return createGroup(
    createEllipsoid([DROP_RADIUS, height, DROP_RADIUS], [0, FILM_HEIGHT, 0], surface),
    createTorus(DROP_RADIUS, 0.03, FILM_HEIGHT + 0.04, palette.water),
    placeObject(createPrintedText('a', 1.3), {
      position: [0.03, FILM_HEIGHT + height + 0.01, 0],
      rotation: [-90, 0, 0],
    }),
  );
}

/** Creates a small book whose printed cover is at y = 0. */
function createPrintedBook(): Object3D {
  const rows = [...PRINT_ROWS, ...PRINT_ROWS, ...PRINT_ROWS].map((text, index) =>
    placeObject(createPrintedText(text, 0.5), {
      position: [0, -0.01, (index - 5) * 0.85],
      rotation: [-90, 0, 0],
    }),
  );
  return createGroup(
    placeObject(createBook({ color: palette.teal }), {
      position: [0, -1.3, -0.8],
      rotation: [0, 90, 0],
      scale: [0.5, 0.4, 0.66],
    }),
    translateObject(createRectangularSheet(7.4, 8.2), [0, -0.09, -0.8]),
    ...rows,
  );
}

function createRaisedLens(): Object3D {
  return translateObject(createGroup(createHandle(), createTapedFilm(), createLensDrop()), [
    0,
    LIFT_HEIGHT,
    0.25,
  ]);
}

export const cover: Illustration = () => ({
  objects: [createPrintedBook(), createRaisedLens()],
  viewpoint: READING_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [createCornerCutout(HANDLE.length, HANDLE.width, HANDLE_STYLE)],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createFoldedHandle(),
      createCutLine(convertToPoints(createArcPoints(WINDOW_RADIUS, -90, 90), 0.22)),
      createBadge([1.9, 0.2, 0], 'scissors'),
      createCurvedArrow([-1.6, 0, -2.4], [2, 0.3, -2.4], [0, 1.6, 0]),
      createDimension([-0.4, 0.2, -1], [-0.4, 0.2, 1], '2 cm', { labelOffsetPx: [-110, 0] }),
      createDimension([0, 0, 2.8], [HANDLE.foldLength, 0, 2.8], '3 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({ objects: [createCornerCutout(4, 4, { stock: 'film' })], viewpoint: viewpoints.high }),
  () => ({ objects: [createHandle(), markNew(createTapedFilm())], viewpoint: viewpoints.high }),
  () => ({
    objects: [
      createPrintedBook(),
      markNew(createGroup(createHandle(), createTapedFilm())),
      createArrow([
        [9.6, 0, 0],
        [7.4, 0, 0],
      ]),
    ],
    viewpoint: READING_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPrintedBook(),
      createHandle(),
      createTapedFilm(),
      markNew(createDrop([0, 2.2, 0])),
      createHand([0, 3.6, 0], { pose: 'point', wristDirection: [1, 0.6, -0.3], scale: 0.7 }),
      createArrow([
        [-1, 3.4, 0],
        [-1, 1, 0],
      ]),
    ],
    viewpoint: [0.2, 0.9, 1],
  }),
  () => ({
    objects: [
      createPrintedBook(),
      createRaisedLens(),
      createHand([6.2, LIFT_HEIGHT, 0.6], { wristDirection: [1, 0.1, 0.2], scale: 0.6 }),
      createArrow([
        [4, 0.8, 0.6],
        [4, 4.6, 0.6],
      ]),
      createBadge([0, 1, -0.5], 'eye', [0, -190]),
    ],
    viewpoint: READING_VIEWPOINT,
  }),
];
