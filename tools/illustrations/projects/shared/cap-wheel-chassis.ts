import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createRectanglePoints,
  createTapeBridge,
  invertObject,
  listAdjacentPairs,
  markNew,
  placeObject,
  sheetStocks,
} from '../../kit';
import {
  BOTTLE_CAP,
  createBottleCap,
  createSkewer,
  createStraw,
  SKEWER,
  STRAW,
  translateObject,
} from '../../parts';

// Parts of a car with straw bearings, skewer axles and cap wheels, positioned underside up.
export const BASE_THICKNESS = sheetStocks.cardboard.thickness;
export const AXLE_HEIGHT = BASE_THICKNESS + STRAW.radius;
export const AXLE_LENGTH = 12;
export const BEARING_LENGTH = 9;
export const WHEEL_Z = 4.8;
/** Height of the top of the base after `turnChassisUpright`. */
export const DECK_HEIGHT = AXLE_HEIGHT + BOTTLE_CAP.radius;

/** Creates a taped straw along Z. `tapeOffsets` are measured from its middle. */
export function createBearing(
  x: number,
  { z = 0, length = BEARING_LENGTH, tapeOffsets = [-2.3, 2.3] } = {},
): Object3D {
  const bearing = createGroup(
    placeObject(createStraw({ length }), { rotation: [0, 90, 0] }),
    ...tapeOffsets.map((offset) => createTapeBridge(STRAW.radius, { position: [0, 0, offset] })),
  );
  return translateObject(bearing, [x, BASE_THICKNESS, z]);
}

export function createAxleRod(x: number, z = 0): Object3D {
  return placeObject(createSkewer({ length: AXLE_LENGTH }), {
    position: [x, AXLE_HEIGHT - SKEWER.radius, z],
    rotation: [0, 90, 0],
  });
}

/** Creates a wheel whose flat side is at `z` and faces the base. */
export function createCapWheel(x: number, z: number, color: string): Object3D {
  return placeObject(createBottleCap({ color, isOpenSideUp: true, hasHole: true }), {
    position: [x, AXLE_HEIGHT, z],
    rotation: [90 * Math.sign(z), 0, 0],
  });
}

export function createWheeledAxle(x: number, color: string): Object3D {
  return createGroup(
    createAxleRod(x),
    ...[-WHEEL_Z, WHEEL_Z].map((z) => createCapWheel(x, z, color)),
  );
}

/** Creates an axle with its far wheel fitted and its near wheel offset along an arrow. */
export function createExplodedAxle(x: number, color: string): Object3D {
  return createGroup(
    markNew(createAxleRod(x), createCapWheel(x, -WHEEL_Z, color), createCapWheel(x, 12, color)),
    createArrow([
      [x, AXLE_HEIGHT, 9.6],
      [x, AXLE_HEIGHT, 6.5],
    ]),
  );
}

export function turnChassisUpright(chassis: Object3D): Object3D {
  return invertObject(chassis, DECK_HEIGHT);
}

/** Creates four caps, each with an arrow that points to its center hole. */
export function createPiercedCaps(color: string): Object3D[] {
  return createRectanglePoints(5, 5).flatMap(([x, z]) => [
    markNew(translateObject(createBottleCap({ color }), [x, 0, z])),
    createDot([x, BOTTLE_CAP.height, z], { radius: SKEWER.radius }),
    createArrow([
      [x, 3.4, z],
      [x, 1.6, z],
    ]),
  ]);
}

/** Starts a centered `rod` at x = 0 and marks a cut across it at each of `cutPositions`. */
export function markRodCuts(
  rod: Object3D,
  rodLength: number,
  cutPositions: number[],
  z: number,
): Object3D {
  return createGroup(
    translateObject(rod, [rodLength / 2, 0, z]),
    ...cutPositions.map((x) =>
      createCutLine([
        [x, 0.8, z - 0.8],
        [x, 0.8, z + 0.9],
      ]),
    ),
  );
}

/** Creates one straw marked at `strawCutPositions` and two skewers marked at the axle length. */
export function createRodCuttingLayout(strawCutPositions: number[]): Object3D[] {
  const strawDimensions = listAdjacentPairs([0, ...strawCutPositions]).map(([start, end], index) =>
    createDimension([start, 0, -1.6], [end, 0, -1.6], `${end - start} cm`, {
      labelOffsetPx: [index === 2 ? 90 : 0, -85],
    }),
  );
  return [
    markRodCuts(createStraw(), STRAW.length, strawCutPositions, 0),
    ...strawDimensions,
    ...[5.4, 7.4].map((z) =>
      markRodCuts(createSkewer({ hasPoint: true }), SKEWER.length, [AXLE_LENGTH], z),
    ),
    createDimension([0, 0, 9.6], [AXLE_LENGTH, 0, 9.6], `${AXLE_LENGTH} cm`),
    createBadge([10.5, 0, 2.8], 'scissors'),
  ];
}
