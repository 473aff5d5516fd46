import type { Object3D } from 'three';
import { createGroup, createRod, palette, placeObject } from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createMetal,
  createStarOutline,
  createToyCarBody,
  createUprightExtrusion,
  mirrorObject,
} from '../parts';
import { createMotorVehicle, createMotorVehicleSteps } from './shared/motor-vehicle';
import type { MotorVehicle } from './shared/motor-vehicle';

function createBody(): Object3D {
  return createGroup(
    placeObject(createToyCarBody(), { position: [0, 0.65, 0], scale: 2.45 }),
    mirrorObject(createBlock([0.6, 2, 0.4], [-8.1, 5.2, 2.4], palette.charcoal), 'z'),
    createBlock([2.2, 0.4, 8.4], [-8.4, 7.1, 0], palette.yellow, 0.18),
    createUprightExtrusion(
      createStarOutline(1.3).map(([x, y]) => [x, y + 3.9]),
      7.9,
      palette.yellow,
    ),
  );
}

function createController(): Object3D {
  const stick = createGroup(
    createCylinder(1.3, 0.2, [2.2, 2, 0], palette.charcoal),
    createCylinder(0.25, 1.3, [2.2, 2, 0], createMetal()),
    createEllipsoid([0.7, 0.6, 0.7], [2.2, 3.5, 0], palette.yellow),
  );
  return createGroup(
    createBlock([8.5, 2.1, 5], [0, 0, 0], palette.blue, 0.9),
    mirrorObject(stick, 'x'),
    createRod([0, 1.8, -2], [0, 8.5, -3.5], 0.15, createMetal()),
    createEllipsoid([0.45, 0.45, 0.45], [0, 8.5, -3.5], palette.red),
  );
}

const car: MotorVehicle = {
  createBody,
  height: 8.5,
  chassisColor: palette.foil,
  hubColor: palette.yellow,
};

export const cover: Illustration = () => ({
  objects: [
    createMotorVehicle(car),
    placeObject(createController(), { position: [-7.5, 0, 12], rotation: [0, 35, 0] }),
  ],
});

export const steps: Illustration[] = createMotorVehicleSteps(car);
