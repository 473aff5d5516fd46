import { palette, placeObject } from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBinderClip,
  createClothespin,
  createGlueBottle,
  createNut,
  createPaperClip,
  createPaperFastener,
  createPushPin,
  createRubberBand,
  createScrew,
  createTapeRoll,
  createWasher,
  translateObject,
} from '../parts';
import {
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

export const illustrations: IllustrationRecord = {
  'rubber-band': () =>
    createHighAngleScene(
      createRubberBand({ radius: 1.8 }),
      placeObject(createRubberBand({ radius: 1.8, color: palette.yellow }), {
        position: [0.7, 0.22, 0.8],
        rotation: [0, 55, 0],
      }),
    ),
  'paper-clip': () => createDiagonalScene([createPaperClip()], { thicknessScale: 1.25 }),
  'binder-clip': () => createStandardScene(createBinderClip()),
  clothespin: () =>
    createLowAngleScene(tiltObject(createClothespin({ color: palette.cardboard }), [10, 15, 40])),
  'paper-fastener': () =>
    createLowAngleScene(tiltObject(createPaperFastener({ spreadAngle: 16 }), [10, -10, -25])),
  'push-pin': () => createLowAngleScene(tiltObject(createPushPin(), [10, 0, -30])),
  screw: () => createLowAngleScene(tiltObject(createScrew({ length: 2.1 }), [-2, 0, -35])),
  nut: () => createHighAngleScene(createNut()),
  washer: () =>
    createHighAngleScene(
      createWasher(),
      translateObject(createWasher({ radius: 0.65 }), [1.35, 0, 1.1]),
    ),
  tape: () => createHighAngleScene(createTapeRoll()),
  glue: () => createLowAngleScene(createGlueBottle()),
};
