import type { Object3D } from 'three';
import { createGroup, createLathe, createRod, palette } from '../kit';
import type { Illustration } from '../kit';
import {
  createBlock,
  createEllipsoid,
  createGloss,
  createMetal,
  mirrorObject,
  translateObject,
} from '../parts';
import { createMotorVehicle, createMotorVehicleSteps } from './shared/motor-vehicle';
import type { MotorVehicle } from './shared/motor-vehicle';

function createBody(): Object3D {
  const paint = createGloss(palette.green);
  const coupling = createGroup(
    createRod([8.4, 2.6, 0], [9.4, 2.6, 0], 0.55, palette.charcoal),
    createEllipsoid([0.45, 0.8, 0.8], [9.5, 2.6, 0], createMetal()),
  );
  return createGroup(
    createBlock([17.2, 2.6, 7], [0, 2, 0], palette.red, 0.4),
    createRod([-3, 6.2, 0], [7.4, 6.2, 0], 2.7, paint),
    ...[0.2, 3.4, 7].map((x) => createRod([x, 6.2, 0], [x + 0.5, 6.2, 0], 2.8, palette.yellow)),
    createEllipsoid([1, 2.6, 2.6], [7.4, 6.2, 0], palette.charcoal),
    createEllipsoid([0.5, 0.8, 0.8], [8.3, 6.2, 0], palette.yellow),
    createBlock([6, 6.8, 6.6], [-5.2, 4.2, 0], paint, 0.4),
    createBlock([3.2, 2.6, 6.7], [-5.2, 7.4, 0], palette.sky, 0.04),
    createBlock([7.4, 0.9, 7.6], [-5.2, 10.8, 0], palette.blue, 0.4),
    translateObject(
      createLathe(
        [
          [0.8, 8],
          [0.85, 9.6],
          [1.5, 11],
          [1.3, 11.7],
          [0.9, 11.7],
          [0, 10],
        ],
        palette.blue,
      ),
      [5.3, 0, 0],
    ),
    createEllipsoid([1.1, 1.3, 1.1], [1.9, 8.8, 0], palette.yellow),
    mirrorObject(coupling, 'x'),
  );
}

const train: MotorVehicle = {
  createBody,
  height: 11.7,
  chassisColor: palette.sky,
  hubColor: palette.red,
};

export const cover: Illustration = () => ({ objects: [createMotorVehicle(train)] });

export const steps: Illustration[] = createMotorVehicleSteps(train);
