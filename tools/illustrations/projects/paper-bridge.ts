import type { Object3D } from 'three';
import {
  createArrow,
  createBentSheet,
  createCurvedArrow,
  createDimension,
  createFoldLine,
  createGroup,
  createRange,
  listAdjacentPairs,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import { BOOK, createBookStack, createCoin, translateObject } from '../parts';
import { createCoinStack } from './shared/coin-stack';

// Alternate folds have different tones, because the lighting alone barely separates them.
const FOLD_COLORS = ['#C9C6E0', palette.paper];
const PAPER_LENGTH = 28;
const PAPER_WIDTH = 20;
const FOLD_WIDTH = 2;
const PLEAT_HEIGHT = 1.65;
const PLEAT_PITCH = 2.3;
const SPAN = 15;
const DECK_HEIGHT = 2 * BOOK.thickness + 0.05;
const END_VIEWPOINT: Point = [1, 0.8, 0.4];

function createSupports(): Object3D[] {
  return [-1, 1].map((side) =>
    placeObject(createBookStack({ count: 2 }), {
      position: [(side * (SPAN + BOOK.width)) / 2, 0, 0],
      rotation: [0, 90 * side, 0],
    }),
  );
}

/** Creates a full-length sheet along X whose cross-section is `profile`. */
function createFoldedPaper(profile: Point2[], color?: string): Object3D {
  return placeObject(createBentSheet(profile, PAPER_LENGTH, { color }), { rotation: [0, -90, 0] });
}

function createDeck(height: number): Object3D {
  const foldCount = PAPER_WIDTH / FOLD_WIDTH;
  const halfWidth = (foldCount * PLEAT_PITCH) / 4;
  const profile = createRange(-halfWidth, halfWidth, foldCount + 1).map((z, index): Point2 => [
    z,
    height + (index % 2) * PLEAT_HEIGHT,
  ]);
  return createGroup(
    ...listAdjacentPairs(profile).map((fold, index) =>
      createFoldedPaper(fold, FOLD_COLORS[index % 2]),
    ),
  );
}

/** Creates a stack of coins that rests on two adjacent ridges. */
function createLoad(x: number, coinCount: number): Object3D {
  return translateObject(createCoinStack(coinCount), [
    x,
    DECK_HEIGHT + PLEAT_HEIGHT,
    PLEAT_PITCH / 2,
  ]);
}

function createSaggingSheet(): Object3D {
  const profile = createRange(-11.5, 11.5, 41).map((x): Point2 => [
    x,
    0.1 + (Math.hypot(x, 3) - 3) * 1.19,
  ]);
  return createBentSheet(profile, PAPER_WIDTH);
}

export const cover: Illustration = () => ({
  objects: [...createSupports(), createDeck(DECK_HEIGHT), createLoad(-1.5, 5), createLoad(1.5, 5)],
  viewpoint: [0.8, 0.6, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(...createSupports()),
      createDimension([-SPAN / 2, 0, 11], [SPAN / 2, 0, 11], '15 cm'),
    ],
    viewpoint: [0.3, 0.62, 1],
  }),
  () => ({
    objects: [
      ...createSupports(),
      createSaggingSheet(),
      markNew(translateObject(createCoin(), [0, 0.4, 3])),
      createArrow([
        [0, 9, 3],
        [0, 2.2, 3],
      ]),
    ],
    viewpoint: [0.2, 0.62, 1],
  }),
  () => ({
    objects: [
      createFoldedPaper([
        [-10, 0],
        [8, 0],
      ]),
      markNew(
        createFoldedPaper(
          [
            [8, 0],
            [7.4, 1.9],
          ],
          FOLD_COLORS[0],
        ),
      ),
      ...createRange(-8, 6, 8).map((z) =>
        createFoldLine([
          [-14, 0.03, z],
          [14, 0.03, z],
        ]),
      ),
      createCurvedArrow([8, 1.5, 11.5], [8, 1, 4.5], [0, 3, 0]),
      createDimension([15.5, 0, 6], [15.5, 0, 8], '2 cm', { labelOffsetPx: [60, 90] }),
    ],
    viewpoint: END_VIEWPOINT,
  }),
  () => ({
    objects: [
      markNew(createDeck(0)),
      ...[-1, 1].map((side) =>
        createArrow([
          [12, 0.6, 11 * side],
          [12, 0.6, 6.6 * side],
        ]),
      ),
    ],
    viewpoint: END_VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createSupports(),
      markNew(createDeck(DECK_HEIGHT)),
      ...[-11, 11].map((x) =>
        createArrow([
          [x, 15, 0],
          [x, 9, 0],
        ]),
      ),
    ],
  }),
  () => ({
    objects: [
      ...createSupports(),
      createDeck(DECK_HEIGHT),
      markNew(createLoad(0, 4), translateObject(createCoin(), [0, 15, PLEAT_PITCH / 2])),
      createArrow([
        [0, 13.6, PLEAT_PITCH / 2],
        [0, 9.6, PLEAT_PITCH / 2],
      ]),
    ],
    closeUp: { center: [0, 6.5, 0], radius: 12 },
  }),
];
