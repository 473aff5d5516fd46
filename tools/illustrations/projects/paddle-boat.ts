import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  addPoints,
  closePath,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createDrop,
  createGroup,
  createLabel,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createRotationArrow,
  createTapeStrip,
  createTube,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BASIN,
  BOTTLE,
  CHOPSTICK,
  createBasin,
  createBlock,
  createBottle,
  createChopstick,
  createDrinkCarton,
  createSleeve,
  DRINK_CARTON,
  translateObject,
} from '../parts';
import {
  createCrossedCards,
  createPaddleWheel,
  PADDLE_CARD,
  PADDLE_STYLE,
} from './shared/paddle-wheel';

const STICK_HEIGHT = 2;
const STICK_Z = 3.3;
const OVERHANG = 9;
const PADDLE_CENTER: Point = [2 - OVERHANG, STICK_HEIGHT, 0];
const BAND_STYLE = { color: palette.purple };
const STERN_VIEWPOINT: Point = [-0.7, 0.8, 1];
const STERN_CLOSE_UP = { center: [-3.5, 2.6, 0], radius: 7 } as const;

/** Creates the bottle along X, with its base at x = 0. */
function createHull(): Object3D {
  const label = createSleeve(BOTTLE.radius + 0.04, BOTTLE.radius + 0.08, [4, 8.2], palette.red);
  return placeObject(createGroup(createBottle({ capColor: palette.red }), label), {
    position: [0, BOTTLE.radius, 0],
    rotation: [0, 0, -90],
  });
}

function createSticks(): Object3D[] {
  return [-STICK_Z, STICK_Z].map((z) =>
    translateObject(createChopstick({ color: palette.teal }), [
      CHOPSTICK.length / 2 - OVERHANG,
      STICK_HEIGHT - CHOPSTICK.radius,
      z,
    ]),
  );
}

function createHullTapes(): Object3D[] {
  return [2.2, 10].map((x) => {
    const center: Point = [x, BOTTLE.radius, 0];
    const path = [
      ...createRingPoints(center, 'x', BOTTLE.radius + 0.14, -80, 80),
      ...createRingPoints([x, STICK_HEIGHT, STICK_Z], 'x', 0.36, 80, 140),
      ...createRingPoints(center, 'x', BOTTLE.radius + 0.14, 140, 220),
      ...createRingPoints([x, STICK_HEIGHT, -STICK_Z], 'x', 0.36, 220, 280),
    ];
    return createTapeStrip(closePath(path), [1.8, 0, 0]);
  });
}

function createFrame(): Object3D {
  return createGroup(createHull(), ...createSticks(), ...createHullTapes());
}

/** Creates the band around both sticks, twisted `turnCount` times on each side of the paddle. */
function createBand(turnCount: number): Object3D {
  const strand = createRange(-STICK_Z, STICK_Z, 67).map((z): Point => {
    const twistRatio = MathUtils.clamp(Math.abs(z) - PADDLE_CARD.width / 2, 0, 1);
    const angle = 2 * Math.PI * turnCount * twistRatio;
    const radius = turnCount > 0 && twistRatio > 0 && twistRatio < 0.95 ? 0.16 : 0.42;
    return [radius * Math.sin(angle), radius * Math.cos(angle), z];
  });
  const half = createGroup(
    createCord(strand, BAND_STYLE),
    ...[-1, 1].map((side) =>
      createCord(createRingPoints([0, 0, side * STICK_Z], 'x', 0.42, 0, side * 90), BAND_STYLE),
    ),
  );
  return translateObject(
    createGroup(half, placeObject(half.clone(), { rotation: [0, 0, 180] })),
    PADDLE_CENTER,
  );
}

function createMountedPaddle(): Object3D {
  return placeObject(createPaddleWheel(), { position: PADDLE_CENTER, rotation: [0, 0, 55] });
}

function createWoundBoat(): Object3D {
  return createGroup(createFrame(), createBand(2), createMountedPaddle());
}

function createSplash(): Object3D[] {
  const positions: Point[] = [
    [-11, 3, 0],
    [-11.5, 1.8, 2.4],
    [-12.4, 3.6, -1.8],
  ];
  return positions.map((position) => createDrop(position));
}

function createRipple(startX: number, z: number): Object3D {
  return createTube(
    createRange(0, 10, 21).map((offset) => [startX + offset, 0.3 * Math.sin(1.9 * offset), z]),
    0.16,
    palette.water,
  );
}

