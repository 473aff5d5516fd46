import type { Object3D } from 'three';
import {
  createArcPoints,
  createDot,
  createGroup,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createSheet,
  createTapePatch,
  createTapeStrip,
  createTapeWrap,
  palette,
  placeObject,
  rotateAboutHinge,
} from '../../kit';
import type { Point, Point2, SheetOptions } from '../../kit';
import {
  CARDBOARD_TUBE,
  createCardboardTube,
  createPencil,
  mirrorObject,
  PENCIL,
  translateObject,
} from '../../parts';

// The parts of the Chomping Cam Toy, on a box that is centered on the origin and opens toward +X.
export const BOARD = { stock: 'cardboard', color: palette.green, thickness: 0.3 } as const;
export const BOX = { length: 16, width: 8, height: 7 };
export const LID = { length: 18, width: 9 };
const LID_TOP = BOX.height + BOARD.thickness + 0.05;
export const HINGE_X = -BOX.length / 2;
export const SLOT = { x: HINGE_X + 6, halfWidth: 0.5, bottom: BOX.height - 2 };
export const SHAFT_CENTER: Point = [SLOT.x, SLOT.bottom + PENCIL.radius, 0];
const CAM_WIDTH = 4;
const CAM_ECCENTRICITY = CARDBOARD_TUBE.radius - PENCIL.radius - 0.12;
/** Degrees at which the lid is tangent to the raised cam. */
const OPEN_ANGLE = 22.5;

/** Creates a sheet from an `outline` of [x, y] points, with its front face at `z`. */
function createUprightSheet(outline: Point2[], z: number, options?: SheetOptions): Object3D {
  return placeObject(createSheet(outline, options), { position: [0, 0, z], rotation: [-90, 0, 0] });
}

/** Creates a wall with a printed outer face and a plain inner face. */
function createWall(outline: Point2[], z: number): Object3D {
  return createGroup(
    createUprightSheet(outline, z, BOARD),
    createUprightSheet(outline, z - BOARD.thickness, { color: palette.wood }),
  );
}

function rotateQuarterTurn(object: Object3D): Object3D {
  return placeObject(object, { rotation: [0, 90, 0] });
}

export function createSlotOutline(): Point2[] {
  const [left, right] = [SLOT.x - SLOT.halfWidth, SLOT.x + SLOT.halfWidth];
  return [
    [right, BOX.height],
    [right, SLOT.bottom],
    [left, SLOT.bottom],
    [left, BOX.height],
  ];
}

export function mirrorToCorners(object: Object3D): Object3D {
  return mirrorObject(mirrorObject(object, 'x'), 'z');
}

export function createBox({ hasSlots = true } = {}): Object3D {
  const sideOutline: Point2[] = [
    [HINGE_X, 0],
    [-HINGE_X, 0],
    [-HINGE_X, BOX.height],
    ...(hasSlots ? createSlotOutline() : []),
    [HINGE_X, BOX.height],
  ];
  const endOutline = createRectanglePoints(BOX.width - 2 * BOARD.thickness, BOX.height, [
    0,
    BOX.height / 2,
  ]);
  const cornerTape = createTapeStrip(
    [
      [6.2, 3, 4.08],
      [8.08, 3, 4.08],
      [8.08, 3, 2.2],
    ],
    [0, 1.8, 0],
  );
  return createGroup(
    createRectangularSheet(BOX.length - 0.6, BOX.width - 0.6, { stock: 'cardboard' }),
    mirrorObject(createWall(sideOutline, BOX.width / 2), 'z'),
    mirrorObject(rotateQuarterTurn(createWall(endOutline, BOX.length / 2)), 'x'),
    mirrorToCorners(cornerTape),
  );
}

/** Creates the pencil along Z through `center`, with the ring at its highest position. */
export function createCamshaft(center: Point): Object3D {
  const shaft = createGroup(
    translateObject(createPencil({ color: palette.red }), [0, -PENCIL.radius, 0]),
    createTapeWrap([PENCIL.length / 2 - 0.9, 0, 0], 'x', PENCIL.radius, 2.2),
    translateObject(createCardboardTube({ length: CAM_WIDTH, isLying: true }), [
      0,
      CAM_ECCENTRICITY - CARDBOARD_TUBE.radius,
      0,
    ]),
  );
  const tapeProfile: Point2[] = [
    [1.75, 0.7],
    [1.3, 0.15],
    [0.6, -0.2],
    ...createArcPoints(PENCIL.radius + 0.07, 10, 170),
    [-0.6, -0.2],
    [-1.3, 0.15],
    [-1.75, 0.7],
  ];
  const tapes = [-1.05, 1.05].map((z) =>
    createTapeStrip(
      tapeProfile.map(([x, y]) => [x, y, z]),
      [0, 0, 1.8],
    ),
  );
  return translateObject(createGroup(rotateQuarterTurn(shaft), ...tapes), center);
}

export function createSlotTapes(): Object3D {
  const tape = createTapeStrip(
    [
      [SLOT.x, 6.2, 4.06],
      [SLOT.x, 7.04, 4.06],
      [SLOT.x, 7.04, 3.6],
      [SLOT.x, 6.2, 3.6],
    ],
    [3.6, 0, 0],
  );
  return mirrorObject(tape, 'z');
}

export function createMechanism(): Object3D {
  return createGroup(createBox(), createCamshaft(SHAFT_CENTER), createSlotTapes());
}

function raiseWithLid(object: Object3D): Object3D {
  return rotateAboutHinge(object, [HINGE_X, BOX.height, 0], [HINGE_X, BOX.height, 1], OPEN_ANGLE);
}

export function createHingedLid(): Object3D {
  const lid = translateObject(createRectangularSheet(LID.length, LID.width, BOARD), [
    HINGE_X + LID.length / 2,
    BOX.height,
    0,
  ]);
  const hingeTape = createTapeStrip(
    [
      [HINGE_X - 0.1, 4.6, 2],
      [HINGE_X - 0.2, LID_TOP, 2],
      [HINGE_X + 2.2, LID_TOP + 1.02, 2],
    ],
    [0, 0, 1.8],
  );
  return createGroup(raiseWithLid(lid), mirrorObject(hingeTape, 'z'));
}

export function createFace(): Object3D {
  const frontX = HINGE_X + LID.length + 0.1;
  const eyeX = 5;
  const zigzag = createRange(-4.5, 4.5, 11).map((x, index): Point2 => [
    x,
    LID_TOP - (index % 2 === 0 ? 0.5 : 2),
  ]);
  const eyeOutline: Point2[] = [
    [-1.5, LID_TOP],
    [1.5, LID_TOP],
    ...createArcPoints(1.5, 0, 180, [0, LID_TOP + 2]),
  ];
  const eye = createGroup(
    rotateQuarterTurn(createUprightSheet(eyeOutline, eyeX)),
    createDot([eyeX, LID_TOP + 2, 0], { radius: 0.7, normal: [1, 0, 0] }),
    createTapePatch({ length: 2.4, position: [eyeX - 1.3, LID_TOP, 0] }),
  );
  return raiseWithLid(
    createGroup(
      rotateQuarterTurn(createUprightSheet([...zigzag, [4.5, LID_TOP], [-4.5, LID_TOP]], frontX)),
      translateObject(createRectangularSheet(1, LID.width), [frontX - 0.5, LID_TOP, 0]),
      mirrorObject(translateObject(eye, [0, 0, 2]), 'z'),
    ),
  );
}
