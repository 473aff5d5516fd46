import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCirclePoints,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createOpenBox,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createSoundWaves,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  skinTones,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import {
  createBlock,
  createPen,
  createPencil,
  createStretchedBand,
  darkenColor,
  PEN,
  PENCIL,
  RUBBER_BAND,
  translateObject,
} from '../parts';

const BOX = { length: 16, height: 5, width: 10 };
const LID_THICKNESS = 0.15;
const HOLE_RADIUS = 2.5;
const BAND_RADIUS = RUBBER_BAND.thickness / 2;
const BRIDGE_X = -6.5;
const PEN_X = 6.5;
const VIEWPOINT: Point = [0.45, 0.8, 1];

function createBox(hasHole: boolean): Object3D {
  const wallHeight = BOX.height - LID_THICKNESS;
  const lid = createRectangularSheet(BOX.length, BOX.width, {
    stock: 'card',
    color: palette.cardboard,
    thickness: LID_THICKNESS,
    holes: hasHole ? [createCirclePoints(HOLE_RADIUS)] : [],
  });
  // The stage casts shadows only on the ground, so a dark liner represents the unlit interior.
  const interior = createBlock(
    [BOX.length - 1, 3.5, BOX.width - 1],
    [0, 0.5, 0],
    darkenColor(palette.brown, 0.6),
  );
  return createGroup(
    createOpenBox([BOX.length, wallHeight, BOX.width]),
    interior,
    translateObject(lid, [0, wallHeight, 0]),
  );
}

function createSeals(): Object3D[] {
  const top = BOX.height + 0.03;
  return createRectanglePoints(BOX.length + 0.08, 7).map(([x, z]) =>
    createTapeStrip(
      [
        [x * 0.75, top, z],
        [x, top, z],
        [x, 2.5, z],
      ],
      [0, 0, 1.8],
    ),
  );
}

function createBody(): Object3D {
  return createGroup(createBox(true), ...createSeals());
}

/** Creates both bands. They pass over the pencil and the pen when `bridgeX` is given. */
function createBands(bridgeX?: number): Object3D[] {
  const endX = BOX.length / 2 + BAND_RADIUS;
  const top = BOX.height + BAND_RADIUS;
  const bridge: Point2[] =
    bridgeX === undefined
      ? []
      : [
          [bridgeX - 0.25, top + 2 * PENCIL.radius],
          [bridgeX + 0.25, top + 2 * PENCIL.radius],
          [PEN_X - 0.25, top + 2 * PEN.radius],
          [PEN_X + 0.25, top + 2 * PEN.radius],
        ];
  const path: Point2[] = [[-endX, top], ...bridge, [endX, top], [endX, 0], [-endX, 0]];
  return [
    { z: -1.3, color: palette.blue },
    { z: 1.3, color: palette.red },
  ].map(({ z, color }) =>
    createStretchedBand(
      path.map(([x, y]) => [x, y, z]),
      { color, tension: 0 },
    ),
  );
}

function createBridge(x: number): Object3D {
  return placeObject(createPencil({ length: 15, color: palette.green }), {
    position: [x, BOX.height + 0.03, 0],
    rotation: [0, 90, 0],
  });
}

function createPenBridge(): Object3D {
  return placeObject(createPen({ color: palette.purple }), {
    position: [PEN_X, BOX.height + 0.03, 0],
    rotation: [0, -90, 0],
  });
}

function createGuitar(): Object3D {
  return createGroup(
    createBody(),
    ...createBands(BRIDGE_X),
    createBridge(BRIDGE_X),
    createPenBridge(),
  );
}

export const cover: Illustration = () => ({
  objects: [createGuitar(), createSoundWaves([3, 7, -5], [6, 10.5, -6])],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createBox(false),
      markNew(...createSeals()),
      createDimension([-8, 0, 7], [8, 0, 7], '16 cm'),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createBox(false),
      ...createSeals(),
      createCutLine(createRingPoints([0, BOX.height, 0], 'y', HOLE_RADIUS)),
      createBadge([4, BOX.height, -1], 'scissors'),
      createDimension([-HOLE_RADIUS, BOX.height, 3.6], [HOLE_RADIUS, BOX.height, 3.6], '5 cm', {
        labelOffsetPx: [-20, 110],
      }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({ objects: [createBody(), markNew(...createBands())], viewpoint: VIEWPOINT }),
  () => ({
    objects: [
      createBody(),
      ...createBands(BRIDGE_X),
      markNew(createBridge(BRIDGE_X), createPenBridge()),
      createArrow([
        [-10, 5.5, 7],
        [-10, 5.5, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createGuitar(),
      createHand([0.5, BOX.height + 0.6, 1.3], {
        pose: 'point',
        wristDirection: [0.35, 1, -0.5],
        color: skinTones.light,
      }),
      createSoundWaves([-3, 7.5, -5], [-4.5, 12, -6]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createBody(),
      ...createBands(-3.2),
      markNew(createBridge(-3.2)),
      createPenBridge(),
      createArrow([
        [-8, 5.5, -6.4],
        [-4, 5.5, -6.4],
      ]),
      createSoundWaves([3, 7, -5], [6, 10.5, -6]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
