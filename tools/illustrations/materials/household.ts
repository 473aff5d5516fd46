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
  showDiagonally,
  showFromAbove,
  showFromFront,
  showObjects,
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
  'plastic-bottle': () => showFromFront(tiltObject(createBottle({ hasLabel: true }), [0, 0, -18])),
  'bottle-cap': () =>
    showObjects(
      translateObject(createBottleCap({ color: palette.red, isOpenSideUp: true }), [-2.6, 0, -1.8]),
      createBottleCap(),
    ),
  'plastic-cup': () => showObjects(createPlasticCup()),
  'plastic-tub': () => showObjects(createTub({ hasLid: true, height: 7 })),
  'plastic-bag': () => showFromFront(createPlasticBag()),
  'metal-can': () => showObjects(createCan()),
  'glass-jar': () => showObjects(createJar()),
  'jar-lid': () =>
    showObjects(
      makeTranslucent(placeObject(createJar(), { scale: [0.75, 0.42, 0.75] })),
      placeObject(createJarLid({ color: palette.red }), {
        position: [0, 7.4, 0],
        rotation: [14, 0, -14],
        scale: [1.2, 1.5, 1.2],
      }),
    ),
  cork: () => showObjects(tiltObject(createCork(), [0, 20, 62])),
  spoon: () => showDiagonally([createSpoon()], { thicknessScale: 1.2 }),
  fork: () => showDiagonally([createFork()], { thicknessScale: 1.25 }),
  chopstick: () =>
    showDiagonally([createChopstick(), createChopstick()], {
      spacing: 2.8,
      thicknessScale: 2,
      fanAngle: -8,
    }),
  skewer: () =>
    showDiagonally(
      [25, 25, 25].map((length) => createSkewer({ length, hasPoint: true })),
      { spacing: 2.6, thicknessScale: 3, fanAngle: 5 },
    ),
  toothpick: () =>
    showObjects(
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
  sponge: () => showObjects(createSponge()),
  coin: () => showObjects(createCoinPile()),
  cd: () => showFromAbove(tiltObject(createCd(), [15, 0, 0])),
  'cotton-ball': () =>
    showObjects(
      arrangeInCircle(
        [1.5, 1.45, 1.55].map((radius) => createCottonBall({ radius })),
        1.9,
      ),
    ),
  'bubble-wrap': () => showFromAbove(createBubbleWrap()),
  'coat-hanger': () => showFromFront(createCoatHanger({ wireRadius: 0.85 })),
  flashlight: () => showFromFront(tiltObject(createFlashlight(), [20, -12, 35])),
};
