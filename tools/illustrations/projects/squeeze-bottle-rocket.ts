import type { Object3D } from 'three';
import {
  createAirPuff,
  createArrow,
  createBadge,
  createCurvedArrow,
  createCurvedSheet,
  createDimension,
  createGroup,
  createHand,
  createLathe,
  createLoft,
  createRectangularSheet,
  createRingPoints,
  createSheet,
  createTapeStrip,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point, SheetStyle } from '../kit';
import { BOTTLE, createBlock, translateObject } from '../parts';
import { createDiagonalCutSquare } from './shared/diagonals';
import { createMeasuredSheet } from './shared/measured-sheet';
import { createSqueezedBottle } from './shared/squeezed-bottle';
import { createTable } from './shared/table';

// Parts are built upright along Y, and each scene tilts them.
const TUBE_PAPER_STYLE = { color: palette.water };
const ROCKET_PAPER_STYLE = { color: palette.red };
const LAUNCH_TUBE = { radius: 1.1, length: 15, bottom: BOTTLE.height - 2 };
const ROCKET = { radius: 1.28, roundLength: 9, length: 13 };
const FIN_SIZE = 4;
const LOADED_HEIGHT = 25;
const MID_AIR_VIEW = { viewpoint: [0.2, 0.35, 1], hasGroundShadow: false } as const;

function createPaperTube(radius: number, length: number, style: SheetStyle): Object3D {
  return createCurvedSheet(
    [0, length].map((y) => createRingPoints([0, y, 0], 'y', radius, -180, 180)),
    style,
  );
}

function createSeamTape(radius: number, length: number): Object3D {
  return createTapeStrip(createRingPoints([0, length / 2, 0], 'y', radius + 0.04, -22, 22), [
    0,
    length - 0.2,
    0,
  ]);
}

function createLaunchTube(): Object3D {
  return translateObject(
    createPaperTube(LAUNCH_TUBE.radius, LAUNCH_TUBE.length, TUBE_PAPER_STYLE),
    [0, LAUNCH_TUBE.bottom, 0],
  );
}

function createSeals(): Object3D {
  const neckWrap = createLathe(
    [
      [1.36, 19.8],
      [1.36, BOTTLE.height + 0.1],
      [1.18, 21.6],
      [1.18, 22.6],
    ],
    palette.tape,
  );
  return createGroup(
    neckWrap,
    translateObject(createSeamTape(LAUNCH_TUBE.radius, 13), [0, BOTTLE.height, 0]),
  );
}

function createAirBottle(squeezeRatio = 0): Object3D {
  return createSqueezedBottle(squeezeRatio, { hasCap: false, hasLabel: true });
}

function createLauncher(squeezeRatio = 0): Object3D {
  return createGroup(createAirBottle(squeezeRatio), createLaunchTube(), createSeals());
}

function createBody(length: number): Object3D {
  return createGroup(
    createPaperTube(ROCKET.radius, length, ROCKET_PAPER_STYLE),
    createSeamTape(ROCKET.radius, length),
  );
}

/** Creates the end that is pinched flat, folded over and wrapped in tape. */
function createNose(): Object3D {
  const round = createRingPoints([0, ROCKET.roundLength, 0], 'y', ROCKET.radius);
  const flat = round.map(([x, , z]): Point => [x * 1.4, ROCKET.length - 1.9, z * 0.2]);
  return createGroup(
    createLoft([round, flat], ROCKET_PAPER_STYLE.color),
    createBlock([3.8, 2, 0.8], [0, ROCKET.length - 2, 0], palette.tape, 0.35),
  );
}

function createFins(): Object3D[] {
  const { radius } = ROCKET;
  return [35, 125, 215, 305].map((heading) => {
    const fin = createSheet(
      [
        [radius, 0],
        [radius + FIN_SIZE, 0],
        [radius, -FIN_SIZE],
      ],
      TUBE_PAPER_STYLE,
    );
    const tape = createBlock([1.1, 1.6, 0.16], [radius + 0.5, 0.5, 0.02], palette.tape, 0.03);
    return placeObject(createGroup(placeObject(fin, { rotation: [90, 0, 0] }), tape), {
      rotation: [0, heading, 0],
    });
  });
}

