import type { Object3D } from 'three';
import { createCord, createGroup, createRingPoints, createRod, palette, placeObject } from '../kit';
import type { IllustrationRecord, Point } from '../kit';
import {
  AXLE,
  createAxle,
  createBlock,
  createGear,
  createGearbox,
  createHorseshoeMagnet,
  createMetal,
  createPropeller,
  createPulley,
  createScrewdriver,
  createSpring,
  createTorus,
  createWindingKey,
  mirrorObject,
  PULLEY,
} from '../parts';
import {
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

function createHangingPulley(): Object3D {
  const { grooveRadius } = PULLEY;
  const rope: Point[] = [
    [grooveRadius + 0.1, 1.4, 0],
    ...createRingPoints([0, 4.6, 0], 'z', grooveRadius + 0.1, 0, 180),
    [-grooveRadius - 0.1, 0.4, 0],
  ];
  return createGroup(
    placeObject(createPulley(), { position: [0, 4.6, -0.5], rotation: [90, 0, 0] }),
    createCord(rope, { radius: 0.2, color: palette.brown }),
    mirrorObject(createBlock([0.9, 3.1, 0.14], [0, 4.1, 0.62], createMetal(), 0.06), 'z'),
    createBlock([0.9, 0.16, 1.36], [0, 7.05, 0], createMetal(), 0.06),
    createRod([0, 4.6, -0.8], [0, 4.6, 0.8], 0.22, palette.charcoal),
    placeObject(createTorus(0.45, 0.13, 0, createMetal()), {
      position: [0, 7.65, 0],
      rotation: [90, 0, 0],
    }),
  );
}

export const illustrations: IllustrationRecord = {
  gear: () =>
    createHighAngleScene(
      createGear(),
      placeObject(createGear({ toothCount: 8, color: palette.teal }), {
        position: [2.1, 0, -2.55],
        rotation: [0, 12, 0],
      }),
    ),
  axle: () =>
    createDiagonalScene(
      [
        createGroup(
          createAxle({ length: 6 }),
          mirrorObject(
            createRod([2, AXLE.radius, 0], [2.35, AXLE.radius, 0], 0.3, palette.orange),
            'x',
          ),
        ),
      ],
      { thicknessScale: 1.6 },
    ),
  pulley: () => createLowAngleScene(createHangingPulley()),
  spring: () =>
    createLowAngleScene(tiltObject(createSpring({ length: 2.6, turnCount: 5 }), [0, 15, 60])),
  propeller: () => createHighAngleScene(createPropeller()),
  magnet: () => createDiagonalScene([createHorseshoeMagnet()]),
  'wind-up-gearbox': () =>
    createStandardScene(
      createGearbox(),
      placeObject(createWindingKey(), { position: [-0.9, 1.8, 0], scale: 0.7 }),
      createRod([0.7, 0.9, -2], [0.7, 0.9, 2.2], 0.13, createMetal()),
    ),
  screwdriver: () => createDiagonalScene([createScrewdriver()], { thicknessScale: 1.3 }),
};
