import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createCurvedArrow,
  createDimension,
  createGroup,
  createLabel,
  createLathe,
  createRange,
  createRingPoints,
  createRod,
  createSphere,
  createTube,
  interpolatePoints,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BALLOON,
  createBalloon,
  createBasin,
  createCylinder,
  createEllipsoid,
  createGloss,
  createMetal,
  createRuler,
  darkenColor,
  translateObject,
} from '../parts';

const VIEWPOINT: Point = [0.15, 0.5, 1];
const BALLOON_RADIUS = 7.5;
const SPOUT_HEIGHT = 27;
const SINK_FLOOR_HEIGHT = 0.3;
const DEFLECTION = 5;

function createSink(): Object3D {
  const metal = createMetal(palette.steel);
  const bend = createArcPoints(5, 180, 0, [-5, SPOUT_HEIGHT + 1]).map(([x, y]): Point => [x, y, 0]);
  return createGroup(
    translateObject(createBasin({ length: 32, width: 20, height: 3, waterLevel: 0 }), [10, 0, 0]),
    createTube([[-10, 1, 0], [-10, 14, 0], ...bend], 0.9, metal),
    createCylinder(1.15, 1.6, [0, SPOUT_HEIGHT - 0.2, 0], metal),
    createCylinder(1.7, 6, [-10, 0, 0], metal),
    createRod([-10, 4.4, 0], [-15, 7, 0], 0.55, palette.blue),
  );
}

/** Creates the stream from the spout. It lands `deflection` centimeters to the right. */
function createStream(deflection: number): Object3D {
  const points = createRange(0, 1, 10).map((ratio): Point => [
    deflection * ratio ** 2,
    MathUtils.lerp(SPOUT_HEIGHT, 0.5, ratio),
    0,
  ]);
  return createGroup(
    createTube(points, 0.22, createGloss(palette.water)),
    createEllipsoid([1.1, 0.2, 1.1], [deflection, 0.5, 0], createGloss(palette.water)),
  );
}

function createSinkRuler(): Object3D {
  return translateObject(createRuler({ length: 20 }), [10, SINK_FLOOR_HEIGHT, 0]);
}

/** Creates a tied balloon whose round end is centered on `center`, turned by `angle` about Z. */
function createTiedBalloon(center: Point, angle: number): Object3D {
  const balloon = createGroup(
    createBalloon({ radius: BALLOON_RADIUS }),
    createEllipsoid([0.95, 0.6, 0.95], [0, 1.1, 0], palette.red),
  );
  const centerHeight = BALLOON_RADIUS * (BALLOON.lengthPerRadius - 1);
  return placeObject(translateObject(balloon, [0, -centerHeight, 0]), {
    position: center,
    rotation: [0, 0, angle],
  });
}

/** Creates a head, centered on the origin, whose hair rises toward the upper right. */
function createHead(): Object3D {
  const radius = 7;
  const hairColor = darkenColor(palette.brown, 0.4);
  const hair = placeObject(createLathe(createArcPoints(radius + 0.35, 0, 90), hairColor), {
    rotation: [-28, 0, 0],
  });
  const strands = createRingPoints([0, 0, 0.8], 'z', radius, 25, 85).map((root) =>
    createRod(root, interpolatePoints(root, [12, 17, 2], 0.3), 0.2, hairColor, 0.06),
  );
  return createGroup(
    createSphere(radius, skinTones.medium),
    hair,
    ...strands,
    ...[-1, 1].flatMap((side) => [
      createEllipsoid([0.55, 0.75, 0.4], [side * 2.4, 0.4, 6.45], palette.ink),
      createEllipsoid([0.9, 1.4, 0.8], [side * radius, -0.8, 0.6], skinTones.medium),
    ]),
    createTube(createRingPoints([0, -0.4, 6.4], 'z', 2.6, 220, 320), 0.2, palette.ink),
  );
}

function createBentStream(): Object3D[] {
  return [
    createSink(),
    createSinkRuler(),
    createStream(DEFLECTION),
    createTiedBalloon([10.4, 19, 0], 110),
  ];
}

export const cover: Illustration = () => ({ objects: createBentStream(), viewpoint: VIEWPOINT });

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createTiedBalloon([0, 13, 0], 0)),
      createDimension([-BALLOON_RADIUS, 23, 0], [BALLOON_RADIUS, 23, 0], '15 cm'),
    ],
    viewpoint: viewpoints.front,
  }),
  () => ({
    objects: [createSink(), createStream(0), createLabel([0.5, 16, 0], 'thin', [170, 0])],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createSink(),
      createStream(0),
      markNew(createSinkRuler()),
      createLabel([0.4, 1, 0], '0 cm', [140, -190]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createHead(),
      createTiedBalloon([9.2, 13.2, -1], 105),
      createCurvedArrow([-7, 10, 0], [0, 19, 0], [-1.5, 1, 0], { isDoubleEnded: true }),
      createLabel([17, 0, 0], '10 times'),
    ],
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      ...createBentStream(),
      createDimension([0.6, 19, 0], [2.8, 19, 0], '2 cm', { labelOffsetPx: [130, -250] }),
      createArrow([
        [-3.5, 5, 0],
        [2, 5, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
