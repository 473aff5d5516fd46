import type { Object3D } from 'three';
import {
  createArrow,
  createGroup,
  createHand,
  createRectangularSheet,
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
import { createCornerCutout } from './shared/corner-cutout';
import { createDiagonalLines } from './shared/diagonals';

const VIEWPOINT: Point = [0.3, 0.5, 1];
const CARD_SIZE = 10;
const CARD_THICKNESS = sheetStocks.card.thickness;
const CARD_STYLE = { stock: 'card', color: lightenColor(palette.green, 0.3) } as const;

function createCard(position: Point): Object3D {
  const diagonals = createDiagonalLines(CARD_SIZE / 2, CARD_THICKNESS);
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
    objects: [createCornerCutout(CARD_SIZE, CARD_SIZE, CARD_STYLE)],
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