function createRocket(height: number): Object3D {
  return translateObject(
    createGroup(createBody(ROCKET.roundLength), createNose(), ...createFins()),
    [0, height, 0],
  );
}

function createTiltedScene(...objects: Object3D[]): IllustrationScene {
  return {
    objects: [placeObject(createGroup(...objects), { rotation: [0, 0, -55] })],
    ...MID_AIR_VIEW,
  };
}

function createFinSquare(x: number): Object3D {
  const half = FIN_SIZE / 2;
  return translateObject(
    createGroup(
      createDiagonalCutSquare(FIN_SIZE, TUBE_PAPER_STYLE),
      createDimension([-half, 0, half + 1], [half, 0, half + 1], '4 cm'),
    ),
    [x, 0, 0],
  );
}

export const cover: Illustration = () =>
  createTiltedScene(createLauncher(), createRocket(LOADED_HEIGHT + 2));

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(20, LAUNCH_TUBE.length, TUBE_PAPER_STYLE),
      markNew(
        translateObject(
          createRectangularSheet(10, LAUNCH_TUBE.length, ROCKET_PAPER_STYLE),
          [17.5, 0, 0],
        ),
      ),
      createDimension([12.5, 0, 9.5], [22.5, 0, 9.5], '10 cm'),
      createBadge([11.2, 0, -10.5], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () =>
    createTiltedScene(
      createAirBottle(),
      markNew(createLaunchTube()),
      createArrow([
        [3.8, 30, 0],
        [3.8, 22, 0],
      ]),
      createDimension([-3, LAUNCH_TUBE.bottom, 0], [-3, BOTTLE.height, 0], '2 cm', {
        labelOffsetPx: [-70, -90],
      }),
    ),
  () => createTiltedScene(createAirBottle(), createLaunchTube(), markNew(createSeals())),
  () =>
    createTiltedScene(
      createLauncher(),
      markNew(translateObject(createBody(LAUNCH_TUBE.length), [0, LOADED_HEIGHT, 0])),
      createArrow(
        [
          [4, 27, 0],
          [4, 38, 0],
        ],
        { isDoubleEnded: true },
      ),
    ),
  () =>
    createTiltedScene(
      createBody(ROCKET.roundLength),
      markNew(createNose()),
      makeTranslucent(
        createBlock([3.7, 2, 0.1], [0, ROCKET.length, 0], ROCKET_PAPER_STYLE.color, 0.03),
      ),
      createCurvedArrow([-2.3, 14.6, 0], [-2.3, 11.4, 0], [-1.4, 0, 0]),
      createDimension([2.7, ROCKET.length, 0], [2.7, ROCKET.length + 2, 0], '2 cm', {
        labelOffsetPx: [70, 90],
      }),
    ),
  () => ({
    objects: [createFinSquare(-2.8), createFinSquare(2.8), createBadge([5.3, 0, -2.6], 'scissors')],
    viewpoint: viewpoints.high,
  }),
  () => createTiltedScene(createBody(ROCKET.roundLength), createNose(), markNew(...createFins())),
  () =>
    createTiltedScene(
      createLauncher(),
      markNew(createRocket(LOADED_HEIGHT)),
      createArrow([
        [5.5, 38, 0],
        [5.5, 30, 0],
      ]),
    ),
  () => ({
    objects: [
      translateObject(createTable([24, 7, 14]), [9, 0, 7]),
      placeObject(
        createGroup(
          createLauncher(0.4),
          createAirPuff([0, 34.5, 0], [0, 39.5, 0]),
          createRocket(41),
        ),
        { position: [0, 2.9, 0], rotation: [0, 0, -90] },
      ),
      createHand([9.5, 5.2, 0], {
        pose: 'flat',
        wristDirection: [-1, 0.15, -0.3],
        facing: [0, -1, 0],
        scale: 1.2,
      }),
      createArrow([
        [9, 18, 0],
        [9, 10.5, 0],
      ]),
    ],
    viewpoint: [-0.6, 0.55, 1],
    hasGroundShadow: false,
  }),
];
