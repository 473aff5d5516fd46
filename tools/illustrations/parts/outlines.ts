import { createArcPoints, createSplinePoints } from '../kit';
import type { Point2 } from '../kit';

/** Samples a smooth 2D curve that passes through `points`. */
export function smoothOutline(points: readonly Point2[]): Point2[] {
  return createSplinePoints(points.map(([first, second]) => [first, second, 0]))
    .filter((_, index) => index % 2 === 0)
    .map(([first, second]) => [first, second]);
}

/** Completes an outline that is symmetric about its first axis from one half of it. */
export function mirrorOutline(half: readonly Point2[]): Point2[] {
  const reflection = half
    .filter(([, second]) => second !== 0)
    .map(([first, second]): Point2 => [first, -second]);
  return [...half, ...reflection.reverse()];
}

export function createRoundedOutline(
  width: number,
  height: number,
  radius: number,
  [centerX, centerY]: Point2 = [0, 0],
): Point2[] {
  const offsetX = width / 2 - radius;
  const offsetY = height / 2 - radius;
  return [
    ...createArcPoints(radius, 0, 90, [centerX + offsetX, centerY + offsetY]),
    ...createArcPoints(radius, 90, 180, [centerX - offsetX, centerY + offsetY]),
    ...createArcPoints(radius, 180, 270, [centerX - offsetX, centerY - offsetY]),
    ...createArcPoints(radius, 270, 360, [centerX + offsetX, centerY - offsetY]),
  ];
}

/** Returns `pointCount` points at equal angles. `getRadius` receives the index and radians. */
export function createPolarOutline(
  pointCount: number,
  getRadius: (index: number, angle: number) => number,
): Point2[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = getRadius(index, angle);
    return [radius * Math.sin(angle), radius * Math.cos(angle)];
  });
}

export function createStarOutline(radius: number): Point2[] {
  return createPolarOutline(10, (index) => (index % 2 === 0 ? radius : radius * 0.48));
}
