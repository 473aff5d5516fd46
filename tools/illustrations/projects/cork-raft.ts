import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createAirPuff,
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createChildHead,
  createCirclePoints,
  createCord,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createRod,
  createSheet,
  createWaterVolume,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import {
  CORK,
  createBasin,
  createBlock,
  createCork,
  createToothpick,
  TOOTHPICK,
  translateObject,
} from '../parts';
import { createCornerCutout } from './shared/corner-cutout';

// The corks lie along X, and the raft sails toward +X.
const CORK_DIAMETER = 2 * CORK.radius;
const MAST_BOTTOM = CORK_DIAMETER - 1;
const TRIMMED_LENGTH = 0.5;
const MAST_TOP = MAST_BOTTOM + TOOTHPICK.length - TRIMMED_LENGTH;
const SAIL_STYLE = { stock: 'card', color: palette.white } as const;
/** A 5 cm sail bent to `radius` spans twice `halfAngle`, with its holes at `holeAngle`. */
const SAIL = { size: 5, radius: 2.6, halfAngle: 55, holeAngle: 33, centerHeight: 4.6 };
const WATER_LEVEL = 5;
const DRAFT = 0.7;
const VIEWPOINT: Point = [1, 0.6, 1];
// From a higher viewpoint, the flag overlaps the sail.
const FLAG_VIEWPOINT: Point = [0.8, 0.28, 1];

function createCorks(): Object3D[] {
  return [-CORK_DIAMETER, 0, CORK_DIAMETER].map((z) => translateObject(createCork(), [0, 0, z]));
}

function createBands(): Object3D[] {
  const radius = CORK.radius + 0.08;
  return [-1.4, 1.4].map((x) =>
    createCord(
      [
        ...createRingPoints([x, CORK.radius, CORK_DIAMETER], 'x', radius, 0, 180),
        ...createRingPoints([x, CORK.radius, -CORK_DIAMETER], 'x', radius, 180, 360),
      ],
      { color: palette.red, radius: 0.1, isClosed: true },
    ),
  );
}

function createHull(): Object3D {
  return createGroup(...createCorks(), ...createBands());
}

function createUntrimmedMast(): Object3D {
  return placeObject(createToothpick({ color: palette.wood }), {
    position: [TOOTHPICK.radius, MAST_BOTTOM + TOOTHPICK.length / 2, 0],
    rotation: [0, 0, 90],
  });
}

function createMast(): Object3D {
  return createRod([0, MAST_BOTTOM, 0], [0, MAST_TOP, 0], TOOTHPICK.radius, palette.wood);
}

function createSail(): Object3D {
  const { size, radius, halfAngle, holeAngle, centerHeight } = SAIL;
  const center: Point2 = [-radius * Math.cos(MathUtils.degToRad(holeAngle)), centerHeight];
  return createGroup(
    createBentSheet(createArcPoints(radius, -halfAngle, halfAngle, center), size, SAIL_STYLE),
    createBentSheet(createArcPoints(radius + 0.02, -16, 16, center), size, { color: palette.blue }),
  );
}

function createFlatSail(): Object3D {
  return createGroup(
    createRectangularSheet(SAIL.size, SAIL.size, SAIL_STYLE),
    createRectangularSheet(SAIL.size, 1.4, { color: palette.blue, thickness: 0.1 }),
  );
}

function createFlag(): Object3D {
  return createBlock([1.9, 1.1, 0.26], [0.75, MAST_TOP - 0.6, 0], palette.tape);
}

function createRaft(position: Point): Object3D {
  return translateObject(
    createGroup(createHull(), createMast(), createSail(), createFlag()),
    position,
  );
}

function createFilledBasin(): Object3D {
  return createBasin({ length: 25, width: 16, height: WATER_LEVEL + 1.2, waterLevel: WATER_LEVEL });
}

export const cover: Illustration = () => ({
  objects: [
    createWaterVolume(createCirclePoints(6), DRAFT),
    createRaft([0, 0, 0]),
    createAirPuff([-7.5, 4.4, 1.5], [-3.5, 4.4, 1.5]),
  ],
  viewpoint: FLAG_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({ objects: [markNew(...createCorks())], viewpoint: VIEWPOINT }),
  () => ({ objects: [...createCorks(), markNew(...createBands())], viewpoint: VIEWPOINT }),
  () => ({
    objects: [
      createHull(),
      markNew(createUntrimmedMast()),
      createArrow([
        [0.8, 6, -0.8],
        [0.8, 3.8, -0.8],
      ]),
      createCutLine([
        [-0.5, MAST_TOP, 0.8],
        [0.8, MAST_TOP, -0.5],
      ]),
      createBadge([-1.1, MAST_TOP, 1.4], 'scissors'),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createCornerCutout(SAIL.size, SAIL.size, SAIL_STYLE),
      createSheet(createRectanglePoints(6.25, 1.4, [3.125, -SAIL.size / 2]), {
        color: palette.blue,
        thickness: 0.085,
      }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createFlatSail(),
      ...[-1, 1].flatMap((side) => [
        createDot([0, sheetStocks.card.thickness, side * 1.5], { radius: 0.14 }),
        createArrow([
          [-1.6, 0.9, side * 1.5],
          [-0.3, 0.25, side * 1.5],
        ]),
        createDimension([3, 0, side * 1.5], [3, 0, side * 2.5], '1 cm', {
          labelOffsetPx: [135, 0],
        }),
      ]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createHull(),
      createMast(),
      markNew(createSail()),
      createArrow([
        [2.4, 7.2, -2.4],
        [2.4, 4, -2.4],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [createHull(), createMast(), createSail(), markNew(createFlag())],
    viewpoint: FLAG_VIEWPOINT,
  }),
  () => ({ objects: [createFilledBasin(), markNew(createRaft([-7.5, WATER_LEVEL - DRAFT, 0]))] }),
  () => ({
    objects: [
      createFilledBasin(),
      createRaft([0, WATER_LEVEL - DRAFT, 0]),
      translateObject(createChildHead(), [-12.5, 10, 0]),
      createAirPuff([-10.5, 9.8, 0], [-4, 9.3, 0]),
      createArrow([
        [4.5, WATER_LEVEL + 0.5, 0],
        [11, WATER_LEVEL + 0.5, 0],
      ]),
    ],
  }),
];
