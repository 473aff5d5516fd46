import type { Object3D } from 'three';
import {
  closePath,
  convertToPoints,
  convertToVector,
  createArcPoints,
  createArrow,
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createFoldLine,
  createGroup,
  createPenLine,
  createRange,
  createRectanglePoints,
  createSheet,
  createTapeBridge,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type {
  CordStyle,
  Illustration,
  IllustrationScene,
  Placement,
  Point,
  Point2,
  SheetStyle,
} from '../kit';
import { createBlock, createPen, createStraw, lightenColor, STRAW } from '../parts';
import { createCutStrings } from './shared/cut-strings';

interface Finger {
  /** Middle of the fold at the palm. */
  base: Point;
  /** Degrees about Y. At 0, the finger points toward -Z. */
  splayAngle: number;
  segmentCount: number;
  /** Position of the finger's string across the wrist. */
  wristX: number;
  /** Degrees that each joint is bent. */
  curlAngle?: number;
}

const FINGERS: Finger[] = [
  { base: [-5.8, 0, 3.4], splayAngle: 55, segmentCount: 2, wristX: -1.6 },
  { base: [-3.9, 0, -2.4], splayAngle: 14, segmentCount: 3, wristX: -0.8 },
  { base: [-1.3, 0, -3], splayAngle: 4, segmentCount: 3, wristX: 0 },
  { base: [1.35, 0, -2.8], splayAngle: -7, segmentCount: 3, wristX: 0.8 },
  { base: [3.9, 0, -1.9], splayAngle: -20, segmentCount: 3, wristX: 1.6 },
];
const POSED_FINGERS = FINGERS.map((finger, index) => ({
  ...finger,
  curlAngle: index < 2 ? 42 : 0,
}));
const WRIST_OUTLINE: Point2[] = [
  [5, 3.5],
  [4.4, 6],
  [3.2, 8],
  [3.2, 11],
  [-3.2, 11],
  [-3.2, 8],
];
const SEGMENT = { length: 2.5, width: 2.4 };
const CARD_STYLE: SheetStyle = { stock: 'card', color: lightenColor(palette.teal, 0.25) };
const TENDON_STYLE: CordStyle = { color: palette.red, radius: 0.13 };
const CARD_TOP = sheetStocks.card.thickness;
const TENDON_HEIGHT = CARD_TOP + STRAW.radius;
const HAND_VIEWPOINT: Point = [1, 2.4, 0.55];
const POSED_VIEWPOINT: Point = [1, 1.25, 0.5];

function transformPoint(point: Point, placement: Placement): Point {
  return placeObject(createGroup(), placement).localToWorld(convertToVector(point)).toArray();
}

function getBasePlacement({ base, splayAngle }: Finger): Placement {
  return { position: base, rotation: [0, splayAngle, 0] };
}

/** Returns the frame of a segment, which extends toward -Z from its fold at the origin. */
function getSegmentPlacement(finger: Finger, segmentIndex: number): Placement {
  const { base, splayAngle, curlAngle = 0 } = finger;
  return {
    position:
      segmentIndex === 0
        ? base
        : transformPoint([0, 0, -SEGMENT.length], getSegmentPlacement(finger, segmentIndex - 1)),
    rotation: [curlAngle * (segmentIndex + 1), splayAngle, 0],
  };
}

function listSegmentPlacements(finger: Finger): Placement[] {
  return Array.from({ length: finger.segmentCount }, (_, index) =>
    getSegmentPlacement(finger, index),
  );
}

function getTipPlacement(finger: Finger): Placement {
  return getSegmentPlacement(finger, finger.segmentCount - 1);
}

function createFingerOutline(length: number): Point2[] {
  const halfWidth = SEGMENT.width / 2;
  const radius = 0.8;
  return [
    [-halfWidth, 0],
    ...createArcPoints(radius, 180, 270, [radius - halfWidth, radius - length]),
    ...createArcPoints(radius, 270, 360, [halfWidth - radius, radius - length]),
    [halfWidth, 0],
  ];
}

/** Joins the wrist to an outline for each finger, which is given in that finger's frame. */
function joinOutlines(getOutline: (finger: Finger) => Point2[]): Point2[] {
  const points = FINGERS.flatMap((finger) =>
    convertToPoints(getOutline(finger), 0).map((point) =>
      transformPoint(point, getBasePlacement(finger)),
    ),
  );
  return [...points.map(([x, , z]): Point2 => [x, z]), ...WRIST_OUTLINE];
}

function createTracedCard(createTrace: (points: Point[]) => Object3D): Object3D {
  const outline = joinOutlines(({ segmentCount }) =>
    createFingerOutline(segmentCount * SEGMENT.length),
  );
  return createGroup(
    createSheet(createRectanglePoints(21, 25, [-1.5, 0]), CARD_STYLE),
    createTrace(closePath(convertToPoints(outline, CARD_TOP + 0.02))),
  );
}

function createCardHand(fingers: Finger[]): Object3D {
  const palmOutline = joinOutlines(() => [
    [-SEGMENT.width / 2, 0],
    [SEGMENT.width / 2, 0],
  ]);
  const segmentOutline = createRectanglePoints(SEGMENT.width, SEGMENT.length, [
    0,
    -SEGMENT.length / 2,
  ]);
  const segments = fingers.flatMap((finger) =>
    listSegmentPlacements(finger).map((placement, index) => {
      const isTip = index === finger.segmentCount - 1;
      return placeObject(
        createSheet(isTip ? createFingerOutline(SEGMENT.length) : segmentOutline, CARD_STYLE),
        placement,
      );
    }),
  );
  return createGroup(createSheet(palmOutline, CARD_STYLE), ...segments);
}

function createStrawPiece(length: number, position: Point): Object3D {
  return placeObject(createStraw({ length, color: palette.purple }), {
    position,
    rotation: [0, 90, 0],
  });
}

function createGuide(length: number, z: number): Object3D {
  const position: Point = [0, CARD_TOP, z];
  return createGroup(
    createStrawPiece(length, position),
    createTapeBridge(STRAW.radius, { position, length: 1.7, width: length / 3 }),
  );
}

function createFingerGuides(finger: Finger): Object3D[] {
  return listSegmentPlacements(finger).map((placement) =>
    placeObject(createGuide(1.5, -SEGMENT.length / 2), placement),
  );
}

function createPalmGuide(finger: Finger): Object3D {
  return placeObject(createGuide(4, 2.5), getBasePlacement(finger));
}

function createTendon(finger: Finger, tailLength = 0): Object3D {
  const pullLength = finger.curlAngle ? 2.5 : 0;
  const points: Point[] = [
    [finger.wristX * 1.6, 0.2, 14 + pullLength],
    [finger.wristX, 0.25, 9],
    ...[4.6, 0.5].map((z) => transformPoint([0, TENDON_HEIGHT, z], getBasePlacement(finger))),
    ...listSegmentPlacements(finger).flatMap((placement) =>
      [-0.5, -2].map((z) => transformPoint([0, TENDON_HEIGHT, z], placement)),
    ),
    transformPoint([0, 0.15, -SEGMENT.length - tailLength], getTipPlacement(finger)),
  ];
  return createCord(points, TENDON_STYLE);
}

function createTipTape(finger: Finger): Object3D {
  return placeObject(
    createBlock([1.7, 0.5, 0.75], [0, -0.08, -SEGMENT.length + 0.1], palette.tape),
    getTipPlacement(finger),
  );
}

function createGuidedHand(fingers: Finger[]): Object3D {
  return createGroup(
    createCardHand(fingers),
    ...fingers.flatMap(createFingerGuides),
    ...fingers.map(createPalmGuide),
  );
}

function createThreadedHand(fingers: Finger[]): Object3D {
  return createGroup(createGuidedHand(fingers), ...fingers.map((finger) => createTendon(finger)));
}

function createJointLine(placement: Placement): Object3D {
  return placeObject(
    createFoldLine([-1, 1].map((side) => [(side * SEGMENT.width) / 2, 0.14, 0])),
    placement,
  );
}

function createFlatScene(...objects: Object3D[]): IllustrationScene {
  return { objects, viewpoint: HAND_VIEWPOINT };
}

function createPosedScene(...annotations: Object3D[]): IllustrationScene {
  return {
    objects: [
      createThreadedHand(POSED_FINGERS),
      ...POSED_FINGERS.map(createTipTape),
      ...annotations,
    ],
    viewpoint: POSED_VIEWPOINT,
  };
}

export const cover: Illustration = () => createPosedScene();

export const steps: Illustration[] = [
  () =>
    createFlatScene(
      createTracedCard(createPenLine),
      placeObject(createPen(), { position: [11, 0, 6], rotation: [0, 95, 0] }),
      createDimension([6, 0, -1.1], [8.6, 0, -8.2], '7.5 cm', { labelOffsetPx: [70, 90] }),
    ),
  () => createFlatScene(createTracedCard(createCutLine), createBadge([5, 0, 9.5], 'scissors')),
  () =>
    createFlatScene(
      createCardHand(FINGERS),
      ...FINGERS.flatMap(listSegmentPlacements).map(createJointLine),
    ),
  () => ({
    objects: [
      ...[0, 1.8].flatMap((x) =>
        createRange(-7.5, 7.5, 7).map((z) => createStrawPiece(1.5, [x, 0, z])),
      ),
      ...createRange(-9.6, 9.6, 5).map((z) => createStrawPiece(4, [5.4, 0, z])),
      createDimension([-1.2, 0, -0.75], [-1.2, 0, 0.75], '1.5 cm', { labelOffsetPx: [0, -80] }),
      createDimension([6.8, 0, -2], [6.8, 0, 2], '4 cm', { labelOffsetPx: [0, 80] }),
      createBadge([-2.6, 0, -7.5], 'scissors'),
    ],
    viewpoint: [0.4, 1, 0],
  }),
  () => createFlatScene(createCardHand(FINGERS), markNew(...FINGERS.flatMap(createFingerGuides))),
  () =>
    createFlatScene(
      createCardHand(FINGERS),
      ...FINGERS.flatMap(createFingerGuides),
      markNew(...FINGERS.map(createPalmGuide)),
    ),
  () => ({
    objects: [createCutStrings(FINGERS.length, 40, TENDON_STYLE)],
    viewpoint: viewpoints.high,
  }),
  () =>
    createFlatScene(
      createGuidedHand(FINGERS),
      markNew(...FINGERS.map((finger) => createTendon(finger, 7))),
      createArrow([
        [6.6, 0, 12],
        [6.8, 0, 3],
      ]),
    ),
  () => createFlatScene(createThreadedHand(FINGERS), markNew(...FINGERS.map(createTipTape))),
  () =>
    createPosedScene(
      createArrow([
        [-5, 0, 11.5],
        [-5, 0, 17],
      ]),
    ),
];
