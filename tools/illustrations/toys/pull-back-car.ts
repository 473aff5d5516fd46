import type { Object3D } from 'three';
import {
  createGroup,
  createLabel,
  createLine,
  createRotationArrow,
  invertObject,
  palette,
  placeObject,
} from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createGearbox,
  createToyCarBody,
  createWheelSet,
  TOY_CAR,
  translateObject,
} from '../parts';
import { createOffsetArrow, detachPart, createDisassemblyScene } from './shared/actions';
import { createScrewRemoval, createScrewTray } from './shared/screws';

const CAR_SCALE = 1.8;
const CAR_HEIGHT = TOY_CAR.height * CAR_SCALE;
const AXLE_X = 2.2 * CAR_SCALE;
const BASE_BOTTOM = 0.7;

function createBody(): Object3D {
  return placeObject(createToyCarBody({ color: palette.yellow }), { scale: CAR_SCALE });
}

function createBase(): Object3D {
  return createBlock([12.8, 0.4, 4.4], [0, BASE_BOTTOM, 0], palette.gray, 0.18);
}

function createCarAxle(x: number): Object3D {
  return translateObject(createWheelSet({ radius: 1.45, width: 6.7, color: palette.red }), [
    x,
    0,
    0,
  ]);
}

function createGearboxAxle(): Object3D {
  return createGroup(
    createCarAxle(-AXLE_X),
    placeObject(createGearbox(), { position: [0.8 - AXLE_X, 1.1, 0], scale: 0.9 }),
  );
}

function createRollingBase(): Object3D {
  return createGroup(createBase(), createCarAxle(AXLE_X), createGearboxAxle());
}

function createCar(): Object3D {
  return createGroup(createRollingBase(), createBody());
}

export const cover: Illustration = () => ({
  objects: [
    createCar(),
    ...[1.4, 2.6, 3.8].map((y, index) =>
      createLine(
        [
          [-7.6, y, 2.5],
          [-10 - (index % 2) * 1.2, y, 2.5],
        ],
        { color: palette.orange, widthPx: 14 },
      ),
    ),
  ],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createCar(),
      createOffsetArrow([8, 1, 0], [6, 0, 0]),
      createRotationArrow([-AXLE_X, 1.45, 3.6], 'z', 2.2, { startAngle: 200, endAngle: 10 }),
    ],
  }),
  () => {
    const undersideHeight = CAR_HEIGHT - BASE_BOTTOM;
    return createDisassemblyScene(
      invertObject(createCar(), CAR_HEIGHT),
      createScrewRemoval(
        [
          [-5.4, undersideHeight, 0],
          [5.4, undersideHeight, 0],
        ],
        0.7,
      ),
      createScrewTray([6.6, undersideHeight + 2, 0], [12, 0, -1], 0.7),
    );
  },
  () =>
    createDisassemblyScene(
      createRollingBase(),
      detachPart(createBody(), [0, 7.5, 0], [9, 2.5, 0]),
      createOffsetArrow([-9, 2.5, 0], [0, 5.2, 0]),
    ),
  () =>
    createDisassemblyScene(
      createBase(),
      detachPart(createGearboxAxle(), [0, 7.5, 0], [0.8 - AXLE_X, 1.2, 0]),
      detachPart(createCarAxle(AXLE_X), [0, 7, 0], [AXLE_X + 0.8, 1.2, 0]),
      createLabel([-3.6, 10.4, 0], 'Keep closed', [-230, -90]),
    ),
];
