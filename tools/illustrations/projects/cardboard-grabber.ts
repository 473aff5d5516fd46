import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createDot,
  createFlap,
  createFoldLine,
  createGroup,
  createRectanglePoints,
  createRectangularSheet,
  createRotationArrow,
  createSheet,
  markNew,
  mixColors,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2, SheetStyle } from '../kit';
import {
  createBlock,
  createEllipsoid,
  createMetal,
  createPaperFastener,
  darkenColor,
  repeatAroundY,
  translateObject,
} from '../parts';
import { createFoldedSquare, createQuarteredStrip } from './shared/folded-square';

const STRIP = { length: 20, width: 3, thickness: sheetStocks.cardboard.thickness };
/** Distance between the two holes of a strip. */
const HOLE_SPACING = 8.5;
const JAW = { length: 6, width: 4 };
/** Degrees between a strip and the long axis of the grabber. */
const STRIP_ANGLES = { gripping: 31, relaxed: 38, open: 54 };
const LOWER_STYLE: SheetStyle = { stock: 'cardboard' };
// The lighter tone separates the two layers where they cross.
const UPPER_STYLE: SheetStyle = {
  stock: 'cardboard',
  color: mixColors(palette.cardboard, palette.wood, 0.6),
};
const JAW_VIEWPOINT: Point = [0.75, 1.25, 1];

function createStrip(style: SheetStyle): Object3D {
  return createGroup(
    createRectangularSheet(STRIP.length, STRIP.width, style),
    ...[0, HOLE_SPACING].map((x) => createDot([x, STRIP.thickness, 0], { radius: 0.3 })),
  );
}

/** Returns the [x, z] offset of an end hole from the middle of its strip. */
function getHoleOffset(angle: number): Point2 {
  const radians = MathUtils.degToRad(angle);
  return [HOLE_SPACING * Math.cos(radians), HOLE_SPACING * Math.sin(radians)];
}

function createPivot(x: number, z: number): Object3D {
  return createEllipsoid(
    [0.7, 0.35, 0.7],
    [x, 2 * STRIP.thickness, z],
    createMetal(darkenColor(palette.brass)),
  );
}

/** Creates two crossed strips about the origin, with their end holes toward +X. */
function createCross(angle: number): Object3D {
  return createGroup(
    placeObject(createStrip(LOWER_STYLE), { rotation: [0, angle, 0] }),
    placeObject(createStrip(UPPER_STYLE), {
      position: [0, STRIP.thickness, 0],
      rotation: [0, -angle, 0],
    }),
  );
}

/** Creates both crosses, with their end holes overlapping at x = 0. */
function createCrosses(angle: number): Object3D {
  const [offsetX] = getHoleOffset(angle);
  return repeatAroundY(
    translateObject(createGroup(createCross(angle), createPivot(0, 0)), [-offsetX, 0, 0]),
    2,
  );
}

function createLinkPivots(angle: number): Object3D[] {
  const [, offsetZ] = getHoleOffset(angle);
  return [createPivot(0, -offsetZ), createPivot(0, offsetZ)];
}

/** Creates a jaw whose flat half is centered on the origin and whose upright half is at -Z. */
function createJaw(): Object3D {
  const halfWidth = JAW.width / 2;
  const foldZ = -JAW.length / 4;
  const endZ = foldZ - JAW.length / 2;
  return createGroup(
    createRectangularSheet(JAW.width, JAW.length / 2, LOWER_STYLE),
    createFlap(
      [
        [-halfWidth, foldZ],
        [halfWidth, foldZ],
        [halfWidth, endZ],
        [-halfWidth, endZ],
      ],
      90,
      LOWER_STYLE,
    ),
  );
}

function createMountedJaws(angle: number): Object3D[] {
  const [offsetX, offsetZ] = getHoleOffset(angle);
  return [-1, 1].map((side) => {
    const layerCount = side > 0 ? 2 : 1;
    const tape = createBlock([1.8, 0.92, 3.1], [-0.6, -0.44, 0.15], palette.tape);
    return placeObject(createGroup(createJaw(), tape), {
      position: [2 * offsetX, layerCount * STRIP.thickness, side * offsetZ],
      rotation: [0, side * (STRIP_ANGLES.gripping - angle), 0],
      scale: [1, 1, side],
    });
  });
}

function createLinkage(angle: number): Object3D {
  return createGroup(createCrosses(angle), ...createLinkPivots(angle));
}

function createGrippingGrabber(): Object3D {
  const angle = STRIP_ANGLES.gripping;
  return createGroup(
    createLinkage(angle),
    ...createMountedJaws(angle),
    translateObject(createFoldedSquare(STRIP), [2 * getHoleOffset(angle)[0] + 2.2, 0, 0]),
  );
}

