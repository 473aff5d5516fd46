import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  alignObject,
  convertToVector,
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createRod,
  createSphere,
  createTapePatch,
  createTapeWrap,
  interpolatePoints,
  markNew,
  palette,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createStraw, STRAW, translateObject } from '../parts';

const BASE_RADIUS = STRAW.length / Math.sqrt(3);
const APEX_HEIGHT = 17;
const CORNER_ANGLES = [60, 180, 300];
const JOINT_RADIUS = STRAW.radius + 0.1;
const JOINT_LENGTH = 1.6;
const MAST_BOTTOM = APEX_HEIGHT / 2 + 0.6;
const MAST_TOP = MAST_BOTTOM + STRAW.length;
/** The mast stands on the cross bar, beside the tips of the legs. */
const MAST_OFFSET = { angle: 120, radius: 0.9 };
const TOWER_VIEWPOINT: Point = [-0.13, 0.42, 1];

function getPolarPoint(angle: number, radius: number, height: number = STRAW.radius): Point {
  const radians = MathUtils.degToRad(angle);
  return [radius * Math.sin(radians), height, radius * Math.cos(radians)];
}

/** Returns a point on the raised leg at `angle`, from its foot (`ratio` 0) to its tip (1). */
function getLegPoint(angle: number, ratio: number): Point {
  return interpolatePoints(
    getPolarPoint(angle, BASE_RADIUS),
    getPolarPoint(angle, 0.5, APEX_HEIGHT),
    ratio,
  );
}

function createStrut(start: Point, end: Point, color: string): Object3D {
  const length = convertToVector(start).distanceTo(convertToVector(end));
  const straw = translateObject(createStraw({ length, color }), [length / 2, -STRAW.radius, 0]);
  return alignObject(straw, start, end, [1, 0, 0]);
}

/** Creates the tape on the end of a strut that runs from `joint` to `target`. */
function createJointTape(joint: Point, target: Point): Object3D {
  const tape = createGroup(
    createSphere(JOINT_RADIUS, palette.tape),
    createRod([0, 0, 0], [0, JOINT_LENGTH, 0], JOINT_RADIUS, palette.tape),
  );
  return alignObject(tape, joint, target);
}

function createTapedStrut(start: Point, end: Point, color: string): Object3D {
  return createGroup(
    createStrut(start, end, color),
    createJointTape(start, end),
    createJointTape(end, start),
  );
}

function createTriangle(legRatio: number, color: string): Object3D {
  return createGroup(
    ...CORNER_ANGLES.map((angle) =>
      createTapedStrut(getLegPoint(angle, legRatio), getLegPoint(angle + 120, legRatio), color),
    ),
  );
}

function createBase(): Object3D {
  return createTriangle(0, palette.teal);
}

function createBraces(): Object3D {
  return createTriangle(0.5, palette.blue);
}

function createFlatLeg(angle: number): Object3D {
  const foot = getLegPoint(angle, 0);
  const tip = getPolarPoint(angle, BASE_RADIUS + STRAW.length);
  return createGroup(createStrut(foot, tip, palette.red), createJointTape(foot, tip));
}

function createLegs(): Object3D {
  return createGroup(
    ...CORNER_ANGLES.map((angle) =>
      createTapedStrut(getLegPoint(angle, 0), getLegPoint(angle, 1), palette.red),
    ),
  );
}

function createCrossBar(): Object3D {
  const sideMidpoint = interpolatePoints(getLegPoint(60, 0.5), getLegPoint(180, 0.5), 0.5);
  return translateObject(
    createTapedStrut(getLegPoint(300, 0.5), sideMidpoint, palette.blue),
    [0, 0.3, 0],
  );
}

function getMastPoint(height: number): Point {
  return getPolarPoint(MAST_OFFSET.angle, MAST_OFFSET.radius, height);
}

function createMast(): Object3D {
  const foot = getMastPoint(MAST_BOTTOM);
  const tip = getMastPoint(MAST_TOP);
  return createGroup(
    createStrut(foot, tip, palette.purple),
    createJointTape(foot, tip),
    createTapeWrap(getPolarPoint(MAST_OFFSET.angle, 0.2, APEX_HEIGHT - 0.2), 'y', 1.1, 1.2),
  );
}

function createFlag(): Object3D {
  const flag = createGroup(
    createTapeWrap([0, 0, 0], 'y', STRAW.radius, 2.2),
    createTapePatch({ length: 5, width: 2.2, position: [2.6, 0, 0], rotation: [90, 0, 0] }),
  );
  return translateObject(flag, getMastPoint(MAST_TOP - 1.2));
}

function createFrame(): Object3D {
  return createGroup(createBase(), createLegs(), createBraces());
}

export const cover: Illustration = () => ({
  objects: [createFrame(), createCrossBar(), createMast(), createFlag()],
  viewpoint: TOWER_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({ objects: [markNew(createBase())], viewpoint: viewpoints.high }),
  () => ({
    objects: [createBase(), markNew(...CORNER_ANGLES.map(createFlatLeg))],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createBase(),
      markNew(createLegs()),
      ...[100, 280].map((angle) =>
        createArrow([
          getPolarPoint(angle, 17, 4),
          getPolarPoint(angle, 13, 12),
          getPolarPoint(angle, 5, 16),
        ]),
      ),
    ],
    viewpoint: TOWER_VIEWPOINT,
  }),
  () => ({
    objects: [
      ...[-1.5, 1.5].map((z) => translateObject(createStraw({ color: palette.blue }), [0, 0, z])),
      createCutLine([
        [0, 0.8, -3],
        [0, 0.8, 3.4],
      ]),
      createBadge([0, 0.8, -4.2], 'scissors'),
      ...[-10, 0].map((x) => createDimension([x, 0, 4.4], [x + 10, 0, 4.4], 'Half')),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [createBase(), createLegs(), markNew(createBraces())],
    viewpoint: TOWER_VIEWPOINT,
  }),
  () => ({ objects: [createFrame(), markNew(createCrossBar())], viewpoint: [0.05, 0.6, 1] }),
  () => ({
    objects: [
      createFrame(),
      createCrossBar(),
      markNew(createMast()),
      createArrow([
        [4, 21, 0],
        [4, 16, 0],
      ]),
    ],
    viewpoint: [-0.1, 0.65, 1],
    closeUp: { center: [0, 13.5, 0], radius: 8.5 },
  }),
  () => ({
    objects: [createFrame(), createCrossBar(), createMast(), markNew(createFlag())],
    viewpoint: TOWER_VIEWPOINT,
  }),
];