export const cover: Illustration = () => ({
  objects: [
    createWoundBoat(),
    ...createSplash(),
    createRipple(-6, 7),
    createRipple(7, 6),
    createRipple(-7, -9),
  ],
  viewpoint: [-0.4, 0.75, 1],
});

export const steps: Illustration[] = [
  () => {
    const faceX = DRINK_CARTON.width / 2 + 0.06;
    return {
      objects: [
        createDrinkCarton({ color: PADDLE_STYLE.color }),
        createBlock(
          [0.1, DRINK_CARTON.bodyHeight, DRINK_CARTON.width],
          [DRINK_CARTON.width / 2, 0, 0],
          PADDLE_STYLE.color,
          0.02,
        ),
        ...[6.6, 11.4].map((height) =>
          createCutLine(
            closePath(
              createRectanglePoints(PADDLE_CARD.length, PADDLE_CARD.width, [0, height]),
            ).map(([z, y]) => [faceX, y, z]),
          ),
        ),
        createDimension([faceX, 3.4, -3], [faceX, 3.4, 3], '6 cm', { labelOffsetPx: [0, 65] }),
        createDimension([faceX, 4.6, -4.4], [faceX, 8.6, -4.4], '4 cm', {
          labelOffsetPx: [110, 0],
        }),
        createBadge([faceX, 12, -3], 'scissors', [130, 0]),
      ],
      viewpoint: [1, 0.3, 0.45],
    };
  },
  () => ({
    objects: [
      ...[-3.6, 3.6].flatMap((x) => [
        translateObject(
          createRectangularSheet(PADDLE_CARD.length, PADDLE_CARD.width, PADDLE_STYLE),
          [x, 0, 0],
        ),
        createCutLine([
          [x, 0.1, 2],
          [x, 0.1, 0],
        ]),
        createBadge([x, 0, 3], 'scissors'),
      ]),
      createDimension([7.3, 0, 0], [7.3, 0, 2], '2 cm', { labelOffsetPx: [105, 0] }),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      markNew(...createCrossedCards(6.5)),
      createArrow([
        [0, 4, 7.5],
        [0, 4, 3],
      ]),
      markNew(translateObject(createPaddleWheel(), [4, 0, -7])),
      createBadge([4, 4.8, -7], 'check'),
    ],
    viewpoint: [1, 0.75, 0.6],
  }),
  () => ({
    objects: [
      createHull(),
      markNew(...createSticks(), ...createHullTapes()),
      createDimension([-OVERHANG, 1, 5.6], [0, 1, 5.6], '9 cm', { labelOffsetPx: [30, 75] }),
    ],
    viewpoint: STERN_VIEWPOINT,
  }),
  () => ({
    objects: [
      createFrame(),
      markNew(createBand(0)),
      createDimension([-OVERHANG, STICK_HEIGHT, 4.6], [2 - OVERHANG, STICK_HEIGHT, 4.6], '2 cm', {
        labelOffsetPx: [130, 50],
      }),
    ],
    viewpoint: STERN_VIEWPOINT,
    closeUp: STERN_CLOSE_UP,
  }),
  () => ({
    objects: [
      createFrame(),
      createBand(0),
      markNew(createMountedPaddle()),
      createArrow([
        [-13, STICK_HEIGHT, 0],
        [-10.2, STICK_HEIGHT, 0],
      ]),
    ],
    viewpoint: [-0.3, 1.1, 1],
    closeUp: STERN_CLOSE_UP,
  }),
  () => ({
    objects: [
      createWoundBoat(),
      createRotationArrow(addPoints(PADDLE_CENTER, [0, 0, -1]), 'z', 4.8, {
        startAngle: 50,
        endAngle: 185,
      }),
      createLabel([-1.5, 8.6, -1], '15 turns'),
    ],
    viewpoint: [-0.25, 0.65, 1],
    closeUp: STERN_CLOSE_UP,
  }),
  () => ({
    objects: [
      createBasin({ length: 50, width: 24 }),
      translateObject(
        createGroup(
          createWoundBoat(),
          ...createSplash(),
          createArrow([
            [23, 3, 0],
            [31, 3, 0],
          ]),
        ),
        [-9, BASIN.waterLevel - 1.1, -1],
      ),
    ],
    viewpoint: [-0.3, 1.1, 1],
  }),
];
