import type { Object3D } from 'three';
import {
  addPoints,
  createBadge,
  createGroup,
  createRectanglePoints,
  createRingPoints,
  createRod,
  createTube,
  palette,
  placeObject,
  placeOnGround,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createGear,
  createMetal,
  createMotor,
  createRoundedOutline,
  createSpeaker,
  mirrorObject,
  translateObject,
} from '../parts';
import { createHairRemoval, detachPart, createDisassemblyScene } from './shared/actions';
import { createWirePair } from './shared/circuit-board';
import {
  createClosedShell,
  createFrontHalf,
  createShellBatteryRemoval,
  createShellOpening,
  createShellScrewRemoval,
  SHELL_FLOOR_HEIGHT,
} from './shared/shell';
import type { Shell } from './shared/shell';

const WIRE_JUNCTION: Point = [0, 3.6, -3.8];
const SPEAKER_REMOVAL_OFFSET: Point = [-6, 8, 0];
const WIRE_OFFSET: Point = [0.2, 0, -0.45];

const torso: Shell = {
  createOutline: (inset) => createRoundedOutline(12 - 2 * inset, 10 - 2 * inset, 1.6 - inset),
  height: 5,
  color: palette.sky,
  screwPositions: createRectanglePoints(9.8, 7.8),
  batteryCenter: [0, 0],
};

/** The head, limbs and chest panel of the upright robot, whose torso is centered on the origin. */
function createUprightExterior(): Object3D {
  const side = createGroup(
    createEllipsoid([1.3, 1.3, 1.3], [6.9, 3, 0], palette.red),
    createRod([7.2, 3, 0], [8.4, -1.4, 0], 0.8, createMetal()),
    createTube(createRingPoints([8.7, -2.6, 0], 'z', 1.2, -35, 240), 0.45, palette.yellow),
    createBlock([2.6, 3.4, 2.6], [2.7, -8.3, 0], createMetal(), 0.4),
    createBlock([4.2, 2, 5], [2.8, -10, 0.2], palette.red, 0.7),
    createRod([1.7, 8.9, 2], [1.7, 8.9, 2.45], 1.15, palette.white),
    createEllipsoid([0.55, 0.55, 0.2], [1.7, 8.9, 2.45], palette.ink),
    createRod([3.8, 8.4, 0], [4.7, 8.4, 0], 1, palette.red),
  );
  return createGroup(
    mirrorObject(side, 'x'),
    createCylinder(1.5, 1, [0, 4.95, 0], createMetal()),
    createBlock([7.8, 5.4, 4.6], [0, 5.7, 0], torso.color, 0.9),
    createTube(
      [
        [-1.2, 7.1, 2.3],
        [0, 6.7, 2.3],
        [1.2, 7.1, 2.3],
      ],
      0.16,
      palette.ink,
    ),
    createCylinder(0.2, 1.6, [0, 11, 0], createMetal()),
    createEllipsoid([0.7, 0.7, 0.7], [0, 13, 0], palette.yellow),
    createBlock([7.6, 5.8, 0.4], [0, -2.9, 2.5], palette.blue, 0.2),
    createBlock([5.8, 1.8, 0.3], [0, 0.3, 2.7], palette.white),
    ...[palette.red, palette.yellow, palette.green].map((color, index) =>
      createEllipsoid([0.75, 0.75, 0.4], [(index - 1) * 2.1, -1.3, 2.7], color),
    ),
  );
}

function createFaceDownScene(...objects: Object3D[]): IllustrationScene {
  return createDisassemblyScene(
    placeObject(createUprightExterior(), {
      position: [0, torso.height / 2, 0],
      rotation: [90, 180, 0],
    }),
    ...objects,
  );
}

function createGearPair(): Object3D {
  return createGroup(
    translateObject(createGear(), [-1.6, 1.5, 1.4]),
    translateObject(createGear({ toothCount: 8, color: palette.orange }), [1.6, 1.5, 1.4]),
  );
}

function createFittedMotor(): Object3D {
  return createGroup(
    placeObject(createMotor(), {
      position: [2.6, SHELL_FLOOR_HEIGHT, -2.2],
      rotation: [0, -90, 0],
    }),
    createWirePair([[2.4, 2.6, -3.6], [1.6, 3.8, -3.6], WIRE_JUNCTION], WIRE_OFFSET),
  );
}

function createFittedSpeaker(): Object3D {
  return createGroup(
    placeObject(createSpeaker(), { position: [-2.4, SHELL_FLOOR_HEIGHT, -2.7], scale: 0.85 }),
    createWirePair([[-1.2, 1.6, -2.6], [0, 2, -2.8], WIRE_JUNCTION], WIRE_OFFSET),
  );
}

function createInterior(): Object3D {
  return createGroup(createGearPair(), createFittedMotor(), createFittedSpeaker());
}

export const cover: Illustration = () => ({
  objects: [
    placeOnGround(
      createGroup(
        createUprightExterior(),
        placeObject(createClosedShell(torso), {
          position: [0, 0, torso.height / 2],
          rotation: [-90, 0, 0],
        }),
      ),
    ),
  ],
  viewpoint: viewpoints.low,
});

export const steps: Illustration[] = [
  () => createFaceDownScene(createShellBatteryRemoval(torso)),
  () => createFaceDownScene(createShellScrewRemoval(torso, 11)),
  () => createFaceDownScene(createShellOpening(torso, [0, 12, 0], [12.5, 7, 0]), createInterior()),
  () =>
    createFaceDownScene(
      createFrontHalf(torso),
      createInterior(),
      createHairRemoval([0.3, 2.5, 1.4], [3.4, 3, 0]),
    ),
  () =>
    createFaceDownScene(
      createFrontHalf(torso),
      detachPart(createGearPair(), [15, 9, 0], [0, 2, 1.4]),
      detachPart(createFittedMotor(), [7, 11, 0], [2.6, 2, -2.2]),
      detachPart(createFittedSpeaker(), SPEAKER_REMOVAL_OFFSET, [-2.4, 2, -2.7]),
      createBadge(addPoints(WIRE_JUNCTION, SPEAKER_REMOVAL_OFFSET), 'scissors', [130, 0]),
    ),
];
