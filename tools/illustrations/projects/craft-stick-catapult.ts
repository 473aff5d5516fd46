import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArrow,
  createBandWrap,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createRectangularSheet,
  createRotationArrow,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  rotateAboutHinge,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  CRAFT_STICK,
  createBottleCap,
  createCraftStick,
  createCrumpledBall,
  createStretchedBand,
  translateObject,
} from '../parts';

const STACK_COLORS = [palette.red, palette.yellow, palette.green, palette.blue, palette.purple];
const STACK_HEIGHT = STACK_COLORS.length * CRAFT_STICK.thickness;
const STACK_X = -2.7;
const HINGE_X = -CRAFT_STICK.length / 2;
const ARM_ANGLE = 22;
const ARM_TOP = 2 * CRAFT_STICK.thickness;
const BASKET_X = 3.2;
const VIEWPOINT: Point = [-0.55, 0.6, 1];

function createStack(): Object3D {
  const sticks = STACK_COLORS.map((color, index) =>
    placeObject(createCraftStick({ color }), {
      position: [STACK_X, (index + 1) * CRAFT_STICK.thickness, 0],
      rotation: [0, 90, 0],
    }),
  );
  return createGroup(...sticks);
}

function createStackBands(): Object3D[] {
  return [-4.2, 4.2].map((z) =>
    createBandWrap(STACK_HEIGHT, CRAFT_STICK.width, {
      position: [STACK_X, CRAFT_STICK.thickness + STACK_HEIGHT / 2, z],
      rotation: [0, 90, 0],
      color: palette.orange,
    }),
  );
}

function createBandedStack(): Object3D {
  return createGroup(createStack(), ...createStackBands());
}

/** Creates the two joined sticks. `attachments` are positioned on the arm before it is raised. */
function createLever(angle: number, ...attachments: Object3D[]): Object3D {
  const height = CRAFT_STICK.thickness;
  const arm = createGroup(translateObject(createCraftStick(), [0, height, 0]), ...attachments);
  const bandHeight = ARM_TOP + 0.9 * Math.tan(MathUtils.degToRad(angle));
  return createGroup(
    createCraftStick(),
    rotateAboutHinge(arm, [HINGE_X, height, 0], [HINGE_X, height, 1], angle),
    createBandWrap(bandHeight, CRAFT_STICK.width, {
      position: [HINGE_X + 0.75, bandHeight / 2, 0],
      color: palette.blue,
    }),
  );
}

function createCrossedBand(): Object3D {
  const loops = [-0.62, 0.62].map((z) =>
    createStretchedBand(
      [
        [-0.62, 1.3, z],
        [0, 1.55, 0],
        [0.55, 1.75, -z],
        [0.62, 0.1, -z],
        [-0.62, 0.1, z],
      ],
      { color: palette.teal },
    ),
  );
  return translateObject(createGroup(...loops), [STACK_X, 0, 0]);
}

function createBasket(lift = 0): Object3D {
  return translateObject(createBottleCap({ color: palette.red, isOpenSideUp: true }), [
    BASKET_X,
    ARM_TOP + lift,
    0,
  ]);
}

function createBall(position: Point): Object3D {
  return translateObject(createCrumpledBall({ radius: 1 }), position);
}

function createFrame(...attachments: Object3D[]): Object3D {
  return createGroup(
    createBandedStack(),
    createLever(ARM_ANGLE, ...attachments),
    createCrossedBand(),
  );
}

export function createLoadedCatapult(): Object3D {
  return createFrame(createBasket(), createBall([BASKET_X, ARM_TOP + 0.2, 0]));
}

export const cover: Illustration = () => ({
  objects: [createLoadedCatapult()],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createStack(),
      markNew(...createStackBands()),
      createLabel([STACK_X - 0.5, 0.7, 0], '5 sticks', [-220, 110]),
    ],
    viewpoint: [-1, 0.6, 0.7],
  }),
  () => ({
    objects: [
      markNew(createLever(0)),
      createRotationArrow([HINGE_X + 0.75, 0.2, 0], 'x', 1.5, { startAngle: -100, endAngle: 130 }),
      createLabel([2, 0.2, 0.5], '2 sticks', [110, 130]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLever(ARM_ANGLE),
      markNew(createBandedStack()),
      createArrow([
        [3, 0.7, 3],
        [-1.4, 0.7, 3],
      ]),
      createDimension([HINGE_X, 0, 1.4], [STACK_X - CRAFT_STICK.width / 2, 0, 1.4], '3 cm', {
        labelOffsetPx: [0, 100],
      }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [createLever(ARM_ANGLE), createBandedStack(), markNew(createCrossedBand())],
    viewpoint: [-0.45, 1, 1],
    closeUp: { center: [STACK_X, 1, 0], radius: 3.6 },
  }),
  () => ({
    objects: [
      createFrame(
        createTapePatch({ position: [BASKET_X, ARM_TOP, 0], length: 2.2, width: 0.9 }),
        markNew(createBasket(2.8)),
        createArrow([
          [BASKET_X, 2.3, 0],
          [BASKET_X, 0.8, 0],
        ]),
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createRectangularSheet(10, 10, { stock: 'foil' }),
      createCurvedArrow([2, 0.6, 0], [8.6, 2.4, 0], [0, 2.4, 0]),
      markNew(createBall([9.5, 0, 0])),
    ],
    viewpoint: [0.15, 0.8, 1],
  }),
  () => ({
    objects: [
      createLoadedCatapult(),
      createHand([STACK_X, 1.2, -3], {
        pose: 'point',
        wristDirection: [-1, 0.7, -0.4],
        scale: 0.7,
      }),
      createHand([4.6, 4.5, 0], { pose: 'point', wristDirection: [1, 0.5, 0.3], scale: 0.7 }),
      createArrow([
        [5.2, 3.6, 1],
        [5.2, 0.8, 1],
      ]),
      createCurvedArrow([1.2, 6.6, 0], [-6, 10.5, 0], [1, 1.6, 0]),
    ],
    viewpoint: [-0.4, 0.45, 1],
  }),
];
