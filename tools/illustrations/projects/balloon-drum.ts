import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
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
  createGloss,
  createJar,
  createPencil,
  createSleeve,
  JAR,
  PENCIL,
  translateObject,
} from '../parts';

const SKIN_COLOR = palette.purple;
const SKIN_HEIGHT = JAR.height + 0.25;
const BEATER_RADIUS = 1;
const TAPE_BIT_POSITIONS: Point[] = [
  [-2.2, 13.6, 1],
  [-1.6, 15.2, -0.6],
  [-0.8, 12.6, 1.6],
];

function createSkin(): Object3D {
  const membrane = createBalloonSkin({ radius: JAR.mouthRadius + 0.18, color: SKIN_COLOR });
  const shoulderCover = createLathe(
    [
      [JAR.radius + 0.08, 7.6],
      [JAR.radius + 0.08, 8.7],
      [JAR.radius - 0.05, 9.2],
      [JAR.mouthRadius + 0.18, 9.9],
    ],
    createGloss(SKIN_COLOR),
  );
  return createGroup(translateObject(membrane, [0, JAR.height + 0.1, 0]), shoulderCover);
}

function createSkinTape(): Object3D {
  return createSleeve(JAR.radius + 0.02, JAR.radius + 0.16, [6.8, 8.3], palette.tape);
}

function createDrum(): Object3D {
  return createGroup(createJar(), createSkin(), createSkinTape());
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
  () => ({
    objects: [
      createJar(),
      createDimension(
        [-JAR.mouthRadius, JAR.height, 0],
        [JAR.mouthRadius, JAR.height, 0],
        'Under 9 cm',
        { labelOffsetPx: [0, -140] },
      ),
    ],
    viewpoint: [0, 0.5, 1],
  }),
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
      createJar(),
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
      createJar(),
      createSkin(),
      markNew(createSkinTape()),
      createRotationArrow([0, 6, 0], 'y', 5.4, { startAngle: -60, endAngle: 130 }),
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
          [0.8, 14.2, -0.4],
          [0.8, 19, -0.4],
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
        [-4.4, 12.5, 2],
        [-4.4, 17, 2],
      ]),
    ],
  }),
];
