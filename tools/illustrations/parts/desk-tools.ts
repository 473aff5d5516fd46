import type { Object3D } from 'three';
import {
  createArcPoints,
  createExtrusion,
  createGroup,
  createRange,
  createRectanglePoints,
  createRod,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, createMetal } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { createRoundedOutline, smoothOutline } from './outlines';
import {
  createBlock,
  createCylinder,
  createSleeve,
  createTorus,
  createUprightExtrusion,
  repeatAroundY,
  translateObject,
} from './solids';

const SCISSORS_BLADE_LENGTH = 8.5;
const TAPE_ROLL = { radius: 4.2, innerRadius: 2.8, height: 2 } as const;
export const RULER = { length: 30, width: 3, thickness: 0.25 } as const;
export const BOOK = { length: 20, width: 14, thickness: 3 } as const;

/** Flat, with the pivot at the origin and the blades reaching x = 8.5. `openAngle` is in degrees. */
export function createScissors({
  color = palette.red,
  openAngle = 30,
}: ColorOptions & { openAngle?: number } = {}): Object3D {
  const bladeOutline: Point2[] = [
    [-2.2, 0],
    [-2.2, 0.9],
    [0, 0.55],
    [SCISSORS_BLADE_LENGTH, 0.1],
    ...smoothOutline([
      [8.3, -0.3],
      [5, -0.9],
      [0, -0.7],
    ]),
  ];
  const halves = [1, -1].map((side) =>
    placeObject(
      createGroup(
        translateObject(
          createExtrusion(bladeOutline, 0.15, createMetal(side > 0 ? palette.steel : palette.gray)),
          [0, 0.33 + side * 0.08, 0],
        ),
        createExtrusion(createRoundedOutline(4.8, 3.3, 1.6, [-5.2, 1.5]), 0.8, color, {
          holes: [createRoundedOutline(3.3, 1.8, 0.88, [-5.2, 1.5])],
          bevel: 0.25,
        }),
        createBlock([2.6, 0.78, 1.1], [-2.4, 0, 0.6], color, 0.3),
      ),
      { rotation: [0, (side * openAngle) / 2, 0], scale: [1, 1, side] },
    ),
  );
  return createGroup(...halves, createCylinder(0.32, 0.6, [0, 0.1, 0], palette.charcoal));
}

/** Flat, with a loose end toward +X: radius 4.2, height 2. */
export function createTapeRoll({ color = palette.tape }: ColorOptions = {}): Object3D {
  const { radius, innerRadius, height } = TAPE_ROLL;
  const tornEdge = createRange(0, height, 7).map((y, index): Point2 => [
    5.6 + (index % 2) * 0.35,
    y,
  ]);
  return createGroup(
    createSleeve(innerRadius + 0.25, radius, [0, height], color),
    createSleeve(innerRadius, innerRadius + 0.25, [0, height], palette.cardboardDark),
    translateObject(createUprightExtrusion([[0, 0], ...tornEdge, [0, height]], 0.05, color), [
      0,
      0,
      radius - 0.02,
    ]),
  );
}

/** Flat along X, with a tick each centimeter on its +Z edge: 30 by 3, 0.25 thick. */
export function createRuler({
  length = RULER.length,
  color = palette.yellow,
}: LengthOptions = {}): Object3D {
  const { width, thickness } = RULER;
  const ticks = Array.from({ length: Math.ceil(length) - 1 }, (_, index) => {
    const tickLength = (index + 1) % 5 === 0 ? 1.6 : 0.95;
    return createExtrusion(
      createRectanglePoints(0.16, tickLength, [
        index + 1 - length / 2,
        (width - tickLength) / 2 - 0.05,
      ]),
      thickness + 0.01,
      palette.ink,
    );
  });
  return createGroup(createBlock([length, thickness, width], [0, 0, 0], color), ...ticks);
}

/** A closed book lying flat, with its spine at -Z: 20 (X) by 14 (Z), 3 thick. */
export function createBook({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { length, width, thickness } = BOOK;
  return createGroup(
    createBlock([length - 0.8, thickness - 0.6, width - 0.6], [0, 0.3, -0.1], palette.paper),
    ...[0, thickness - 0.45].map((y) => createBlock([length, 0.45, width], [0, y, 0], color, 0.15)),
    createBlock([length, thickness, 0.6], [0, 0, 0.25 - width / 2], color, 0.25),
  );
}

/** An aligned stack of `count` books, whose top is at y = 3 times `count`. */
export function createBookStack({ count = 3 } = {}): Object3D {
  const colors = [palette.blue, palette.red, palette.teal, palette.purple, palette.orange];
  return createGroup(
    ...Array.from({ length: count }, (_, index) =>
      placeObject(createBook({ color: colors[index % colors.length] }), {
        position: [0, index * BOOK.thickness, 0],
        rotation: [0, (index % 2) * 180, 0],
      }),
    ),
  );
}

/** An upright bottle of white glue: 5.4 (X) by 3 (Z), with the nozzle's tip at y = 13. */
export function createGlueBottle(): Object3D {
  return createGroup(
    createBlock([5.4, 9, 3], [0, 0, 0], palette.white, 1.2),
    translateObject(
      createExtrusion(createRoundedOutline(5.5, 3.1, 1.2), 4.8, palette.blue),
      [0, 1.8, 0],
    ),
    translateObject(
      createUprightExtrusion([...createArcPoints(1.1, 150, 390), [0, 2.2]], 0.1, palette.white),
      [0, 3.6, 1.56],
    ),
    createCylinder(1.3, 1.5, [0, 8.8, 0], palette.orange),
    createRod([0, 10.3, 0], [0, 13, 0], 0.75, palette.orange, 0.22),
  );
}

/** An upright stopwatch that faces +Z: radius 3, height 7.4. */
export function createTimer({ color = palette.red }: ColorOptions = {}): Object3D {
  const dial = createGroup(
    createCylinder(2.9, 1.4, [0, -0.7, 0], color),
    createTorus(2.65, 0.35, 0.65, createGloss(color)),
    createCylinder(2.4, 0.1, [0, 0.68, 0], palette.white),
    createExtrusion([[0, 0], ...createArcPoints(1.7, -90, 30)], 0.8, palette.yellow),
    repeatAroundY(createBlock([0.13, 0.05, 0.36], [0, 0.78, 2.02], palette.ink, 0.02), 12),
    createRod([0, 0.9, 0], [1.6, 0.9, 0.92], 0.15, palette.ink, 0.06),
    createCylinder(0.28, 0.3, [0, 0.8, 0], palette.ink),
  );
  const crown = createGroup(
    createCylinder(0.3, 1.1, [0, 2.8, 0], createMetal()),
    createCylinder(0.75, 0.65, [0, 3.75, 0], createMetal()),
  );
  const sideButton = placeObject(createCylinder(0.4, 0.9, [0, 2.8, 0], createMetal()), {
    rotation: [0, 0, -42],
  });
  return translateObject(
    createGroup(placeObject(dial, { rotation: [90, 0, 0] }), crown, sideButton),
    [0, 3, 0],
  );
}
