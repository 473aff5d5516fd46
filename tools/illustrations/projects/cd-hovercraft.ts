import type { Object3D } from 'three';
import {
  createAirPuff,
  createArrow,
  createGroup,
  createHand,
  createHelixPoints,
  createLabel,
  createLathe,
  createRange,
  createRod,
  createRotationArrow,
  createTapeStrip,
  createTube,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BALLOON,
  BOTTLE_CAP,
  CD,
  createBalloon,
  createBottleCap,
  createCd,
  createGloss,
  createTorus,
  repeatAroundY,
  translateObject,
} from '../parts';

const BALLOON_COLOR = palette.green;
const CAP_TOP = CD.thickness + BOTTLE_CAP.height;
const NECK_HEIGHT = CAP_TOP + 0.9;
const TWIST_LENGTH = 1.6;
const SIDE_VIEWPOINT: Point = [0.15, 0.4, 1];

function createCap(height: number): Object3D {
  return translateObject(createBottleCap({ hasHole: true }), [0, height, 0]);
}

function createSeal(): Object3D[] {
  return createRange(0, 315, 8).map((angle, index) => {
    // Alternate strips are offset, so that overlapping ones do not z-fight.
    const clearance = 0.05 + 0.03 * (index % 2);
    const [radius, height] = [BOTTLE_CAP.radius + clearance, CD.thickness + clearance];
    const strip = createTapeStrip(
      [
        [radius, 0.65, 0],
        [radius, height, 0],
        [radius + 1.5, height, 0],
      ],
      [0, 0, 1.4],
    );
    return placeObject(strip, { rotation: [0, angle, 0] });
  });
}

function createPlatform(): Object3D {
  return createGroup(createCd(), createCap(CD.thickness), ...createSeal());
}

function createFullBalloon(height: number): Object3D {
  return translateObject(createBalloon({ radius: 6.2, color: BALLOON_COLOR }), [0, height, 0]);
}

function createStretchedMouth(): Object3D {
  const radius = BOTTLE_CAP.radius + 0.06;
  return createGroup(
    createLathe(
      [
        [radius, 0.8],
        [radius, CAP_TOP],
        [0.8, CAP_TOP + 0.4],
        [BALLOON.neckRadius, NECK_HEIGHT + 0.2],
      ],
      createGloss(BALLOON_COLOR),
    ),
    createTorus(radius, 0.12, 0.8, BALLOON_COLOR),
  );
}

function createTwistedBalloon(): Object3D {
  const strand = createTube(
    createHelixPoints([0, NECK_HEIGHT, 0], [0, NECK_HEIGHT + TWIST_LENGTH, 0], 0.22, 1.5),
    0.24,
    BALLOON_COLOR,
  );
  return createGroup(repeatAroundY(strand, 2), createFullBalloon(NECK_HEIGHT + TWIST_LENGTH));
}

function createPinchingHand(): Object3D {
  return createHand([0.6, NECK_HEIGHT + 0.8, 0], { wristDirection: [1, -0.2, 0], scale: 0.68 });
}

function createHovercraft(): Object3D {
  return createGroup(createPlatform(), createStretchedMouth(), createFullBalloon(CAP_TOP + 0.1));
}

export const cover: Illustration = () => ({
  objects: [
    createHovercraft(),
    ...[-1, 1].map((side) => createAirPuff([side * 6.8, 0, 0], [side * 11.5, 0, 0])),
  ],
  viewpoint: SIDE_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createCap(0)),
      createArrow([
        [0, 3.2, 0],
        [0, 1.5, 0],
      ]),
      createLabel([0.2, BOTTLE_CAP.height, 0], '3 mm', [300, -190]),
    ],
  }),
  () => ({
    objects: [
      createCd(),
      markNew(createCap(4.4)),
      createArrow([
        [0, 3.2, 0],
        [0, 0.6, 0],
      ]),
    ],
  }),
  () => ({
    objects: [
      createCd(),
      createCap(CD.thickness),
      markNew(...createSeal()),
      createRotationArrow([0, 0.3, 0], 'y', 4.4, { startAngle: -90, endAngle: 150 }),
    ],
    viewpoint: [0.4, 0.9, 1],
  }),
  () => ({
    objects: [
      markNew(
        createGroup(
          createTwistedBalloon(),
          createRod([0, 0.4, 0], [0, NECK_HEIGHT, 0], 0.6, BALLOON_COLOR, 0.4),
          createTorus(0.6, 0.16, 0.4, BALLOON_COLOR),
        ),
      ),
      createPinchingHand(),
      createRotationArrow([0, 13, 0], 'y', 7.6, { startAngle: -80, endAngle: 90 }),
      createLabel([-0.5, NECK_HEIGHT + 0.7, 0], 'Twist', [-170, 0]),
    ],
    viewpoint: [0.15, 0.25, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createPlatform(),
      markNew(createStretchedMouth()),
      createTwistedBalloon(),
      createPinchingHand(),
      createArrow([
        [-2.8, 5.2, 0],
        [-2.8, 1.2, 0],
      ]),
    ],
    viewpoint: SIDE_VIEWPOINT,
    closeUp: { center: [1.2, 4.4, 0], radius: 7 },
  }),
  () => ({
    objects: [
      createHovercraft(),
      createHand([-CD.radius, 0.6, 0], { pose: 'point', wristDirection: [-1, 0.8, 0] }),
      ...[-1, 1].map((side) => createAirPuff([side * 4, 0, 5.4], [side * 7.5, 0, 10])),
      createArrow([
        [7.5, 1.5, 0],
        [14, 1.5, 0],
      ]),
    ],
    viewpoint: SIDE_VIEWPOINT,
  }),
];
