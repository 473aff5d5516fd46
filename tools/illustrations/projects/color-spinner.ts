import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createBadge,
  createCirclePoints,
  createCord,
  createCutLine,
  createDimension,
  createDot,
  createExtrusion,
  createGroup,
  createHand,
  createKnot,
  createLabel,
  createPenLine,
  createRange,
  createRectangularSheet,
  createRingPoints,
  createRotationArrow,
  createSheet,
  createTube,
  markNew,
  mixColors,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createGloss, createGlueBottle, createMarker, translateObject } from '../parts';

const DISC_RADIUS = 4.5;
const LAYER_THICKNESS = sheetStocks.cardboard.thickness;
const FACE_HEIGHT = 2 * LAYER_THICKNESS;
const HOLE_OFFSET = 0.5;
const CIRCLE_X_POSITIONS = [-5.4, 5.4];
const SECTOR_COLORS = [palette.red, palette.green, palette.blue];
const CARDBOARD_STYLE = { stock: 'cardboard', color: palette.wood } as const;
const STRING_STYLE = { color: palette.charcoal, radius: 0.09 };
const HELD_VIEW = { viewpoint: [0.85, 0.3, 1], hasGroundShadow: false } as const;

function createMarkedSheet(): Object3D {
  return createGroup(
    createRectangularSheet(22, 12, CARDBOARD_STYLE),
    ...CIRCLE_X_POSITIONS.map((x) => createDot([x, LAYER_THICKNESS, 0])),
  );
}

function createCirclePath(x: number): Point[] {
  return createRingPoints([x, LAYER_THICKNESS, 0], 'y', DISC_RADIUS);
}

function createLayer(height: number): Object3D {
  return translateObject(createSheet(createCirclePoints(DISC_RADIUS), CARDBOARD_STYLE), [
    0,
    height,
    0,
  ]);
}

/** `blendRatio` mixes each sector's color toward gray, from 0 (at rest) to 1. */
function createColoredDisc(blendRatio = 0): Object3D {
  const sectors = [...SECTOR_COLORS, ...SECTOR_COLORS].map((color, index) =>
    createExtrusion(
      [[0, 0], ...createArcPoints(DISC_RADIUS - 0.05, 60 * index, 60 * (index + 1))],
      0.03,
      mixColors(color, palette.steel, blendRatio),
    ),
  );
  return createGroup(
    createLayer(0),
    createLayer(LAYER_THICKNESS),
    translateObject(createGroup(...sectors), [0, FACE_HEIGHT, 0]),
  );
}

function createPiercedDisc(blendRatio = 0): Object3D {
  return createGroup(
    createColoredDisc(blendRatio),
    ...[-HOLE_OFFSET, HOLE_OFFSET].map((x) => createDot([x, FACE_HEIGHT + 0.03, 0])),
  );
}

/** Creates the disc on the X axis, with its colored face toward +X. */
function createUprightDisc(blendRatio = 0): Object3D {
  return placeObject(createPiercedDisc(blendRatio), {
    position: [-LAYER_THICKNESS, 0, 0],
    rotation: [0, 0, -90],
  });
}

/** Creates a loop through both holes whose ends are at x = ±`reach` and y = `rise`. */
function createLoop(reach: number, turnCount: number, rise = 0): Object3D {
  const strands = [0, Math.PI].map((phase) => {
    const points = createRange(-1, 1, 161).map((ratio): Point => {
      const distance = Math.abs(ratio);
      const openRadius = (HOLE_OFFSET + 2 * distance ** 2) * Math.sqrt(1 - distance ** 4);
      const twistedRadius = Math.max(0.13, HOLE_OFFSET - 2 * distance);
      const radius = turnCount === 0 ? openRadius : twistedRadius;
      const angle = phase + 2 * Math.PI * turnCount * Math.max(0, distance - 0.18);
      return [
        reach * ratio,
        rise * distance ** 1.5 + radius * Math.cos(angle),
        radius * Math.sin(angle),
      ];
    });
    return createCord(points, STRING_STYLE);
  });
  return createGroup(...strands, createKnot([reach, rise, 0], { ...STRING_STYLE, radius: 0.13 }));
}

