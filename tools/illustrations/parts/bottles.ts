import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createCirclePoints,
  createExtrusion,
  createGroup,
  createLathe,
  createRoundWaterVolume,
  invertObject,
  listAdjacentPairs,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import { createClearPlastic } from './finishes';
import type { ColorOptions } from './finishes';
import { createPolarOutline, smoothOutline } from './outlines';
import { createCylinder, createSleeve, createTorus, translateObject } from './solids';

export const BOTTLE_CAP = { radius: 1.5, height: 1.2 } as const;
export const BOTTLE = { radius: 3.2, height: 21, neckRadius: 1.25, shoulderHeight: 14 } as const;

/** Radius 1.5, height 1.2. Closed side up, unless `isOpenSideUp`. `hasHole` pierces the center. */
export function createBottleCap({
  color = palette.blue,
  isOpenSideUp = false,
  hasHole = false,
}: ColorOptions & { isOpenSideUp?: boolean; hasHole?: boolean } = {}): Object3D {
  const { radius, height } = BOTTLE_CAP;
  const holeRadius = hasHole ? 0.18 : 0;
  const ribs = createPolarOutline(128, (index) => (index % 4 < 2 ? radius : radius - 0.07));
  const top: Point2[] = [
    [holeRadius, height - 0.15],
    [radius - 0.05, height - 0.15],
    [radius - 0.09, height - 0.05],
    [radius - 0.2, height],
    [radius - 0.25, height],
    [holeRadius, height],
    [holeRadius, height - 0.15],
  ];
  const cap = createGroup(
    createExtrusion(ribs, height - 0.15, color, { holes: [createCirclePoints(radius - 0.17)] }),
    createLathe(top, color),
  );
  if (hasHole) cap.add(createCylinder(holeRadius, 0.13, [0, height - 0.14, 0], palette.ink));
  return isOpenSideUp ? invertObject(cap, height) : cap;
}

const BOTTLE_PROFILE: Point2[] = [
  [0, 0],
  ...smoothOutline([
    [2.3, 0],
    [3, 0.4],
    [3.2, 1.4],
  ]),
  ...[2.8, 4.4, 6].flatMap((height): Point2[] => [
    [3.2, height - 0.45],
    [3.07, height - 0.12],
    [3.07, height + 0.12],
    [3.2, height + 0.45],
  ]),
  ...smoothOutline([
    [3.2, BOTTLE.shoulderHeight],
    [2.85, 16.2],
    [1.8, 18.2],
    [BOTTLE.neckRadius, 19.2],
  ]),
  [BOTTLE.neckRadius, BOTTLE.height],
];

function getBottleRadius(height: number): number {
  const segment = listAdjacentPairs(BOTTLE_PROFILE).find(([, upper]) => upper[1] > height);
  if (!segment) return BOTTLE.neckRadius;
  const [lower, upper] = segment;
  return MathUtils.mapLinear(height, lower[1], upper[1], lower[0], upper[0]);
}

function sliceBottleProfile(bottom: number, top: number): Point2[] {
  return [
    ...(bottom === 0 ? [[0, 0] as const] : []),
    [getBottleRadius(bottom), bottom],
    ...BOTTLE_PROFILE.filter(([, height]) => height > bottom && height < top),
    [getBottleRadius(top), top],
  ];
}

export interface BottleOptions {
  /** The piece that remains after a cut at `cutHeight`. The top piece rests on its cut edge. */
  section?: 'whole' | 'top' | 'bottom';
  cutHeight?: number;
  hasCap?: boolean;
  capColor?: string;
  hasLabel?: boolean;
  /** Height of the water surface in an upright whole bottle or bottom piece. */
  waterLevel?: number;
}

/** A clear 500 ml bottle, upright: radius 3.2, height 21, straight up to y = 14. */
export function createBottle({
  section = 'whole',
  cutHeight = 12,
  hasCap = true,
  capColor = palette.blue,
  hasLabel = false,
  waterLevel = 0,
}: BottleOptions = {}): Object3D {
  const bottom = section === 'top' ? cutHeight : 0;
  const top = section === 'bottom' ? cutHeight : BOTTLE.height;
  const bottle = createGroup(
    createLathe(sliceBottleProfile(bottom, top), createClearPlastic()),
    ...[bottom, top].map((height) =>
      createTorus(getBottleRadius(height), 0.06, height, palette.sky),
    ),
  );
  if (section !== 'bottom') bottle.add(createSleeve(1.2, 1.6, [19.5, 19.7], palette.sky));
  if (section !== 'bottom' && hasCap)
    bottle.add(translateObject(createBottleCap({ color: capColor }), [0, 19.95, 0]));
  if (hasLabel)
    bottle.add(
      createSleeve(3.2, 3.25, [7.5, 12.5], palette.teal),
      createSleeve(3.24, 3.27, [9.5, 10.5], palette.white),
    );
  if (waterLevel > 0)
    bottle.add(
      placeObject(createRoundWaterVolume([[0, 0], ...sliceBottleProfile(0.05, waterLevel)]), {
        scale: [0.96, 1, 0.96],
      }),
    );
  return translateObject(bottle, [0, -bottom, 0]);
}
