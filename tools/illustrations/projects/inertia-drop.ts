import type { Object3D } from 'three';
import {
  convertToPoints,
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createPenLine,
  createRectanglePoints,
  createRectangularSheet,
  createSheet,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createCoin,
  createPen,
  createPlasticCup,
  CUP,
  getCupRadius,
  lightenColor,
  translateObject,
} from '../parts';

const VIEWPOINT: Point = [0.3, 0.5, 1];
const CARD_SIZE = 10;
const CARD_THICKNESS = sheetStocks.card.thickness;
const CARD_STYLE = { stock: 'card', color: lightenColor(palette.green, 0.3) } as const;

function createCard(position: Point): Object3D {
  const corner = CARD_SIZE / 2;
  const diagonals = [-corner, corner].map((z) =>
    createPenLine([
      [-corner, CARD_THICKNESS, z],
      [corner, CARD_THICKNESS, -z],
    ]),
  );
  return translateObject(
    createGroup(createRectangularSheet(CARD_SIZE, CARD_SIZE, CARD_STYLE), ...diagonals),
    position,
  );
}

function createAnchorStrips(): Object3D[] {
  return [-1, 1].map((side) =>
    createTapeStrip(
      [
        [side * (getCupRadius(3.5) + 0.08), 3.5, 0],
        [side * (CUP.bottomRadius + 0.1), 0.05, 0],
        [side * 6.5, 0.05, 0],
      ],
      [0, 0, 1.8],
    ),
  );
}

function createTapedCup(): Object3D {
  return createGroup(createPlasticCup(), ...createAnchorStrips());
}

function createFallingCoin(height: number): Object3D {
  return placeObject(createCoin(), { position: [0, height, 0], rotation: [25, 0, -10] });
}

function createFlickingHand(): Object3D {
  return createHand([-3.6, CUP.height + 0.5, 0], {
    pose: 'point',
    wristDirection: [-1, 0.1, 0],
    color: skinTones.dark,
  });
}

export const cover: Illustration = () => ({
  objects: [
    createTapedCup(),
    createCard([9.5, CUP.height + 0.1, 0]),
    createFallingCoin(8),
    createFlickingHand(),
  ],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createSheet(createRectanglePoints(17, 13, [3.5, -1.5]), CARD_STYLE),
      createCutLine(
        convertToPoints(createRectanglePoints(CARD_SIZE, CARD_SIZE).slice(0, 3), CARD_THICKNESS),
      ),
      createBadge([5, CARD_THICKNESS, -5], 'scissors'),
      createDimension([-5, 0, 6.6], [5, 0, 6.6], '10 cm'),
      createDimension([-7.6, 0, -5], [-7.6, 0, 5], '10 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createCard([0, 0, 0]),
      placeObject(createPen(), { position: [8, 0, 0], rotation: [0, -100, 0] }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({ objects: [createPlasticCup(), markNew(...createAnchorStrips())], viewpoint: VIEWPOINT }),
  () => ({
    objects: [
      createTapedCup(),
      markNew(
        createCard([0, CUP.height + 0.06, 0]),
        translateObject(createCoin(), [0, CUP.height + 0.2, 0]),
      ),
      createArrow([
        [0, CUP.height + 5, 0],
        [0, CUP.height + 1.5, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createTapedCup(),
      createCard([11, CUP.height + 0.1, 0]),
      markNew(createFallingCoin(8.4)),
      createFlickingHand(),
      createArrow([
        [7, CUP.height + 4, 0],
        [15, CUP.height + 4, 0],
      ]),
      createArrow([
        [0, 6, 0],
        [0, 1, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
