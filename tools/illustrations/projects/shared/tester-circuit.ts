import type { Object3D } from 'three';
import {
  addPoints,
  convertToPoints,
  createGroup,
  createHelixPoints,
  createRange,
  createRectangularSheet,
  createSphere,
  createSurface,
  createTapeBridge,
  createTapeStrip,
  createTapeWrap,
  createTube,
  markEffect,
  palette,
  placeObject,
  sheetStocks,
} from '../../kit';
import type { Point, Point2 } from '../../kit';
import {
  createBatteryHolder,
  createBulb,
  createGloss,
  createMetal,
  mirrorObject,
  translateObject,
} from '../../parts';

// The parts of the Conductor Tester, each at its position on a board that is centered on the origin.
export const TESTER_BOARD = { length: 18, width: 12, thickness: sheetStocks.cardboard.thickness };
export const BULB_STRIP = { length: 7, width: 3 };
export const COIL_CENTER: Point = [-3.8, 0.5, -1.2];
/** The two bare ends run along X, from `-halfLength` to `halfLength`. */
export const TEST_GAP = { halfLength: 1.5, backZ: 3.8, frontZ: 4.9 };

const GLOW_COLOR = '#FFF45C';
const WIRE_RADIUS = 0.15;
const BARE_RADIUS = 0.1;
const BOARD_TOP = TESTER_BOARD.thickness;
const WIRE_Y = BOARD_TOP + WIRE_RADIUS;
const SPLICE: Point = [-0.4, WIRE_Y + 0.1, -4.7];

export function createBareWire(points: readonly Point[]): Object3D {
  return createTube(points, BARE_RADIUS, createMetal(palette.foil));
}

export function createCoveredWire(points: readonly Point[], color: string): Object3D {
  return createTube(points, WIRE_RADIUS, createGloss(color));
}

function createGapContact(z: number): Object3D {
  return createBareWire([
    [-TEST_GAP.halfLength, WIRE_Y, z],
    [TEST_GAP.halfLength, WIRE_Y, z],
  ]);
}

function createGlow(): Object3D {
  const core = createSphere(1, createSurface(GLOW_COLOR, 'matte', { emissive: GLOW_COLOR }));
  const halo = createSphere(
    2.1,
    createSurface(GLOW_COLOR, 'clear', { emissive: GLOW_COLOR, opacity: 0.3 }),
  );
  return markEffect(translateObject(createGroup(core, halo), [0, 2.55, 0]));
}

/** Creates the strip with the bulb through it. The bulb's tip is the origin. */
export function createBulbStrip(isLit = false): Object3D {
  return createGroup(
    translateObject(
      createRectangularSheet(BULB_STRIP.length, BULB_STRIP.width, {
        stock: 'cardboard',
        color: palette.wood,
        thickness: 0.3,
      }),
      [0, 0.25, 0],
    ),
    placeObject(createBulb({ isLit }), { scale: 1.25 }),
    ...(isLit ? [createGlow()] : []),
  );
}

export function createMountedBulb(isLit = false): Object3D {
  const endX = BULB_STRIP.length / 2;
  const tape = createTapeStrip(
    [
      [endX - 1.3, 0.6, 0],
      [endX + 0.05, 0.6, 0],
      [endX + 0.3, -0.05, 0],
      [endX + 1.4, -0.05, 0],
    ],
    [0, 0, 1.8],
  );
  return translateObject(createGroup(createBulbStrip(isLit), mirrorObject(tape, 'x')), COIL_CENTER);
}

/** Creates the wire from the coil under the bulb to the back of the test gap. */
export function createCoilWire(): Object3D {
  const [coilX] = COIL_CENTER;
  const spiral = createRange(0, 1, 37).map((ratio) => {
    const [radius, angle] = [0.05 + 0.75 * ratio, 6 * Math.PI * ratio];
    return addPoints(COIL_CENTER, [radius * Math.sin(angle), 0, radius * Math.cos(angle)]);
  });
  const path: Point2[] = [
    [coilX, -0.3],
    [coilX, 0.6],
    [coilX, 1.7],
    [-4.6, 2.2],
    [-7, 2.3],
    [-7.2, 3.6],
    [-5.6, TEST_GAP.backZ],
    [-TEST_GAP.halfLength, TEST_GAP.backZ],
  ];
  return createGroup(
    createBareWire(spiral),
    createCoveredWire(convertToPoints(path, WIRE_Y), palette.blue),
    createGapContact(TEST_GAP.backZ),
    createTapeBridge(WIRE_RADIUS + 0.02, { position: [coilX, BOARD_TOP, 1.1], width: 1.1 }),
  );
}

/** Creates the wire from the bulb's threaded side to the splice. */
export function createSideWire(): Object3D {
  const wrap = createHelixPoints(
    addPoints(COIL_CENTER, [0, 0.9, 0]),
    addPoints(COIL_CENTER, [0, 1.15, 0]),
    0.66,
    1.25,
  );
  const bareStart = addPoints(SPLICE, [-0.7, 0, 0]);
  return createGroup(
    createBareWire(wrap),
    createCoveredWire(
      [
        addPoints(COIL_CENTER, [0.66, 1.15, 0]),
        [-2, 1.5, -1.7],
        [-1.7, 1.2, -3],
        [-2.1, WIRE_Y, -4.4],
        bareStart,
      ],
      palette.green,
    ),
    createBareWire([bareStart, addPoints(SPLICE, [0.9, 0, 0])]),
  );
}

/** Creates the holder, with its red lead spliced and its black lead at the front of the test gap. */
export function createWiredHolder(hasCells: boolean): Object3D {
  const blackPath: Point2[] = [
    [1.9, -2],
    [3, 0.6],
    [6.8, 1.6],
    [7.3, 4.2],
    [5.6, TEST_GAP.frontZ],
    [TEST_GAP.halfLength, TEST_GAP.frontZ],
  ];
  return createGroup(
    placeObject(createBatteryHolder({ hasCells }), {
      position: [5.7, BOARD_TOP, -3.6],
      rotation: [0, 180, 0],
    }),
    createTapeStrip(
      [
        [5.7, 1.5, -1.9],
        [5.7, BOARD_TOP + 0.05, -1.9],
        [5.7, BOARD_TOP + 0.05, -0.6],
      ],
      [1.8, 0, 0],
    ),
    createCoveredWire(
      [[2.6, 1, -4.35], [1.6, 0.8, -4.6], addPoints(SPLICE, [0.7, 0, 0])],
      palette.red,
    ),
    createTapeWrap(SPLICE, 'x', 0.22, 2),
    createCoveredWire([[2.6, 1, -2.85], ...convertToPoints(blackPath, WIRE_Y)], palette.ink),
    createGapContact(TEST_GAP.frontZ),
  );
}

export function createGapTapes(): Object3D[] {
  const positions: Point[] = [
    [-3.4, BOARD_TOP, TEST_GAP.backZ],
    [3.4, BOARD_TOP, TEST_GAP.frontZ],
  ];
  return positions.map((position) =>
    createTapeBridge(WIRE_RADIUS + 0.02, { position, rotation: [0, 90, 0], length: 2, width: 1.5 }),
  );
}