/** Creates an enlarged fastener above the hole at `x`, with an arrow into that hole. */
function createFastenerHint(x: number): Object3D {
  return createGroup(
    markNew(
      placeObject(createPaperFastener({ spreadAngle: 10 }), {
        position: [x, 11, 0],
        rotation: [0, 40, 0],
        scale: 2,
      }),
    ),
    createArrow([
      [x, 6.4, 0],
      [x, 2, 0],
    ]),
  );
}

function createCuttingLayout(): Object3D[] {
  const height = STRIP.thickness;
  return [
    createSheet(createRectanglePoints(28, 17, [14, 8.5]), LOWER_STYLE),
    ...[3, 6, 9, 12, 15].map((z) =>
      createCutLine([
        [0, height, z],
        [z % JAW.length === 0 ? 24 : 20, height, z],
      ]),
    ),
    createCutLine([
      [20, height, 0],
      [20, height, 15],
    ]),
    createCutLine([
      [24, height, 0],
      [24, height, 12],
    ]),
    createBadge([24, height, 12], 'scissors'),
    createDimension([0, 0, -2], [20, 0, -2], '20 cm'),
    createDimension([20, 0, -2], [24, 0, -2], '4 cm', { labelOffsetPx: [0, -70] }),
    createDimension([-1, 0, 0], [-1, 0, 3], '3 cm', { labelOffsetPx: [-100, 0] }),
    createDimension([25.4, 0, 0], [25.4, 0, 6], '6 cm', { labelOffsetPx: [110, 0] }),
  ];
}

export const cover: Illustration = () => ({
  objects: [createGrippingGrabber()],
  viewpoint: [1.1, 1.2, 1],
});

export const steps: Illustration[] = [
  () => ({ objects: createCuttingLayout(), viewpoint: viewpoints.top }),
  () => ({
    objects: [
      ...[0, 4, 8, 12].map((z) => translateObject(createStrip(LOWER_STYLE), [0, 0, z])),
      createDimension([-10, 0, 15], [0, 0, 15], '10 cm'),
      createDimension([HOLE_SPACING, 0, 14.6], [10, 0, 14.6], '1.5 cm', { labelOffsetPx: [0, 80] }),
      ...[0, HOLE_SPACING].map((x) =>
        createArrow([
          [x, 6, 0],
          [x, 1.2, 0],
        ]),
      ),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...[-10.5, 10.5].map((x) => translateObject(createCross(STRIP_ANGLES.relaxed), [x, 0, 0])),
      ...[-10.5, 10.5].map(createFastenerHint),
    ],
    viewpoint: [0.2, 1, 1],
  }),
  () => ({
    objects: [
      createCrosses(STRIP_ANGLES.relaxed),
      markNew(...createLinkPivots(STRIP_ANGLES.relaxed)),
      createRotationArrow([6.7, 0, 0], 'y', 12, { startAngle: 125, endAngle: -15 }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [-3.6, 3.6].map((x) =>
      translateObject(
        createGroup(
          markNew(createJaw()),
          createFoldLine([
            [-2, 0.46, -1.42],
            [2, 0.46, -1.42],
          ]),
          createRotationArrow([2.7, 0.4, -1.5], 'x', 2.6, { startAngle: -85, endAngle: 0 }),
        ),
        [x, 0, 0],
      ),
    ),
  }),
  () => ({
    objects: [
      createLinkage(STRIP_ANGLES.gripping),
      markNew(...createMountedJaws(STRIP_ANGLES.gripping)),
      createDimension([17.6, 0.8, -2.5], [17.6, 0.8, 2.5], '5 cm', { labelOffsetPx: [80, 70] }),
    ],
    viewpoint: JAW_VIEWPOINT,
  }),
  () => ({
    objects: [
      createQuarteredStrip(STRIP),
      createArrow([
        [0, 0, 2.4],
        [0, 0, 6],
      ]),
      markNew(translateObject(createFoldedSquare(STRIP), [0.5, 0, 11.5])),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createLinkage(STRIP_ANGLES.open),
      ...createMountedJaws(STRIP_ANGLES.open),
      ...[-1, 1].map((side) =>
        createArrow([
          [-14.5, 0, side * 2],
          [-14.5, 0, side * 9],
        ]),
      ),
    ],
    viewpoint: JAW_VIEWPOINT,
  }),
  () => ({
    objects: [
      createGrippingGrabber(),
      ...[-1, 1].map((side) =>
        createArrow([
          [-15.5, 0, side * 13.5],
          [-15.5, 0, side * 7.4],
        ]),
      ),
    ],
    viewpoint: JAW_VIEWPOINT,
  }),
];
