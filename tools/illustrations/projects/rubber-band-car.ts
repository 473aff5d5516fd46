import type { Object3D } from 'three';
import {
  addPoints,
  convertToPoints,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createGroup,
  createHelixPoints,
  createLabel,
  createLine,
  createRange,
  createRectangularSheet,
  createRod,
  createRotationArrow,
  createSheet,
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
  COIN,
  createStretchedBand,
  createTorus,
  mirrorObject,
  mirrorOutline,
  SKEWER,
  translateObject,
} from '../parts';
import {
  AXLE_HEIGHT,
  BASE_THICKNESS,
  createBearing,
  createExplodedAxle,
  createPiercedCaps,
  createRodCuttingLayout,
  createWheeledAxle,
  DECK_HEIGHT,
  turnChassisUpright,
  WHEEL_Z,
} from './shared/cap-wheel-chassis';
import { createCoinStack } from './shared/coin-stack';
import { createCornerCutout } from './shared/corner-cutout';

const HALF_LENGTH = 6;
const REAR_AXLE_X = -4;
const AXLE_X_POSITIONS = [REAR_AXLE_X, -REAR_AXLE_X];
const NOTCH = { endX: -2, halfWidth: 1.5 };
const SLIT_END_X = 5;
const WHEEL_COLOR = palette.blue;
const REAR_VIEWPOINT: Point = [-0.55, 0.95, 1];

/** Draws the direction of the flutes on the uncut sheet. */
function createRidgeLines(): Object3D[] {
  return createRange(-10.5, -0.5, 11).map((z) =>
    createLine(
      [
        [0, BASE_THICKNESS, z],
        [15, BASE_THICKNESS, z],
      ],
      { color: palette.cardboardDark, widthPx: 2 },
    ),
  );
}

function createBase(): Object3D {
  const outline = mirrorOutline([
    [NOTCH.endX, NOTCH.halfWidth],
    [-HALF_LENGTH, NOTCH.halfWidth],
    [-HALF_LENGTH, 4],
    [HALF_LENGTH, 4],
    [HALF_LENGTH, 1.15],
    [SLIT_END_X, 1],
    [HALF_LENGTH, 0.85],
  ]);
  return createSheet(outline, { stock: 'cardboard' });
}

function createBearings(): Object3D[] {
  return [
    createBearing(-REAR_AXLE_X),
    ...[-1, 1].map((side) =>
      createBearing(REAR_AXLE_X, { z: 3 * side, length: 3, tapeOffsets: [-0.2 * side] }),
    ),
  ];
}

function createChassis(): Object3D {
  return createGroup(
    createBase(),
    ...createBearings(),
    ...AXLE_X_POSITIONS.map((x) => createWheeledAxle(x, WHEEL_COLOR)),
  );
}

function createTires(): Object3D[] {
  return [-1, 1].map((side) => {
    const turns = [0.35, 0.6, 0.85].map((offset) =>
      createTorus(BOTTLE_CAP.radius + 0.03, 0.13, offset, palette.green),
    );
    return placeObject(createGroup(...turns), {
      position: [REAR_AXLE_X, AXLE_HEIGHT, side * WHEEL_Z],
      rotation: [90 * side, 0, 0],
    });
  });
}

/** Creates a taped stack of three coins on each side of the notch of the upright car. */
function createBallast(): Object3D[] {
  const tapeTop = 3 * COIN.thickness + 0.1;
  const halfProfile: Point[] = [
    [1.95, 0.05, 0],
    [COIN.radius + 0.1, 0.05, 0],
    [COIN.radius + 0.05, tapeTop, 0],
    [0, tapeTop, 0],
  ];
  return [-2.75, 2.75].map((z) => {
    const coins = createCoinStack(3, palette.steel);
    const tape = mirrorObject(createTapeStrip(halfProfile, [0, 0, 0.9]), 'x');
    return translateObject(createGroup(coins, tape), [REAR_AXLE_X, DECK_HEIGHT, z]);
  });
}

function createUprightChassis(): Object3D {
  return createGroup(
    turnChassisUpright(createGroup(createChassis(), ...createTires())),
    ...createBallast(),
  );
}

function createCatch(): Object3D {
  const center: Point = [REAR_AXLE_X, BOTTLE_CAP.radius, 0];
  return createGroup(
    createTapeWrap(center, 'z', SKEWER.radius + 0.03, 1.4),
    createRod(center, addPoints(center, [-0.35, 1.25, 0]), 0.26, palette.tape, 0.2),
  );
}

/** Creates the band, which passes under the front tab, over the deck and behind the catch. */
function createDriveBand(): Object3D {
  const nearStrand: Point[] = [
    [REAR_AXLE_X - 0.45, 1.9, 0.2],
    [REAR_AXLE_X, 1.95, 0.36],
    [NOTCH.endX, DECK_HEIGHT + 0.13, 0.45],
    [SLIT_END_X - 0.1, DECK_HEIGHT + 0.13, 1],
    [SLIT_END_X + 0.2, DECK_HEIGHT - 0.5, 0.95],
  ];
  const farStrand = nearStrand.map(([x, y, z]): Point => [x, y, -z]).reverse();
  return createGroup(
    createStretchedBand([...nearStrand, ...farStrand], { tension: 0.05 }),
    createTapePatch({ position: [3.7, DECK_HEIGHT + 0.24, 0], rotation: [0, 90, 0], width: 1.4 }),
  );
}

