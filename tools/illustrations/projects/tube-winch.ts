import type { Object3D } from 'three';
import {
  addPoints,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createHelixPoints,
  createKnot,
  createRotationArrow,
  createTapePatch,
  createTapeStrip,
  createTapeWrap,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BOTTLE_CAP,
  CARDBOARD_TUBE,
  createBottleCap,
  createCrumpledBall,
  createPencil,
  mirrorObject,
  PENCIL,
  translateObject,
} from '../parts';
import { createCutStrings } from './shared/cut-strings';
import { createNotchedTube } from './shared/notched-tube';
import { createTable } from './shared/table';

// The table top is y = 0, and its front edge is z = 0.
const STRING_STYLE = { color: palette.red, radius: 0.11 };
const TOWER_X = CARDBOARD_TUBE.radius + 1.5;
const AXLE_CENTER: Point = [0, 9.3, -CARDBOARD_TUBE.radius];
const HANDLE_HEIGHT = 6;
const VIEWPOINT: Point = [0.62, 0.5, 1];
const SHADOWLESS_VIEW = { viewpoint: VIEWPOINT, hasGroundShadow: false };

function createTowers(): Object3D[] {
  return [-TOWER_X, TOWER_X].map((x) =>
    translateObject(createNotchedTube(), [x, 0, -CARDBOARD_TUBE.radius]),
  );
}

function createTowerTapes(): Object3D {
  const { radius } = CARDBOARD_TUBE;
  const [sideX, backZ] = [TOWER_X + radius + 0.05, -2 * radius - 0.05];
  const tapes = createGroup(
    createTapeStrip(
      [
        [TOWER_X, 3, 0.06],
        [TOWER_X, -1.5, 0.06],
      ],
      [1.6, 0, 0],
    ),
    createTapeStrip(
      [
        [sideX, 3, -radius],
        [sideX, 0.05, -radius],
        [sideX + 3, 0.05, -radius],
      ],
      [0, 0, 1.6],
    ),
    createTapeStrip(
      [
        [TOWER_X, 3, backZ],
        [TOWER_X, 0.05, backZ],
        [TOWER_X, 0.05, backZ - 3.6],
      ],
      [1.6, 0, 0],
    ),
  );
  return mirrorObject(tapes, 'x');
}

function createStand(): Object3D {
  return createGroup(createTable([22, 13, 10]), ...createTowers());
}

/** Creates the cap with its handle, whose top is the origin. */
function createBucket(): Object3D {
  const x = BOTTLE_CAP.radius + 0.05;
  const bottom = -HANDLE_HEIGHT - BOTTLE_CAP.height;
  return createGroup(
    translateObject(createBottleCap({ isOpenSideUp: true }), [0, bottom, 0]),
    mirrorObject(
      createCord(
        [
          [x, bottom + 0.1, 0],
          [x, -HANDLE_HEIGHT, 0],
          [0.35, -0.5, 0],
          [0, 0, 0],
        ],
        STRING_STYLE,
      ),
      'x',
    ),
    createTapeWrap([0, bottom + 0.55, 0], 'y', x + STRING_STYLE.radius, 0.55),
  );
}

function createRope(points: readonly [Point, ...Point[]]): Object3D {
  return createGroup(
    createKnot(points[0], { ...STRING_STYLE, radius: 0.15 }),
    createCord(points, STRING_STYLE),
  );
}

function createAxlePencil(): Object3D {
  return translateObject(
    createPencil({ color: palette.teal }),
    addPoints(AXLE_CENTER, [0, -PENCIL.radius, 0]),
  );
}

function createRopeTape(): Object3D {
  return createTapeWrap(AXLE_CENTER, 'x', PENCIL.radius + 0.03);
}

function createFlag(): Object3D {
  const center = addPoints(AXLE_CENTER, [PENCIL.length / 2 - 0.8, 0, 0]);
  return createGroup(
    createTapeWrap(center, 'x', PENCIL.radius - 0.04),
    createTapePatch({
      length: 2.4,
      position: addPoints(center, [0, 1.5, 0]),
      rotation: [90, 0, 90],
    }),
  );
}

/** Creates the bucket on a slack rope, before the axle is on the towers. */
function createSlackLoad(): Object3D {
  const knot: Point = [6, 4.5, 0];
  return createGroup(
    translateObject(createBucket(), knot),
    createRope([
      knot,
      [4.6, 5.4, 0],
      [1.5, 0, 0],
      [-3, -1, 0],
      [-4, 2, 0],
      [-0.6, 5, -1],
      addPoints(AXLE_CENTER, [0, -0.2, 0.3]),
    ]),
  );
}

