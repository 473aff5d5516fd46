import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArcPoints,
  createCirclePoints,
  createExtrusion,
  createGroup,
  createLathe,
  createRoundWaterVolume,
  mixColors,
  palette,
} from '../kit';
import type { Point2 } from '../kit';
import { createClearPlastic, createGloss, createMetal, lightenColor } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { createRoundedOutline, smoothOutline } from './outlines';
import {
  createCylinder,
  createEllipsoid,
  createParametricMesh,
  createTorus,
  translateObject,
} from './solids';

export const CUP = { bottomRadius: 2.6, topRadius: 3.8, height: 9 } as const;
export const CAN = { radius: 3.3, height: 12 } as const;
export const JAR = { radius: 3.8, mouthRadius: 3.2, height: 11 } as const;
export const JAR_LID = { radius: 3.5, height: 1.1 } as const;
const TUB = { length: 15, width: 10, height: 6 } as const;

export interface FillOptions {
  /** Height of the water surface. */
  waterLevel?: number;
}

/** Returns the outer radius of a paper or plastic cup at `height`. */
export function getCupRadius(height: number): number {
  return MathUtils.lerp(CUP.bottomRadius, CUP.topRadius, height / CUP.height);
}

function createCupWall(bottom: number, top: number, offset = 0): Point2[] {
  return [bottom, top].map((height) => [getCupRadius(height) + offset, height]);
}

/** White with a `color` band, mouth up: radius 2.6 at the base and 3.8 at the rim, height 9. */
export function createPaperCup({
  color = palette.red,
  hasBottom = true,
}: ColorOptions & { hasBottom?: boolean } = {}): Object3D {
  const cup = createGroup(
    createLathe(createCupWall(0, CUP.height), palette.white),
    createLathe(createCupWall(2.4, 6.4, 0.03), color),
    createTorus(CUP.topRadius, 0.17, CUP.height - 0.12, palette.white),
    createTorus(CUP.bottomRadius, 0.07, 0.07, palette.white),
  );
  return hasBottom
    ? cup.add(createCylinder(CUP.bottomRadius, 0.08, [0, 0.02, 0], palette.white))
    : cup;
}

/** Clear and ribbed, mouth up, the size of the paper cup. A `color` makes it opaque. */
export function createPlasticCup({ color }: ColorOptions = {}): Object3D {
  return createGroup(
    createLathe(
      [[0, 0.02], ...createCupWall(0.02, CUP.height)],
      color ? createGloss(color) : createClearPlastic(),
    ),
    ...[0.06, 5.6, 6.4, 7.2].map((height) =>
      createTorus(getCupRadius(height), 0.055, height, color ?? palette.sky),
    ),
    createTorus(CUP.topRadius, 0.15, CUP.height - 0.1, color ? palette.white : palette.sky),
  );
}

/** An upright drink can with a ring pull: radius 3.3, height 12. */
export function createCan({ color = palette.orange }: ColorOptions = {}): Object3D {
  const { radius, height } = CAN;
  const metal = createMetal(palette.foil);
  const wave = createParametricMesh(
    (across, along) => {
      const angle = 2 * Math.PI * across;
      return [
        (radius + 0.02) * Math.sin(angle),
        4.8 + 1.8 * along + 0.8 * Math.sin(3 * angle),
        (radius + 0.02) * Math.cos(angle),
      ];
    },
    palette.white,
    [96, 1],
  );
  const ringPull = createExtrusion(createRoundedOutline(1.4, 2.4, 0.6), 0.1, palette.gray, {
    holes: [createCirclePoints(0.42, [0, -0.5])],
  });
  return createGroup(
    createLathe(
      [
        [0, 0],
        [2.6, 0],
        [radius, 0.8],
      ],
      metal,
    ),
    createLathe(
      [
        [radius, 0.8],
        [radius, 10.5],
        [radius - 0.1, 10.9],
      ],
      createGloss(color),
    ),
    createLathe(
      [
        [radius - 0.1, 10.9],
        [2.75, 11.7],
        [0, 11.7],
      ],
      metal,
    ),
    createTorus(2.75, 0.16, height - 0.16, metal),
    createEllipsoid([0.95, 0.03, 0.7], [0, 11.71, 1.4], palette.ink),
    translateObject(ringPull, [0, 11.75, -0.5]),
    wave,
  );
}

/** A metal lid: radius 3.5, height 1.1. Closed side up. */
export function createJarLid({ color = palette.brass }: ColorOptions = {}): Object3D {
  const { radius, height } = JAR_LID;
  const metal = createMetal(color);
  return createGroup(
    createLathe(
      [
        [radius - 0.08, 0],
        [radius - 0.08, height - 0.2],
        [radius - 0.3, height],
        [2.7, height],
        [2.55, height - 0.14],
        [1.3, height - 0.14],
        [1.2, height - 0.04],
        [0, height - 0.04],
      ],
      metal,
    ),
    createTorus(radius - 0.1, 0.12, 0.12, metal),
    createCylinder(radius - 0.2, 0.05, [0, height - 0.25, 0], palette.white),
  );
}

/** An upright glass jar: radius 3.8, mouth radius 3.2, height 11. `waterLevel` goes up to 8.5. */
export function createJar({ waterLevel = 0 }: FillOptions = {}): Object3D {
  const { radius, mouthRadius, height } = JAR;
  const glassColor = mixColors(palette.clearPlastic, palette.teal, 0.25);
  const jar = createGroup(
    createLathe(
      [
        [0, 0.02],
        ...createArcPoints(0.8, -90, 0, [radius - 0.8, 0.82]),
        ...smoothOutline([
          [radius, 8.4],
          [radius - 0.15, 9.1],
          [mouthRadius, 9.7],
        ]),
        [mouthRadius, height],
      ],
      createClearPlastic(glassColor),
    ),
    ...[0.14, height - 0.85, height - 0.14].map((ringHeight) =>
      createTorus(mouthRadius, 0.14, ringHeight, createGloss(glassColor)),
    ),
  );
  if (waterLevel > 0)
    jar.add(
      createRoundWaterVolume([
        [0, 0.25],
        [radius - 0.6, 0.25],
        [radius - 0.2, 0.7],
        [radius - 0.2, waterLevel],
      ]),
    );
  return jar;
}

/** An open food tub, 15 (X) by 10 (Z) by 6 high, clear with a `color` rim. */
export function createTub({
  length = TUB.length,
  width = TUB.width,
  height = TUB.height,
  color = palette.blue,
  hasLid = false,
}: LengthOptions & { width?: number; height?: number; hasLid?: boolean } = {}): Object3D {
  const createOutline = (offset: number): Point2[] =>
    createRoundedOutline(length + 2 * offset, width + 2 * offset, 2 + offset);
  const tub = createGroup(
    createExtrusion(createOutline(-0.05), 0.15, lightenColor(palette.clearPlastic)),
    createExtrusion(createOutline(0), height - 0.1, createClearPlastic(), {
      holes: [createOutline(-0.12)],
    }),
    translateObject(
      createExtrusion(createOutline(0.4), 0.5, color, {
        holes: [createOutline(-0.2)],
        bevel: 0.12,
      }),
      [0, height - 0.5, 0],
    ),
  );
  if (hasLid)
    tub.add(translateObject(createExtrusion(createOutline(0), 0.2, color), [0, height - 0.25, 0]));
  return tub;
}
