import type { Object3D } from 'three';
import {
  createDot,
  createGroup,
  createLathe,
  createLine,
  createRange,
  createTapeStrip,
  createTapeWrap,
  palette,
  placeObject,
} from '../../kit';
import type { Point, Point2 } from '../../kit';
import {
  CARDBOARD_TUBE,
  createBatteryHolder,
  createCardboardTube,
  createSwitch,
  CUP,
  getCupRadius,
  mirrorObject,
  translateObject,
} from '../../parts';
import { createLead, createTerminalLead } from './battery-wiring';
import {
  CLOSED_ANGLE,
  createClampBand,
  createClampedBulb,
  createCollarTape,
  createContactCoil,
  createJaws,
} from './bulb-clamp';

// The tube lies along X from x = -10 to x = 0, and the cup opens toward +X.
export const CUP_HEIGHT = 5;
const AXIS_HEIGHT = getCupRadius(CUP_HEIGHT);
export const TUBE_TOP = AXIS_HEIGHT + CARDBOARD_TUBE.radius;
export const SWITCH_X = -7.6;
export const HOLDER_POSITION: Point = [-19, 0, 1];
export const SIDE_WIRE_COLOR = palette.green;
export const COIL_WIRE_COLOR = palette.blue;

/** Moves `object` from an upright cup at the origin to the cup on the tube. */
function placeInCup(object: Object3D): Object3D {
  return placeObject(object, { position: [0, AXIS_HEIGHT, 0], rotation: [0, 0, -90] });
}

export function createReflector(): Object3D {
  const band = [2.4, 4.4].map((height): Point2 => [getCupRadius(height) + 0.04, height]);
  const tapeProfile: Point2[] = [
    [CARDBOARD_TUBE.radius + 0.05, -1.4],
    [CARDBOARD_TUBE.radius + 0.05, -0.5],
    [CUP.bottomRadius + 0.06, -0.05],
    [getCupRadius(1) + 0.06, 1],
  ];
  return placeInCup(
    createGroup(
      createLathe(
        [
          [0, 0.02],
          [CUP.bottomRadius, 0.02],
          [AXIS_HEIGHT, CUP_HEIGHT],
        ],
        palette.white,
      ),
      createLathe(band, palette.red),
      createLathe(tapeProfile, palette.tape),
      createDot([0, 0.03, -1.6], { radius: 0.45 }),
    ),
  );
}

export function createHandle(): Object3D {
  return translateObject(createCardboardTube({ isLying: true }), [
    -CARDBOARD_TUBE.length / 2,
    AXIS_HEIGHT - CARDBOARD_TUBE.radius,
    0,
  ]);
}

/** Creates the closed clamp at `distance` from the base of the cup, with its wires through the hole. */
export function createLamp(distance: number, isLit = false): Object3D {
  const clamp = createGroup(
    createJaws(CLOSED_ANGLE),
    createClampedBulb(CLOSED_ANGLE, isLit),
    createCollarTape(CLOSED_ANGLE),
    createContactCoil(),
    createClampBand(),
  );
  return placeInCup(
    createGroup(
      translateObject(clamp, [0, distance, 0]),
      createLead(
        [
          [-0.1, distance + 0.95, -0.55],
          [-0.2, distance + 0.8, -1.6],
          [-0.2, -0.2, -1.7],
        ],
        SIDE_WIRE_COLOR,
      ),
      createLead(
        [
          [0, distance + 0.42, -0.6],
          [0.2, distance + 0.4, -1.5],
          [0.2, -0.2, -1.6],
        ],
        COIL_WIRE_COLOR,
      ),
    ),
  );
}

export function createBody(isLit = false): Object3D {
  return createGroup(createHandle(), createReflector(), createLamp(0.2, isLit));
}

/** Creates the taped switch, with the coil wire on its near terminal. */
export function createMountedSwitch(): Object3D {
  const tape = createTapeStrip(
    [
      [0.75, 0.8, 0],
      [0.75, 0.06, 0],
      [2, 0.06, 0],
    ],
    [0, 0, 1.2],
  );
  const body = createGroup(
    placeObject(createSwitch(), { rotation: [0, 90, 0] }),
    mirrorObject(createTapeWrap([0, 0.2, 1.45], 'z', 0.3, 0.9), 'z'),
    mirrorObject(tape, 'x'),
  );
  return createGroup(
    translateObject(body, [SWITCH_X, TUBE_TOP, 0]),
    createTerminalLead(
      [
        [-8, 3.6, 0.6],
        [-10.5, 4, 1.2],
        [-10, 5.3, 1.8],
      ],
      [SWITCH_X, TUBE_TOP + 0.2, 1.6],
      COIL_WIRE_COLOR,
    ),
  );
}

export function createBlackLead(points: readonly Point[]): Object3D {
  return createTerminalLead(
    [...points, [-10, 5.5, -1.7]],
    [SWITCH_X, TUBE_TOP + 0.2, -1.6],
    palette.ink,
  );
}

/** Creates the empty holder behind the tube, wired to the side wire and the switch. */
export function createConnectedHolder(): Object3D {
  const splice: Point = [-12.8, 0.8, 2];
  return createGroup(
    translateObject(createBatteryHolder({ hasCells: false }), HOLDER_POSITION),
    createLead([[-15.9, 0.6, 1.75], [-14.4, 0.8, 2], splice], palette.red),
    createLead([splice, [-11.6, 0.9, 1.9], [-10.3, 1.8, 0.2], [-8, 1.9, 0]], SIDE_WIRE_COLOR),
    createTapeWrap(splice, 'x', 0.22, 1.6),
    createBlackLead([
      [-15.9, 0.6, 0.25],
      [-13.5, 1.4, -1],
    ]),
  );
}

export function createLightRays(): Object3D {
  const ray = createLine(
    [
      [3.9, CUP_HEIGHT + 0.8, 0],
      [5.2, CUP_HEIGHT + 2, 0],
    ],
    { color: palette.orange, widthPx: 14 },
  );
  return placeInCup(
    createGroup(
      ...createRange(-30, 210, 9).map((angle) =>
        placeObject(ray.clone(), { rotation: [0, angle, 0] }),
      ),
    ),
  );
}
