import type { Object3D } from 'three';
import { createGroup, createLathe, createRod, createTube, palette } from '../kit';
import { createGloss, createMetal, lightenColor } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { createCylinder, createSleeve, createUprightExtrusion, layAlongX } from './solids';

export const PENCIL = { length: 18, radius: 0.4 } as const;
export const PEN = { length: 14, radius: 0.5 } as const;
export const MARKER = { length: 13, radius: 0.7 } as const;
const CRAYON = { length: 9, radius: 0.45 } as const;
const ERASER = { length: 5, width: 2, height: 1 } as const;

/** Along X with its point at +X: length 18, axis at y = 0.4. */
export function createPencil({
  length = PENCIL.length,
  color = palette.yellow,
}: LengthOptions = {}): Object3D {
  const { radius } = PENCIL;
  return layAlongX(
    createGroup(
      createCylinder(radius - 0.03, 0.8, [0, 0, 0], palette.pink),
      createCylinder(radius, 0.7, [0, 0.65, 0], createMetal()),
      createLathe(
        [
          [0, 1.3],
          [radius, 1.3],
          [radius, length - 1.6],
          [0, length - 1.6],
        ],
        color,
        6,
      ),
      createRod([0, length - 1.6, 0], [0, length - 0.55, 0], radius - 0.04, palette.wood, 0.14),
      createRod([0, length - 0.55, 0], [0, length, 0], 0.14, palette.charcoal, 0.01),
    ),
    length,
    radius,
  );
}

/** A click pen along X with its point at +X: length 14, axis at y = 0.5. */
export function createPen({
  length = PEN.length,
  color = palette.blue,
}: LengthOptions = {}): Object3D {
  const { radius } = PEN;
  return layAlongX(
    createGroup(
      createCylinder(0.26, 1, [0, 0, 0], createMetal()),
      createCylinder(radius - 0.04, length - 2.2, [0, 0.8, 0], createGloss(color)),
      createCylinder(radius, 2.4, [0, length - 3.7, 0], palette.charcoal),
      createRod([0, length - 1.3, 0], [0, length, 0], radius - 0.06, createMetal(), 0.05),
      createTube(
        [
          [-0.4, 1.2, 0],
          [-0.75, 1.5, 0],
          [-0.7, 3.6, 0],
          [-0.52, 4.2, 0],
        ],
        0.12,
        createMetal(),
      ),
    ),
    length,
    radius,
  );
}

/** A felt marker along X with its tip at +X: length 13, axis at y = 0.7. */
export function createMarker({
  length = MARKER.length,
  color = palette.purple,
  hasCap = false,
}: LengthOptions & { hasCap?: boolean } = {}): Object3D {
  const { radius } = MARKER;
  const marker = createGroup(
    createCylinder(radius - 0.03, length - 2, [0, 0, 0], createGloss(color)),
    createCylinder(radius, length * 0.35, [0, length * 0.25, 0], palette.white),
    createRod([0, length - 2, 0], [0, length - 0.9, 0], 0.55, palette.white, 0.38),
    createRod([0, length - 0.9, 0], [0, length, 0], 0.32, color, 0.1),
  );
  if (hasCap) marker.add(createCylinder(radius + 0.06, 3, [0, length - 2.9, 0], color));
  return layAlongX(marker, length, radius);
}

/** Along X with its point at +X: length 9, axis at y = 0.45. */
export function createCrayon({
  length = CRAYON.length,
  color = palette.red,
}: LengthOptions = {}): Object3D {
  const { radius } = CRAYON;
  return layAlongX(
    createGroup(
      createLathe(
        [
          [0, 0],
          [0.41, 0],
          [0.41, length - 1.1],
          [0.33, length - 1.1],
          [0.1, length],
          [0, length],
        ],
        color,
        24,
      ),
      createSleeve(0.4, radius - 0.01, [0.35, length - 1.45], lightenColor(color, 0.12)),
      ...[0.6, length - 2].map((height) =>
        createSleeve(0.4, radius, [height, height + 0.25], palette.ink),
      ),
    ),
    length,
    radius,
  );
}

/** A pink and blue block with slanted ends: 5 (X) by 2 (Z) by 1 high. */
export function createEraser({ color = palette.pink }: ColorOptions = {}): Object3D {
  const { length, width, height } = ERASER;
  return createGroup(
    createUprightExtrusion(
      [
        [-length / 2, 0],
        [0.7, 0],
        [0.7, height],
        [0.7 - length / 2, height],
      ],
      width,
      color,
      { bevel: 0.08 },
    ),
    createUprightExtrusion(
      [
        [0.55, 0],
        [length / 2 - 0.7, 0],
        [length / 2, height],
        [0.55, height],
      ],
      width + 0.01,
      palette.blue,
      { bevel: 0.08 },
    ),
  );
}
