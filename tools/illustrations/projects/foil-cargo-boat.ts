import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  addPoints,
  closePath,
  convertToPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createCurvedArrow,
  createCurvedSheet,
  createCutLine,
  createDimension,
  createFoldLine,
  createGroup,
  createLine,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createSheet,
  markNew,
  palette,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import {
  COIN,
  createBasin,
  createCoin,
  createCylinder,
  repeatAroundY,
  translateObject,
} from '../parts';
import { createCoinStack } from './shared/coin-stack';

const FOIL_STYLE = { stock: 'foil' } as const;
const HALF_FLOOR = 2.5;
const WALL_HEIGHT = 2;
const HALF_SHEET = HALF_FLOOR + WALL_HEIGHT;
const WATER_LEVEL = 4;

/** Wall angle in degrees, and the sheet's corner relative to the floor's corner at +X, +Z. */
const FOLD_STAGES = {
  raised: { angle: 55, cornerOffset: [1.83, 1.16, 1.83] },
  pinched: { angle: 86, cornerOffset: [1.48, 1.9, 1.48] },
  finished: { angle: 88, cornerOffset: [0.3, 2, -1.95] },
} satisfies Record<string, { angle: number; cornerOffset: Point }>;

function createHull(stage: keyof typeof FOLD_STAGES, { hasNewCorners = false } = {}): Object3D {
  const { angle, cornerOffset } = FOLD_STAGES[stage];
  const reach = HALF_FLOOR + WALL_HEIGHT * Math.cos(MathUtils.degToRad(angle));
  const height = WALL_HEIGHT * Math.sin(MathUtils.degToRad(angle));
  const corner: Point = [HALF_FLOOR, 0, HALF_FLOOR];
  const wall = createBentSheet(
    [
      [HALF_FLOOR, 0],
      [reach, height],
    ],
    2 * HALF_FLOOR,
    FOIL_STYLE,
  );
  const wallTops: Point[] = [
    [reach, height, HALF_FLOOR],
    [HALF_FLOOR, height, reach],
  ];
  const cornerFolds = wallTops.map((top) =>
    createCurvedSheet(
      [
        [corner, top],
        [corner, addPoints(corner, cornerOffset)],
      ],
      FOIL_STYLE,
    ),
  );
  const cornerFlap = createGroup(...cornerFolds);
  return createGroup(
    createRectangularSheet(2 * HALF_FLOOR, 2 * HALF_FLOOR, FOIL_STYLE),
    repeatAroundY(createGroup(wall, hasNewCorners ? markNew(cornerFlap) : cornerFlap), 4),
  );
}

function createCargo([x, z]: Point2, coinCount: number): Object3D {
  return translateObject(createCoinStack(coinCount), [x, WATER_LEVEL + 0.35, z]);
}

// The floor is drawn at the surface, because a lower floor would show water inside the hull.
function createFloatingBoat(): Object3D {
  return translateObject(createHull('finished'), [0, WATER_LEVEL + 0.05, 0]);
}

function createSmallBasin(): Object3D {
  return createBasin({ length: 18, width: 15, height: 5, waterLevel: WATER_LEVEL });
}

function createRipples(): Object3D {
  const rings = [4.9, 5.7].map((radius) =>
    createLine(createRingPoints([0, WATER_LEVEL, 0], 'y', radius), {
      color: palette.white,
      widthPx: 6,
      dashPx: [260, 70],
    }),
  );
  return createGroup(createCylinder(6.6, 0.6, [0, WATER_LEVEL - 0.6, 0], palette.water), ...rings);
}

export const cover: Illustration = () => ({
  objects: [
    createRipples(),
    createFloatingBoat(),
    ...createRectanglePoints(2 * COIN.radius, 2 * COIN.radius).map((center) =>
      createCargo(center, 3),
    ),
  ],
  viewpoint: [0.62, 1.15, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createSheet(createRectanglePoints(14, 12, [2.5, -1.5]), FOIL_STYLE),
      createCutLine(
        convertToPoints(
          [
            [HALF_SHEET, HALF_SHEET],
            [HALF_SHEET, -HALF_SHEET],
            [-HALF_SHEET, -HALF_SHEET],
          ],
          0.3,
        ),
      ),
      createBadge([HALF_SHEET, 0.3, -HALF_SHEET], 'scissors'),
      createDimension([-HALF_SHEET, 0, 5.9], [HALF_SHEET, 0, 5.9], '9 cm'),
      createDimension([-6.5, 0, -HALF_SHEET], [-6.5, 0, HALF_SHEET], '9 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createHull('raised'),
      createFoldLine(
        closePath(convertToPoints(createRectanglePoints(2 * HALF_FLOOR, 2 * HALF_FLOOR), 0.3)),
      ),
      repeatAroundY(createCurvedArrow([HALF_SHEET + 0.6, 0.6, 0], [4.2, 3, 0], [0.4, 0.3, 0]), 4),
      createDimension([-1.5, 0.1, -HALF_FLOOR], [-1.5, 1.7, -3.65], '2 cm', {
        labelOffsetPx: [-40, -170],
      }),
    ],
    viewpoint: [0.62, 1, 1],
  }),
  () => ({
    objects: [
      createHull('pinched', { hasNewCorners: true }),
      createArrow([
        [5.3, 1.5, 1.9],
        [3.9, 1.5, 3.2],
      ]),
      createArrow([
        [1.7, 1.5, 5.3],
        [3.1, 1.5, 3.9],
      ]),
    ],
    viewpoint: [0.25, 0.9, 1],
  }),
  () => ({
    objects: [
      createHull('finished', { hasNewCorners: true }),
      repeatAroundY(createCurvedArrow([4.1, 2, 3.9], [3.2, 2, 0.6], [0.9, 0, -0.3]), 4),
    ],
    viewpoint: [0.62, 0.9, 1],
  }),
  () => ({
    objects: [
      createSmallBasin(),
      markNew(createFloatingBoat()),
      createArrow([
        [0, 14, 0],
        [0, 9.5, 0],
      ]),
    ],
    viewpoint: [0.62, 0.9, 1],
  }),
  () => ({
    objects: [
      createSmallBasin(),
      createFloatingBoat(),
      markNew(
        createCargo([-0.35, 0], 1),
        translateObject(createCargo([0.35, -0.2], 1), [0, COIN.thickness, 0]),
        translateObject(createCoin(), [0, 13.5, 0]),
      ),
      createArrow([
        [0, 11.8, 0],
        [0, 8, 0],
      ]),
    ],
    viewpoint: [0.62, 1.4, 1],
    closeUp: { center: [0, 6.5, 0], radius: 7 },
  }),
];