function createHands(reach: number, height: number): Object3D[] {
  return [-1, 1].map((side) =>
    createHand([side * reach, height, 0], {
      wristDirection: [side, -0.3, -0.5 * side],
      scale: 0.8,
    }),
  );
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createGroup(createUprightDisc(), createLoop(12, 0)), { rotation: [15, -25, 28] }),
  ],
  viewpoint: [0.45, 0.4, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMarkedSheet(),
      ...CIRCLE_X_POSITIONS.map(createCirclePath).flatMap((path) => [
        createPenLine(path),
        ...path.filter((_, index) => index % 4 === 0).map((point) => createDot(point)),
      ]),
      createDimension(
        [5.4, LAYER_THICKNESS, 0],
        [5.4 + DISC_RADIUS, LAYER_THICKNESS, 0],
        '4.5 cm',
        { labelOffsetPx: [-70, -90] },
      ),
    ],
    viewpoint: [0.1, 1.6, 1],
  }),
  () => ({
    objects: [
      createMarkedSheet(),
      ...CIRCLE_X_POSITIONS.flatMap((x) => [
        createCutLine(createCirclePath(x)),
        createBadge([x, LAYER_THICKNESS, DISC_RADIUS], 'scissors'),
      ]),
    ],
    viewpoint: [0.1, 1.6, 1],
  }),
  () => ({
    objects: [
      createLayer(0),
      createTube(
        createRange(1, 19, 60).map((angle) => [
          0.19 * angle * Math.cos(angle),
          LAYER_THICKNESS,
          0.19 * angle * Math.sin(angle),
        ]),
        0.15,
        createGloss(palette.white),
      ),
      markNew(createLayer(7.5)),
      createDot([0, 7.5 + LAYER_THICKNESS, 0]),
      createArrow([
        [-6, 7, 0],
        [-6, 1.5, 0],
      ]),
      placeObject(createGlueBottle(), { position: [8.5, 0, 0], scale: 0.8 }),
    ],
    viewpoint: [0.1, 0.6, 1],
  }),
  () => ({
    objects: [
      markNew(createColoredDisc()),
      ...SECTOR_COLORS.map((color, index) =>
        placeObject(createMarker({ color }), {
          position: [7 + 2 * index, 0, 0],
          rotation: [0, -90, 0],
        }),
      ),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createPiercedDisc(),
      ...[-HOLE_OFFSET, HOLE_OFFSET].map((x) =>
        createArrow([
          [3 * x, 4.6, 0],
          [1.15 * x, 1.4, 0],
        ]),
      ),
      createDimension([-HOLE_OFFSET, FACE_HEIGHT, 0.8], [HOLE_OFFSET, FACE_HEIGHT, 0.8], '1 cm', {
        labelOffsetPx: [0, 90],
      }),
    ],
    viewpoint: [0, 1.3, 1],
  }),
  () => ({
    objects: [
      createUprightDisc(),
      createLoop(14, 0),
      createArrow([
        [12, 2.8, 0],
        [6, 2.2, 0],
      ]),
      createArrow([
        [6, -2.2, 0],
        [12, -2.8, 0],
      ]),
      createLabel([-10, 1.4, 0], '90 cm', [0, -100]),
    ],
    ...HELD_VIEW,
  }),
  () => ({
    objects: [
      createUprightDisc(),
      createLoop(11, 5, 4.5),
      ...createHands(11, 4.5),
      createRotationArrow([0, 1.5, 0], 'x', 7.5, { startAngle: 130, endAngle: 410 }),
      createLabel([0, -8.5, 0], '20 times'),
    ],
    ...HELD_VIEW,
  }),
  () => ({
    objects: [
      createUprightDisc(0.92),
      createLoop(13, 6),
      ...createHands(13, 0),
      createRotationArrow([0.5, 0, 0], 'x', 3.2, { startAngle: -40, endAngle: 200 }),
      ...[-1, 1].map((side) =>
        createArrow(
          [
            [side * 10, -5, 0],
            [side * 19, -5, 0],
          ],
          { isDoubleEnded: true },
        ),
      ),
    ],
    ...HELD_VIEW,
  }),
];
