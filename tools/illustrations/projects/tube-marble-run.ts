import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createCutLine,
  createDimension,
  createGroup,
  createLabel,
  createLine,
  createTapePatch,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  CARDBOARD_TUBE,
  createBlock,
  createCardboardTube,
  createMarble,
  createUprightExtrusion,
  translateObject,
} from '../parts';

const { length: TRACK_LENGTH, radius: TRACK_RADIUS } = CARDBOARD_TUBE;
const BOX = { width: 19, height: 28, depth: 6 };
const RAMP_INDEXES = [0, 1, 2, 3, 4];
const RAMP_ANGLE = 9;
const RAMP_DROP = 1.5;
const FRONT_EDGE_Z = 2 * TRACK_RADIUS;
const RAMP_PITCH = 4.2;
const TOP_RAMP_HEIGHT = 24.6;
const RUN_VIEWPOINT: Point = [0.09, 0.4, 1];
// The low camera keeps the gap between two ramps visible.
const TOP_RAMPS_VIEW = {
  viewpoint: [0.09, 0.14, 1],
  closeUp: { center: [0, 22.5, TRACK_RADIUS], radius: 8.5 },
} as const;

/** Creates a half tube along X, with its two long edges at y = 0. */
function createTrack(): Object3D {
  const outline = [
    ...createArcPoints(TRACK_RADIUS, 180, 360),
    ...createArcPoints(TRACK_RADIUS - 0.1, 360, 180),
  ];
  const lining = createBentSheet(createArcPoints(TRACK_RADIUS - 0.12, 180, 360), TRACK_LENGTH, {
    color: palette.wood,
  });
  return placeObject(
    createGroup(createUprightExtrusion(outline, TRACK_LENGTH, palette.cardboard), lining),
    { rotation: [0, 90, 0] },
  );
}

/** Creates the tape wall on the left (`side` -1) or right (1) end of a track. */
function createEndWall(side: number): Object3D {
  const outline = createArcPoints(TRACK_RADIUS + 0.06, 180, 360);
  const wall = createGroup(
    createUprightExtrusion(outline, 0.1, palette.tape),
    translateObject(
      createBentSheet(outline, 0.9, { stock: 'card', color: palette.tape }),
      [0, 0, -0.45],
    ),
  );
  return placeObject(wall, {
    position: [(side * TRACK_LENGTH) / 2, 0, 0],
    rotation: [0, side * 90, 0],
  });
}

function createMountingTape(): Object3D[] {
  return [-3, 3].map((x) =>
    createTapePatch({
      length: 2.2,
      width: 1.5,
      position: [x, 0.4, 0.22 - TRACK_RADIUS],
      rotation: [90, 0, 90],
    }),
  );
}

/** Returns 1 for a level that descends to the right, and -1 for one that descends to the left. */
function getDescentDirection(levelIndex: number): number {
  return levelIndex % 2 === 0 ? 1 : -1;
}

function placeOnLevel(levelIndex: number, angle: number, ...objects: Object3D[]): Object3D {
  const direction = getDescentDirection(levelIndex);
  return placeObject(createGroup(...objects), {
    position: [
      (-direction * TRACK_LENGTH) / 4,
      TOP_RAMP_HEIGHT - levelIndex * RAMP_PITCH,
      TRACK_RADIUS,
    ],
    rotation: [0, 0, -direction * angle],
  });
}

function createRamp(levelIndex: number): Object3D {
  return placeOnLevel(
    levelIndex,
    RAMP_ANGLE,
    createTrack(),
    createEndWall(-getDescentDirection(levelIndex)),
    ...createMountingTape(),
  );
}

function createCatcher(): Object3D {
  return placeOnLevel(
    RAMP_INDEXES.length,
    0,
    createTrack(),
    createEndWall(-1),
    createEndWall(1),
    ...createMountingTape(),
  );
}

function createBox(): Object3D {
  return createBlock([BOX.width, BOX.height, BOX.depth], [0, 0, -BOX.depth / 2], palette.teal);
}

function createBoxTape(): Object3D[] {
  return [-1, 1].map((side) => {
    const x = side * (BOX.width / 2 + 0.06);
    return createTapeStrip(
      [
        [x, 4, -2],
        [x, 0.05, -2],
        [x + side * 4, 0.05, -2],
      ],
      [0, 0, 2.4],
    );
  });
}

function createStand(): Object3D {
  return createGroup(createBox(), ...createBoxTape());
}

