import type { Group, Object3D } from 'three';
import { createRod } from './meshes';
import { palette } from './palette';
import {
  addPoints,
  convertToVector,
  createRingPoints,
  createSplinePoints,
  interpolatePoints,
} from './points';
import type { Axis, Point, Point2 } from './points';
import { createAnnotation } from './scene-metadata';
import type { BadgeSymbol, LineStyle } from './scene-metadata';
import { createSurface } from './surfaces';
import { createGroup } from './transforms';

export interface ArrowOptions {
  color?: string;
  isDoubleEnded?: boolean;
}

/** Draws an arrow through `points`: straight for two points, a smooth curve for more. */
export function createArrow(
  points: readonly Point[],
  { color = palette.action, isDoubleEnded = false }: ArrowOptions = {},
): Object3D {
  return createAnnotation({ kind: 'arrow', color, isDoubleEnded }, createSplinePoints(points));
}

/** Draws a parabolic arrow whose midpoint is displaced by `bulge`. */
export function createCurvedArrow(
  start: Point,
  end: Point,
  bulge: Point,
  options?: ArrowOptions,
): Object3D {
  const points = [0, 0.15, 0.3, 0.5, 0.7, 0.85, 1].map((ratio) =>
    convertToVector(interpolatePoints(start, end, ratio))
      .addScaledVector(convertToVector(bulge), 4 * ratio * (1 - ratio))
      .toArray(),
  );
  return createArrow(points, options);
}

/** Draws an arc about `axis`. The angles follow `createRingPoints`; swap them to reverse it. */
export function createRotationArrow(
  center: Point,
  axis: Axis,
  radius: number,
  {
    startAngle = 0,
    endAngle = 270,
    ...options
  }: ArrowOptions & { startAngle?: number; endAngle?: number } = {},
): Object3D {
  return createArrow(createRingPoints(center, axis, radius, startAngle, endAngle), options);
}

/** Draws a polyline of constant pixel width that parts in front of it hide. */
export function createLine(points: readonly Point[], style: LineStyle): Object3D {
  return createAnnotation({ kind: 'line', ...style }, points);
}

/** Red dashes. Add `createBadge(point, 'scissors')` where the cut starts. */
export function createCutLine(points: readonly Point[]): Object3D {
  return createLine(points, { color: palette.cutLine, widthPx: 8, dashPx: [26, 16] });
}

/** Short blue dashes. */
export function createFoldLine(points: readonly Point[]): Object3D {
  return createLine(points, { color: palette.blue, widthPx: 6, dashPx: [13, 12] });
}

export function createPenLine(points: readonly Point[], color: string = palette.ink): Object3D {
  return createLine(points, { color, widthPx: 5 });
}

/** Creates a disc on a surface, which represents a hole or a pen dot. */
export function createDot(
  center: Point,
  {
    radius = 0.2,
    normal = [0, 1, 0],
    color = palette.ink,
  }: { radius?: number; normal?: Point; color?: string } = {},
): Group {
  const top = addPoints(center, convertToVector(normal).setLength(0.03).toArray());
  return createRod(center, top, radius, createSurface(color, 'rough'));
}

/** Draws `text` at `anchor`, or at `offsetPx` [right, down] from it with a leader line. */
export function createLabel(anchor: Point, text: string, offsetPx: Point2 = [0, 0]): Object3D {
  return createAnnotation({ kind: 'label', text, offsetPx }, [anchor]);
}

/** Draws a round symbol, positioned like a label. */
export function createBadge(
  anchor: Point,
  symbol: BadgeSymbol,
  offsetPx: Point2 = [0, 0],
): Object3D {
  return createAnnotation({ kind: 'badge', symbol, offsetPx }, [anchor]);
}

export interface DimensionOptions {
  /** Moves the line away from the measured edge. */
  offset?: Point;
  /** Moves the label off a line that is too short to hold it. */
  labelOffsetPx?: Point2;
}

export function createDimension(
  start: Point,
  end: Point,
  text: string,
  { offset = [0, 0, 0], labelOffsetPx }: DimensionOptions = {},
): Group {
  const ends = [addPoints(start, offset), addPoints(end, offset)] as const;
  return createGroup(
    createAnnotation({ kind: 'dimension' }, ends),
    createLabel(interpolatePoints(...ends, 0.5), text, labelOffsetPx),
  );
}

/** Draws three arcs that spread from `start` to `end`. */
export function createSoundWaves(
  start: Point,
  end: Point,
  color: string = palette.orange,
): Object3D {
  return createAnnotation({ kind: 'waves', color }, [start, end]);
}

/** Draws curled streaks of air that move from `start` to `end`. */
export function createAirPuff(start: Point, end: Point): Object3D {
  return createAnnotation({ kind: 'puff' }, [start, end]);
}
