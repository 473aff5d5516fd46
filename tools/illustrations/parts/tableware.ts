import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  computeNoise,
  createArcPoints,
  createExtrusion,
  createGroup,
  createLathe,
  createRange,
  createSphere,
  createSurface,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { Point2, Surface } from '../kit';
import { createGloss } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import {
  createCylinder,
  createParametricMesh,
  createTorus,
  layAlongX,
  translateObject,
} from './solids';

export const PAPER_PLATE = { radius: 11.5, baseRadius: 8, height: 1.5 } as const;
export const SPOON = { length: 15, bowlCenterX: 5, height: 0.8 } as const;
export const CORK = { radius: 1.1, length: 4.4 } as const;

/** A fluted plate with a `color` edge: radius 11.5, flat to radius 8, height 1.5. */
export function createPaperPlate({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { radius, baseRadius, height } = PAPER_PLATE;
  const createRim = (start: number, end: number, rimColor: string): Object3D =>
    createParametricMesh(
      (across, along) => {
        const angle = 2 * Math.PI * across;
        const ratio = MathUtils.lerp(start, end, along);
        const distance = MathUtils.lerp(baseRadius, radius, ratio);
        const flute = 0.16 * Math.sin(36 * angle) * Math.sin(2.6 * ratio);
        return [
          distance * Math.sin(angle),
          0.1 + (height - 0.1) * Math.sin((ratio * Math.PI) / 2) + flute,
          distance * Math.cos(angle),
        ];
      },
      rimColor,
      [216, 5],
    );
  return createGroup(
    createCylinder(baseRadius + 0.1, 0.1, [0, 0, 0], palette.white),
    createRim(0, 0.72, palette.white),
    createRim(0.72, 1, color),
  );
}

function createCutleryHandle(surface: Surface): Object3D {
  const outline: Point2[] = [
    ...createArcPoints(0.8, 90, 270, [-6.7, 0]),
    [2.75, -0.35],
    [2.75, 0.35],
  ];
  return translateObject(createExtrusion(outline, 0.22, surface, { bevel: 0.07 }), [
    0,
    SPOON.height - 0.22,
    0,
  ]);
}

/** Along X, length 15. The bowl opens upward at x = 5, and the handle's top is at y = 0.8. */
export function createSpoon({ color = palette.steel }: ColorOptions = {}): Object3D {
  const surface = createGloss(color);
  const bowl = createGroup(
    createLathe(createArcPoints(1, -90, 0, [0, 1]), surface),
    createTorus(1, 0.04, 1, surface),
  );
  return createGroup(
    createCutleryHandle(surface),
    placeObject(bowl, {
      position: [SPOON.bowlCenterX, 0, 0],
      scale: [2.45, SPOON.height - 0.04, 1.7],
    }),
  );
}

/** Along X with its tines at +X: length 15. */
export function createFork({ color = palette.steel }: ColorOptions = {}): Object3D {
  const surface = createGloss(color);
  const tines = createRange(-1.2, 1.2, 4).flatMap((z): Point2[] => [
    [4.4, z - 0.26],
    [7.5, z - 0.1],
    [7.5, z + 0.1],
    [4.4, z + 0.26],
  ]);
  const head = createExtrusion(
    [...createArcPoints(1.46, 90, 270, [3.8, 0]), ...tines],
    0.22,
    surface,
    { bevel: 0.05 },
  );
  return createGroup(placeOnGround(createCutleryHandle(surface)), head);
}

/** A speckled cork along X: length 4.4, radius 1.1, axis at y = 1.1. */
export function createCork({
  length = CORK.length,
  color = palette.cork,
}: LengthOptions = {}): Object3D {
  const { radius } = CORK;
  const specks = createRange(0.25, length - 0.25, 60).map((height, index) => {
    const size = 0.05 + 0.07 * computeNoise(index, 1);
    const speck = placeObject(createSphere(size, palette.cardboardDark), {
      position: [radius, height, 0],
      scale: [0.15, 1.5, 1],
    });
    return placeObject(speck, { rotation: [0, 360 * computeNoise(index, 2), 0] });
  });
  return layAlongX(
    createGroup(
      createCylinder(radius, length, [0, 0, 0], createSurface(color, 'rough')),
      ...specks,
    ),
    length,
    radius,
  );
}