/** Creates the bucket on a taut rope that runs over the table edge to a knot at `knotHeight`. */
function createHangingLoad(knotHeight: number): Object3D {
  const knot: Point = [0, knotHeight, STRING_STYLE.radius];
  const edge: Point = [0, 0, STRING_STYLE.radius];
  return createGroup(
    translateObject(createBucket(), knot),
    createRope([knot, edge]),
    createCord([edge, addPoints(AXLE_CENTER, [0, 0, PENCIL.radius + 0.15])], STRING_STYLE),
  );
}

function createFinishedAxle(): Object3D {
  return createGroup(createAxlePencil(), createRopeTape(), createFlag());
}

function createLiftingWinch(): Object3D {
  const knotHeight = -2;
  const coil = createHelixPoints(
    addPoints(AXLE_CENTER, [-0.9, 0, 0]),
    addPoints(AXLE_CENTER, [0.7, 0, 0]),
    PENCIL.radius + 0.2,
    6,
  );
  return createGroup(
    createStand(),
    createTowerTapes(),
    createFinishedAxle(),
    createCord(coil, STRING_STYLE),
    createHangingLoad(knotHeight),
    translateObject(createCrumpledBall({ radius: 1, color: palette.tape }), [
      0,
      knotHeight - HANDLE_HEIGHT - 0.9,
      0.1,
    ]),
    createArrow([
      [4, -8.6, 0],
      [4, -3, 0],
    ]),
  );
}

export const cover: Illustration = () => ({
  objects: [createLiftingWinch()],
  ...SHADOWLESS_VIEW,
  closeUp: { center: [0, 0.8, -2], radius: 10.6 },
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(
        ...[-TOWER_X, TOWER_X].map((x) =>
          placeObject(createNotchedTube(), { position: [x, 0, 0], rotation: [0, 82, 0] }),
        ),
      ),
      ...[-TOWER_X, TOWER_X].map((x) =>
        createCutLine([
          [x - 1.15, 10, 2],
          [x - 0.3, 8.5, 2.25],
          [x + 0.55, 10, 2.2],
        ]),
      ),
      createBadge([0, 12, 0], 'scissors'),
      createDimension([6.8, 8.5, 1], [6.8, 10, 1], '1.5 cm', { labelOffsetPx: [150, 0] }),
    ],
    viewpoint: [0, 0.6, 1],
  }),
  () => ({
    objects: [
      createStand(),
      markNew(createTowerTapes()),
      createDimension([-1.5, 12, -2.2], [1.5, 12, -2.2], '3 cm', { labelOffsetPx: [60, -70] }),
    ],
    ...SHADOWLESS_VIEW,
    closeUp: { center: [0, 5.5, -3], radius: 9.5 },
  }),
  () => ({
    objects: [50, 15].map((length, index) =>
      translateObject(createCutStrings(1, length, { ...STRING_STYLE, radius: 0.25 }), [
        0,
        0,
        17 * index,
      ]),
    ),
    viewpoint: viewpoints.top,
  }),
  () => ({ objects: [markNew(createBucket())], ...SHADOWLESS_VIEW }),
  () => ({
    objects: [
      createBucket(),
      markNew(
        createRope([
          [0, 0, 0],
          [0.4, 2, 0],
          [3, 3, 0],
          [6, 0, 0],
          [9, 1.5, 0],
          [12, 0, 0],
        ]),
      ),
    ],
    ...SHADOWLESS_VIEW,
  }),
  () => ({
    objects: [createAxlePencil(), createSlackLoad(), markNew(createRopeTape())],
    ...SHADOWLESS_VIEW,
  }),
  () => ({
    objects: [createAxlePencil(), createSlackLoad(), createRopeTape(), markNew(createFlag())],
    ...SHADOWLESS_VIEW,
  }),
  () => ({
    objects: [
      createStand(),
      createTowerTapes(),
      markNew(createFinishedAxle()),
      createHangingLoad(-5),
      ...[-TOWER_X, TOWER_X].map((x) =>
        createArrow([
          [x, 15.5, -2.2],
          [x, 11.5, -2.2],
        ]),
      ),
    ],
    ...SHADOWLESS_VIEW,
  }),
  () => ({
    objects: [
      createLiftingWinch(),
      createHand(addPoints(AXLE_CENTER, [-8.2, 0, 0]), { wristDirection: [-1, 0, 0.2] }),
      createRotationArrow(addPoints(AXLE_CENTER, [11.5, 0, 0]), 'x', 2.8, {
        startAngle: 140,
        endAngle: -90,
      }),
    ],
    ...SHADOWLESS_VIEW,
  }),
];
