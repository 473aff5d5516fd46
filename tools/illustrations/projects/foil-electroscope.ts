import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createChildHead,
  createCirclePoints,
  createCurvedArrow,
  createDimension,
  createGroup,
  createSheet,
  createTapeStrip,
  createTube,
  invertObject,
  markEffect,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import {
  createCrumpledBall,
  createCylinder,
  createMetal,
  createPaperClip,
  createPlasticCup,
  createRoundedOutline,
  CUP,
  mirrorObject,
  translateObject,
} from '../parts';
import { createTiedBalloon } from './shared/tied-balloon';

const LEAF = { length: 3.5, width: 1.5, holeInset: 0.5 };
const HOOK = { width: 1.5, bottom: 4.6, top: CUP.height + 3 };
const BALL_RADIUS = 2;
const BALLOON_STYLE = { radius: 5, color: palette.purple };
const VIEWPOINT: Point = [0.5, 0.3, 1];

function createInvertedCup(): Object3D {
  return createGroup(
    invertObject(createPlasticCup(), CUP.height),
    createCylinder(0.13, 0.03, [0, CUP.height, 0], palette.ink),
  );
}

/** Creates the bent clip, with its stem on the Y axis and its flat section toward +X. */
function createHook(): Object3D {
  const { width, bottom, top } = HOOK;
  return createTube(
    [
      [0, top, 0],
      [0, bottom, 0],
      [width, bottom, 0],
      [width, bottom + 1, 0],
    ],
    0.07,
    createMetal(palette.gray),
    { tension: 0.03 },
  );
}

/** Creates a flat leaf that extends along +X from its hole at the origin. */
function createLeaf(): Object3D {
  const outline = createRoundedOutline(LEAF.length, LEAF.width, 0.6, [
    LEAF.length / 2 - LEAF.holeInset,
    0,
  ]);
  return createSheet(outline, { color: palette.steel, holes: [createCirclePoints(0.17)] });
}

/** Creates both leaves on the hook, each `spreadAngle` degrees from vertical. */
function createHangingLeaves(spreadAngle = 1): Object3D[] {
  return [-1, 1].map((side) =>
    placeObject(createLeaf(), {
      position: [0.65 + side * 0.14, HOOK.bottom - 0.08, 0],
      rotation: [0, 0, side * spreadAngle - 90],
    }),
  );
}

function createStemTape(): Object3D {
  const tape = createTapeStrip(
    [
      [0.08, CUP.height + 0.8, 0],
      [0.1, CUP.height + 0.05, 0],
      [2, CUP.height + 0.05, 0],
    ],
    [0, 0, 1.4],
  );
  return mirrorObject(tape, 'x');
}

function createFoilBall(): Object3D {
  return translateObject(createCrumpledBall({ radius: BALL_RADIUS }), [0, CUP.height + 0.4, 0]);
}

function createCupScene(...objects: Object3D[]): IllustrationScene {
  return { objects: [createInvertedCup(), createHook(), ...objects], viewpoint: VIEWPOINT };
}

function createChargedScene(...annotations: Object3D[]): IllustrationScene {
  return createCupScene(
    createStemTape(),
    createFoilBall(),
    markNew(...createHangingLeaves(30)),
    // The frame would clip the shadow of the balloon.
    markEffect(createTiedBalloon([10, 12.5, 0], 60, BALLOON_STYLE)),
    ...annotations,
  );
}

export const cover: Illustration = () => createChargedScene();

export const steps: Illustration[] = [
  () => ({
    objects: [
      createInvertedCup(),
      createArrow([
        [0, CUP.height + 3.6, 0],
        [0, CUP.height + 0.5, 0],
      ]),
      createBadge([3, CUP.height + 3, 0], 'scissors'),
    ],
  }),
  () => ({
    objects: [
      placeObject(createPaperClip(), { position: [-6, 8, 0], rotation: [90, 0, 90] }),
      createArrow([
        [-4.4, 8, 0],
        [-1.4, 8, 0],
      ]),
      markNew(createHook()),
      createDimension([0, HOOK.bottom, 0], [HOOK.width, HOOK.bottom, 0], '1.5 cm', {
        offset: [0, -0.6, 0],
        labelOffsetPx: [0, 80],
      }),
      createDimension([HOOK.width, HOOK.bottom, 0], [HOOK.width, HOOK.bottom + 1, 0], '1 cm', {
        offset: [0.6, 0, 0],
        labelOffsetPx: [130, 0],
      }),
    ],
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      markNew(...[0, 2].map((z) => translateObject(createLeaf(), [LEAF.holeInset, 0, z]))),
      createDimension([0, 0, 3.4], [LEAF.length, 0, 3.4], '3.5 cm'),
      createDimension([4, 0, 1.25], [4, 0, 2.75], '1.5 cm', { labelOffsetPx: [140, 0] }),
      createBadge([4.6, 0, 0], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createHook(),
      markNew(...createHangingLeaves()),
      createCurvedArrow([4, 5.6, 0], [1.6, 6, 0], [0, 1.2, 0]),
    ],
    viewpoint: [0.7, 0.3, 1],
    closeUp: { center: [1.2, 4.4, 0], radius: 3.4 },
    hasGroundShadow: false,
  }),
  () =>
    createCupScene(
      ...createHangingLeaves(),
      markNew(createStemTape()),
      createArrow([
        [-6, 2, 0],
        [-6, 8, 0],
      ]),
      createDimension([3.4, CUP.height, 0], [3.4, HOOK.top, 0], '3 cm', {
        labelOffsetPx: [120, 0],
      }),
    ),
  () =>
    createCupScene(
      ...createHangingLeaves(),
      createStemTape(),
      markNew(createFoilBall()),
      createArrow([
        [0, 16.5, 0],
        [0, 13.9, 0],
      ]),
    ),
  () => ({
    objects: [
      placeObject(createChildHead({ mouth: 'smile' }), {
        position: [0, 0, 4.7],
        rotation: [0, -90, 0],
      }),
      markNew(createTiedBalloon([7, 9.3, 0], 70, BALLOON_STYLE)),
      createCurvedArrow([-5, 8.5, 0], [1.5, 10.5, 0], [-0.3, 0.8, 0], { isDoubleEnded: true }),
    ],
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
  }),
  () =>
    createChargedScene(
      createArrow([
        [6, 17.5, 0],
        [1, 15, 0],
      ]),
      ...[-1, 1].map((side) =>
        createArrow([
          [0.65 + side * 2.3, 2.4, 0],
          [0.65 + side * 5, 3, 0],
        ]),
      ),
    ),
];
