import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDrop,
  createGroup,
  createHand,
  createLabel,
  createLine,
  createRange,
  createRectangularSheet,
  createRotationArrow,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import { createGlueBottle, createPushPin, mirrorObject, translateObject } from '../parts';
import {
  createClampingBand,
  createCore,
  createPaperBand,
  createPeeledStrip,
  createTeeth,
  DRIVER,
  FOLLOWER,
  GEARS,
  IDLER,
} from './shared/corrugated-gears';
import type { GearLayout } from './shared/corrugated-gears';

const BOARD = { length: 20, width: 12, height: 1.2 };
const CARDBOARD = { stock: 'cardboard' } as const;
/** Scales the X position of each unmounted gear, so that the gears do not touch. */
const ROW_SPACING = 1.3;
const VIEWPOINT: Point = [0.15, 1.35, 1];

function createBoard(): Object3D {
  const edgeX = BOARD.length / 2 + 0.06;
  const tape = createTapeStrip(
    [
      [edgeX - 1.5, BOARD.height + 0.05, 0],
      [edgeX, BOARD.height + 0.05, 0],
      [edgeX, 0, 0],
    ],
    [0, 0, 1.8],
  );
  const layers = [0, 0.4, 0.8].map((y) =>
    translateObject(
      createRectangularSheet(BOARD.length, BOARD.width, { ...CARDBOARD, color: palette.wood }),
      [0, y, 0],
    ),
  );
  return createGroup(...layers, mirrorObject(tape, 'x'));
}

function createPinnedGear(gear: GearLayout): Object3D {
  const pin = translateObject(createPushPin({ color: palette.yellow }), [0, -0.75, 0]);
  return translateObject(
    createGroup(createCore(gear), createPaperBand(gear), createTeeth(gear), pin),
    [gear.x, BOARD.height, 0],
  );
}

/** Spaces the unmounted gears along X, with the objects from `createObjects` at each one. */
function createGearRow(createObjects: (gear: GearLayout) => Object3D[]): Object3D[] {
  return GEARS.map((gear) =>
    translateObject(createGroup(...createObjects(gear)), [gear.x * ROW_SPACING, 0, 0]),
  );
}

function createPressArrow({ x }: GearLayout): Object3D {
  return createArrow([
    [x, 8.5, 0],
    [x, 4.2, 0],
  ]);
}

function createTurnArrows(): Object3D[] {
  return GEARS.map((gear) => {
    const [startAngle, endAngle] = gear === IDLER ? [145, 215] : [215, 145];
    return createRotationArrow([gear.x, 2.4, 0], 'y', gear.radius + 1.2, { startAngle, endAngle });
  });
}

function createBoardScene(...objects: Object3D[]): IllustrationScene {
  return { objects: [createBoard(), ...objects], viewpoint: VIEWPOINT };
}

export const cover: Illustration = () =>
  createBoardScene(...GEARS.map(createPinnedGear), ...createTurnArrows());

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createBoard()),
      createDimension([-10, 0, 9.5], [10, 0, 9.5], '20 cm'),
      createDimension([13.5, 0, -6], [13.5, 0, 6], '12 cm'),
      createLabel([0, 0.6, 6], '3 layers', [110, -130]),
      createBadge([3, 3, -8], 'scissors'),
    ],
  }),
  () => ({
    objects: [
      createRectangularSheet(30, 12, CARDBOARD),
      ...createRange(-14.4, 14.4, 37).map((x) =>
        createLine(
          [
            [x, 0.4, -6],
            [x, 0.4, 6],
          ],
          { color: palette.cardboardDark, widthPx: 2 },
        ),
      ),
      ...[4, 5].map((z) =>
        createCutLine([
          [-15, 0.45, z],
          [15, 0.45, z],
        ]),
      ),
      createDimension([-15, 0, 8.5], [15, 0, 8.5], '30 cm'),
      createDimension([16, 0.4, 5], [16, 0.4, 6], '1 cm', { labelOffsetPx: [100, -70] }),
      createBadge([-17.5, 0.4, 4.5], 'scissors'),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createPeeledStrip(),
      createCurvedArrow([1.3, 3.7, 0], [4.5, 3.7, 0], [0, 1, 0]),
      createDrop([3.8, 1.3, 0], 0.28),
    ],
    viewpoint: [-0.3, 0.55, 1],
  }),
  () => ({
    objects: createGearRow((gear) => [
      createCore(gear),
      markNew(translateObject(createPushPin({ color: palette.yellow }), [0, 1, 0])),
      createArrow([
        [0, 6.6, 0],
        [0, 4.2, 0],
      ]),
    ]),
    viewpoint: [0.15, 0.95, 1],
  }),
  () => ({
    objects: createGearRow((gear) => [
      createCore(gear),
      markNew(
        createPaperBand(gear),
        createTapeStrip(
          [
            [-0.5, 0.5, gear.radius + 0.08],
            [0, 0.5, gear.radius + 0.13],
            [0.5, 0.5, gear.radius + 0.08],
          ],
          [0, 0.9, 0],
        ),
      ),
      createRotationArrow([0, 0, 0], 'y', gear.radius + 1.1, { startAngle: -35, endAngle: 55 }),
    ]),
    viewpoint: [0.15, 0.7, 1],
  }),
  () => ({
    objects: [
      ...createGearRow((gear) => [
        createCore(gear),
        createPaperBand(gear),
        markNew(createTeeth(gear)),
      ]),
      createLabel([DRIVER.x * ROW_SPACING + 0.4, 0.5, DRIVER.radius + 0.15], 'Ends meet', [0, 130]),
      createBadge([4, 2, -4], 'scissors'),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createGearRow((gear) => [
        createCore(gear),
        createPaperBand(gear),
        createTeeth(gear),
        markNew(createClampingBand(gear)),
      ]),
      placeObject(createGlueBottle(), { position: [5, 0, -5], scale: 0.6 }),
      createBadge([-1, 2, -7], 'clock'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => createBoardScene(markNew(createPinnedGear(DRIVER)), createPressArrow(DRIVER)),
  () =>
    createBoardScene(
      createPinnedGear(DRIVER),
      ...[IDLER, FOLLOWER].flatMap((gear) => [
        markNew(createPinnedGear(gear)),
        createPressArrow(gear),
      ]),
    ),
  () =>
    createBoardScene(
      ...GEARS.map(createPinnedGear),
      ...createTurnArrows(),
      createHand([DRIVER.x - 2.2, BOARD.height + 0.4, 0.3], {
        pose: 'point',
        wristDirection: [-0.8, 1, 0.5],
        scale: 0.8,
      }),
    ),
];
