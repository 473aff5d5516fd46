import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createGroup,
  createLabel,
  createLathe,
  createRotationArrow,
  createSoundWaves,
  createSphere,
  createTapePatch,
  createTapeWrap,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBalloonSkin,
  createDeflatedBalloon,
  createMetal,
  createPencil,
  createSleeve,
  createTorus,
  PENCIL,
  translateObject,
} from '../parts';

const FOOD_CAN = { radius: 3.8, height: 10 };
const SKIN_COLOR = palette.purple;
const SKIN_HEIGHT = FOOD_CAN.height + 0.25;
const BEATER_RADIUS = 1;
const TAPE_BIT_POSITIONS: Point[] = [
  [-2.6, 12.6, 1],
  [-1.6, 14.6, -0.6],
  [-0.6, 12.2, 1.6],
];

function createFoodCan(): Object3D {
  const { radius, height } = FOOD_CAN;
  const metal = createMetal(palette.foil);
  return createGroup(
    createLathe(
      [
        [0, 0.1],
        [radius, 0.1],
        [radius, height],
      ],
      metal,
    ),
    ...[0.12, 0.8, 6.6, 7.3].map((ribHeight) => createTorus(radius, 0.09, ribHeight, metal)),
    createSleeve(radius, radius + 0.04, [1.4, 6], palette.teal),
    createSleeve(radius, radius + 0.06, [3.2, 4.2], palette.white),
  );
}

function createRimTape(): Object3D {
  const { radius, height } = FOOD_CAN;
  return createSleeve(radius - 0.1, radius + 0.08, [height - 0.9, height + 0.05], palette.tape);
}

function createSkin(): Object3D {
  return translateObject(createBalloonSkin({ radius: FOOD_CAN.radius + 0.14, color: SKIN_COLOR }), [
    0,
    FOOD_CAN.height + 0.1,
    0,
  ]);
}

function createSkinTape(): Object3D {
  return createSleeve(FOOD_CAN.radius, FOOD_CAN.radius + 0.27, [7.2, 8.9], palette.tape);
}

function createDrum(): Object3D {
  return createGroup(createFoodCan(), createSkin(), createSkinTape());
}

/** Creates the pencil along +X, with its point at the origin. */
function createShaft(): Object3D {
  return placeObject(createPencil({ color: palette.red }), {
    position: [PENCIL.length / 2 - 0.6, -PENCIL.radius, 0],
    rotation: [0, 180, 0],
  });
}

function createBeater(): Object3D {
  return createGroup(
    createSphere(BEATER_RADIUS, palette.tape),
    createTapeWrap([1.1, 0, 0], 'x', PENCIL.radius, 1.2),
  );
}

function createStrikingDrumstick(): Object3D {
  return placeObject(createGroup(createShaft(), createBeater()), {
    position: [0.8, SKIN_HEIGHT + BEATER_RADIUS, -0.4],
    rotation: [0, 35, 22],
  });
}

function createTapeBits(): Object3D[] {
  return TAPE_BIT_POSITIONS.map((position, index) =>
    createTapePatch({
      length: 1.1,
      width: 0.9,
      position,
      rotation: [45, 30 * index, 25 - 30 * index],
    }),
  );
}

function createDrumSound(): Object3D {
  return createSoundWaves([-4.6, 10.5, 2], [-8.6, 12, 4]);
}

export const cover: Illustration = () => ({
  objects: [createDrum(), createStrikingDrumstick(), ...createTapeBits()],
});

export const steps: Illustration[] = [
  () => ({ objects: [createFoodCan(), markNew(createRimTape())] }),
  () => ({
    objects: [
      createDeflatedBalloon({ color: SKIN_COLOR }),
      createCutLine([
        [3.6, 1, -2],
        [3.6, 1, 2.4],
      ]),
      createBadge([3.6, 1, -2.6], 'scissors'),
      createLabel([6.5, 1, 0], 'Keep'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createFoodCan(),
      markNew(createSkin()),
      ...[-5.4, 5.4].map((x) =>
        createArrow([
          [x, 11, 0],
          [x, 7, 0],
        ]),
      ),
    ],
    viewpoint: [0, 0.5, 1],
  }),
  () => ({
    objects: [
      createFoodCan(),
      createSkin(),
      markNew(createSkinTape()),
      createRotationArrow([0, 6.6, 0], 'y', 5.4, { startAngle: -60, endAngle: 130 }),
    ],
  }),
  () => ({
    objects: [
      createShaft(),
      markNew(createBeater()),
      createRotationArrow([0, 0, 0], 'x', 2.2, { startAngle: -110, endAngle: 140 }),
    ],
    viewpoint: viewpoints.left,
  }),
  () => ({
    objects: [
      createDrum(),
      markNew(createStrikingDrumstick()),
      createArrow(
        [
          [0.8, 13, -0.4],
          [0.8, 18, -0.4],
        ],
        { isDoubleEnded: true },
      ),
      createDrumSound(),
    ],
  }),
  () => ({
    objects: [
      createDrum(),
      createStrikingDrumstick(),
      markNew(...createTapeBits()),
      createArrow([
        [-4.4, 11.5, 2],
        [-4.4, 16, 2],
      ]),
    ],
  }),
];
