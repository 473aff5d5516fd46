import type { Object3D } from 'three';
import { createGroup, createOpenBox, palette, placeObject } from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createCardboardTube,
  createGear,
  createPebble,
  createPomPom,
  createStarOutline,
  createStraw,
  createTwig,
  createUprightExtrusion,
  translateObject,
} from '../parts';
import { createDiagonalScene, createStandardScene } from './shared/arrangements';

function createAssortedBox(): Object3D {
  return createGroup(
    createOpenBox([11, 6, 8], { color: palette.purple }),
    translateObject(
      createUprightExtrusion(createStarOutline(2), 0.1, palette.yellow),
      [0, 2.9, 4.05],
    ),
    placeObject(createCardboardTube({ radius: 1.7 }), {
      position: [-2, 0.8, -1.4],
      rotation: [0, 0, 12],
    }),
    placeObject(createGear({ toothCount: 10 }), {
      position: [2.4, 7, 0.4],
      rotation: [75, 15, 0],
      scale: 1.4,
    }),
    placeObject(createStraw({ length: 12, radius: 0.5 }), {
      position: [1.6, 6.6, -2.4],
      rotation: [0, 0, 76],
    }),
    translateObject(createPomPom({ radius: 1.8, color: palette.red }), [-2, 4.6, 1.8]),
  );
}

export const illustrations: IllustrationRecord = {
  pebble: () =>
    createStandardScene(
      createPebble({ length: 4.6 }),
      placeObject(createPebble({ length: 3, color: palette.foil }), {
        position: [-0.2, 2.15, 0],
        rotation: [0, 150, 0],
      }),
      placeObject(createPebble({ length: 2.4, color: '#B5A08C' }), {
        position: [2.6, 0, 1.5],
        rotation: [0, 50, 0],
      }),
    ),
  twig: () => createDiagonalScene([createTwig({ length: 13 })], { thicknessScale: 1.15 }),
  unknown: () => createStandardScene(createAssortedBox()),
};
