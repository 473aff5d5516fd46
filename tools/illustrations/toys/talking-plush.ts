import type { Object3D } from 'three';
import {
  addPoints,
  createCurvedArrow,
  createDot,
  createGroup,
  createRectanglePoints,
  createRoundedBox,
  createSoundWaves,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createEllipsoid,
  createPlushToy,
  createPolarOutline,
  createRibbonBow,
  createRoundedOutline,
  createScrew,
  createSpeaker,
  createUprightExtrusion,
  darkenColor,
  translateObject,
} from '../parts';
import { detachPart, createDisassemblyScene } from './shared/actions';
import { createCircuitBoard, createWirePair } from './shared/circuit-board';
import {
  createClosedShell,
  createShellBatteryRemoval,
  createShellOpening,
  listScrewHoles,
  SHELL_FLOOR_HEIGHT,
} from './shared/shell';
import type { Shell } from './shared/shell';

const REAR_VIEWPOINT: Point = [-0.75, 0.4, 1];
const POCKET_CENTER: Point = [0, 6.4, 4.3];

const soundBox: Shell = {
  createOutline: (inset) => createRoundedOutline(10.5 - 2 * inset, 7 - 2 * inset, 1.4 - inset),
  height: 3.6,
  color: palette.white,
  screwPositions: createRectanglePoints(8.6, 5),
  batteryCenter: [0, 0],
};

function createBear(): Object3D {
  return createGroup(
    createPlushToy(),
    placeObject(createRibbonBow(), { position: [0, 8.8, 3.9], rotation: [-18, 0, 0], scale: 0.45 }),
  );
}

/** The bear with its back toward +Z and its pocket open. */
function createBearFromBehind(): Object3D {
  return createGroup(
    placeObject(createBear(), { rotation: [0, 180, 0] }),
    translateObject(
      createRoundedBox([5, 6.4, 2], palette.cardboard, 0.6),
      addPoints(POCKET_CENTER, [0, 0, -0.6]),
    ),
    translateObject(
      createUprightExtrusion(
        createRoundedOutline(4, 5.4, 0.6),
        0.9,
        darkenColor(palette.brown, 0.6),
      ),
      POCKET_CENTER,
    ),
    createEllipsoid([1.2, 1.2, 1.2], [0, 1.7, 3.8], palette.wood),
  );
}

function createPocketFlap(): Object3D {
  const flap = createGroup(
    createBlock([4.2, 5.6, 0.4], [-2.1, -2.8, 0], palette.wood, 0.2),
    createBlock([0.7, 4.4, 0.5], [-3.5, -2.2, 0], palette.white),
  );
  return placeObject(flap, {
    position: addPoints(POCKET_CENTER, [2.2, 0, 0.5]),
    rotation: [0, 150, 0],
  });
}

/** The sound box at the bear's scale, standing on end in the pocket. */
function createStowedSoundBox(): Object3D {
  const speakerHoles = [[0, 0] as const, ...createPolarOutline(8, () => 1.7)].map(([x, z]) =>
    createDot([x, soundBox.height, z], { radius: 0.4 }),
  );
  return placeObject(createGroup(createClosedShell(soundBox), ...speakerHoles), {
    position: addPoints(POCKET_CENTER, [0, 0, -1]),
    rotation: [90, 0, 90],
    scale: 0.46,
  });
}

export const cover: Illustration = () => ({
  objects: [createBear(), createSoundWaves([6.5, 14.5, 2], [12, 16, 0])],
  viewpoint: viewpoints.low,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createBearFromBehind(),
      createStowedSoundBox(),
      markNew(createPocketFlap()),
      createCurvedArrow([-1, 10.4, 5.5], [6.5, 10.4, 7], [0, 1.8, 1]),
    ],
    viewpoint: [-0.2, 0.35, 1],
  }),
  () => ({
    objects: [
      createBearFromBehind(),
      createPocketFlap(),
      detachPart(createStowedSoundBox(), [0, 0, 13], addPoints(POCKET_CENTER, [0, 0, 0.6])),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
  () => createDisassemblyScene(createShellBatteryRemoval(soundBox)),
  () =>
    createDisassemblyScene(
      createShellOpening(soundBox, [0, 7.5, 0]),
      ...listScrewHoles(soundBox).map((hole) =>
        markNew(translateObject(createScrew(), addPoints(hole, [0, 8.3, 0]))),
      ),
      translateObject(createSpeaker(), [-2.2, SHELL_FLOOR_HEIGHT, 0]),
      placeObject(createCircuitBoard([0, 0, 0]), {
        position: [2.6, SHELL_FLOOR_HEIGHT, 0],
        scale: 0.85,
      }),
      createWirePair([
        [-0.6, 1.8, 0.4],
        [0.5, 1.9, 0.6],
        [1.4, 1.3, 0.4],
      ]),
    ),
];
