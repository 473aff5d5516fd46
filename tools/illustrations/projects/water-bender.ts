import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createRange,
  createRingPoints,
  createRod,
  createTube,
  interpolatePoints,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BALLOON,
  createBasin,
  createCylinder,
  createEllipsoid,
  createGloss,
  createMetal,
  createRuler,
  darkenColor,
  translateObject,
} from '../parts';
import { createCenteredHead, createMeasuredBalloon } from './shared/balloon-charging';
import { createTiedBalloon } from './shared/tied-balloon';

const VIEWPOINT: Point = [0.15, 0.5, 1];
const BALLOON_RADIUS = 7.5;
const BALLOON_STYLE = { radius: BALLOON_RADIUS, color: palette.red };
const SPOUT_HEIGHT = 27;
const SINK_FLOOR_HEIGHT = 0.3;
const DRAIN_CENTER: Point = [12, SINK_FLOOR_HEIGHT, -5.5];
const DEFLECTION = 5;

function createSink(): Object3D {
  const metal = createMetal(palette.steel);
  const bend = createArcPoints(5, 180, 0, [-5, SPOUT_HEIGHT + 1]).map(([x, y]): Point => [x, y, 0]);
  return createGroup(
    translateObject(createBasin({ length: 32, width: 20, height: 3, waterLevel: 0 }), [10, 0, 0]),
    createCylinder(2.2, 0.1, DRAIN_CENTER, metal),
    createCylinder(1.4, 0.15, DRAIN_CENTER, palette.charcoal),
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

/** Creates the balloon with a hand on its knot, turned by `angle` about Z around `center`. */
function createHeldBalloon(center: Point, angle: number): Object3D {
  const knotY = 1.1 - BALLOON_RADIUS * (BALLOON.lengthPerRadius - 1);
  return placeObject(
    createGroup(
      createTiedBalloon([0, 0, 0], 0, BALLOON_STYLE),
      createHand([0, knotY, 0], { wristDirection: [0.1, -1, 0] }),
    ),
    { position: center, rotation: [0, 0, angle] },
  );
}

/** Creates a head, centered on the origin, whose hair rises toward the upper right. */
function createChargedHead(): Object3D {
  const head = createCenteredHead(-75);
  const strands = createRingPoints([0, 0, 0.8], 'z', 7, 20, 90).map((root) =>
    createRod(
      root,
      interpolatePoints(root, [12, 17, 2], 0.25),
      0.2,
      darkenColor(palette.brown, 0.6),
      0.06,
    ),
  );
  return createGroup(head, ...strands);
}

function createBentStream(): Object3D[] {
  return [
    createSink(),
    createSinkRuler(),
    createStream(DEFLECTION),
    createHeldBalloon([10.4, 19, 0], 100),
  ];
}

export const cover: Illustration = () => ({ objects: createBentStream(), viewpoint: VIEWPOINT });

export const steps: Illustration[] = [
  () => ({
    objects: createMeasuredBalloon(BALLOON_STYLE),
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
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
      createChargedHead(),
      createHeldBalloon([8.4, 12.2, -1], 80),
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
