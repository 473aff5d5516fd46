import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';

/** Centimeters. X points right, Y up and Z toward the viewer; the ground is y = 0. */
export type Point = readonly [x: number, y: number, z: number];
export type Point2 = readonly [number, number];
export type Axis = 'x' | 'y' | 'z';

export function convertToVector(point: Point): Vector3 {
  return new Vector3(...point);
}

export function addPoints(point: Point, offset: Point): Point {
  return convertToVector(point).add(convertToVector(offset)).toArray();
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return convertToVector(start).lerp(convertToVector(end), ratio).toArray();
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    MathUtils.lerp(start, end, index / Math.max(count - 1, 1)),
  );
}

/** Samples a 2D arc. Angles are in degrees, from the first coordinate axis toward the second. */
export function createArcPoints(
  radius: number,
  startAngle: number,
  endAngle: number,
  center: Point2 = [0, 0],
): Point2[] {
  const pointCount = Math.ceil(Math.abs(endAngle - startAngle) / 7.5) + 1;
  return createRange(startAngle, endAngle, pointCount)
    .map(MathUtils.degToRad)
    .map((angle) => [center[0] + radius * Math.cos(angle), center[1] + radius * Math.sin(angle)]);
}

export function createCirclePoints(radius: number, center: Point2 = [0, 0]): Point2[] {
  return createArcPoints(radius, 0, 360, center).slice(0, -1);
}

export function createRectanglePoints(
  width: number,
  height: number,
  [centerX, centerY]: Point2 = [0, 0],
): Point2[] {
  return [
    [centerX - width / 2, centerY - height / 2],
    [centerX + width / 2, centerY - height / 2],
    [centerX + width / 2, centerY + height / 2],
    [centerX - width / 2, centerY + height / 2],
  ];
}

/** Samples a smooth curve that passes through `points`. */
export function createSplinePoints(points: readonly Point[]): Point[] {
  return new CatmullRomCurve3(points.map(convertToVector))
    .getPoints(points.length * 12)
    .map((vector) => vector.toArray());
}

/** Returns each item with its successor. */
export function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/**
 * Samples a circle about `axis`, including both ends. Angles are in degrees and follow the
 * right-hand rule: from +Y toward +Z about X, from +Z toward +X about Y, from +X toward +Y about Z.
 */
export function createRingPoints(
  center: Point,
  axis: Axis,
  radius: number,
  startAngle = 0,
  endAngle = 360,
): Point[] {
  return createArcPoints(radius, startAngle, endAngle).map(([cosine, sine]) => {
    const offsets: Record<Axis, Point> = {
      x: [0, cosine, sine],
      y: [sine, 0, cosine],
      z: [cosine, sine, 0],
    };
    return addPoints(center, offsets[axis]);
  });
}

/** Converts [x, z] points to 3D points at `height`. */
export function convertToPoints(outline: readonly Point2[], height: number): Point[] {
  return outline.map(([x, z]) => [x, height, z]);
}

/** Appends the first point, so that a polyline returns to its start. */
export function closePath<Item>(points: readonly Item[]): Item[] {
  return [...points, ...points.slice(0, 1)];
}
