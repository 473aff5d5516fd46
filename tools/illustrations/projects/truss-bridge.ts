import type { Object3D } from 'three';
import {
  alignObject,
  createArrow,
  createDimension,
  createDrop,
  createGroup,
  createLabel,
  createRoundedBox,
  interpolatePoints,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BOOK,
  CRAFT_STICK,
  createBlock,
  createBook,
  createCraftStick,
  createGlueBottle,
  createTimer,
  mirrorObject,
  repeatAroundY,
  translateObject,
} from '../parts';

/** Distance between adjacent joints, which leaves an overlap at each end of a stick. */
const PANEL_LENGTH = 10;
const TRUSS_HEIGHT = (PANEL_LENGTH * Math.sqrt(3)) / 2;
const TRUSS_Z_POSITIONS = [-4, 4];
const SPAN = 17;
const LAYER_HEIGHT = CRAFT_STICK.thickness;
const RAIL_HALF_WIDTH = CRAFT_STICK.width / 2;
const BRIDGE_VIEWPOINT: Point = [0.5, 0.55, 1];
const SPAN_VIEWPOINT: Point = [0.35, 0.32, 1];

/** Creates a stick that is centered between `start` and `end`, and points from one to the other. */
function createMember(start: Point, end: Point, color: string): Object3D {
  return alignObject(
    createCraftStick({ color }),
    interpolatePoints(start, end, 0.5),
    end,
    [1, 0, 0],
  );
}

// A truss is built flat, with its bottom rail on the X axis and its peaks toward -Z.
function createBottomRail(): Object3D[] {
  return [
    createMember([-PANEL_LENGTH, 0, 0], [0, 0, 0], palette.blue),
    createMember([0, LAYER_HEIGHT, 0], [PANEL_LENGTH, 0, 0], palette.blue),
  ];
}

function createDiagonals(): Object3D[] {
  return [-PANEL_LENGTH, 0].flatMap((startX, index) => {
    const peakX = startX + PANEL_LENGTH / 2;
    return [
      createMember(
        [startX, (1 + 2 * index) * LAYER_HEIGHT, 0],
        [peakX, 0, -TRUSS_HEIGHT],
        palette.wood,
      ),
      createMember(
        [peakX, LAYER_HEIGHT, -TRUSS_HEIGHT],
        [startX + PANEL_LENGTH, (2 - index) * LAYER_HEIGHT, 0],
        palette.wood,
      ),
    ];
  });
}

function createTopRail(): Object3D {
  return translateObject(createCraftStick({ color: palette.blue }), [
    0,
    2 * LAYER_HEIGHT,
    -TRUSS_HEIGHT,
  ]);
}

function createFlatTruss(z = 0): Object3D {
  return translateObject(
    createGroup(...createBottomRail(), ...createDiagonals(), createTopRail()),
    [0, 0, z],
  );
}

function createUprightTrusses(): Object3D[] {
  return TRUSS_Z_POSITIONS.map((z) =>
    placeObject(createFlatTruss(), { position: [0, 0, z - 0.3], rotation: [90, 0, 0] }),
  );
}

/** Creates a beam across both trusses, taped on the rails whose center line is at `railHeight`. */
function createCrossBeam(x: number, railHeight: number): Object3D {
  const height = railHeight + RAIL_HALF_WIDTH;
  const wraps = TRUSS_Z_POSITIONS.flatMap((z) =>
    [-45, 45].map((angle) =>
      placeObject(createRoundedBox([1.6, 1.36, 0.5], palette.tape, 0.2), {
        position: [x, railHeight + 0.12, z],
        rotation: [0, angle, 0],
      }),
    ),
  );
  return createGroup(createMember([x, height, -1], [x, height, 1], palette.teal), ...wraps);
}

function createFloorBeams(): Object3D[] {
  return [-8.2, 8.2].map((x) => createCrossBeam(x, 0));
}

function createTopBeams(): Object3D[] {
  return [-3.6, 3.6].map((x) => createCrossBeam(x, TRUSS_HEIGHT));
}

