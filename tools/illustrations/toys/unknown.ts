import type { Object3D } from 'three';
import {
  addPoints,
  createBadge,
  createCurvedArrow,
  createGroup,
  createLabel,
  createPenLine,
  createRange,
  createRod,
  createRotationArrow,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createEllipsoid,
  createGloss,
  createMetal,
  createPrintedText,
  createToyFigure,
  createToyWheel,
  darkenColor,
  TOY_WHEEL,
  translateObject,
} from '../parts';
import { createPartsTray, createDisassemblyScene } from './shared/actions';
import { createBatteryDoor, createBatteryRemoval } from './shared/battery-compartment';
import { createScrewHead } from './shared/screws';

const TOP_HEIGHT = 10;
const FRONT_Z = 4;
const CRACK_CENTER: Point = [4.2, 7, FRONT_Z + 0.05];
const SCREW_POSITION: Point = [-4.6, 7.6, FRONT_Z];

function createSideWheel(x: number, side: 1 | -1): Object3D {
  return placeObject(createToyWheel(), {
    position: [x, TOY_WHEEL.radius, side * FRONT_Z],
    rotation: [side * 90, 0, 0],
  });
}

/** The case with three of its four wheels. */
function createCase(): Object3D {
  return createGroup(
    createBlock([14, TOP_HEIGHT - 1.2, 2 * FRONT_Z], [0, 1.2, 0], createGloss(palette.orange), 1.4),
    createRod([0, 5.8, 0], [0, 5.8, FRONT_Z + 0.1], 2.6, palette.white),
    translateObject(createPrintedText('?', 4.8, palette.action), [0, 5.8, FRONT_Z + 0.15]),
    placeObject(createScrewHead([0, 0, 0]), {
      position: SCREW_POSITION,
      rotation: [90, 0, 0],
      scale: 1.2,
    }),
    ...[palette.teal, palette.yellow, palette.blue].map((color, index) =>
      createEllipsoid([0.4, 0.7, 0.7], [7, 6.4, (index - 1) * 1.7], color),
    ),
    createRod(
      [4.2, TOY_WHEEL.radius, 0],
      [4.2, TOY_WHEEL.radius, FRONT_Z + 0.8],
      0.2,
      createMetal(),
    ),
    createSideWheel(-4.2, 1),
    createSideWheel(-4.2, -1),
    createSideWheel(4.2, -1),
  );
}

function createWholeToy(): Object3D {
  return createGroup(
    createCase(),
    createSideWheel(4.2, 1),
    translateObject(createToyFigure(), [-4.4, TOP_HEIGHT, 0]),
  );
}

function createClosedDoor(): Object3D {
  return translateObject(createBatteryDoor(darkenColor(palette.orange, 0.15)), [
    1.6,
    TOP_HEIGHT - 0.4,
    0,
  ]);
}

function createCrack(): Object3D {
  return createPenLine(
    createRange(-1.5, 1.5, 5).map((y, index) =>
      addPoints(CRACK_CENTER, [index % 2 === 0 ? -0.3 : 0.3, y, 0]),
    ),
  );
}

export const cover: Illustration = () => ({
  objects: [createWholeToy(), createClosedDoor()],
  viewpoint: viewpoints.low,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createWholeToy(),
      createClosedDoor(),
      createCrack(),
      createBadge(CRACK_CENTER, 'eye', [280, -170]),
      createRotationArrow([0, 0, 0], 'y', 10.5, { startAngle: -50, endAngle: 115 }),
    ],
  }),
  () =>
    createDisassemblyScene(
      createWholeToy(),
      createCrack(),
      createBatteryRemoval([1.6, TOP_HEIGHT, 0], palette.orange),
    ),
  () =>
    createDisassemblyScene(
      createCase(),
      createClosedDoor(),
      createCrack(),
      createPartsTray(
        [16, 0, 3],
        markNew(
          translateObject(createToyWheel(), [-1.8, 0, 0.5]),
          translateObject(createToyFigure(), [2, 0, -0.5]),
        ),
      ),
      createCurvedArrow([-4, 10.6, 0], [17, 7, 2], [2, 4.5, 0]),
      createCurvedArrow([4.8, 1.8, 5.4], [11.6, 1.4, 5], [0, -0.6, 1]),
    ),
  () => ({
    objects: [
      createCase(),
      createClosedDoor(),
      markNew(
        createTapePatch({
          length: 4,
          position: addPoints(CRACK_CENTER, [0, -0.2, 0]),
          rotation: [90, 0, 90],
        }),
      ),
      createBadge(SCREW_POSITION, 'cross', [-170, -130]),
      createLabel([-4, TOP_HEIGHT, 1], 'Keep closed', [120, -130]),
    ],
    viewpoint: viewpoints.low,
  }),
];
