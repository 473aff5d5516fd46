import type { Object3D } from 'three';
import {
  createAirPuff,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createKnot,
  createLabel,
  createRange,
  createRingPoints,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BALLOON,
  createBalloon,
  createStraw,
  mirrorObject,
  STRAW,
  translateObject,
} from '../parts';
import { CHAIR, createChair } from './shared/chair';

const STRING_STYLE = { color: palette.charcoal, radius: 0.1 };
const GUIDE_LENGTH = 10;
const BALLOON_RADIUS = 6;
const BALLOON_AXIS_HEIGHT = -(BALLOON_RADIUS + STRAW.radius);
/** Puts the widest part of the balloon at x = 0. */
const MOUTH_X = -(BALLOON.lengthPerRadius - 1) * BALLOON_RADIUS;
const MID_AIR_VIEW = { viewpoint: [-0.3, 0.5, 1], hasGroundShadow: false } as const;

function createTrack(startX: number, endX: number): Object3D {
  return createCord(
    [
      [startX, 0, 0],
      [endX, 0, 0],
    ],
    STRING_STYLE,
  );
}

function createGuide(): Object3D {
  return translateObject(createStraw({ length: GUIDE_LENGTH, color: palette.red }), [
    0,
    -STRAW.radius,
    0,
  ]);
}

function createInflatedBalloon(): Object3D {
  return placeObject(createBalloon({ radius: BALLOON_RADIUS, color: palette.blue }), {
    position: [MOUTH_X, BALLOON_AXIS_HEIGHT, 0],
    rotation: [0, 0, -90],
  });
}

function createPinchingHand(): Object3D {
  return createHand([MOUTH_X + 0.8, BALLOON_AXIS_HEIGHT, 0], {
    wristDirection: [-0.8, -1, 0.2],
    scale: 0.9,
  });
}

function createStraps(): Object3D[] {
  return [-1.5, 1.5].map((x) => {
    const center: Point = [x, BALLOON_AXIS_HEIGHT, 0];
    return createTapeStrip(
      [
        ...createRingPoints(center, 'x', BALLOON_RADIUS + 0.05, -45, -10),
        ...createRingPoints([x, 0, 0], 'x', STRAW.radius + 0.06, -60, 60),
        ...createRingPoints(center, 'x', BALLOON_RADIUS + 0.05, 10, 45),
      ],
      [1.5, 0, 0],
    );
  });
}

function createRocket(): Object3D {
  return createGroup(createGuide(), createInflatedBalloon(), ...createStraps());
}

function createExhaust(): Object3D {
  return createAirPuff(
    [MOUTH_X - 1, BALLOON_AXIS_HEIGHT, 0],
    [MOUTH_X - 7, BALLOON_AXIS_HEIGHT, 0],
  );
}

/** Creates a miniature chair that faces +X, with the string tied to its lower rail at the origin. */
function createAnchorChair(): Object3D {
  const chair = translateObject(createChair(), [0, -CHAIR.railHeights[0], CHAIR.legOffset]);
  return createGroup(
    placeObject(chair, { rotation: [0, 90, 0], scale: 0.21 }),
    createCord(createRingPoints([0, 0, 0], 'z', 0.72), STRING_STYLE),
    createKnot([-0.9, 0, 0], { ...STRING_STYLE, radius: 0.16 }),
  );
}

export const cover: Illustration = () => ({
  objects: [createTrack(-16, 11), createRocket(), createExhaust()],
  ...MID_AIR_VIEW,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createStraw({ color: palette.red }),
      createCutLine([
        [0, 0.8, -1.4],
        [0, 0.8, 1.6],
      ]),
      createBadge([1.8, 0, -2], 'scissors'),
      createDimension([-GUIDE_LENGTH, 0, -2], [0, 0, -2], '10 cm'),
      createCord(
        createRange(-10, 10, 41).map((x) => [x, 0.1, 5 + 1.4 * Math.sin(1.5 * x)]),
        STRING_STYLE,
      ),
      createDimension([-10, 0, 8], [10, 0, 8], '4 m'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createTrack(-11, 8),
      markNew(createGuide()),
      createArrow([
        [-10.5, 1.2, 0],
        [-5.6, 1.2, 0],
      ]),
    ],
    ...MID_AIR_VIEW,
    viewpoint: viewpoints.left,
  }),
  () => ({
    objects: [
      mirrorObject(
        createGroup(
          translateObject(createAnchorChair(), [17, 0, 0]),
          createArrow([
            [17, 9, 0],
            [24, 9, 0],
          ]),
        ),
        'x',
      ),
      createTrack(-17, 17),
      createGuide(),
      createLabel([-8, 0, 0], 'Waist high', [110, 130]),
    ],
    viewpoint: MID_AIR_VIEW.viewpoint,
  }),
  () => ({
    objects: [
      markNew(createInflatedBalloon()),
      createPinchingHand(),
      createLabel([MOUTH_X + 0.4, BALLOON_AXIS_HEIGHT + 0.8, 0], 'No knot', [-110, -150]),
    ],
    ...MID_AIR_VIEW,
  }),
  () => ({
    objects: [
      createTrack(-17, 11),
      createGuide(),
      createInflatedBalloon(),
      createPinchingHand(),
      markNew(...createStraps()),
    ],
    ...MID_AIR_VIEW,
  }),
  () => ({
    objects: [
      createTrack(-17, 15),
      createRocket(),
      createExhaust(),
      createArrow([
        [7.5, BALLOON_AXIS_HEIGHT, 0],
        [15, BALLOON_AXIS_HEIGHT, 0],
      ]),
    ],
    ...MID_AIR_VIEW,
  }),
];
