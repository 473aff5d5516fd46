import { TorusKnotGeometry } from 'three';
import type { Group } from 'three';
import { createMesh, createRod, createTube } from './meshes';
import type { TubeOptions } from './meshes';
import { palette } from './palette';
import {
  addPoints,
  convertToVector,
  createArcPoints,
  createRange,
  interpolatePoints,
  listAdjacentPairs,
} from './points';
import type { Point } from './points';
import { createSurface } from './surfaces';
import { createGroup, placeObject } from './transforms';
import type { Placement } from './transforms';

const CORD_RADIUS = 0.12;
const BARE_WIRE_LENGTH = 0.8;

export interface CordStyle {
  color?: string;
  /** Increase it in a scene wider than about 50 cm, where the real radius is under 3 pixels. */
  radius?: number;
}

/** Creates string, yarn or a stretched rubber band through `points`. */
export function createCord(
  points: readonly Point[],
  { color = palette.string, radius = CORD_RADIUS, ...options }: CordStyle & TubeOptions = {},
): Group {
  return createTube(points, radius, color, options);
}

export function createKnot(
  position: Point,
  { color = palette.string, radius = CORD_RADIUS }: CordStyle = {},
): Group {
  const geometry = new TorusKnotGeometry(radius * 1.7, radius, 96, 12);
  return placeObject(createMesh(geometry, color), { position, rotation: [-25, 30, 0] });
}

/** Creates an insulated wire through `points`, with bare copper extending from both ends. */
export function createInsulatedWire(
  points: readonly Point[],
  { color = palette.red, radius = CORD_RADIUS }: CordStyle = {},
): Group {
  const endSegments = [points, points.toReversed()].flatMap((path) =>
    listAdjacentPairs(path).slice(-1),
  );
  const bareEnds = endSegments.map(([inner, end]) => {
    const extension = convertToVector(end).sub(convertToVector(inner)).setLength(BARE_WIRE_LENGTH);
    const tip = addPoints(end, extension.toArray());
    return createRod(end, tip, radius * 0.6, createSurface(palette.copper, 'metal'));
  });
  return createGroup(createTube(points, radius, createSurface(color, 'glossy')), ...bareEnds);
}

/** Creates rubber band turns around a bar along X whose section is `height` (Y) by `depth` (Z). */
export function createBandWrap(
  height: number,
  depth: number,
  {
    color = palette.red,
    radius = 0.09,
    turnCount = 3,
    ...placement
  }: CordStyle & Placement & { turnCount?: number } = {},
): Group {
  const corners = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ] as const;
  const section = corners.flatMap(([signY, signZ], index) =>
    createArcPoints(radius, 90 * index, 90 * (index + 1), [
      (signY * height) / 2,
      (signZ * depth) / 2,
    ]).filter((_, pointIndex) => pointIndex % 6 === 0),
  );
  const halfLength = (turnCount - 1) * radius;
  const turns = createRange(-halfLength, halfLength, turnCount).map((x) =>
    createTube(
      section.map(([y, z]) => [x, y, z]),
      radius,
      color,
      { isClosed: true },
    ),
  );
  return placeObject(createGroup(...turns), placement);
}

/** Samples a cord that hangs `sag` centimeters below the midpoint of `start` and `end`. */
export function createSagPoints(start: Point, end: Point, sag: number): Point[] {
  return createRange(0, 1, 9).map((ratio) =>
    addPoints(interpolatePoints(start, end, ratio), [0, -4 * sag * ratio * (1 - ratio), 0]),
  );
}

/** Samples a coil of `radius` around the line from `start` to `end`. */
export function createHelixPoints(
  start: Point,
  end: Point,
  radius: number,
  turnCount: number,
): Point[] {
  const axis = convertToVector(end).sub(convertToVector(start)).normalize();
  const radial = convertToVector(Math.abs(axis.y) < 0.9 ? [0, 1, 0] : [1, 0, 0])
    .projectOnPlane(axis)
    .setLength(radius);
  return createRange(0, 1, Math.ceil(turnCount * 10) + 1).map((ratio) => {
    const offset = radial.clone().applyAxisAngle(axis, 2 * Math.PI * turnCount * ratio);
    return addPoints(interpolatePoints(start, end, ratio), offset.toArray());
  });
}
