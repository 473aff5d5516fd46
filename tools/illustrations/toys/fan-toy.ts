import type { Object3D } from 'three';
import {
  createArcPoints,
  createBadge,
  createGroup,
  createSphere,
  invertObject,
  markEffect,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createClearPlastic,
  createMotor,
  createPropeller,
  createSwitch,
  translateObject,
} from '../parts';
import { detachPart, createDisassemblyScene } from './shared/actions';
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

const HEAD_X = 6;

const fan: Shell = {
  createOutline: (inset) => [
    ...createArcPoints(3.8 - inset, -138, 138, [HEAD_X, 0]),
    ...createArcPoints(2.55 - inset, 90, 270, [-6.5, 0]),
  ],
  height: 4.4,
  color: palette.teal,
  screwPositions: [
    [-7.6, 0],
    [8.6, 0],
  ],
  batteryCenter: [-2.4, 0],
};

/** The blades of the face-down fan. */
function createBlades(): Object3D {
  return placeObject(createPropeller({ radius: 4.4 }), {
    position: [HEAD_X, -0.2, 0],
    rotation: [180, 0, 0],
    scale: 1.8,
  });
}

function createFittedMotor(): Object3D {
  return placeObject(createMotor(), {
    position: [HEAD_X - 1.15, 1.9, 0],
    rotation: [0, 0, -90],
    scale: 1.15,
  });
}

function createFittedSwitch(): Object3D {
  return translateObject(createSwitch(), [-2.5, SHELL_FLOOR_HEIGHT, 0]);
}

function createMotorWires(): Object3D {
  return createWirePair(
    [
      [-0.9, 1.3, 0.4],
      [1.5, 1.6, 0.8],
      [4, 3.4, 0.5],
      [HEAD_X + 0.4, 3.9, 0.55],
    ],
    [0, 0, -1.1],
  );
}

function invertPiece(piece: Object3D): Object3D {
  return invertObject(piece, fan.height);
}

function createFaceUpCase(): Object3D {
  return createGroup(
    invertPiece(createGroup(createClosedShell(fan), createFittedMotor())),
    createBlock([2, 0.7, 1.4], [-2.5, fan.height - 0.2, 0], palette.red, 0.3),
  );
}

export const cover: Illustration = () => {
  const bubbles = [
    [9, 19, 2],
    [12.5, 14.5, 1.4],
    [9, 10.5, 1],
  ] as const;
  return {
    objects: [
      placeOnGround(
        placeObject(createGroup(createFaceUpCase(), invertPiece(createBlades())), {
          rotation: [90, 0, 98],
        }),
      ),
      ...bubbles.map(([x, y, radius]) =>
        markEffect(
          translateObject(createSphere(radius, createClearPlastic(palette.water)), [x, y, 4]),
        ),
      ),
    ],
    viewpoint: [0.3, 0.25, 1],
  };
};

export const steps: Illustration[] = [
  () => createDisassemblyScene(createBlades(), createShellBatteryRemoval(fan)),
  () => ({
    objects: [
      createFaceUpCase(),
      detachPart(invertPiece(createBlades()), [0, 7.5, 0], [HEAD_X, 5.6, 0]),
    ],
  }),
  () => createDisassemblyScene(createShellScrewRemoval(fan)),
  () =>
    createDisassemblyScene(
      createShellOpening(fan, [0, 8.5, 0]),
      createFittedMotor(),
      createFittedSwitch(),
      createMotorWires(),
    ),
  () =>
    createDisassemblyScene(
      createFrontHalf(fan),
      detachPart(createGroup(createFittedMotor(), createMotorWires()), [0, 8, 0], [HEAD_X, 1.2, 0]),
      detachPart(createFittedSwitch(), [-2, 7, 0], [-2.5, 1.2, 0]),
      createBadge([-1, 9.3, 0], 'scissors', [0, -140]),
    ),
];
