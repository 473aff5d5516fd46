import type { Object3D } from 'three';
import { createGroup, palette, placeObject } from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  BUILDING_BRICK,
  createBlock,
  createBuildingBrick,
  createCylinder,
  createFoamDart,
  createMarble,
  createPingPongBall,
  createPlushToy,
  createToyCar,
  createToyFigure,
  createToyWheel,
  createWoodenBlock,
  translateObject,
} from '../parts';
import {
  arrangeInCircle,
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

function createPaddle(): Object3D {
  return createGroup(
    createCylinder(4, 0.4, [0, 0, 0], palette.wood),
    createCylinder(3.9, 0.2, [0, 0.38, 0], palette.blue),
    createBlock([4.6, 0.9, 1.6], [5.6, 0, 0], palette.cardboard, 0.35),
  );
}

export const illustrations: IllustrationRecord = {
  'toy-wheel': () => createLowAngleScene(tiltObject(createToyWheel(), [90, -8, 0])),
  'toy-car': () => createStandardScene(createToyCar()),
  'building-brick': () =>
    createStandardScene(
      createBuildingBrick({ color: palette.blue }),
      translateObject(createBuildingBrick({ columnCount: 2 }), [-0.8, BUILDING_BRICK.height, 0]),
    ),
  marble: () =>
    createHighAngleScene(
      arrangeInCircle(
        [palette.green, palette.blue, palette.red].map((color) => createMarble({ color })),
        1,
      ),
    ),
  'ping-pong-ball': () =>
    createHighAngleScene(
      placeObject(createPaddle(), { position: [0.6, 0, -2.2], rotation: [0, -15, 0], scale: 0.7 }),
      translateObject(createPingPongBall(), [-1, 0, 1.4]),
    ),
  'plush-toy': () => createLowAngleScene(createPlushToy()),
  'toy-figure': () => createLowAngleScene(createToyFigure()),
  'foam-dart': () =>
    createDiagonalScene([createFoamDart(), createFoamDart()], { spacing: 2.1, fanAngle: 8 }),
  'wooden-block': () =>
    createLowAngleScene(
      translateObject(createWoodenBlock({ color: palette.blue }), [-1.6, 0, 0]),
      translateObject(createWoodenBlock({ color: palette.green }), [1.6, 0, 0]),
      placeObject(createWoodenBlock(), { position: [0, 3, 0], rotation: [0, 10, 0] }),
    ),
};