/** Creates the brace that lies on the outer edges of the two end diagonals at +X. */
function createEndBrace(): Object3D {
  const highEnd: Point = [-3, RAIL_HALF_WIDTH, -4];
  const lowEnd: Point = [3, RAIL_HALF_WIDTH, 4];
  const wraps = [highEnd, lowEnd].map(([x, , z]) =>
    createBlock([1.3, 1.35, 1], [x, -0.56, z], palette.tape, 0.25),
  );
  return placeObject(createGroup(createMember(highEnd, lowEnd, palette.red), ...wraps), {
    position: [0.75 * PANEL_LENGTH, TRUSS_HEIGHT / 2, 0],
    rotation: [0, 0, -60],
  });
}

function createUnbracedBridge(): Object3D {
  return createGroup(...createUprightTrusses(), ...createFloorBeams(), ...createTopBeams());
}

function createBridge(): Object3D {
  return createGroup(createUnbracedBridge(), mirrorObject(createEndBrace(), 'x'));
}

function createSupports(): Object3D {
  const book = placeObject(createBook({ color: palette.purple }), {
    position: [(SPAN + BOOK.width) / 2, -BOOK.thickness - 0.65, 0],
    rotation: [0, -90, 0],
  });
  return repeatAroundY(book, 2);
}

function createGlueDrops(xPositions: number[], z: number): Object3D {
  return markNew(...xPositions.map((x) => createDrop([x, 1.8, z], 0.42, palette.white)));
}

export const cover: Illustration = () => ({
  objects: [createBridge()],
  viewpoint: BRIDGE_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(...createBottomRail()),
      createGlueDrops([0], 0),
      placeObject(createGlueBottle(), {
        position: [5.2, 9.6, 0],
        rotation: [0, 0, 140],
        scale: 0.6,
      }),
      createDimension([-0.75, 0, 1.5], [0.75, 0, 1.5], '1.5 cm', { labelOffsetPx: [0, 90] }),
    ],
    viewpoint: [0.2, 0.9, 1],
  }),
  () => ({
    objects: [
      ...createBottomRail(),
      markNew(...createDiagonals()),
      createGlueDrops([-10, 0, 10], 0),
      createGlueDrops([-5, 5], -TRUSS_HEIGHT),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createBottomRail(),
      ...createDiagonals(),
      markNew(createTopRail()),
      createGlueDrops([-5, 5], -TRUSS_HEIGHT),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [createFlatTruss(), markNew(createFlatTruss(12))],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createFlatTruss(),
      createFlatTruss(12),
      placeObject(createTimer(), { position: [16, 0.6, 2], rotation: [-45, 10, 0] }),
      createLabel([16.5, 0, 5], '30 min'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createUprightTrusses(),
      markNew(...createFloorBeams()),
      createDimension([12.5, 0, -4], [12.5, 0, 4], '8 cm', { labelOffsetPx: [90, 50] }),
    ],
    viewpoint: BRIDGE_VIEWPOINT,
  }),
  () => ({
    objects: [...createUprightTrusses(), ...createFloorBeams(), markNew(...createTopBeams())],
    viewpoint: BRIDGE_VIEWPOINT,
  }),
  () => ({
    objects: [createUnbracedBridge(), markNew(mirrorObject(createEndBrace(), 'x'))],
    viewpoint: [0.75, 0.45, 1],
  }),
  () => ({
    objects: [
      createBridge(),
      createSupports(),
      createDimension([-SPAN / 2, -3.6, 10.5], [SPAN / 2, -3.6, 10.5], '17 cm'),
    ],
    viewpoint: SPAN_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBridge(),
      createSupports(),
      markNew(translateObject(createBook({ color: palette.orange }), [0, TRUSS_HEIGHT + 0.8, 0])),
      createArrow([
        [0, 21, 0],
        [0, 15, 0],
      ]),
    ],
    viewpoint: [0.3, 0.2, 1],
  }),
];
