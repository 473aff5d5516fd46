import type { Object3D } from 'three';
import { createGroup, palette, placeObject, placeOnGround, viewpoints } from '../../kit';
import type { IllustrationScene, Point } from '../../kit';
import { translateObject } from '../../parts';

export const ASSORTED_COLORS = [palette.red, palette.yellow, palette.blue] as const;

export function createStandardScene(...objects: Object3D[]): IllustrationScene {
  return { objects };
}

export function createHighAngleScene(...objects: Object3D[]): IllustrationScene {
  return { objects, viewpoint: viewpoints.high };
}

export function createLowAngleScene(...objects: Object3D[]): IllustrationScene {
  return { objects, viewpoint: viewpoints.low };
}

/**
 * Aligns parts that run along X side by side, `spacing` apart, on the picture's diagonal.
 * `thicknessScale` thickens thin parts, which would otherwise vanish in a small tile.
 */
export function createDiagonalScene(
  parts: Object3D[],
  { spacing = 0, thicknessScale = 1, fanAngle = 0 } = {},
): IllustrationScene {
  const row = parts.map((part, index) => {
    const offset = index - (parts.length - 1) / 2;
    return placeObject(part, {
      position: [0, 0, offset * spacing],
      rotation: [0, -offset * fanAngle, 0],
      scale: [1, thicknessScale, thicknessScale],
    });
  });
  return {
    objects: [placeObject(createGroup(...row), { rotation: [0, 48, 0] })],
    viewpoint: [0, 1.6, 1],
  };
}

/** Positions `parts` at equal angles on a circle of `radius`, starting at the back. */
export function arrangeInCircle(parts: Object3D[], radius: number): Object3D {
  return createGroup(
    ...parts.map((part, index) => {
      const angle = 0.4 + (2 * Math.PI * index) / parts.length;
      return translateObject(part, [-radius * Math.sin(angle), 0, -radius * Math.cos(angle)]);
    }),
  );
}

/** Rotates `object` and rests it on the ground. */
export function tiltObject(object: Object3D, rotation: Point): Object3D {
  return placeOnGround(placeObject(object, { rotation }));
}
