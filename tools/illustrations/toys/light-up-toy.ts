import type { Object3D } from 'three';
import {
  createCurvedArrow,
  createDot,
  createGroup,
  createLathe,
  createLightBeam,
  createRod,
  createRotationArrow,
  createSurface,
  markNew,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createBulb,
  createCloth,
  createCylinder,
  createGloss,
  createMetal,
  createSleeve,
  createStarOutline,
  createUprightExtrusion,
  layAlongX,
  lightenColor,
  translateObject,
} from '../parts';
import { detachPart, createDisassemblyScene } from './shared/actions';
import { createBatteryRemoval, createEmptyCompartment } from './shared/battery-compartment';

const AXIS_HEIGHT = 3.6;
const BATTERY_POSITION: Point = [-1.4, 5.6, 0];
const LENS_VIEWPOINT: Point = [0.7, 0.6, 1];

function createBody(): Object3D {
  return createGroup(
    createBlock([13, 4, 5.4], [0, AXIS_HEIGHT - 2, 0], createGloss(palette.teal), 0.8),
    createBlock([1.6, 0.7, 1.6], [4, 5.4, 0], palette.red, 0.3),
    ...[-3.5, 0, 3.5].map((x) =>
      translateObject(createUprightExtrusion(createStarOutline(1), 0.1, palette.yellow), [
        x,
        AXIS_HEIGHT,
        2.7,
      ]),
    ),
    createRod([6, AXIS_HEIGHT, 0], [7.6, AXIS_HEIGHT, 0], 1.95, createMetal()),
    createDot([7.6, AXIS_HEIGHT, 0], { radius: 0.65, normal: [1, 0, 0] }),
  );
}

function createHead(): Object3D {
  const head = createGroup(
    createLathe(
      [
        [2, 0],
        [2.7, 0],
        [3.4, 2.6],
        [3, 2.6],
        [2, 0],
      ],
      createGloss(palette.orange),
    ),
    createSleeve(3, AXIS_HEIGHT, [2.6, 4], palette.orange),
    createCylinder(
      3,
      0.2,
      [0, 3.6, 0],
      createSurface(lightenColor(palette.yellow, 0.5), 'glossy', {
        emissive: palette.yellow,
        emissiveIntensity: 0.3,
      }),
    ),
  );
  return translateObject(layAlongX(head, 0, AXIS_HEIGHT), [6.4, 0, 0]);
}

function createFittedBulb(): Object3D {
  return placeObject(createBulb(), {
    position: [6.7, AXIS_HEIGHT, 0],
    rotation: [0, 0, -90],
    scale: 1.15,
  });
}

function createEmptyBody(): Object3D {
  return createGroup(createBody(), createEmptyCompartment(BATTERY_POSITION));
}

export const cover: Illustration = () => ({
  objects: [
    placeOnGround(
      placeObject(
        createGroup(
          createBody(),
          createHead(),
          createLightBeam([10.4, AXIS_HEIGHT, 0], [16, AXIS_HEIGHT, 0], 3, 5),
        ),
        { rotation: [0, 0, 22] },
      ),
    ),
  ],
});

export const steps: Illustration[] = [
  () =>
    createDisassemblyScene(
      createBody(),
      createHead(),
      createBatteryRemoval(BATTERY_POSITION, palette.teal),
    ),
  () =>
    createDisassemblyScene(
      createBody(),
      createHead(),
      markNew(createEmptyCompartment(BATTERY_POSITION)),
      placeObject(createCloth({ color: palette.blue }), {
        position: [-7, 11, -1],
        rotation: [15, 20, -15],
        scale: 0.55,
      }),
      createCurvedArrow([-3.6, 11, -1], [-3, 6.6, 0.4], [1.2, 0.4, 0]),
    ),
  () => ({
    objects: [
      createEmptyBody(),
      createFittedBulb(),
      detachPart(createHead(), [8, 0, 0], [9.5, 0, 3]),
      createRotationArrow([17.5, AXIS_HEIGHT, 0], 'x', 4.8, { startAngle: -70, endAngle: 90 }),
    ],
    viewpoint: LENS_VIEWPOINT,
  }),
  () => ({
    objects: [createEmptyBody(), detachPart(createFittedBulb(), [5.6, 0, 0], [8, AXIS_HEIGHT, 0])],
    viewpoint: LENS_VIEWPOINT,
  }),
];
