import type { Object3D } from 'three';
import {
  closePath,
  convertToPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDot,
  createExtrusion,
  createGroup,
  createHand,
  createLine,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createRotationArrow,
  createSheet,
  createTapeBridge,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point2 } from '../kit';
import {
  createPencil,
  mirrorObject,
  mirrorOutline,
  PENCIL,
  smoothOutline,
  translateObject,
} from '../parts';
import { createWritingPen } from './shared/writing-pen';

const CARD_SIZE = 7;
const CARD_STYLE = { stock: 'card', color: palette.white } as const;
const INK_HEIGHT = 0.12;
const HANDLE_LENGTH = 16;

function createStroke(outline: Point2[], color: string): Object3D {
  return createLine(convertToPoints(outline, INK_HEIGHT), { color, widthPx: 8 });
}

function createFishDrawing(): Object3D {
  const body = smoothOutline([
    [1.5, 0],
    [1, 0.65],
    [0.1, 0.8],
    [-0.8, 0.15],
  ]);
  const outline = mirrorOutline([...body, [-1.5, 0.7], [-1.3, 0]]);
  return createGroup(
    createExtrusion(outline, INK_HEIGHT, palette.orange),
    createDot([0.85, INK_HEIGHT, -0.15], { radius: 0.13 }),
  );
}

function createBowlDrawing(): Object3D {
  const waterline = createRange(-2.35, 2.35, 30).map((x): Point2 => [
    x,
    -1.5 + 0.12 * Math.sin(5 * x),
  ]);
  return createGroup(
    createStroke(waterline, palette.water),
    createStroke(
      closePath([...createArcPoints(2.8, -55, 65), ...createArcPoints(2.8, 115, 235)]),
      palette.blue,
    ),
  );
}

function createCard(...drawings: Object3D[]): Object3D {
  return createGroup(createRectangularSheet(CARD_SIZE, CARD_SIZE, CARD_STYLE), ...drawings);
}

function createCardPair(...secondDrawings: Object3D[]): Object3D[] {
  return [
    translateObject(createCard(createFishDrawing()), [-4.2, 0, 0]),
    translateObject(createCard(...secondDrawings), [4.2, 0, 0]),
  ];
}

function createHandle(): Object3D {
  return createGroup(
    placeObject(createPencil({ length: HANDLE_LENGTH, color: palette.red }), {
      position: [0, 0.08, HANDLE_LENGTH / 2 - 2.8],
      rotation: [0, 90, 0],
    }),
    ...[-0.2, 2.2].map((z) =>
      createTapeBridge(PENCIL.radius, { position: [0, 0.08, z], width: 1.5 }),
    ),
  );
}

function createFrontCard(...drawings: Object3D[]): Object3D {
  const edgeTape = createTapeStrip(
    [
      [3, 0.1, 0],
      [3.55, 0.1, 0],
      [3.55, -1.05, 0],
      [3, -1.05, 0],
    ],
    [0, 0, 1.8],
  );
  return translateObject(
    createGroup(createCard(...drawings), mirrorObject(edgeTape, 'x')),
    [0, 1, 0],
  );
}

function createUprightSpinner(): Object3D {
  const spinner = createGroup(
    createCard(),
    createHandle(),
    createFrontCard(createBowlDrawing(), createFishDrawing()),
  );
  return placeObject(spinner, { position: [0, HANDLE_LENGTH - 2.8, -0.5], rotation: [90, 0, 0] });
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(
      createGroup(
        createUprightSpinner(),
        createRotationArrow([0, 7, 0], 'y', 2.6, { startAngle: -130, endAngle: 130 }),
      ),
      { rotation: [0, 0, -42] },
    ),
  ],
  viewpoint: [0.25, 0.35, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createSheet(createRectanglePoints(17, 10, [1.5, -1.5]), CARD_STYLE),
      createCutLine(
        convertToPoints(
          [
            [7, 3.5],
            [7, -3.5],
            [-7, -3.5],
          ],
          INK_HEIGHT,
        ),
      ),
      createCutLine(
        convertToPoints(
          [
            [0, 3.5],
            [0, -3.5],
          ],
          INK_HEIGHT,
        ),
      ),
      createBadge([7, 0, -3.5], 'scissors'),
      createDimension([-7, 0, 5], [0, 0, 5], '7 cm'),
      createDimension([-9, 0, -3.5], [-9, 0, 3.5], '7 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [...createCardPair(), createWritingPen([-2.7, INK_HEIGHT, 0], { length: 9 })],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createCardPair(createBowlDrawing()),
      createWritingPen([7, INK_HEIGHT, 0], { length: 9 }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createCard(),
      markNew(createHandle()),
      createCurvedArrow([-8, 0, 0], [-3, 0.6, 0], [0, 2.4, 0]),
      translateObject(createCard(createBowlDrawing()), [9, 0, 0]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createCard(),
      createHandle(),
      markNew(createFrontCard(createBowlDrawing())),
      createCurvedArrow([9.5, 0, 0], [4.2, 1.6, 0], [0, 2.4, 0]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createUprightSpinner(),
      ...[-1, 1].map((side) =>
        createHand([-1.6 * side, 4, 0.4 * side], {
          pose: 'flat',
          wristDirection: [-1, -0.15, 0.1 * side],
          facing: [0, 0, -side],
          scale: 0.85,
        }),
      ),
      createArrow(
        [
          [2, 0.4, 0],
          [8, 0.4, 0],
        ],
        { isDoubleEnded: true },
      ),
      createRotationArrow([0, 18.6, 0], 'y', 3.4, {
        startAngle: -110,
        endAngle: 150,
        isDoubleEnded: true,
      }),
    ],
    viewpoint: [0.35, 0.7, 1],
    hasGroundShadow: false,
  }),
];
