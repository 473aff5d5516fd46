import { createCord, createDrop, palette, placeObject } from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBasin,
  createBookStack,
  createCloth,
  createNeedle,
  createSafetyGlasses,
  createThreadSpool,
  createTimer,
  createTweezers,
} from '../parts';
import {
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
} from './shared/arrangements';

/** Scissors, tape, glue, ruler, pen and screwdriver use the picture of the material with their id. */
export const illustrations: IllustrationRecord = {
  water: () => createLowAngleScene(createDrop([0, 3, 0], 3), createDrop([4.4, 6, 0], 1.1)),
  basin: () => createStandardScene(createBasin({ length: 24, width: 20, waterLevel: 8 })),
  timer: () => createLowAngleScene(createTimer()),
  books: () => createStandardScene(createBookStack({ count: 4 })),
  tweezers: () => createDiagonalScene([createTweezers()], { thicknessScale: 1.7 }),
  cloth: () => createHighAngleScene(createCloth({ color: palette.blue })),
  'needle-and-thread': () =>
    createLowAngleScene(
      createThreadSpool({ color: palette.teal }),
      placeObject(createNeedle(), { position: [3, 3, 1], rotation: [0, 0, -105] }),
      createCord(
        [
          [1, 2.8, 0.9],
          [2.2, 3.8, 1.4],
          [3, 5.4, 1.5],
          [3.9, 5.35, 1],
          [4.8, 4.6, 0.5],
          [4.7, 3, 0.5],
        ],
        { color: palette.teal, radius: 0.08 },
      ),
    ),
  'safety-glasses': () => createLowAngleScene(createSafetyGlasses()),
};
