import type { Object3D } from 'three';
import {
  createBadge,
  createDot,
  createGroup,
  createRectanglePoints,
  createSoundWaves,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createCloth,
  createCylinder,
  createEllipsoid,
  createPolarOutline,
  createRoundedOutline,
  createSpeaker,
  darkenColor,
  mirrorObject,
  translateObject,
} from '../parts';
import { detachPart, createDisassemblyScene } from './shared/actions';
import { createCircuitBoard, createWirePair } from './shared/circuit-board';
import {
  createClosedShell,
  createFrontHalf,
  createShellBatteryRemoval,
  createShellOpening,
  createShellScrewRemoval,
  SHELL_FLOOR_HEIGHT,
} from './shared/shell';
import type { Shell } from './shared/shell';

const KEY_COLORS = [
  palette.red,
  palette.orange,
  palette.yellow,
  palette.green,
  palette.teal,
  palette.blue,
  palette.purple,
];
const KEY_SPACING = 2.5;

const keyboard: Shell = {
  createOutline: (inset) => createRoundedOutline(21 - 2 * inset, 11 - 2 * inset, 2 - inset),
  height: 4,
  color: palette.red,
  screwPositions: createRectanglePoints(18, 8),
  batteryCenter: [0, 0],
};

function getKeyX(keyIndex: number): number {
  return (keyIndex - (KEY_COLORS.length - 1) / 2) * KEY_SPACING;
}

/** The keys, speaker grille and handle of the face-down keyboard. */
function createExterior(): Object3D {
  return createGroup(
    ...KEY_COLORS.flatMap((color, index) => [
      createBlock([2.3, 1.2, 8.6], [getKeyX(index), -0.8, 3.6], palette.white, 0.3),
      createCylinder(0.7, 0.1, [getKeyX(index), -0.88, 6.5], color),
    ]),
    ...[0.5, 1.5, 3.5, 4.5, 5.5].map((keyIndex) =>
      createBlock([1.4, 1, 4.8], [getKeyX(keyIndex), -1.5, 1.7], palette.charcoal, 0.25),
    ),
    mirrorObject(
      createGroup(
        createCylinder(1.7, 0.3, [7, -0.25, -3], palette.yellow),
        ...createPolarOutline(6, () => 0.9).map(([x, z]) =>
          createDot([7 + x, -0.25, z - 3], { normal: [0, -1, 0] }),
        ),
      ),
      'x',
    ),
    ...[-2.4, 0, 2.4].map((x) => createCylinder(0.8, 0.5, [x, -0.45, -3], palette.sky)),
    createTube(
      [
        [-5, 1, -5.8],
        [-4.2, 1, -8.4],
        [0, 1, -9],
        [4.2, 1, -8.4],
        [5, 1, -5.8],
      ],
      0.7,
      palette.yellow,
    ),
  );
}

function createKeyPad(): Object3D {
  return createGroup(
    createBlock([16.8, 0.2, 2], [0, 1.25, 2], palette.foil),
    ...KEY_COLORS.flatMap((_, index) => [
      createEllipsoid([0.8, 0.5, 0.8], [getKeyX(index), 1.5, 2], palette.foil),
      createCylinder(0.35, 0.1, [getKeyX(index), 1.95, 2], palette.ink),
    ]),
  );
}

function createBoards(): Object3D {
  return createGroup(
    createBlock([17, 0.2, 2.8], [0, SHELL_FLOOR_HEIGHT, 2], darkenColor(palette.green)),
    ...KEY_COLORS.map((_, index) =>
      createDot([getKeyX(index), 1.2, 2], { radius: 0.55, color: palette.brass }),
    ),
    createCircuitBoard([3.5, SHELL_FLOOR_HEIGHT, -2.2]),
  );
}

function createFittedSpeaker(): Object3D {
  return createGroup(
    translateObject(createSpeaker(), [-5.4, SHELL_FLOOR_HEIGHT, -2.2]),
    createWirePair([
      [-3.6, 1.6, -1.8],
      [-1, 1.5, -2.6],
      [2.1, 1.35, -1.8],
    ]),
  );
}

function createOpenKeyboard(): Object3D {
  return createGroup(createExterior(), createFrontHalf(keyboard), createBoards());
}

export const cover: Illustration = () =>
  createDisassemblyScene(
    placeObject(createGroup(createClosedShell(keyboard), createExterior()), {
      position: [0, keyboard.height, 0],
      scale: [1, -1, 1],
    }),
    createSoundWaves([9.5, 6, -5], [12.5, 10, -7]),
  );

export const steps: Illustration[] = [
  () => createDisassemblyScene(createExterior(), createShellBatteryRemoval(keyboard)),
  () => createDisassemblyScene(createExterior(), createShellScrewRemoval(keyboard)),
  () =>
    createDisassemblyScene(
      createExterior(),
      createShellOpening(keyboard, [0, 12, 0]),
      createBoards(),
      createKeyPad(),
      createFittedSpeaker(),
    ),
  () =>
    createDisassemblyScene(
      createOpenKeyboard(),
      createFittedSpeaker(),
      detachPart(createKeyPad(), [0, 13, 0], [0, 3, 2]),
      placeObject(createCloth({ color: palette.blue }), { position: [16, 0, 1], scale: 0.7 }),
    ),
  () =>
    createDisassemblyScene(
      createOpenKeyboard(),
      createKeyPad(),
      detachPart(createFittedSpeaker(), [0, 9, 0], [-5.4, 1.4, -2.2]),
      createBadge([2.1, 1.35, -2.2], 'scissors', [220, -200]),
    ),
];