function createWoundCar(): Object3D {
  const coil = createHelixPoints(
    [REAR_AXLE_X, BOTTLE_CAP.radius, -0.8],
    [REAR_AXLE_X, BOTTLE_CAP.radius, 0.8],
    0.34,
    5,
  );
  return createGroup(
    createUprightChassis(),
    createCatch(),
    createDriveBand(),
    createCord(coil, { color: palette.red }),
  );
}

export const cover: Illustration = () => ({
  objects: [createWoundCar()],
  viewpoint: [-1, 1, 0.9],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createCornerCutout(2 * HALF_LENGTH, 8, { stock: 'cardboard' }),
      ...createRidgeLines(),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createRectangularSheet(2 * HALF_LENGTH, 8, { stock: 'cardboard' }),
      createCutLine(
        convertToPoints(
          mirrorOutline([
            [-HALF_LENGTH, NOTCH.halfWidth],
            [NOTCH.endX, NOTCH.halfWidth],
          ]),
          BASE_THICKNESS,
        ),
      ),
      ...[-1, 1].map((z) =>
        createLine(
          [
            [HALF_LENGTH, BASE_THICKNESS, z],
            [SLIT_END_X, BASE_THICKNESS, z],
          ],
          { color: palette.cutLine, widthPx: 8 },
        ),
      ),
      createDimension([-HALF_LENGTH, 0, 5], [NOTCH.endX, 0, 5], '4 cm', { labelOffsetPx: [0, 75] }),
      createDimension([-6.8, 0, -NOTCH.halfWidth], [-6.8, 0, NOTCH.halfWidth], '3 cm', {
        labelOffsetPx: [-105, 0],
      }),
      createDimension([SLIT_END_X, 0, 5], [HALF_LENGTH, 0, 5], '1 cm', { labelOffsetPx: [0, 75] }),
      ...[-0.8, 3.8].map((x) => createBadge([x, BASE_THICKNESS, 0], 'scissors')),
    ],
    viewpoint: [0, 1, 0.3],
  }),
  () => ({ objects: createRodCuttingLayout([9, 12, 15]), viewpoint: viewpoints.top }),
  () => ({
    objects: [
      createBase(),
      markNew(...createBearings()),
      ...[-HALF_LENGTH, HALF_LENGTH - 2].map((x) =>
        createDimension([x, 0, 5.4], [x + 2, 0, 5.4], '2 cm', { labelOffsetPx: [30, 80] }),
      ),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
  () => ({ objects: createPiercedCaps(WHEEL_COLOR), viewpoint: viewpoints.left }),
  () => ({
    objects: [
      createBase(),
      ...createBearings(),
      ...AXLE_X_POSITIONS.map((x) => createExplodedAxle(x, WHEEL_COLOR)),
    ],
    viewpoint: [-0.9, 0.95, 1],
  }),
  () => ({
    objects: [
      turnChassisUpright(createGroup(createChassis(), markNew(...createTires()))),
      markNew(...createBallast()),
      createLabel([REAR_AXLE_X + 0.6, DECK_HEIGHT + 0.7, -3.4], '3 coins', [40, -170]),
      createRotationArrow([REAR_AXLE_X, BOTTLE_CAP.radius, 6], 'z', 2.6, {
        startAngle: 170,
        endAngle: 380,
      }),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
  () => ({
    objects: [
      createUprightChassis(),
      markNew(createCatch()),
      createLabel([REAR_AXLE_X - 0.4, 2.7, 0], '1 cm', [60, -170]),
    ],
    viewpoint: [-1, 0.8, 0.4],
    closeUp: { center: [-3.6, 2, 0], radius: 5.4 },
  }),
  () => ({
    objects: [
      createUprightChassis(),
      createCatch(),
      markNew(createDriveBand()),
      createArrow([
        [3, DECK_HEIGHT, 2.7],
        [-1.4, DECK_HEIGHT, 2.7],
      ]),
      createLabel([REAR_AXLE_X - 0.8, 1.7, 0], 'Hook', [-110, 130]),
    ],
    viewpoint: [-1, 0.95, 0.7],
  }),
  () => ({
    objects: [
      createWoundCar(),
      createRotationArrow([REAR_AXLE_X, BOTTLE_CAP.radius, 6], 'z', 2.6, {
        startAngle: 10,
        endAngle: 230,
      }),
      createLabel([REAR_AXLE_X + 1, 0, 9], '5 turns'),
      createArrow(
        [
          [7.5, 1.5, 0],
          [12, 1.5, 0],
        ],
        { color: palette.green },
      ),
    ],
    viewpoint: [-0.6, 1.1, 1],
  }),
];