function createRun(): Object3D {
  return createGroup(createStand(), ...RAMP_INDEXES.map(createRamp), createCatcher());
}

function createTopMarble(position: Point): Object3D {
  return placeOnLevel(
    0,
    RAMP_ANGLE,
    translateObject(createMarble({ color: palette.red }), position),
  );
}

function createMarkedTube(z: number): Object3D {
  const top = 2 * TRACK_RADIUS + 0.05;
  const tube = createGroup(
    createCardboardTube({ isLying: true }),
    createCutLine([
      [-5, top, 0],
      [5, top, 0],
    ]),
  );
  return translateObject(tube, [0, 0, z]);
}

export const cover: Illustration = () => ({
  objects: [createRun(), createTopMarble([6.4, -2.4, 0])],
  viewpoint: RUN_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      ...[-11, 0, 11].flatMap((z) => [
        createMarkedTube(z),
        createArrow([
          [6.8, 2, z],
          [11.4, 2, z],
        ]),
        ...[-2.6, 2.6].map((offset) =>
          markNew(translateObject(createTrack(), [18, TRACK_RADIUS, z + offset])),
        ),
      ]),
      createBadge([-7.6, 4.4, 0], 'scissors'),
    ],
    viewpoint: [0.5, 1.1, 1],
  }),
  () => ({
    objects: [-7, 0, 7].flatMap((z) =>
      [-6.5, 6.5].map((x) => {
        const isCatcher = x > 0 && z > 0;
        const walls = (isCatcher ? [-1, 1] : [-1]).map(createEndWall);
        return translateObject(createGroup(createTrack(), markNew(...walls)), [x, TRACK_RADIUS, z]);
      }),
    ),
    viewpoint: [0.7, 1, 1],
  }),
  () => ({
    objects: [
      createBox(),
      markNew(...createBoxTape()),
      createDimension([-16, 0, 0], [-16, BOX.height, 0], '28 cm'),
      createDimension([-BOX.width / 2, 20, 0], [BOX.width / 2, 20, 0], '18 cm'),
    ],
    viewpoint: RUN_VIEWPOINT,
  }),
  () => ({
    objects: [
      createStand(),
      markNew(createRamp(0)),
      createTopMarble([6.1, -2.4, 0]),
      createLine(
        [
          [-7.4, TOP_RAMP_HEIGHT + RAMP_DROP / 2, FRONT_EDGE_Z],
          [4, TOP_RAMP_HEIGHT + RAMP_DROP / 2, FRONT_EDGE_Z],
        ],
        { color: palette.ink, widthPx: 4, dashPx: [10, 10] },
      ),
      createDimension(
        [4, TOP_RAMP_HEIGHT + RAMP_DROP / 2, FRONT_EDGE_Z],
        [4, TOP_RAMP_HEIGHT - RAMP_DROP / 2, FRONT_EDGE_Z],
        '1.5 cm',
        { labelOffsetPx: [150, 0] },
      ),
    ],
    ...TOP_RAMPS_VIEW,
  }),
  () => ({
    objects: [
      createStand(),
      createRamp(0),
      markNew(createRamp(1)),
      createLabel([-2.6, 18.4, FRONT_EDGE_Z], 'Low end', [-180, 60]),
      createDimension([2.8, 20.5, FRONT_EDGE_Z], [2.8, 21.7, FRONT_EDGE_Z], '1 cm', {
        labelOffsetPx: [130, -150],
      }),
    ],
    ...TOP_RAMPS_VIEW,
  }),
  () => ({
    objects: [
      createStand(),
      createRamp(0),
      createRamp(1),
      markNew(...RAMP_INDEXES.slice(2).map(createRamp)),
    ],
    viewpoint: RUN_VIEWPOINT,
  }),
  () => ({
    objects: [createStand(), ...RAMP_INDEXES.map(createRamp), markNew(createCatcher())],
    viewpoint: RUN_VIEWPOINT,
  }),
  () => ({
    objects: [
      createRun(),
      markNew(createTopMarble([-3.6, -1.2, 0])),
      ...RAMP_INDEXES.map((index) =>
        placeOnLevel(
          index,
          RAMP_ANGLE,
          createArrow([
            [-2 * getDescentDirection(index), -1, TRACK_RADIUS],
            [4 * getDescentDirection(index), -1, TRACK_RADIUS],
          ]),
        ),
      ),
    ],
    viewpoint: RUN_VIEWPOINT,
  }),
];
