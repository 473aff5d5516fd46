import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createGroup,
  createLathe,
  createRod,
  createSurface,
  createTube,
  listAdjacentPairs,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, createMetal } from './finishes';
import type { ColorOptions } from './finishes';
import { mirrorOutline, smoothOutline } from './outlines';
import {
  createBlock,
  createParametricMesh,
  createTorus,
  createUprightExtrusion,
  layAlongX,
  mirrorObject,
  repeatAroundY,
  translateObject,
} from './solids';

export const SCREWDRIVER = { length: 13, radius: 1 } as const;
export const TWEEZERS = { length: 9 } as const;

/** Along X with its tip at +X: length 13, axis at y = 1. */
export function createScrewdriver({ color = palette.orange }: ColorOptions = {}): Object3D {
  const { length, radius } = SCREWDRIVER;
  return layAlongX(
    createGroup(
      createLathe(
        [
          ...smoothOutline([
            [0, 0],
            [0.75, 0.25],
            [radius, 1.2],
            [0.95, 4],
            [0.65, 5],
            [0.85, 5.8],
          ]),
          [0, 6],
        ],
        createGloss(color),
      ),
      repeatAroundY(
        createTube(
          [
            [0.88, 1.3, 0],
            [0.93, 2.5, 0],
            [0.86, 3.7, 0],
          ],
          0.22,
          palette.charcoal,
        ),
        6,
      ),
      createLathe(
        [
          [0.22, 5.8],
          [0.22, length - 1.3],
          [0.3, length - 0.8],
          [0.08, length],
          [0, length],
        ],
        createMetal(),
        16,
      ),
    ),
    length,
    radius,
  );
}

/** Along X with the tips at +X, 1 apart along Z: length 9, height 0.7. */
export function createTweezers({ color = palette.steel }: ColorOptions = {}): Object3D {
  const { length } = TWEEZERS;
  const arm = createGroup(
    createUprightExtrusion(
      mirrorOutline([
        [0, 0.25],
        [5.5, 0.35],
        [length, 0.07],
      ]),
      0.16,
      createMetal(color),
    ),
    createBlock([2.6, 0.74, 0.26], [4.3, -0.37, 0.02], palette.teal),
  );
  return mirrorObject(
    placeObject(arm, { position: [-length / 2, 0.35, 0.04], rotation: [0, -4, 0] }),
    'z',
  );
}

/** A sewing needle along X with its eye at x = -2.5 and its point at x = 3. */
export function createNeedle(): Object3D {
  const metal = createMetal(palette.gray);
  const eye = placeObject(createTorus(0.2, 0.07, 0, metal), {
    position: [-2.5, 0.27, 0],
    rotation: [90, 0, 0],
    scale: [2, 1, 1],
  });
  return createGroup(eye, createRod([-2.1, 0.27, 0], [3, 0.27, 0], 0.14, metal, 0.03));
}

/** Faces +Z with its arms open: width 14, height 5. */
export function createSafetyGlasses({ color = palette.orange }: ColorOptions = {}): Object3D {
  const outline = mirrorOutline(
    smoothOutline([
      [4.8, 0],
      [4.8, 5],
      [3.6, 6.9],
      [0.9, 6.2],
      [0.3, 2.8],
      [1.7, 0.9],
      [2.1, 0],
    ]),
  ).map(([y, x]): Point2 => [x, y]);
  return createGroup(
    translateObject(
      createUprightExtrusion(outline, 0.2, createSurface(palette.sky, 'clear', { opacity: 0.55 })),
      [0, 0, 5],
    ),
    createTube(
      outline.map(([x, y]) => [x, y, 5]),
      0.36,
      color,
      { isClosed: true },
    ),
    mirrorObject(
      createTube(
        [
          [6.8, 3.8, 5],
          [7, 3.9, 2],
          [6.6, 3.7, -3],
          [6.2, 2, -5.5],
        ],
        0.4,
        palette.charcoal,
      ),
      'x',
    ),
  );
}

/** A rippled square of cloth with two stripes: 10 by 10, height about 0.8. */
export function createCloth({ color = palette.sky }: ColorOptions = {}): Object3D {
  const strips = listAdjacentPairs([0, 0.1, 0.17, 0.83, 0.9, 1]).map(([start, end], index) =>
    createParametricMesh(
      (across, along) => {
        const x = 10 * MathUtils.lerp(start, end, across) - 5;
        const z = 10 * along - 5;
        return [
          x + 0.25 * Math.sin(z),
          0.42 + 0.4 * Math.sin(1.2 * x + 0.7 * z),
          z + 0.25 * Math.sin(x),
        ];
      },
      createSurface(index % 2 === 0 ? color : palette.white, 'rough'),
      [20, 24],
    ),
  );
  return createGroup(...strips);
}
