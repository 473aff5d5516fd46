import type { Object3D } from 'three';
import {
  convertToPoints,
  createArrow,
  createBadge,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDot,
  createExtrusion,
  createGroup,
  createHand,
  createLabel,
  createLine,
  createPenLine,
  createRectanglePoints,
  createSheet,
  createTapePatch,
  markNew,
  mixColors,
  palette,
  placeObject,
  rotateAboutHinge,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import { COIN, createCoin, mirrorObject, smoothOutline, translateObject } from '../parts';

// The beak is at the origin and the tail points to +Z. Outlines describe the half at +X.
const CARD_STYLE = { stock: 'card', color: palette.teal } as const;
const STENCIL_STYLE = { stock: 'card', color: palette.orange } as const;
const HEAD_OUTLINE: Point2[] = [
  [0, 0],
  [0.4, 0.8],
  [0.95, 1.2],
  [1.2, 2],
];
const WING_OUTLINE = smoothOutline([
  [1.2, 2],
  [3.5, 1.4],
  [5.4, -1],
  [6.2, -3.2],
  [7.6, -4],
  [8.8, -3],
  [9, -0.5],
  [7.5, 2.6],
  [4.5, 4.4],
  [1.2, 4.9],
]);
const TAIL_OUTLINE: Point2[] = [
  [1.2, 4.9],
  [0.9, 5.8],
  [2.2, 8],
  [0, 7.3],
];
const HALF_OUTLINE = [...HEAD_OUTLINE, ...WING_OUTLINE.slice(1, -1), ...TAIL_OUTLINE];
const MARK_HEIGHT = 0.1;
/** Two 3 g coins here put the center of mass of a 1.6 g card at the beak. */
const COIN_CENTER: Point2 = [7.2, -0.6];
const DROOP_ANGLE = 22;
const FLIGHT_VIEWPOINT: Point = [0.7, 1, -1];

function createWeight(): Object3D {
  const weight = createGroup(
    createCoin({ color: palette.steel }),
    createTapePatch({
      position: [0, COIN.thickness + 0.04, 0],
      rotation: [0, 90, 0],
      length: 3.8,
      width: 1.1,
    }),
  );
  return translateObject(weight, [COIN_CENTER[0], MARK_HEIGHT, COIN_CENTER[1]]);
}

function createFace(): Object3D {
  return createGroup(
    createExtrusion(
      [
        [0, 0],
        [0.4, 0.8],
        [-0.4, 0.8],
      ],
      MARK_HEIGHT,
      palette.orange,
    ),
    ...[-0.5, 0.5].map((x) => createDot([x, MARK_HEIGHT, 1.5], { radius: 0.17 })),
  );
}

function createBird(droopAngle: number, ...wingAttachments: Object3D[]): Object3D {
  const rightSide = [...HEAD_OUTLINE, ...TAIL_OUTLINE];
  const leftSide = rightSide
    .slice(1, -1)
    .toReversed()
    .map(([x, z]): Point2 => [-x, z]);
  const wing = createGroup(createSheet(WING_OUTLINE, CARD_STYLE), ...wingAttachments);
  return createGroup(
    createSheet([...rightSide, ...leftSide], CARD_STYLE),
    mirrorObject(rotateAboutHinge(wing, [1.2, 0, 0], [1.2, 0, 1], -droopAngle), 'x'),
  );
}

function createFinishedBird(): Object3D {
  const featherLines = [0, 0.8].map((offset) =>
    createPenLine(
      convertToPoints(
        smoothOutline([
          [2.6, 2.9 + offset],
          [5.4 + offset, 1.2 + offset],
          [7.1 + offset, -2.4],
        ]),
        MARK_HEIGHT,
      ),
      palette.white,
    ),
  );
  return createGroup(
    createBird(DROOP_ANGLE, placeObject(createWeight(), { scale: [1, -1, 1] }), ...featherLines),
    createFace(),
  );
}

function createBalancedBird(): Object3D[] {
  return [
    createFinishedBird(),
    createHand([0.3, -0.35, 0.5], {
      pose: 'point',
      wristDirection: [-0.55, -0.3, -0.8],
      facing: FLIGHT_VIEWPOINT,
      scale: 0.8,
    }),
  ];
}

function createCardSheet(): Object3D {
  return createSheet(createRectanglePoints(21, 15, [0, 2]), {
    ...CARD_STYLE,
    color: mixColors(CARD_STYLE.color, palette.white, 0.4),
  });
}

export const cover: Illustration = () => ({
  objects: createBalancedBird(),
  viewpoint: FLIGHT_VIEWPOINT,
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createSheet(createRectanglePoints(9, 12, [4.5, 2]), {
        ...STENCIL_STYLE,
        color: mixColors(STENCIL_STYLE.color, palette.white, 0.55),
      }),
      translateObject(createSheet(HALF_OUTLINE, STENCIL_STYLE), [0, 0.02, 0]),
      createCutLine(convertToPoints(HALF_OUTLINE, MARK_HEIGHT)),
      createBadge([6.5, 0, 6.2], 'scissors'),
      createDimension([0, 0, 9.2], [9, 0, 9.2], '9 cm'),
      createDimension([11.2, 0, -4], [11.2, 0, 8], '12 cm'),
      createDimension([-2, 0, -4], [-2, 0, 0], '4 cm'),
      createDimension([3.5, 0.2, 1.4], [5, 0.2, 4.2], '3 cm', { labelOffsetPx: [150, -80] }),
      createLabel([0, 0, 0], 'Beak', [-170, 130]),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCardSheet(),
      createPenLine(convertToPoints(HALF_OUTLINE, MARK_HEIGHT)),
      markNew(
        placeObject(createSheet(HALF_OUTLINE, STENCIL_STYLE), {
          position: [0, MARK_HEIGHT, 0],
          scale: [-1, 1, 1],
        }),
      ),
      createCurvedArrow([4, 0, -1.6], [-4, 0, -1.6], [0, 0, -2]),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCardSheet(),
      translateObject(createBird(0), [0, 0.02, 0]),
      mirrorObject(createCutLine(convertToPoints(HALF_OUTLINE, 0.2)), 'x'),
      createBadge([6.5, 0, 6.5], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createBird(0, markNew(createWeight())),
      createLine(
        [
          [-10.5, 0.1, 0],
          [10.5, 0.1, 0],
        ],
        { color: palette.gray, widthPx: 4, dashPx: [12, 12] },
      ),
      createLabel([0, 0, 0], 'Beak', [0, -120]),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createFinishedBird(),
      mirrorObject(createCurvedArrow([9, 1.6, 0], [10.2, -3, 0], [0.7, 0.2, 0]), 'x'),
    ],
    viewpoint: [0.15, 0.6, -1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      ...createBalancedBird(),
      createArrow([
        [0, 4.6, -1.4],
        [0, 0.9, -0.4],
      ]),
    ],
    viewpoint: FLIGHT_VIEWPOINT,
    hasGroundShadow: false,
  }),
];
