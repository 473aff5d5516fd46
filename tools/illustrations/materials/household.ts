import type { Object3D } from 'three';
import { createGroup, createRange, makeTranslucent, palette, placeObject } from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBottle,
  createBottleCap,
  createBubbleWrap,
  createCan,
  createCd,
  createChopstick,
  createCoatHanger,
  createCoin,
  createCork,
  createCottonBall,
  createCylinder,
  createFlashlight,
  createFork,
  createJar,
  createJarLid,
  createPlasticBag,
  createPlasticCup,
  createSkewer,
  createSleeve,
  createSponge,
  createSpoon,
  createToothpick,
  createTub,
  repeatAroundY,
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

function createCoinPile(): Object3D {
  const stack = createRange(0, 0.88, 5).map((y, index) =>
    translateObject(createCoin(), [-0.9 + (index % 2) * 0.12, y, -0.9]),
  );
  return createGroup(
    ...stack,
    translateObject(tiltObject(createCoin(), [55, 25, 0]), [0.8, 0, 0.5]),
  );
}

export const illustrations: IllustrationRecord = {
  'plastic-bottle': () =>
    createLowAngleScene(tiltObject(createBottle({ hasLabel: true }), [0, 0, -18])),
  'bottle-cap': () =>
    createStandardScene(
      translateObject(createBottleCap({ color: palette.red, isOpenSideUp: true }), [-2.6, 0, -1.8]),
      createBottleCap(),
    ),
  'plastic-cup': () => createStandardScene(createPlasticCup()),
  'plastic-tub': () => createStandardScene(createTub({ hasLid: true, height: 7 })),
  'plastic-bag': () => createLowAngleScene(createPlasticBag()),
  'metal-can': () => createStandardScene(createCan()),
  'glass-jar': () => createStandardScene(createJar()),
  'jar-lid': () =>
    createStandardScene(
      makeTranslucent(placeObject(createJar(), { scale: [0.75, 0.42, 0.75] })),
      placeObject(createJarLid({ color: palette.red }), {
        position: [0, 7.4, 0],
        rotation: [14, 0, -14],
        scale: [1.2, 1.5, 1.2],
      }),
    ),
  cork: () => createStandardScene(tiltObject(createCork(), [0, 20, 62])),
  spoon: () => createDiagonalScene([createSpoon()], { thicknessScale: 1.2 }),
  fork: () => createDiagonalScene([createFork()], { thicknessScale: 1.25 }),
  chopstick: () =>
    createDiagonalScene([createChopstick(), createChopstick()], {
      spacing: 2.8,
      thicknessScale: 2,
      fanAngle: -8,
    }),
  skewer: () =>
    createDiagonalScene(
      [25, 25, 25].map((length) => createSkewer({ length, hasPoint: true })),
      { spacing: 2.6, thicknessScale: 3, fanAngle: 5 },
    ),
  toothpick: () =>
    createStandardScene(
      createCylinder(1.5, 0.2, [0, 0, 0], palette.teal),
      createSleeve(1.35, 1.5, [0, 3.2], palette.teal),
      ...[
        { lean: 77, count: 9 },
        { lean: 87, count: 3 },
      ].map(({ lean, count }) =>
        repeatAroundY(
          placeObject(createToothpick(), {
            position: [(100 - lean) / 19, 3.4, 0],
            rotation: [0, 0, lean],
            scale: [1, 1.3, 1.3],
          }),
          count,
        ),
      ),
    ),
  sponge: () => createStandardScene(createSponge()),
  coin: () => createStandardScene(createCoinPile()),
  cd: () => createHighAngleScene(tiltObject(createCd(), [15, 0, 0])),
  'cotton-ball': () =>
    createStandardScene(
      arrangeInCircle(
        [1.5, 1.45, 1.55].map((radius) => createCottonBall({ radius })),
        1.9,
      ),
    ),
  'bubble-wrap': () => createHighAngleScene(createBubbleWrap()),
  'coat-hanger': () => createLowAngleScene(createCoatHanger({ wireRadius: 0.85 })),
  flashlight: () => createLowAngleScene(tiltObject(createFlashlight(), [20, -12, 35])),
};
